import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

interface LineCountsProps {
  addedLineCount: number;
  removedLineCount: number;
}

export function describeLineCounts({ addedLineCount, removedLineCount }: LineCountsProps): string {
  return `${addedLineCount} added, ${removedLineCount} removed`;
}

/** The control around it carries `describeLineCounts` in its label. */
export function LineCounts({ addedLineCount, removedLineCount }: LineCountsProps) {
  return (
    <View style={styles.counts}>
      {addedLineCount > 0 && (
        <AppText variant="caption" weight="medium" color="success" style={styles.count}>
          +{addedLineCount.toLocaleString()}
        </AppText>
      )}
      {removedLineCount > 0 && (
        <AppText variant="caption" weight="medium" color="danger" style={styles.count}>
          −{removedLineCount.toLocaleString()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: 6 },
  count: { fontVariant: ['tabular-nums'] },
});
