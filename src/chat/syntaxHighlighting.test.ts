import fc from 'fast-check';
import { highlightCode } from './syntaxHighlighting';

test('gives keywords and strings their roles', () => {
  expect(highlightCode(`return '<a>';`, 'ts')).toEqual([
    { text: 'return', role: 'keyword' },
    { text: ' ', role: undefined },
    { text: `'<a>'`, role: 'string' },
    { text: ';', role: undefined },
  ]);
});

test.each(['', 'cobol', 'constructor'])('leaves code in the language %j plain', language => {
  expect(highlightCode('return 1', language)).toEqual([{ text: 'return 1', role: undefined }]);
});

test('never changes the code', () => {
  const languages = fc.constantFrom('ts', 'html', 'bash', 'python', 'yaml');
  const pieces = fc.oneof(
    fc.string(),
    fc.constantFrom('&amp;', '</span>', '<span class="a">', '\n'),
  );

  fc.assert(
    fc.property(fc.array(pieces), languages, (parts, language) => {
      const code = parts.join('');
      const texts = highlightCode(code, language).map(token => token.text);
      expect(texts.join('')).toBe(code);
    }),
    { seed: 1 },
  );
});
