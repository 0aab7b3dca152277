import {
  createTwoFilesPatch,
  FILE_HEADERS_ONLY,
  formatPatch,
  type StructuredPatchHunk,
} from 'diff';

const DIFF_TIMEOUT_MS = 500;

/** Returns `undefined` when the comparison exceeds `DIFF_TIMEOUT_MS`. */
export function createUnifiedDiff(
  path: string,
  oldText: string,
  newText: string,
): string | undefined {
  const options = { context: 3, headerOptions: FILE_HEADERS_ONLY, timeout: DIFF_TIMEOUT_MS };
  return createTwoFilesPatch(path, path, oldText, newText, undefined, undefined, options);
}

export function formatHunks(path: string, hunks: StructuredPatchHunk[]): string {
  const fileNames = { oldFileName: path, newFileName: path };
  return formatPatch(
    { ...fileNames, oldHeader: undefined, newHeader: undefined, hunks },
    FILE_HEADERS_ONLY,
  );
}
