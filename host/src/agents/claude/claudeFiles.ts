import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { AgentContext } from '../agentContext';
import { listEntryPaths } from '../optionalFiles';

export type HomeContext = Pick<AgentContext, 'environment' | 'homeDirectory'>;

/** Returns a path inside Claude Code's configuration directory, by default `~/.claude`. */
export function getConfigPath(context: HomeContext, ...segments: string[]): string {
  const { CLAUDE_CONFIG_DIR } = context.environment;
  return join(CLAUDE_CONFIG_DIR ?? join(context.homeDirectory, '.claude'), ...segments);
}

/** Returns the path at which a session started in `cwd` creates its transcript. */
export function getTranscriptPath(
  context: HomeContext,
  cwd: string,
  agentSessionId: string,
): string {
  const projectName = cwd.replace(/[^a-zA-Z0-9]/g, '-');
  return getConfigPath(context, 'projects', projectName, `${agentSessionId}.jsonl`);
}

/** Also searches the other projects, because a session can move and long names are shortened. */
export async function findTranscript(
  context: HomeContext,
  cwd: string,
  agentSessionId: string,
): Promise<string | undefined> {
  const expectedPath = getTranscriptPath(context, cwd, agentSessionId);
  if (existsSync(expectedPath)) return expectedPath;

  const projectDirectories = await listEntryPaths(getConfigPath(context, 'projects'));
  return projectDirectories
    .map(directory => join(directory, `${agentSessionId}.jsonl`))
    .find(path => existsSync(path));
}
