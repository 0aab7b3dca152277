import { readFileSync, statSync } from 'node:fs';

const MAX_PREVIEW_FILE_BYTES = 1024 * 1024;

/**
 * Returns the text of a small regular file, '' for a missing one, and otherwise `undefined`. It is
 * synchronous so that a request reaches the chat before the event that closes it.
 */
export function readPreviewFile(path: string): string | undefined {
  try {
    const stats = statSync(path, { throwIfNoEntry: false });
    if (!stats) return '';
    return stats.isFile() && stats.size <= MAX_PREVIEW_FILE_BYTES
      ? readFileSync(path, 'utf8')
      : undefined;
  } catch {
    return undefined;
  }
}
