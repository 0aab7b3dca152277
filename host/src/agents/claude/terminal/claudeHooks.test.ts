import { spawnSync } from 'node:child_process';
import { lstat, mkdir, readFile, rename, stat, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createTestDirectory } from '../../../../../dev/host/testFixtures';
import { createClaudeHooks } from './claudeHooks';

const USER_SETTINGS = {
  model: 'opus',
  hooks: {
    Stop: [{ hooks: [{ type: 'command', command: 'say done' }] }],
    PermissionRequest: [{ matcher: 'Bash', hooks: [{ type: 'command', command: 'audit' }] }],
  },
};

async function createHooks(settingsText: string) {
  const homeDirectory = await createTestDirectory();
  const launcherPath = join(homeDirectory, "it's $HOME", 'porthole');
  const settingsPath = join(homeDirectory, '.claude/settings.json');
  await mkdir(join(homeDirectory, '.claude'));
  await writeFile(settingsPath, settingsText, { mode: 0o600 });

  const readSettings = async () => JSON.parse(await readFile(settingsPath, 'utf8'));
  return {
    hooks: createClaudeHooks({ homeDirectory, launcherPath, environment: {} }),
    launcherPath,
    settingsPath,
    readSettings,
    async runHookCommand(entrypoint: string) {
      const { command } = (await readSettings()).hooks.PermissionRequest[0].hooks[0];
      return spawnSync('/bin/sh', ['-c', command], {
        encoding: 'utf8',
        env: { CLAUDE_CODE_ENTRYPOINT: entrypoint },
      });
    },
  };
}

test('adds one hook beside the user’s own, however often it is enabled', async () => {
  const { hooks, readSettings } = await createHooks(JSON.stringify(USER_SETTINGS));

  await hooks.enable();
  await hooks.enable();

  const PermissionRequest = [...USER_SETTINGS.hooks.PermissionRequest, expect.anything()];
  expect(await readSettings()).toEqual({
    ...USER_SETTINGS,
    hooks: { ...USER_SETTINGS.hooks, PermissionRequest },
  });
  expect(await hooks.isEnabled()).toBe(true);
});

test.each([USER_SETTINGS, { model: 'opus' }])(
  'restores the settings %j when disabled',
  async settings => {
    const { hooks, readSettings } = await createHooks(JSON.stringify(settings));
    await hooks.enable();

    await hooks.disable();

    expect(await readSettings()).toEqual(settings);
    expect(await hooks.isEnabled()).toBe(false);
  },
);

test('refuses to replace settings that are not valid JSON', async () => {
  const { hooks, settingsPath } = await createHooks('{"model": ');

  await expect(hooks.enable()).rejects.toThrow(settingsPath);
  expect(await readFile(settingsPath, 'utf8')).toBe('{"model": ');
});

test('keeps a symbolic link to the settings, and their mode', async () => {
  const { hooks, settingsPath } = await createHooks('{}');
  await rename(settingsPath, `${settingsPath}.dotfiles`);
  await symlink(`${settingsPath}.dotfiles`, settingsPath);

  await hooks.enable();

  expect((await lstat(settingsPath)).isSymbolicLink()).toBe(true);
  expect((await stat(settingsPath)).mode & 0o777).toBe(0o600);
});

test.each([
  ['cli', 'claude-hook\n'],
  ['sdk-ts', ''],
])('for the entry point %s, the hook prints %j', async (entrypoint, expectedOutput) => {
  const { hooks, launcherPath, runHookCommand } = await createHooks('{}');
  await mkdir(join(launcherPath, '..'));
  await writeFile(launcherPath, '#!/bin/sh\necho "$@"', { mode: 0o755 });
  await hooks.enable();

  expect(await runHookCommand(entrypoint)).toMatchObject({ status: 0, stdout: expectedOutput });
});

test('gives no decision and no error when the launcher is missing', async () => {
  const { hooks, runHookCommand } = await createHooks('{}');
  await hooks.enable();

  expect(await runHookCommand('cli')).toMatchObject({ status: 0, stdout: '', stderr: '' });
});
