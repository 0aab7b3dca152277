import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ChatReference } from '../../chat/chat';
import { useLayout } from '../../theme';
import { ChatsPane } from './ChatsPane';
import { EmptyDetailPane } from './EmptyDetailPane';

export function ChatsScreen() {
  const navigation = useNavigation();
  const { isSplit } = useLayout();

  const openChat = useCallback(
    ({ hostId, chatId }: ChatReference) => navigation.navigate('Chat', { hostId, chatId }),
    [navigation],
  );

  // In the split view the sidebar holds the list.
  return isSplit ? <EmptyDetailPane /> : <ChatsPane onOpenChat={openChat} />;
}
