import type { SessionEvent } from '@porthole/protocol';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { summarizeChanges } from '../../chat/changeSummary';
import type { Chat } from '../../chat/chat';
import { AppText } from '../../components/AppText';
import { describeLineCounts, LineCounts } from '../../components/diff/LineCounts';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Touchable } from '../../components/Touchable';
import { useHostRequest } from '../../hooks/useHostRequest';
import { createStyleHook, MIN_TARGET_SIZE, RADII, SPACING } from '../../theme';
import { TaskList } from './TaskList';

interface ChipProps {
  label: string;
  isExpanded?: boolean;
  onPress(): void;
  children: ReactNode;
}

function Chip({ label, isExpanded, onPress, children }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.chip}>{children}</View>
    </Touchable>
  );
}

/** Reloads the working tree's totals after each edit, and when a turn starts, waits or ends. */
function useChangeSummary({ hostId, chatId, state }: Chat, events: SessionEvent[]) {
  const lastEditSeq = useMemo(
    () =>
      events
        .filter(
          event => event.kind === 'tool_run' && event.type === 'edit' && event.status === 'done',
        )
        .at(-1)?.seq,
    [events],
  );
  const refreshKey = `${state === 'working'}/${lastEditSeq}`;
  const { data } = useHostRequest(
    hostId,
    'listChangedFiles',
    { sessionId: chatId },
    { refreshKey },
  );
  return useMemo(() => (data?.files.length ? summarizeChanges(data.files) : undefined), [data]);
}

/** The agent's task list and the totals of its changes. */
export function WorkStatus({ chat, events }: { chat: Chat; events: SessionEvent[] }) {
  const { hostId, chatId, tasks = [] } = chat;
  const styles = useStyles();
  const navigation = useNavigation();
  const changes = useChangeSummary(chat, events);
  const [isExpanded, setIsExpanded] = useState(false);
  if (tasks.length === 0 && !changes) return null;

  const completedCount = tasks.filter(task => task.status === 'completed').length;
  const progress = `${completedCount} of ${tasks.length} done`;
  return (
    <View style={styles.container}>
      {isExpanded && tasks.length > 0 && <TaskList tasks={tasks} />}
      <View style={styles.chips}>
        {tasks.length > 0 && (
          <Chip
            label={`Tasks, ${progress}`}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <ProgressRing fraction={completedCount / tasks.length} />
            <AppText variant="caption" weight="medium" color="secondaryText">
              {progress}
            </AppText>
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={13} color="mutedText" />
          </Chip>
        )}
        {changes && (
          <Chip
            label={`Changes, ${changes.fileCountLabel}, ${describeLineCounts(changes)}`}
            onPress={() => navigation.navigate('Changes', { hostId, chatId })}
          >
            <Icon name="git-compare-outline" size={14} color="secondaryText" />
            <AppText variant="caption" weight="medium" color="secondaryText">
              {changes.fileCountLabel}
            </AppText>
            <LineCounts {...changes} />
          </Chip>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The chips' targets are taller than the chips and already leave a gap.
  container: { marginBottom: -6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
