import {
  type NotificationConfig,
  parseJsonLine,
  type PushPayload,
  RELAY_PUSH_PATH,
  type RelayRequest,
} from '@porthole/protocol';
import { onTestFinished } from 'vitest';
import { type PushHarness, startPushHarness } from './pushHarness';

export const SAMPLE_PAYLOAD: PushPayload = {
  hostId: 'host-1',
  chatId: '5b0f6c1e-7a52-4c0e-9d3b-2f8e4a6d1c90',
  title: 'Fix login redirect',
  text: 'Run npm test?',
};

export const IOS_REQUEST = {
  platform: 'ios',
  token: 'a1b2'.repeat(16),
  payload: SAMPLE_PAYLOAD,
} satisfies RelayRequest;
export const ANDROID_REQUEST = {
  platform: 'android',
  token: 'installation:APA91b-sample_token',
  payload: SAMPLE_PAYLOAD,
} satisfies RelayRequest;

export function createRegistration(fields: Partial<NotificationConfig> = {}): NotificationConfig {
  return {
    deviceId: 'phone',
    hostId: SAMPLE_PAYLOAD.hostId,
    platform: 'ios',
    token: IOS_REQUEST.token,
    relayUrl: 'https://relay.test',
    mutedSessionIds: [],
    ...fields,
  };
}

/** Starts a harness that stops when the current test ends. */
export async function startHarnessForTest(
  environment?: Record<string, string>,
): Promise<PushHarness> {
  const harness = await startPushHarness(environment);
  onTestFinished(() => harness.stop());
  return harness;
}

/** Posts `body` as JSON, or as it is when it is a string. */
export async function postToRelay(
  { relay }: PushHarness,
  body: unknown,
  headers: Record<string, string> = {},
) {
  const response = await fetch(relay.url + RELAY_PUSH_PATH, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return {
    status: response.status,
    headers: response.headers,
    body: parseJsonLine(await response.text()),
  };
}
