import {
  assertWithinLimit,
  MAX_QUERY_LENGTH,
  MAX_SEARCH_RESULT_COUNT,
  type MessageSearchResult,
} from '@porthole/protocol';
import { createSearchExcerpt } from '@porthole/protocol/sessions';
import type Database from 'better-sqlite3';

const TRIGRAM_LENGTH = 3;

interface MessageRow {
  sessionId: string;
  seq: number;
  text: string;
  createdAt: string | null;
}

interface Condition {
  sql: string;
  values: string[];
}

/** A quoted FTS5 string has no syntax other than its doubled quotes. */
function createIndexCondition(query: string): Condition {
  return { sql: 'message_index MATCH ?', values: [`"${query.replaceAll('"', '""')}"`] };
}

/** SQLite's own functions fold ASCII only, so each combination of cases is searched for. */
function createScanCondition(query: string): Condition {
  const listCases = (text: string) => [text, text.toLowerCase(), text.toUpperCase()];
  const [first = '', ...rest] = query;
  const spellings = listCases(first).flatMap(head =>
    listCases(rest.join('')).map(tail => head + tail),
  );
  const values = [...new Set(spellings)];
  return { sql: values.map(() => 'instr(text, ?)').join(' OR '), values };
}

/** Finds the newest messages that contain `query`, ignoring case, and lists the newest first. */
export function searchMessages(database: Database.Database, query: string): MessageSearchResult[] {
  assertWithinLimit('query length', query.length, MAX_QUERY_LENGTH);
  // FTS5 reads its query as a C string.
  const canUseIndex = [...query].length >= TRIGRAM_LENGTH && !query.includes('\0');
  const condition = canUseIndex ? createIndexCondition(query) : createScanCondition(query);

  const rows = database
    .prepare<string[], MessageRow>(
      `SELECT session_id AS sessionId, seq, text, json ->> 'createdAt' AS createdAt
       FROM (
         SELECT rowid AS id, text FROM message_index WHERE ${condition.sql}
         ORDER BY rowid DESC LIMIT ${MAX_SEARCH_RESULT_COUNT}
       ) JOIN events USING (id)
       ORDER BY createdAt DESC, id DESC`,
    )
    .all(...condition.values);

  return rows.flatMap(({ sessionId, seq, text, createdAt }) => {
    const excerpt = createSearchExcerpt(text, query);
    return excerpt ? [{ sessionId, seq, createdAt: createdAt ?? undefined, ...excerpt }] : [];
  });
}
