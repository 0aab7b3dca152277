import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CircleButton } from '../../components/CircleButton';
import { NoHostsState } from '../../components/NoHostsState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateScrollView } from '../../components/StateScrollView';
import { useHosts } from '../../hooks/useHosts';
import { ChatList, type ChatListProps } from './ChatList';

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
      {hasHosts ? (
        <ChatList {...listProps} />
      ) : (
        <StateScrollView isTab>
          <NoHostsState
            title="No hosts yet"
            description="Add the computer your agents run on, or look around with sample chats first."
          />
        </StateScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
