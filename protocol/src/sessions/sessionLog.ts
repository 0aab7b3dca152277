import { hasErrorCode, HostError } from '../errors';
import { isRequestEvent, type RequestEvent, type TextEvent } from '../events';
import { assertWithinLimit, FIRST_PAGE_EVENT_COUNT, MAX_PAGE_EVENT_COUNT } from '../limits';
import type { HostNotification, MethodParams, MethodResult, StepDetail } from '../methods';
import { type EventPage, findEvent, readEventPage } from './eventPaging';
import { getEventPlainText } from './eventText';
import { getAlertReason, type SessionAlert } from './sessionAlert';
import type { SessionStore, StoredSession } from './sessionStore';
import { SessionTransaction } from './sessionTransaction';
import { getApprovalDetailKey, getMessageKey, getStepDetailKey } from './storageKeys';
import { limitEventText } from './textLimits';

const STORAGE_RETRY_DELAY_MS = 1000;

export interface SessionLogDependencies {
  store: SessionStore;
  publishNotification(notification: HostNotification): void;
  publishAlert(alert: SessionAlert): void;
  reportError(error: unknown): void;
}

type Write<Result> = (transaction: SessionTransaction) => Result;

/** One session's stored state and events. Every change is on disk before it is published. */
export class SessionLog {
  private partialText = '';
  private deltaIndex = 0;
  private readonly deferredWrites: Write<void>[] = [];
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  isClosed = false;
  /** Called after each stored change. */
  onChange: ((previous: StoredSession) => void) | undefined;

  constructor(
    private readonly dependencies: SessionLogDependencies,
    public session: StoredSession,
  ) {}

  get id(): string {
    return this.session.record.id;
  }

  /** Runs `write` as one transaction, after the deferred ones. If it or the store throws, it changes nothing. */
  commit<Result>(write: Write<Result>): Result {
    if (this.isClosed) throw new HostError('session_not_found', `session ${this.id} is closed`);
    this.applyDeferredWrites();
    return this.applyWrite(write);
  }

  /** Commits a write that has no client to report a failure to. While the disk is full, such writes wait in order. */
  commitOrDefer(write: Write<void>): void {
    if (this.isClosed) return;
    this.deferredWrites.push(write);
    if (this.deferredWrites.length === 1) this.flushDeferredWrites();
  }

  close(): void {
    this.isClosed = true;
    this.deferredWrites.length = 0;
    clearTimeout(this.retryTimer);
  }

  readSnapshot(afterSeq: number): MethodResult<'subscribeSession'> {
    const { record, pendingRequests, queue } = this.session;
    const isAheadOfHost = afterSeq > record.seq;
    const page = this.readPage({
      afterSeq: isAheadOfHost ? 0 : afterSeq,
      beforeSeq: record.seq + 1,
      limit: afterSeq === 0 ? FIRST_PAGE_EVENT_COUNT : MAX_PAGE_EVENT_COUNT,
    });
    const firstSeq = page.events[0]?.seq ?? record.seq + 1;
    return {
      events: page.events,
      hasOlderEvents: firstSeq > 1,
      shouldResetCache: isAheadOfHost || page.hasMoreEvents,
      pendingRequests: pendingRequests.map(({ seq }) => this.readRequest(seq)),
      queuedMessages: queue.map(({ seq, isPaused }) => ({ ...this.readMessage(seq), isPaused })),
      partialText: this.partialText,
      deltaIndex: this.deltaIndex,
    };
  }

  /** With `afterSeq` alone the page starts there; otherwise it ends at `beforeSeq` or at the newest event. */
  readPage({
    afterSeq,
    beforeSeq,
    limit = MAX_PAGE_EVENT_COUNT,
  }: Omit<MethodParams<'listEvents'>, 'sessionId'>): EventPage {
    assertWithinLimit('limit', limit, MAX_PAGE_EVENT_COUNT);
    const order = afterSeq !== undefined && beforeSeq === undefined ? 'ascending' : 'descending';
    const range = {
      afterSeq: afterSeq ?? 0,
      beforeSeq: beforeSeq ?? this.session.record.seq + 1,
      order,
    } as const;
    return readEventPage(this.dependencies.store, this.id, range, limit);
  }

