import type { SessionEvent } from '../events';
import type { StepDetail } from '../methods';
import type { EventRange, SessionChange, SessionStore, StoredSession } from './sessionStore';

interface SessionEntry {
  session: StoredSession;
  /** The event with `seq` n is at index n - 1. */
  events: SessionEvent[];
  keys: Map<string, number>;
  details: Map<string, StepDetail>;
}

function createEntry(session: StoredSession): SessionEntry {
  return { session, events: [], keys: new Map(), details: new Map() };
}

export class MemorySessionStore implements SessionStore {
  private readonly entries = new Map<string, SessionEntry>();
  private readonly trustedDirectories = new Set<string>();

  listSessions(): StoredSession[] {
    return [...this.entries.values()].map(entry => entry.session);
  }

  commitChange({ session, events, keys, details }: SessionChange): void {
    const entry = this.entries.get(session.record.id) ?? createEntry(session);
    this.entries.set(session.record.id, entry);
    entry.session = session;
    events.forEach(event => entry.events.push(event));
    keys.forEach((seq, key) => entry.keys.set(key, seq));
    details.forEach((detail, key) => entry.details.set(key, detail));
  }

  deleteSessionContent(session: StoredSession): void {
    this.entries.set(session.record.id, createEntry(session));
  }

  iterateEvents(sessionId: string, { afterSeq, beforeSeq, order }: EventRange): SessionEvent[] {
    const events =
      this.entries.get(sessionId)?.events.slice(afterSeq, Math.max(beforeSeq - 1, 0)) ?? [];
    return order === 'descending' ? events.reverse() : events;
  }

  findSeqByKey(sessionId: string, key: string): number | undefined {
    return this.entries.get(sessionId)?.keys.get(key);
  }

  findDetail(sessionId: string, key: string): StepDetail | undefined {
    return this.entries.get(sessionId)?.details.get(key);
  }

  isDirectoryTrusted(directory: string): boolean {
    return this.trustedDirectories.has(directory);
  }

  trustDirectory(directory: string): void {
    this.trustedDirectories.add(directory);
  }
}
