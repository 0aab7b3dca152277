import { type ChatReference, getChatKey, isChatKeyOfHost } from '../chat/chat';
import type { SessionListSync } from '../connection/sessionListSync';
import type { AppData } from '../storage/appData';
import { DEMO_HOST } from '../storage/host';
import { createRecordStore, removeEntries, setEntry, updateEntry } from '../storage/recordStore';

/** The outbox messages and the draft of a chat that was deleted elsewhere. */
export interface UnsentContent {
  chatKey: string;
  hostId: string;
  /** The messages in order and then the draft, with a blank line between them. */
  text: string;
  imageCount: number;
  /** The user closed the notice without deciding. It returns at the next launch. */
  isDismissed: boolean;
}

interface DeletedChatsOptions {
  data: AppData;
  sessionList: SessionListSync;
  reportError(error: unknown): void;
}

/** Removes the device's data of deleted chats. Unsent content stays stored until the user discards it. */
export function createDeletedChats({ data, sessionList, reportError }: DeletedChatsOptions) {
  /** By chat key. */
  const unsentContents = createRecordStore<UnsentContent>();
  /** The chats that the user is deleting on this device, whose unsent content needs no notice. */
  const deletingChatKeys = new Set<string>();

  const listOutboxMessages = () => Object.values(data.outbox.getState());

  function removeChatData(shouldRemove: (chatKey: string) => boolean): Promise<void> {
    removeEntries(unsentContents, shouldRemove);
    removeEntries(data.drafts, shouldRemove);
    removeEntries(data.outbox, (_messageId, message) => shouldRemove(getChatKey(message)));
    removeEntries(data.chatPreferences, shouldRemove);
    return data.messageCache.removeChats(shouldRemove);
  }

  function removeChat(chatKey: string): void {
    removeChatData(otherKey => otherKey === chatKey).catch(reportError);
  }

  function findUnsentContent(hostId: string, chatKey: string): UnsentContent | undefined {
    const messages = listOutboxMessages().filter(message => getChatKey(message) === chatKey);
    const draft = data.drafts.getState()[chatKey];
    const parts = draft ? [...messages, draft] : messages;
    const text = parts
      .map(part => part.text)
      .filter(partText => partText.trim() !== '')
      .join('\n\n');
    const imageCount = parts.flatMap(part => part.attachments).length;
    if (text === '' && imageCount === 0) return undefined;

    const isDismissed = unsentContents.getState()[chatKey]?.isDismissed ?? false;
    return { chatKey, hostId, text, imageCount, isDismissed };
  }

  function handleDeletedChat(hostId: string, chatKey: string): void {
    // Demo loses its new chats at each launch, which is not a deletion to report.
    const needsNotice = hostId !== DEMO_HOST.id && !deletingChatKeys.has(chatKey);
    const unsentContent = needsNotice ? findUnsentContent(hostId, chatKey) : undefined;
    if (unsentContent) setEntry(unsentContents, chatKey, unsentContent);
    else removeChat(chatKey);
  }

  function listStoredChatKeys(hostId: string): string[] {
    const chatKeys = new Set([
      ...Object.keys(data.chatPreferences.getState()),
      ...Object.keys(data.drafts.getState()),
      ...Object.keys(data.messageIndex.getState()),
      ...listOutboxMessages().map(getChatKey),
    ]);
    return [...chatKeys].filter(chatKey => isChatKeyOfHost(chatKey, hostId));
  }

  sessionList.onSessionRemoved(chat => handleDeletedChat(chat.hostId, getChatKey(chat)));

  sessionList.onSessionsListed(({ hostId, sessions }) => {
    const listedKeys = new Set(sessions.map(({ id }) => getChatKey({ hostId, chatId: id })));
    // A chat returns when the host's address led to another account for a while.
    removeEntries(unsentContents, chatKey => listedKeys.has(chatKey));
    listStoredChatKeys(hostId)
      .filter(chatKey => !listedKeys.has(chatKey))
      .forEach(chatKey => handleDeletedChat(hostId, chatKey));
  });

  return {
    unsentContents,
    removeChatData,
    /** Runs `deleteSession`, and then removes `chat` together with its unsent content. */
    async deleteChat(chat: ChatReference, deleteSession: () => Promise<unknown>): Promise<void> {
      deletingChatKeys.add(getChatKey(chat));
      try {
        await deleteSession();
        sessionList.removeSession(chat);
      } finally {
        deletingChatKeys.delete(getChatKey(chat));
      }
    },
    dismissUnsentContent(chatKey: string): void {
      updateEntry(unsentContents, chatKey, { isDismissed: true });
    },
    discardUnsentContent: removeChat,
  };
}
