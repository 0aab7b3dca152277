import { View } from 'react-native';
import {
  createStyleHook,
  MIN_TARGET_SIZE,
  RADII,
  SHADOWS,
  SPACING,
  useIsLargeText,
} from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isLargeText && styles.verticalTrack]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="subhead"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'onPrimary' : 'mutedText'}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    // On a dark sheet a shadow does not show, so a line marks the track.
    boxShadow: isDark ? `inset 0 0 0 1px ${colors.border}` : SHADOWS.card,
  },
  verticalTrack: { flexDirection: 'column' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
