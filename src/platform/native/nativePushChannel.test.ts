import {
  AUTHORIZATION_STATUS,
  emitNotificationEvent,
  EVENT_TYPE,
  resetNotifyKitModule,
  SAMPLE_PAYLOAD,
  setAuthorizationStatus,
} from '../../../dev/native/notifyKitModule';
import type { PushToken } from '../pushChannel';
import { createNativePushChannel } from './nativePushChannel';
import { createPushService } from './pushService';

jest.mock('./pushService', () => ({ createPushService: jest.fn() }));

const TOKEN: PushToken = { platform: 'android', token: 'token-1' };

function createChannel() {
  const requestToken = jest.fn(async () => TOKEN);
  jest.mocked(createPushService).mockReturnValue({ requestToken, showNotification: jest.fn() });
  const channel = createNativePushChannel();
  const serviceListener = jest.mocked(createPushService).mock.lastCall?.[0];
  return { channel, requestToken, serviceListener };
}

beforeEach(resetNotifyKitModule);
afterEach(() => jest.useRealTimers());

test.each([
  [AUTHORIZATION_STATUS.notDetermined, 'not_determined'],
  [AUTHORIZATION_STATUS.denied, 'denied'],
  [AUTHORIZATION_STATUS.authorized, 'allowed'],
  [AUTHORIZATION_STATUS.provisional, 'allowed'],
])('reports the authorization status %i as %s', async (status, expectedPermission) => {
  setAuthorizationStatus(status);

  expect(await createChannel().channel.getPermission()).toBe(expectedPermission);
});

test('registers with the service once the user allows notifications', async () => {
  const { channel, requestToken } = createChannel();

  expect(await channel.registerDevice()).toBe(true);
  expect(requestToken).toHaveBeenCalledTimes(1);
});

test('requests no token when the user refuses', async () => {
  const { channel, requestToken } = createChannel();
  setAuthorizationStatus(AUTHORIZATION_STATUS.denied);

  expect(await channel.registerDevice()).toBe(false);
  expect(requestToken).not.toHaveBeenCalled();
});

test('requests the token once for each launch', async () => {
  const { channel, requestToken } = createChannel();

  await channel.getToken();

  expect(await channel.getToken()).toEqual(TOKEN);
  expect(requestToken).toHaveBeenCalledTimes(1);
});

test('rejects when the service never answers', async () => {
  jest.useFakeTimers();
  const { channel, requestToken } = createChannel();
  requestToken.mockReturnValue(new Promise(() => {}));

  const token = channel.getToken();
  jest.runOnlyPendingTimers();

  await expect(token).rejects.toThrow('did not answer');
});

test('requests the token again after a failure', async () => {
  const { channel, requestToken } = createChannel();
  requestToken.mockRejectedValueOnce(new Error('offline'));
  await expect(channel.getToken()).rejects.toThrow('offline');

  expect(await channel.getToken()).toEqual(TOKEN);
});

test('reports a token only when it differs from the current one', async () => {
  const { channel, serviceListener } = createChannel();
  const listener = jest.fn();
  channel.onTokenChange(listener);
  await channel.getToken();
  const rotatedToken = { ...TOKEN, token: 'token-2' };

  serviceListener?.onToken(TOKEN);
  serviceListener?.onToken(rotatedToken);

  expect(listener.mock.calls).toEqual([[rotatedToken]]);
});

test('keeps a tap for the first listener', () => {
  const { channel } = createChannel();
  const listener = jest.fn();
  emitNotificationEvent(EVENT_TYPE.press, { data: SAMPLE_PAYLOAD });

  channel.onOpen(listener);

  expect(listener.mock.calls).toEqual([[SAMPLE_PAYLOAD]]);
});

test.each([
  ['a dismissal', EVENT_TYPE.dismissed, SAMPLE_PAYLOAD],
  ['a tap on a notification that names no chat', EVENT_TYPE.press, {}],
])('opens nothing for %s', (_description, eventType, data) => {
  const listener = jest.fn();
  createChannel().channel.onOpen(listener);

  emitNotificationEvent(eventType, { data });

  expect(listener).not.toHaveBeenCalled();
});
