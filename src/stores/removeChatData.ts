import { getChatKey } from '../chat/chat';
import type { AppData } from '../storage/appData';
import { removeEntries } from '../storage/recordStore';

/** Removes everything that the device holds for the chats that `shouldRemove` selects. */
export function removeChatData(
  data: AppData,
  shouldRemove: (chatKey: string) => boolean,
): Promise<void> {
  removeEntries(data.chatPreferences, shouldRemove);
  removeEntries(data.drafts, shouldRemove);
  removeEntries(data.outbox, (_messageId, message) => shouldRemove(getChatKey(message)));
  return data.messageCache.removeChats(shouldRemove);
}
