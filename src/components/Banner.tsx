import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
  TONE_COLORS,
  useIsLargeText,
  useTheme,
  type Tone,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LineMarker } from './LineMarker';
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
  const isLargeText = useIsLargeText();
  const color = tone === 'neutral' ? 'text' : TONE_COLORS[tone].text;
  return (
    <View style={[styles.banner, { backgroundColor: colors[TONE_COLORS[tone].fill] }, style]}>
      {!isLargeText && (
        <LineMarker variant={title === undefined ? 'caption' : 'subhead'}>
          <Icon name={icon} size={20} color={color} />
        </LineMarker>
      )}
      <View style={styles.content}>
        <View accessible role="alert" style={[styles.texts, isLargeText && styles.fullWidthTexts]}>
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
            <AppText variant="subhead" weight="semibold" color={color}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.button,
  },
  // The action wraps below the text where it would leave less than `flexBasis` for it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 1 },
  fullWidthTexts: { flexBasis: '100%' },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    // The target reaches into the banner's padding.
    marginVertical: -SPACING.sm,
    justifyContent: 'center',
  },
});
