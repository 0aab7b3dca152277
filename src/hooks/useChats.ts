import { useMemo } from 'react';
import { useStore } from 'zustand';
import { type Chat, type ChatReference, getChatKey } from '../chat/chat';
import { getChat, sortChats } from '../chat/chatList';
import {
  type ConnectionState,
  INITIAL_CONNECTION_STATE,
  isOffline,
} from '../connection/connectionState';
import type { Host } from '../storage/host';
import { useAppStores } from './useApp';
import { useConnection, useHosts } from './useHosts';

export interface ChatSection {
  host: Host;
  connection: ConnectionState;
  chats: Chat[];
  /** True while the host's first list is on its way. */
  isLoading: boolean;
}

export function useChatSections(): ChatSection[] {
  const stores = useAppStores();
  const hosts = useHosts();
  const connections = useStore(stores.connections);
  const sessionsByHost = useStore(stores.sessions);
  const preferencesByChat = useStore(stores.chatPreferences);

  return useMemo(
    () =>
      hosts.map(host => {
        const connection = connections[host.id] ?? INITIAL_CONNECTION_STATE;
        const sessions = sessionsByHost[host.id];
        const chats = (sessions ?? []).map(session =>
          getChat({
            hostId: host.id,
            session,
            preferences: preferencesByChat[getChatKey({ hostId: host.id, chatId: session.id })],
            isOffline: isOffline(connection),
          }),
        );
        const isLoading = sessions === undefined && !isOffline(connection);
        return { host, connection, chats: sortChats(chats), isLoading };
      }),
    [hosts, connections, sessionsByHost, preferencesByChat],
  );
}

export function useChat(chat: ChatReference): Chat | undefined {
  const { hostId, chatId } = chat;
  const stores = useAppStores();
  const connection = useConnection(hostId);
  const preferences = useStore(stores.chatPreferences, byChat => byChat[getChatKey(chat)]);
  const session = useStore(stores.sessions, byHost =>
    byHost[hostId]?.find(({ id }) => id === chatId),
  );
  return session && getChat({ hostId, session, preferences, isOffline: isOffline(connection) });
}

/** The number of chats whose badge reads Needs input. */
export function useNeedsInputCount(): number {
  const stores = useAppStores();
  const connections = useStore(stores.connections);
  return useStore(
    stores.sessions,
    sessionsByHost =>
      Object.entries(connections)
        .filter(([, connection]) => !isOffline(connection))
        .flatMap(([hostId]) => sessionsByHost[hostId] ?? [])
        .filter(({ state }) => state === 'needs_input').length,
  );
}
