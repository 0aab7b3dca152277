import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getErrorMessage, HostError } from '@porthole/protocol';
import * as z from 'zod';
import type { AgentContext } from '../agentContext';
import { getAgentExecutable } from '../findExecutable';

const CONFIG_TIMEOUT_MS = 60_000;

const modelRolesSchema = z.object({ value: z.record(z.string(), z.unknown()) });

async function runConfigCommand(context: AgentContext, args: string[]): Promise<string> {
  const executablePath = await getAgentExecutable(context, 'omp');
  // The state directory has no project settings that `config get` would merge in.
  const options = {
    cwd: context.stateDirectory,
    env: context.environment,
    timeout: CONFIG_TIMEOUT_MS,
  };
  try {
    const { stdout } = await promisify(execFile)(executablePath, ['config', ...args], options);
    return stdout;
  } catch (error) {
    throw new HostError('agent_failed', `OMP couldn’t save the default: ${getErrorMessage(error)}`);
  }
}

export async function saveDefaultSetting(
  context: AgentContext,
  setting: 'model' | 'effort',
  value: string,
): Promise<void> {
  if (setting === 'effort') {
    await runConfigCommand(context, ['set', 'defaultThinkingLevel', value]);
    return;
  }
  // `config set` replaces the whole record, so the user's other roles are written back with it.
  const output = await runConfigCommand(context, ['get', 'modelRoles', '--json']);
  const roles = modelRolesSchema.parse(JSON.parse(output)).value;
  await runConfigCommand(context, [
    'set',
    'modelRoles',
    JSON.stringify({ ...roles, default: value }),
  ]);
}
