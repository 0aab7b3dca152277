import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { getErrorMessage } from '@porthole/protocol';
import type { AgentContext } from '../agents/agentContext';
import { removeProcessRecord, writeProcessRecord } from './processRecords';
import { processTable } from './processTable';
import { PROCESS_TREE_VARIABLE, type ProcessTree, terminateProcessTree } from './processTree';

export interface AgentProcessOptions extends Pick<ProcessTree, 'sharedProcessArgument'> {
  executablePath: string;
  args: string[];
  cwd: string;
  /** Replaces the context's environment. */
  environment?: NodeJS.ProcessEnv;
}

export interface AgentProcess {
  /** The caller handles its `error` event, which reports a failure to start. */
  child: ChildProcessWithoutNullStreams;
  /** Ends the process and every descendant. It never rejects and can be repeated. */
  terminate(): Promise<void>;
}

/**
 * Starts a process whose descendants end when it does. It is recorded on disk, so that the next daemon
 * ends all of them if this one is killed.
 */
export function spawnAgentProcess(
  context: Pick<AgentContext, 'environment' | 'stateDirectory' | 'logMessage'>,
  {
    executablePath,
    args,
    cwd,
    environment = context.environment,
    sharedProcessArgument,
  }: AgentProcessOptions,
): AgentProcess {
  const treeId = randomUUID();
  const child = spawn(executablePath, args, {
    cwd,
    env: { ...environment, [PROCESS_TREE_VARIABLE]: treeId },
    detached: true,
  });

  function logFailure(error: unknown): void {
    context.logMessage(`process ${child.pid} (${executablePath}): ${getErrorMessage(error)}`);
  }

  async function recordTree(): Promise<ProcessTree | undefined> {
    if (child.pid === undefined) return undefined;
    const root = await processTable.findProcess(child.pid);
    if (!root) return undefined;
    const environmentEntry = `${PROCESS_TREE_VARIABLE}=${treeId}`;
    const tree = {
      pid: root.pid,
      startTime: root.startTime,
      environmentEntry,
      sharedProcessArgument,
    };
    await writeProcessRecord(context.stateDirectory, tree).catch(logFailure);
    return tree;
  }

  async function terminateTree(): Promise<void> {
    const tree = await treePromise;
    if (!tree) return void child.kill('SIGKILL');
    await terminateProcessTree(tree);
    await removeProcessRecord(context.stateDirectory, tree);
  }

  function terminate(): Promise<void> {
    termination ??= terminateTree().catch(logFailure);
    return termination;
  }

  const treePromise = recordTree().catch(error => void logFailure(error));
  let termination: Promise<void> | undefined;
  // A write to a process that has just exited fails with EPIPE; the `exit` event reports the cause.
  child.stdin.on('error', logFailure);
  child.once('exit', terminate);

  return { child, terminate };
}
