import { existsSync } from 'node:fs';
import { chmod, mkdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import {
  createHostForTest,
  createSession,
  createTestDirectory,
  sendPrompt,
  startHostWithSession,
} from '../../dev/host/testFixtures';
import type { TestHost } from '../../dev/host/testHost';
import { SOCKET_NAME } from '../../host/src/installation';
import { processTable } from '../../host/src/processes/processTable';

async function listHostProcessIds({ entryPath, homeDirectory }: TestHost): Promise<number[]> {
  const pids = (await processTable.listProcesses()).map(info => info.pid);
  const buildPids = await processTable.filterByArgument(pids, entryPath);
  return processTable.filterByEnvironment(buildPids, `HOME=${homeDirectory}`);
}

test(
  '20 connections that race over a stale socket share one daemon',
  { timeout: 180_000 },
  async () => {
    const host = await createHostForTest();
    await host.connect();
    await host.killDaemon();
    expect(existsSync(join(host.stateDirectory, SOCKET_NAME))).toBe(true);

    const connections = await Promise.all(Array.from({ length: 20 }, () => host.connect()));

    await Promise.all(connections.map(({ client }) => createSession(client)));
    const listings = await Promise.all(connections.map(({ client }) => client.listSessions({})));
    expect(listings.map(({ sessions }) => sessions.length)).toEqual(Array(20).fill(20));
    await Promise.all(connections.map(connection => connection.close()));
    await expect
      .poll(() => listHostProcessIds(host), { timeout: 60_000 })
      .toEqual([await host.findDaemonPid()]);
  },
);

test('a second daemon exits and leaves the first one serving', async () => {
  const { host, client } = await startHostWithSession();

  const result = await host.runCommand(['daemon']);

  expect(result).toMatchObject({ exitCode: 0, stderr: 'Porthole is already running.\n' });
  expect((await client.listSessions({})).sessions).toHaveLength(1);
});

test('serves from a home directory that is too long for a socket address and needs quoting', async () => {
  const homeDirectory = join(
    await createTestDirectory(),
    `it's $HOME [x] 日本 ${'long'.repeat(30)}`,
  );
  await mkdir(homeDirectory);
  const { client } = await (await createHostForTest({ homeDirectory })).connect();

  expect(await client.getHostInfo({})).toMatchObject({ homeDirectory });
});

test('makes the state directory private to its owner', async () => {
  const host = await createHostForTest();
  await chmod(host.stateDirectory, 0o755);

  await host.connect();

  expect((await stat(host.stateDirectory)).mode & 0o777).toBe(0o700);
});

test('closes its connections and removes its socket when it stops', async () => {
  const { host, connection } = await startHostWithSession();

  await host.stopDaemon();

  await connection.closed;
  expect(existsSync(join(host.stateDirectory, SOCKET_NAME))).toBe(false);
});

test('exits when its state directory is removed', async () => {
  const host = await createHostForTest();
  await host.connect();

  await rm(host.stateDirectory, { recursive: true, maxRetries: 5 });

  await expect.poll(() => listHostProcessIds(host)).toEqual([]);
});

test('a connection reports that the database has a newer format', async () => {
  const host = await createHostForTest();
  const database = new Database(host.databasePath);
  database.pragma('user_version = 99');
  database.close();

  const result = await host.runCommand(['connect']);

  expect(result.exitCode).toBe(1);
  expect(result.stderr).toMatch(/format version 99.*Update Porthole/);
});

/** Starts a turn, with a stand-in sleep inhibitor whose marker file exists while it runs. */
async function startInhibitedTurn() {
  const binDirectory = await createTestDirectory();
  const markerPath = join(binDirectory, 'inhibited');
  const script = `#!/bin/sh\ntouch '${markerPath}'\ncat\nrm -f '${markerPath}'\n`;
  await writeFile(join(binDirectory, 'systemd-inhibit'), script, { mode: 0o755 });
  await writeFile(join(binDirectory, 'caffeinate'), script, { mode: 0o755 });
  const fixture = await startHostWithSession({
    environment: { PATH: `${binDirectory}:/usr/bin:/bin` },
  });
  await sendPrompt(fixture.client, fixture.sessionId, 'test:hang', 'working');
  await expect.poll(() => existsSync(markerPath)).toBe(true);
  return { ...fixture, isSleepInhibited: () => existsSync(markerPath) };
}

test('inhibits sleep until the running turn ends', async () => {
  const { client, sessionId, isSleepInhibited } = await startInhibitedTurn();

  await client.interruptSession({ sessionId });

  await expect.poll(isSleepInhibited).toBe(false);
});

test('a killed daemon no longer inhibits sleep', async () => {
  const { host, isSleepInhibited } = await startInhibitedTurn();

  await host.killDaemon();

  await expect.poll(isSleepInhibited).toBe(false);
});
