import type { AgentConnection } from './agentConnection';
import type { SessionLog } from './sessionLog';

function formatTokenCount(tokenCount: number): string {
  return tokenCount.toLocaleString('en-US');
}

/** Stores the reply to `/context`. */
export async function reportContextUsage(
  log: SessionLog,
  connection: AgentConnection,
): Promise<void> {
  const agent = await connection.connect();
  const contextUsage = await agent.getContextUsage();
  const { usedTokenCount, maxTokenCount } = contextUsage;
  const percent = maxTokenCount > 0 ? Math.round((usedTokenCount / maxTokenCount) * 100) : 0;
  const text = `Context: ${formatTokenCount(usedTokenCount)} of ${formatTokenCount(maxTokenCount)} tokens (${percent}%)`;
  log.commit(transaction => {
    transaction.appendEvent({ role: 'system', kind: 'text', severity: 'info', text, contextUsage });
    transaction.updateRecord({ contextUsagePercent: percent });
  });
}
