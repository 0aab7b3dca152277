import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, RADII, SPACING, TONE_COLORS, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  tone?: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** A condition that lasts, with the user's next step. */
export function Banner({ tone = 'neutral', icon, title, message, action, style }: BannerProps) {
  const { colors } = useTheme();
  const color = tone === 'neutral' ? 'text' : TONE_COLORS[tone].text;
  return (
    <View style={[styles.banner, { backgroundColor: colors[TONE_COLORS[tone].fill] }, style]}>
      <Icon name={icon} size={20} color={color} />
      <View accessible role="alert" style={styles.texts}>
        {title !== undefined && (
          <AppText variant="subhead" weight="semibold" color={color}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="subhead" weight="semibold" color={color} isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.button,
  },
  texts: { flex: 1, gap: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '32%',
    justifyContent: 'center',
  },
});
