import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import {
  createStyleHook,
  FORM_WIDTH,
  RADII,
  SPACING,
  useBottomInset,
  useHeaderHeight,
} from '../theme';
import { EdgeFade } from './EdgeFade';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface CardListScreenProps<Item> extends Pick<
  ScreenHeaderProps,
  'title' | 'leading' | 'trailing'
> {
  /** Sections that scroll with the list, above the card. */
  header?: ReactNode;
  /** The card's first row. */
  cardHeader?: ReactNode;
  items: readonly Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  /** Fills the card while `items` is empty. */
  placeholder?: ReactNode;
  /** A button that stays at the bottom, clear of the home indicator. */
  footer?: ReactNode;
}

/** Like `ScrollScreen`, for a card with so many rows that they are virtualized. */
export function CardListScreen<Item>({
  header,
  cardHeader,
  items,
  getKey,
  renderRow,
  placeholder,
  footer,
  ...headerProps
}: CardListScreenProps<Item>) {
  const styles = useStyles();
  const paddingTop = useHeaderHeight() + SPACING.xs;
  const bottomInset = useBottomInset();
  const paddingBottom = SPACING.sm + (footer ? SPACING.xl : bottomInset);

  function renderSegment(content: ReactNode, rowIndex: number) {
    const isFirst = rowIndex === 0 && !cardHeader;
    const isLast = rowIndex >= items.length - 1;
    return (
      <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
        {content}
      </View>
    );
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <KeyboardAvoidingView behavior="padding" style={[styles.column, styles.list]}>
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => renderSegment(renderRow(item), index)}
          ListHeaderComponent={
            <View>
              {header && <View style={styles.header}>{header}</View>}
              {cardHeader && (
                <View style={[styles.segment, styles.firstSegment]}>{cardHeader}</View>
              )}
            </View>
          }
          ListEmptyComponent={renderSegment(placeholder, 0)}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingTop, paddingBottom, paddingHorizontal: SPACING.xl }}
        />
      </KeyboardAvoidingView>
      {footer && (
        <View style={[styles.column, styles.footer, { paddingBottom: bottomInset }]}>
          <EdgeFade edge="bottom" />
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  column: { width: '100%', maxWidth: FORM_WIDTH, alignSelf: 'center' },
  list: { flex: 1 },
  header: { gap: SPACING.xl, paddingBottom: SPACING.md },
  // The shadows of separate rows would not join, so a border outlines the card.
  segment: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: isDark ? colors.mutedSurface : colors.border,
    backgroundColor: colors.surface,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  // The top padding overlaps the list, whose rows fade out there.
  footer: { marginTop: -SPACING.xl, paddingTop: SPACING.xl, paddingHorizontal: SPACING.xl },
}));
