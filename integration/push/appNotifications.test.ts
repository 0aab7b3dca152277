import { expect, onTestFinished, test, vi } from 'vitest';
import { createSession, sendPrompt } from '../../dev/host/testFixtures';
import { ANDROID_REQUEST, IOS_REQUEST, startHarnessForTest } from '../../dev/push/testFixtures';
import { startSandboxHost } from '../../dev/sandbox/sandboxHost';
import { createNodeSshClient } from '../../dev/ssh/nodeSshClient';
import { createMemoryServices } from '../../dev/standIns/memoryServices';
import { RegistrationStore } from '../../host/src/notifications/registrationStore';
import { openDatabase } from '../../host/src/storage/database';
import { createHostFormValues } from '../../src/connection/hostForm';
import type { PushToken } from '../../src/platform/pushChannel';
import { createAppStores } from '../../src/stores/createAppStores';

const WAIT_OPTIONS = { timeout: 30_000 };

/** Connects the app's stores to the real daemon over SSH, and turns notifications on through the real relay. */
async function startAppWithNotifications({ platform, token }: PushToken = IOS_REQUEST) {
  const { relay, providers } = await startHarnessForTest();
  const sandbox = await startSandboxHost({ delayFactor: 0 });
  const services = createMemoryServices({
    sshClient: createNodeSshClient(),
    defaultRelayUrl: relay.url,
  });
  services.pushChannel.token = { platform, token };
  const stores = createAppStores(services);
  onTestFinished(async () => {
    await stores.stop();
    await sandbox.stop();
  });
  await stores.start();

  const { actions } = stores;
  const { address, port, username, password, sessionManager } = sandbox;
  const hostId = await actions.saveHost({
    ...createHostFormValues(),
    address,
    port: String(port),
    username,
    password,
  });
  await vi.waitUntil(() => stores.keyReviews.getState().length > 0, WAIT_OPTIONS);
  actions.answerHostKeyReview(true);
  const getConnectionStatus = () => stores.connections.getState()[hostId]?.status;
  await vi.waitUntil(() => getConnectionStatus() === 'connected', WAIT_OPTIONS);

  const database = openDatabase(sessionManager.databasePath);
  onTestFinished(() => void database.close());
  const getRegistration = () => new RegistrationStore(database).listRegistrations()[0];
  await actions.requestNotificationAccess();
  actions.setNotificationsEnabled(hostId, true);
  await vi.waitUntil(getRegistration, WAIT_OPTIONS);

  const { client } = await sessionManager.connect();
  const chat = { hostId, chatId: await createSession(client) };
  return {
    ...services,
    stores,
    actions,
    client,
    chat,
    providers,
    getRegistration,
    getConnectionStatus,
    waitForDelivery: () => vi.waitUntil(() => providers.deliveries[0], WAIT_OPTIONS),
    listTexts: () => providers.deliveries.map(({ payload }) => payload.text),
  };
}

test.each([IOS_REQUEST, ANDROID_REQUEST])(
  'opens the chat whose request was pushed to $platform',
  async device => {
    const { client, chat, stores, pushChannel, waitForDelivery } =
      await startAppWithNotifications(device);
    await client.renameSession({ sessionId: chat.chatId, title: 'Fix login' });
    await sendPrompt(client, chat.chatId, 'test:approve npm test', 'needs_input');
    const { payload } = await waitForDelivery();

    pushChannel.emitOpen(payload);

    expect(payload).toEqual({ ...chat, title: 'Fix login', text: 'Run npm test?' });
    await expect.poll(() => stores.navigation.getState().intent).toEqual({ screen: 'chat', chat });
  },
);

test('pushes each change once while the app is in the background with its channel open', async () => {
  const { client, chat, actions, lifecycle, getConnectionStatus, waitForDelivery, listTexts } =
    await startAppWithNotifications();
  actions.openChat(chat);
  lifecycle.setForeground(false);

  await sendPrompt(client, chat.chatId, 'test:echo Done');
  await waitForDelivery();
  await sendPrompt(client, chat.chatId, 'test:approve npm test', 'needs_input');

  await expect.poll(listTexts).toEqual(['Done', 'Run npm test?']);
  expect(getConnectionStatus()).toBe('connected');
});

test('updates a muted chat’s badge without a push', async () => {
  const { client, chat, stores, actions, getRegistration, listTexts } =
    await startAppWithNotifications();
  const getChatState = () =>
    stores.sessions.getState()[chat.hostId]?.find(({ id }) => id === chat.chatId)?.state;
  await vi.waitUntil(getChatState, WAIT_OPTIONS);
  actions.setChatMuted(chat, true);
  await expect.poll(() => getRegistration()?.mutedSessionIds).toEqual([chat.chatId]);

  await sendPrompt(client, chat.chatId, 'test:echo Muted');
  // A push for the muted chat would arrive before this one.
  await sendPrompt(client, await createSession(client), 'test:echo Not muted');

  await expect.poll(listTexts).toEqual(['Not muted']);
  await expect.poll(getChatState).toBe('finished');
});

test('pushes to the new token after it rotates', async () => {
  const { client, chat, pushChannel, getRegistration, waitForDelivery } =
    await startAppWithNotifications();
  const newToken = 'c3d4'.repeat(16);
  pushChannel.rotateToken(newToken);
  await expect.poll(() => getRegistration()?.token).toBe(newToken);

  await sendPrompt(client, chat.chatId, 'test:echo Done');

  expect((await waitForDelivery()).token).toBe(newToken);
});

test('removes the token from the computer when notifications are turned off', async () => {
  const { chat, actions, getRegistration } = await startAppWithNotifications();

  actions.setNotificationsEnabled(chat.hostId, false);

  await expect.poll(getRegistration).toBeUndefined();
});

test('removes the token from the computer when the host is deleted', async () => {
  const { chat, actions, getRegistration } = await startAppWithNotifications();

  await actions.deleteHost(chat.hostId);

  await expect.poll(getRegistration).toBeUndefined();
});
