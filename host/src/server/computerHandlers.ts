import { hostname } from 'node:os';
import { AGENT_KINDS, type AgentKind } from '@porthole/protocol';
import type { ComputerHandlers, SessionManager } from '@porthole/protocol/sessions';
import type Database from 'better-sqlite3';
import { FileSearch } from '../files/fileSearch';
import { getFileDiff, listChangedFiles } from '../files/gitChanges';
import { listDirectory } from '../files/listDirectory';
import { resolveDirectory } from '../files/resolveDirectory';
import { HOST_VERSION, type Installation } from '../installation';
import type { RegistrationStore } from '../notifications/registrationStore';
import { searchMessages } from '../storage/searchMessages';

interface ComputerDependencies {
  installation: Installation;
  database: Database.Database;
  manager: SessionManager;
  registrations: RegistrationStore;
}

export function createComputerHandlers({
  installation,
  database,
  manager,
  registrations,
}: ComputerDependencies): ComputerHandlers {
  const { homeDirectory } = installation;
  const fileSearch = new FileSearch(installation.stateDirectory);
  const getSessionDirectory = (sessionId: string) =>
    resolveDirectory(manager.getSession(sessionId).cwd, homeDirectory);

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
    listChangedFiles: async ({ sessionId }) =>
      listChangedFiles(await getSessionDirectory(sessionId)),
    getFileDiff: async ({ sessionId, path }) =>
      getFileDiff(await getSessionDirectory(sessionId), path),
    async prefetchFiles({ sessionId }) {
      await fileSearch.prefetchFiles(await getSessionDirectory(sessionId));
      return {};
    },
    searchFiles: async ({ sessionId, query }) =>
      fileSearch.searchFiles(await getSessionDirectory(sessionId), query),
    searchMessages: async ({ query }) => ({ results: await searchMessages(database, query) }),
    setNotificationConfig(config) {
      registrations.saveRegistration(config);
      return {};
    },
    removeNotificationConfig({ deviceId }) {
      registrations.removeDevice(deviceId);
      return {};
    },
  };
}
