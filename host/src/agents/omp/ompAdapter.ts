import { getErrorMessage, hasErrorCode, HostError } from '@porthole/protocol';
import type { AgentAdapter } from '@porthole/protocol/sessions';
import type { AgentContext } from '../agentContext';
import { getAgentExecutable, isAgentInstalled } from '../findExecutable';
import { saveDefaultSetting } from './defaultSettings';
import { ModelCatalog, probeModels } from './modelCatalog';
import { getOmpDirectories } from './ompDirectories';
import { PERMISSION_MODES } from './permissionModes';
import { listProgramConfigFiles } from './projectConfig';
import { getResumeArgs } from './rpc/rpcLaunch';
import { discoverTerminalSessions } from './terminal/terminalDiscovery';
import { TerminalRegistry } from './terminal/terminalRegistry';
import { findTranscriptPath, listRecentTranscripts } from './terminal/transcriptFiles';

/**
 * Drives OMP (oh-my-pi). Session code is imported on first use, so that an idle daemon loads no HTML
 * parser or diff library.
 */
export function createOmpAdapter(context: AgentContext): AgentAdapter {
  const catalog = new ModelCatalog(() => probeModels(context), context.logMessage);
  const registry = new TerminalRegistry(context);
  const sessionsDirectory = getOmpDirectories(context).sessions;
  const isInstalled = () => isAgentInstalled(context, 'omp');

  return {
    permissionModes: PERMISSION_MODES,
    isInstalled,
    getStatus: async () => ((await isInstalled()) ? catalog.getStatus() : 'not_installed'),
    listModels: () => catalog.listModels(),
    listUntrustedConfigFiles: cwd => listProgramConfigFiles(context, cwd),

    async saveDefaultSetting(setting, value) {
      await saveDefaultSetting(context, setting, value);
      if (setting === 'model') catalog.markDefaultModel(value);
    },

    async startSession(options) {
      if (options.agentSessionId && (await registry.findTerminal(options.agentSessionId))) {
        throw new HostError(
          'terminal_owns_session',
          'This chat is open in a terminal on the computer.',
        );
      }
      const { startRpcSession } = await import('./rpc/rpcSession');
      try {
        return await startRpcSession(context, options);
      } catch (error) {
        if (hasErrorCode(error, 'agent_signed_out')) catalog.clear();
        throw error;
      }
    },

    async attachSession(options) {
      const terminal = await registry.findTerminal(options.agentSessionId);
      if (!terminal) return undefined;
      const { attachTerminalSession } = await import('./terminal/terminalSession');
      return attachTerminalSession(context, registry, terminal, options);
    },

    async readHistory(options) {
      const path = await findTranscriptPath(sessionsDirectory, options.agentSessionId);
      if (!path) return;
      const { readTranscriptHistory } = await import('./terminal/transcriptHistory');
      await readTranscriptHistory(path, options);
    },

    discoverSessions: onDiscovered =>
      discoverTerminalSessions(registry, onDiscovered, error =>
        context.logMessage(`omp discovery: ${getErrorMessage(error)}`),
      ),

    async listRecentSessions(limit) {
      const liveSessionIds = (await registry.listTerminals()).map(
        ({ agentSessionId }) => agentSessionId,
      );
      return listRecentTranscripts(sessionsDirectory, limit, liveSessionIds);
    },

    async getResumeCommand(agentSessionId) {
      return {
        executablePath: await getAgentExecutable(context, 'omp'),
        args: await getResumeArgs(context, agentSessionId),
      };
    },
  };
}
