import { expect, test } from 'vitest';
import { startRelayProcess } from '../../dev/push/relayProcess';
import {
  ANDROID_REQUEST,
  IOS_REQUEST,
  postToRelay,
  SAMPLE_PAYLOAD,
  startHarnessForTest,
} from '../../dev/push/testFixtures';

test('exits with the cause when its configuration is invalid', async () => {
  await expect(startRelayProcess({ APNS_KEY_ID: 'TESTKEY001' })).rejects.toThrow(
    'exited with code 1: The relay cannot start.\nAPNS_KEY_FILE must be set',
  );
});

test('exits with the cause when its port is taken', async () => {
  const { relay } = await startHarnessForTest();

  await expect(startHarnessForTest({ RELAY_PORT: new URL(relay.url).port })).rejects.toThrow(
    'EADDRINUSE',
  );
});

test('finishes a push in progress before it exits on SIGTERM', async () => {
  const harness = await startHarnessForTest();
  const releaseResponses = harness.providers.holdResponses();
  const response = postToRelay(harness, IOS_REQUEST);
  await expect.poll(() => harness.providers.attempts).toHaveLength(1);

  const exitCode = harness.relay.stop();
  await expect.poll(harness.relay.getOutput).toContain('shutting down');
  releaseResponses();

  expect((await response).status).toBe(204);
  expect(await exitCode).toBe(0);
});

test('logs no token, title or text, whatever becomes of a request', async () => {
  const harness = await startHarnessForTest();
  for (const request of [IOS_REQUEST, ANDROID_REQUEST]) {
    await postToRelay(harness, request);
    await postToRelay(harness, JSON.stringify(request).slice(0, -1));
    await postToRelay(harness, { ...request, platform: SAMPLE_PAYLOAD.title });
    await fetch(`${harness.relay.url}/${request.token}`);
    harness.providers.unregisteredTokens.add(request.token);
    await postToRelay(harness, request);
  }

  await harness.relay.stop();

  const output = harness.relay.getOutput();
  expect(output).toContain('token_unregistered');
  for (const secret of [
    IOS_REQUEST.token,
    ANDROID_REQUEST.token,
    ...Object.values(SAMPLE_PAYLOAD),
  ]) {
    expect(output).not.toContain(secret);
  }
});
