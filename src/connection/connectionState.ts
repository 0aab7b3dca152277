/** A failure that may pass by itself, so the connection is retried with backoff. */
export interface TransientFailure {
  status: 'disconnected' | 'unreachable';
  /** Milliseconds since the epoch; absent while the app is in the background. */
  nextRetryAt?: number;
}

/** A failure that needs the user. The connection is not retried automatically. */
export type BlockingFailure =
  | { status: 'authentication_failed' }
  | { status: 'needs_key_review' | 'key_changed'; presentedFingerprint: string }
  | { status: 'session_manager_missing' | 'node_missing' }
  | { status: 'session_manager_failed'; errorOutput: string }
  | { status: 'protocol_mismatch'; hostProtocol: number };

export type ConnectionFailure = TransientFailure | BlockingFailure;

export type ConnectionState =
  | { status: 'connected' }
  /** `isRetry` is true when the previous attempt failed. */
  | { status: 'connecting'; isRetry: boolean }
  | ConnectionFailure;

export const INITIAL_CONNECTION_STATE: ConnectionState = { status: 'connecting', isRetry: false };

export function isTransientFailure(state: ConnectionState): state is TransientFailure {
  return state.status === 'disconnected' || state.status === 'unreachable';
}

/** False during a first attempt, so that chats do not flash "Disconnected" at each launch. */
export function isOffline(state: ConnectionState): boolean {
  return state.status === 'connecting' ? state.isRetry : state.status !== 'connected';
}

/** Ends a connection attempt. `failure` is the state that the host enters. */
export class ConnectionError extends Error {
  readonly failure: ConnectionFailure;

  constructor(failure: ConnectionFailure) {
    super(`the connection failed with status ${failure.status}`);
    this.name = 'ConnectionError';
    this.failure = failure;
  }
}
