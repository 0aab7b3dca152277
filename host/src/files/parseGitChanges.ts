import type { ChangedFile } from '@porthole/protocol';
import { splitFields } from './runGit';

const STATUSES_BY_LETTER: Record<string, ChangedFile['status']> = {
  A: 'added',
  D: 'deleted',
  R: 'renamed',
};
const BRANCH_HEADER = '# branch.head ';
const NUMSTAT_PATTERN = /^(\d+|-)\t(\d+|-)\t([^]*)$/;

/** Each kind of status entry, with the number of space-separated columns before its path. */
const COLUMN_COUNTS = { '?': 1, '1': 8, u: 10 };

export interface WorkingTreeStatus {
  branch?: string;
  changedPaths: Set<string>;
  untrackedPaths: Set<string>;
  conflictedPaths: Set<string>;
}

/** Parses `git status --porcelain=v2 --branch --no-renames -z`. */
export function parseStatus(output: string): WorkingTreeStatus {
  const entries = splitFields(output);
  const head = entries.find(entry => entry.startsWith(BRANCH_HEADER))?.slice(BRANCH_HEADER.length);
  const collectPaths = (kind: keyof typeof COLUMN_COUNTS) => {
    const matchingEntries = entries.filter(entry => entry.startsWith(kind));
    return new Set(
      matchingEntries.map(entry => entry.split(' ').slice(COLUMN_COUNTS[kind]).join(' ')),
    );
  };
  return {
    branch: head === '(detached)' ? undefined : head,
    changedPaths: collectPaths('1'),
    untrackedPaths: collectPaths('?'),
    conflictedPaths: collectPaths('u'),
  };
}

/** Parses `git diff-index --raw --numstat -z`: first each file's status, then each file's counts. */
export function parseTrackedChanges(output: string): ChangedFile[] {
  const fields = splitFields(output).values();
  const readField = () => fields.next().value ?? '';
  const statusesByPath = new Map<string, ChangedFile['status']>();
  const files: ChangedFile[] = [];

  for (const field of fields) {
    if (field.startsWith(':')) {
      const letter = field.charAt(field.lastIndexOf(' ') + 1);
      if (letter === 'R') readField();
      statusesByPath.set(readField(), STATUSES_BY_LETTER[letter] ?? 'modified');
      continue;
    }

    const [, added = '-', removed = '-', inlinePath] = NUMSTAT_PATTERN.exec(field) ?? [];
    const previousPath = inlinePath ? undefined : readField();
    const path = inlinePath || readField();
    files.push({
      path,
      previousPath,
      status: statusesByPath.get(path) ?? 'modified',
      addedLineCount: Number(added) || 0,
      removedLineCount: Number(removed) || 0,
      isBinary: added === '-',
    });
  }
  return files;
}
