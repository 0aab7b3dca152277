import { randomUUID } from 'node:crypto';
import { mkdir, realpath, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { statIfExists } from './optionalFiles';

/**
 * Writes `text` atomically, so that an agent never loads a half-written file. An existing file keeps its
 * mode, and a symbolic link to it stays a link.
 */
export async function replaceFile(path: string, text: string): Promise<void> {
  const stats = await statIfExists(path);
  const targetPath = stats ? await realpath(path) : path;
  const temporaryPath = `${targetPath}.${randomUUID()}.tmp`;

  await mkdir(dirname(targetPath), { recursive: true });
  try {
    await writeFile(temporaryPath, text, { mode: stats?.mode });
    await rename(temporaryPath, targetPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
