import { hasErrorCode } from '@porthole/protocol';
import { SshError } from '../ssh/sshError';

/** A failure that may resolve without the user, so the connection is retried with backoff. */
interface TransientFailure {
  status: 'disconnected' | 'unreachable' | 'session_manager_failed';
  /** With `session_manager_failed`: the last line that it wrote to stderr. */
  errorOutput?: string;
  /** Milliseconds since the epoch; absent while the app is in the background. */
  nextRetryAt?: number;
}

/** A failure that needs the user. The connection is not retried automatically. */
type BlockingFailure =
  | { status: 'authentication_failed' }
  | { status: 'needs_key_review' | 'key_changed'; presentedFingerprint: string }
  | { status: 'session_manager_missing' | 'node_missing' }
  | { status: 'protocol_mismatch'; hostProtocol: number };

export type ConnectionFailure = TransientFailure | BlockingFailure;

export type ConnectionState =
  | { status: 'connected' }
  /** `isRetry` is true when the previous attempt failed. */
  | { status: 'connecting'; isRetry: boolean }
  | ConnectionFailure;

export const INITIAL_CONNECTION_STATE: ConnectionState = { status: 'connecting', isRetry: false };

export function isTransientFailure(state: ConnectionState): state is TransientFailure {
  return ['disconnected', 'unreachable', 'session_manager_failed'].includes(state.status);
}

/** True when another attempt could get the phone banned or reach a host with an untrusted key. Only the user retries. */
export function isSignInBlocked(state: ConnectionState): boolean {
  return ['authentication_failed', 'needs_key_review', 'key_changed'].includes(state.status);
}

/** False during a first attempt, so that chats do not flash "Disconnected" at each launch. */
export function isOffline(state: ConnectionState): boolean {
  return state.status === 'connecting' ? state.isRetry : state.status !== 'connected';
}

/** Ends a connection attempt. `failure` is the state that the host enters. */
export class ConnectionError extends Error {
  readonly failure: ConnectionFailure;

  constructor(failure: ConnectionFailure, cause?: unknown) {
    super(`the connection failed with status ${failure.status}`, { cause });
    this.name = 'ConnectionError';
    this.failure = failure;
  }
}

/** True when a request failed only because its connection ended. */
export function isConnectionLoss(error: unknown): boolean {
  if (error instanceof SshError) return error.code === 'connection_lost';
  return hasErrorCode(error, 'connection_closed') || hasErrorCode(error, 'protocol_mismatch');
}
