import type { AgentUpdate, ExistingSessionOptions } from '@porthole/protocol/sessions';
import type { AgentContext } from '../agentContext';

/** Returns a context with an empty environment, which keeps all its files in `homeDirectory`. */
export function createTestContext(homeDirectory: string): AgentContext {
  return {
    environment: {},
    homeDirectory,
    stateDirectory: homeDirectory,
    launcherPath: '',
    logMessage: () => undefined,
  };
}

/** Returns the options of a terminal session, whose updates are appended to `updates`. */
export function createSessionOptions(
  updates: AgentUpdate[],
  overrides: Partial<ExistingSessionOptions> = {},
): ExistingSessionOptions {
  return {
    cwd: '/project',
    agentSessionId: 'session',
    permissionMode: 'default',
    origin: 'terminal',
    isDirectoryTrusted: false,
    signal: new AbortController().signal,
    emitUpdates: newUpdates => updates.push(...newUpdates),
    ...overrides,
  };
}
