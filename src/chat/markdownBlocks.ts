/** A block longer than this is cut at the next line that can start a block. */
const TARGET_BLOCK_LENGTH = 4000;
const TARGET_BLOCK_LINE_COUNT = 100;
/** A block longer than this is cut even inside a nested list. */
const MAX_BLOCK_LENGTH = 12_000;

const OPENING_FENCE_PATTERN = /^(`{3,}(?=[^`]*$)|~{3,})\s*(\S*)/;
const TABLE_HEADER_PATTERN = /^[^\n]*\|[^\n]*\n(?=[^\n]*-)[ \t|:-]+\r?\n/;

export interface ProseBlock {
  kind: 'prose';
  source: string;
}

export interface CodeBlock {
  kind: 'code';
  code: string;
  fence: Fence;
  /** A long fenced block is split into parts; a short one is both the first and the last. */
  isFirstPart: boolean;
  isLastPart: boolean;
}

/** A top-level piece of a Markdown document that renders without the others. */
export type MarkdownBlock = ProseBlock | CodeBlock;

interface Fence {
  marker: string;
  language: string;
  /** The offset of the first line of code in the document. */
  contentOffset: number;
}

/** A position between two blocks, with the context that the next block inherits. */
interface Cursor {
  offset: number;
  openFence?: Fence;
  tableHeader?: string;
}

interface ReadResult {
  block: MarkdownBlock;
  next: Cursor;
}

/** Returns the line at `offset` with its line break, or its first part when it is too long. */
function readLine(text: string, offset: number): string {
  const lineEnd = text.indexOf('\n', offset) + 1 || text.length;
  if (lineEnd - offset <= TARGET_BLOCK_LENGTH) return text.slice(offset, lineEnd);

  const part = text.slice(offset, offset + TARGET_BLOCK_LENGTH);
  const wordEnd = part.lastIndexOf(' ') + 1;
  if (wordEnd > TARGET_BLOCK_LENGTH / 2) return part.slice(0, wordEnd);
  const endsInsideSurrogatePair = /[\ud800-\udbff]/.test(part.slice(-1));
  return endsInsideSurrogatePair ? part.slice(0, -1) : part;
}

function isBlockFull(length: number, lineCount: number): boolean {
  return lineCount > 0 && (length > TARGET_BLOCK_LENGTH || lineCount >= TARGET_BLOCK_LINE_COUNT);
}

