import type { ChangedFile } from '@porthole/protocol';
import { formatCount } from './formatCount';

export function summarizeChanges(files: ChangedFile[]) {
  return {
    fileCountLabel: formatCount(files.length, 'file'),
    addedLineCount: files.reduce((sum, file) => sum + file.addedLineCount, 0),
    removedLineCount: files.reduce((sum, file) => sum + file.removedLineCount, 0),
  };
}
