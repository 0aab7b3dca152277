import { DeviceEventEmitter, NativeModules } from 'react-native';

/** notify-kit's `AuthorizationStatus` and `EventType`. Importing them would load it before the mock. */
export const AUTHORIZATION_STATUS = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };
export const EVENT_TYPE = { dismissed: 0, press: 1 };

export const SAMPLE_PAYLOAD = {
  hostId: 'host-1',
  chatId: 's7',
  title: 'fix login',
  text: 'Run migrations?',
};

/** Stands in for notify-kit's native module, so that its JavaScript and validators run unmocked. */
export const notifyKitModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
  getInitialNotification: jest.fn(),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  cancelDisplayedNotification: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
};
NativeModules.NotifeeApiModule = notifyKitModule;

export function setAuthorizationStatus(authorizationStatus: number): void {
  notifyKitModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifyKitModule.requestPermission.mockResolvedValue({ authorizationStatus });
}

export function resetNotifyKitModule(): void {
  jest.clearAllMocks();
  setAuthorizationStatus(AUTHORIZATION_STATUS.authorized);
  notifyKitModule.getInitialNotification.mockResolvedValue(null);
  notifyKitModule.createChannel.mockResolvedValue(undefined);
  notifyKitModule.displayNotification.mockResolvedValue(undefined);
}

/** `channel` is 'background' for an iOS tap that arrives before the app is active. */
export function emitNotificationEvent(
  type: number,
  notification: object,
  channel: 'foreground' | 'background' = 'foreground',
): void {
  const suffix = channel === 'background' ? '-background' : '';
  DeviceEventEmitter.emit(`app.notifee.notification-event${suffix}`, {
    type,
    detail: { notification },
  });
}
