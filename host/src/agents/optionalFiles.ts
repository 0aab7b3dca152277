import type { Stats } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { parseJsonLine } from '@porthole/protocol';
import { hasSystemErrorCode } from '../systemErrors';

/** A rejection handler that turns a missing path into `undefined`. */
export function ignoreMissingPath(error: unknown): undefined {
  if (hasSystemErrorCode(error, 'ENOENT', 'ENOTDIR')) return undefined;
  throw error;
}

export async function listNamesIfExists(directory: string): Promise<string[]> {
  return (await readdir(directory).catch(ignoreMissingPath)) ?? [];
}

/** Returns the paths of the entries of `directory`; none when it is missing or is a file. */
export async function listEntryPaths(directory: string): Promise<string[]> {
  return (await listNamesIfExists(directory)).map(name => join(directory, name));
}

export function readTextIfExists(path: string): Promise<string | undefined> {
  return readFile(path, 'utf8').catch(ignoreMissingPath);
}

/** Returns `undefined` for a file that is missing or is not JSON, such as a half-written one. */
export async function readJsonFile(path: string): Promise<unknown> {
  return parseJsonLine((await readTextIfExists(path)) ?? '');
}

export function statIfExists(path: string): Promise<Stats | undefined> {
  return stat(path).catch(ignoreMissingPath);
}
