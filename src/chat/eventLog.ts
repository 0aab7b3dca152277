import {
  isRequestEvent,
  type MessageStatusEvent,
  type MethodResult,
  type RequestEvent,
  type SessionEvent,
  type TextEvent,
} from '@porthole/protocol';
import type { QueuedMessage } from './transcript';

/** The newest part of a session's events, and what is open at its end. */
export interface EventLog {
  /** Ascending and without gaps. */
  events: SessionEvent[];
  pendingRequests: RequestEvent[];
  queuedMessages: QueuedMessage[];
}

export function getFirstSeq(events: SessionEvent[]): number {
  return events[0]?.seq ?? 0;
}

export function getLastSeq(events: SessionEvent[]): number {
  return events.at(-1)?.seq ?? 0;
}

/** True when the two ranges overlap or touch, so that merging them leaves no gap. */
export function canMergeEvents(first: SessionEvent[], second: SessionEvent[]): boolean {
  if (first.length === 0 || second.length === 0) return true;
  return (
    getFirstSeq(second) <= getLastSeq(first) + 1 && getFirstSeq(first) <= getLastSeq(second) + 1
  );
}

/** Adds the events of `page` that lie outside `events`. Held events keep their identity. */
export function mergeEvents(events: SessionEvent[], page: SessionEvent[]): SessionEvent[] {
  const olderEvents = page.filter(event => event.seq < getFirstSeq(events));
  const newerEvents = page.filter(event => event.seq > getLastSeq(events));
  if (olderEvents.length + newerEvents.length === 0) return events;
  return [...olderEvents, ...events, ...newerEvents];
}

export function applySubscription(
  log: EventLog,
  { events, shouldResetCache, pendingRequests, queuedMessages }: MethodResult<'subscribeSession'>,
): EventLog {
  const shouldReplace = shouldResetCache || !canMergeEvents(log.events, events);
  return {
    events: shouldReplace ? events : mergeEvents(log.events, events),
    pendingRequests,
    queuedMessages,
  };
}

function updatePendingRequests({ pendingRequests }: EventLog, event: SessionEvent): RequestEvent[] {
  if (isRequestEvent(event)) return [...pendingRequests, event];
  if (event.kind !== 'answer') return pendingRequests;
  return pendingRequests.filter(request => request.seq !== event.requestSeq);
}

function updateQueuedMessages(
  { events, queuedMessages }: EventLog,
  { messageId, status, isPaused = false }: MessageStatusEvent,
): QueuedMessage[] {
  const isMessage = (event: SessionEvent): event is TextEvent =>
    event.kind === 'text' && event.messageId === messageId;
  const otherMessages = queuedMessages.filter(message => message.messageId !== messageId);
  if (status !== 'queued') return otherMessages;

  const message = queuedMessages.find(isMessage) ?? events.find(isMessage);
  if (!message) return queuedMessages;
  return [...otherMessages, { ...message, isPaused }].sort(
    (first, second) => first.seq - second.seq,
  );
}

/** `event.seq` must follow the last event of `log`. */
export function appendEvent(log: EventLog, event: SessionEvent): EventLog {
  return {
    events: [...log.events, event],
    pendingRequests: updatePendingRequests(log, event),
    queuedMessages:
      event.kind === 'message_status' ? updateQueuedMessages(log, event) : log.queuedMessages,
  };
}
