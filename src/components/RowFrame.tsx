import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface RowFrameProps {
  /** Spoken in place of the content, for a row with `onPress`. */
  accessibilityLabel: string;
  onPress?(): void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  children: ReactNode;
}

/** The spacing, press feedback and chevron that every row of a card shares. */
export function RowFrame({
  accessibilityLabel,
  onPress,
  hasChevron = onPress !== undefined,
  children,
}: RowFrameProps) {
  if (!onPress) return <View style={styles.row}>{children}</View>;
  return (
    <Touchable
      feedback="highlight"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.row}
    >
      {children}
      {hasChevron && <Icon name="chevron-forward" size={18} color="mutedText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
