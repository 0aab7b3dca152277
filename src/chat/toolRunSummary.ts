import type { ToolRunEvent } from '@porthole/protocol';
import { formatCount } from './formatCount';

function countFiles(steps: ToolRunEvent[], type: ToolRunEvent['type']): number {
  const paths = steps.filter(step => step.type === type).map(step => step.path ?? step.label);
  return new Set(paths).size;
}

/** Returns the line that stands for `steps`, such as "Ran 3 commands · edited 1 file". */
export function summarizeToolRun(steps: ToolRunEvent[]): string {
  const commandCount = steps.filter(step => step.type === 'command').length;
  const editedFileCount = countFiles(steps, 'edit');
  const commands = formatCount(commandCount, 'command');
  const editedFiles = formatCount(editedFileCount, 'file');

  if (commandCount > 0 && editedFileCount > 0) return `Ran ${commands} · edited ${editedFiles}`;
  if (commandCount > 0) return `Ran ${commands}`;
  if (editedFileCount > 0) return `Edited ${editedFiles}`;
  return `Read ${formatCount(countFiles(steps, 'read'), 'file')}`;
}
