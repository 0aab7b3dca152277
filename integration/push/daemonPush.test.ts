import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { sendPrompt, startHostWithSession } from '../../dev/host/testFixtures';
import {
  ANDROID_REQUEST,
  createRegistration,
  IOS_REQUEST,
  startHarnessForTest,
} from '../../dev/push/testFixtures';
import { checkRelays } from '../../host/src/cli/doctorRelayCheck';

/** Starts the real daemon and the real relay, with one iPhone registered. */
async function startRegisteredHost(relayEnvironment?: Record<string, string>) {
  const harness = await startHarnessForTest(relayEnvironment);
  const daemon = await startHostWithSession();
  const registration = createRegistration({ relayUrl: harness.relay.url });
  await daemon.client.setNotificationConfig(registration);
  return {
    ...daemon,
    ...harness,
    registration,
    listTexts: () => harness.providers.deliveries.map(({ payload }) => payload.text),
    readLog: () => readFile(daemon.host.logPath, 'utf8'),
  };
}

test('pushes to an iPhone and an Android tablet', async () => {
  const { client, sessionId, registration, providers } = await startRegisteredHost();
  await client.setNotificationConfig({
    ...registration,
    deviceId: 'tablet',
    platform: 'android',
    token: ANDROID_REQUEST.token,
  });

  await sendPrompt(client, sessionId, 'test:echo Done');

  await expect
    .poll(() => providers.deliveries.map(({ service }) => service).sort())
    .toEqual(['apns-production', 'fcm']);
});

test('cuts 10 KB of emoji at a character boundary', async () => {
  const { client, sessionId, listTexts } = await startRegisteredHost();

  await sendPrompt(client, sessionId, `test:echo ${'👩‍👩‍👧‍👦'.repeat(400)}`);

  await expect.poll(listTexts).toEqual([expect.stringMatching(/^(👩‍👩‍👧‍👦){100,}…$/u)]);
});

test('keeps a registration across a restart', async () => {
  const { host, sessionId, listTexts } = await startRegisteredHost();
  await host.killDaemon();

  await sendPrompt((await host.connect()).client, sessionId, 'test:echo Done');

  await expect.poll(listTexts).toEqual(['Done']);
});

test('drops a token that the provider reports as unregistered', async () => {
  const { host, client, sessionId, providers } = await startRegisteredHost();
  providers.unregisteredTokens.add(IOS_REQUEST.token);

  await sendPrompt(client, sessionId, 'test:echo Done');

  await expect.poll(() => checkRelays(host)).toMatchObject([{ detail: 'No device is registered' }]);
});

test('delivers a push once the provider is back', async () => {
  const { client, sessionId, providers, listTexts } = await startRegisteredHost();
  providers.isUnavailable = true;
  await sendPrompt(client, sessionId, 'test:echo Done');
  await expect.poll(() => providers.attempts).not.toEqual([]);

  providers.isUnavailable = false;

  await expect.poll(listTexts).toEqual(['Done']);
});

test('runs further turns while a push is unanswered', async () => {
  const { client, sessionId, providers, listTexts } = await startRegisteredHost();
  const releaseResponses = providers.holdResponses();
  await sendPrompt(client, sessionId, 'test:echo Done');

  await sendPrompt(client, sessionId, 'test:approve npm test', 'needs_input');

  expect(listTexts()).toEqual([]);
  releaseResponses();
});

test('finishes a turn and logs the cause while the relay is down', async () => {
  const { client, sessionId, relay, readLog } = await startRegisteredHost();
  await relay.stop();

  await sendPrompt(client, sessionId, 'test:echo Done');

  await expect.poll(readLog).toContain('a push to device phone failed (unavailable): ECONNREFUSED');
});

test('doctor passes a relay that serves the registered devices', async () => {
  const { host, relay } = await startRegisteredHost();

  expect(await checkRelays(host)).toEqual([
    { name: 'Push relay', status: 'passed', detail: relay.url },
  ]);
});

test('doctor says how to start a relay that is down', async () => {
  const { host, relay } = await startRegisteredHost();
  await relay.stop();

  expect(await checkRelays(host)).toMatchObject([
    { status: 'failed', remedy: expect.stringContaining('npm start -w relay') },
  ]);
});

test('doctor names the key that a relay lacks for a registered device', async () => {
  const { host, client, registration } = await startRegisteredHost({
    FCM_SERVICE_ACCOUNT_FILE: '',
    FCM_URL: '',
    FCM_TOKEN_URL: '',
  });
  await client.setNotificationConfig({ ...registration, platform: 'android' });

  expect(await checkRelays(host)).toMatchObject([
    { status: 'failed', detail: expect.stringContaining('has no Firebase key') },
  ]);
});
