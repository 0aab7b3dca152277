import { advanceTime, HOST_VALUES, startApp, startConnectedApp } from '../../dev/jest/testApp';
import { FAKE_KEY_PAIR, FAKE_KEY_PASSPHRASE } from '../../dev/ssh/fakeKeys';
import { ORIGINAL_FINGERPRINT } from '../../dev/ssh/fakeSshClient';
import { describeError } from '../connection/describeError';

const ENCRYPTED_KEY_VALUES = {
  authMethod: 'key',
  privateKey:
    '-----BEGIN ENCRYPTED PRIVATE KEY-----\nc2VjcmV0\n-----END ENCRYPTED PRIVATE KEY-----',
  passphrase: FAKE_KEY_PASSPHRASE,
} as const;

test('signs in with the password as typed', async () => {
  const { app } = await startConnectedApp({ password: '  spaced ' });

  expect(app.ssh.record.loadedCredentials).toEqual([{ method: 'password', password: '  spaced ' }]);
});

test('keeps the stored password when the field is left empty', async () => {
  const { app, hostId } = await startConnectedApp();

  await app.actions.saveHost({ ...HOST_VALUES, name: 'Renamed', password: '' }, hostId);
  await advanceTime();

  expect(app.ssh.record.loadedCredentials.at(-1)).toMatchObject({ password: HOST_VALUES.password });
});

test('keeps the pinned key when the address changes', async () => {
  const { app, hostId } = await startConnectedApp();

  await app.actions.saveHost({ ...HOST_VALUES, address: '100.64.0.1' }, hostId);

  expect(app.getHost(hostId)?.pinnedFingerprint).toBe(ORIGINAL_FINGERPRINT);
});

test('signs in with a generated key', async () => {
  const { app } = await startApp();
  const publicKey = await app.actions.generateKey();

  await app.addTrustedHost({ authMethod: 'key', publicKey });

  expect(app.ssh.record.loadedCredentials).toEqual([{ method: 'key', ...FAKE_KEY_PAIR }]);
});

test('decrypts a key once for Test connection and Save', async () => {
  const { app } = await startApp();
  const parsePrivateKey = jest.spyOn(app.ssh, 'parsePrivateKey');
  await app.startConnectionTest(ENCRYPTED_KEY_VALUES);
  await app.answerKeyReview(true);

  await app.actions.saveHost({ ...HOST_VALUES, ...ENCRYPTED_KEY_VALUES });

  expect(parsePrivateKey).toHaveBeenCalledTimes(1);
});

test('saves nothing when the passphrase is wrong', async () => {
  const { app } = await startApp();

  const saving = app.actions.saveHost({ ...HOST_VALUES, ...ENCRYPTED_KEY_VALUES, passphrase: 'x' });

  await expect(saving).rejects.toMatchObject({ code: 'key_passphrase_wrong' });
  expect(app.hosts.getState()).toEqual({});
});

test('rejects, and adds no host or credential, when the device is full', async () => {
  const { app } = await startApp();
  app.services.storage.isFull = true;

  await expect(app.actions.saveHost(HOST_VALUES)).rejects.toMatchObject({ code: 'write_failed' });

  expect(app.hosts.getState()).toEqual({});
  expect(app.services.keychain.secrets.size).toBe(0);
});

test('leaves no credential, chat or connection of a deleted host', async () => {
  const { app, computer, hostId, chat } = await startConnectedApp();
  await computer.appendReplies(2);
  await app.openChat(chat);
  await advanceTime(1000);
  app.actions.setDraftText(chat, 'draft');

  await app.actions.deleteHost(hostId);
  await advanceTime(60_000);

  expect([...app.services.storage.items].join()).not.toContain(hostId);
  expect(app.services.keychain.secrets.size).toBe(0);
  expect(app.ssh.getOpenConnectionCount()).toBe(0);
});

test('lets no password, key, passphrase or token reach key-value storage or an error', async () => {
  const { app } = await startApp();
  const setItem = jest.spyOn(app.services.storage, 'setItem');
  await app.actions.requestNotificationAccess();
  await app.addTrustedHost({ notificationsEnabled: true });
  await app.addTrustedHost({ ...ENCRYPTED_KEY_VALUES, address: 'laptop.local' });
  app.ssh.setFaults({ isLoginRejected: true });
  const { reports } = await app.startConnectionTest({ address: 'other.local' });
  await app.answerKeyReview(true);
  const errors = await Promise.all(
    [{ port: 'none' }, { privateKey: ENCRYPTED_KEY_VALUES.privateKey.slice(0, 50) }].map(values =>
      app.actions
        .saveHost({ ...HOST_VALUES, ...ENCRYPTED_KEY_VALUES, ...values })
        .catch((error: unknown) => [String(error), describeError(error)]),
    ),
  );
  await app.stop();

  const exposedText = JSON.stringify([setItem.mock.calls, reports, errors]);
  const { token } = app.services.pushChannel.token;
  const secrets = [HOST_VALUES.password, FAKE_KEY_PASSPHRASE, 'c2VjcmV0', 'ZmFrZQ', token];
  expect(exposedText).toContain('laptop.local');
  expect(secrets.filter(secret => exposedText.includes(secret))).toEqual([]);
});
