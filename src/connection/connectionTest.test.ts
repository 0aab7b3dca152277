import { advanceTime, HOST_VALUES, startApp } from '../../dev/jest/testApp';
import { ORIGINAL_FINGERPRINT } from '../../dev/ssh/fakeSshClient';
import { SshError } from '../ssh/sshError';
import { CONNECTION_TEST_STAGES } from './connectionTestReport';

test('passes through every stage in order', async () => {
  const { app } = await startApp();

  const { reports } = await app.startConnectionTest();
  await app.answerKeyReview(true);

  expect([...new Set(reports.map(({ stage }) => stage))]).toEqual(CONNECTION_TEST_STAGES);
  expect(reports.at(-1)?.status).toBe('passed');
});

test.each([
  ['reachable', { isNetworkOff: true }, 'Host unreachable'],
  ['sign_in', { isLoginRejected: true }, 'Authentication failed'],
  ['session_manager', { isLauncherMissing: true }, 'npm run host'],
])('fails at the %s stage with its cause', async (stage, faults, expectedText) => {
  const { app } = await startApp();
  app.ssh.setFaults(faults);

  const { reports } = await app.startConnectionTest();
  await app.answerKeyReview(true);

  expect(reports.at(-1)).toMatchObject({
    stage,
    status: 'failed',
    errorMessage: expect.stringContaining(expectedText),
  });
});

test('says so when the port does not speak SSH', async () => {
  const { app } = await startApp();
  jest.spyOn(app.ssh, 'connect').mockRejectedValue(new SshError('handshake_failed', 'no banner'));

  const { reports } = await app.startConnectionTest();

  expect(reports.at(-1)?.errorMessage).toContain('did not answer as an SSH server');
});

test('fails at the key stage when the review is cancelled', async () => {
  const { app } = await startApp();

  const { reports } = await app.startConnectionTest();
  await app.answerKeyReview(false);

  expect(reports.at(-1)).toMatchObject({ stage: 'key', status: 'failed' });
});

test('fails at the agents stage when none is ready', async () => {
  const { app, computer } = await startApp();
  computer.handlerOverrides.getHostInfo = () => ({
    version: '1.0.0',
    hostname: 'studio',
    homeDirectory: '/home/dev',
    agents: [{ kind: 'claude', status: 'signed_out' }],
  });

  const { reports } = await app.startConnectionTest();
  await app.answerKeyReview(true);

  expect(reports.at(-1)).toMatchObject({ stage: 'agents', status: 'failed' });
});

test('leaves no host, credential or connection behind', async () => {
  const { app } = await startApp();

  await app.startConnectionTest();
  await app.answerKeyReview(true);

  expect(app.hosts.getState()).toEqual({});
  expect(app.services.keychain.secrets.size).toBe(0);
  expect(app.ssh.getOpenConnectionCount()).toBe(0);
});

test('passes its trusted key on to Save', async () => {
  const { app } = await startApp();
  await app.startConnectionTest();
  await app.answerKeyReview(true);

  const hostId = await app.actions.saveHost(HOST_VALUES);
  await advanceTime();

  expect(app.getConnection(hostId)?.status).toBe('connected');
});

test('does not pass its trusted key on to another address', async () => {
  const { app } = await startApp();
  await app.startConnectionTest();
  await app.answerKeyReview(true);

  const hostId = await app.actions.saveHost({ ...HOST_VALUES, address: 'laptop.local' });

  expect(app.getHost(hostId)?.pinnedFingerprint).toBeNull();
});

test('pins the key of a saved host and connects it', async () => {
  const { app } = await startApp();
  const hostId = await app.actions.saveHost(HOST_VALUES);
  await app.answerKeyReview(false);

  await app.startConnectionTest({ password: '' }, hostId);
  await app.answerKeyReview(true);

  expect(app.getHost(hostId)?.pinnedFingerprint).toBe(ORIGINAL_FINGERPRINT);
  expect(app.getConnection(hostId)?.status).toBe('connected');
});

test('withdraws its review when it is cancelled', async () => {
  const { app } = await startApp();
  const { controller } = await app.startConnectionTest();

  controller.abort();

  expect(app.getKeyReview()).toBeUndefined();
});
