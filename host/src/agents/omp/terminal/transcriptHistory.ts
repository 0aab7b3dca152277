import type { ExistingSessionOptions } from '@porthole/protocol/sessions';
import { createOmittedHistoryNotice } from '../../notices';
import { statIfExists } from '../../optionalFiles';
import { readTranscript, type TranscriptRange } from '../../transcriptReader';
import { TranscriptTranslator } from './transcriptTranslator';

/** A transcript can reach 100 MB; a chat starts with at most this much of its end. */
const MAX_HISTORY_BYTES = 4 * 1024 * 1024;

/** Returns the part of the transcript that the chat lacks, and tells the user when its start is left out. */
export async function selectHistoryRange(
  path: string,
  { historyCursor, emitUpdates }: ExistingSessionOptions,
): Promise<TranscriptRange> {
  const startOffset = Number(historyCursor ?? 0);
  const byteCount = (await statIfExists(path))?.size ?? 0;
  if (byteCount - startOffset > MAX_HISTORY_BYTES) {
    emitUpdates([createOmittedHistoryNotice(startOffset)]);
  }
  return { startOffset, maxTailBytes: MAX_HISTORY_BYTES };
}

/** Emits the unread part of a transcript that no process is writing. */
export async function readTranscriptHistory(
  path: string,
  options: ExistingSessionOptions,
): Promise<void> {
  const translator = new TranscriptTranslator(options.cwd);
  const range = await selectHistoryRange(path, options);
  for await (const { records, endOffset } of readTranscript(path, range)) {
    const updates = records.flatMap(record => translator.translateRecord(record));
    options.emitUpdates([...updates, { type: 'historyCursor', cursor: String(endOffset) }]);
  }
}
