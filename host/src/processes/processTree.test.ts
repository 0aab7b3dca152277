import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { waitForPidFile } from '../../../dev/host/pidFiles';
import { createTestDirectory } from '../../../dev/host/testFixtures';
import { isProcessRunning } from './processTable';
import { listDescendants, terminateProcessTree } from './processTree';
import { psProcessTable } from './psProcessTable';

/** Starts a shell with one child. `prelude` runs first, in the shell. */
async function startShellWithChild(prelude = '') {
  const cwd = await createTestDirectory();
  const script = `${prelude}\necho $$ > root.pid; sleep 300 & echo $! > child.pid; wait`;
  spawn('/bin/sh', ['-c', script], { cwd, detached: true, stdio: 'ignore' });
  const root = await waitForPidFile(join(cwd, 'root.pid'));
  onTestFinished(() => terminateProcessTree(root));
  return { root, child: await waitForPidFile(join(cwd, 'child.pid')) };
}

test('lists descendants without the root', async () => {
  const { root, child } = await startShellWithChild();

  expect(await listDescendants(root)).toMatchObject([{ pid: child.pid }]);
});

test('ends a process and its descendants', async () => {
  const { root, child } = await startShellWithChild();

  await terminateProcessTree(root);

  expect(await Promise.all([root, child].map(isProcessRunning))).toEqual([false, false]);
});

test('kills processes that ignore SIGTERM', async () => {
  const { root, child } = await startShellWithChild('trap "" TERM');

  await terminateProcessTree(root);

  expect(await Promise.all([root, child].map(isProcessRunning))).toEqual([false, false]);
});

test('does not signal a process that has reused the pid', async () => {
  const { root, child } = await startShellWithChild();

  await terminateProcessTree({ pid: root.pid, startTime: root.startTime - 1 });

  expect(await Promise.all([root, child].map(isProcessRunning))).toEqual([true, true]);
});

test.runIf(existsSync('/bin/ps'))(
  'the ps table reports the parent, group and start time',
  async () => {
    const { root, child } = await startShellWithChild();

    const info = await psProcessTable.findProcess(child.pid);

    expect(info).toMatchObject({ pid: child.pid, parentPid: root.pid, processGroupId: root.pid });
    expect(info?.startTime).toBeGreaterThan(0);
  },
);

test.runIf(existsSync('/bin/ps'))(
  'the ps table has no entry for a process that has ended',
  async () => {
    const { root } = await startShellWithChild();
    await terminateProcessTree(root);

    expect(await psProcessTable.findProcess(root.pid)).toBeUndefined();
  },
);