  readRequest(seq: number): RequestEvent {
    const event = findEvent(this.dependencies.store, this.id, seq);
    if (!event || !isRequestEvent(event))
      throw new Error(`event ${seq} of session ${this.id} is not a request`);
    return event;
  }

  readMessage(seq: number): TextEvent {
    const event = findEvent(this.dependencies.store, this.id, seq);
    if (event?.kind !== 'text')
      throw new Error(`event ${seq} of session ${this.id} is not a message`);
    return event;
  }

  findMessageSeq(messageId: string): number | undefined {
    return this.dependencies.store.findSeqByKey(this.id, getMessageKey(messageId));
  }

  /** A step that has produced nothing yet has an empty detail. */
  readStepDetail(stepId: string): StepDetail {
    return (
      this.dependencies.store.findDetail(this.id, getStepDetailKey(stepId)) ?? {
        isTruncated: false,
      }
    );
  }

  readApprovalDetail(requestSeq: number, offset: number): MethodResult<'getApprovalDetail'> {
    const fullText = this.dependencies.store.findDetail(
      this.id,
      getApprovalDetailKey(requestSeq),
    )?.output;
    if (fullText === undefined)
      throw new HostError('detail_not_found', `requestSeq ${requestSeq} has no further detail`);
    const text = limitEventText(fullText.slice(offset));
    return { text, hasMoreText: offset + text.length < fullText.length };
  }

  private applyWrite<Result>(write: Write<Result>): Result {
    const previous = this.session;
    const transaction = new SessionTransaction(this.dependencies.store, previous, this.partialText);
    const result = write(transaction);
    const change = transaction.finish();
    if (change) this.dependencies.store.commitChange(change);

    this.session = transaction.session;
    this.partialText = transaction.partialText;
    this.publishChanges(transaction, previous);
    if (change) {
      const alertReason = getAlertReason(previous, change);
      if (alertReason) this.publishAlert(alertReason);
      this.onChange?.(previous);
    }
    return result;
  }

  /** Throws `storage_failed` at the first write that the store refuses, which stays deferred. */
  private applyDeferredWrites(): void {
    for (let write = this.deferredWrites[0]; write; write = this.deferredWrites[0]) {
      try {
        this.applyWrite(write);
      } catch (error) {
        if (hasErrorCode(error, 'storage_failed')) throw error;
        this.dependencies.reportError(error);
      }
      this.deferredWrites.shift();
    }
  }

  private flushDeferredWrites(): void {
    clearTimeout(this.retryTimer);
    try {
      this.applyDeferredWrites();
    } catch (error) {
      this.dependencies.reportError(error);
      this.retryTimer = setTimeout(() => this.flushDeferredWrites(), STORAGE_RETRY_DELAY_MS);
    }
  }

  private publishChanges({ outputs, session }: SessionTransaction, previous: StoredSession): void {
    const { publishNotification } = this.dependencies;
    const sessionId = this.id;
    for (const output of outputs) {
      if (output.type === 'event') {
        publishNotification({
          method: 'eventAppended',
          params: { sessionId, event: output.event },
        });
      } else {
        this.deltaIndex += 1;
        publishNotification({
          method: 'textDelta',
          params: { sessionId, text: output.text, deltaIndex: this.deltaIndex },
        });
      }
    }
    if (session.record !== previous.record) {
      publishNotification({ method: 'sessionChanged', params: { session: session.record } });
    }
  }

  private publishAlert(reason: SessionAlert['reason']): void {
    const { record, isTurnFromClient } = this.session;
    const isTerminalTurn = record.terminal !== undefined && !isTurnFromClient;
    this.dependencies.publishAlert({
      session: record,
      reason,
      text: this.findLatestAgentText(),
      isTerminalTurn,
    });
  }

  /** Returns the last thing that the agent or the host said since the user's last prompt. */
  private findLatestAgentText(): string {
    const range = {
      afterSeq: 0,
      beforeSeq: this.session.record.seq + 1,
      order: 'descending',
    } as const;
    for (const event of this.dependencies.store.iterateEvents(this.id, range)) {
      const isPrompt = event.kind === 'text' && event.role === 'user';
      const isQueued = this.session.queue.some(({ seq }) => seq === event.seq);
      if (isPrompt && !isQueued) break;
      const text = isPrompt ? undefined : getEventPlainText(event);
      if (text) return text;
    }
    return '';
  }
}
