import fc from 'fast-check';
import {
  getFencedCode,
  splitMarkdown,
  splitPlainText,
  StreamSplitter,
  type MarkdownBlock,
} from './markdownBlocks';

function getContent(block: MarkdownBlock): string {
  return block.kind === 'code' ? block.code : block.source;
}

function splitIntoContents(text: string): string[] {
  return splitMarkdown(text).map(getContent);
}

const LONG_CODE = Array.from({ length: 8000 }, (_, index) => `const value${index} = 1;`).join('\n');

test('splits at blank lines', () => {
  expect(splitIntoContents('# Title\n\nText\n')).toEqual(['# Title\n\n', 'Text\n']);
});

test('keeps the indented content of a list item with the item', () => {
  const list = '1. Run:\n\n   ```sh\n   npm test\n\n   npm start\n   ```\n';

  expect(splitIntoContents(list)).toEqual([list]);
});

test('keeps blank lines inside a fence', () => {
  expect(splitMarkdown('Before\n```ts\na\n\nb\n```\nAfter')).toMatchObject([
    { kind: 'prose', source: 'Before\n' },
    { kind: 'code', code: 'a\n\nb', fence: { language: 'ts' } },
    { kind: 'prose', source: 'After' },
  ]);
});

test('closes a fence only with a marker that is at least as long', () => {
  expect(splitIntoContents('````md\n```\ninner\n```\n````')).toEqual(['```\ninner\n```']);
});

test('reads an unclosed fence as code', () => {
  expect(splitMarkdown('```py\nprint(')).toMatchObject([{ kind: 'code', code: 'print(' }]);
});

test('hides a closing fence that has only partly arrived', () => {
  expect(splitIntoContents('```\ncode\n``')).toEqual(['code']);
});

test.each([
  ['paragraph', 'word '.repeat(40_000)],
  ['line without spaces', 'x'.repeat(200_000)],
  ['list', '- item\n  - nested\n'.repeat(12_000)],
  ['code block', `\`\`\`ts\n${LONG_CODE}\n\`\`\``],
])('cuts a 200 KB %s into small blocks', (_name, text) => {
  const lengths = splitIntoContents(text).map(content => content.length);

  expect(Math.max(...lengths)).toBeLessThanOrEqual(12_000);
});

test('never cuts inside a character', () => {
  const contents = splitIntoContents(`a${'🎯'.repeat(10_000)}`);

  expect(contents.filter(content => /\p{Surrogate}/u.test(content))).toEqual([]);
});

test('repeats the header in each part of a long table', () => {
  const header = '| a | b |\n|---|---|\n';

  const contents = splitIntoContents(header + '| 1 | 2 |\n'.repeat(250));

  expect(contents.map(content => content.slice(0, header.length))).toEqual([
    header,
    header,
    header,
  ]);
});

test('returns the whole code of a block that was split', () => {
  const text = `Intro\n\n\`\`\`ts\n${LONG_CODE}\n\`\`\`\n\nOutro`;
  const codeBlocks = splitMarkdown(text).filter(block => block.kind === 'code');

  expect(codeBlocks.slice(0, 2).map(block => getFencedCode(text, block))).toEqual([
    LONG_CODE,
    LONG_CODE,
  ]);
});

test('loses no word of any document', () => {
  const pieces = fc.constantFrom('word', ' ', '\n', '\n\n', '\n```\n', '\n- ', '\n  ', '\r\n');
  const countWords = (text: string) => text.split('word').length;

  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 400, size: 'max' }), parts => {
      const text = parts.join('');
      expect(countWords(splitIntoContents(text).join('\n'))).toBe(countWords(text));
    }),
    { seed: 1 },
  );
});

test('splits plain text at line ends', () => {
  const parts = splitPlainText(LONG_CODE);

  expect(parts).toHaveLength(80);
  expect(parts.join('\n')).toBe(LONG_CODE);
});

describe('StreamSplitter', () => {
  test('ends with the same blocks as splitting the whole text', () => {
    const text = 'Intro\n```ts\na\n\nb\n```\n\n- one\n\n  two\n\n| a |\n|---|\n| 1 |\n\nEnd';
    const splitter = new StreamSplitter();

    for (let length = 1; length <= text.length; length++) splitter.setText(text.slice(0, length));

    expect([...splitter.closedBlocks, splitter.openBlock]).toEqual(splitMarkdown(text));
  });

  test('keeps the closed blocks while only the last block grows', () => {
    const splitter = new StreamSplitter();
    splitter.setText('First\n\nSec');
    const { closedBlocks } = splitter;

    splitter.setText('First\n\nSecond');

    expect(splitter.closedBlocks).toBe(closedBlocks);
  });

  test('starts again when another reply begins', () => {
    const splitter = new StreamSplitter();
    splitter.setText('First\n\nSecond');

    splitter.setText('New');

    expect(splitter).toMatchObject({ closedBlocks: [], openBlock: { source: 'New' } });
  });
});
