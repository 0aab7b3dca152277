import { applyPatch, diffArrays } from 'diff';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertNumberedDiff } from './numberedDiff';

const fileLines = fc.array(fc.constantFrom('a', 'b', 'c', '', '1|a', '-2|b', '@@'), {
  minLength: 1,
});

/** Formats a change as OMP's `edit` tool does, with or without its unchanged lines. */
function formatNumberedDiff(oldLines: string[], newLines: string[], hasContext: boolean): string {
  const rows: string[] = [];
  let oldNumber = 1;
  let newNumber = 1;
  for (const { added, removed, value: texts } of diffArrays(oldLines, newLines)) {
    for (const text of texts) {
      if (added) rows.push(`+${newNumber}|${text}`);
      else if (removed) rows.push(`-${oldNumber}|${text}`);
      else if (hasContext) rows.push(` ${oldNumber}|${text}`);
      if (!added) oldNumber += 1;
      if (!removed) newNumber += 1;
    }
  }
  return rows.join('\n');
}

test('the patch of any edit turns the old file into the new one', () => {
  const formatFile = (lines: string[]) => `${lines.join('\n')}\n`;

  const property = fc.property(
    fileLines,
    fileLines,
    fc.boolean(),
    (oldLines, newLines, hasContext) => {
      const patch = convertNumberedDiff('a.ts', formatNumberedDiff(oldLines, newLines, hasContext));

      expect(applyPatch(formatFile(oldLines), patch)).toBe(formatFile(newLines));
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});
