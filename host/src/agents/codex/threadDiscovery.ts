import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { getErrorMessage } from '@porthole/protocol';
import type { DiscoveredSession } from '@porthole/protocol/sessions';
import { watchPath } from '../watchPath';
import { type AppServerConnection, isMissingThreadError } from './appServerConnection';
import type { AdapterDependencies } from './sessionOpening';
import type { SharedDaemon } from './sharedDaemon';
import type { Thread } from './threadTypes';
import { isOwnMessage } from './userMessages';

/** Codex stores a first prompt, and starts to listen, shortly after the last notification or file event. */
const RETRY_DELAYS_MS = [0, 25, 50, 100, 200, 400, 800, 1600, 3200];

function describeThread({ id, name, preview, cwd, updatedAt }: Thread): DiscoveredSession {
  return {
    agentSessionId: id,
    title: name ?? preview,
    cwd,
    updatedAt: new Date(updatedAt * 1000).toISOString(),
  };
}

/** Returns the thread if it is a loaded conversation: not a subagent, a side task or an unused window. */
async function findLiveConversation(
  connection: AppServerConnection,
  threadId: string,
): Promise<Thread | undefined> {
  for (const delayMs of RETRY_DELAYS_MS) {
    await sleep(delayMs, undefined, { ref: false });
    const { thread } = await connection.sendRequest('thread/read', { threadId });
    if (thread.ephemeral || thread.parentThreadId || thread.status.type === 'notLoaded')
      return undefined;
    if (thread.preview !== '') return thread;
    // A thread turns active just before its first prompt is stored.
    if (thread.status.type !== 'active') return undefined;
  }
  return undefined;
}

/** True when only a turn that Porthole started, before a restart, keeps the thread loaded. */
async function isRunningOwnTurn(connection: AppServerConnection, thread: Thread): Promise<boolean> {
  if (thread.status.type !== 'active') return false;
  const { data } = await connection.sendRequest('thread/turns/list', {
    threadId: thread.id,
    limit: 1,
    itemsView: 'summary',
  });
  return data.some(
    turn =>
      turn.status === 'inProgress' &&
      turn.items.some(item => item.type === 'userMessage' && isOwnMessage(item)),
  );
}

/** Reports the threads that other clients have loaded. It waits for the daemon and never starts it. */
export function discoverThreads(
  { daemon, subscriptions, logMessage }: AdapterDependencies,
  onDiscovered: (session: DiscoveredSession) => void,
): () => void {
  let isStopped = false;
  let watchedConnection: AppServerConnection | undefined;

  function logFailure(error: unknown): void {
    if (!isMissingThreadError(error)) logMessage(`codex discovery: ${getErrorMessage(error)}`);
  }

  async function inspectThread(connection: AppServerConnection, threadId: string): Promise<void> {
    const shouldSkip = () => isStopped || subscriptions.has(threadId);
    if (shouldSkip()) return;
    const thread = await findLiveConversation(connection, threadId);
    if (!thread || (await isRunningOwnTurn(connection, thread))) return;
    if (!shouldSkip()) onDiscovered(describeThread(thread));
  }

  async function watchThreads(connection: AppServerConnection): Promise<void> {
    if (connection === watchedConnection) return;
    watchedConnection = connection;
    connection.addListener({
      onMessage({ method, params }) {
        if (method === 'thread/status/changed')
          inspectThread(connection, params.threadId).catch(logFailure);
      },
      onClose: connectInBackground,
    });
    const { data: threadIds } = await connection.sendRequest('thread/loaded/list', {});
    await Promise.all(
      threadIds.map(threadId => inspectThread(connection, threadId).catch(logFailure)),
    );
  }

  /** The daemon's files appear before it listens, and a restarted daemon can reuse them unchanged. */
  async function connectWhenListening(): Promise<void> {
    for (const delayMs of RETRY_DELAYS_MS) {
      await sleep(delayMs, undefined, { ref: false });
      if (isStopped || !existsSync(daemon.controlDirectory)) return;
      const connection = await daemon.findConnection();
      if (connection) return watchThreads(connection);
    }
  }

  function connectInBackground(): void {
    connectWhenListening().catch(logFailure);
  }

  daemon.onConnect = connection => void watchThreads(connection).catch(logFailure);
  const stopCallbacks = [daemon.controlDirectory, daemon.stateDirectory].map(path =>
    watchPath(path, connectInBackground, logFailure),
  );
  connectInBackground();

  return () => {
    isStopped = true;
    daemon.onConnect = undefined;
    stopCallbacks.forEach(stopWatching => stopWatching());
  };
}

export async function listRecentThreads(
  daemon: SharedDaemon,
  limit: number,
): Promise<DiscoveredSession[]> {
  if (!existsSync(join(daemon.codexHome, 'sessions'))) return [];
  const connection = await daemon.getConnection();
  // An empty `modelProviders` means every provider.
  const { data } = await connection.sendRequest('thread/list', {
    limit,
    sortKey: 'updated_at',
    modelProviders: [],
  });
  return data.filter(thread => thread.status.type === 'notLoaded').map(describeThread);
}
