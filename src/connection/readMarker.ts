import type { Session } from '@porthole/protocol';
import { type ChatReference, getChatKey, isSameChat } from '../chat/chat';
import type { Lifecycle } from '../platform/platformServices';
import type { AppData } from '../storage/appData';
import type { ConnectionPool } from './connectionPool';
import type { OpenChatRegistry } from './openChatRegistry';
import type { SessionListSync } from './sessionListSync';

interface ReadMarkerOptions {
  lifecycle: Lifecycle;
  data: AppData;
  pool: ConnectionPool;
  sessionList: SessionListSync;
  openChats: OpenChatRegistry;
  reportError(error: unknown): void;
}

/** Tracks the chat on screen, and tells its host when the user has seen the end of a turn. */
export function createReadMarker(options: ReadMarkerOptions) {
  const { lifecycle, data, pool, sessionList, openChats, reportError } = options;
  let visibleChat: ChatReference | undefined;
  /** The session record that was last marked. Each change on the host makes a new record. */
  let markedSession: Session | undefined;

  function markVisibleChatRead(): void {
    if (!visibleChat || !lifecycle.isForeground()) return;
    const session = sessionList.findSession(visibleChat);
    const transcript = openChats.transcripts.getState()[getChatKey(visibleChat)];
    const isEndVisible = transcript?.status === 'live' && !transcript.hasNewerEvents;
    const link = pool.getOpenLink(visibleChat.hostId);
    if (!link || !isEndVisible || session?.state !== 'finished' || session === markedSession)
      return;

    markedSession = session;
    link.client.markSessionRead({ sessionId: session.id }).catch((error: unknown) => {
      markedSession = undefined;
      reportError(error);
    });
  }

  data.sessions.subscribe(markVisibleChatRead);
  openChats.transcripts.subscribe(markVisibleChatRead);

  return {
    markVisibleChatRead,
    getVisibleChat: () => visibleChat,
    isChatVisible: (chat: ChatReference) =>
      visibleChat !== undefined && isSameChat(visibleChat, chat),
    /** Counts `chat` as on screen until the returned function is called. */
    showChat({ hostId, chatId }: ChatReference): () => void {
      const chat = { hostId, chatId };
      visibleChat = chat;
      markVisibleChatRead();
      return () => {
        if (visibleChat === chat) visibleChat = undefined;
      };
    },
  };
}
export type ReadMarker = ReturnType<typeof createReadMarker>;
