import { formatFilePath } from './formatFilePath';

test.each([
  ['a line break', 'a\nb.ts', 'a⟨U+000A⟩b.ts'],
  ['a direction override', 'a\u202eb.ts', 'a⟨U+202E⟩b.ts'],
])('reveals %s in a file name', (_name, path, expected) => {
  expect(formatFilePath(path)).toBe(expected);
});
