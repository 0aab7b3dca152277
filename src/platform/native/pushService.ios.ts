import { getNotificationId } from '@porthole/protocol';
import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Settings } from 'react-native';
import notifee from 'react-native-notify-kit';
import { z } from 'zod';
import type { PushToken } from '../pushChannel';
import { parseNotification } from './notificationPayload';
import type { PushService, PushServiceListener } from './pushService';

const alertSchema = z.object({ title: z.string(), body: z.string() });

function createToken(token: string): PushToken {
  // AppDelegate.swift reads this from the provisioning profile. `__DEV__` would be wrong for a
  // release build that is signed for development.
  const isSandbox = Settings.get('apnsEnvironment') === 'sandbox';
  return { platform: 'ios', token, apnsEnvironment: isSandbox ? 'sandbox' : 'production' };
}

/**
 * The system shows pushes that arrive in the background. notify-kit queues a launch tap and
 * reports it as an ordinary event, so `onLaunchTap` is not needed.
 */
export function createPushService(listener: PushServiceListener): PushService {
  const pendingRequests: { resolve(token: PushToken): void; reject(error: Error): void }[] = [];

  PushNotificationIOS.addEventListener('register', deviceToken => {
    const token = createToken(deviceToken);
    listener.onToken(token);
    pendingRequests.splice(0).forEach(({ resolve }) => resolve(token));
  });
  PushNotificationIOS.addEventListener('registrationError', ({ message }) => {
    pendingRequests.splice(0).forEach(({ reject }) => reject(new Error(message)));
  });
  PushNotificationIOS.addEventListener('notification', push => {
    const alert = alertSchema.safeParse(push.getAlert()).data;
    const payload = parseNotification({ ...alert, data: push.getData() });
    if (payload) listener.onMessage(payload);
  });

  return {
    requestToken: () =>
      new Promise((resolve, reject) => {
        pendingRequests.push({ resolve, reject });
        // The library's only way to register with APNs. It shows no dialog once the user has answered.
        PushNotificationIOS.requestPermissions({ alert: true, sound: true }).catch(reject);
      }),

    async showNotification(payload) {
      const id = getNotificationId(payload);
      await notifee.displayNotification({
        id,
        title: payload.title,
        body: payload.text,
        data: payload,
        ios: { sound: 'default', threadId: id },
      });
    },
  };
}
