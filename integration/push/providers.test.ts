import { describe, expect, test } from 'vitest';
import { createTestDirectory } from '../../dev/host/testFixtures';
import { createProviderCredentials } from '../../dev/push/providerCredentials';
import {
  ANDROID_REQUEST,
  IOS_REQUEST,
  postToRelay,
  SAMPLE_PAYLOAD,
  startHarnessForTest,
} from '../../dev/push/testFixtures';

const { hostId, chatId, title, text } = SAMPLE_PAYLOAD;

describe.each([IOS_REQUEST, ANDROID_REQUEST])('$platform', request => {
  test('fits the largest fields into the provider’s payload limit', async () => {
    const harness = await startHarnessForTest();
    const payload = {
      hostId: '\u0001'.repeat(200),
      chatId: 'c'.repeat(59),
      title: '🎯'.repeat(200),
      text: '🎯"\n'.repeat(2000),
    };

    const response = await postToRelay(harness, { ...request, payload });

    expect(response.status).toBe(204);
  });

  test('reports an unregistered token', async () => {
    const harness = await startHarnessForTest();
    harness.providers.unregisteredTokens.add(request.token);

    expect(await postToRelay(harness, request)).toMatchObject({
      status: 410,
      body: { code: 'token_unregistered' },
    });
  });

  test('reports an outage after one attempt', async () => {
    const harness = await startHarnessForTest();
    harness.providers.isUnavailable = true;

    const response = await postToRelay(harness, request);

    expect(response).toMatchObject({ status: 502, body: { code: 'provider_unavailable' } });
    expect(harness.providers.attempts).toHaveLength(1);
  });

  test('recovers from a dropped connection', async () => {
    const harness = await startHarnessForTest();
    const releaseResponses = harness.providers.holdResponses();
    const interruptedResponse = postToRelay(harness, request);
    await expect.poll(() => harness.providers.attempts).toHaveLength(1);

    Object.values(harness.servers).forEach(server => server.dropConnections());
    releaseResponses();

    expect((await interruptedResponse).status).toBe(502);
    expect((await postToRelay(harness, request)).status).toBe(204);
  });

  test('reports a key that the provider does not know', async () => {
    const { environment } = await createProviderCredentials(await createTestDirectory());
    const { NODE_EXTRA_CA_CERTS, ...otherKeys } = environment;
    const harness = await startHarnessForTest(otherKeys);

    expect(await postToRelay(harness, request)).toMatchObject({
      status: 422,
      body: { code: 'provider_rejected' },
    });
  });

  test('sends nothing to a provider with an untrusted certificate', async () => {
    const harness = await startHarnessForTest({ NODE_EXTRA_CA_CERTS: '' });

    expect((await postToRelay(harness, request)).status).toBe(502);
    expect(harness.providers.attempts).toEqual([]);
  });
});

describe('APNs', () => {
  test('receives an alert that replaces the chat’s older one', async () => {
    const harness = await startHarnessForTest();

    await postToRelay(harness, IOS_REQUEST);

    const [delivery] = harness.providers.deliveries;
    expect(delivery?.headers).toMatchObject({
      'apns-collapse-id': `chat-${chatId}`,
      'apns-priority': '10',
    });
    expect(JSON.parse(delivery?.body ?? '')).toEqual({
      aps: { alert: { title, body: text }, sound: 'default', 'thread-id': `chat-${chatId}` },
      hostId,
      chatId,
    });
  });

  test('receives each push in the environment that its device names', async () => {
    const harness = await startHarnessForTest();

    await postToRelay(harness, { ...IOS_REQUEST, apnsEnvironment: 'sandbox' });
    await postToRelay(harness, IOS_REQUEST);

    expect(harness.providers.deliveries).toMatchObject([
      { service: 'apns-sandbox' },
      { service: 'apns-production' },
    ]);
  });

  test('receives successive pushes on one connection', async () => {
    const harness = await startHarnessForTest();

    await postToRelay(harness, IOS_REQUEST);
    await postToRelay(harness, IOS_REQUEST);

    expect(harness.servers['apns-production'].getConnectionCount()).toBe(1);
  });

  test('has its reason for a refusal passed on', async () => {
    const harness = await startHarnessForTest({ APNS_BUNDLE_ID: 'test.other' });

    const { body } = await postToRelay(harness, IOS_REQUEST);

    expect(body).toEqual({
      code: 'provider_rejected',
      message: 'the ios provider failed with DeviceTokenNotForTopic',
    });
  });
});

describe('FCM', () => {
  test('receives a high-priority data message without a collapse key', async () => {
    const harness = await startHarnessForTest();

    await postToRelay(harness, ANDROID_REQUEST);

    expect(harness.providers.deliveries.map(({ body }) => JSON.parse(body))).toEqual([
      {
        message: {
          token: ANDROID_REQUEST.token,
          data: SAMPLE_PAYLOAD,
          android: { priority: 'HIGH', ttl: '86400s' },
        },
      },
    ]);
  });

  test('issues one access token for concurrent and later pushes', async () => {
    const harness = await startHarnessForTest();

    await Promise.all([
      postToRelay(harness, ANDROID_REQUEST),
      postToRelay(harness, ANDROID_REQUEST),
    ]);
    await postToRelay(harness, ANDROID_REQUEST);

    expect(harness.providers.deliveries).toHaveLength(3);
    expect(harness.providers.issuedAccessTokenCount).toBe(1);
  });
});
