import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BAR_MAX_FONT_SCALE,
  CIRCLE_BUTTON_SIZE,
  SPACING,
  useHeaderHeight,
  type ColorName,
} from '../theme';
import { AppText } from './AppText';
import { CircleButton } from './CircleButton';
import { EdgeFade } from './EdgeFade';

export function BackButton() {
  const navigation = useNavigation();
  return <CircleButton icon="chevron-back" label="Back" onPress={navigation.goBack} />;
}

export function CloseButton() {
  const navigation = useNavigation();
  return <CircleButton icon="close" label="Close" onPress={navigation.goBack} />;
}

export interface ScreenHeaderProps {
  /** Centred between `leading` and `trailing`. */
  title?: string;
  /** Takes the place of `title`, and starts at the leading edge. */
  children?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  backgroundColor?: ColorName;
}

/** Floats over the screen's content, which needs `useHeaderHeight()` of top padding. */
export function ScreenHeader({
  title,
  children,
  leading,
  trailing,
  backgroundColor,
}: ScreenHeaderProps) {
  const height = useHeaderHeight();
  return (
    <View style={[styles.header, { height }]}>
      <EdgeFade edge="top" color={backgroundColor} />
      {children ? (
        <View style={styles.bar}>
          {leading}
          <View style={styles.content}>{children}</View>
          {trailing}
        </View>
      ) : (
        <View style={styles.bar}>
          <View style={[styles.side, styles.leading]}>{leading}</View>
          <AppText
            role="heading"
            variant="header"
            color="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={[styles.side, styles.trailing]}>{trailing}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  bar: { height: CIRCLE_BUTTON_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1 },
  title: { flexShrink: 1 },
  side: { flex: 1, minWidth: CIRCLE_BUTTON_SIZE },
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
});
