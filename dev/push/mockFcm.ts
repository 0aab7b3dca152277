import { type KeyObject, randomUUID } from 'node:crypto';
import { parseJsonLine, pushPayloadSchema } from '@porthole/protocol';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import {
  type MockRequest,
  type MockResponse,
  type MockServer,
  startMockServer,
} from './mockServer';
import { GOOGLE_ACCOUNT, type ProviderCredentials } from './providerCredentials';
import type { ProviderState } from './providerState';

export const TOKEN_PATH = '/token';
const SEND_PATH = `/v1/projects/${GOOGLE_ACCOUNT.projectId}/messages:send`;
const JWT_BEARER_GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const ASSERTION_AUDIENCE = 'https://oauth2.googleapis.com/token';
const TOKEN_LIFETIME_SECONDS = 3600;
const MAX_DATA_BYTES = 4096;

/** FCM refuses unknown fields. A `notification` field is valid there, but would bypass the app's handler. */
const bodySchema = z.strictObject({
  message: z.strictObject({
    token: z.string(),
    data: pushPayloadSchema
      .strict()
      .refine(data => Buffer.byteLength(JSON.stringify(data)) <= MAX_DATA_BYTES),
    android: z.strictObject({
      priority: z.enum(['NORMAL', 'HIGH', 'normal', 'high']),
      ttl: z
        .string()
        .regex(/^\d+(\.\d{1,9})?s$/)
        .optional(),
    }),
  }),
});

function createError(code: number, status: string, errorCode?: string): MockResponse {
  const fcmError = { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode };
  const details = errorCode ? [fcmError] : undefined;
  return {
    status: code,
    json: { error: { code, status, message: 'The request failed.', details } },
  };
}

async function isValidGrant(form: URLSearchParams, publicKey: KeyObject): Promise<boolean> {
  if (form.get('grant_type') !== JWT_BEARER_GRANT) return false;
  try {
    const { payload } = await jwtVerify(form.get('assertion') ?? '', publicKey, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ACCOUNT.clientEmail,
      audience: ASSERTION_AUDIENCE,
      requiredClaims: ['iat', 'exp'],
    });
    const lifetimeSeconds = Number(payload.exp) - Number(payload.iat);
    return payload.scope === MESSAGING_SCOPE && lifetimeSeconds <= TOKEN_LIFETIME_SECONDS;
  } catch {
    return false;
  }
}

/** Starts FCM HTTP v1 and Google's OAuth token endpoint on one port. */
export function startMockFcm(
  { tlsOptions, googlePublicKey }: ProviderCredentials,
  state: ProviderState,
): Promise<MockServer> {
  const accessToken = randomUUID();

  async function issueAccessToken({ body }: MockRequest): Promise<MockResponse> {
    if (!(await isValidGrant(new URLSearchParams(body), googlePublicKey))) {
      return { status: 400, json: { error: 'invalid_grant', error_description: 'Invalid JWT.' } };
    }
    state.issuedAccessTokenCount += 1;
    return {
      status: 200,
      json: { access_token: accessToken, token_type: 'Bearer', expires_in: TOKEN_LIFETIME_SECONDS },
    };
  }

  async function receiveMessage({ headers, body }: MockRequest): Promise<MockResponse> {
    if (headers.authorization !== `Bearer ${accessToken}`)
      return createError(401, 'UNAUTHENTICATED');
    const message = bodySchema.safeParse(parseJsonLine(body)).data?.message;
    if (!message) return createError(400, 'INVALID_ARGUMENT');

    const { token, data: payload } = message;
    switch (await state.receivePush({ service: 'fcm', token, payload, headers, body })) {
      case 'accepted':
        return {
          status: 200,
          json: { name: `projects/${GOOGLE_ACCOUNT.projectId}/messages/${randomUUID()}` },
        };
      case 'unregistered':
        return createError(404, 'NOT_FOUND', 'UNREGISTERED');
      case 'unavailable':
        return createError(503, 'UNAVAILABLE', 'UNAVAILABLE');
    }
  }

  return startMockServer({ ...tlsOptions, allowHTTP1: true }, async request => {
    if (request.method === 'POST' && request.path === TOKEN_PATH) return issueAccessToken(request);
    if (request.method === 'POST' && request.path === SEND_PATH) return receiveMessage(request);
    return createError(404, 'NOT_FOUND');
  });
}
