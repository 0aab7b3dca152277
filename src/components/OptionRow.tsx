import { View } from 'react-native';
import { createStyleHook, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress(): void;
}

/** One of the mutually exclusive options in a `Sheet`. */
export function OptionRow({ label, description, isSelected, onPress }: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={[label, description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      feedback="highlight"
      onPress={onPress}
      style={styles.option}
    >
      <View style={styles.labels}>
        <AppText weight="semibold">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'mutedText'}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.mutedSurface,
  },
  labels: { flex: 1 },
}));
