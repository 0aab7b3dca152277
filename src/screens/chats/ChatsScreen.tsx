import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import type { ChatReference } from '../../chat/chat';
import { useLayout } from '../../theme';
import type { ChatListItem } from './chatListItems';
import { ChatsPane } from './ChatsPane';
import { EmptyDetailPane } from './EmptyDetailPane';

export function ChatsScreen() {
  const navigation = useNavigation();
  const { isSplit } = useLayout();
  const listRef = useRef<FlashListRef<ChatListItem>>(null);
  useScrollToTop(listRef);

  const openChat = useCallback(
    ({ hostId, chatId }: ChatReference) => navigation.navigate('Chat', { hostId, chatId }),
    [navigation],
  );

  // In the split view the sidebar holds the list.
  return isSplit ? <EmptyDetailPane /> : <ChatsPane listRef={listRef} onOpenChat={openChat} />;
}
