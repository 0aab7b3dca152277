import { describe, expect, test, vi } from 'vitest';
import { runCommand } from '../../dev/ssh/sshTestDriver';
import { startOpenSshFixture } from './openSshFixture';
import type { KeyOptions } from './sshKeygen';

const KEY_FORMS: KeyOptions[] = [
  { type: 'ed25519' },
  { type: 'ecdsa', bitCount: 256 },
  { type: 'ecdsa', bitCount: 384, format: 'PEM' },
  { type: 'ecdsa', bitCount: 521, format: 'PKCS8' },
  { type: 'rsa', bitCount: 2048 },
  { type: 'rsa', bitCount: 2048, format: 'PEM' },
  { type: 'rsa', bitCount: 2048, format: 'PKCS8' },
];

describe.each(['', 'pass phrase ü'])('with the passphrase "%s"', passphrase => {
  test.each(KEY_FORMS)('signs in with the ssh-keygen key %j', async keyOptions => {
    const { server, connect, createKeyLoader } = await startOpenSshFixture();
    const key = await server.generateKey({ ...keyOptions, passphrase });
    await server.authorizeKey(key.publicKey);

    const connection = await connect({
      loadCredential: createKeyLoader(key.privateKey, passphrase),
    });

    expect(await runCommand(connection, 'echo ready')).toMatchObject({ stdout: 'ready\n' });
  });
});

test('signs in with a key that the app generated', async () => {
  const { server, client, connect } = await startOpenSshFixture();
  const keyPair = await client.generateKeyPair();
  await server.authorizeKey(keyPair.publicKey);

  const login = connect({ loadCredential: async () => ({ method: 'key', ...keyPair }) });

  await expect(login).resolves.toBeDefined();
});

test('offers a rejected key once', async () => {
  const { server, connect, createKeyLoader } = await startOpenSshFixture();
  const { privateKey } = await server.generateKey({ type: 'ed25519' });

  const login = connect({ loadCredential: createKeyLoader(privateKey) });

  await expect(login).rejects.toMatchObject({ code: 'authentication_failed' });
  await server.waitUntilIdle();
  expect((await server.readLog()).match(/userauth-request .* method publickey/g)).toHaveLength(1);
});

describe('host key', () => {
  test.each<KeyOptions>([{ type: 'ed25519' }, { type: 'ecdsa' }, { type: 'rsa', bitCount: 2048 }])(
    'of type $type has the fingerprint that ssh-keygen prints',
    async keyOptions => {
      const { server, connect } = await startOpenSshFixture();
      const hostKey = await server.generateKey(keyOptions);
      await server.setHostKeys([hostKey]);
      const verifyHostKey = vi.fn(async () => true);

      await connect({ verifyHostKey });

      const [keyType] = hostKey.publicKey.split(' ');
      expect(verifyHostKey).toHaveBeenCalledExactlyOnceWith(hostKey.fingerprint, keyType);
    },
  );

  test('that changed leaves no authentication attempt in the log of sshd', async () => {
    const { server, connect } = await startOpenSshFixture();
    await server.setHostKeys([await server.generateKey({ type: 'ed25519' })]);

    const login = connect({ verifyHostKey: async presented => presented === server.fingerprint });

    await expect(login).rejects.toMatchObject({ code: 'host_key_rejected' });
    await server.waitUntilIdle();
    const log = await server.readLog();
    expect(log).toContain('kex: host key algorithm: ssh-ed25519');
    expect(log).not.toContain('userauth-request');
  });

  test('that is pinned still matches after the server gains a preferred key', async () => {
    const { server, connect } = await startOpenSshFixture();
    const pinnedKey = await server.generateKey({ type: 'rsa', bitCount: 2048 });
    await server.setHostKeys([await server.generateKey({ type: 'ed25519' }), pinnedKey]);

    const login = connect({
      pinnedHostKeyType: 'ssh-rsa',
      verifyHostKey: async presented => presented === pinnedKey.fingerprint,
    });

    await expect(login).resolves.toBeDefined();
  });

  test('is verified once, although the server exchanges keys repeatedly', async () => {
    const { connect } = await startOpenSshFixture({ configLines: ['RekeyLimit 64K'] });
    const verifyHostKey = vi.fn(async () => true);

    const result = await runCommand(await connect({ verifyHostKey }), 'head -c 500000 /dev/zero');

    expect(result.stdout).toHaveLength(500_000);
    expect(verifyHostKey).toHaveBeenCalledOnce();
  });
});

test('reports a server without a common cipher', async () => {
  const configLines = ['Ciphers aes256-cbc'];
  const { connect } = await startOpenSshFixture({ configLines });

  await expect(connect()).rejects.toMatchObject({ code: 'handshake_failed' });
});
