import { getUtf8ByteCount } from './utf8';

export interface LineLimit {
  maxByteCount: number;
  /** Called once for a line past the limit, which is discarded up to its newline. */
  onLimitExceeded(byteCount: number): void;
}

/** Returns a function that takes text chunks and calls `onLine` with each complete line. */
export function createLineReader(
  onLine: (line: string) => void,
  limit?: LineLimit,
): (chunk: string) => void {
  let partialLine = '';
  let byteCount = 0;
  let isDiscarding = false;

  function appendSegment(segment: string): void {
    if (isDiscarding) return;
    partialLine += segment;
    if (!limit) return;

    byteCount += getUtf8ByteCount(segment);
    if (byteCount > limit.maxByteCount) {
      isDiscarding = true;
      partialLine = '';
      limit.onLimitExceeded(byteCount);
    }
  }

  function endLine(): void {
    const line = partialLine;
    partialLine = '';
    byteCount = 0;
    isDiscarding = false;
    if (line.trim() !== '') onLine(line);
  }

  return chunk => {
    chunk.split('\n').forEach((segment, index) => {
      if (index > 0) endLine();
      appendSegment(segment);
    });
  };
}

export function formatJsonLine(value: unknown): string {
  return `${JSON.stringify(value)}\n`;
}

/** Returns the value on `line`, or `undefined` when the line is not JSON. */
export function parseJsonLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}
