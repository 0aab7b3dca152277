import type { DiscoveredSession } from '@porthole/protocol/sessions';
import { coalesceRuns } from '../../coalesceRuns';
import { statIfExists } from '../../optionalFiles';
import type { OpenTerminal, TerminalRegistry } from './terminalRegistry';
import { readTranscriptSummary } from './transcriptFiles';

function getTerminalKey({ identity, agentSessionId }: OpenTerminal): string {
  return `${identity.pid}:${agentSessionId}`;
}

async function describeTerminal({
  agentSessionId,
  cwd,
  transcriptPath,
}: OpenTerminal): Promise<DiscoveredSession> {
  const [{ title }, stats] = await Promise.all([
    readTranscriptSummary(transcriptPath),
    statIfExists(transcriptPath),
  ]);
  return { agentSessionId, cwd, title, updatedAt: (stats?.mtime ?? new Date()).toISOString() };
}

/** Reports a session once each time a terminal opens it. Returns the function that stops watching. */
export function discoverTerminalSessions(
  registry: TerminalRegistry,
  onDiscovered: (session: DiscoveredSession) => void,
  onError: (error: unknown) => void,
): () => void {
  let knownKeys: string[] = [];
  let isStopped = false;

  async function reportNewTerminals(): Promise<void> {
    const terminals = await registry.listTerminals();
    const newTerminals = terminals.filter(
      terminal => !knownKeys.includes(getTerminalKey(terminal)),
    );
    const sessions = await Promise.all(newTerminals.map(describeTerminal));
    knownKeys = terminals.map(getTerminalKey);
    if (!isStopped) sessions.forEach(session => onDiscovered(session));
  }

  const unsubscribe = registry.subscribe(coalesceRuns(reportNewTerminals, onError));
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
