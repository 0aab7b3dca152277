import { AGENT_DESCRIPTORS } from '@porthole/protocol';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Chat, ChatReference } from '../../chat/chat';
import { splitPath } from '../../chat/splitPath';
import type { Transcript } from '../../chat/transcript';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton, SkeletonBar } from '../../components/Skeleton';
import { isOffline } from '../../connection/connectionState';
import { SAMPLE_MESSAGES } from '../../demo/sampleMessages';
import { useActions } from '../../hooks/useApp';
import { useConnection, useHost } from '../../hooks/useHosts';
import { READING_WIDTH, SPACING } from '../../theme';

interface PlaceholderContentProps {
  reference: ChatReference;
  chat: Chat | undefined;
  transcript: Transcript;
}

function MessagesSkeleton() {
  return (
    <Skeleton label="Loading messages" style={styles.skeleton}>
      <View style={styles.skeletonBubble}>
        <SkeletonBar width="64%" height={46} />
      </View>
      <SkeletonBar width="48%" />
      <SkeletonBar width="94%" />
      <SkeletonBar width="86%" />
      <SkeletonBar width="100%" height={96} />
      <SkeletonBar width="58%" />
    </Skeleton>
  );
}

function NewChatState({ chat }: { chat: Chat }) {
  const { setDraftText } = useActions();
  const isDemo = useHost(chat.hostId)?.isDemo;
  return (
    <EmptyState
      icon="sparkles-outline"
      title={`${AGENT_DESCRIPTORS[chat.agentKind].name} is ready`}
      description={`Say what to do in “${splitPath(chat.workingDirectory).name}”. Type / for commands and @ for files.`}
    >
      {isDemo &&
        SAMPLE_MESSAGES.map(message => (
          <Button
            key={message}
            label={message}
            variant="secondary"
            isCompact
            onPress={() => setDraftText(chat, message)}
          />
        ))}
    </EmptyState>
  );
}

function PlaceholderContent({ reference, chat, transcript }: PlaceholderContentProps) {
  const navigation = useNavigation();
  const { reloadChat, reconnectHost } = useActions();
  const connection = useConnection(reference.hostId);
  const hasLoaded = transcript.status === 'live' || transcript.errorMessage !== undefined;
  const isUnavailable = transcript.status !== 'loading' && isOffline(connection);

  // Every message sets the preview, so a chat without one has nothing left to load.
  if (isUnavailable && chat?.preview === '') {
    return (
      <EmptyState
        icon="chatbubble-outline"
        title="No messages yet"
        description="Write the first one now, and send it when the computer is connected again."
      />
    );
  }
  if (isUnavailable) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not on this device yet"
        description="The messages appear when the computer is connected again."
      >
        {!chat && (
          <Button
            label="Try again"
            variant="secondary"
            isCompact
            onPress={() => reconnectHost(reference.hostId)}
          />
        )}
      </EmptyState>
    );
  }
  if (!hasLoaded) return <MessagesSkeleton />;
  if (!chat) {
    return (
      <EmptyState
        icon="chatbubble-outline"
        title="This chat is gone"
        description="It was deleted on the computer or on another device."
      >
        <Button label="Back to chats" variant="secondary" isCompact onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  if (transcript.errorMessage === undefined) return <NewChatState chat={chat} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn’t load this chat"
      description={transcript.errorMessage}
    >
      <Button
        label="Try again"
        variant="secondary"
        isCompact
        onPress={() => reloadChat(reference)}
      />
    </EmptyState>
  );
}

interface ChatPlaceholderProps extends PlaceholderContentProps {
  topInset: number;
}

/** Takes the place of the messages while there are none to show. */
export function ChatPlaceholder({ topInset, ...contentProps }: ChatPlaceholderProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingTop: topInset }]}
    >
      <PlaceholderContent {...contentProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  skeleton: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.listGutter,
  },
  skeletonBubble: { alignItems: 'flex-end' },
});
