import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { parsePairingLink } from '@porthole/protocol';
import { expect, test } from 'vitest';
import { createHostForTest, parseJsonLines } from '../../dev/host/testFixtures';
import { startOpenSshFixture } from './openSshFixture';

async function startComputer() {
  const [{ server }, host] = await Promise.all([startOpenSshFixture(), createHostForTest()]);
  const runCommand = (...args: string[]) =>
    host.runCommand([...args, '--port', String(server.port)]);
  return { server, host, runCommand };
}

test('pair prints a link with the server’s port, user and fingerprint', async () => {
  const { server, runCommand } = await startComputer();

  const { stdout } = await runCommand('pair', '--address', 'studio.local');

  expect(parsePairingLink(JSON.parse(stdout).link)).toMatchObject({
    address: 'studio.local',
    port: server.port,
    username: server.username,
    fingerprints: [server.fingerprint],
  });
});

test('pair fails with the remedy when the SSH server is off', async () => {
  const { server, runCommand } = await startComputer();
  await server.stop();

  expect(await runCommand('pair')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('add --port'),
  });
});

test('doctor passes on a computer that is set up', async () => {
  const { runCommand } = await startComputer();

  const { exitCode, stdout } = await runCommand('doctor');

  expect(parseJsonLines(stdout)).toContainEqual(
    expect.objectContaining({ name: 'SSH server', status: 'passed' }),
  );
  expect(exitCode).toBe(0);
});

test('doctor gives the remedy for a missing launcher', async () => {
  const { host, server } = await startComputer();
  await rm(host.launcherPath);
  const args = [host.entryPath, 'doctor', '--port', String(server.port)];

  const { code: exitCode, stdout } = await promisify(execFile)(process.execPath, args, {
    env: host.environment,
  }).catch(error => error);

  expect(parseJsonLines(stdout)).toContainEqual(
    expect.objectContaining({
      name: 'Launcher',
      status: 'failed',
      remedy: expect.stringContaining('npm run host'),
    }),
  );
  expect(exitCode).toBe(1);
});

test('doctor says how to turn on the hooks', async () => {
  const { runCommand } = await startComputer();

  const { stdout } = await runCommand('doctor');

  expect(parseJsonLines(stdout)).toContainEqual(
    expect.objectContaining({
      name: 'Claude Code hooks',
      remedy: expect.stringContaining('porthole hooks enable'),
    }),
  );
});
