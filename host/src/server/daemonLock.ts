import Database from 'better-sqlite3';

/**
 * Takes the lock that only one daemon can hold, and returns the function that releases it, or
 * `undefined` when it is taken. SQLite's file lock is held by the kernel, so unlike a lock file it needs
 * no refresh timer and is free the moment its holder is killed.
 */
export function acquireDaemonLock(lockPath: string): (() => void) | undefined {
  const database = new Database(lockPath, { timeout: 0 });
  try {
    database.pragma('journal_mode = MEMORY');
    database.exec('BEGIN IMMEDIATE');
    return () => database.close();
  } catch (error) {
    database.close();
    if (error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY') return undefined;
    throw error;
  }
}
