import type { AppServerConnection } from './appServerConnection';
import type { TurnsPageParams } from './messageTypes';
import type { Turn, TurnsPage } from './threadTypes';

/** Older turns of a long history are left out, so that it is never loaded whole. */
const MAX_TURN_COUNT = 50;
const MAX_SUBAGENT_COUNT = 100;

/** A follower has usually missed one turn, and the turn before it is the one at its cursor. */
const TURNS_PAGE_PARAMS: TurnsPageParams = { limit: 2, itemsView: 'full' };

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

/** Lists the turns after the one with the id `historyCursor`, oldest first. Pages run newest first. */
export async function listTurnsAfter(
  connection: AppServerConnection,
  threadId: string,
  historyCursor: string | undefined,
  firstPage?: TurnsPage | null,
): Promise<Turn[]> {
  const readPage = (cursor?: string) =>
    connection.sendRequest('thread/turns/list', { threadId, cursor, ...TURNS_PAGE_PARAMS });

  const turns: Turn[] = [];
  let page = firstPage ?? (await readPage());
  while (true) {
    for (const turn of page.data) {
      if (turn.id === historyCursor) return turns;
      turns.unshift(turn);
    }
    if (!page.nextCursor || turns.length >= MAX_TURN_COUNT) return turns;
    page = await readPage(page.nextCursor);
  }
}
