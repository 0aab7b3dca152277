import type {
  AnswerEvent,
  MessageStatusEvent,
  SessionEvent,
  TextEvent,
  ToolRunEvent,
} from '@porthole/protocol';
import type { OutboxMessage } from '../storage/unsentMessages';
import type { InputRequest } from './composerIntent';
import { getFirstSeq } from './eventLog';
import { splitMarkdown, type MarkdownBlock } from './markdownBlocks';
import type { Transcript } from './transcript';

export type MessageDelivery = 'delivered' | 'queued' | 'paused' | 'unconfirmed';

/** One agent message: a text event and the events that continue it. */
export interface Reply {
  firstSeq: number;
  lastSeq: number;
  text: string;
  blocks: MarkdownBlock[];
}

export type TimelineRow = { key: string } & (
  | { kind: 'message'; event: TextEvent; delivery: MessageDelivery }
  | { kind: 'outboxMessage'; message: OutboxMessage }
  | { kind: 'replyBlock'; reply: Reply; block: MarkdownBlock }
  /** Follows the reply that ends a turn. */
  | { kind: 'replyActions'; reply: Reply }
  | { kind: 'streamedBlock'; block: MarkdownBlock }
  /** The last block of the streaming reply. Its row reads the text, so a delta changes no rows. */
  | { kind: 'openBlock' }
  | { kind: 'toolRun'; steps: ToolRunEvent[]; hasOpenApproval: boolean }
  | { kind: 'request'; request: InputRequest; answer: AnswerEvent | undefined }
  | { kind: 'notice'; event: TextEvent }
  | { kind: 'activity' }
  /** A short last row, at which the list opens. */
  | { kind: 'end' }
);

export interface FoldedTimeline {
  historyRows: TimelineRow[];
  /** Unanswered requests, which stay at the end until they are answered. */
  requestRows: TimelineRow[];
  queuedRows: TimelineRow[];
}

/** Keeps the blocks of a reply identical between folds, so that their rows do not render again. */
const repliesByFirstEvent = new WeakMap<TextEvent, Reply>();

function getReply(events: SessionEvent[], firstEvent: TextEvent, firstIndex: number): Reply {
  let { text, seq: lastSeq } = firstEvent;
  for (let index = firstIndex + 1; index < events.length; index++) {
    const event = events[index];
    if (event?.kind !== 'text' || !event.isContinuation) break;
    text += event.text;
    lastSeq = event.seq;
  }

  const knownReply = repliesByFirstEvent.get(firstEvent);
  if (knownReply?.lastSeq === lastSeq) return knownReply;
  const reply = { firstSeq: firstEvent.seq, lastSeq, text, blocks: splitMarkdown(text) };
  repliesByFirstEvent.set(firstEvent, reply);
  return reply;
}

export function getBlockKey(replySeq: number, blockIndex: number): string {
  return `block:${replySeq}:${blockIndex}`;
}

export function getMessageKey(messageId: string): string {
  return `message:${messageId}`;
}

function createMessageRow(event: TextEvent, delivery: MessageDelivery): TimelineRow {
  return {
    kind: 'message',
    key: getMessageKey(event.messageId ?? `${event.seq}`),
    event,
    delivery,
  };
}

function createRequestRow(request: InputRequest, answer?: AnswerEvent): TimelineRow {
  return { kind: 'request', key: `request:${request.seq}`, request, answer };
}

/** Indexes the events that later events update. */
function indexEvents(events: SessionEvent[]) {
  const latestSteps = new Map<string, ToolRunEvent>();
  const latestStatuses = new Map<string, MessageStatusEvent>();
  /** For a message that waited in the queue, the `seq` of the status that took it out. */
  const dequeueSeqs = new Map<string, number>();
  const answeredSeqs = new Set<number>();

  for (const event of events) {
    if (event.kind === 'tool_run') latestSteps.set(event.stepId, event);
    if (event.kind === 'answer') answeredSeqs.add(event.requestSeq);
    if (event.kind === 'message_status') {
      const wasQueued = latestStatuses.get(event.messageId)?.status === 'queued';
      if (wasQueued) dequeueSeqs.set(event.messageId, event.seq);
      latestStatuses.set(event.messageId, event);
    }
  }
  return { latestSteps, latestStatuses, dequeueSeqs, answeredSeqs };
}

/**
 * Turns events into rows. A queued message shows where it was delivered, a request where it was
 * answered, and a step where it began.
 */
