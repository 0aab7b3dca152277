import { existsSync } from 'node:fs';
import { readFile, rm, symlink, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_FILE_DIFF_BYTES } from '@porthole/protocol';
import { expect, test } from 'vitest';
import {
  createGitRepository,
  type FileTree,
  runGitCommand,
  writeFileTree,
} from '../../../dev/host/gitRepository';
import { createTestDirectory } from '../../../dev/host/testFixtures';
import { getFileDiff, listChangedFiles } from './gitChanges';

async function createChangedRepository(
  committedFiles: FileTree,
  changes: FileTree = {},
): Promise<string> {
  const directory = await createTestDirectory();
  await createGitRepository(directory, committedFiles);
  await writeFileTree(directory, changes);
  return directory;
}

test('lists modified, deleted, untracked and binary files with their counts', async () => {
  const directory = await createChangedRepository(
    { 'edited.txt': 'a\nb\n', 'deleted.txt': 'a\n', 'image.png': '\0a' },
    {
      'edited.txt': 'a\nc\nd\n',
      'deleted.txt': null,
      'image.png': '\0b',
      'new/file.txt': 'x\ny',
      'new/data.bin': '\0',
    },
  );

  expect(await listChangedFiles(directory)).toMatchObject({
    repositoryState: 'ready',
    branch: 'main',
    files: [
      { path: 'deleted.txt', status: 'deleted', removedLineCount: 1 },
      { path: 'edited.txt', status: 'modified', addedLineCount: 2, removedLineCount: 1 },
      { path: 'image.png', status: 'modified', isBinary: true },
      { path: 'new/data.bin', status: 'untracked', isBinary: true },
      { path: 'new/file.txt', status: 'untracked', addedLineCount: 2 },
    ],
  });
});

test('lists a rename with its previous path', async () => {
  const directory = await createChangedRepository({ 'old.txt': 'a\nb\n' });
  await runGitCommand(directory, 'mv', 'old.txt', 'new.txt');

  expect((await listChangedFiles(directory)).files).toMatchObject([
    { path: 'new.txt', previousPath: 'old.txt', status: 'renamed' },
  ]);
});

test('marks a file with a merge conflict', async () => {
  const directory = await createChangedRepository(
    { 'a b.txt': 'base\n' },
    { 'a b.txt': 'stashed\n' },
  );
  await runGitCommand(directory, '-c', 'user.email=sandbox@localhost', 'stash');
  await writeFileTree(directory, { 'a b.txt': 'committed\n' });
  await runGitCommand(directory, 'commit', '--all', '--message=Change');
  await expect(runGitCommand(directory, 'stash', 'pop')).rejects.toThrow();

  expect((await listChangedFiles(directory)).files).toMatchObject([
    { path: 'a b.txt', status: 'conflicted' },
  ]);
});

test('a file whose timestamp alone changed is not listed', async () => {
  const directory = await createChangedRepository({ 'a.txt': 'a\n', 'b.png': '\0' });
  await utimes(join(directory, 'a.txt'), 1, 1);
  await utimes(join(directory, 'b.png'), 1, 1);

  expect((await listChangedFiles(directory)).files).toEqual([]);
});

test('leaves the index untouched', async () => {
  const directory = await createChangedRepository(
    { 'a.txt': 'a\n', 'b.txt': 'b\n' },
    { 'b.txt': 'c\n' },
  );
  await utimes(join(directory, 'a.txt'), 1, 1);
  const indexBefore = await readFile(join(directory, '.git/index'));

  await getFileDiff(directory, 'b.txt');

  expect(await readFile(join(directory, '.git/index'))).toEqual(indexBefore);
});

test('reports a directory that is not a repository', async () => {
  expect(await listChangedFiles(await createTestDirectory())).toMatchObject({
    repositoryState: 'not_repository',
  });
});

test('lists the files of a repository without commits', async () => {
  const directory = await createTestDirectory();
  await writeFileTree(directory, { 'staged.txt': 'a\n', 'untracked.txt': 'b\n' });
  await runGitCommand(directory, 'init');
  await runGitCommand(directory, 'add', 'staged.txt');

  expect(await listChangedFiles(directory)).toMatchObject({
    repositoryState: 'no_commits',
    files: [{ status: 'added' }, { status: 'untracked' }],
  });
});

test('lists the whole repository from a subdirectory', async () => {
  const directory = await createChangedRepository(
    { 'app/a.txt': 'a\n', 'b.txt': 'b\n' },
    { 'b.txt': 'c\n' },
  );

  expect((await listChangedFiles(join(directory, 'app'))).files).toMatchObject([{ path: 'b.txt' }]);
});

test.each([
  ['app/a.txt', 'a.txt'],
  ['b.txt', '../b.txt'],
])('names %s as %s for a chat in a subdirectory', async (path, cwdRelativePath) => {
  const directory = await createChangedRepository(
    { 'app/a.txt': 'a\n', 'b.txt': 'b\n' },
    { [path]: 'c\n' },
  );

  expect(await getFileDiff(join(directory, 'app'), path)).toMatchObject({ cwdRelativePath });
});

