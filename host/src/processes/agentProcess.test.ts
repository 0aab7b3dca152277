import { once } from 'node:events';
import { readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { formatDetachedSleepCommand, waitForPidFile } from '../../../dev/host/pidFiles';
import { createTestDirectory } from '../../../dev/host/testFixtures';
import { type AgentProcessOptions, spawnAgentProcess } from './agentProcess';
import { terminateRecordedProcesses } from './processRecords';
import { isProcessRunning } from './processTable';
import { terminateProcessTree } from './processTree';

async function createContext() {
  return {
    stateDirectory: await createTestDirectory(),
    environment: { PATH: '/usr/bin:/bin' },
    logMessage: console.error,
  };
}

/** Starts an agent that leaves a detached, reparented process and then runs until its input closes. */
async function startAgent(options: Partial<AgentProcessOptions> = {}) {
  const context = await createContext();
  const agent = spawnAgentProcess(context, {
    executablePath: '/bin/sh',
    args: ['-c', `${formatDetachedSleepCommand('detached.pid')}; read line`],
    cwd: context.stateDirectory,
    ...options,
  });
  onTestFinished(agent.terminate);
  const detached = await waitForPidFile(join(context.stateDirectory, 'detached.pid'));
  onTestFinished(() => terminateProcessTree(detached));
  return {
    ...context,
    agent,
    detached,
    recordDirectory: join(context.stateDirectory, 'processes'),
  };
}

test('terminate ends a descendant that was reparented in a new session', async () => {
  const { agent, detached } = await startAgent();

  await agent.terminate();

  expect(await isProcessRunning(detached)).toBe(false);
});

test("terminate leaves another agent's processes running", async () => {
  const { agent } = await startAgent();
  const { detached: otherDetached } = await startAgent();

  await agent.terminate();

  expect(await isProcessRunning(otherDetached)).toBe(true);
});

test('terminate leaves a shared server running', async () => {
  const { agent, detached } = await startAgent({ sharedProcessArgument: 'setTimeout' });

  await agent.terminate();

  expect(await isProcessRunning(detached)).toBe(true);
});

test('terminate removes the record', async () => {
  const { agent, recordDirectory } = await startAgent();

  await agent.terminate();

  expect(await readdir(recordDirectory)).toEqual([]);
});

test('ends the descendants of an agent that exits by itself', async () => {
  const { agent, detached } = await startAgent();

  agent.child.stdin.end();

  await expect.poll(() => isProcessRunning(detached)).toBe(false);
});

test('a record from an earlier boot ends nothing', async () => {
  const { stateDirectory, recordDirectory, detached } = await startAgent();
  for (const name of await readdir(recordDirectory))
    await utimes(join(recordDirectory, name), 0, 0);

  await terminateRecordedProcesses(stateDirectory);

  expect(await isProcessRunning(detached)).toBe(true);
});

test('reports a missing executable through the error event', async () => {
  const context = await createContext();
  const executablePath = join(context.stateDirectory, 'missing');

  const { child } = spawnAgentProcess(context, {
    executablePath,
    args: [],
    cwd: context.stateDirectory,
  });

  expect(await once(child, 'error')).toMatchObject([{ code: 'ENOENT' }]);
});
