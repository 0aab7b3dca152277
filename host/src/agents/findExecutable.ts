import { type AgentKind, createNotInstalledError } from '@porthole/protocol';
import which from 'which';
import type { AgentContext } from './agentContext';

type SearchContext = Pick<AgentContext, 'environment'>;

/** Returns the path of the program `name` on the login shell's `PATH`. */
export async function findExecutable(
  { environment }: SearchContext,
  name: string,
): Promise<string | undefined> {
  // Given an empty path, `which` would search the daemon's own `PATH`.
  if (!environment.PATH) return undefined;
  return (await which(name, { path: environment.PATH, nothrow: true })) ?? undefined;
}

export async function isAgentInstalled(context: SearchContext, kind: AgentKind): Promise<boolean> {
  return (await findExecutable(context, kind)) !== undefined;
}

/** Returns the path of the agent's program, or rejects with `agent_not_installed` and the remedy. */
export async function getAgentExecutable(context: SearchContext, kind: AgentKind): Promise<string> {
  const executablePath = await findExecutable(context, kind);
  if (executablePath) return executablePath;
  throw createNotInstalledError(kind);
}
