import { StyleSheet, View } from 'react-native';
import { isTurnRunning, type Chat, type ChatState } from '../../chat/chat';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon, type IconName } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { SPACING, type ColorName } from '../../theme';

export const STATE_LABELS: Record<ChatState, string> = {
  needs_input: 'Needs input',
  working: 'Working',
  finished: 'Finished',
  idle: 'Idle',
  disconnected: 'Disconnected',
};

const STATE_ICONS = {
  finished: 'checkmark-circle',
  idle: 'moon-outline',
  disconnected: 'cloud-offline-outline',
} as const satisfies Record<string, IconName>;

const FAILED_TURN_ICONS = { ...STATE_ICONS, finished: 'stop-circle-outline' } as const;

export function hasFailedTurn(chat: Chat): boolean {
  return chat.lastTurnOutcome === 'failed' && !isTurnRunning(chat);
}

function getStateColor(chat: Chat): ColorName {
  if (chat.state === 'working') return 'text';
  return chat.state === 'finished' && !hasFailedTurn(chat) ? 'success' : 'mutedText';
}

/** Needs input is the only filled badge, so that it stands out in a long list. */
export function ChatStateBadge({ chat }: { chat: Chat }) {
  const { state } = chat;
  if (state === 'needs_input') {
    return <Badge label={STATE_LABELS[state]} tone="attention" icon="chatbubble-ellipses" />;
  }
  const color = getStateColor(chat);
  // A check mark would contradict the row's Failed marker.
  const icons = hasFailedTurn(chat) ? FAILED_TURN_ICONS : STATE_ICONS;
  return (
    <View style={styles.badge}>
      {state === 'working' ? (
        <Spinner size={13} />
      ) : (
        <Icon name={icons[state]} size={14} color={color} />
      )}
      <AppText variant="footnote" weight="semibold" color={color}>
        {STATE_LABELS[state]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: 2 },
});
