import type { ChangedFile } from '@porthole/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseStatus, parseTrackedChanges } from './parseGitChanges';

fc.configureGlobal({ seed: 1, numRuns: 500 });

/** File names made of the characters that git's output uses as syntax. */
const path = fc.string({
  unit: fc.constantFrom(...' \t\n:?#-1uR/é', '# branch.head '),
  minLength: 1,
});

const changedFile = fc
  .record({
    path,
    status: fc.constantFrom('added', 'deleted', 'modified', 'renamed'),
    previousPath: path,
    addedLineCount: fc.nat(),
    removedLineCount: fc.nat(),
    isBinary: fc.boolean(),
  })
  .map((file): ChangedFile => ({
    ...file,
    ...(file.isBinary && { addedLineCount: 0, removedLineCount: 0 }),
    previousPath: file.status === 'renamed' ? file.previousPath : undefined,
  }));

function formatFields(fields: string[]): string {
  return fields.map(field => `${field}\0`).join('');
}

function formatRawEntry({ path, previousPath, status }: ChangedFile): string[] {
  const header = `:100644 100644 abc def ${status.charAt(0).toUpperCase()}`;
  return previousPath ? [`${header}090`, previousPath, path] : [header, path];
}

function formatNumstatEntry(file: ChangedFile): string[] {
  const counts = file.isBinary ? '-\t-\t' : `${file.addedLineCount}\t${file.removedLineCount}\t`;
  return file.previousPath ? [counts, file.previousPath, file.path] : [counts + file.path];
}

test('reads each tracked change back, whatever its file is named', () => {
  const property = fc.property(
    fc.uniqueArray(changedFile, { selector: file => file.path }),
    files => {
      const output = formatFields([
        ...files.flatMap(formatRawEntry),
        ...files.flatMap(formatNumstatEntry),
      ]);

      expect(parseTrackedChanges(output)).toEqual(files);
    },
  );

  fc.assert(property);
});

test('reads each status entry back, whatever its file is named', () => {
  const paths = fc.array(path);

  const property = fc.property(paths, paths, paths, (changed, conflicted, untracked) => {
    const output = formatFields([
      '# branch.oid abc',
      '# branch.head main',
      ...changed.map(name => `1 .M N... 100644 100644 100644 abc def ${name}`),
      ...conflicted.map(name => `u UU N... 100644 100644 100644 100644 abc def 123 ${name}`),
      ...untracked.map(name => `? ${name}`),
    ]);

    expect(parseStatus(output)).toEqual({
      branch: 'main',
      changedPaths: new Set(changed),
      conflictedPaths: new Set(conflicted),
      untrackedPaths: new Set(untracked),
    });
  });

  fc.assert(property);
});
