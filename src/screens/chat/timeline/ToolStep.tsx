import type { ToolRunEvent } from '@porthole/protocol';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { revealInvisibleCharacters } from '../../../chat/controlCharacters';
import { AppText } from '../../../components/AppText';
import { describeLineCounts, LineCounts } from '../../../components/diff/LineCounts';
import { Icon, type IconName } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Touchable } from '../../../components/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '../../../theme';
import { StepDetail } from './StepDetail';
import { useExpansion } from './timelineContext';

export const STEP_ICONS: Record<ToolRunEvent['type'], IconName> = {
  command: 'terminal-outline',
  edit: 'create-outline',
  read: 'document-text-outline',
};

function getLineCounts({ addedLineCount = 0, removedLineCount = 0 }: ToolRunEvent) {
  return addedLineCount + removedLineCount > 0 ? { addedLineCount, removedLineCount } : undefined;
}

function describeOutcome(step: ToolRunEvent): string {
  if (step.status === 'running') return 'Running';
  if (step.status === 'failed') return step.exitCode ? `Exit ${step.exitCode}` : 'Failed';
  const lineCounts = getLineCounts(step);
  return lineCounts ? describeLineCounts(lineCounts) : 'Done';
}

function StepOutcome({ step }: { step: ToolRunEvent }) {
  if (step.status === 'running') return <Spinner color="secondaryText" />;
  if (step.status === 'failed') {
    return (
      <AppText variant="caption" weight="medium" color="danger">
        {describeOutcome(step)}
      </AppText>
    );
  }
  const lineCounts = getLineCounts(step);
  return lineCounts ? (
    <LineCounts {...lineCounts} />
  ) : (
    <Icon name="checkmark" size={17} color="success" />
  );
}

export const ToolStep = memo(function ToolStep({ step }: { step: ToolRunEvent }) {
  const [isExpanded, toggleExpansion] = useExpansion(`step:${step.stepId}`);
  const label = revealInvisibleCharacters(step.label);
  return (
    <>
      <Touchable
        feedback="highlight"
        aria-label={`${label}, ${describeOutcome(step)}`}
        aria-expanded={isExpanded}
        onPress={toggleExpansion}
        style={styles.step}
      >
        <Icon name={STEP_ICONS[step.type]} size={15} color="mutedText" />
        <AppText
          variant="code"
          numberOfLines={isExpanded ? undefined : 1}
          ellipsizeMode={step.path ? 'head' : 'tail'}
          style={styles.label}
        >
          {label}
        </AppText>
        <StepOutcome step={step} />
      </Touchable>
      {isExpanded && <StepDetail step={step} />}
    </>
  );
});

const styles = StyleSheet.create({
  step: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  label: { flex: 1 },
});
