import type { AppServerConnection } from './appServerConnection';
import type { TurnsPageParams } from './messageTypes';
import type { Turn, TurnsPage } from './threadTypes';

/** Older turns of a long history are left out, so that it is never loaded whole. */
const MAX_TURN_COUNT = 50;

/** A follower has usually missed one turn, and the turn before it is the one at its cursor. */
export const TURNS_PAGE_PARAMS: TurnsPageParams = { limit: 2, itemsView: 'full' };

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
