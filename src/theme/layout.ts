import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CIRCLE_BUTTON_SIZE, SIDEBAR_WIDTH, SPACING, TAB_BAR_HEIGHT } from './metrics';

const SPLIT_MIN_WIDTH = 700;
const SPLIT_MIN_SHORT_SIDE = 500;

/** The split view depends on the window, not the device: a narrow tablet window gets the phone layout. */
export function useLayout(): { isSplit: boolean; paneWidth: number } {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const isSplit = width >= SPLIT_MIN_WIDTH && Math.min(width, height) >= SPLIT_MIN_SHORT_SIDE;
  return { isSplit, paneWidth: width - left - right - (isSplit ? SIDEBAR_WIDTH : 0) };
}

/** The top padding that keeps content clear of `ScreenHeader`. */
export function useHeaderHeight(): number {
  return useSafeAreaInsets().top + SPACING.sm + CIRCLE_BUTTON_SIZE + SPACING.md;
}

/** The bottom padding that keeps content clear of the home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}

/** The bottom padding that keeps a tab's content clear of the tab bar, which the split view lacks. */
export function useTabBarInset(): number {
  const bottomInset = useBottomInset();
  return useLayout().isSplit ? bottomInset : bottomInset + TAB_BAR_HEIGHT + SPACING.lg;
}
