import { getDisplayPath } from '../displayPath';
import type { FileUpdateChange } from './threadTypes';

/** Returns the path that the file has after `change`. */
export function getChangedPath({ path, kind }: FileUpdateChange): string {
  return (kind.type === 'update' && kind.move_path) || path;
}

function formatWholeFileHunk(content: string, marker: '+' | '-'): string {
  if (content === '') return '';
  const lines = content.replace(/\n$/, '').split('\n');
  const ranges = marker === '+' ? `-0,0 +1,${lines.length}` : `-1,${lines.length} +0,0`;
  return `@@ ${ranges} @@\n${lines.map(line => `${marker}${line}\n`).join('')}`;
}

export function formatUnifiedDiff(change: FileUpdateChange, cwd: string): string {
  const oldPath = getDisplayPath(change.path, cwd);
  const newPath = getDisplayPath(getChangedPath(change), cwd);
  switch (change.kind.type) {
    case 'add':
      return `--- /dev/null\n+++ ${newPath}\n${formatWholeFileHunk(change.diff, '+')}`;
    case 'delete':
      return `--- ${oldPath}\n+++ /dev/null\n${formatWholeFileHunk(change.diff, '-')}`;
    default:
      // Codex appends a sentence to the hunks of a moved file.
      return `--- ${oldPath}\n+++ ${newPath}\n${change.diff.replace(/\n\nMoved to: .*$/, '')}`;
  }
}
