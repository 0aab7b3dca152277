import type { Session } from '../session';
import type { StoredSession } from './sessionStore';

const ID_LENGTH = 12;

type InitialRecord = Pick<Session, 'agent' | 'cwd' | 'origin'> & Partial<Session>;

export function createStoredSession(fields: InitialRecord): StoredSession {
  return {
    record: {
      // The last group of a UUID is random, and short enough to type in a terminal.
      id: crypto.randomUUID().slice(-ID_LENGTH),
      title: 'New chat',
      model: '',
      effort: '',
      state: 'idle',
      seq: 0,
      preview: '',
      updatedAt: new Date().toISOString(),
      ...fields,
    },
    hasTitle: false,
    hasUnreadTurn: false,
    isDeleted: false,
    pendingRequests: [],
    runningSteps: [],
    queue: [],
  };
}

/** Keeps the identifiers of `session` and none of its text. */
export function createDeletedSession({
  record,
  idempotencyKey,
  agentSessionId,
}: StoredSession): StoredSession {
  const { id, agent, origin } = record;
  return {
    ...createStoredSession({ id, agent, origin, cwd: '' }),
    idempotencyKey,
    agentSessionId,
    isDeleted: true,
  };
}
