import type { ToolRunEvent } from '@porthole/protocol';
import { View } from 'react-native';
import { summarizeToolRun } from '../../../chat/toolRunSummary';
import { AppText } from '../../../components/AppText';
import { PagedItems } from '../../../components/code/PagedItems';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, MIN_TARGET_SIZE, RADII, SPACING } from '../../../theme';
import { useExpansion } from './timelineContext';
import { STEP_ICONS, ToolStep } from './ToolStep';

const PAGE_STEP_COUNT = 50;

interface ToolRunProps {
  runKey: string;
  steps: ToolRunEvent[];
  hasOpenApproval: boolean;
}

export function ToolRun({ runKey, steps, hasOpenApproval }: ToolRunProps) {
  const styles = useStyles();
  const [isExpanded, toggleExpansion] = useExpansion(runKey);
  const summary = summarizeToolRun(steps, hasOpenApproval);
  const mainType = (['command', 'edit'] as const).find(type =>
    steps.some(step => step.type === type),
  );

  return (
    <View style={isExpanded ? styles.expandedRun : styles.collapsedRun}>
      <Touchable
        aria-label={summary}
        aria-expanded={isExpanded}
        onPress={toggleExpansion}
        style={styles.summary}
      >
        <Icon name={STEP_ICONS[mainType ?? 'read']} size={16} color="mutedText" />
        <AppText variant="subhead" color="mutedText" style={styles.summaryText}>
          {summary}
        </AppText>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={14} color="mutedText" />
      </Touchable>
      {isExpanded && (
        <View style={styles.steps}>
          <PagedItems
            items={steps}
            pageSize={PAGE_STEP_COUNT}
            itemName="steps"
            renderItems={visibleSteps =>
              visibleSteps.map((step, index) => (
                <View key={step.stepId} style={index > 0 && styles.separator}>
                  <ToolStep step={step} />
                </View>
              ))
            }
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The summary's target reaches into the row's padding.
  collapsedRun: { marginVertical: -7 },
  expandedRun: { marginTop: -7 },
  summary: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  summaryText: { flexShrink: 1 },
  steps: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  separator: { borderTopWidth: 1, borderColor: colors.surfaceSeparator },
}));
