import type { RelayRequest } from '@porthole/protocol';

export const PROVIDER_TIMEOUT_MS = 10_000;

/** How long a provider keeps a push for a device that is offline. */
export const PUSH_LIFETIME_SECONDS = 24 * 60 * 60;

export interface ProviderFailure {
  code: 'token_unregistered' | 'provider_rejected' | 'provider_unavailable';
  /** The provider's error code, such as `BadDeviceToken`. Its free text can quote the request, so it is never used. */
  reason: string;
}

export interface PushProvider {
  /** Makes one attempt, since the session manager retries. Resolves to undefined when the push is accepted. */
  sendPush(request: RelayRequest): Promise<ProviderFailure | undefined>;
  close?(): Promise<void>;
}

export function classifyErrorStatus(status: number): ProviderFailure['code'] {
  return status === 429 || status >= 500 ? 'provider_unavailable' : 'provider_rejected';
}

/** Returns the first system error code, such as `ECONNREFUSED`, in the chain of causes. */
export function describeConnectionError(error: unknown): string {
  if (!(error instanceof Error)) return 'no response';
  if ('code' in error && typeof error.code === 'string') return error.code;
  return describeConnectionError(error.cause);
}
