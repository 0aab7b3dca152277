import { setTimeout as sleep } from 'node:timers/promises';
import { AGENT_DESCRIPTORS, HostError } from '@porthole/protocol';
import type { AgentSessionOptions, ExistingSessionOptions } from '@porthole/protocol/sessions';
import { createLostHistoryNotice } from '../notices';
import {
  type AppServerConnection,
  hasErrorText,
  isMissingThreadError,
} from './appServerConnection';
import { CodexSession } from './codexSession';
import type { ThreadOverrides } from './messageTypes';
import { listEffortLevels, readCatalog } from './modelCatalog';
import { getModeSettings } from './permissionModes';
import { createTrustConfig } from './projectTrust';
import type { SharedDaemon } from './sharedDaemon';
import { checkAccountSignIn } from './signInStatus';
import { createSettingsUpdate } from './threadSettings';
import type { ThreadDependencies, ThreadSubscription } from './threadSubscription';
import type { Thread } from './threadTypes';

const CLOSING_RETRY_DELAY_MS = 50;

export type AdapterDependencies = Omit<ThreadDependencies, 'connection' | 'catalog'> & {
  daemon: SharedDaemon;
};

async function findThread(
  connection: AppServerConnection,
  threadId: string,
): Promise<Thread | undefined> {
  try {
    const { thread } = await connection.sendRequest('thread/read', { threadId });
    return thread;
  } catch (error) {
    if (isMissingThreadError(error)) return undefined;
    throw error;
  }
}

async function resumeThread(
  dependencies: ThreadDependencies,
  options: ExistingSessionOptions,
  subscribe: (subscription: ThreadSubscription) => Promise<void>,
): Promise<CodexSession> {
  options.signal.throwIfAborted();
  const session = new CodexSession(dependencies, options.agentSessionId, options);
  try {
    await subscribe(session.subscription);
    return session;
  } catch (error) {
    session.subscription.dispose();
    throw error;
  }
}

async function startThread(
  dependencies: ThreadDependencies,
  options: AgentSessionOptions,
  overrides: ThreadOverrides,
): Promise<CodexSession> {
  const response = await dependencies.connection.sendRequest('thread/start', {
    ...overrides,
    // Starting with write access would make Codex trust the project for good, without asking the user.
    permissions: ':read-only',
  });
  const session = new CodexSession(dependencies, response.thread.id, options);
  options.emitUpdates([{ type: 'identity', agentSessionId: response.thread.id }]);
  session.subscription.adoptResponse(response);
  return session;
}

async function loadThread(
  dependencies: ThreadDependencies,
  options: AgentSessionOptions,
  overrides: ThreadOverrides,
): Promise<CodexSession> {
  const { agentSessionId, historyCursor, signal } = options;
  if (agentSessionId === undefined) return startThread(dependencies, options, overrides);
  try {
    return await resumeThread(dependencies, { ...options, agentSessionId }, subscription =>
      subscription.loadThread(overrides),
    );
  } catch (error) {
    if (hasErrorText(error, 'is closing')) {
      await sleep(CLOSING_RETRY_DELAY_MS, undefined, { signal });
      return loadThread(dependencies, options, overrides);
    }
    if (hasErrorText(error, 'already has an active writer')) {
      const message =
        'Another Codex window on the computer has this chat open. Close it there, then try again.';
      throw new HostError('terminal_owns_session', message);
    }
    if (!isMissingThreadError(error)) throw error;
    if (historyCursor !== undefined) options.emitUpdates([createLostHistoryNotice('codex')]);
    return startThread(dependencies, options, overrides);
  }
}

/** Starts a thread, or loads one that is not live, with the session's model, effort and permission mode. */
export async function startSession(
  adapter: AdapterDependencies,
  options: AgentSessionOptions,
): Promise<CodexSession> {
  const { cwd, model, effort, permissionMode } = options;
  const connection = await adapter.daemon.getConnection(options.signal);
  const [isSignedIn, catalog, trustConfig] = await Promise.all([
    checkAccountSignIn(connection),
    readCatalog(connection),
    options.isDirectoryTrusted ? createTrustConfig(adapter.daemon, cwd) : {},
  ]);
  if (!isSignedIn) {
    const { signInCommand } = AGENT_DESCRIPTORS.codex;
    throw new HostError(
      'agent_signed_out',
      `Codex is signed out. Sign in on the computer with “${signInCommand}”. On a Mac, also run “porthole start” at the desk.`,
    );
  }

  const session = await loadThread({ ...adapter, connection, catalog }, options, {
    cwd,
    model: catalog.some(candidate => candidate.model === model) ? model : undefined,
    ...getModeSettings(permissionMode),
    // Without a delay, the thread is loaded only while a client has it open or a turn runs.
    config: { thread_unload_delay_secs: 0, ...trustConfig },
  });
  try {
    await session.updateSettings(() => {
      const settings = session.subscription.getSettings();
      const effortLevels = listEffortLevels(
        catalog.find(candidate => candidate.model === settings.model),
      );
      const validEffort = effort && effortLevels.includes(effort) ? effort : settings.effort;
      return createSettingsUpdate(
        'permissionMode',
        permissionMode,
        { ...settings, effort: validEffort },
        catalog,
      );
    });
    return session;
  } catch (error) {
    await session.closeSession();
    throw error;
  }
}

/** Joins the thread if the daemon has it loaded, and changes none of its settings. */
export async function attachSession(
  adapter: AdapterDependencies,
  options: ExistingSessionOptions,
): Promise<CodexSession | undefined> {
  const connection = await adapter.daemon.findConnection();
  if (!connection) return undefined;
  const [thread, catalog] = await Promise.all([
    findThread(connection, options.agentSessionId),
    readCatalog(connection),
  ]);
  if (!thread || thread.status.type === 'notLoaded') return undefined;

  try {
    const session = await resumeThread({ ...adapter, connection, catalog }, options, subscription =>
      subscription.joinThread(),
    );
    // Only another client keeps an idle thread loaded. A running turn's prompt shows who started it.
    const { translator, subscription } = session;
    const isIdle = thread.status.type !== 'active' && !translator.isAnyTurnRunning;
    if (isIdle || options.origin === 'terminal') {
      subscription.emitUpdates(translator.markTerminal());
    }
    subscription.unsubscribeIfIdle();
    return session;
  } catch (error) {
    if (isMissingThreadError(error) || hasErrorText(error, 'is closing')) return undefined;
    throw error;
  }
}
