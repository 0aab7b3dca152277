import { watch } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDirectory } from '../../../dev/host/testFixtures';
import { watchPath } from './watchPath';

vi.mock('node:fs', { spy: true });

function startWatching(path: string) {
  const onChange = vi.fn();
  vi.mocked(watch).mockClear();
  onTestFinished(watchPath(path, onChange, console.error));
  return onChange;
}

test('keeps its watcher when an entry of the directory is created', async () => {
  const directory = await createTestDirectory();
  const onChange = startWatching(directory);

  await writeFile(join(directory, 'entry'), '');

  await expect.poll(() => onChange).toHaveBeenCalled();
  expect(watch).toHaveBeenCalledOnce();
});

test('follows a directory that is removed and created again', async () => {
  const directory = join(await createTestDirectory(), 'sessions');
  await mkdir(directory);
  const onChange = startWatching(directory);
  await rm(directory, { recursive: true });
  await mkdir(directory);
  await expect.poll(() => onChange).toHaveBeenCalled();
  let names: string[] = [];
  onChange.mockImplementation(async () => (names = await readdir(directory)));

  await writeFile(join(directory, 'entry'), '');

  await expect.poll(() => names).toEqual(['entry']);
});
