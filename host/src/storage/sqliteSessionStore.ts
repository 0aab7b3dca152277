import type { SessionEvent } from '@porthole/protocol';
import type { SessionChange, SessionStore, StoredSession } from '@porthole/protocol/sessions';
import type Database from 'better-sqlite3';
import { compactMessageIndex } from './indexCompaction';
import { updateMessageIndex } from './messageIndexing';
import { runWriteTransaction } from './writeTransaction';

/** Each second owns this many event ids, so that ids order imported history by its own date. */
const EVENT_IDS_PER_SECOND = 1_000_000;
/** Messages are indexed after this long without a commit, or at the next search. */
const INDEXING_DELAY_MS = 1000;

/** A missing, invalid or future `createdAt` counts as now. */
function getFirstEventId({ createdAt = '' }: SessionEvent): number {
  const createdAtMs = Math.min(Date.parse(createdAt) || Infinity, Date.now());
  return Math.floor(createdAtMs / 1000) * EVENT_IDS_PER_SECOND;
}

function prepareStatements(database: Database.Database) {
  const prepareEventRange = (direction: 'ASC' | 'DESC') =>
    database
      .prepare<[string, number, number], string>(
        `SELECT json FROM events WHERE session_id = ? AND seq > ? AND seq < ? ORDER BY seq ${direction}`,
      )
      .pluck();

  return {
    selectSessions: database
      .prepare<[], string>('SELECT json FROM sessions ORDER BY rowid')
      .pluck(),
    selectEvents: { ascending: prepareEventRange('ASC'), descending: prepareEventRange('DESC') },
    selectSeq: database
      .prepare<[string, string], number>(
        'SELECT seq FROM event_keys WHERE session_id = ? AND key = ?',
      )
      .pluck(),
    selectDetail: database
      .prepare<[string, string], string>(
        'SELECT json FROM details WHERE session_id = ? AND key = ?',
      )
      .pluck(),
    selectTrustedDirectory: database.prepare('SELECT 1 FROM trusted_directories WHERE path = ?'),
    upsertSession: database.prepare(
      'INSERT INTO sessions (id, json) VALUES (?, ?) ON CONFLICT DO UPDATE SET json = excluded.json',
    ),
    insertEvent: database.prepare(
      `INSERT INTO events (id, session_id, seq, json) VALUES (
         (SELECT coalesce(max(id) + 1, :firstId) FROM events
          WHERE id >= :firstId AND id < :firstId + ${EVENT_IDS_PER_SECOND}),
         :sessionId, :seq, :json
       )`,
    ),
    markUnindexed: database.prepare('INSERT INTO unindexed_events (id) VALUES (?)'),
    replaceKey: database.prepare('REPLACE INTO event_keys (session_id, key, seq) VALUES (?, ?, ?)'),
    replaceDetail: database.prepare(
      'REPLACE INTO details (session_id, key, json) VALUES (?, ?, ?)',
    ),
    replaceTrustedDirectory: database.prepare('REPLACE INTO trusted_directories (path) VALUES (?)'),
    deleteContent: [
      'DELETE FROM message_index WHERE rowid IN (SELECT id FROM events WHERE session_id = ?)',
      'DELETE FROM unindexed_events WHERE id IN (SELECT id FROM events WHERE session_id = ?)',
      'DELETE FROM events WHERE session_id = ?',
      'DELETE FROM event_keys WHERE session_id = ?',
      'DELETE FROM details WHERE session_id = ?',
    ].map(sql => database.prepare(sql)),
  };
}

export function createSqliteSessionStore(
  database: Database.Database,
  reportError: (error: unknown) => void,
): SessionStore {
  const statements = prepareStatements(database);
  const indexingTimer = setTimeout(
    () => updateMessageIndex(database).catch(reportError),
    INDEXING_DELAY_MS,
  ).unref();

  function writeSession(session: StoredSession): void {
    statements.upsertSession.run(session.record.id, JSON.stringify(session));
  }

  function writeEvent(sessionId: string, event: SessionEvent): void {
    const { lastInsertRowid } = statements.insertEvent.run({
      firstId: getFirstEventId(event),
      sessionId,
      seq: event.seq,
      json: JSON.stringify(event),
    });
    if (event.kind === 'text' && event.role !== 'system') {
      statements.markUnindexed.run(lastInsertRowid);
    }
  }

  function writeChange({ session, events, keys, details }: SessionChange): void {
    const sessionId = session.record.id;
    writeSession(session);
    for (const event of events) writeEvent(sessionId, event);
    for (const [key, seq] of keys) statements.replaceKey.run(sessionId, key, seq);
    for (const [key, detail] of details) {
      statements.replaceDetail.run(sessionId, key, JSON.stringify(detail));
    }
  }

  return {
    listSessions() {
      return statements.selectSessions.all().map(json => JSON.parse(json));
    },

    commitChange(change) {
      runWriteTransaction(database, () => writeChange(change));
      indexingTimer.refresh();
    },

    deleteSessionContent(session) {
      runWriteTransaction(database, () => {
        writeSession(session);
        for (const statement of statements.deleteContent) statement.run(session.record.id);
      });
      compactMessageIndex(database).catch(reportError);
    },

    *iterateEvents(sessionId, { afterSeq, beforeSeq, order }) {
      for (const json of statements.selectEvents[order].iterate(sessionId, afterSeq, beforeSeq)) {
        yield JSON.parse(json);
      }
    },

    findSeqByKey(sessionId, key) {
      return statements.selectSeq.get(sessionId, key);
    },

    findDetail(sessionId, key) {
      const json = statements.selectDetail.get(sessionId, key);
      return json === undefined ? undefined : JSON.parse(json);
    },

    isDirectoryTrusted(directory) {
      return statements.selectTrustedDirectory.get(directory) !== undefined;
    },

    trustDirectory(directory) {
      runWriteTransaction(database, () => statements.replaceTrustedDirectory.run(directory));
    },
  };
}