/** An unterminated run of fence characters also closes, so a streaming fence never shows. */
function isClosingFence(line: string, { marker }: Fence): boolean {
  const run = /^ {0,3}(`+|~+)\s*$/.exec(line)?.[1];
  if (run === undefined) return false;
  return run.startsWith(marker) || (!line.endsWith('\n') && marker.startsWith(run));
}

function readCodePart(text: string, startOffset: number, fence: Fence): ReadResult {
  let offset = startOffset;
  const createResult = (isLastPart: boolean, next: Cursor): ReadResult => {
    const code = text.slice(startOffset, offset).replace(/\r?\n$/, '');
    const isFirstPart = startOffset === fence.contentOffset;
    return { block: { kind: 'code', code, fence, isFirstPart, isLastPart }, next };
  };

  for (let lineCount = 0; offset < text.length; lineCount++) {
    const line = readLine(text, offset);
    if (isClosingFence(line, fence)) return createResult(true, { offset: offset + line.length });
    if (isBlockFull(offset + line.length - startOffset, lineCount)) {
      return createResult(false, { offset, openFence: fence });
    }
    offset += line.length;
  }
  return createResult(true, { offset });
}

function readProse(text: string, { offset: startOffset, tableHeader = '' }: Cursor): ReadResult {
  let offset = startOffset;
  let isAfterBlankLine = false;
  let wasCut = false;

  for (let lineCount = 0; offset < text.length; lineCount++) {
    const line = readLine(text, offset);
    const isBlank = line.trim() === '';
    const isIndented = /^\s/.test(line);
    // Until its line is complete, a run of backticks can still turn out to be inline code.
    const opensFence = line.endsWith('\n') && OPENING_FENCE_PATTERN.test(line);
    if (!isIndented && (isAfterBlankLine || opensFence)) break;

    const length = offset + line.length - startOffset;
    wasCut = isIndented ? length > MAX_BLOCK_LENGTH : isBlockFull(length, lineCount);
    if (wasCut) break;
    isAfterBlankLine = isBlank;
    offset += line.length;
  }

  const source = tableHeader + text.slice(startOffset, offset);
  const nextTableHeader = wasCut ? TABLE_HEADER_PATTERN.exec(source)?.[0] : undefined;
  return { block: { kind: 'prose', source }, next: { offset, tableHeader: nextTableHeader } };
}

/** Returns the block at `cursor`, or `undefined` when only blank lines remain. */
function readBlock(text: string, cursor: Cursor): ReadResult | undefined {
  if (cursor.openFence) return readCodePart(text, cursor.offset, cursor.openFence);

  for (let offset = cursor.offset; offset < text.length;) {
    const line = readLine(text, offset);
    const [, marker, language = ''] = OPENING_FENCE_PATTERN.exec(line) ?? [];
    if (marker !== undefined) {
      const contentOffset = offset + line.length;
      return readCodePart(text, contentOffset, { marker, language, contentOffset });
    }
    if (line.trim() !== '') return readProse(text, { ...cursor, offset });
    offset += line.length;
  }
  return undefined;
}

function readBlocks(text: string, start: Cursor) {
  const blocks: MarkdownBlock[] = [];
  let lastBlockStart = start;
  let cursor = start;
  for (let result = readBlock(text, cursor); result; result = readBlock(text, cursor)) {
    blocks.push(result.block);
    lastBlockStart = cursor;
    cursor = result.next;
  }
  return { blocks, lastBlockStart };
}

/** Splits `text` into blocks of bounded size, in linear time and without parsing their content. */
export function splitMarkdown(text: string): MarkdownBlock[] {
  return readBlocks(text, { offset: 0 }).blocks;
}

/** Splits plain `text` into parts of bounded size, at line ends where it has them. */
export function splitPlainText(text: string): string[] {
  const parts: string[] = [];
  let part = '';
  let lineCount = 0;
  for (let offset = 0; offset < text.length; lineCount++) {
    const line = readLine(text, offset);
    if (isBlockFull(part.length + line.length, lineCount)) {
      parts.push(part.replace(/\n$/, ''));
      part = '';
      lineCount = 0;
    }
    part += line;
    offset += line.length;
  }
  return part === '' ? parts : [...parts, part];
}

/** Returns the code of all the parts of the fenced block that `block` of `text` belongs to. */
export function getFencedCode(text: string, { fence }: CodeBlock): string {
  let result = readCodePart(text, fence.contentOffset, fence);
  while (result.next.openFence) result = readCodePart(text, result.next.offset, fence);

  const lastPartEnd = result.next.offset;
  const lines = text.slice(fence.contentOffset, lastPartEnd).split(/^/m);
  if (isClosingFence(lines.at(-1) ?? '', fence)) lines.pop();
  return lines.join('').replace(/\r?\n$/, '');
}

/** Splits a growing text, reading only from its last block onwards. */
export class StreamSplitter {
  text = '';
  /** The blocks that more text cannot change. The array is replaced only when one is added. */
  closedBlocks: MarkdownBlock[] = [];
  openBlock: MarkdownBlock | undefined;
  private openBlockStart: Cursor = { offset: 0 };

  setText(text: string): void {
    if (text === this.text) return;
    if (!text.startsWith(this.text)) {
      this.closedBlocks = [];
      this.openBlockStart = { offset: 0 };
    }

    const { blocks, lastBlockStart } = readBlocks(text, this.openBlockStart);
    this.text = text;
    this.openBlockStart = lastBlockStart;
    this.openBlock = blocks.pop();
    if (blocks.length > 0) this.closedBlocks = [...this.closedBlocks, ...blocks];
  }
}
