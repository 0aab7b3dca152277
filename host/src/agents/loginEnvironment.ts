import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter } from 'node:path';
import { text } from 'node:stream/consumers';
import { getErrorMessage, parseJsonLine } from '@porthole/protocol';
import { z } from 'zod';
import type { Installation } from '../installation';
import { processTable } from '../processes/processTable';
import { terminateProcessTree } from '../processes/processTree';
import type { AgentContext } from './agentContext';

type Environment = AgentContext['environment'];

const SHELL_TIMEOUT_MS = 10_000;

const environmentSchema = z.record(z.string(), z.string());

export function getOwnEnvironment(): Environment {
  return environmentSchema.parse({ ...process.env });
}

/** `shell-env` has no timeout, so it runs in a process that can be ended together with the shell. */
async function readShellEnvironment({
  entryPath,
  homeDirectory,
}: Installation): Promise<Environment> {
  const child = spawn(process.execPath, [entryPath, 'shell-environment'], {
    cwd: homeDirectory,
    detached: true,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const exit = once(child, 'exit', { signal: AbortSignal.timeout(SHELL_TIMEOUT_MS) });
  try {
    const [output] = await Promise.all([text(child.stdout), exit]);
    return environmentSchema.parse(parseJsonLine(output));
  } catch (error) {
    const isRunning = child.exitCode === null && child.signalCode === null;
    const root = isRunning && child.pid && (await processTable.findProcess(child.pid));
    if (root) await terminateProcessTree(root);
    throw error;
  }
}

/** `/etc/profile` resets `PATH` on some systems, which would drop what `porthole start` was given. */
function mergeSearchPaths(...searchPaths: (string | undefined)[]): string {
  const directories = searchPaths.flatMap(searchPath => searchPath?.split(delimiter) ?? []);
  return [...new Set(directories)].filter(directory => directory !== '').join(delimiter);
}

/** Returns the environment of the user's interactive login shell, or the daemon's own if that fails. */
export async function loadLoginEnvironment(
  installation: Installation,
  logMessage: (message: string) => void,
): Promise<Environment> {
  try {
    const environment = await readShellEnvironment(installation);
    return { ...environment, PATH: mergeSearchPaths(environment.PATH, process.env.PATH) };
  } catch (error) {
    logMessage(`the login shell gave no environment: ${getErrorMessage(error)}`);
    return getOwnEnvironment();
  }
}
