import type Database from 'better-sqlite3';

export const TRIGRAM_LENGTH = 3;
const MAX_TRIGRAM_COUNT = 3;
const SAMPLE_MESSAGE_COUNT = 300;
const SAMPLE_LENGTH_PER_MESSAGE = 200;

interface Trigram {
  text: string;
  /** The position in the query, in code points. */
  offset: number;
  sampleCount: number;
}

/** Returns the starts of the newest messages, in lower case, to estimate how common a trigram is. */
function readTextSample(database: Database.Database): string {
  const sample = database
    .prepare<[], string | null>(
      `SELECT group_concat(text) FROM (
         SELECT substr(c0, 1, ${SAMPLE_LENGTH_PER_MESSAGE}) AS text FROM message_index_content
         ORDER BY id DESC LIMIT ${SAMPLE_MESSAGE_COUNT}
       )`,
    )
    .pluck()
    .get();
  return sample?.toLowerCase() ?? '';
}

function listTrigrams(characters: string[], sample: string): Trigram[] {
  return characters.slice(TRIGRAM_LENGTH - 1).map((_character, offset) => {
    const text = characters.slice(offset, offset + TRIGRAM_LENGTH).join('');
    return { text, offset, sampleCount: sample.split(text.toLowerCase()).length - 1 };
  });
}

/** Adjacent trigrams mostly occur together, so a second one would exclude few messages. */
function selectRarestTrigrams(trigrams: Trigram[]): Trigram[] {
  const selected: Trigram[] = [];
  for (const trigram of trigrams.toSorted((left, right) => left.sampleCount - right.sampleCount)) {
    const isAdjacent = selected.some(other => Math.abs(other.offset - trigram.offset) === 1);
    if (!isAdjacent) selected.push(trigram);
    if (selected.length === MAX_TRIGRAM_COUNT) break;
  }
  return selected;
}

/**
 * Returns an FTS5 query that matches every message containing `query`, and few others: those in which its
 * rarest trigrams are close together. The query as a phrase would be exact, but nearly all of its time
 * would go to reading the index entries of its common trigrams.
 */
export function createCandidateQuery(database: Database.Database, query: string): string {
  const characters = [...query];
  const trigrams = selectRarestTrigrams(listTrigrams(characters, readTextSample(database)));
  // A quoted FTS5 string has no syntax other than its doubled quotes.
  const phrases = trigrams.map(({ text }) => `"${text.replaceAll('"', '""')}"`);
  return `NEAR(${phrases.join(' ')}, ${characters.length})`;
}
