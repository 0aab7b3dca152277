import type { SessionEvent, TextEvent } from '../events';
import type { StepDetail } from '../methods';
import type { Session, SessionState } from '../session';
import { findEvent } from './eventPaging';
import { getEventPlainText } from './eventText';
import type { SessionChange, SessionStore, StoredSession } from './sessionStore';
import { getMessageKey } from './storageKeys';
import { summarizeText } from './textLimits';

const MAX_PREVIEW_LENGTH = 160;

type WithoutSeq<Event> = Event extends unknown ? Omit<Event, 'seq'> : never;

/** What subscribers receive, in order. */
export type TransactionOutput =
  { type: 'event'; event: SessionEvent } | { type: 'delta'; text: string };

function hasPendingAgentRequest(session: StoredSession): boolean {
  return session.pendingRequests.some(request => request.kind !== 'picker');
}

export function isTurnRunning(session: StoredSession): boolean {
  return session.record.turnStartedAt !== undefined;
}

export function hasDeliverableMessage(session: StoredSession): boolean {
  return session.queue.some(message => !message.isPaused);
}

function createPreview(plainText: string): string {
  const [firstParagraph = ''] = plainText.trim().split('\n\n', 1);
  return summarizeText(firstParagraph, MAX_PREVIEW_LENGTH);
}

function deriveState(session: StoredSession): SessionState {
  if (hasPendingAgentRequest(session)) return 'needs_input';
  if (isTurnRunning(session) || hasDeliverableMessage(session)) return 'working';
  return session.hasUnreadTurn ? 'finished' : 'idle';
}

/** Returns `target` itself when `fields` changes nothing, so that identity tells whether to write. */
function mergeFields<Target extends object>(target: Target, fields: Partial<Target>): Target {
  const isUnchanged = Object.entries(fields).every(
    ([key, value]) => Reflect.get(target, key) === value,
  );
  return isUnchanged ? target : { ...target, ...fields };
}

/** Collects changes to one session. Nothing takes effect until `SessionLog` has stored them all. */
export class SessionTransaction {
  readonly outputs: TransactionOutput[] = [];
  private readonly events: SessionEvent[] = [];
  private readonly keys = new Map<string, number>();
  private readonly details = new Map<string, StepDetail>();
  private readonly initialSession: StoredSession;

  constructor(
    private readonly store: SessionStore,
    public session: StoredSession,
    public partialText: string,
  ) {
    this.initialSession = session;
  }

  updateSession(fields: Partial<StoredSession>): void {
    this.session = mergeFields(this.session, fields);
  }

  updateRecord(fields: Partial<Session>): void {
    this.updateSession({ record: mergeFields(this.session.record, fields) });
  }

  /** Returns the event's `seq`. */
  appendEvent(fields: WithoutSeq<SessionEvent>): number {
    const seq = this.session.record.seq + 1;
    const createdAt = fields.createdAt ?? new Date().toISOString();
    const event = { seq, ...fields, createdAt };
    this.events.push(event);
    this.outputs.push({ type: 'event', event });
    this.updateRecord({ seq });
    return seq;
  }

  appendNotice(severity: 'info' | 'error', text: string): void {
    this.appendEvent({ role: 'system', kind: 'text', severity, text });
  }

  appendDelta(text: string): void {
    this.partialText += text;
    this.outputs.push({ type: 'delta', text });
  }

  /** Finds the event of a message that an earlier transaction stored. */
  findStoredMessage(messageId: string): TextEvent | undefined {
    const sessionId = this.session.record.id;
    const seq = this.store.findSeqByKey(sessionId, getMessageKey(messageId));
    const event = seq === undefined ? undefined : findEvent(this.store, sessionId, seq);
    return event?.kind === 'text' ? event : undefined;
  }

  hasKey(key: string): boolean {
    return this.keys.has(key) || this.store.findSeqByKey(this.session.record.id, key) !== undefined;
  }

  setKey(key: string, seq: number): void {
    this.keys.set(key, seq);
  }

  setDetail(key: string, detail: StepDetail): void {
    this.details.set(key, detail);
  }

  /** Returns what must be stored, or `undefined` when only the partial text changed. */
  finish(): SessionChange | undefined {
    this.updatePreview();
    this.updateRecord({
      state: deriveState(this.session),
      activity: this.session.runningSteps.at(-1)?.label,
    });
    const isUnchanged =
      this.session === this.initialSession && this.keys.size === 0 && this.details.size === 0;
    if (isUnchanged) return undefined;
    return { session: this.session, events: this.events, keys: this.keys, details: this.details };
  }

  private updatePreview(): void {
    const newestFirst = [...this.events].reverse();
    const lastTextEvent = newestFirst.find(getEventPlainText);
    const plainText = lastTextEvent && getEventPlainText(lastTextEvent);
    if (plainText) this.updateRecord({ preview: createPreview(plainText) });

    const updatedAt = newestFirst.find(
      event => event === lastTextEvent || event.kind === 'tool_run',
    )?.createdAt;
    if (updatedAt !== undefined) this.updateRecord({ updatedAt });
  }
}
