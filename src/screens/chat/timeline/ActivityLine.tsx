import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Spinner } from '../../../components/Spinner';
import { useChat } from '../../../hooks/useChats';
import { useNow } from '../../../hooks/useNow';
import { SPACING } from '../../../theme';
import { useTimelineContext } from './timelineContext';

function formatElapsedTime(elapsedMs: number): string {
  // The computer's clock can be ahead of the phone's.
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const minutes = Math.floor(seconds / 60);
  if (minutes === 0) return `${seconds} s`;
  if (minutes < 60) return `${minutes} min ${seconds % 60} s`;
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function ActivityLine() {
  const chat = useChat(useTimelineContext().reference);
  const now = useNow(1000);
  const activity = chat?.activity ?? 'Working';
  return (
    <View accessible role="progressbar" aria-label={activity} style={styles.line}>
      <Spinner color="secondaryText" />
      <AppText variant="subhead" color="mutedText" numberOfLines={1} style={styles.activity}>
        {activity}
      </AppText>
      {chat?.turnStartedAt !== undefined && (
        <AppText variant="subhead" color="mutedText" style={styles.elapsedTime}>
          · {formatElapsedTime(now - Date.parse(chat.turnStartedAt))}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  activity: { flexShrink: 1, marginLeft: SPACING.sm, marginRight: SPACING.xs },
  elapsedTime: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
