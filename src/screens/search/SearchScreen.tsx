import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { ChatReference } from '../../chat/chat';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { BackButton, ScreenHeader } from '../../components/ScreenHeader';
import { useActions } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { createShowScreenAction } from '../../navigation/actions';
import type { RootScreenProps } from '../../navigation/routes';
import {
  createStyleHook,
  READING_WIDTH,
  SPACING,
  useBottomInset,
  useHeaderHeight,
  useLayout,
} from '../../theme';
import { ChatListSkeleton } from '../chats/ChatListSkeleton';
import { ChatRow } from '../chats/ChatRow';
import { MessageHitRow } from './MessageHitRow';
import { SearchField } from './SearchField';
import { useSearchItems, type SearchItem } from './useSearchItems';

const CLOCK_INTERVAL_MS = 60_000;

export function SearchScreen({ navigation }: RootScreenProps<'Search'>) {
  const styles = useStyles();
  const { isSplit } = useLayout();
  const paddingTop = useHeaderHeight();
  const paddingBottom = useBottomInset();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { refreshChats } = useActions();
  const [query, setQuery] = useState('');
  const { items, unsearchedHosts, retry } = useSearchItems(query);

  function openChat({ hostId, chatId }: ChatReference, focusSeq?: number) {
    Keyboard.dismiss();
    const params = { hostId, chatId, focusSeq };
    // On a phone, Back returns to the results. A chat in the split view has no Back button.
    if (isSplit) navigation.dispatch(createShowScreenAction('Chat', params));
    else navigation.push('Chat', params);
  }

  function retrySearch() {
    void refreshChats();
    retry();
  }

  function renderItem({ item }: { item: SearchItem }) {
    switch (item.type) {
      case 'heading':
        return (
          <AppText
            role="heading"
            variant="caption"
            weight="semibold"
            color="mutedText"
            style={styles.heading}
          >
            {item.title}
          </AppText>
        );
      case 'chat':
        return (
          <ChatRow
            chat={item.chat}
            now={now}
            onPress={() => openChat(item.chat)}
            style={styles.chatRow}
          />
        );
      case 'hit':
        return (
          <MessageHitRow
            hit={item.hit}
            chat={item.chat}
            hostName={item.hostName}
            now={now}
            onPress={() => openChat(item.hit, item.hit.seq)}
          />
        );
      case 'skeleton':
        return <ChatListSkeleton rowCount={2} label="Searching messages" />;
    }
  }

  const unsearchedNotice = unsearchedHosts.length > 0 && (
    <Banner
      icon="cloud-offline-outline"
      message={`Messages on ${unsearchedHosts.map(host => host.name).join(', ')} couldn’t be searched.`}
      action={{ label: 'Retry', onPress: retrySearch }}
      style={styles.notice}
    />
  );
  const emptyState =
    query.trim() === '' ? (
      <EmptyState
        icon="search-outline"
        title="Search your chats"
        description="Find a chat by its title or folder, or by anything you or an agent wrote in it."
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title="No results"
        description="Check the spelling, or try fewer words."
      />
    );

  return (
    <View style={styles.screen}>
      <ScreenHeader leading={<BackButton />}>
        <SearchField query={query} onChange={setQuery} />
      </ScreenHeader>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={<View>{unsearchedNotice}</View>}
          ListEmptyComponent={<View style={styles.empty}>{emptyState}</View>}
          contentContainerStyle={{ paddingTop, paddingBottom }}
        />
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1 },
  results: { flex: 1, width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  heading: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.listGutter },
  chatRow: { borderBottomWidth: 1, borderBottomColor: colors.separator },
  notice: { marginTop: SPACING.xs, marginHorizontal: SPACING.lg },
  // Near the top, where the keyboard does not cover it.
  empty: { paddingTop: SPACING.xxl * 2 },
}));
