import type { AgentAdapter } from '@porthole/protocol/sessions';
import type { AgentContext } from '../agentContext';
import { getAgentExecutable, isAgentInstalled } from '../findExecutable';
import { isMissingThreadError } from './appServerConnection';
import { translateEndedTurn } from './itemTranslation';
import { listModels } from './modelCatalog';
import { PERMISSION_MODES } from './permissionModes';
import { listUntrustedConfigFiles } from './projectTrust';
import { type AdapterDependencies, attachSession, startSession } from './sessionOpening';
import { SharedDaemon } from './sharedDaemon';
import { checkSignIn } from './signInStatus';
import { discoverThreads, listRecentThreads } from './threadDiscovery';
import { listTurnsAfter } from './threadHistory';

const CONFIG_KEYS = { model: 'model', effort: 'model_reasoning_effort' };

/** Drives Codex through its shared app-server daemon, which its terminal interface uses too. */
export function createCodexAdapter(context: AgentContext): AgentAdapter {
  const daemon = new SharedDaemon(context);
  const dependencies: AdapterDependencies = {
    daemon,
    subscriptions: new Map(),
    logMessage: context.logMessage,
  };
  const isInstalled = () => isAgentInstalled(context, 'codex');

  return {
    permissionModes: PERMISSION_MODES,
    allowsSeveralTerminals: true,
    isInstalled,
    listModels: async () => listModels(await daemon.getConnection()),
    listUntrustedConfigFiles: cwd => listUntrustedConfigFiles(daemon, cwd),
    startSession: options => startSession(dependencies, options),
    attachSession: options => attachSession(dependencies, options),
    discoverSessions: onDiscovered => discoverThreads(dependencies, onDiscovered),
    listRecentSessions: limit => listRecentThreads(daemon, limit),

    async getStatus() {
      if (!(await isInstalled())) return 'not_installed';
      return (await checkSignIn(daemon)) ? 'ready' : 'signed_out';
    },

    async saveDefaultSetting(setting, value) {
      const connection = await daemon.getConnection();
      await connection.sendRequest('config/batchWrite', {
        edits: [{ keyPath: CONFIG_KEYS[setting], value, mergeStrategy: 'replace' }],
      });
    },

    async readHistory({ agentSessionId, historyCursor, cwd, signal, emitUpdates }) {
      const connection = await daemon.getConnection(signal);
      try {
        const turns = await listTurnsAfter(connection, agentSessionId, historyCursor);
        emitUpdates(turns.flatMap(turn => translateEndedTurn(turn, cwd)));
      } catch (error) {
        if (!isMissingThreadError(error)) throw error;
      }
    },

    async getResumeCommand(agentSessionId) {
      return {
        executablePath: await getAgentExecutable(context, 'codex'),
        args: ['resume', agentSessionId],
      };
    },
  };
}
