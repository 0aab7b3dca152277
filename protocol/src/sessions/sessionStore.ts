import type { SessionEvent, ToolRunEvent } from '../events';
import type { StepDetail } from '../methods';
import type { Session } from '../session';

export interface PendingRequest {
  seq: number;
  kind: 'approval' | 'question' | 'picker';
  /** The adapter's id; absent for a picker. */
  requestId?: string;
  outlivesTurn?: boolean;
}

export interface QueuedMessage {
  messageId: string;
  seq: number;
  isPaused: boolean;
}

/** A session's public record with the state that a restart needs, so that no event is read at start-up. */
export interface StoredSession {
  record: Session;
  idempotencyKey?: string;
  agentSessionId?: string;
  historyCursor?: string;
  /** True once the first prompt or a rename has set the title. */
  hasTitle: boolean;
  hasUnreadTurn: boolean;
  /** True when the running or last turn began with a message from a client. */
  isTurnFromClient?: boolean;
  /** True from a client's Stop until the running turn has ended. */
  isStopRequested?: boolean;
  /** The mode that the user chose through a client, as opposed to one that an agent reported. */
  chosenPermissionMode?: string;
  /** A deleted session keeps this row and nothing else, so that discovery does not add it again. */
  isDeleted: boolean;
  pendingRequests: PendingRequest[];
  runningSteps: ToolRunEvent[];
  queue: QueuedMessage[];
  /** The message that is being delivered to the agent. After a crash it is `unconfirmed`. */
  attemptedMessageId?: string;
}

/** Everything that one transaction writes. */
export interface SessionChange {
  session: StoredSession;
  events: SessionEvent[];
  /** Deduplication keys, each with the `seq` that it refers to. Existing keys are replaced. */
  keys: Map<string, number>;
  /** Step and approval details by key. Existing keys are replaced. */
  details: Map<string, StepDetail>;
}

export interface EventRange {
  /** Both bounds are exclusive. */
  afterSeq: number;
  beforeSeq: number;
  order: 'ascending' | 'descending';
}

/** Durable state: SQLite in the daemon, memory in Demo. A failed write throws `storage_failed` and changes nothing. */
export interface SessionStore {
  listSessions(): StoredSession[];
  /** Writes `change` atomically, and returns once it is on disk. */
  commitChange(change: SessionChange): void;
  /** Stores `session` and removes its events, keys and details, atomically. */
  deleteSessionContent(session: StoredSession): void;
  /** Reads lazily, because the caller stops at the page limit. */
  iterateEvents(sessionId: string, range: EventRange): Iterable<SessionEvent>;
  findSeqByKey(sessionId: string, key: string): number | undefined;
  findDetail(sessionId: string, key: string): StepDetail | undefined;
  isDirectoryTrusted(directory: string): boolean;
  trustDirectory(directory: string): void;
}
