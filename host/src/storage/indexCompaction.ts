import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type Database from 'better-sqlite3';

const PAGES_PER_STEP = 64;

/** Runs one step of FTS5's `merge` command, and returns true when it did any work. */
function mergeIndexPages(database: Database.Database, pageCount: number): boolean {
  const selectChangeCount = database.prepare<[], number>('SELECT total_changes()').pluck();
  const previousChangeCount = selectChangeCount.get() ?? 0;
  database.exec(`INSERT INTO message_index (message_index, rank) VALUES ('merge', ${pageCount})`);
  return (selectChangeCount.get() ?? 0) - previousChangeCount >= 2;
}

/**
 * Removes the traces of deleted messages from the index and the write-ahead log. FTS5 keeps deleted
 * trigrams until it merges their segments, and its `secure-delete` option would block for seconds, so
 * the segments are merged in short steps.
 */
export async function compactMessageIndex(database: Database.Database): Promise<void> {
  // A negative count starts a merge of all segments, and a positive one continues it.
  let hasMoreWork = mergeIndexPages(database, -PAGES_PER_STEP);
  while (hasMoreWork) {
    await yieldToEventLoop();
    if (!database.open) return;
    hasMoreWork = mergeIndexPages(database, PAGES_PER_STEP);
  }
  database.pragma('wal_checkpoint(TRUNCATE)');
}
