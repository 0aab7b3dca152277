const FILE_HEADER_PATTERN = /^--- .*\n\+\+\+ .*\n(?=@@)/gm;

export function countDiffLines(unifiedDiff: string): {
  addedLineCount: number;
  removedLineCount: number;
} {
  const hunks = unifiedDiff.replace(FILE_HEADER_PATTERN, '');
  return {
    addedLineCount: hunks.match(/^\+/gm)?.length ?? 0,
    removedLineCount: hunks.match(/^-/gm)?.length ?? 0,
  };
}
