import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONE_COLORS, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  maxFontSizeMultiplier?: number;
}

export function Badge({ label, tone = 'neutral', icon, maxFontSizeMultiplier }: BadgeProps) {
  const { colors } = useTheme();
  const { text, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText
        variant="footnote"
        weight="semibold"
        color={text}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