export function foldTimeline(
  transcript: Pick<Transcript, 'events' | 'pendingRequests' | 'queuedMessages' | 'hasNewerEvents'>,
): FoldedTimeline {
  const { events, hasNewerEvents } = transcript;
  const { latestSteps, latestStatuses, dequeueSeqs, answeredSeqs } = indexEvents(events);
  const historyRows: TimelineRow[] = [];
  const waitingMessages = new Map<string | undefined, TextEvent>();
  const openRequests = new Map<number, InputRequest>();
  const hasOpenApproval = [...events, ...transcript.pendingRequests].some(
    ({ kind, seq }) => kind === 'approval' && !answeredSeqs.has(seq),
  );
  let lastReplySeq = 0;

  function getStatus({ messageId = '' }: TextEvent) {
    return latestStatuses.get(messageId);
  }

  function addMessage(event: TextEvent) {
    const status = getStatus(event)?.status ?? 'delivered';
    if (status !== 'withdrawn') historyRows.push(createMessageRow(event, status));
  }

  function addText(event: TextEvent, eventIndex: number) {
    if (event.role === 'user') {
      const hasWaited =
        getStatus(event)?.status === 'queued' ||
        dequeueSeqs.has(event.messageId ?? '') ||
        // A message that waits only for the agent to start has no status yet.
        transcript.queuedMessages.some(({ seq }) => seq === event.seq);
      if (hasWaited) waitingMessages.set(event.messageId, event);
      else addMessage(event);
    } else if (event.role !== 'agent') {
      historyRows.push({ kind: 'notice', key: `notice:${event.seq}`, event });
    } else if (event.seq > lastReplySeq) {
      const reply = getReply(events, event, eventIndex);
      lastReplySeq = reply.lastSeq;
      reply.blocks.forEach((block, blockIndex) => {
        const key = getBlockKey(event.seq, blockIndex);
        historyRows.push({ kind: 'replyBlock', key, reply, block });
      });
    }
  }

  function addStep({ stepId }: ToolRunEvent) {
    const step = latestSteps.get(stepId);
    if (!step) return;
    latestSteps.delete(stepId);
    const lastRow = historyRows.at(-1);
    if (lastRow?.kind === 'toolRun') lastRow.steps.push(step);
    else
      historyRows.push({ kind: 'toolRun', key: `run:${stepId}`, steps: [step], hasOpenApproval });
  }

  function addDequeuedMessage(statusEvent: MessageStatusEvent) {
    const { messageId, seq, status, message: messageCopy } = statusEvent;
    if (messageCopy && messageCopy.seq < getFirstSeq(events)) return addMessage(messageCopy);

    const message = waitingMessages.get(messageId);
    if (!message || status === 'queued' || dequeueSeqs.get(messageId) !== seq) return;
    waitingMessages.delete(messageId);
    addMessage(message);
  }

  function addAnsweredRequest(answer: AnswerEvent) {
    const request = openRequests.get(answer.requestSeq);
    openRequests.delete(answer.requestSeq);
    if (request) historyRows.push(createRequestRow(request, answer));
  }

  events.forEach((event, eventIndex) => {
    if (event.kind === 'text') addText(event, eventIndex);
    else if (event.kind === 'tool_run') addStep(event);
    else if (event.kind === 'message_status') addDequeuedMessage(event);
    else if (event.kind === 'answer') addAnsweredRequest(event);
    else if (event.kind !== 'picker') openRequests.set(event.seq, event);
  });
  if (hasNewerEvents) return { historyRows, requestRows: [], queuedRows: [] };

  for (const request of transcript.pendingRequests) {
    if (request.kind === 'picker' || answeredSeqs.has(request.seq)) continue;
    if (!openRequests.has(request.seq)) openRequests.set(request.seq, request);
  }
  const queuedMessages = new Map(
    [...waitingMessages.values()].map(event => [
      event.messageId,
      { ...event, isPaused: getStatus(event)?.isPaused },
    ]),
  );
  for (const message of transcript.queuedMessages) queuedMessages.set(message.messageId, message);

  return {
    historyRows,
    requestRows: sortBySeq(openRequests.values()).map(request => createRequestRow(request)),
    queuedRows: sortBySeq(queuedMessages.values()).map(message =>
      createMessageRow(message, message.isPaused ? 'paused' : 'queued'),
    ),
  };
}

function sortBySeq<Event extends { seq: number }>(events: Iterable<Event>): Event[] {
  return [...events].sort((first, second) => first.seq - second.seq);
}

/** Adds a `replyActions` row after each reply that ends a turn. */
export function addReplyActions(rows: TimelineRow[], isTurnRunning: boolean): TimelineRow[] {
  return rows.flatMap((row, index): TimelineRow | TimelineRow[] => {
    const nextRow = rows[index + 1];
    const endsTurn = nextRow ? nextRow.kind === 'message' : !isTurnRunning;
    if (row.kind !== 'replyBlock' || !endsTurn) return row;
    return [row, { kind: 'replyActions', key: `actions:${row.reply.firstSeq}`, reply: row.reply }];
  });
}

/** Returns whether `row` shows the event with `seq`. */
export function isRowOfEvent(row: TimelineRow, seq: number): boolean {
  switch (row.kind) {
    case 'message':
    case 'notice':
      return row.event.seq === seq;
    case 'replyBlock':
      return row.reply.firstSeq <= seq && seq <= row.reply.lastSeq;
    case 'request':
      return row.request.seq === seq;
    default:
      return false;
  }
}
