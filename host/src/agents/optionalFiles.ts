import type { Stats } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { hasSystemErrorCode } from '../systemErrors';

function ignoreMissingPath(error: unknown): undefined {
  if (hasSystemErrorCode(error, 'ENOENT', 'ENOTDIR')) return undefined;
  throw error;
}

export async function listNamesIfExists(directory: string): Promise<string[]> {
  return (await readdir(directory).catch(ignoreMissingPath)) ?? [];
}

export function readTextIfExists(path: string): Promise<string | undefined> {
  return readFile(path, 'utf8').catch(ignoreMissingPath);
}

export function statIfExists(path: string): Promise<Stats | undefined> {
  return stat(path).catch(ignoreMissingPath);
}
