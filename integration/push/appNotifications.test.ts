import { expect, onTestFinished, test, vi } from 'vitest';
import { createSession, sendPrompt } from '../../dev/host/testFixtures';
import { ANDROID_REQUEST, IOS_REQUEST, startHarnessForTest } from '../../dev/push/testFixtures';
import { createFakeLifecycle } from '../../dev/standIns/fakeLifecycle';
import { createFakePushChannel } from '../../dev/standIns/fakePushChannel';
import { RegistrationStore } from '../../host/src/notifications/registrationStore';
import { openDatabase } from '../../host/src/storage/database';
import type { PushToken } from '../../src/platform/pushChannel';
import { startSandboxApp } from '../app/sandboxApp';

const WAIT_OPTIONS = { timeout: 30_000 };

/** Connects the app's stores to the real daemon over SSH, and turns notifications on through the real relay. */
async function startAppWithNotifications({ platform, token }: PushToken = IOS_REQUEST) {
  const { relay, providers } = await startHarnessForTest();
  const lifecycle = createFakeLifecycle();
  const pushChannel = createFakePushChannel();
  pushChannel.token = { platform, token };
  const { sandbox, stores, hostId } = await startSandboxApp({
    lifecycle,
    pushChannel,
    defaultRelayUrl: relay.url,
  });
  const { actions } = stores;
  const { sessionManager } = sandbox;

  const database = openDatabase(sessionManager.databasePath);
  onTestFinished(() => void database.close());
  const getRegistration = () => new RegistrationStore(database).listRegistrations()[0];
  await actions.requestNotificationAccess();
  actions.setNotificationsEnabled(hostId, true);
  await vi.waitUntil(getRegistration, WAIT_OPTIONS);

  const { client } = await sessionManager.connect();
  const chat = { hostId, chatId: await createSession(client) };
  return {
    lifecycle,
    pushChannel,
    stores,
    actions,
    client,
    chat,
    providers,
    getRegistration,
    getConnectionStatus: () => stores.connections.getState()[hostId]?.status,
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
