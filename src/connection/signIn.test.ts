import { advanceTime, HOST_VALUES, startApp, startConnectedApp } from '../../dev/jest/testApp';
import { CHANGED_FINGERPRINT, ORIGINAL_FINGERPRINT } from '../../dev/ssh/fakeSshClient';
import { SshError } from '../ssh/sshError';

async function startAppWithChangedKey() {
  const setup = await startConnectedApp();
  setup.app.ssh.setFaults({ isHostKeyChanged: true });
  setup.app.ssh.record.loadedCredentials.length = 0;
  setup.app.actions.reconnectHost(setup.hostId);
  await advanceTime();
  return setup;
}

describe('first contact', () => {
  test('asks for a review before any credential is loaded', async () => {
    const { app } = await startApp();

    await app.actions.saveHost(HOST_VALUES);
    await advanceTime();

    expect(app.getKeyReview()).toMatchObject({
      kind: 'first_contact',
      presentedFingerprint: ORIGINAL_FINGERPRINT,
    });
    expect(app.ssh.record.loadedCredentials).toEqual([]);
  });

  test('pins a trusted key with its type', async () => {
    const { app, hostId } = await startConnectedApp();

    expect(app.getHost(hostId)).toMatchObject({
      pinnedFingerprint: ORIGINAL_FINGERPRINT,
      pinnedHostKeyType: 'ssh-ed25519',
    });
  });

  test('stays unconnected when the review is cancelled', async () => {
    const { app } = await startApp();
    const hostId = await app.actions.saveHost(HOST_VALUES);

    await app.answerKeyReview(false);

    expect(app.getConnection(hostId)?.status).toBe('needs_key_review');
  });

  test('does not pin a key that the server fails to prove', async () => {
    const { app } = await startApp();
    const hostId = await app.actions.saveHost(HOST_VALUES);
    await advanceTime();
    app.ssh.connect = async ({ verifyHostKey }) => {
      await verifyHostKey(ORIGINAL_FINGERPRINT, 'ssh-ed25519');
      throw new SshError('handshake_failed', 'the signature is invalid');
    };

    await app.answerKeyReview(true);

    expect(app.getHost(hostId)?.pinnedFingerprint).toBeNull();
  });

  test('refuses a key other than the one that was reviewed', async () => {
    const { app } = await startApp();
    await app.actions.saveHost(HOST_VALUES);
    await advanceTime();
    app.ssh.setFaults({ isHostKeyChanged: true });

    await app.answerKeyReview(true);

    expect(app.ssh.record.loadedCredentials).toEqual([]);
  });

  test.each([
    ['pairing_match', ORIGINAL_FINGERPRINT, 'needs_key_review'],
    ['pairing_mismatch', CHANGED_FINGERPRINT, 'key_changed'],
  ])('reports a %s and trusts nothing by itself', async (kind, fingerprint, status) => {
    const { app } = await startApp();

    const hostId = await app.actions.saveHost({
      ...HOST_VALUES,
      pairingFingerprints: [fingerprint],
    });
    await advanceTime();

    expect(app.getKeyReview()?.kind).toBe(kind);
    expect(app.getConnection(hostId)?.status).toBe(status);
  });
});

describe('a changed key', () => {
  test('is reviewed beside the pinned one', async () => {
    const { app } = await startAppWithChangedKey();

    expect(app.getKeyReview()).toMatchObject({
      kind: 'changed',
      expectedFingerprints: [ORIGINAL_FINGERPRINT],
      presentedFingerprint: CHANGED_FINGERPRINT,
    });
  });

  test('receives neither a credential nor a message', async () => {
    const { app, computer, chat } = await startAppWithChangedKey();

    await app.actions.sendText(chat, 'hello');
    await advanceTime(60_000);

    expect(app.ssh.record.loadedCredentials).toEqual([]);
    expect(computer.readEvents()).toEqual([]);
  });

  test('is pinned and connected once the user replaces the old one', async () => {
    const { app, hostId } = await startAppWithChangedKey();

    await app.answerKeyReview(true);

    expect(app.getHost(hostId)?.pinnedFingerprint).toBe(CHANGED_FINGERPRINT);
    expect(app.getConnection(hostId)?.status).toBe('connected');
  });
});

describe('server prompts', () => {
  test('waits for the answer to a login prompt', async () => {
    const { app } = await startApp();
    app.ssh.setFaults({ loginPrompt: 'Verification code:' });
    const hostId = await app.addTrustedHost();
    await advanceTime(60_000);

    app.actions.answerLoginPrompt(['123456']);
    await advanceTime();

    expect(app.getConnection(hostId)?.status).toBe('connected');
  });

  test('withdraws a login prompt when its host is deleted', async () => {
    const { app } = await startApp();
    app.ssh.setFaults({ loginPrompt: 'Verification code:' });
    const hostId = await app.addTrustedHost();

    await app.actions.deleteHost(hostId);

    expect(app.loginPrompts.getState()).toEqual([]);
  });

  test('shows a login banner once', async () => {
    const { app } = await startApp();
    app.ssh.setFaults({ banner: 'Authorized use only' });
    const hostId = await app.addTrustedHost();
    expect(app.loginBanners.getState()[0]?.question.text).toBe('Authorized use only');

    app.actions.reconnectHost(hostId);
    await advanceTime();

    expect(app.loginBanners.getState()).toEqual([]);
  });
});
