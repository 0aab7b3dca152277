import stripAnsi from 'strip-ansi';
import { MAX_EVENT_TEXT_BYTES, MAX_STEP_DETAIL_BYTES } from '../limits';
import type { StepDetail } from '../methods';
import { takeUtf8Prefix, takeUtf8Suffix } from '../utf8';

const TRUNCATION_MARKER = '\n…\n';
const MARKER_BYTES = 8;
const MAX_BYTES_PER_CHARACTER = 4;

/** Returns `text` on one line, with at most `maxLength` characters. */
export function summarizeText(text: string, maxLength: number): string {
  const start = takeUtf8Prefix(text.trimStart(), (maxLength + 1) * MAX_BYTES_PER_CHARACTER);
  const characters = [...start.replace(/\s+/g, ' ').trim()];
  if (characters.length <= maxLength) return characters.join('');
  return `${characters
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}

export function limitEventText(text: string): string {
  return takeUtf8Prefix(text, MAX_EVENT_TEXT_BYTES);
}

/** Splits `text` into parts that each fit one event. */
export function splitEventText(text: string): string[] {
  const parts: string[] = [];
  for (let offset = 0; offset < text.length;) {
    const part = limitEventText(text.slice(offset));
    parts.push(part);
    offset += part.length;
  }
  return parts;
}

function truncateMiddle(text: string): string {
  if (takeUtf8Prefix(text, MAX_STEP_DETAIL_BYTES).length === text.length) return text;
  const halfByteCount = (MAX_STEP_DETAIL_BYTES - MARKER_BYTES) / 2;
  return (
    takeUtf8Prefix(text, halfByteCount) + TRUNCATION_MARKER + takeUtf8Suffix(text, halfByteCount)
  );
}

export function createStepDetail({
  output,
  diff,
}: {
  output?: string;
  diff?: string;
}): StepDetail | undefined {
  if (diff) {
    const limitedDiff = truncateMiddle(diff);
    return { diff: limitedDiff, isTruncated: limitedDiff !== diff };
  }
  if (output === undefined) return undefined;
  const limitedOutput = truncateMiddle(output);
  return { output: stripAnsi(limitedOutput), isTruncated: limitedOutput !== output };
}
