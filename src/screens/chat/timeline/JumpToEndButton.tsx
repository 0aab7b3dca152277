import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, MIN_TARGET_SIZE, RADII, SHADOWS, SPACING } from '../../../theme';

interface JumpToEndButtonProps {
  needsInput: boolean;
  onPress(): void;
}

export function JumpToEndButton({ needsInput, onPress }: JumpToEndButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={needsInput ? 'Needs input, jump to the end' : 'Jump to the end'}
      onPress={onPress}
      style={[styles.button, needsInput && styles.needsInput]}
    >
      <Icon name="arrow-down" size={20} color={needsInput ? 'attention' : 'text'} />
      {needsInput && (
        <AppText variant="subhead" weight="semibold" color="attention">
          Needs input
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  button: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.pill,
    backgroundColor: isDark ? colors.selectedSurface : colors.surface,
    boxShadow: SHADOWS.raised,
  },
  needsInput: { paddingHorizontal: SPACING.lg, backgroundColor: colors.attentionFill },
}));
