import type { Choice } from '@porthole/protocol';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, MIN_TARGET_SIZE, RADII, SPACING } from '../../../theme';

interface ChoiceButtonProps {
  choice: Choice;
  isMultiSelect: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  /** A choice that is disabled only for a moment keeps its look. */
  isDimmed: boolean;
  onPress(): void;
}

export function ChoiceButton(props: ChoiceButtonProps) {
  const { choice, isMultiSelect, isSelected, isDisabled, isDimmed, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      role={isMultiSelect ? 'checkbox' : 'button'}
      aria-label={`${choice.n}. ${choice.label}`}
      aria-checked={isMultiSelect ? isSelected : undefined}
      accessibilityHint={choice.description}
      feedback="highlight"
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.choice, isSelected && styles.selected, isDimmed && styles.dimmed]}
    >
      <View style={styles.number}>
        <AppText variant="footnote" weight="semibold" color="mutedText">
          {choice.n}
        </AppText>
      </View>
      <View style={styles.labels}>
        <AppText variant="callout" weight="medium">
          {choice.label}
        </AppText>
        {choice.description ? (
          <AppText variant="caption" color="mutedText">
            {choice.description}
          </AppText>
        ) : null}
      </View>
      {isMultiSelect && (
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          color={isSelected ? 'primary' : 'mutedText'}
        />
      )}
      {!isMultiSelect && isSelected && <Spinner size={16} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  choice: {
    minHeight: MIN_TARGET_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderColor: colors.mutedSurface,
    borderRadius: RADII.field,
    backgroundColor: colors.mutedSurface,
  },
  selected: { borderColor: colors.text },
  dimmed: { opacity: 0.5 },
  number: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: 6,
    backgroundColor: colors.surface,
  },
  labels: { flex: 1 },
}));
