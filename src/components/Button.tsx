import type { StyleProp, ViewStyle } from 'react-native';
import {
  createStyleHook,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
  useIsLargeText,
  type ColorName,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  muted: 'text',
  danger: 'danger',
  plain: 'text',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** A pill for use inside content, in place of a full-size button. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <Spinner size={16} color={color} />}
      {icon && !isLoading && !isLargeText && (
        <Icon name={icon} size={isCompact ? 16 : 20} color={color} />
      )}
      <AppText
        variant={isCompact ? 'subhead' : 'body'}
        weight="semibold"
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 18, borderRadius: RADII.pill },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  muted: { backgroundColor: colors.mutedSurface },
  danger: { backgroundColor: colors.dangerFill },
  plain: {},
}));
