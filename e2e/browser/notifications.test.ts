import type { Page } from 'playwright-core';
import { expect, onTestFinished, vi } from 'vitest';
import { ANDROID_REQUEST, IOS_REQUEST, startHarnessForTest } from '../../dev/push/testFixtures';
import { RegistrationStore } from '../../host/src/notifications/registrationStore';
import { openDatabase } from '../../host/src/storage/database';
import type { PushToken } from '../../src/platform/pushChannel';
import { claudeFixture } from '../contract/claudeFixture';
import { test } from './browserTest';
import { getButton, openChat, pressButton, selectMenuAction } from './chatPage';
import { startComputer } from './computer';
import { getChatRow, sendPush, setForeground } from './devicePage';
import { addHost, fillField, HOST_NAME, selectTab } from './formPage';

const WAIT_OPTIONS = { timeout: 60_000 };

async function enableNotifications(page: Page, relayUrl: string): Promise<void> {
  await selectTab(page, 'Settings');
  await pressButton(page, /^Relay/);
  await fillField(page, 'Relay address', relayUrl);
  await pressButton(page, 'Save address');
  await selectTab(page, 'Hosts');
  await pressButton(page, new RegExp(`^${HOST_NAME}, `));
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await pressButton(page, 'Turn on');
  await page.getByRole('switch', { checked: true, disabled: false }).waitFor();
  await pressButton(page, 'Back');
  await selectTab(page, 'Chats');
}

/** Registers the app with a computer that has one chat. Pushes go through the relay to mock providers. */
async function startAppWithNotifications(page: Page, { platform, token }: PushToken) {
  const { relay, providers } = await startHarnessForTest();
  const { host, sshServer } = await startComputer(claudeFixture);
  const database = openDatabase(host.testHost.databasePath);
  onTestFinished(() => void database.close());
  const getRegistration = () => new RegistrationStore(database).listRegistrations()[0];
  const chat = await host.createChat();
  await host.client.renameSession({ sessionId: chat.sessionId, title: 'Fix login redirect' });

  await page.evaluate(pushToken => window.previewControls.setPushToken(pushToken), {
    platform,
    token,
  });
  await addHost(page, sshServer);
  await enableNotifications(page, relay.url);
  await vi.waitUntil(getRegistration, WAIT_OPTIONS);
  return { host, chat, providers, getRegistration };
}

test.for([
  { ...IOS_REQUEST, service: 'apns-production' },
  { ...ANDROID_REQUEST, service: 'fcm' },
])(
  'an approval is pushed through $service, and tapping it opens the chat',
  async ({ service, ...pushToken }, { launchApp }) => {
    const page = await launchApp();
    const { chat, providers } = await startAppWithNotifications(page, pushToken);
    await setForeground(page, false);

    await chat.startTurn('Migrate the database', [
      { type: 'runCommands', commands: ['touch migrated'] },
    ]);
    const push = await vi.waitUntil(() => providers.deliveries[0], WAIT_OPTIONS);
    await sendPush(page, push.payload);
    await pressButton(page, 'Notification: Fix login redirect');
    await setForeground(page, true);

    await page.getByRole('heading', { name: 'Fix login redirect' }).waitFor();
    await getButton(page, '1. Yes').waitFor();
    expect(push).toMatchObject({
      service,
      token: pushToken.token,
      payload: { title: 'Fix login redirect', text: expect.stringContaining('touch migrated') },
    });
  },
);

test('a muted chat sends no push, and its badge still updates', async ({ launchApp }) => {
  const page = await launchApp();
  const { host, chat, providers, getRegistration } = await startAppWithNotifications(
    page,
    IOS_REQUEST,
  );
  await openChat(page, 'Fix login redirect');
  await selectMenuAction(page, 'Mute');
  await pressButton(page, 'Back');
  await expect.poll(() => getRegistration()?.mutedSessionIds).toEqual([chat.sessionId]);

  await chat.runTurn('Finish quietly', [{ type: 'text', text: 'Muted reply.' }]);
  // A push for the muted chat would arrive before this one.
  const otherChat = await host.createChat();
  await otherChat.runTurn('Finish aloud', [{ type: 'text', text: 'Audible reply.' }]);

  await expect
    .poll(() => providers.deliveries.map(({ payload }) => payload.text))
    .toEqual(['Audible reply.']);
  await expect.poll(() => getChatRow(page, 'Fix login redirect').textContent()).toMatch('Finished');
});
