import { answerNextRegistration, apnsModule } from '../../../dev/native/apnsModule';
import {
  emitNotificationEvent,
  EVENT_TYPE,
  notifyKitModule,
  resetNotifyKitModule,
  SAMPLE_PAYLOAD,
} from '../../../dev/native/notifyKitModule';
import { DeviceEventEmitter, Settings } from 'react-native';
import { createNativePushChannel } from './nativePushChannel';

jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { get: jest.fn() } }));

const { hostId, chatId, title, text } = SAMPLE_PAYLOAD;

beforeEach(resetNotifyKitModule);

test('does not register with APNs before the user turns notifications on', async () => {
  await createNativePushChannel().getPermission();

  expect(apnsModule.requestPermissions).not.toHaveBeenCalled();
});

test.each(['sandbox', 'production'])(
  "returns the device token with the build's %s environment",
  async apnsEnvironment => {
    jest.mocked(Settings.get).mockReturnValue(apnsEnvironment);
    answerNextRegistration('remoteNotificationsRegistered', { deviceToken: 'a1b2' });

    const token = await createNativePushChannel().getToken();

    expect(token).toEqual({ platform: 'ios', token: 'a1b2', apnsEnvironment });
  },
);

test('rejects when APNs refuses the registration', async () => {
  answerNextRegistration('remoteNotificationRegistrationError', { message: 'no entitlement' });

  await expect(createNativePushChannel().registerDevice()).rejects.toThrow('no entitlement');
});

test('passes a foreground push to the app without showing it', () => {
  const listener = jest.fn();
  createNativePushChannel().onMessage(listener);

  DeviceEventEmitter.emit('remoteNotificationReceived', {
    remote: true,
    aps: { alert: { title, body: text }, sound: 'default' },
    hostId,
    chatId,
  });

  expect(listener.mock.calls).toEqual([[SAMPLE_PAYLOAD]]);
  expect(notifyKitModule.displayNotification).not.toHaveBeenCalled();
});

test('opens the chat of a remote notification whose tap launched the app', () => {
  const channel = createNativePushChannel();
  const listener = jest.fn();
  const notification = { title, body: text, data: { hostId, chatId } };
  emitNotificationEvent(EVENT_TYPE.press, notification, 'background');

  channel.onOpen(listener);

  expect(listener.mock.calls).toEqual([[SAMPLE_PAYLOAD]]);
});

test("shows a notification under its chat's identifier", async () => {
  await createNativePushChannel().showNotification(SAMPLE_PAYLOAD);

  expect(notifyKitModule.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'chat-s7',
    title,
    body: text,
    data: { hostId, chatId },
  });
});

test("clears the notification with its chat's identifier", async () => {
  await createNativePushChannel().clearNotification(SAMPLE_PAYLOAD);

  expect(notifyKitModule.cancelDisplayedNotification).toHaveBeenCalledWith('chat-s7');
});
