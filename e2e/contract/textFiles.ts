import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Also creates the missing parent directories. */
export async function writeTextFile(path: string, text: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, text);
}
