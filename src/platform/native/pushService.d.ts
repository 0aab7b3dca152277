import type { PushPayload } from '@porthole/protocol';
import type { PushToken } from '../pushChannel';

export interface PushServiceListener {
  /** A push arrived in the foreground, and the system showed nothing. */
  onMessage(payload: PushPayload): void;
  /** The service issued a token, which can equal the previous one. */
  onToken(token: PushToken): void;
  /** The user tapped a notification that launched the app. */
  onLaunchTap(payload: PushPayload): void;
}

/** APNs (pushService.ios.ts) or FCM (pushService.android.ts). */
export interface PushService {
  /** The only call that contacts the service. */
  requestToken(): Promise<PushToken>;
  showNotification(payload: PushPayload): Promise<void>;
}

export function createPushService(listener: PushServiceListener): PushService;
