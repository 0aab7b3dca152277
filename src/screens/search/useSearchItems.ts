import { getChatKey, type Chat } from '../../chat/chat';
import { filterChats } from '../../chat/chatList';
import { useChatSections } from '../../hooks/useChats';
import { useMessageSearch, type MessageSearchHit } from '../../hooks/useHostRequest';

export type SearchItem = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'chat'; chat: Chat }
  | { type: 'hit'; hit: MessageSearchHit; chat: Chat; hostName: string | undefined }
  | { type: 'skeleton' }
);

function createSection(title: string, items: SearchItem[]): SearchItem[] {
  return items.length === 0 ? [] : [{ type: 'heading', key: title, title }, ...items];
}

/** Filters the known chats at once, and adds message hits as the connected hosts answer. */
export function useSearchItems(query: string) {
  const sections = useChatSections();
  const messageSearch = useMessageSearch(query);
  if (query.trim() === '') return { items: [], unsearchedHosts: [], retry: messageSearch.retry };

  const chats = sections.flatMap(section => section.chats);
  const chatsByKey = new Map(chats.map(chat => [getChatKey(chat), chat]));
  const { hits = [], failedHostIds = [] } = messageSearch.data ?? {};

  function createHitItems(hit: MessageSearchHit): SearchItem[] {
    const chat = chatsByKey.get(getChatKey(hit));
    const host = sections.find(section => section.host.id === hit.hostId)?.host;
    const hostName = sections.length > 1 ? host?.name : undefined;
    return chat ? [{ type: 'hit', key: `${getChatKey(hit)}/${hit.seq}`, hit, chat, hostName }] : [];
  }

  const chatItems = filterChats(chats, query).map((chat): SearchItem => ({
    type: 'chat',
    key: getChatKey(chat),
    chat,
  }));
  const isAwaitingHits = messageSearch.isLoading && hits.length === 0;
  const messageItems: SearchItem[] = isAwaitingHits
    ? [{ type: 'skeleton', key: 'skeleton' }]
    : hits.flatMap(createHitItems);

  return {
    items: [...createSection('Chats', chatItems), ...createSection('Messages', messageItems)],
    unsearchedHosts: sections
      .filter(
        ({ host, connection }) =>
          connection.status !== 'connected' || failedHostIds.includes(host.id),
      )
      .map(({ host }) => host),
    retry: messageSearch.retry,
  };
}
