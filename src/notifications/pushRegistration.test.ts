import { advanceTime, launchApp, startApp, startConnectedApp } from '../../dev/jest/testApp';
import { SESSION_ID } from '../../dev/jest/testComputer';

async function startAppWithNotifications() {
  const setup = await startConnectedApp();
  await setup.app.actions.requestNotificationAccess();
  setup.app.actions.setNotificationsEnabled(setup.hostId, true);
  await advanceTime();
  return { ...setup, listConfigs: () => [...setup.computer.notificationConfigs.values()] };
}

test('contacts no push service until notifications are turned on', async () => {
  const { app, chat } = await startConnectedApp();

  app.actions.setChatMuted(chat, true);
  await advanceTime(60_000);

  expect(app.services.pushChannel.serviceCallCount).toBe(0);
});

test('writes the token and the relay address to the host', async () => {
  const { app, hostId, listConfigs } = await startAppWithNotifications();

  expect(listConfigs()).toMatchObject([
    { ...app.services.pushChannel.token, hostId, relayUrl: app.services.defaultRelayUrl },
  ]);
});

test('asks for a relay address before it asks for permission', async () => {
  const { app } = await startApp({ defaultRelayUrl: '' });

  await expect(app.actions.requestNotificationAccess()).resolves.toBe('needs_relay_url');

  expect(app.services.pushChannel.serviceCallCount).toBe(0);
});

test('reports a refused permission', async () => {
  const { app } = await startApp();
  app.services.pushChannel.registrationOutcome = 'denied';

  await expect(app.actions.requestNotificationAccess()).resolves.toBe('denied');

  expect(app.notificationPermission.getState()).toBe('denied');
});

test('turns the toggle off once the permission has been revoked', async () => {
  const { app, hostId, listConfigs } = await startAppWithNotifications();
  app.services.pushChannel.permission = 'denied';

  const relaunchedApp = await launchApp(await app.kill());

  expect(relaunchedApp.getHost(hostId)?.notificationsEnabled).toBe(false);
  expect(listConfigs()).toEqual([]);
});

test('renews the same registration at each launch', async () => {
  const { app, computer, listConfigs } = await startAppWithNotifications();

  await launchApp(await app.kill());

  expect(computer.listRequests('setNotificationConfig')).toHaveLength(2);
  expect(listConfigs()).toHaveLength(1);
});

test('passes on a rotated token', async () => {
  const { app, listConfigs } = await startAppWithNotifications();

  app.services.pushChannel.rotateToken('rotated');
  await advanceTime();

  expect(listConfigs()).toMatchObject([{ token: 'rotated' }]);
});

test('passes on a changed relay address', async () => {
  const { app, listConfigs } = await startAppWithNotifications();

  app.actions.setRelayUrl('https://push.example.org');
  await advanceTime();

  expect(listConfigs()).toMatchObject([{ relayUrl: 'https://push.example.org' }]);
});

test('ends with the last position of a toggle that is flipped quickly', async () => {
  const { app, hostId, listConfigs } = await startAppWithNotifications();

  [false, true, false].forEach(value => app.actions.setNotificationsEnabled(hostId, value));
  await advanceTime();

  expect(listConfigs()).toEqual([]);
});

test('removes the registration of a deleted host', async () => {
  const { app, hostId, listConfigs } = await startAppWithNotifications();

  await app.actions.deleteHost(hostId);

  expect(listConfigs()).toEqual([]);
});

describe('while the host is unreachable', () => {
  async function startOfflineApp() {
    const setup = await startAppWithNotifications();
    setup.app.ssh.setFaults({ isNetworkOff: true });
    await advanceTime();
    async function restoreNetwork(): Promise<void> {
      await advanceTime();
      setup.app.ssh.setFaults({ isNetworkOff: false });
      await advanceTime(1000);
    }
    return { ...setup, restoreNetwork };
  }

  test('a mute is applied at the next connect', async () => {
    const { app, chat, listConfigs, restoreNetwork } = await startOfflineApp();

    app.actions.setChatMuted(chat, true);
    await restoreNetwork();

    expect(listConfigs()).toMatchObject([{ mutedSessionIds: [SESSION_ID] }]);
  });

  test('turning notifications off is applied at the next connect', async () => {
    const { app, hostId, listConfigs, restoreNetwork } = await startOfflineApp();

    app.actions.setNotificationsEnabled(hostId, false);
    await restoreNetwork();

    expect(listConfigs()).toEqual([]);
  });

  test('a deleted host’s registration is removed when that computer is added again', async () => {
    const { app, hostId, listConfigs, restoreNetwork } = await startOfflineApp();
    await app.actions.deleteHost(hostId);
    await restoreNetwork();
    expect(listConfigs()).toHaveLength(1);

    await app.addTrustedHost();

    expect(listConfigs()).toEqual([]);
  });
});
