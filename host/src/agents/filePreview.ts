import { readFileSync, statSync } from 'node:fs';
import { createTwoFilesPatch, FILE_HEADERS_ONLY } from 'diff';

const MAX_PREVIEW_FILE_BYTES = 1024 * 1024;
const DIFF_TIMEOUT_MS = 500;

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

/** Returns `undefined` when the comparison exceeds `DIFF_TIMEOUT_MS`. */
export function createUnifiedDiff(
  path: string,
  oldText: string,
  newText: string,
): string | undefined {
  const options = { context: 3, headerOptions: FILE_HEADERS_ONLY, timeout: DIFF_TIMEOUT_MS };
  return createTwoFilesPatch(path, path, oldText, newText, undefined, undefined, options);
}
