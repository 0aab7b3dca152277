import type { MessageSearchResult } from '@porthole/protocol';

const BOLD_PATTERN = /\*\*([^*\s](?:[^*]*[^*\s])?)\*\*/g;
const HEADING_OR_CODE_MARK_PATTERN = /#{2,6} |`+/g;
const MASK = '\0';

type Excerpt = Pick<MessageSearchResult, 'excerpt' | 'matchIndex' | 'matchLength'>;

/** Replaces each character of a Markdown mark with `MASK`, so that indexes into `text` stay valid. */
function maskMarkdownMarks(text: string): string {
  return text
    .replace(BOLD_PATTERN, `${MASK}${MASK}$1${MASK}${MASK}`)
    .replace(HEADING_OR_CODE_MARK_PATTERN, mark => MASK.repeat(mark.length));
}

/** Splits `excerpt` at its match, and removes heading, bold and code marks from the text around it. */
export function splitExcerpt({ excerpt, matchIndex, matchLength }: Excerpt) {
  const matchEndIndex = matchIndex + matchLength;
  const maskedExcerpt = maskMarkdownMarks(excerpt);
  return {
    prefix: maskedExcerpt.slice(0, matchIndex).replaceAll(MASK, ''),
    match: excerpt.slice(matchIndex, matchEndIndex),
    suffix: maskedExcerpt.slice(matchEndIndex).replaceAll(MASK, ''),
  };
}
