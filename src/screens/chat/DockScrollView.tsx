import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../theme';

const MAX_WINDOW_FRACTION = 0.45;

interface DockScrollViewProps {
  /** Hidden children keep their state. */
  isHidden?: boolean;
  children: ReactNode;
}

/** Holds what sits above the text field. It shrinks and scrolls, so the field always fits. */
export function DockScrollView({ isHidden, children }: DockScrollViewProps) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      style={[styles.scrollView, { maxHeight }, isHidden && styles.hidden]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 1 },
  hidden: { display: 'none' },
  content: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
