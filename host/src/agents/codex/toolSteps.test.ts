import { expect, test } from 'vitest';
import type { CommandAction, FileUpdateChange } from './threadTypes';
import { translateToolItem } from './toolSteps';

const CWD = '/project';

function translateCommand(
  commandActions: CommandAction[],
  status: 'completed' | 'declined' = 'completed',
) {
  const item = {
    id: 'call',
    command: "/bin/bash -lc 'the script'",
    aggregatedOutput: 'output',
    exitCode: 0,
  };
  return translateToolItem(
    { type: 'commandExecution', ...item, status, commandActions },
    CWD,
    true,
  );
}

function translateChanges(...changes: FileUpdateChange[]) {
  return translateToolItem(
    { type: 'fileChange', id: 'call', status: 'completed', changes },
    CWD,
    true,
  );
}

const READ_ACTION: CommandAction = { type: 'read', name: 'a.ts', path: '/project/src/a.ts' };

test('a command step has the script, output and exit code', () => {
  expect(translateCommand([{ type: 'unknown' }])).toEqual([
    {
      stepId: 'call',
      type: 'command',
      label: 'the script',
      status: 'done',
      output: 'output',
      exitCode: 0,
    },
  ]);
});

test('a command that only reads one file is a read of that file', () => {
  expect(translateCommand([READ_ACTION])).toMatchObject([{ type: 'read', path: 'src/a.ts' }]);
});

test('a command that reads and does more is a command', () => {
  expect(translateCommand([READ_ACTION, { type: 'unknown' }])).toMatchObject([{ type: 'command' }]);
});

test('a declined command is a failed step', () => {
  expect(translateCommand([], 'declined')).toMatchObject([{ status: 'failed' }]);
});

test('a patch gives one step with a unified diff for each file', () => {
  const steps = translateChanges(
    { path: '/project/new.txt', kind: { type: 'add' }, diff: 'one\ntwo\n' },
    { path: '/elsewhere/old.txt', kind: { type: 'delete' }, diff: 'gone\n' },
  );

  expect(steps.map(step => step.diff)).toEqual([
    '--- /dev/null\n+++ new.txt\n@@ -0,0 +1,2 @@\n+one\n+two\n',
    '--- /elsewhere/old.txt\n+++ /dev/null\n@@ -1,1 +0,0 @@\n-gone\n',
  ]);
});

test('a moved file names both paths in its diff', () => {
  const steps = translateChanges({
    path: '/project/a.txt',
    kind: { type: 'update', move_path: '/project/b.txt' },
    diff: '@@ -1 +1 @@\n-hi\n+ho\n\n\nMoved to: /project/b.txt',
  });

  expect(steps).toMatchObject([
    { path: 'b.txt', diff: '--- a.txt\n+++ b.txt\n@@ -1 +1 @@\n-hi\n+ho\n' },
  ]);
});
