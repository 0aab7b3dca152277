import { coalesceRuns } from './coalesceRuns';
import { readTranscript, type TranscriptBatch, type TranscriptRange } from './transcriptReader';
import { watchPath } from './watchPath';

export interface FollowOptions extends TranscriptRange {
  onBatch(batch: TranscriptBatch): void;
  onError(error: unknown): void;
}

export interface TranscriptFollower {
  /** Resolves once every line that is complete now has reached `onBatch`. It never rejects. */
  readPendingLines(): Promise<void>;
  stop(): void;
}

/** Passes the lines of a JSON Lines file to `onBatch`, in order and once each, now and as it grows. */
export function followTranscript(path: string, options: FollowOptions): TranscriptFollower {
  let { startOffset, maxTailBytes } = options;
  let isStopped = false;

  async function readNewLines(): Promise<void> {
    for await (const batch of readTranscript(path, { startOffset, maxTailBytes })) {
      if (isStopped) return;
      startOffset = batch.endOffset;
      // The limit applies to the history only; no line that is appended later is skipped.
      maxTailBytes = undefined;
      options.onBatch(batch);
    }
  }

  const readPendingLines = coalesceRuns(readNewLines, options.onError);
  const stopWatching = watchPath(path, readPendingLines, options.onError);
  void readPendingLines();

  return {
    readPendingLines,
    stop() {
      isStopped = true;
      stopWatching();
    },
  };
}
