import type { MessageSearchResult } from '../methods';

const LEADING_CONTEXT_LENGTH = 32;
const TRAILING_CONTEXT_LENGTH = 120;

/** A cut can leave half of a surrogate pair at either end. */
const BROKEN_EDGE_PATTERN = /^[\udc00-\udfff]|[\ud800-\udbff]$/g;

type SearchExcerpt = Pick<MessageSearchResult, 'excerpt' | 'matchIndex' | 'matchLength'>;

function flattenText(text: string): string {
  return text.replace(BROKEN_EDGE_PATTERN, '').replace(/\s+/g, ' ');
}

/** Returns one line of `text` around the first literal, case-insensitive match of `query`, if there is one. */
export function createSearchExcerpt(text: string, query: string): SearchExcerpt | undefined {
  const match = new RegExp(query.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'), 'iu').exec(text);
  if (!match) return undefined;

  const matchEnd = match.index + match[0].length;
  const start = Math.max(match.index - LEADING_CONTEXT_LENGTH, 0);
  const end = matchEnd + TRAILING_CONTEXT_LENGTH;
  const before = (start > 0 ? '…' : '') + flattenText(text.slice(start, match.index)).trimStart();
  const matchedText = flattenText(match[0]);
  const after = flattenText(text.slice(matchEnd, end)).trimEnd() + (end < text.length ? '…' : '');
  return {
    excerpt: before + matchedText + after,
    matchIndex: before.length,
    matchLength: matchedText.length,
  };
}
