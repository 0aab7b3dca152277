import { parseJsonLine, type RelayRequest } from '@porthole/protocol';
import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';
import type { FcmConfig } from './config';
import {
  classifyErrorStatus,
  describeConnectionError,
  PROVIDER_TIMEOUT_MS,
  type ProviderFailure,
  PUSH_LIFETIME_SECONDS,
  type PushProvider,
} from './pushProvider';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const errorResponseSchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

/** A client with explicit credentials, which looks for no others and caches its access token. */
function createAuthClient({ serviceAccount, tokenUrl }: FcmConfig): JWT {
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: [MESSAGING_SCOPE],
    transporterOptions: { timeout: PROVIDER_TIMEOUT_MS },
  });
  // The client makes only token requests, and has no option for their address or their retries.
  client.transporter.interceptors.request.add({
    resolved: async options => ({ ...options, url: new URL(tokenUrl), retryConfig: { retry: 0 } }),
  });
  return client;
}

/**
 * The message has no collapse key: FCM stores only four for a device, so a fifth chat would lose its
 * push. The app replaces a chat's older notification itself.
 */
function createMessage({ token, payload }: RelayRequest) {
  return { token, data: payload, android: { priority: 'HIGH', ttl: `${PUSH_LIFETIME_SECONDS}s` } };
}

function describeErrorResponse(status: number, body: string): ProviderFailure {
  const error = errorResponseSchema.safeParse(parseJsonLine(body)).data?.error;
  const fcmErrorCode = error?.details.find(detail => detail.errorCode)?.errorCode;
  const reason = fcmErrorCode ?? error?.status ?? `HTTP ${status}`;
  // Status 404 alone can also mean a wrong project, which says nothing about the token.
  const code = fcmErrorCode === 'UNREGISTERED' ? 'token_unregistered' : classifyErrorStatus(status);
  return { code, reason };
}

function describeThrownError(error: unknown): ProviderFailure {
  if (error instanceof gaxios.GaxiosError && error.status) {
    return { code: classifyErrorStatus(error.status), reason: `OAuth HTTP ${error.status}` };
  }
  return { code: 'provider_unavailable', reason: describeConnectionError(error) };
}

export function createFcmProvider(config: FcmConfig): PushProvider {
  const authClient = createAuthClient(config);
  const sendUrl = new URL(
    `/v1/projects/${config.serviceAccount.project_id}/messages:send`,
    config.url,
  );

  return {
    async sendPush(request) {
      try {
        const { token: accessToken } = await authClient.getAccessToken();
        const response = await fetch(sendUrl, {
          method: 'POST',
          headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
          body: JSON.stringify({ message: createMessage(request) }),
          signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
        });
        const body = await response.text();
        return response.ok ? undefined : describeErrorResponse(response.status, body);
      } catch (error) {
        return describeThrownError(error);
      }
    },
  };
}
