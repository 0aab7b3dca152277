import { pushPayloadSchema, type PushPayload } from '@porthole/protocol';
import type { Notification } from 'react-native-notify-kit';

/**
 * A local notification holds the whole payload in `data`; an APNs alert holds only the ids there.
 * Returns `undefined` for a notification that names no chat.
 */
export function parseNotification(notification: Notification = {}): PushPayload | undefined {
  const { title, body, data } = notification;
  return pushPayloadSchema.safeParse({ title, text: body, ...data }).data;
}
