import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { createTestDirectory } from '../../../../dev/host/testFixtures';
import { listUntrustedConfigFiles } from './directoryTrust';

/** Creates `filePaths` in a home directory in which a terminal has trusted `trustedPath`. */
async function createHome(filePaths: string[], trustedPath = 'elsewhere') {
  const homeDirectory = await createTestDirectory();
  for (const path of filePaths.map(filePath => join(homeDirectory, filePath))) {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, '{}');
  }
  const projects = { [join(homeDirectory, trustedPath)]: { hasTrustDialogAccepted: true } };
  await writeFile(join(homeDirectory, '.claude.json'), JSON.stringify({ projects }));

  return async (cwd: string) => {
    const paths = await listUntrustedConfigFiles(
      { homeDirectory, environment: {} },
      join(homeDirectory, cwd),
    );
    return paths.map(path => path.slice(homeDirectory.length + 1));
  };
}

test('lists configuration in the directory and above it', async () => {
  const listFiles = await createHome(['code/.mcp.json', 'code/api/.claude/settings.local.json']);

  expect(await listFiles('code/api')).toEqual([
    'code/api/.claude/settings.local.json',
    'code/.mcp.json',
  ]);
});

test('does not list the user’s own settings', async () => {
  const listFiles = await createHome(['.claude/settings.json']);

  expect(await listFiles('.')).toEqual([]);
});

test('lists nothing in a subdirectory of a directory that a terminal trusts', async () => {
  const listFiles = await createHome(['code/api/.mcp.json'], 'code');

  expect(await listFiles('code/api')).toEqual([]);
});

test('does not extend trust to a repository cloned into a trusted directory', async () => {
  const listFiles = await createHome(['code/api/.mcp.json', 'code/api/.git/HEAD'], 'code');

  expect(await listFiles('code/api')).toEqual(['code/api/.mcp.json']);
});
