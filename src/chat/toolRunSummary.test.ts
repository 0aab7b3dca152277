import type { ToolRunEvent } from '@porthole/protocol';
import { summarizeToolRun } from './toolRunSummary';

function createStep(type: ToolRunEvent['type'], path?: string): ToolRunEvent {
  return {
    seq: 1,
    role: 'tool',
    kind: 'tool_run',
    stepId: 's',
    status: 'done',
    label: '',
    type,
    path,
  };
}

const command = createStep('command');

test('counts commands and edited files', () => {
  const steps = [command, command, createStep('edit', 'a.ts'), command];

  expect(summarizeToolRun(steps)).toBe('Ran 3 commands · edited 1 file');
});

test('leaves out a count of zero', () => {
  expect(summarizeToolRun([command, createStep('read', 'a.ts')])).toBe('Ran 1 command');
});

test('counts a file that was edited twice once', () => {
  const steps = ['a.ts', 'b.ts', 'a.ts'].map(path => createStep('edit', path));

  expect(summarizeToolRun(steps)).toBe('Edited 2 files');
});

test('counts read files when the run did nothing else', () => {
  const steps = ['a.ts', 'b.ts'].map(path => createStep('read', path));

  expect(summarizeToolRun(steps)).toBe('Read 2 files');
});

test('counts a step in progress apart from those that ran', () => {
  const steps = [command, { ...command, status: 'running' as const }];

  expect(summarizeToolRun(steps)).toBe('Ran 1 command · 1 step running');
});

test('does not claim that a step ran while it waits for approval', () => {
  const steps = [command, { ...command, status: 'running' as const }];

  expect(summarizeToolRun(steps, true)).toBe('Ran 1 command · 1 step waiting');
});

test('does not claim that a refused edit was made', () => {
  const refusedEdit = { ...createStep('edit', 'a.ts'), status: 'failed' as const };

  expect(summarizeToolRun([refusedEdit])).toBe('1 step not completed');
});

test('counts a command that exited with an error as run', () => {
  expect(summarizeToolRun([{ ...command, status: 'failed', exitCode: 1 }])).toBe('Ran 1 command');
});
