import type { AppServerConnection } from './appServerConnection';
import { TURNS_PAGE_PARAMS } from './threadHistory';
import type { Turn } from './threadTypes';

const MAX_SUBAGENT_COUNT = 100;

/** Subscribes to a loaded thread. The response has its latest turns, and each later message is newer. */
export function subscribeToThread(connection: AppServerConnection, threadId: string) {
  return connection.sendRequest('thread/resume', {
    threadId,
    excludeTurns: true,
    initialTurnsPage: TURNS_PAGE_PARAMS,
  });
}

/** Codex repeats pending requests after it responds to a subscription, and before it responds again. */
export async function waitForRepeatedRequests(
  connection: AppServerConnection,
  threadId: string,
): Promise<void> {
  await connection.sendRequest('thread/resume', { threadId, excludeTurns: true });
}

/** Subscribes to the subagents that are already running; Codex does that itself only for new ones. */
export async function joinRunningSubagents(
  connection: AppServerConnection,
  ancestorThreadId: string,
): Promise<{ threadId: string; turn: Turn }[]> {
  const { data: threads } = await connection.sendRequest('thread/list', {
    ancestorThreadId,
    limit: MAX_SUBAGENT_COUNT,
    sortKey: 'updated_at',
  });
  const subagents = [];
  for (const { id: threadId } of threads.filter(thread => thread.status.type === 'active')) {
    const { initialTurnsPage } = await subscribeToThread(connection, threadId);
    await waitForRepeatedRequests(connection, threadId);
    const turn = initialTurnsPage?.data.find(({ status }) => status === 'inProgress');
    if (turn) subagents.push({ threadId, turn });
  }
  return subagents;
}
