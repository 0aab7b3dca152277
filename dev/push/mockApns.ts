import type { KeyObject } from 'node:crypto';
import { parseJsonLine } from '@porthole/protocol';
import { errors, jwtVerify } from 'jose';
import { z } from 'zod';
import {
  type MockRequest,
  type MockResponse,
  type MockServer,
  startMockServer,
} from './mockServer';
import { APPLE_ACCOUNT, type ProviderCredentials } from './providerCredentials';
import type { ProviderService, ProviderState } from './providerState';

const DEVICE_PATH_PREFIX = '/3/device/';
const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_BYTES = 64;

const bodySchema = z.object({
  aps: z.strictObject({
    alert: z.strictObject({ title: z.string(), body: z.string() }),
    sound: z.string().optional(),
    'thread-id': z.string().optional(),
  }),
  hostId: z.string(),
  chatId: z.string(),
});

function createError(status: number, reason: string): MockResponse {
  return { status, json: { reason } };
}

async function findProviderTokenError(
  { headers }: MockRequest,
  publicKey: KeyObject,
): Promise<MockResponse | undefined> {
  const providerToken = headers.authorization?.match(/^bearer (.+)$/i)?.[1];
  if (!providerToken) return createError(403, 'MissingProviderToken');
  try {
    const { protectedHeader } = await jwtVerify(providerToken, publicKey, {
      algorithms: ['ES256'],
      issuer: APPLE_ACCOUNT.teamId,
      maxTokenAge: '1 hour',
    });
    if (protectedHeader.kid === APPLE_ACCOUNT.keyId) return undefined;
  } catch (error) {
    if (error instanceof errors.JWTExpired) return createError(403, 'ExpiredProviderToken');
  }
  return createError(403, 'InvalidProviderToken');
}

function findFormatError({ method, path, headers, body }: MockRequest): MockResponse | undefined {
  const getHeader = (name: string) => String(headers[name] ?? '');
  if (method !== 'POST') return createError(405, 'MethodNotAllowed');
  if (!path.startsWith(DEVICE_PATH_PREFIX)) return createError(404, 'BadPath');
  if (!/^[0-9a-f]{64,}$/i.test(path.slice(DEVICE_PATH_PREFIX.length)))
    return createError(400, 'BadDeviceToken');
  if (getHeader('apns-topic') === '') return createError(400, 'MissingTopic');
  if (getHeader('apns-topic') !== APPLE_ACCOUNT.bundleId)
    return createError(400, 'DeviceTokenNotForTopic');
  if (getHeader('apns-push-type') !== 'alert') return createError(400, 'InvalidPushType');
  if (!/^(|1|5|10)$/.test(getHeader('apns-priority'))) return createError(400, 'BadPriority');
  if (!/^\d*$/.test(getHeader('apns-expiration'))) return createError(400, 'BadExpirationDate');
  if (Buffer.byteLength(getHeader('apns-collapse-id')) > MAX_COLLAPSE_ID_BYTES)
    return createError(400, 'BadCollapseId');
  if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) return createError(413, 'PayloadTooLarge');
  return undefined;
}

/** Starts one APNs environment. It accepts only HTTP/2, and only alert pushes that the app can read. */
export function startMockApns(
  service: ProviderService,
  { tlsOptions, apnsPublicKey }: ProviderCredentials,
  state: ProviderState,
): Promise<MockServer> {
  return startMockServer({ ...tlsOptions, allowHTTP1: false }, async request => {
    const errorResponse =
      (await findProviderTokenError(request, apnsPublicKey)) ?? findFormatError(request);
    if (errorResponse) return errorResponse;
    const { path, headers, body } = request;
    const notification = bodySchema.safeParse(parseJsonLine(body)).data;
    if (!notification) return createError(400, 'PayloadEmpty');

    const { aps, hostId, chatId } = notification;
    const payload = { hostId, chatId, title: aps.alert.title, text: aps.alert.body };
    const token = path.slice(DEVICE_PATH_PREFIX.length);
    switch (await state.receivePush({ service, token, payload, headers, body })) {
      case 'accepted':
        return { status: 200 };
      case 'unregistered':
        return { status: 410, json: { reason: 'Unregistered', timestamp: Date.now() } };
      case 'unavailable':
        return createError(503, 'ServiceUnavailable');
    }
  });
}
