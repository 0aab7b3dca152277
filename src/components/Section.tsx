import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="caption"
          weight="semibold"
          color="mutedText"
          style={styles.text}
        >
          {title}
        </AppText>
      )}
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="mutedText" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  text: { paddingHorizontal: SPACING.xs },
});
