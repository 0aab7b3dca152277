import { getChatKey, type Chat } from '../../chat/chat';
import type { ChatSection } from '../../hooks/useChats';

export type ChatListItem = { key: string } & (
  { type: 'header' | 'skeleton' | 'empty'; section: ChatSection } | { type: 'chat'; chat: Chat }
);

function createSectionBody(section: ChatSection): ChatListItem[] {
  if (section.chats.length > 0) {
    return section.chats.map(chat => ({ type: 'chat', key: getChatKey(chat), chat }));
  }
  const { connection, isLoading } = section;
  const isFirstAttempt = connection.status === 'connecting' && !connection.isRetry;
  const type = isLoading || isFirstAttempt ? 'skeleton' : 'empty';
  return [{ type, key: `${type}:${section.host.id}`, section }];
}

/** Flattens the host sections for a virtualized list. */
export function createChatListItems(sections: ChatSection[]): ChatListItem[] {
  return sections.flatMap(section => [
    { type: 'header', key: `header:${section.host.id}`, section },
    ...createSectionBody(section),
  ]);
}
