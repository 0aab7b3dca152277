import type { AgentSessionOptions } from '@porthole/protocol/sessions';
import type { AgentContext } from '../../agentContext';
import { getOmpDirectories } from '../ompDirectories';
import { ASK_MODE } from '../permissionModes';
import { findTranscriptPath } from '../terminal/transcriptFiles';

/** A session has no transcript until its first reply; `--session-id` then starts it under the same id. */
export async function getResumeArgs(
  context: AgentContext,
  agentSessionId: string,
): Promise<string[]> {
  const path = await findTranscriptPath(getOmpDirectories(context).sessions, agentSessionId);
  return [path ? '--resume' : '--session-id', agentSessionId];
}

export async function createLaunchOptions(
  context: AgentContext,
  { cwd, agentSessionId, model, isDirectoryTrusted, origin }: AgentSessionOptions,
): Promise<{ args: string[]; cwd: string }> {
  const args = ['--mode', 'rpc-ui', '--approval-mode', ASK_MODE, '--allow-home', '--cwd', cwd];
  if (agentSessionId !== undefined) {
    args.push(...(await getResumeArgs(context, agentSessionId)));
    // OMP refuses to resume when the transcript's model is gone, unless it is given another.
    if (model) args.push('--model', model);
  }

  if (isDirectoryTrusted || origin === 'terminal') return { args, cwd };

  // A language server runs the project's code, such as `node_modules/.bin` and build scripts. Bun runs the
  // `bunfig.toml` preloads of its launch directory and OMP reads its `.env`, so only `--cwd` enters it.
  return { args: [...args, '--no-lsp'], cwd: context.stateDirectory };
}
