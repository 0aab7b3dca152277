import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createTestDirectory } from '../../../../dev/host/testFixtures';
import { createTestContext } from '../testing/adapterFixtures';
import { createOmpHooks } from './ompHooks';

async function createHooksBesideOwnExtension() {
  const homeDirectory = await createTestDirectory();
  const directory = join(homeDirectory, '.omp/agent/extensions');
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, 'own.ts'), '');
  const hooks = createOmpHooks(createTestContext(homeDirectory));
  return { hooks, directory };
}

test('adds one extension, however often it is enabled', async () => {
  const { hooks, directory } = await createHooksBesideOwnExtension();

  await hooks.enable();
  await hooks.enable();

  expect(await hooks.isEnabled()).toBe(true);
  expect(await readdir(directory)).toEqual(['own.ts', 'porthole.ts']);
});

test('removes only its own extension', async () => {
  const { hooks, directory } = await createHooksBesideOwnExtension();
  await hooks.enable();

  await hooks.disable();

  expect(await hooks.isEnabled()).toBe(false);
  expect(await readdir(directory)).toEqual(['own.ts']);
});
