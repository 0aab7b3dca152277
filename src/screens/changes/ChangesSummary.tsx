import type { ChangedFile } from '@porthole/protocol';
import { View } from 'react-native';
import { summarizeChanges } from '../../chat/changeSummary';
import { AppText } from '../../components/AppText';
import { describeLineCounts, LineCounts } from '../../components/diff/LineCounts';
import { Icon } from '../../components/Icon';
import { createStyleHook, RADII, SPACING } from '../../theme';

const BAR_HEIGHT = 4;

interface ChangesSummaryProps {
  branch: string | undefined;
  files: ChangedFile[];
}

/** The branch, the totals, and a bar that sets the added lines against the removed ones. */
export function ChangesSummary({ branch = 'Detached HEAD', files }: ChangesSummaryProps) {
  const styles = useStyles();
  const summary = summarizeChanges(files);
  const { fileCountLabel, addedLineCount, removedLineCount } = summary;
  return (
    <View
      accessible
      aria-label={`${branch}, ${fileCountLabel}, ${describeLineCounts(summary)}`}
      style={styles.summary}
    >
      <View style={styles.branch}>
        <Icon name="git-branch-outline" size={18} color="heading" />
        <AppText variant="headline" color="heading" numberOfLines={2} style={styles.branchName}>
          {branch}
        </AppText>
      </View>
      <View style={styles.totals}>
        <AppText variant="caption" color="mutedText">
          {fileCountLabel} changed
        </AppText>
        <LineCounts {...summary} />
      </View>
      {addedLineCount + removedLineCount > 0 && (
        <View style={styles.bar}>
          {addedLineCount > 0 && (
            <View style={[styles.segment, styles.added, { flex: addedLineCount }]} />
          )}
          {removedLineCount > 0 && (
            <View style={[styles.segment, styles.removed, { flex: removedLineCount }]} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  summary: { gap: SPACING.xs, padding: SPACING.lg },
  branch: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  branchName: { flex: 1 },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  bar: { flexDirection: 'row', gap: 3, marginTop: 6 },
  segment: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADII.pill },
  added: { backgroundColor: colors.success },
  removed: { backgroundColor: colors.danger },
}));
