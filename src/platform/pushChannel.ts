import type { NotificationConfig, PushPayload } from '@porthole/protocol';

export type NotificationPermission = 'allowed' | 'denied' | 'not_determined';

export type PushToken = Pick<NotificationConfig, 'platform' | 'token' | 'apnsEnvironment'>;

/** The platform's push service. It contacts no service before `registerDevice` or `getToken`. */
export interface PushChannel {
  getPermission(): Promise<NotificationPermission>;
  /** Asks for permission if needed and registers. Resolves to false when the user refuses; rejects when the service fails. */
  registerDevice(): Promise<boolean>;
  /** The current token. Call it only after `registerDevice` has succeeded on this device. */
  getToken(): Promise<PushToken>;
  /** Each `on…` method returns the function that removes `listener`. */
  onTokenChange(listener: (token: PushToken) => void): () => void;
  /** A push arrived in the foreground. The system shows nothing unless `showNotification` is called. */
  onMessage(listener: (payload: PushPayload) => void): () => void;
  /** The user tapped a notification. The tap that launched the app goes to the first listener. */
  onOpen(listener: (payload: PushPayload) => void): () => void;
  showNotification(payload: PushPayload): Promise<void>;
  clearNotification(chat: Pick<PushPayload, 'hostId' | 'chatId'>): Promise<void>;
}
