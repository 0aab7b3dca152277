import { applyPatch } from 'diff';
import { expect, test } from 'vitest';
import { convertNumberedDiff } from './numberedDiff';

const NUMBERED_DIFF = [' 1|a', '-2|b', '+2|B', '+3|B|2', ' 3|c', ' 6|f', '-7|g', '+8|G'].join('\n');

test('starts a hunk at each gap, with both line numbers', () => {
  const diff = convertNumberedDiff('letters.txt', NUMBERED_DIFF);

  expect(diff.match(/^@@.*/gm)).toEqual(['@@ -1,3 +1,4 @@', '@@ -6,2 +7,2 @@']);
});

test('produces a patch that turns the old text into the new text', () => {
  const diff = convertNumberedDiff('letters.txt', NUMBERED_DIFF);

  expect(applyPatch('a\nb\nc\nd\ne\nf\ng\n', diff)).toBe('a\nB\nB|2\nc\nd\ne\nf\nG\n');
});
