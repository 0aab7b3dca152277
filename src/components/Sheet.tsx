import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type ReactNode,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, FORM_WIDTH, RADII, SPACING, useBottomInset } from '../theme';
import { AppText } from './AppText';
import { useSheetRegistration } from './SheetHost';

interface SheetProps {
  isOpen: boolean;
  /** The user dragged the sheet down, tapped outside it or pressed Android's back button. */
  onDismiss(): void;
  title?: string;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** `BottomSheet` takes its footer as a component, which would remount if it were made at each render. */
const FooterContext = createContext<ReactNode>(undefined);

/**
 * A modal bottom sheet as tall as its content, which scrolls when the window is shorter.
 * `BottomSheetModal` stays open when dismissed before its first frame, so `isOpen` mounts a plain sheet.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  const portalKey = useId();
  if (!isOpen) return null;
  return (
    <Portal>
      <OpenSheet key={portalKey} {...sheetProps} />
    </Portal>
  );
}

function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

function OpenSheet({ onDismiss, title, footer, children }: Omit<SheetProps, 'isOpen'>) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + SPACING.sm;
  const bottomPadding = useBottomInset() + SPACING.sm;
  const [footerHeight, setFooterHeight] = useState(0);
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - FORM_WIDTH) / 2);

  useSheetRegistration();

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  const footerView = footer ? (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomPadding }]}
    >
      {footer}
    </View>
  ) : null;
  const paddingBottom = footer ? footerHeight + SPACING.sm : bottomPadding;

  return (
    <FooterContext value={footerView}>
      <Animated.View entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill}>
        <Pressable role="button" aria-label="Dismiss" onPress={onDismiss} style={styles.backdrop} />
      </Animated.View>
      <Animated.View
        exiting={SlideOutDown}
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          enablePanDownToClose
          onClose={onDismiss}
          topInset={topInset}
          // An accessible container would hide its controls from VoiceOver.
          accessible={false}
          keyboardBlurBehavior="restore"
          style={{ marginHorizontal }}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          footerComponent={footer ? SheetFooter : undefined}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View role="dialog" aria-label={title} style={[styles.content, { paddingBottom }]}>
              {title !== undefined && (
                <AppText role="heading" variant="headline" color="heading" style={styles.title}>
                  {title}
                </AppText>
              )}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </FooterContext>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 36, height: 4, backgroundColor: colors.border },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  footer: { paddingHorizontal: SPACING.xl, backgroundColor: colors.surface },
  title: { marginVertical: SPACING.xs },
}));
