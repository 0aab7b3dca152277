import fc from 'fast-check';
import { splitMarkdown, splitPlainText, StreamSplitter } from './markdownBlocks';

fc.configureGlobal({ seed: 1, numRuns: 1000 });

const SYNTAX = ['\n', '\n\n', '\r\n', ' ', '  ', '`', '```', '~~~', '- ', '| a |\n|---|\n', '🎯'];
const deltas = fc.array(fc.constantFrom(...SYNTAX, 'word'), { maxLength: 40, size: 'max' });

test('a streamed reply ends with the blocks of its whole text', () => {
  const property = fc.property(deltas, parts => {
    const splitter = new StreamSplitter();

    for (const part of parts) splitter.setText(splitter.text + part);

    const { closedBlocks, openBlock } = splitter;
    expect([...closedBlocks, ...(openBlock ? [openBlock] : [])]).toEqual(
      splitMarkdown(parts.join('')),
    );
  });

  fc.assert(property);
});

test('plain text keeps every character but the line breaks between its parts', () => {
  const pieces = fc.array(fc.constantFrom(...SYNTAX, 'x'.repeat(1999), '🎯'.repeat(1500)));

  const property = fc.property(pieces, parts => {
    const text = parts.join('');

    const plainParts = splitPlainText(text);

    expect(plainParts.join('').replaceAll('\n', '')).toBe(text.replaceAll('\n', ''));
    expect(plainParts.filter(part => /\p{Surrogate}/u.test(part))).toEqual([]);
  });

  fc.assert(property, { numRuns: 200 });
});
