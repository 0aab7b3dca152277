import { isAbsolute, relative } from 'node:path';

/** Returns `path` relative to `cwd` when it is inside `cwd`, and otherwise unchanged. */
export function getDisplayPath(path: string, cwd: string): string {
  if (!isAbsolute(path)) return path;
  const relativePath = relative(cwd, path);
  const [firstSegment] = relativePath.split('/');
  return firstSegment === '' || firstSegment === '..' ? path : relativePath;
}
