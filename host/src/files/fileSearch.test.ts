import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createGitRepository, writeFileTree } from '../../../dev/host/gitRepository';
import { createTestDirectory } from '../../../dev/host/testFixtures';
import { FileSearch } from './fileSearch';
import { rankPaths } from './rankPaths';
import { runGit } from './runGit';

async function searchFiles(directory: string, query: string): Promise<string[]> {
  const fileSearch = new FileSearch(await createTestDirectory());
  return (await fileSearch.searchFiles(directory, query)).paths;
}

/** Creates `new.ts` after the prefetch of a repository that tracks `tracked.ts`. */
async function prefetchRepository() {
  const directory = await createTestDirectory();
  await createGitRepository(directory, { 'tracked.ts': '' });
  const fileSearch = new FileSearch(await createTestDirectory());
  await fileSearch.prefetchFiles(directory);
  await writeFileTree(directory, { 'new.ts': '' });
  return { directory, fileSearch };
}

test('suggests tracked and untracked files, but not ignored or deleted ones', async () => {
  const directory = await createTestDirectory();
  await createGitRepository(directory, {
    '.gitignore': 'ignored.ts\n',
    'kept.ts': '',
    'deleted.ts': '',
  });
  await writeFileTree(directory, { 'deleted.ts': null, 'ignored.ts': '', 'untracked.ts': '' });

  expect(await searchFiles(directory, '.ts')).toEqual(['kept.ts', 'untracked.ts']);
});

test('suggests paths relative to the chat’s directory', async () => {
  const directory = await createTestDirectory();
  await createGitRepository(directory, { 'app/main.ts': '', 'lib/main.ts': '' });

  expect(await searchFiles(join(directory, 'app'), 'main')).toEqual(['main.ts']);
});

test('respects .gitignore in a directory that is not a repository', async () => {
  const directory = await createTestDirectory();
  await writeFileTree(directory, {
    '.gitignore': 'out/\n',
    'notes.md': '',
    'out/notes.md': '',
    'node_modules/a/notes.md': '',
  });

  expect(await searchFiles(directory, 'notes')).toEqual(['notes.md']);
});

test('suggests the files of a directory that its repository ignores', async () => {
  const directory = await createTestDirectory();
  await createGitRepository(directory, { '.gitignore': 'scratch/\n' });
  await writeFileTree(directory, { 'scratch/notes.md': '' });

  expect(await searchFiles(join(directory, 'scratch'), 'notes')).toEqual(['notes.md']);
});

test('suggests the files of a submodule', async () => {
  const directory = await createTestDirectory();
  await createGitRepository(directory, { 'main.ts': '' });
  await createGitRepository(join(directory, 'library'), { 'parser.ts': '' });
  await runGit(directory, ['submodule', 'add', './library', 'library']);

  expect(await searchFiles(directory, 'parser')).toEqual(['library/parser.ts']);
});

test('answers the first request from the prefetched files, marked as partial', async () => {
  const { directory, fileSearch } = await prefetchRepository();

  expect(await fileSearch.searchFiles(directory, '.ts')).toEqual({
    paths: ['tracked.ts'],
    isPartial: true,
  });
});

test('answers the request after a partial result from all files', async () => {
  const { directory, fileSearch } = await prefetchRepository();
  await fileSearch.searchFiles(directory, '.ts');

  expect(await fileSearch.searchFiles(directory, '.ts')).toEqual({
    paths: ['new.ts', 'tracked.ts'],
  });
});

test('waits for all files when no prefetched file matches', async () => {
  const { directory, fileSearch } = await prefetchRepository();

  expect(await fileSearch.searchFiles(directory, 'new')).toEqual({ paths: ['new.ts'] });
});

test('finds a name whose accent is a separate code point', () => {
  const path = 'café.md'.normalize('NFD');

  expect(rankPaths([path], 'café', 10)).toEqual([path]);
});

test('ranks a name match above a directory match, and both above scattered letters', () => {
  const paths = [
    's/e/s/s/i/o/n.ts',
    'session/index.ts',
    'src/useSession.ts',
    'src/auth/session.ts',
    'other.ts',
  ];

  expect(rankPaths(paths, 'session', 10)).toEqual([
    'src/auth/session.ts',
    'src/useSession.ts',
    'session/index.ts',
    's/e/s/s/i/o/n.ts',
  ]);
});

test('keeps the shortest paths when there are more than the limit', () => {
  expect(rankPaths(['ccc', 'a', 'dddd', 'bb'], '', 2)).toEqual(['a', 'bb']);
});

test('matches special characters literally', () => {
  expect(rankPaths(['app/[id].tsx', 'app/i.tsx'], '[id]', 10)).toEqual(['app/[id].tsx']);
});
