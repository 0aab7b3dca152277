import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import ssh2, { type AuthContext } from 'ssh2';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDirectory } from '../../../dev/host/testFixtures';
import { serveConfinedSftp } from '../../../dev/sandbox/confinedSftp';
import { createConnectOptions, runCommand } from '../../../dev/ssh/sshTestDriver';
import type { SshConnectOptions } from '../../../src/ssh/sshClient';
import { startSshFixture } from '../sshFixture';
import { loadPhoneRuntime } from './phoneRuntime';

let phone: Awaited<ReturnType<typeof loadPhoneRuntime>>;

beforeAll(async () => {
  phone = await loadPhoneRuntime();
});

async function connect(options: Parameters<typeof createConnectOptions>[0]) {
  const connection = await phone.client.connect(createConnectOptions(options));
  onTestFinished(() => connection.close());
  return connection;
}

function requireSignature(publicKey: string) {
  const key = ssh2.utils.parseKey(publicKey);
  if (key instanceof Error) throw key;
  return (context: AuthContext) => {
    if (context.method !== 'publickey') return context.reject(['publickey']);
    const { blob, signature, hashAlgo } = context;
    const isQuery = !blob || !signature;
    if (isQuery || key.verify(blob, signature, hashAlgo)) context.accept();
    else context.reject();
  };
}

test('computes the fingerprint of the host key', async () => {
  const { target, fingerprint } = await startSshFixture();
  const verifyHostKey = vi.fn(async () => true);

  await connect({ ...target, verifyHostKey });

  expect(verifyHostKey).toHaveBeenCalledWith(fingerprint, 'ssh-ed25519');
});

test('signs in with a key that it generated', async () => {
  const keyPair = await phone.client.generateKeyPair();
  const { target } = await startSshFixture({ authenticate: requireSignature(keyPair.publicKey) });

  const login = connect({ ...target, loadCredential: async () => ({ method: 'key', ...keyPair }) });

  await expect(login).resolves.toBeDefined();
});

test.each([
  ['ecdsa', 256],
  ['rsa', 2048],
] as const)('signs in with an imported, encrypted %s key', async (type, bits) => {
  const encryption = { passphrase: 'secret', cipher: 'aes256-ctr', rounds: 1 };
  const key = ssh2.utils.generateKeyPairSync(type, { bits, ...encryption });
  const { target } = await startSshFixture({ authenticate: requireSignature(key.public) });
  const loadCredential: SshConnectOptions['loadCredential'] = async () => ({
    method: 'key',
    ...(await phone.client.parsePrivateKey(key.private, encryption.passphrase)),
  });

  await expect(connect({ ...target, loadCredential })).resolves.toBeDefined();
});

test('decodes characters that arrive one byte a packet', async () => {
  const { target } = await startSshFixture({
    serveSession: session =>
      session.on('exec', accept => {
        const channel = accept();
        channel.once('data', (input: Buffer) => {
          input.forEach(byte => channel.write(Buffer.of(byte)));
          channel.end();
        });
      }),
  });

  const { stdout } = await runCommand(await connect(target), 'echo', '한🎯');

  expect(stdout).toBe('한🎯');
});

test('uploads a file of many packets', async () => {
  const directory = await createTestDirectory();
  const { target } = await startSshFixture({
    serveSession: session => session.on('sftp', accept => serveConfinedSftp(accept(), directory)),
  });
  const data = randomBytes(300_000);

  const remotePath = await (await connect(target)).uploadFile('new/photo.jpg', data, () => {});

  expect((await readFile(remotePath)).equals(data)).toBe(true);
});

test("turns off Nagle's algorithm", async () => {
  const { target } = await startSshFixture();

  await connect(target);

  expect(phone.noDelaySettings.at(-1)).toBe(true);
});

test('reports a closed port as unreachable', async () => {
  const { target, proxy } = await startSshFixture();
  await proxy.stop();

  await expect(connect(target)).rejects.toMatchObject({ code: 'unreachable' });
});

test('notices when the server closes the socket', async () => {
  const { target, proxy } = await startSshFixture();
  const connection = await connect(target);

  proxy.dropConnections();

  await expect(connection.closed).resolves.toBeUndefined();
});

test('provides the global crypto.randomUUID', () => {
  expect(phone.evaluate('crypto.randomUUID()')).toMatch(/^[0-9a-f-]{36}$/);
});
