import type { AgentKind } from '@porthole/protocol';
import type { AgentAdapter } from '@porthole/protocol/sessions';
import type { AgentContext } from './agentContext';

const ADAPTER_FACTORIES: Record<AgentKind, (context: AgentContext) => Promise<AgentAdapter>> = {
  claude: async context => (await import('./claude/claudeAdapter')).createClaudeAdapter(context),
  codex: async context => (await import('./codex/codexAdapter')).createCodexAdapter(context),
  omp: async context => (await import('./omp/ompAdapter')).createOmpAdapter(context),
};

/** Imports the adapter on demand, so that a command that needs none starts without its code. */
export async function createAgentAdapter(
  kind: AgentKind,
  loadContext: () => Promise<AgentContext>,
): Promise<AgentAdapter> {
  return ADAPTER_FACTORIES[kind](await loadContext());
}
