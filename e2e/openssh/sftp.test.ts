import { randomBytes } from 'node:crypto';
import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { runCommand } from '../../dev/ssh/sshTestDriver';
import { startOpenSshFixture } from './openSshFixture';

const RELATIVE_PATH = '.cache/agent-uploads/photo.jpg';

async function startSession(shell?: string) {
  const { server, connect } = await startOpenSshFixture({ shell });
  const connection = await connect();
  return {
    connection,
    getHomePath: (relativePath: string) => path.join(server.homeDirectory, relativePath),
    upload: (data: Uint8Array = randomBytes(10), onProgress = vi.fn()) =>
      connection.uploadFile(RELATIVE_PATH, data, onProgress),
  };
}

async function getPermissions(filePath: string): Promise<number> {
  return (await stat(filePath)).mode & 0o777;
}

test('uploads a large file intact and returns its absolute path', async () => {
  const { upload, getHomePath } = await startSession();
  const data = randomBytes(5_000_001);

  const remotePath = await upload(data);

  expect(remotePath).toBe(getHomePath(RELATIVE_PATH));
  expect((await readFile(remotePath)).equals(data)).toBe(true);
});

test('makes the file and its new directories private', async () => {
  const { upload, getHomePath } = await startSession();

  await upload();

  expect(await getPermissions(getHomePath(RELATIVE_PATH))).toBe(0o600);
  expect(await getPermissions(getHomePath('.cache/agent-uploads'))).toBe(0o700);
});

test('reports progress up to the size of the file', async () => {
  const { upload } = await startSession();
  const onProgress = vi.fn();

  await upload(randomBytes(70_000), onProgress);

  expect(onProgress.mock.calls).toEqual([[32_000], [64_000], [70_000]]);
});

test('downloads an uploaded file', async () => {
  const { upload, connection } = await startSession();
  const data = randomBytes(600_000);

  const downloadedData = await connection.downloadFile(await upload(data));

  expect(data.equals(downloadedData)).toBe(true);
});

test('fails when a file is in place of the upload directory', async () => {
  const { upload, getHomePath } = await startSession();
  await writeFile(getHomePath('.cache'), '');

  await expect(upload()).rejects.toMatchObject({ code: 'sftp_failed' });
});

describe.each([
  { shell: 'bash', fileName: '.bashrc', text: 'Welcome back' },
  { shell: 'zsh', fileName: '.zshenv', text: 'hi' },
  { shell: 'bash', fileName: '.bashrc', text: '🎯 ready' },
])('when $fileName prints "$text"', ({ shell, fileName, text }) => {
  async function startNoisySession() {
    const session = await startSession(shell);
    await writeFile(session.getHomePath(fileName), `printf '${text}'\n`);
    return session;
  }

  test('an upload names the start-up file as the cause', async () => {
    const { upload } = await startNoisySession();

    await expect(upload()).rejects.toMatchObject({ code: 'sftp_corrupted_by_shell' });
  });

  test('the connection survives the failed upload', async () => {
    const { upload, connection } = await startNoisySession();
    await expect(upload()).rejects.toThrow();

    expect(await runCommand(connection, 'true')).toMatchObject({ exitCode: 0 });
  });

  test('a retry succeeds once the file is silent', async () => {
    const { upload, getHomePath } = await startNoisySession();
    await expect(upload()).rejects.toThrow();
    await rm(getHomePath(fileName));

    await expect(upload()).resolves.toBe(getHomePath(RELATIVE_PATH));
  });
});
