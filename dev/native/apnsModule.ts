import { DeviceEventEmitter, NativeModules } from 'react-native';

/** Stands in for the native module of push-notification-ios. */
export const apnsModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestPermissions: jest.fn(async () => ({})),
};
NativeModules.RNCPushNotificationIOS = apnsModule;

/** Makes the next registration with APNs end in the native event `eventName`. */
export function answerNextRegistration(eventName: string, eventBody: object): void {
  apnsModule.requestPermissions.mockImplementationOnce(async () => {
    DeviceEventEmitter.emit(eventName, eventBody);
    return {};
  });
}
