const HUNK_HEADER_PATTERN = /^@@ -(\d+)(?:,(\d+))? \+(\d+)(?:,(\d+))? @@ ?(.*)/;
const FILE_HEADER_PATTERN = /^(diff |index |Index: |={10,}$|--- |\+\+\+ |(new|deleted) file mode )/;
const NULL_PATH = '/dev/null';

export interface DiffLine {
  /** `file` starts a file, `hunk` marks skipped lines, and `note` is any other remark. */
  type: 'context' | 'added' | 'removed' | 'file' | 'hunk' | 'note';
  text: string;
  /** In the old file for a removed line, otherwise in the new file. */
  lineNumber?: number;
}

/** The next line number on one side of a hunk, and the number at which the hunk ends. */
interface HunkSide {
  next: number;
  end: number;
}

function createHunkSide(start = '0', lineCount = '1'): HunkSide {
  return { next: Number(start), end: Number(start) + Number(lineCount) };
}

function hasLinesLeft(side: HunkSide): boolean {
  return side.next < side.end;
}

function takeLineNumber(side: HunkSide): number | undefined {
  return hasLinesLeft(side) ? side.next++ : undefined;
}

function parseHeaderPath(header: string): string {
  return header.slice('+++ '.length).replace(/^[ab]\/|\t.*$/g, '');
}

/** True when `diff` replaces a line with one that differs only by a trailing carriage return. */
function hasLineEndingChange(diff: string): boolean {
  if (!diff.includes('\r')) return false;
  const lines = diff.split('\n');
  const listTexts = (sign: string) =>
    lines.filter(line => line.startsWith(sign)).map(line => line.slice(1));
  const removedTexts = new Set(listTexts('-'));
  return listTexts('+').some(text =>
    removedTexts.has(text.endsWith('\r') ? text.slice(0, -1) : `${text}\r`),
  );
}

/**
 * Parses a unified diff into display lines. Unlike a patch parser it accepts a truncated diff and
 * hunks without line numbers. `file` lines appear only when the diff has several files.
 */
export function parseDiffLines(diff: string): DiffLine[] {
  const lines: DiffLine[] = [];
  let oldSide = createHunkSide('0', '0');
  let newSide = createHunkSide('0', '0');
  let oldPath = '';

  for (const line of diff.replace(/\r?\n$/, '').split(/\r?\n/)) {
    const isInsideHunk = hasLinesLeft(oldSide) || hasLinesLeft(newSide);
    const hunkHeader = HUNK_HEADER_PATTERN.exec(line);
    const text = line.slice(1);

    if (hunkHeader) {
      oldSide = createHunkSide(hunkHeader[1], hunkHeader[2]);
      newSide = createHunkSide(hunkHeader[3], hunkHeader[4]);
      const isFirstHunk = lines.length === 0 || lines.at(-1)?.type === 'file';
      if (!isFirstHunk) lines.push({ type: 'hunk', text: hunkHeader[5] ?? '' });
    } else if (!isInsideHunk && FILE_HEADER_PATTERN.test(line)) {
      const path = parseHeaderPath(line);
      if (line.startsWith('---')) oldPath = path;
      if (line.startsWith('+++')) {
        lines.push({ type: 'file', text: path === NULL_PATH ? oldPath : path });
      }
    } else if (line.startsWith('+')) {
      lines.push({ type: 'added', text, lineNumber: takeLineNumber(newSide) });
    } else if (line.startsWith('-')) {
      lines.push({ type: 'removed', text, lineNumber: takeLineNumber(oldSide) });
    } else if (line.startsWith(' ') || (isInsideHunk && line === '')) {
      takeLineNumber(oldSide);
      lines.push({ type: 'context', text, lineNumber: takeLineNumber(newSide) });
    } else if (line !== '') {
      lines.push({ type: 'note', text: line.replace(/^\\ /, '') });
    }
  }

  if (hasLineEndingChange(diff)) lines.unshift({ type: 'note', text: 'Line endings changed' });

  const hasSeveralFiles = lines.filter(line => line.type === 'file').length > 1;
  return hasSeveralFiles ? lines : lines.filter(line => line.type !== 'file');
}

export function isSourceLine({ type }: DiffLine): boolean {
  return type === 'context' || type === 'added' || type === 'removed';
}
