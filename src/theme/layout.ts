import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CIRCLE_BUTTON_SIZE, SPACING, TAB_BAR_HEIGHT } from './metrics';
import { BAR_MAX_FONT_SCALE } from './typography';

const SPLIT_MIN_WIDTH = 700;
const SPLIT_MIN_SHORT_SIDE = 500;
const WIDE_SIDEBAR_MIN_WINDOW_WIDTH = 1000;
const SIDEBAR_WIDTHS = { narrow: 300, wide: 340 };

/** The split view depends on the window, not the device: a narrow tablet window gets the phone layout. */
export function useLayout(): { isSplit: boolean; sidebarWidth: number; paneWidth: number } {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const isSplit = width >= SPLIT_MIN_WIDTH && Math.min(width, height) >= SPLIT_MIN_SHORT_SIDE;
  const sidebarWidth = SIDEBAR_WIDTHS[width >= WIDE_SIDEBAR_MIN_WINDOW_WIDTH ? 'wide' : 'narrow'];
  return { isSplit, sidebarWidth, paneWidth: width - left - right - (isSplit ? sidebarWidth : 0) };
}

/** Whether the font scale is so large that rows must drop decoration or wrap to fit their text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > BAR_MAX_FONT_SCALE;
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
