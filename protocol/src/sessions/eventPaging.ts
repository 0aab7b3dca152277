import type { SessionEvent } from '../events';
import { MAX_PAGE_BYTES } from '../limits';
import { getUtf8ByteCount } from '../utf8';
import type { EventRange, SessionStore } from './sessionStore';

export interface EventPage {
  /** In ascending order. */
  events: SessionEvent[];
  hasMoreEvents: boolean;
}

/** Reads events from the end of `range` that its `order` names, up to the page limits and always at least one. */
export function readEventPage(
  store: SessionStore,
  sessionId: string,
  range: EventRange,
  maxEventCount: number,
): EventPage {
  const events: SessionEvent[] = [];
  let byteCount = 0;
  let hasMoreEvents = false;

  for (const event of store.iterateEvents(sessionId, range)) {
    byteCount += getUtf8ByteCount(JSON.stringify(event));
    hasMoreEvents =
      events.length === maxEventCount || (events.length > 0 && byteCount > MAX_PAGE_BYTES);
    if (hasMoreEvents) break;
    events.push(event);
  }
  return { events: range.order === 'descending' ? events.reverse() : events, hasMoreEvents };
}

export function findEvent(
  store: SessionStore,
  sessionId: string,
  seq: number,
): SessionEvent | undefined {
  const range: EventRange = { afterSeq: seq - 1, beforeSeq: seq + 1, order: 'ascending' };
  const [event] = store.iterateEvents(sessionId, range);
  return event;
}
