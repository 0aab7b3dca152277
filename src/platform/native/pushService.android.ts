import { getNotificationId, pushPayloadSchema, type PushPayload } from '@porthole/protocol';
import { getApps } from '@react-native-firebase/app';
import {
  getMessaging,
  getToken,
  onMessage,
  onTokenRefresh,
  setBackgroundMessageHandler,
} from '@react-native-firebase/messaging';
import notifee, { AndroidImportance, AndroidStyle } from 'react-native-notify-kit';
import type { PushToken } from '../pushChannel';
import { parseNotification } from './notificationPayload';
import type { PushService, PushServiceListener } from './pushService';

const CHANNEL = {
  id: 'agents',
  name: 'Agents',
  description: 'An agent needs your input, has finished or has failed.',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** False in a build without google-services.json, where `getMessaging` throws. */
function isFirebaseConfigured(): boolean {
  return getApps().length > 0;
}

/** notify-kit renders text as HTML on Android, which would drop `<T>` and line breaks. */
function formatAsHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

async function showNotification(payload: PushPayload): Promise<void> {
  const body = formatAsHtml(payload.text);
  await notifee.displayNotification({
    id: getNotificationId(payload),
    title: formatAsHtml(payload.title),
    body,
    data: payload,
    android: {
      channelId: await notifee.createChannel(CHANNEL),
      // Android 7 has no channels.
      importance: CHANNEL.importance,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      // notify-kit rejects an expandable style without text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
  });
}

async function requestToken(): Promise<PushToken> {
  if (!isFirebaseConfigured()) {
    throw new Error('this build has no Firebase configuration (google-services.json).');
  }
  return { platform: 'android', token: await getToken(getMessaging()) };
}

function addFirebaseListeners(listener: PushServiceListener): void {
  const messaging = getMessaging();
  onTokenRefresh(messaging, token => listener.onToken({ platform: 'android', token }));
  onMessage(messaging, ({ data }) => {
    const payload = pushPayloadSchema.safeParse(data).data;
    if (payload) listener.onMessage(payload);
  });
  // The system shows nothing for a data-only message.
  setBackgroundMessageHandler(messaging, async ({ data }) => {
    const payload = pushPayloadSchema.safeParse(data).data;
    if (payload) await showNotification(payload);
  });
}

/** firebase.json turns automatic registration off, so the listeners contact no service. */
export function createPushService(listener: PushServiceListener): PushService {
  if (isFirebaseConfigured()) addFirebaseListeners(listener);

  void notifee.getInitialNotification().then(launchTap => {
    const payload = parseNotification(launchTap?.notification);
    if (payload) listener.onLaunchTap(payload);
  });

  return { requestToken, showNotification };
}
