import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter } from 'node:path';
import { text } from 'node:stream/consumers';
import { getErrorMessage, parseJsonLine } from '@porthole/protocol';
import * as z from 'zod';
import type { Installation } from '../installation';
import { sendSignal } from '../processes/processTree';
import type { AgentContext } from './agentContext';

type Environment = AgentContext['environment'];

const SHELL_TIMEOUT_MS = 10_000;

const environmentSchema = z.record(z.string(), z.string());

export function getOwnEnvironment(): Environment {
  return environmentSchema.parse({ ...process.env });
}

/** `shell-env` has no timeout, so it runs in a process that can be ended together with the shell. */
async function readShellEnvironment(
  { entryPath, homeDirectory }: Installation,
  inheritedEnvironment: Environment,
  signal: AbortSignal,
): Promise<Environment> {
  const child = spawn(process.execPath, [entryPath, 'shell-environment'], {
    cwd: homeDirectory,
    env: inheritedEnvironment,
    detached: true,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  // The process leads its own group, and an interactive shell ignores SIGTERM.
  const killProcessGroup = () => {
    if (child.pid !== undefined) sendSignal(-child.pid, 'SIGKILL');
  };
  process.once('exit', killProcessGroup);
  try {
    const [output] = await Promise.all([text(child.stdout), once(child, 'exit', { signal })]);
    return environmentSchema.parse(parseJsonLine(output));
  } finally {
    process.off('exit', killProcessGroup);
    if (signal.aborted) killProcessGroup();
  }
}

/** `/etc/profile` resets `PATH` on some systems, which would drop what `porthole start` was given. */
function mergeSearchPaths(...searchPaths: (string | undefined)[]): string {
  const directories = searchPaths.flatMap(searchPath => searchPath?.split(delimiter) ?? []);
  return [...new Set(directories)].filter(directory => directory !== '').join(delimiter);
}

/** Returns the environment of the user's interactive login shell, or `inheritedEnvironment` if that fails. */
export async function loadLoginEnvironment(
  installation: Installation,
  inheritedEnvironment: Environment,
  logMessage: (message: string) => void,
  signal = AbortSignal.timeout(SHELL_TIMEOUT_MS),
): Promise<Environment> {
  try {
    const environment = await readShellEnvironment(installation, inheritedEnvironment, signal);
    return { ...environment, PATH: mergeSearchPaths(environment.PATH, inheritedEnvironment.PATH) };
  } catch (error) {
    logMessage(`the login shell gave no environment: ${getErrorMessage(error)}`);
    return inheritedEnvironment;
  }
}
