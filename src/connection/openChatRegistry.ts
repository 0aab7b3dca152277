import type { SessionEvent } from '@porthole/protocol';
import { type ChatReference, getChatKey } from '../chat/chat';
import type { Transcript } from '../chat/transcript';
import { createListenerSet } from '../platform/listenerSet';
import { type AppData, CACHE_WRITE_DELAY_MS } from '../storage/appData';
import { DEMO_HOST } from '../storage/host';
import { createRecordStore, removeEntry, setEntry } from '../storage/recordStore';
import type { ConnectionPool } from './connectionPool';
import { OpenChat } from './openChat';
import type { SessionListSync } from './sessionListSync';

interface OpenChatRegistryOptions {
  data: AppData;
  pool: ConnectionPool;
  sessionList: SessionListSync;
  reportError(error: unknown): void;
}

interface Registration {
  chat: ChatReference;
  openChat: OpenChat;
  screenCount: number;
  /** Set while the cache lacks events that `openChat` holds. */
  writeTimer?: ReturnType<typeof setTimeout>;
}

/** Holds the chats that screens have open, and joins them to the cache and to their hosts' links. */
export function createOpenChatRegistry(options: OpenChatRegistryOptions) {
  const { data, pool, sessionList, reportError } = options;
  const transcripts = createRecordStore<Transcript>();
  /** Apart from `transcripts`, so that a delta renders nothing but the streaming text. */
  const partialTexts = createRecordStore<string>();
  const registrations = new Map<string, Registration>();
  const eventListeners = createListenerSet<SessionEvent[]>();

  async function saveEvents(registration: Registration): Promise<void> {
    if (registration.writeTimer === undefined) return;
    clearTimeout(registration.writeTimer);
    registration.writeTimer = undefined;
    const { chat, openChat } = registration;
    // Demo restarts at each launch, and a chat that was deleted or cleared must not come back.
    if (chat.hostId === DEMO_HOST.id || !sessionList.findSession(chat)) return;
    await data.messageCache.writeEvents(getChatKey(chat), openChat.log.events).catch(reportError);
  }

  async function loadChat({ chat, openChat }: Registration): Promise<void> {
    const cachedEvents = await data.messageCache.readEvents(getChatKey(chat)).catch(error => {
      reportError(error);
      return [];
    });
    if (findOpenChat(chat) === openChat) openChat.start(cachedEvents);
  }

  function registerChat(chat: ChatReference): Registration {
    const chatKey = getChatKey(chat);
    const isOpen = () => registrations.get(chatKey) === registration;
    const registration: Registration = {
      chat,
      screenCount: 0,
      openChat: new OpenChat({
        sessionId: chat.chatId,
        getClient: () => pool.getOpenLink(chat.hostId)?.client,
        onPartialTextChange: text => setEntry(partialTexts, chatKey, text),
        onTranscriptChange(transcript) {
          if (isOpen()) setEntry(transcripts, chatKey, transcript);
        },
        onEventsReceived(events) {
          if (!isOpen() || events.length === 0) return;
          registration.writeTimer ??= setTimeout(
            () => void saveEvents(registration),
            CACHE_WRITE_DELAY_MS,
          );
          eventListeners.emitValue(events);
        },
      }),
    };
    registrations.set(chatKey, registration);
    void loadChat(registration);
    return registration;
  }

  function releaseChat(registration: Registration): void {
    registration.screenCount -= 1;
    if (registration.screenCount > 0) return;
    const { chat, openChat } = registration;
    const chatKey = getChatKey(chat);
    registrations.delete(chatKey);
    openChat.unsubscribe();
    removeEntry(transcripts, chatKey);
    removeEntry(partialTexts, chatKey);
    void saveEvents(registration);
    if (!sessionList.findSession(chat)) return;
    const client = pool.getOpenLink(chat.hostId)?.client;
    client?.unsubscribeSession({ sessionId: chat.chatId }).catch(reportError);
  }

  function findOpenChat(chat: ChatReference): OpenChat | undefined {
    return registrations.get(getChatKey(chat))?.openChat;
  }

  function listOpenChats(hostId: string): OpenChat[] {
    return [...registrations.values()]
      .filter(({ chat }) => chat.hostId === hostId)
      .map(({ openChat }) => openChat);
  }

  pool.onLinkOpen(({ hostId }) => listOpenChats(hostId).forEach(chat => chat.subscribe()));
  pool.onStateChange(({ hostId, state }) => {
    if (state.status !== 'connected') listOpenChats(hostId).forEach(chat => chat.unsubscribe());
  });

  return {
    transcripts,
    partialTexts,
    findOpenChat,
    /** Opens `chat` until the returned function is called. */
    retainChat(chat: ChatReference): () => void {
      const registration = registrations.get(getChatKey(chat)) ?? registerChat(chat);
      registration.screenCount += 1;
      return () => releaseChat(registration);
    },
    async saveAll(): Promise<void> {
      await Promise.all([...registrations.values()].map(saveEvents));
    },
    onEventsReceived: eventListeners.addListener,
  };
}
export type OpenChatRegistry = ReturnType<typeof createOpenChatRegistry>;
