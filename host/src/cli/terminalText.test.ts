import { expect, test } from 'vitest';
import { escapeControlCharacters, formatTable } from './terminalText';

test.each([
  ['an escape sequence', '\u001b[2J', '\\u001b[2J'],
  ['an 8-bit control sequence', '\u009b2J', '\\u009b2J'],
  ['a carriage return', 'rm -rf\rls', 'rm -rf\\u000dls'],
  ['a direction override', 'a\u202eb', 'a\\u202eb'],
])('makes %s visible', (_name, text, expectedText) => {
  expect(escapeControlCharacters(text)).toBe(expectedText);
});

test('keeps line breaks, tabs and other scripts', () => {
  expect(escapeControlCharacters('한🎯\r\n\t日本\n')).toBe('한🎯\n\t日本\n');
});

test('aligns a table with each row on one line', () => {
  const rows = [
    ['ID', 'TITLE'],
    ['abcd', 'two\nlines'],
  ];

  expect(formatTable(rows)).toBe('ID    TITLE\nabcd  two lines');
});
