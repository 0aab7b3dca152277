import type { ContextUsage } from '@porthole/protocol';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { createStyleHook, RADII, SPACING } from '../../../theme';

/** From this usage on, the chat warns that the context is running low. */
export const LOW_CONTEXT_USAGE_PERCENT = 80;

function formatTokenCount(tokenCount: number): string {
  if (tokenCount >= 1e6) return `${Number((tokenCount / 1e6).toFixed(1))}M`;
  if (tokenCount >= 1e3) return `${Number((tokenCount / 1e3).toFixed(1))}k`;
  return String(tokenCount);
}

export function ContextMeter({ usage }: { usage: ContextUsage }) {
  const styles = useStyles();
  const { usedTokenCount, maxTokenCount, categories } = usage;
  const percent = Math.min(100, Math.round((100 * usedTokenCount) / Math.max(1, maxTokenCount)));
  const isLow = percent >= LOW_CONTEXT_USAGE_PERCENT;

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <AppText weight="semibold" style={styles.label}>
          Context {percent}% used
        </AppText>
        <AppText variant="caption" color="mutedText" style={styles.label}>
          {formatTokenCount(usedTokenCount)} of {formatTokenCount(maxTokenCount)} tokens
        </AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Context in use"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, isLow && styles.lowFill, { width: `${percent}%` }]} />
      </View>
      {categories.map(({ label, tokenCount }) => (
        <View key={label} accessible style={styles.row}>
          <AppText variant="subhead" color="secondaryText" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="subhead" color="mutedText">
            {formatTokenCount(tokenCount)}
          </AppText>
        </View>
      ))}
      {isLow && (
        <AppText variant="caption" color="attention">
          Send /compact to free up context.
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: 6,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: { flexShrink: 1 },
  track: {
    height: 8,
    marginVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.selectedSurface,
  },
  fill: { height: 8, minWidth: 8, borderRadius: RADII.pill, backgroundColor: colors.primary },
  lowFill: { backgroundColor: colors.attention },
}));
