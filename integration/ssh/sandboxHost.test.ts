import { existsSync } from 'node:fs';
import { readFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createTestDirectory } from '../../dev/host/testFixtures';
import { type SandboxHost, startSandboxHost } from '../../dev/sandbox/sandboxHost';
import { createNodeSshClient } from '../../dev/ssh/nodeSshClient';
import { openHostClient } from '../../dev/ssh/openHostClient';
import { createConnectOptions, runCommand } from '../../dev/ssh/sshTestDriver';

let sandbox: SandboxHost;

beforeAll(async () => {
  sandbox = await startSandboxHost({ delayFactor: 0 });
});

afterAll(() => sandbox.stop());

async function connect(password = sandbox.password) {
  const { address, port, username } = sandbox;
  const connection = await createNodeSshClient().connect(
    createConnectOptions({
      address,
      port,
      username,
      loadCredential: async () => ({ method: 'password', password }),
    }),
  );
  onTestFinished(() => connection.close());
  return connection;
}

async function upload(relativePath: string): Promise<string> {
  return (await connect()).uploadFile(relativePath, Buffer.from('image'), () => {});
}

test('serves the sample projects through the daemon', async () => {
  const client = await openHostClient(await connect());

  const { entries } = await client.listDirectory({ path: `${sandbox.homeDirectory}/code` });

  expect(entries).toEqual([
    { name: 'api', gitBranch: 'main' },
    { name: 'experiments' },
    { name: 'website' },
  ]);
});

test('rejects a wrong password', async () => {
  await expect(connect('wrong')).rejects.toMatchObject({ code: 'authentication_failed' });
});

test('refuses any command but the connect command', async () => {
  const result = runCommand(await connect(), 'true');

  await expect(result).rejects.toMatchObject({ code: 'channel_failed' });
});

test('stores an upload in its home directory', async () => {
  const remotePath = await upload('.cache/agent-uploads/photo.jpg');

  expect(remotePath).toBe(`${sandbox.homeDirectory}/.cache/agent-uploads/photo.jpg`);
  expect(await readFile(remotePath, 'utf8')).toBe('image');
});

describe('outside its home directory', () => {
  test('refuses an upload to a parent directory', async () => {
    const outsidePath = path.join(await createTestDirectory(), 'photo.jpg');

    const result = upload(path.relative(sandbox.homeDirectory, outsidePath));

    await expect(result).rejects.toMatchObject({ code: 'sftp_failed' });
    expect(existsSync(outsidePath)).toBe(false);
  });

  test('refuses a download through a symbolic link', async () => {
    const outsideDirectory = await createTestDirectory();
    await writeFile(path.join(outsideDirectory, 'notes.txt'), 'private');
    await symlink(outsideDirectory, path.join(sandbox.homeDirectory, 'link'));

    const result = (await connect()).downloadFile('link/notes.txt');

    await expect(result).rejects.toMatchObject({ code: 'sftp_failed' });
  });
});
