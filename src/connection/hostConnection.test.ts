import { advanceTime, launchApp, startApp, startConnectedApp } from '../../dev/jest/testApp';
import { describeConnection } from './describeConnection';

test('reports Host unreachable after 10 s without an answer', async () => {
  const { app, hostId } = await startConnectedApp();
  app.ssh.setFaults({ isTimingOut: true });

  app.actions.reconnectHost(hostId);
  await advanceTime(10_000);

  expect(app.getConnection(hostId)?.status).toBe('unreachable');
});

test('doubles the delay between attempts from 1 s up to 60 s', async () => {
  const { app, hostId } = await startConnectedApp();
  app.ssh.setFaults({ isNetworkOff: true });
  await advanceTime();

  const delaysMs: number[] = [];
  while (delaysMs.length < 8) {
    const state = app.getConnection(hostId);
    const delayMs = (state && 'nextRetryAt' in state ? Number(state.nextRetryAt) : 0) - Date.now();
    delaysMs.push(delayMs);
    await advanceTime(delayMs);
  }

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

test('reconnects by itself after a dropped connection', async () => {
  const { app, hostId } = await startConnectedApp();

  app.ssh.dropConnections();
  await advanceTime(1000);

  expect(app.getConnection(hostId)?.status).toBe('connected');
});

test('leaves the connected status within 15 s of silence', async () => {
  const { app, hostId } = await startConnectedApp();

  app.ssh.setFaults({ isDroppingPackets: true });
  await advanceTime(14_999);

  expect(app.getConnection(hostId)?.status).toBe('disconnected');
});

test('replaces a silently dead connection on returning to the foreground and shows each event once', async () => {
  const { app, computer, chat } = await startConnectedApp();
  await app.openChat(chat);
  app.services.lifecycle.setForeground(false);
  app.ssh.setFaults({ isDroppingPackets: true });
  await computer.appendReplies(5);
  app.ssh.setFaults({ isDroppingPackets: false });

  app.services.lifecycle.setForeground(true);
  await advanceTime(2000);

  expect(app.getTranscript(chat).events.map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5]);
});

test('keeps a live connection on returning to the foreground', async () => {
  const { app } = await startConnectedApp();
  const attemptCount = app.ssh.record.connectAttemptCount;

  app.services.lifecycle.setForeground(false);
  app.services.lifecycle.setForeground(true);
  await advanceTime(5000);

  expect(app.ssh.record.connectAttemptCount).toBe(attemptCount);
});

test('skips the backoff when the network changes', async () => {
  const { app, hostId } = await startConnectedApp();
  app.ssh.setFaults({ isNetworkOff: true });
  await advanceTime(120_000);
  app.ssh.setFaults({ isNetworkOff: false });

  app.services.lifecycle.changeNetwork();
  await advanceTime();

  expect(app.getConnection(hostId)?.status).toBe('connected');
});

test('does not retry in the background', async () => {
  const { app } = await startConnectedApp();
  app.ssh.setFaults({ isNetworkOff: true });
  await advanceTime();
  const attemptCount = app.ssh.record.connectAttemptCount;

  app.services.lifecycle.setForeground(false);
  await advanceTime(120_000);

  expect(app.ssh.record.connectAttemptCount).toBe(attemptCount);
});

test('holds one connection after repeated reconnects', async () => {
  const { app, hostId } = await startConnectedApp();

  app.actions.reconnectHost(hostId);
  app.actions.reconnectHost(hostId);
  await advanceTime();

  expect(app.ssh.getOpenConnectionCount()).toBe(1);
});

test('connects saved hosts at launch', async () => {
  const { app, hostId } = await startConnectedApp();

  const relaunchedApp = await launchApp(await app.kill());

  expect(relaunchedApp.getConnection(hostId)?.status).toBe('connected');
});

test('lists chats while the host is still working out its agents', async () => {
  const { app, computer } = await startApp();
  computer.handlerOverrides.getHostInfo = () => new Promise(() => {});

  const hostId = await app.addTrustedHost();

  expect(app.getSessions(hostId)).toHaveLength(1);
});

test.each([
  ['authentication_failed', { isLoginRejected: true }],
  ['key_changed', { isHostKeyChanged: true }],
])('never retries by itself after %s', async (status, faults) => {
  const { app, hostId } = await startConnectedApp();
  app.ssh.setFaults(faults);
  app.ssh.dropConnections();
  await advanceTime(1000);
  const attemptCount = app.ssh.record.connectAttemptCount;

  await advanceTime(300_000);
  app.services.lifecycle.setForeground(true);
  app.services.lifecycle.changeNetwork();
  await app.actions.refreshChats();

  expect(app.getConnection(hostId)?.status).toBe(status);
  expect(app.ssh.record.connectAttemptCount).toBe(attemptCount);
});

test('reports a failed authentication when the keychain has lost the credential', async () => {
  const { app, hostId } = await startConnectedApp();
  app.services.keychain.secrets.clear();

  app.actions.reconnectHost(hostId);
  await advanceTime();

  expect(app.getConnection(hostId)?.status).toBe('authentication_failed');
});

test.each([
  ['a newer protocol', { protocolVersion: 2 }, 'Update the app'],
  ['an older protocol', { protocolVersion: 0 }, 'Update Porthole there'],
  ['a missing launcher', { isLauncherMissing: true }, 'npm run host'],
])('says what to update or run for %s', async (_cause, faults, expectedText) => {
  const { app } = await startApp();
  app.ssh.setFaults(faults);

  const state = app.getConnection(await app.addTrustedHost());

  expect(state && describeConnection(state).message).toContain(expectedText);
});

test('tries a missing session manager again when the user returns to the app', async () => {
  const { app } = await startApp();
  app.ssh.setFaults({ isLauncherMissing: true });
  const hostId = await app.addTrustedHost();
  app.ssh.setFaults({ isLauncherMissing: false });

  app.services.lifecycle.setForeground(true);
  await advanceTime();

  expect(app.getConnection(hostId)?.status).toBe('connected');
});
