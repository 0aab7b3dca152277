import { type FileHandle, open } from 'node:fs/promises';
import { parseJsonLine } from '@porthole/protocol';
import { ignoreMissingPath } from './optionalFiles';

const CHUNK_BYTES = 256 * 1024;
/** Large enough for a tool result or an inline image of 10 MB. */
const MAX_LINE_BYTES = 16 * 1024 * 1024;
const NEWLINE = 0x0a;

export interface TranscriptRange {
  /** The `endOffset` of an earlier batch. Reading restarts at 0 when the file is now shorter. */
  startOffset?: number;
  /** When more than this is unread, only the lines that start in the last `maxTailBytes` are read. */
  maxTailBytes?: number;
}

export interface TranscriptBatch {
  /** The value of each line. Lines that are not JSON, or longer than 16 MiB, are left out. */
  records: unknown[];
  /** The byte offset after the last complete line. */
  endOffset: number;
}

/** Collects the segments of one line, and drops them once the line is known to be skipped. */
class LineBuffer {
  private segments: Buffer[] = [];
  private byteCount = 0;

  constructor(private isSkipped: boolean) {}

  appendSegment(segment: Buffer): void {
    this.byteCount += segment.length;
    this.isSkipped ||= this.byteCount > MAX_LINE_BYTES;
    if (this.isSkipped) this.segments = [];
    else this.segments.push(segment);
  }

  parseRecord(): unknown {
    return this.isSkipped ? undefined : parseJsonLine(Buffer.concat(this.segments).toString());
  }
}

async function* readBatches(
  file: FileHandle,
  { startOffset = 0, maxTailBytes = Infinity }: TranscriptRange,
): AsyncGenerator<TranscriptBatch> {
  const { size } = await file.stat();
  const unreadOffset = startOffset > size ? 0 : startOffset;
  const isTailOnly = size - unreadOffset > maxTailBytes;
  // Starting one byte early keeps a line that begins exactly at the tail's boundary.
  let offset = isTailOnly ? size - maxTailBytes - 1 : unreadOffset;
  let line = new LineBuffer(isTailOnly);

  while (offset < size) {
    const buffer = Buffer.allocUnsafe(Math.min(CHUNK_BYTES, size - offset));
    const { bytesRead } = await file.read(buffer, 0, buffer.length, offset);
    if (bytesRead === 0) return;

    const chunk = buffer.subarray(0, bytesRead);
    const records: unknown[] = [];
    let lineStartIndex = 0;
    let newlineIndex = chunk.indexOf(NEWLINE);
    while (newlineIndex !== -1) {
      line.appendSegment(chunk.subarray(lineStartIndex, newlineIndex));
      const record = line.parseRecord();
      if (record !== undefined) records.push(record);
      line = new LineBuffer(false);
      lineStartIndex = newlineIndex + 1;
      newlineIndex = chunk.indexOf(NEWLINE, lineStartIndex);
    }
    line.appendSegment(chunk.subarray(lineStartIndex));
    if (lineStartIndex > 0) yield { records, endOffset: offset + lineStartIndex };
    offset += bytesRead;
  }
}

/**
 * Reads a JSON Lines file lazily, in batches of about 256 KiB. A last line without its newline is left
 * for the next read, and a missing file yields nothing.
 */
export async function* readTranscript(
  path: string,
  range: TranscriptRange = {},
): AsyncGenerator<TranscriptBatch> {
  const file = await open(path).catch(ignoreMissingPath);
  if (!file) return;
  try {
    yield* readBatches(file, range);
  } finally {
    await file.close();
  }
}
