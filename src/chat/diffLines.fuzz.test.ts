import { createTwoFilesPatch, FILE_HEADERS_ONLY } from 'diff';
import fc from 'fast-check';
import { isSourceLine, parseDiffLines } from './diffLines';

fc.configureGlobal({ seed: 1, numRuns: 500 });

/** Lines that look like the syntax of a diff once they have their sign. */
const fileLines = fc.array(
  fc.constantFrom('', 'a', 'b', ' c', '-- a/x', '++ b/x', '@@ -1 +1 @@', 'diff --git', '\\ end'),
  { maxLength: 40, size: 'max' },
);

function createDiff(oldLines: string[], newLines: string[]): string {
  const formatFile = (lines: string[]) => lines.map(line => `${line}\n`).join('');
  return createTwoFilesPatch('a/x', 'b/x', formatFile(oldLines), formatFile(newLines), '', '', {
    context: 1,
    headerOptions: FILE_HEADERS_ONLY,
  });
}

test('every line has the text that its number has in its file', () => {
  const property = fc.property(fileLines, fileLines, (oldLines, newLines) => {
    const lines = parseDiffLines(createDiff(oldLines, newLines)).filter(isSourceLine);

    for (const { type, text, lineNumber = 0 } of lines) {
      expect(text).toBe((type === 'removed' ? oldLines : newLines)[lineNumber - 1]);
    }
    const countLines = (type: string) => lines.filter(line => line.type === type).length;
    expect(countLines('added') - countLines('removed')).toBe(newLines.length - oldLines.length);
  });

  fc.assert(property);
});

test('a diff that is cut at any line end shows a prefix of its lines', () => {
  const property = fc.property(
    fileLines,
    fileLines,
    fc.nat(40),
    (oldLines, newLines, lineCount) => {
      const diff = createDiff(oldLines, newLines);

      const lines = parseDiffLines(diff.split(/^/m).slice(0, lineCount).join(''));

      expect(lines).toEqual(parseDiffLines(diff).slice(0, lines.length));
    },
  );

  fc.assert(property);
});
