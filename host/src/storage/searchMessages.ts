import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  assertWithinLimit,
  hasErrorCode,
  MAX_QUERY_LENGTH,
  MAX_SEARCH_RESULT_COUNT,
  type MessageSearchResult,
} from '@porthole/protocol';
import { createSearchExcerpt } from '@porthole/protocol/sessions';
import type Database from 'better-sqlite3';
import { createCandidateQuery, TRIGRAM_LENGTH } from './candidateQuery';
import { updateMessageIndex } from './messageIndexing';

const MESSAGES_PER_SCAN_STEP = 2000;

interface MessageRow {
  sessionId: string;
  seq: number;
  text: string;
  createdAt: string | null;
}

interface ScanStep {
  /** Null when no message is left. */
  oldestId: number | null;
  matchingIdsJson: string;
}

function findIdsInIndex(database: Database.Database, query: string): number[] {
  const selectCandidates = database.prepare<[string], { id: number; text: string }>(
    'SELECT rowid AS id, text FROM message_index WHERE message_index MATCH ? ORDER BY rowid DESC',
  );
  const ids: number[] = [];
  for (const { id, text } of selectCandidates.iterate(createCandidateQuery(database, query))) {
    if (createSearchExcerpt(text, query)) ids.push(id);
    if (ids.length === MAX_SEARCH_RESULT_COUNT) break;
  }
  return ids;
}

/** SQLite's own functions fold ASCII only, so each combination of cases is searched for. */
function listSpellings(query: string): string[] {
  const listCases = (text: string) => [text, text.toLowerCase(), text.toUpperCase()];
  const [first = '', ...rest] = query;
  const spellings = listCases(first).flatMap(head =>
    listCases(rest.join('')).map(tail => head + tail),
  );
  return [...new Set(spellings)];
}

/** Reads the messages newest first, in short steps between which the daemon serves other requests. */
async function findIdsByScan(database: Database.Database, query: string): Promise<number[]> {
  const spellings = listSpellings(query);
  const isMatch = spellings.map(() => 'instr(text, ?)').join(' OR ');
  // FTS5 keeps the text in this ordinary table, which is faster to scan than the virtual one.
  const selectStep = database.prepare<unknown[], ScanStep>(
    `SELECT min(id) AS oldestId,
       json_group_array(id ORDER BY id DESC) FILTER (WHERE ${isMatch}) AS matchingIdsJson
     FROM (
       SELECT id, c0 AS text FROM message_index_content WHERE id < ?
       ORDER BY id DESC LIMIT ${MESSAGES_PER_SCAN_STEP}
     )`,
  );

  const ids: number[] = [];
  let beforeId = Number.MAX_SAFE_INTEGER;
  while (ids.length < MAX_SEARCH_RESULT_COUNT) {
    const step = selectStep.get(...spellings, beforeId);
    if (!step || step.oldestId === null) break;
    ids.push(...JSON.parse(step.matchingIdsJson));
    beforeId = step.oldestId;
    await yieldToEventLoop();
  }
  return ids.slice(0, MAX_SEARCH_RESULT_COUNT);
}

/** Updates the index, and returns the ids of the messages that a full disk kept out of it. */
async function indexPendingMessages(database: Database.Database): Promise<number[]> {
  try {
    await updateMessageIndex(database);
    return [];
  } catch (error) {
    if (!hasErrorCode(error, 'storage_failed')) throw error;
    return database.prepare<[], number>('SELECT id FROM unindexed_events').pluck().all();
  }
}

/** Finds the newest messages that contain `query`, ignoring case, and lists the newest first. */
export async function searchMessages(
  database: Database.Database,
  query: string,
): Promise<MessageSearchResult[]> {
  assertWithinLimit('query length', query.length, MAX_QUERY_LENGTH);
  const unindexedIds = await indexPendingMessages(database);
  // FTS5 reads its query as a C string.
  const canUseIndex = [...query].length >= TRIGRAM_LENGTH && !query.includes('\0');
  const ids = canUseIndex ? findIdsInIndex(database, query) : await findIdsByScan(database, query);

  const rows = database
    .prepare<[string], MessageRow>(
      `SELECT session_id AS sessionId, seq, json ->> 'text' AS text, json ->> 'createdAt' AS createdAt
       FROM events WHERE id IN (SELECT value FROM json_each(?))
       ORDER BY createdAt DESC, id DESC`,
    )
    .all(JSON.stringify([...ids, ...unindexedIds]));

  const results = rows.flatMap(({ sessionId, seq, text, createdAt }) => {
    const excerpt = createSearchExcerpt(text, query);
    return excerpt ? [{ sessionId, seq, createdAt: createdAt ?? undefined, ...excerpt }] : [];
  });
  return results.slice(0, MAX_SEARCH_RESULT_COUNT);
}
