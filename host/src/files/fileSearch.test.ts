import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createGitRepository, writeFileTree } from '../../../dev/host/gitRepository';
import { createTestDirectory } from '../../../dev/host/testFixtures';
import { FileSearch } from './fileSearch';
import { rankPaths } from './rankPaths';

async function searchFiles(directory: string, query: string): Promise<string[]> {
  return new FileSearch(await createTestDirectory()).searchFiles(directory, query);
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
