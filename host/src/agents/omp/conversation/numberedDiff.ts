import type { StructuredPatchHunk } from 'diff';
import { formatHunks } from '../../unifiedDiff';

/** For example `-12|old text`. An added row has its new line number, any other row its old one. */
const ROW_PATTERN = /^([ +-])\s*(\d+)\|(.*)$/s;

/** Converts the line-numbered diff of OMP's `edit` tool to a unified diff. */
export function convertNumberedDiff(path: string, numberedDiff: string): string {
  const hunks: StructuredPatchHunk[] = [];
  /** Added lines minus removed lines so far: the distance from an old line number to its new one. */
  let lineOffset = 0;

  for (const row of numberedDiff.split('\n')) {
    const [, sign, lineNumber, text] = ROW_PATTERN.exec(row) ?? [];
    if (sign === undefined) continue;

    const oldStart = sign === '+' ? Number(lineNumber) - lineOffset : Number(lineNumber);
    let hunk = hunks.at(-1);
    if (!hunk || oldStart > hunk.oldStart + hunk.oldLines) {
      hunk = { oldStart, oldLines: 0, newStart: oldStart + lineOffset, newLines: 0, lines: [] };
      hunks.push(hunk);
    }
    hunk.lines.push(`${sign}${text}`);
    if (sign !== '+') hunk.oldLines += 1;
    if (sign !== '-') hunk.newLines += 1;
    if (sign === '+') lineOffset += 1;
    if (sign === '-') lineOffset -= 1;
  }

  return formatHunks(path, hunks);
}
