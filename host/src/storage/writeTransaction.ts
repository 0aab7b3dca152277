import { HostError } from '@porthole/protocol';
import Database from 'better-sqlite3';

/** Runs `write` in one transaction. When SQLite fails, nothing changes and `storage_failed` is thrown. */
export function runWriteTransaction(database: Database.Database, write: () => void): void {
  try {
    database.transaction(write)();
  } catch (error) {
    if (!(error instanceof Database.SqliteError)) throw error;
    throw new HostError(
      'storage_failed',
      `The computer couldn’t save this (${error.message}). Check that its disk has free space.`,
    );
  }
}
