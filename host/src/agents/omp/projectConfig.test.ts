import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { createTestDirectory } from '../../../../dev/host/testFixtures';
import { listProgramConfigFiles } from './projectConfig';

async function createHomeWithFile(relativePath: string) {
  const homeDirectory = await createTestDirectory();
  const path = join(homeDirectory, relativePath);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, '{}');
  const listFiles = (cwd: string) =>
    listProgramConfigFiles({ homeDirectory }, join(homeDirectory, cwd));
  return { path, listFiles };
}

test('lists the plugins of a project above the directory', async () => {
  const { path, listFiles } = await createHomeWithFile('shop/.omp/plugins/package.json');

  expect(await listFiles('shop/packages/api')).toEqual([path]);
});

test.each(['.', 'shop'])('does not list the user’s own plugins for %s', async cwd => {
  const { listFiles } = await createHomeWithFile('.omp/plugins/package.json');

  expect(await listFiles(cwd)).toEqual([]);
});

test('lists the definition of a debug adapter', async () => {
  const { path, listFiles } = await createHomeWithFile('shop/dap.json');

  expect(await listFiles('shop')).toEqual([path]);
});

test('does not list a Markdown command', async () => {
  const { listFiles } = await createHomeWithFile('shop/.omp/commands/review.md');

  expect(await listFiles('shop')).toEqual([]);
});

test('lists a command’s directory whose name ends like a Markdown file', async () => {
  const { path, listFiles } = await createHomeWithFile('shop/.omp/commands/review.md/index.ts');

  expect(await listFiles('shop')).toEqual([dirname(path)]);
});
