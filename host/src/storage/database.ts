import Database from 'better-sqlite3';

/** Entry N takes a database from format version N to N + 1. A released entry is never edited. */
const MIGRATIONS = [
  `
  CREATE TABLE sessions (id TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;

  -- id grows with the event's createdAt, so a search reads the newest matches first.
  CREATE TABLE events (
    id INTEGER PRIMARY KEY,
    session_id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    json TEXT NOT NULL,
    UNIQUE (session_id, seq)
  ) STRICT;

  CREATE TABLE event_keys (
    session_id TEXT NOT NULL,
    key TEXT NOT NULL,
    seq INTEGER NOT NULL,
    PRIMARY KEY (session_id, key)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE details (
    session_id TEXT NOT NULL,
    key TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (session_id, key)
  ) STRICT;

  CREATE TABLE trusted_directories (path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  -- A reinstalled app can bring its old token under a new device_id, and then replaces the old row.
  CREATE TABLE push_registrations (
    device_id TEXT PRIMARY KEY,
    token TEXT NOT NULL UNIQUE,
    expires_at_ms INTEGER NOT NULL,
    json TEXT NOT NULL
  ) STRICT;

  -- The text of user and agent messages; rowid is events.id.
  CREATE VIRTUAL TABLE message_index USING fts5(text, tokenize = 'trigram', columnsize = 0);

  -- The messages that message_index lacks so far. Indexing takes ten times as long as storing.
  CREATE TABLE unindexed_events (id INTEGER PRIMARY KEY) STRICT;
  `,
];

function readFormatVersion(database: Database.Database): number {
  const formatVersion = Number(database.pragma('user_version', { simple: true }));
  if (formatVersion > MIGRATIONS.length) {
    throw new Error(
      `${database.name} has format version ${formatVersion}, and this Porthole reads up to ` +
        `${MIGRATIONS.length}. Update Porthole on this computer.`,
    );
  }
  return formatVersion;
}

function migrateDatabase(database: Database.Database, formatVersion: number): void {
  for (const migration of MIGRATIONS.slice(formatVersion)) database.exec(migration);
  database.pragma(`user_version = ${MIGRATIONS.length}`);
}

/** Opens or creates the database at `path`. One of a newer format is refused before anything is written. */
export function openDatabase(path: string): Database.Database {
  const database = new Database(path);
  try {
    const formatVersion = readFormatVersion(database);
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('fullfsync = ON');
    // Deleted content is overwritten, not just unlinked.
    database.pragma('secure_delete = ON');
    if (formatVersion < MIGRATIONS.length) {
      database.transaction(migrateDatabase)(database, formatVersion);
    }
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}
