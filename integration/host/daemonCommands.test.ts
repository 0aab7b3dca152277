import { readFile, writeFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import {
  createHostForTest,
  findSession,
  sendPrompt,
  startHostWithSession,
} from '../../dev/host/testFixtures';
import type { TestHost } from '../../dev/host/testHost';

async function markDaemonAsOutdated({ daemonRecordPath }: TestHost): Promise<void> {
  const record = JSON.parse(await readFile(daemonRecordPath, 'utf8'));
  await writeFile(daemonRecordPath, JSON.stringify({ ...record, buildId: 'earlier' }));
}

async function startBusyHost() {
  const fixture = await startHostWithSession();
  await sendPrompt(fixture.client, fixture.sessionId, 'test:hang', 'working');
  return fixture;
}

test('start runs the daemon and prints its status', async () => {
  const host = await createHostForTest();

  const { exitCode, stdout } = await host.runCommand(['start']);

  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({ isRunning: true, pid: await host.findDaemonPid() });
});

test('start rewrites the launcher', async () => {
  const host = await createHostForTest();
  const script = await readFile(host.launcherPath, 'utf8');
  await writeFile(host.launcherPath, `${script}# edited\n`);

  await host.runCommand(['start']);

  expect(await readFile(host.launcherPath, 'utf8')).toBe(script);
});

test('start keeps a daemon that is up to date', async () => {
  const { host } = await startHostWithSession();
  const pid = await host.findDaemonPid();

  const { stdout } = await host.runCommand(['start']);

  expect(JSON.parse(stdout)).toMatchObject({ pid });
});

test('start replaces an outdated daemon that is idle', async () => {
  const { host, connection } = await startHostWithSession();
  await markDaemonAsOutdated(host);

  const { stdout } = await host.runCommand(['start']);

  await connection.closed;
  expect(JSON.parse(stdout)).toMatchObject({ isRunning: true, isOutdated: false, sessionCount: 1 });
});

test('start leaves an outdated daemon that has a running turn', async () => {
  const { host, client, sessionId } = await startBusyHost();
  await markDaemonAsOutdated(host);

  const { exitCode } = await host.runCommand(['start']);

  expect(exitCode).toBe(1);
  expect(await findSession(client, sessionId)).toMatchObject({ state: 'working' });
});

test('stop ends an idle daemon', async () => {
  const { host } = await startHostWithSession();

  const { exitCode } = await host.runCommand(['stop']);

  expect(exitCode).toBe(0);
  expect(await host.findDaemonPid()).toBeUndefined();
});

test('stop lists running turns and does not end them unasked', async () => {
  const { host, client, sessionId } = await startBusyHost();

  const { exitCode, stderr } = await host.runCommand(['stop']);

  expect(exitCode).toBe(1);
  expect(stderr).toContain(sessionId);
  expect(await findSession(client, sessionId)).toMatchObject({ state: 'working' });
});

test('stop --force ends running turns', async () => {
  const { host } = await startBusyHost();

  await host.runCommand(['stop', '--force']);

  expect(await host.findDaemonPid()).toBeUndefined();
});

test('status counts the running turns', async () => {
  const { host } = await startBusyHost();

  const { stdout } = await host.runCommand(['status']);

  expect(JSON.parse(stdout)).toMatchObject({ sessionCount: 1, runningTurnCount: 1 });
});

test('status exits with 3 and starts nothing when no daemon runs', async () => {
  const host = await createHostForTest();

  const result = await host.runCommand(['status']);

  expect(result).toMatchObject({ exitCode: 3, stdout: '{"isRunning":false}\n' });
  expect(await host.findDaemonPid()).toBeUndefined();
});

test.each([
  ['strat', 'Did you mean start?'],
  ['new --agent gpt', 'claude, codex, omp'],
  ['answer session 4 yes', 'Enter a whole number'],
  ['events', "missing required argument 'session'"],
])('porthole %s exits with 2 and names the mistake', async (commandLine, message) => {
  const host = await createHostForTest();

  const { exitCode, stderr } = await host.runCommand(commandLine.split(' '));

  expect(exitCode).toBe(2);
  expect(stderr).toContain(message);
});
