import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type Ref } from 'react';
import { RefreshControl } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { isSameChat, type ChatReference } from '../../chat/chat';
import { useActions, useServices } from '../../hooks/useApp';
import { useChatSections } from '../../hooks/useChats';
import { useNow } from '../../hooks/useNow';
import { SPACING, useHeaderHeight, useTabBarInset, useTheme } from '../../theme';
import { createChatListItems, type ChatListItem } from './chatListItems';
import { ChatListSkeleton } from './ChatListSkeleton';
import { EmptySection } from './EmptySection';
import { HostHeader } from './HostHeader';
import { SwipeableChatRow } from './SwipeableChatRow';

const CLOCK_INTERVAL_MS = 20_000;

export interface ChatListProps {
  listRef?: Ref<FlashListRef<ChatListItem>>;
  isInSidebar?: boolean;
  selectedChat?: ChatReference;
  onOpenChat(chat: ChatReference): void;
}

export function ChatList({
  listRef,
  isInSidebar = false,
  selectedChat,
  onOpenChat,
}: ChatListProps) {
  const { colors } = useTheme();
  const sections = useChatSections();
  const { refreshChats } = useActions();
  const { triggerHaptic } = useServices();
  const now = useNow(CLOCK_INTERVAL_MS);
  const headerHeight = useHeaderHeight();
  const tabBarInset = useTabBarInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const openRowRef = useRef<SwipeableMethods>(undefined);
  const items = useMemo(() => createChatListItems(sections), [sections]);
  const isOnlySection = sections.length === 1;

  /** Keeps at most one row open. */
  const replaceOpenRow = useCallback((row: SwipeableMethods | undefined) => {
    if (openRowRef.current !== row) openRowRef.current?.close();
    openRowRef.current = row;
  }, []);

  async function handleRefresh() {
    triggerHaptic('heavy');
    setIsRefreshing(true);
    await refreshChats();
    setIsRefreshing(false);
  }

  function renderItem({ item }: { item: ChatListItem }) {
    switch (item.type) {
      case 'header':
        return <HostHeader section={item.section} />;
      case 'skeleton':
        return <ChatListSkeleton rowCount={isOnlySection ? 6 : 2} />;
      case 'empty':
        return <EmptySection section={item.section} isOnlySection={isOnlySection} />;
      case 'chat':
        return (
          <SwipeableChatRow
            chat={item.chat}
            now={now}
            isInSidebar={isInSidebar}
            isSelected={selectedChat !== undefined && isSameChat(item.chat, selectedChat)}
            onPress={onOpenChat}
            onSwipeOpen={replaceOpenRow}
          />
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      // A chat that moves to the top must come into view, not push the list's offset down.
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={() => replaceOpenRow(undefined)}
      contentContainerStyle={{
        paddingTop: headerHeight - SPACING.sm,
        paddingBottom: isInSidebar ? SPACING.sm : tabBarInset,
      }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          progressViewOffset={headerHeight}
          tintColor={colors.mutedText}
          colors={[colors.text]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}
