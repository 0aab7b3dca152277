import { execFile } from 'node:child_process';
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { createTestDirectory } from '../../dev/host/testFixtures';
import { bundleHost, RELEASE_SOURCES } from './bundle.js';

async function runScript(path: string): Promise<string> {
  return (await promisify(execFile)(process.execPath, [path])).stdout;
}

test('a rebuild keeps the chunks that an earlier build loads lazily', async () => {
  const directory = await createTestDirectory();
  const entryPoint = join(directory, 'main.js');
  const options = {
    entryPoint,
    assetPaths: [],
    outputDirectory: join(directory, 'dist'),
    entryName: 'porthole',
  };
  const earlierEntryPath = join(options.outputDirectory, 'earlier.js');
  await writeFile(join(directory, 'package.json'), '{"type":"module"}');
  await writeFile(entryPoint, 'console.log((await import("./lazy.js")).version);');
  await writeFile(join(directory, 'lazy.js'), 'export const version = "first";');
  await copyFile(await bundleHost(options), earlierEntryPath);

  await writeFile(join(directory, 'lazy.js'), 'export const version = "second";');
  const entryPath = await bundleHost(options);

  expect(await Promise.all([earlierEntryPath, entryPath].map(runScript))).toEqual([
    'first\n',
    'second\n',
  ]);
});

// `import { z } from 'zod'` keeps all of zod, which every command would then parse. `import * as z` does not.
test('the release build leaves out the unused parts of zod', async () => {
  const outputDirectory = await createTestDirectory();
  await bundleHost({ ...RELEASE_SOURCES, outputDirectory, entryName: 'porthole' });

  const chunkDirectory = join(outputDirectory, 'chunks');
  const chunkNames = await readdir(chunkDirectory);
  const chunks = await Promise.all(
    chunkNames.map(name => readFile(join(chunkDirectory, name), 'utf8')),
  );

  expect(chunks.some(chunk => chunk.includes('zod/v4/locales/de.js'))).toBe(false);
});
