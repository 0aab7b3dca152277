import { dirname } from 'node:path';

/** Returns `directory` and its ancestors, nearest first. */
export function listAncestors(directory: string): string[] {
  const parentDirectory = dirname(directory);
  if (parentDirectory === directory) return [directory];
  return [directory, ...listAncestors(parentDirectory)];
}
