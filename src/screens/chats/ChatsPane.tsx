import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CircleButton } from '../../components/CircleButton';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useActions } from '../../hooks/useApp';
import { useHosts } from '../../hooks/useHosts';
import { useHeaderHeight, useTabBarInset } from '../../theme';
import { ChatList, type ChatListProps } from './ChatList';

function NoHostsState() {
  const navigation = useNavigation();
  const { updateSettings } = useActions();
  const paddingTop = useHeaderHeight();
  const paddingBottom = useTabBarInset();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingTop, paddingBottom }}>
      <EmptyState
        icon="desktop-outline"
        title="No hosts yet"
        description="Add the computer your agents run on, or look around with sample chats first."
      >
        <Button label="Add host" isCompact onPress={() => navigation.navigate('HostEditor')} />
        <Button
          label="Try demo"
          variant="secondary"
          isCompact
          onPress={() => updateSettings({ isDemoVisible: true })}
        />
      </EmptyState>
    </ScrollView>
  );
}

/** The chat list with its header: the Chats tab of a phone, and the top of the sidebar. */
export function ChatsPane(listProps: ChatListProps) {
  const navigation = useNavigation();
  const hasHosts = useHosts().length > 0;
  return (
    <View style={styles.pane}>
      <ScreenHeader
        title="Chats"
        backgroundColor={listProps.isInSidebar ? 'sidebar' : 'canvas'}
        leading={
          hasHosts && (
            <CircleButton
              icon="search-outline"
              label="Search"
              onPress={() => navigation.navigate('Search')}
            />
          )
        }
        trailing={
          hasHosts && (
            <CircleButton
              icon="add"
              label="New chat"
              onPress={() => navigation.navigate('NewChat')}
            />
          )
        }
      />
      {hasHosts ? <ChatList {...listProps} /> : <NoHostsState />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
