import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {
  createStyleHook,
  FORM_WIDTH,
  SPACING,
  useBottomInset,
  useHeaderHeight,
  useTabBarInset,
} from '../theme';
import { EdgeFade } from './EdgeFade';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** Room below the focused field for its error message. */
const KEYBOARD_OFFSET = 56;

interface ScrollScreenProps extends Pick<ScreenHeaderProps, 'title' | 'leading' | 'trailing'> {
  children: ReactNode;
  /** Buttons that stay at the bottom, clear of the home indicator. */
  footer?: ReactNode;
  isTab?: boolean;
  maxWidth?: number;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A header over a centred column that scrolls and keeps the focused field above the keyboard. */
export function ScrollScreen({
  children,
  footer,
  isTab = false,
  maxWidth = FORM_WIDTH,
  scrollRef,
  ...headerProps
}: ScrollScreenProps) {
  const styles = useStyles();
  const paddingTop = useHeaderHeight() + SPACING.xs;
  const bottomInset = useBottomInset();
  const tabBarInset = useTabBarInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const barInset = isTab ? tabBarInset : bottomInset;
  const paddingBottom = (footer ? footerHeight : barInset) + SPACING.sm;

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
      >
        <View style={[styles.column, styles.sections, { maxWidth }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: bottomInset }]}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <EdgeFade edge="bottom" />
          <View style={[styles.column, styles.buttons, { maxWidth }]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACING.xl },
  sections: { flexGrow: 1, gap: SPACING.xl },
  buttons: { gap: SPACING.sm },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingTop: SPACING.xl },
}));
