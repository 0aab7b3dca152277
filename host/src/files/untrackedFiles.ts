import { lstatSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { ChangedFile } from '@porthole/protocol';
import { hasSystemErrorCode } from '../systemErrors';
import { MAX_TEXT_FILE_BYTES } from './runGit';

/** Git calls a file binary when this many first bytes contain NUL. */
const BINARY_PROBE_BYTES = 8000;
const NEWLINE = 0x0a;
const MAX_BLOCKING_MS = 5;

type LineCount = Pick<ChangedFile, 'addedLineCount' | 'isBinary'>;

const NO_TEXT: LineCount = { addedLineCount: 0, isBinary: true };

function countLines(content: Buffer): number {
  let lineCount = content.length > 0 && content.at(-1) !== NEWLINE ? 1 : 0;
  for (
    let index = content.indexOf(NEWLINE);
    index !== -1;
    index = content.indexOf(NEWLINE, index + 1)
  ) {
    lineCount += 1;
  }
  return lineCount;
}

function measureFile(path: string): LineCount {
  try {
    const stats = lstatSync(path);
    // The diff of a link is its target's name, on one line.
    if (stats.isSymbolicLink()) return { addedLineCount: 1, isBinary: false };
    // Git lists a nested repository as one directory.
    if (stats.isDirectory()) return { addedLineCount: 0, isBinary: false };
    if (!stats.isFile() || stats.size > MAX_TEXT_FILE_BYTES) return NO_TEXT;

    const content = readFileSync(path);
    if (content.subarray(0, BINARY_PROBE_BYTES).includes(0)) return NO_TEXT;
    return { addedLineCount: countLines(content), isBinary: false };
  } catch (error) {
    if (hasSystemErrorCode(error, 'ENOENT', 'EACCES')) return NO_TEXT;
    throw error;
  }
}

/** Counts the lines of the untracked `files`. Reads are synchronous, which is several times faster for small files. */
export async function addUntrackedLineCounts(
  rootDirectory: string,
  files: ChangedFile[],
): Promise<ChangedFile[]> {
  const countedFiles: ChangedFile[] = [];
  let lastYieldTime = performance.now();
  for (const file of files) {
    countedFiles.push(
      file.status === 'untracked'
        ? { ...file, ...measureFile(join(rootDirectory, file.path)) }
        : file,
    );
    if (performance.now() - lastYieldTime > MAX_BLOCKING_MS) {
      await yieldToEventLoop();
      lastYieldTime = performance.now();
    }
  }
  return countedFiles;
}
