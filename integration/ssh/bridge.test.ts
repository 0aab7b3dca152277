import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createTestDirectory } from '../../dev/host/testFixtures';
import { serveConfinedSftp } from '../../dev/sandbox/confinedSftp';
import { type SshBridge, startSshBridge } from '../../dev/ssh/bridgeServer';
import { createBridgeSshClient } from '../../dev/ssh/bridgeSshClient';
import { createConnectOptions, runCommand } from '../../dev/ssh/sshTestDriver';
import { startSshFixture } from './sshFixture';

const PREVIEW_ORIGIN = 'http://localhost:5173';

let bridge: SshBridge;

beforeAll(async () => {
  bridge = await startSshBridge({ allowedOrigins: [PREVIEW_ORIGIN] });
});

afterAll(() => bridge.close());

function createClient({ url = bridge.url, origin = PREVIEW_ORIGIN } = {}) {
  return createBridgeSshClient(url, socketUrl => new WebSocket(socketUrl, { origin }));
}

test('carries the input, output and exit code of a command', async () => {
  const { target } = await startSshFixture({
    serveSession: session =>
      session.on('exec', accept => {
        const channel = accept();
        channel.once('data', (input: Buffer) => {
          channel.exit(3);
          channel.end(input);
        });
      }),
  });
  const connection = await createClient().connect(createConnectOptions(target));

  const result = await runCommand(connection, 'echo', '한🎯');

  expect(result).toEqual({ stdout: '한🎯', stderr: '', exitCode: 3 });
});

test('carries a file in both directions, with progress', async () => {
  const directory = await createTestDirectory();
  const { target } = await startSshFixture({
    serveSession: session => session.on('sftp', accept => serveConfinedSftp(accept(), directory)),
  });
  const connection = await createClient().connect(createConnectOptions(target));
  const data = Uint8Array.from([0, 127, 255]);
  const onProgress = vi.fn();

  const remotePath = await connection.uploadFile('uploads/photo.jpg', data, onProgress);

  expect(await connection.downloadFile(remotePath)).toEqual(data);
  expect(onProgress).toHaveBeenLastCalledWith(3);
});

test('keeps the code of an SSH error', async () => {
  const { target } = await startSshFixture();

  const login = createClient().connect(
    createConnectOptions({ ...target, verifyHostKey: async () => false }),
  );

  await expect(login).rejects.toMatchObject({ name: 'SshError', code: 'host_key_rejected' });
});

test('reports the end of the SSH connection', async () => {
  const { target, proxy } = await startSshFixture();
  const connection = await createClient().connect(createConnectOptions(target));

  proxy.dropConnections();

  await expect(connection.closed).resolves.toBeUndefined();
});

test('parses a key that it has generated', async () => {
  const keyPair = await createClient().generateKeyPair();

  expect(await createClient().parsePrivateKey(keyPair.privateKey, '')).toEqual(keyPair);
});

test('refuses a page from another origin', async () => {
  const client = createClient({ origin: 'https://example.com' });

  await expect(client.generateKeyPair()).rejects.toMatchObject({ code: 'unreachable' });
});

test('refuses a wrong token', async () => {
  const client = createClient({ url: bridge.url.replace(/.$/, 'x') });

  await expect(client.generateKeyPair()).rejects.toMatchObject({ code: 'unreachable' });
});
