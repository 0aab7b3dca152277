import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AgentKind } from '@porthole/protocol';
import { expect, test } from 'vitest';
import {
  createHostForTest,
  createTestDirectory,
  parseJsonLines,
} from '../../dev/host/testFixtures';

/** Creates the shipped build with `agents` on its `PATH`, as empty files that the command never runs. */
async function createHost(agents: AgentKind[], claudeSettings = '{"model":"opus"}') {
  const binDirectory = await createTestDirectory();
  await Promise.all(agents.map(agent => writeFile(join(binDirectory, agent), '', { mode: 0o755 })));
  const host = await createHostForTest({ agents: 'real', environment: { PATH: binDirectory } });
  const settingsPath = join(host.homeDirectory, '.claude', 'settings.json');
  await mkdir(join(host.homeDirectory, '.claude'));
  await writeFile(settingsPath, claudeSettings);
  return {
    host,
    settingsPath,
    extensionPath: join(host.homeDirectory, '.omp/agent/extensions/porthole.ts'),
  };
}

test('hooks enable adds the hook and the extension', async () => {
  const { host, settingsPath, extensionPath } = await createHost(['claude', 'omp']);

  await host.runCommand(['hooks', 'enable']);

  expect(await readFile(settingsPath, 'utf8')).toContain(host.launcherPath);
  expect(await readFile(extensionPath, 'utf8')).toContain('function registerPortholeExtension');
});

test('hooks enable skips an agent that is not installed', async () => {
  const { host } = await createHost(['claude']);

  const { stdout } = await host.runCommand(['hooks', 'enable']);

  expect(parseJsonLines(stdout)).toEqual([
    { agent: 'claude', status: 'enabled' },
    { agent: 'omp', status: 'not_installed' },
  ]);
});

test('hooks enable fails for unreadable settings and still sets up the other agent', async () => {
  const { host, extensionPath } = await createHost(['claude', 'omp'], '{"model":');

  const { exitCode, stderr } = await host.runCommand(['hooks', 'enable']);

  expect(exitCode).toBe(1);
  expect(stderr).toContain('settings.json');
  expect(existsSync(extensionPath)).toBe(true);
});

test('hooks disable undoes hooks enable', async () => {
  const { host, settingsPath, extensionPath } = await createHost(['claude', 'omp']);
  expect(await host.runCommand(['hooks', 'enable'])).toMatchObject({ exitCode: 0 });

  await host.runCommand(['hooks', 'disable']);

  expect(JSON.parse(await readFile(settingsPath, 'utf8'))).toEqual({ model: 'opus' });
  expect(existsSync(extensionPath)).toBe(false);
});

test('the Claude Code hook gives no decision when the daemon is down', async () => {
  const { host } = await createHost([]);

  const result = await host.runCommand(['claude-hook'], '{}');

  expect(result).toEqual({ exitCode: 0, stdout: '', stderr: '' });
});
