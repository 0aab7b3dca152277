import { parsePairingLink, type PushPayload } from '@porthole/protocol';
import { createStore } from 'zustand/vanilla';
import { type ChatReference, getChatKey } from '../chat/chat';
import { UserFacingError } from '../connection/describeError';
import type { ReadMarker } from '../connection/readMarker';
import type { SessionListSync } from '../connection/sessionListSync';
import type { PushChannel } from '../platform/pushChannel';
import type { AppData } from '../storage/appData';
import type { NavigationIntent } from './navigationIntent';

interface NotificationRouterOptions {
  pushChannel: PushChannel;
  data: AppData;
  sessionList: SessionListSync;
  readMarker: ReadMarker;
  reportError(error: unknown): void;
}

/** Decides which pushes are shown or cleared, and where a tap or a link leads. */
export function createNotificationRouter(options: NotificationRouterOptions) {
  const { pushChannel, data, sessionList, readMarker, reportError } = options;
  const navigation = createStore<{ intent?: NavigationIntent }>(() => ({}));
  let lastTap: PushPayload | undefined;

  const isEnabled = (hostId: string) => data.hosts.getState()[hostId]?.notificationsEnabled;

  function receivePush(payload: PushPayload): void {
    const isMuted = data.chatPreferences.getState()[getChatKey(payload)]?.isMuted;
    if (!isEnabled(payload.hostId) || isMuted || readMarker.isChatVisible(payload)) return;
    pushChannel.showNotification(payload).catch(reportError);
  }

  function clearNotification({ hostId, chatId }: ChatReference): void {
    if (isEnabled(hostId)) pushChannel.clearNotification({ hostId, chatId }).catch(reportError);
  }

  async function routeTap(payload: PushPayload): Promise<void> {
    lastTap = payload;
    const chat = { hostId: payload.hostId, chatId: payload.chatId };
    if (!sessionList.findSession(chat)) await sessionList.refreshSessions(chat.hostId);
    if (lastTap !== payload) return;
    navigation.setState({
      intent: sessionList.findSession(chat) ? { screen: 'chat', chat } : { screen: 'chats' },
    });
  }

  function routeLink(link: string): void {
    const pairing = parsePairingLink(link);
    if (pairing) return navigation.setState({ intent: { screen: 'host_editor', pairing } });
    reportError(
      new UserFacingError('That link is not valid. Run “porthole pair” and scan its code again.'),
    );
  }

  sessionList.onSessionRemoved(clearNotification);
  sessionList.onSessionStateChange(({ chat, session }) => {
    if (session.state === 'working' || session.state === 'idle') clearNotification(chat);
  });

  return { navigation, receivePush, clearNotification, routeTap, routeLink };
}
