import { HostError } from '@porthole/protocol';
import type { AgentAdapter } from '@porthole/protocol/sessions';
import type { AgentContext } from '../agentContext';
import { getAgentExecutable, isAgentInstalled } from '../findExecutable';
import { listUntrustedConfigFiles } from './directoryTrust';
import { ModelCatalog } from './modelCatalog';
import { PERMISSION_MODES } from './permissions/permissionModes';
import { runConfigQuery } from './sdk/claudeProcess';
import { startSdkSession } from './sdk/startSdkSession';
import { createStatusReader } from './signInStatus';
import { HookServer } from './terminal/hookServer';
import { listRecentSessions } from './terminal/recentSessions';
import { discoverTerminalSessions } from './terminal/sessionDiscovery';
import { readHistory } from './terminal/sessionHistory';
import { isOpenInOtherInterface } from './terminal/sessionRegistry';
import { attachTerminalSession } from './terminal/terminalSession';
import { readUserSettings, writeUserSettings } from './userSettings';

/** Drives Claude Code: the daemon's own sessions through the Agent SDK, and terminal ones through files and a hook. */
export function createClaudeAdapter(context: AgentContext): AgentAdapter {
  const catalog = new ModelCatalog(context);
  const hookServer = new HookServer(context);

  return {
    permissionModes: PERMISSION_MODES,
    isInstalled: () => isAgentInstalled(context, 'claude'),
    getStatus: createStatusReader(context),
    listModels: () => catalog.listModels(),
    listUntrustedConfigFiles: cwd => listUntrustedConfigFiles(context, cwd),
    attachSession: options => attachTerminalSession(context, hookServer, options),
    readHistory: options => readHistory(context, options),
    listRecentSessions: limit => listRecentSessions(context, limit),

    async startSession(options) {
      // Claude Code takes no lock, so a second process would write to the same transcript.
      if (
        options.agentSessionId &&
        (await isOpenInOtherInterface(context, options.agentSessionId))
      ) {
        throw new HostError(
          'terminal_owns_session',
          'Another Claude Code window on the computer has this chat open. Close it there, then try again.',
        );
      }
      return startSdkSession(context, catalog, options);
    },

    async saveDefaultSetting(setting, value) {
      if (setting === 'model') {
        return writeUserSettings(context, { ...(await readUserSettings(context)), model: value });
      }
      // Claude Code stores an effort level for each model; this sets the default model's.
      await runConfigQuery(context, query =>
        query.updateSettings('userSettings', { effortLevel: value }),
      );
    },

    discoverSessions(onDiscovered) {
      const stopHookServer = hookServer.listen();
      const stopDiscovery = discoverTerminalSessions(context, onDiscovered);
      return () => {
        stopDiscovery();
        stopHookServer();
      };
    },

    async getResumeCommand(agentSessionId) {
      return {
        executablePath: await getAgentExecutable(context, 'claude'),
        args: ['--resume', agentSessionId],
      };
    },
  };
}
