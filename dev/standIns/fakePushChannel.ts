import type { PushPayload } from '@porthole/protocol';
import { createListenerSet } from '../../src/platform/listenerSet';
import type {
  NotificationPermission,
  PushChannel,
  PushToken,
} from '../../src/platform/pushChannel';

export interface FakePushChannel extends PushChannel {
  permission: NotificationPermission;
  /** What `registerDevice` does: the user allows, the user refuses, or the service fails. */
  registrationOutcome: 'allowed' | 'denied' | 'failed';
  /** The number of calls that would have contacted the push service. */
  serviceCallCount: number;
  token: PushToken;
  /** The notifications on display, oldest first. */
  shownNotifications: PushPayload[];
  onShownNotificationsChange(listener: (payloads: PushPayload[]) => void): () => void;
  /** Delivers a push to the app in the foreground. */
  emitMessage(payload: PushPayload): void;
  /** Taps a notification. Before the app starts, this is the tap that launches it. */
  emitOpen(payload: PushPayload): void;
  rotateToken(token: string): void;
}

export function createFakePushChannel(): FakePushChannel {
  const tokenListeners = createListenerSet<PushToken>();
  const messageListeners = createListenerSet<PushPayload>();
  const openListeners = createListenerSet<PushPayload>({ shouldBuffer: true });
  const displayListeners = createListenerSet<PushPayload[]>();

  function replaceNotification(chatId: string, replacements: PushPayload[]): void {
    const others = channel.shownNotifications.filter(payload => payload.chatId !== chatId);
    channel.shownNotifications = [...others, ...replacements];
    displayListeners.emitValue(channel.shownNotifications);
  }

  const channel: FakePushChannel = {
    permission: 'not_determined',
    registrationOutcome: 'allowed',
    serviceCallCount: 0,
    token: { platform: 'ios', token: 'f4ce'.repeat(16) },
    shownNotifications: [],
    getPermission: async () => channel.permission,
    async registerDevice() {
      channel.serviceCallCount += 1;
      if (channel.registrationOutcome === 'failed') throw new Error('the registration failed');
      channel.permission = channel.registrationOutcome;
      return channel.permission === 'allowed';
    },
    async getToken() {
      channel.serviceCallCount += 1;
      return channel.token;
    },
    onTokenChange: tokenListeners.addListener,
    onMessage: messageListeners.addListener,
    onOpen: openListeners.addListener,
    onShownNotificationsChange: displayListeners.addListener,
    showNotification: async payload => replaceNotification(payload.chatId, [payload]),
    clearNotification: async ({ chatId }) => replaceNotification(chatId, []),
    emitMessage: messageListeners.emitValue,
    emitOpen: openListeners.emitValue,
    rotateToken(token) {
      channel.token = { ...channel.token, token };
      tokenListeners.emitValue(channel.token);
    },
  };
  return channel;
}
