import {
  getErrorMessage,
  type NotificationConfig,
  parseJsonLine,
  type PushPayload,
  RELAY_HEALTH_PATH,
  RELAY_PUSH_PATH,
  relayErrorSchema,
  type RelayHealth,
  relayHealthSchema,
  type RelayRequest,
} from '@porthole/protocol';

/** Longer than the relay's own timeouts, so that a slow provider does not cause a duplicate push. */
const REQUEST_TIMEOUT_MS = 25_000;
const TOKEN_UNREGISTERED_STATUS = 410;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

export type RelayResult =
  | { outcome: 'accepted' }
  /** Only `unavailable` can succeed on a retry. `reason` holds no token or chat text. */
  | { outcome: 'unregistered' | 'rejected' | 'unavailable'; reason: string };

function requestRelay(relayUrl: string, path: string, options?: RequestInit): Promise<Response> {
  return fetch(relayUrl.replace(/\/+$/, '') + path, {
    ...options,
    // A redirect could lead the token and the text to an address that `isAllowedRelayUrl` refuses.
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

/** `fetch` reports every network failure as "fetch failed", with the system's error as its cause. */
export function describeRequestError(error: unknown): string {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof Error && 'code' in cause ? String(cause.code) : getErrorMessage(error);
}

async function readRelayResult(response: Response): Promise<RelayResult> {
  const { ok, status } = response;
  const body = await response.text();
  if (ok) return { outcome: 'accepted' };

  const relayError = relayErrorSchema.safeParse(parseJsonLine(body)).data;
  const reason = relayError ? `HTTP ${status}, ${relayError.message}` : `HTTP ${status}`;
  if (status === TOKEN_UNREGISTERED_STATUS) return { outcome: 'unregistered', reason };
  const isRetryable = status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
  return { outcome: isRetryable ? 'unavailable' : 'rejected', reason };
}

/** Makes one attempt. Never rejects. */
export async function postPush(
  { relayUrl, platform, token, apnsEnvironment }: NotificationConfig,
  payload: PushPayload,
): Promise<RelayResult> {
  const request: RelayRequest = { platform, token, apnsEnvironment, payload };
  try {
    const response = await requestRelay(relayUrl, RELAY_PUSH_PATH, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(request),
    });
    return await readRelayResult(response);
  } catch (error) {
    return { outcome: 'unavailable', reason: describeRequestError(error) };
  }
}

export async function fetchRelayHealth(relayUrl: string): Promise<RelayHealth> {
  const response = await requestRelay(relayUrl, RELAY_HEALTH_PATH);
  const health = relayHealthSchema.safeParse(parseJsonLine(await response.text())).data;
  if (!health) throw new Error(`HTTP ${response.status} without a relay’s health report`);
  return health;
}
