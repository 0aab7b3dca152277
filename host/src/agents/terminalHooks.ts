import type { AgentKind } from '@porthole/protocol';
import type { AgentContext, TerminalHooks } from './agentContext';
import { createClaudeHooks } from './claude/terminal/claudeHooks';
import { createOmpHooks } from './omp/ompHooks';

/** Codex is absent because its shared daemon already lets a second client answer. */
export function listTerminalHooks(
  context: AgentContext,
): { agent: AgentKind; hooks: TerminalHooks }[] {
  return [
    { agent: 'claude', hooks: createClaudeHooks(context) },
    { agent: 'omp', hooks: createOmpHooks(context) },
  ];
}
