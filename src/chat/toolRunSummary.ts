import type { ToolRunEvent } from '@porthole/protocol';
import { formatCount } from './formatCount';

function countFiles(steps: ToolRunEvent[], type: ToolRunEvent['type']): number {
  const paths = steps.filter(step => step.type === type).map(step => step.path ?? step.label);
  return new Set(paths).size;
}

/** A command with an exit code did run. Any other failed step was refused, stopped or not applied. */
function isIncomplete({ status, exitCode }: ToolRunEvent): boolean {
  return status === 'failed' && exitCode === undefined;
}

function describeWork(steps: ToolRunEvent[]): string {
  const commandCount = steps.filter(step => step.type === 'command').length;
  const editedFileCount = countFiles(steps, 'edit');
  const commands = formatCount(commandCount, 'command');
  const editedFiles = formatCount(editedFileCount, 'file');

  if (commandCount > 0 && editedFileCount > 0) return `Ran ${commands} · edited ${editedFiles}`;
  if (commandCount > 0) return `Ran ${commands}`;
  if (editedFileCount > 0) return `Edited ${editedFiles}`;
  return `Read ${formatCount(countFiles(steps, 'read'), 'file')}`;
}

/**
 * Returns the line that stands for `steps`, such as "Ran 3 commands · edited 1 file". Agents report
 * a step as running before they ask to approve it, so with `hasOpenApproval` it counts as waiting.
 */
export function summarizeToolRun(steps: ToolRunEvent[], hasOpenApproval = false): string {
  const performedSteps = steps.filter(step => step.status !== 'running' && !isIncomplete(step));
  const incompleteCount = steps.filter(isIncomplete).length;
  const runningCount = steps.filter(step => step.status === 'running').length;
  const runningLabel = hasOpenApproval ? 'waiting' : 'running';

  const parts = [
    performedSteps.length > 0 && describeWork(performedSteps),
    incompleteCount > 0 && `${formatCount(incompleteCount, 'step')} not completed`,
    runningCount > 0 && `${formatCount(runningCount, 'step')} ${runningLabel}`,
  ];
  return parts.filter(Boolean).join(' · ');
}
