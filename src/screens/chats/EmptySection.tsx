import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { isTransientFailure } from '../../connection/connectionState';
import { describeConnection } from '../../connection/describeConnection';
import { useActions } from '../../hooks/useApp';
import type { ChatSection } from '../../hooks/useChats';
import { SPACING } from '../../theme';

interface EmptySectionProps {
  section: ChatSection;
  /** The only section gets the whole screen; one of several gets a single line. */
  isOnlySection: boolean;
}

export function EmptySection({ section: { host, connection }, isOnlySection }: EmptySectionProps) {
  const navigation = useNavigation();
  const { reconnectHost } = useActions();
  const isConnected = connection.status === 'connected';
  const isRetrying = isTransientFailure(connection) || connection.status === 'connecting';
  // The section's header has a banner for every other failure.
  if (!isConnected && !isRetrying) return null;

  const unreachable = describeConnection({ status: 'unreachable' });
  const title = isConnected ? 'No chats yet' : unreachable.label;
  const button = isConnected ? (
    <Button
      label="Start a chat"
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('NewChat', { hostId: host.id })}
    />
  ) : (
    <Button
      label="Retry"
      variant="secondary"
      isCompact
      isLoading={connection.status === 'connecting'}
      onPress={() => reconnectHost(host.id)}
    />
  );

  if (!isOnlySection) {
    return (
      <View style={styles.line}>
        <AppText variant="subhead" color="mutedText" style={styles.title}>
          {title}
        </AppText>
        {button}
      </View>
    );
  }
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={isConnected ? 'chatbubbles-outline' : 'cloud-offline-outline'}
        title={title}
        description={
          isConnected
            ? 'Start one here, or run an agent in a terminal on the computer and it will appear.'
            : unreachable.message
        }
      >
        {button}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.listGutter,
  },
  title: { flex: 1 },
  screen: { paddingTop: '24%' },
});
