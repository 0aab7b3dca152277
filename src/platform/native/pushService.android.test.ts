import {
  notifyKitModule,
  resetNotifyKitModule,
  SAMPLE_PAYLOAD,
} from '../../../dev/native/notifyKitModule';
import { createNativePushChannel } from './nativePushChannel';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/messaging', () => ({
  getMessaging: jest.fn(),
  getToken: jest.fn(async () => 'fcm-token'),
  onMessage: jest.fn(),
  onTokenRefresh: jest.fn(),
  setBackgroundMessageHandler: jest.fn(),
}));

const firebaseApp = jest.requireMock('@react-native-firebase/app');
const messaging = jest.requireMock('@react-native-firebase/messaging');

function receiveBackgroundMessage(data: object): Promise<void> {
  const [, handleMessage] = messaging.setBackgroundMessageHandler.mock.lastCall;
  return handleMessage({ data });
}

function getShownNotification() {
  return notifyKitModule.displayNotification.mock.lastCall?.[0];
}

beforeEach(() => {
  resetNotifyKitModule();
  firebaseApp.getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
});

test('requests no FCM token before the user turns notifications on', async () => {
  await createNativePushChannel().getPermission();

  expect(messaging.getToken).not.toHaveBeenCalled();
});

test('returns the FCM token', async () => {
  const token = await createNativePushChannel().getToken();

  expect(token).toEqual({ platform: 'android', token: 'fcm-token' });
});

test('reports a rotated token', async () => {
  const channel = createNativePushChannel();
  const listener = jest.fn();
  channel.onTokenChange(listener);
  await channel.getToken();

  const [, handleToken] = messaging.onTokenRefresh.mock.lastCall;
  handleToken('rotated-token');

  expect(listener).toHaveBeenCalledWith({ platform: 'android', token: 'rotated-token' });
});

test('starts without using messaging in a build without Firebase', () => {
  firebaseApp.getApps.mockReturnValue([]);

  createNativePushChannel();

  expect(messaging.getMessaging).not.toHaveBeenCalled();
});

test('names the missing file when a build without Firebase registers', async () => {
  firebaseApp.getApps.mockReturnValue([]);

  await expect(createNativePushChannel().registerDevice()).rejects.toThrow('google-services.json');
});

test('passes a foreground push to the app without showing it', () => {
  const listener = jest.fn();
  createNativePushChannel().onMessage(listener);

  const [, handleMessage] = messaging.onMessage.mock.lastCall;
  handleMessage({ data: SAMPLE_PAYLOAD });

  expect(listener.mock.calls).toEqual([[SAMPLE_PAYLOAD]]);
  expect(getShownNotification()).toBeUndefined();
});

test("shows a background push under its chat's identifier", async () => {
  createNativePushChannel();

  await receiveBackgroundMessage(SAMPLE_PAYLOAD);

  expect(getShownNotification()).toMatchObject({
    id: 'chat-s7',
    title: 'fix login',
    body: 'Run migrations?',
    data: SAMPLE_PAYLOAD,
    android: { channelId: 'agents', pressAction: { launchActivity: 'default' } },
  });
});

test("escapes the agent's text, which Android renders as HTML", async () => {
  createNativePushChannel();

  await receiveBackgroundMessage({ ...SAMPLE_PAYLOAD, text: 'List<T> && x\n<b>y' });

  expect(getShownNotification().body).toBe('List&lt;T&gt; &amp;&amp; x<br>&lt;b&gt;y');
});

test('shows a push without text', async () => {
  createNativePushChannel();

  await receiveBackgroundMessage({ ...SAMPLE_PAYLOAD, text: '' });

  expect(getShownNotification()).toMatchObject({ title: 'fix login' });
});

test('ignores a background message that names no chat', async () => {
  createNativePushChannel();

  await receiveBackgroundMessage({ title: 'fix login' });

  expect(getShownNotification()).toBeUndefined();
});

test('opens the chat whose notification launched the app', async () => {
  notifyKitModule.getInitialNotification.mockResolvedValue({
    notification: { data: SAMPLE_PAYLOAD },
  });

  const payload = await new Promise(resolve => createNativePushChannel().onOpen(resolve));

  expect(payload).toEqual(SAMPLE_PAYLOAD);
});

test("clears the notification with its chat's identifier", async () => {
  await createNativePushChannel().clearNotification(SAMPLE_PAYLOAD);

  expect(notifyKitModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['chat-s7']);
});