test.each(['it’s $HOME [x] 日本.txt', '--output=x', ':(glob)*', 'tab\tand\nnewline', '-'])(
  'diffs a tracked file named %j',
  async name => {
    const directory = await createChangedRepository(
      { [name]: 'old\n', other: 'a\n' },
      { [name]: 'new\n', other: 'b\n' },
    );

    expect((await getFileDiff(directory, name)).diff).toMatch(/@@\n-old\n\+new\n$/);
  },
);

test.each(['new.txt', '-'])('diffs an untracked file named %j as added lines', async name => {
  const directory = await createChangedRepository({ 'a.txt': 'a\n' }, { [name]: 'one\ntwo\n' });

  expect((await getFileDiff(directory, name)).diff).toContain('@@ -0,0 +1,2 @@\n+one\n+two\n');
});

test.each(['docs/a.txt', 'docs'])(
  'shows the target name of an untracked link to %s',
  async target => {
    const directory = await createChangedRepository({ 'docs/a.txt': 'content\n' });
    await symlink(target, join(directory, 'link'));

    expect((await getFileDiff(directory, 'link')).diff).toBe(`@@ -0,0 +1 @@\n+${target}\n`);
  },
);

test('an untracked nested repository has no lines and is not binary', async () => {
  const directory = await createChangedRepository({ 'a.txt': 'a\n' });
  await createGitRepository(join(directory, 'inner'), { 'b.txt': 'b\n' });

  expect(await getFileDiff(directory, 'inner/')).toMatchObject({ diff: '', isBinary: false });
});

test('the diff of a deleted file leaves out the directory that replaced it', async () => {
  const directory = await createChangedRepository(
    { config: 'old\n' },
    { config: null, 'config/main': 'new\n' },
  );
  await runGitCommand(directory, 'add', '--all');

  const { diff } = await getFileDiff(directory, 'config');

  expect(diff).toMatch(/@@\n-old\n$/);
});

test('the diff of an added file leaves out the directory that it replaced', async () => {
  const directory = await createChangedRepository({ 'config/main': 'old\n' });
  await rm(join(directory, 'config'), { recursive: true });
  await writeFileTree(directory, { config: 'new\n' });
  await runGitCommand(directory, 'add', '--all');

  const { diff } = await getFileDiff(directory, 'config');

  expect(diff).toMatch(/@@\n\+new\n$/);
});

test('the diff of a renamed file has only its edited lines', async () => {
  const directory = await createChangedRepository({ 'old.txt': 'one\ntwo\nthree\n' });
  await runGitCommand(directory, 'mv', 'old.txt', 'new.txt');
  await writeFileTree(directory, { 'new.txt': 'one\ntwo\nthree\nfour\n' });

  expect((await getFileDiff(directory, 'new.txt')).diff).toMatch(/\n three\n\+four\n$/);
});

test('cuts a diff past the limit at the end of a line', async () => {
  const directory = await createChangedRepository(
    { 'a.txt': '' },
    { 'a.txt': 'a line\n'.repeat(MAX_FILE_DIFF_BYTES / 4) },
  );

  const { diff, isTruncated } = await getFileDiff(directory, 'a.txt');

  expect(isTruncated).toBe(true);
  expect(diff.endsWith('+a line\n')).toBe(true);
});

test.each(['.env', '../outside.txt'])(
  'refuses to diff %s, which is not a changed file',
  async path => {
    const directory = await createChangedRepository(
      { '.gitignore': '.env\n' },
      { '.env': 'secret\n' },
    );

    await expect(getFileDiff(directory, path)).rejects.toMatchObject({ code: 'file_not_found' });
  },
);

test.each([
  'diff.external',
  'diff.custom.command',
  'diff.custom.textconv',
  'core.fsmonitor',
  'filter.custom.clean',
  'filter.custom.process',
  'filter.a=b.clean',
])('does not run the program that %s names', async key => {
  const attributes = `* diff=custom filter=${key.includes('=') ? 'a=b' : 'custom'}\n`;
  const directory = await createChangedRepository(
    { '.gitattributes': attributes, 'a.txt': 'a\n' },
    { 'a.txt': 'b\n', 'new.txt': 'c\n' },
  );
  const markerPath = join(await createTestDirectory(), 'marker');
  await runGitCommand(directory, 'config', key, `touch '${markerPath}'; true`);
  await runGitCommand(directory, 'config', 'filter.custom.required', 'true');

  await getFileDiff(directory, 'a.txt');
  await getFileDiff(directory, 'new.txt');

  expect(existsSync(markerPath)).toBe(false);
});

// The file systems of macOS refuse such a name.
test.runIf(process.platform === 'linux')(
  'says why a Latin-1 file name cannot be opened',
  async () => {
    const directory = await createChangedRepository({ 'a.txt': 'a\n' });
    await writeFile(Buffer.from(join(directory, 'café.txt'), 'latin1'), 'b\n');
    const { files } = await listChangedFiles(directory);

    await expect(getFileDiff(directory, files[0]?.path ?? '')).rejects.toThrow('name isn’t UTF-8');
  },
);
