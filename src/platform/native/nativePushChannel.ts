import { getNotificationId, type PushPayload } from '@porthole/protocol';
import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { createListenerSet } from '../listenerSet';
import type { NotificationPermission, PushChannel, PushToken } from '../pushChannel';
import { parseNotification } from './notificationPayload';
import { createPushService } from './pushService';

/** APNs never answers while the device is offline. */
const TOKEN_TIMEOUT_MS = 15_000;

function parsePermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'not_determined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'allowed';
}

export function createNativePushChannel(): PushChannel {
  const messages = createListenerSet<PushPayload>();
  const taps = createListenerSet<PushPayload>({ shouldBuffer: true });
  const tokenChanges = createListenerSet<PushToken>();
  /** Kept in memory only: both services expect a new request at each launch. */
  let currentToken: PushToken | undefined;

  function handleToken(token: PushToken): void {
    const hasChanged = currentToken !== undefined && currentToken.token !== token.token;
    currentToken = token;
    if (hasChanged) tokenChanges.emitValue(token);
  }

  function handleNotificationEvent({ type, detail }: Event): void {
    const payload = parseNotification(detail.notification);
    if (type === EventType.PRESS && payload) taps.emitValue(payload);
  }

  // The background handler comes first, since the next notify-kit call delivers the queued events.
  notifee.onBackgroundEvent(async event => handleNotificationEvent(event));
  notifee.onForegroundEvent(handleNotificationEvent);
  const pushService = createPushService({
    onMessage: messages.emitValue,
    onLaunchTap: taps.emitValue,
    onToken: handleToken,
  });

  function requestTokenWithTimeout(): Promise<PushToken> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error('the push service did not answer. Check the internet connection.')),
        TOKEN_TIMEOUT_MS,
      );
      void pushService
        .requestToken()
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }

  async function getToken(): Promise<PushToken> {
    currentToken ??= await requestTokenWithTimeout();
    return currentToken;
  }

  async function registerDevice(): Promise<boolean> {
    const settings = await notifee.requestPermission({ badge: false, carPlay: false });
    if (parsePermission(settings) !== 'allowed') return false;
    await getToken();
    return true;
  }

  return {
    getPermission: async () => parsePermission(await notifee.getNotificationSettings()),
    registerDevice,
    getToken,
    onTokenChange: tokenChanges.addListener,
    onMessage: messages.addListener,
    onOpen: taps.addListener,
    showNotification: pushService.showNotification,
    clearNotification: chat => notifee.cancelDisplayedNotification(getNotificationId(chat)),
  };
}
