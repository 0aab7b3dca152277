import fc from 'fast-check';
import { isSourceLine, parseDiffLines } from './diffLines';

const HEADER = 'diff --git a/a.ts b/a.ts\nindex 1..2 100644\n--- a/a.ts\n+++ b/a.ts\n';

test('numbers removed lines by the old file and the others by the new file', () => {
  expect(parseDiffLines(`${HEADER}@@ -11,2 +21,2 @@\n same\n-old\n+new\n`)).toEqual([
    { type: 'context', text: 'same', lineNumber: 21 },
    { type: 'removed', text: 'old', lineNumber: 12 },
    { type: 'added', text: 'new', lineNumber: 22 },
  ]);
});

test('marks the gap between two hunks', () => {
  const lines = parseDiffLines('@@ -1 +1 @@\n a\n@@ -9 +9 @@ function run() {\n b\n');

  expect(lines[1]).toEqual({ type: 'hunk', text: 'function run() {' });
});

test('does not mistake a removed SQL comment for a file header', () => {
  expect(parseDiffLines(`${HEADER}@@ -1 +0,0 @@\n--- comment\n`)).toEqual([
    { type: 'removed', text: '-- comment', lineNumber: 1 },
  ]);
});

test('names each file of a diff that has several', () => {
  const diff = `${HEADER}@@ -1 +1 @@\n a\n--- a/b.ts\n+++ /dev/null\n@@ -1 +0,0 @@\n-b\n`;

  expect(parseDiffLines(diff).filter(line => line.type === 'file')).toEqual([
    { type: 'file', text: 'a.ts' },
    { type: 'file', text: 'b.ts' },
  ]);
});

test('reads a diff that was cut inside a hunk', () => {
  expect(parseDiffLines('@@ -0,0 +1,500 @@\n+first')).toEqual([
    { type: 'added', text: 'first', lineNumber: 1 },
  ]);
});

test('reads changes that have no hunk header', () => {
  expect(parseDiffLines('-old\n+new').map(line => line.type)).toEqual(['removed', 'added']);
});

test.each([
  ['to CRLF', '-a\n+a\r\n'],
  ['from CRLF', '-a\r\n+a\n'],
])('notes a change of line endings %s', (_name, changes) => {
  const lines = parseDiffLines(`@@ -1 +1 @@\n${changes}`);

  expect(lines[0]).toEqual({ type: 'note', text: 'Line endings changed' });
});

test('shows an edit of a CRLF file without its line endings', () => {
  const lines = parseDiffLines('@@ -1 +1 @@\n-a\r\n+b\r\n');

  expect(lines.map(line => line.text)).toEqual(['a', 'b']);
});

test('shows every added line, whatever it contains', () => {
  fc.assert(
    fc.property(fc.array(fc.string(), { minLength: 1 }), texts => {
      const body = texts.map(text => `+${text}\n`).join('');
      const lines = parseDiffLines(`${HEADER}@@ -0,0 +1,${texts.length} @@\n${body}`);
      expect(lines.filter(isSourceLine).map(line => line.text)).toEqual(texts);
    }),
    { seed: 1 },
  );
});
