import { RELAY_HEALTH_PATH, RELAY_PUSH_PATH } from '@porthole/protocol';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ANDROID_REQUEST, IOS_REQUEST, SAMPLE_PAYLOAD } from '../../dev/push/testFixtures';
import type { PushProvider } from './pushProvider';
import { createServer, type ServerOptions } from './server';

/** Creates a server with an iOS provider only, which accepts every push. */
async function createTestServer(options: Partial<ServerOptions> = {}) {
  const sendPush = vi.fn<PushProvider['sendPush']>();
  const server = await createServer(
    { trustedProxies: [], maxRequestsPerMinute: 100, ...options },
    { ios: { sendPush } },
  );
  server.log.level = 'silent';
  onTestFinished(() => server.close());

  function postPush(payload: string | object, headers: Record<string, string> = {}) {
    return server.inject({
      method: 'POST',
      url: RELAY_PUSH_PATH,
      headers: { 'content-type': 'application/json', ...headers },
      payload,
    });
  }

  async function getStatusForClient(forwardedFor: string): Promise<number> {
    return (await postPush(IOS_REQUEST, { 'x-forwarded-for': forwardedFor })).statusCode;
  }

  return { server, sendPush, postPush, getStatusForClient };
}

test('reports its health and the platforms it serves', async () => {
  const { server } = await createTestServer();

  expect((await server.inject(RELAY_HEALTH_PATH)).json()).toEqual({
    status: 'ok',
    platforms: ['ios'],
  });
});

test('forwards only the known fields', async () => {
  const { postPush, sendPush } = await createTestServer();

  await postPush({ ...IOS_REQUEST, topic: 'other', payload: { ...SAMPLE_PAYLOAD, aps: {} } });

  expect(sendPush.mock.calls).toEqual([[IOS_REQUEST]]);
});

test.each([
  ['platform', { platform: 'web' }],
  ['token', { token: '' }],
  ['token', { token: 'not/hexadecimal' }],
  ['apnsEnvironment', { apnsEnvironment: 'staging' }],
  ['payload.text', { payload: { ...SAMPLE_PAYLOAD, text: 1 } }],
  ['payload.chatId', { payload: { ...SAMPLE_PAYLOAD, chatId: 'x'.repeat(60) } }],
])('refuses an invalid %s and names it (%#)', async (fieldName, fields) => {
  const { postPush, sendPush } = await createTestServer();

  const response = await postPush({ ...IOS_REQUEST, ...fields });

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain(`${fieldName}:`);
  expect(sendPush).not.toHaveBeenCalled();
});

test.each(['', '{"platform":', 'null', '[]'])('refuses the body "%s"', async body => {
  const { postPush } = await createTestServer();

  expect((await postPush(body)).json()).toMatchObject({ code: 'invalid_request' });
});

test('refuses a body over 32 KiB', async () => {
  const { postPush } = await createTestServer();

  const response = await postPush({
    ...IOS_REQUEST,
    payload: { ...SAMPLE_PAYLOAD, text: 'x'.repeat(32 * 1024) },
  });

  expect(response.statusCode).toBe(413);
  expect(response.json().message).toBe('body must be at most 32768 bytes');
});

test('refuses a platform that it has no credentials for', async () => {
  const { postPush } = await createTestServer();

  const response = await postPush(ANDROID_REQUEST);

  expect(response.statusCode).toBe(422);
  expect(response.json().code).toBe('platform_not_configured');
});

test('keeps an unexpected error’s message out of the response', async () => {
  const { postPush, sendPush } = await createTestServer();
  sendPush.mockRejectedValue(new Error(IOS_REQUEST.token));

  const response = await postPush(IOS_REQUEST);

  expect(response.statusCode).toBe(500);
  expect(response.body).not.toContain(IOS_REQUEST.token);
});

test('refuses requests past the rate limit and says when to retry', async () => {
  const { postPush } = await createTestServer({ maxRequestsPerMinute: 1 });
  await postPush(IOS_REQUEST);

  const response = await postPush(IOS_REQUEST);

  expect(response.statusCode).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('answers the health check past the rate limit', async () => {
  const { server, postPush } = await createTestServer({ maxRequestsPerMinute: 1 });
  await postPush(IOS_REQUEST);

  expect((await server.inject(RELAY_HEALTH_PATH)).statusCode).toBe(200);
});

test('limits each client behind a trusted proxy separately', async () => {
  const { getStatusForClient } = await createTestServer({
    maxRequestsPerMinute: 1,
    trustedProxies: ['127.0.0.1'],
  });
  await getStatusForClient('192.0.2.1');

  expect(await getStatusForClient('192.0.2.2')).toBe(204);
});

test('ignores the addresses that a client puts before the trusted proxy’s entry', async () => {
  const { getStatusForClient } = await createTestServer({
    maxRequestsPerMinute: 1,
    trustedProxies: ['127.0.0.1'],
  });
  await getStatusForClient('192.0.2.1');

  expect(await getStatusForClient('192.0.2.2, 192.0.2.1')).toBe(429);
});

test('ignores X-Forwarded-For without a trusted proxy', async () => {
  const { getStatusForClient } = await createTestServer({ maxRequestsPerMinute: 1 });
  await getStatusForClient('192.0.2.1');

  expect(await getStatusForClient('192.0.2.2')).toBe(429);
});
