import { hostname } from 'node:os';
import { AGENT_KINDS, type AgentKind } from '@porthole/protocol';
import type { ComputerHandlers, SessionManager } from '@porthole/protocol/sessions';
import type Database from 'better-sqlite3';
import { listDirectory } from '../files/listDirectory';
import { HOST_VERSION, type Installation } from '../installation';
import { searchMessages } from '../storage/searchMessages';

interface ComputerDependencies {
  installation: Installation;
  database: Database.Database;
  manager: SessionManager;
}

export function createComputerHandlers({
  installation,
  database,
  manager,
}: ComputerDependencies): Partial<ComputerHandlers> {
  const { homeDirectory } = installation;

  /** An agent whose check fails counts as ready: its chat then shows the cause, and the others stay usable. */
  async function describeAgent(kind: AgentKind) {
    try {
      const adapter = await manager.loadAdapter(kind);
      return { kind, status: await adapter.getStatus() };
    } catch (error) {
      manager.reportError(error);
      return { kind, status: 'ready' as const };
    }
  }

  return {
    getHostInfo: async () => ({
      version: HOST_VERSION,
      hostname: hostname(),
      homeDirectory,
      agents: await Promise.all(AGENT_KINDS.map(describeAgent)),
    }),
    listDirectory: ({ path }) => listDirectory(path, homeDirectory),
    searchMessages: ({ query }) => ({ results: searchMessages(database, query) }),
  };
}
