import type { DiscoveredSession } from '@porthole/protocol/sessions';
import type { AgentContext } from '../../agentContext';
import { findTranscript } from '../claudeFiles';
import { readFirstPrompt } from './recentSessions';
import { isTerminalEntry, type RegistryEntry, watchRegistry } from './sessionRegistry';

function getEntryKey({ pid, sessionId }: RegistryEntry): string {
  return `${pid}:${sessionId}`;
}

/** Returns `undefined` for a terminal that has no conversation yet, which would be an empty chat. */
async function describeEntry(
  context: AgentContext,
  entry: RegistryEntry,
): Promise<DiscoveredSession | undefined> {
  const { sessionId, cwd, promptedAt, statusUpdatedAt, startedAt } = entry;
  const path = await findTranscript(context, cwd, sessionId);
  const prompt = path === undefined ? undefined : await readFirstPrompt(path);
  if (!prompt && promptedAt === undefined && entry.status !== 'busy') return undefined;

  const updatedAt = new Date(Math.max(statusUpdatedAt, startedAt)).toISOString();
  return { agentSessionId: sessionId, cwd, title: prompt?.text ?? '', updatedAt };
}

/** Reports each terminal session once each time a process opens it. Ended sessions are never read. */
export function discoverTerminalSessions(
  context: AgentContext,
  onDiscovered: (session: DiscoveredSession) => void,
): () => void {
  let reportedKeys = new Set<string>();

  const watcher = watchRegistry(context, async entries => {
    reportedKeys = new Set(entries.map(getEntryKey).filter(key => reportedKeys.has(key)));
    for (const entry of entries.filter(isTerminalEntry)) {
      if (reportedKeys.has(getEntryKey(entry))) continue;
      const session = await describeEntry(context, entry);
      if (!session) continue;
      reportedKeys.add(getEntryKey(entry));
      onDiscovered(session);
    }
  });
  return watcher.stop;
}
