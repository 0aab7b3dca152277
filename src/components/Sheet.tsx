import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, FORM_WIDTH, RADII, SPACING, useBottomInset } from '../theme';
import { AppText } from './AppText';

function Backdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      style={[props.style, styles.backdrop]}
    />
  );
}

interface SheetProps {
  isOpen: boolean;
  /** The user dragged the sheet down, tapped outside it or pressed Android's back button. */
  onDismiss(): void;
  title?: string;
  children: ReactNode;
}

/** A modal bottom sheet as tall as its content, which scrolls when the window is shorter. */
export function Sheet(props: SheetProps) {
  // The sheet stays mounted, with its last content, until it has slid out.
  const [openProps, setOpenProps] = useState<SheetProps>();
  const [presentationCount, setPresentationCount] = useState(0);
  if (props.isOpen && props !== openProps) setOpenProps(props);
  if (!openProps) return null;

  function handleClosed(isByUser: boolean) {
    setOpenProps(undefined);
    setPresentationCount(count => count + 1);
    if (isByUser) props.onDismiss();
  }

  return (
    <PresentedSheet
      key={presentationCount}
      {...openProps}
      isOpen={props.isOpen}
      onClosed={handleClosed}
    />
  );
}

interface PresentedSheetProps extends Omit<SheetProps, 'onDismiss'> {
  onClosed(isByUser: boolean): void;
}

function PresentedSheet({ isOpen, onClosed, title, children }: PresentedSheetProps) {
  const styles = useStyles();
  const modalRef = useRef<BottomSheetModal>(null);
  const isClosedByOwnerRef = useRef(false);
  const topInset = useSafeAreaInsets().top + SPACING.sm;
  const paddingBottom = useBottomInset() + SPACING.sm;
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - FORM_WIDTH) / 2);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isOpen) return;
    isClosedByOwnerRef.current = true;
    modalRef.current?.dismiss();
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={() => onClosed(!isClosedByOwnerRef.current)}
      stackBehavior="push"
      topInset={topInset}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      style={{ marginHorizontal }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => modalRef.current?.dismiss()}
          style={[styles.content, { paddingBottom }]}
        >
          {title !== undefined && (
            <AppText role="heading" variant="headline" color="heading" style={styles.title}>
              {title}
            </AppText>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 36, height: 4, backgroundColor: colors.border },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  title: { marginVertical: SPACING.xs },
}));
