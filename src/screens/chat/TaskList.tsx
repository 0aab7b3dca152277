import type { Task } from '@porthole/protocol';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LineMarker } from '../../components/LineMarker';
import { createStyleHook, RADII, SPACING } from '../../theme';

/** A longer list scrolls, so that the chip that collapses it stays in view. */
const MAX_WINDOW_FRACTION = 0.32;

const TASK_STATUSES = {
  pending: { icon: 'ellipse-outline', color: 'mutedText', label: 'To do' },
  in_progress: { icon: 'radio-button-on', color: 'text', label: 'In progress' },
  completed: { icon: 'checkmark-circle', color: 'success', label: 'Done' },
} as const;

export function TaskList({ tasks }: { tasks: Task[] }) {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return (
    <ScrollView
      role="list"
      nestedScrollEnabled
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      style={[styles.card, { maxHeight }]}
      contentContainerStyle={styles.tasks}
    >
      {tasks.map(({ text, status }, index) => {
        const { icon, color, label } = TASK_STATUSES[status];
        return (
          <View key={index} accessible aria-label={`${label}: ${text}`} style={styles.task}>
            <LineMarker variant="subhead">
              <Icon name={icon} size={18} color={color} />
            </LineMarker>
            <AppText
              variant="subhead"
              color={status === 'completed' ? 'mutedText' : 'text'}
              weight={status === 'in_progress' ? 'semibold' : 'regular'}
              style={styles.text}
            >
              {text}
            </AppText>
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  tasks: { gap: 10, padding: 14 },
  task: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
}));
