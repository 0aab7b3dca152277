import { mkdirSync } from 'node:fs';
import { mkdir, symlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { createTestDirectory } from '../../../dev/host/testFixtures';
import { listDirectory } from './listDirectory';
import { withDirectoryErrors } from './resolveDirectory';

async function createHome(files: Record<string, string>): Promise<string> {
  const homeDirectory = await createTestDirectory();
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(homeDirectory, path)), { recursive: true });
    await writeFile(join(homeDirectory, path), content);
  }
  return homeDirectory;
}

async function listNames(homeDirectory: string): Promise<string[]> {
  return (await listDirectory('~', homeDirectory)).entries.map(entry => entry.name);
}

test('lists directories, hidden ones too, in natural order', async () => {
  const homeDirectory = await createHome({
    'v10/a': '',
    'v2/a': '',
    'Web/a': '',
    '.config/a': '',
    file: '',
  });

  expect(await listNames(homeDirectory)).toEqual(['.config', 'v2', 'v10', 'Web']);
});

test('lists a link only when it leads to a directory', async () => {
  const homeDirectory = await createHome({ 'api/file': '' });
  await symlink('api', join(homeDirectory, 'directory-link'));
  await symlink('api/file', join(homeDirectory, 'file-link'));
  await symlink('missing', join(homeDirectory, 'broken-link'));

  expect(await listNames(homeDirectory)).toEqual(['api', 'directory-link']);
});

test('names the branch of a repository and of a linked work tree', async () => {
  const homeDirectory = await createHome({
    'api/.git/HEAD': 'ref: refs/heads/main\n',
    'api/.git/worktrees/linked/HEAD': 'ref: refs/heads/fix/login\n',
    'detached/.git/HEAD': `${'a'.repeat(40)}\n`,
    'linked/.git': 'gitdir: ../api/.git/worktrees/linked\n',
  });

  const { entries } = await listDirectory('~', homeDirectory);

  expect(entries.map(entry => entry.gitBranch)).toEqual(['main', undefined, 'fix/login']);
});

test('returns the canonical path', async () => {
  const homeDirectory = await createHome({ "it's $HOME [x] 日本/file": '' });
  await symlink("it's $HOME [x] 日本", join(homeDirectory, 'link'));

  const { path } = await listDirectory('~/link/', homeDirectory);

  expect(path).toBe(join(homeDirectory, "it's $HOME [x] 日本"));
});

test('lists all of 10,000 directories', async () => {
  const homeDirectory = await createHome({});
  const names = Array.from({ length: 10_000 }, (_value, index) => `project-${index}`);
  names.forEach(name => mkdirSync(join(homeDirectory, name)));

  expect(await listNames(homeDirectory)).toEqual(names);
});

test.each([
  ['~/missing', 'directory_not_found'],
  ['~/file', 'directory_not_found'],
  ['~/file/below', 'directory_not_found'],
  ['relative', 'invalid_request'],
  ['~other', 'invalid_request'],
  ['/nul\0', 'invalid_request'],
])('refuses %j with %s', async (path, code) => {
  const homeDirectory = await createHome({ file: '' });

  await expect(listDirectory(path, homeDirectory)).rejects.toMatchObject({ code });
});

// File modes do not stop root, which tests may run as, so the system error is handed in.
test.each(['EACCES', 'EPERM'])('reports %s as an unreadable directory', async code => {
  const operation = () => Promise.reject(Object.assign(new Error('denied'), { code }));

  await expect(withDirectoryErrors('/private', operation)).rejects.toMatchObject({
    code: 'directory_not_readable',
    message: expect.stringContaining('/private'),
  });
});
