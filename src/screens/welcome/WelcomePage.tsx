import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { SPACING } from '../../theme';
import type { WelcomePageContent } from './welcomePages';

export const WELCOME_COLUMN_WIDTH = 460;

/** Below this height the illustration and title shrink, so that the card starts on screen. */
const COMPACT_HEIGHT = 520;
const ILLUSTRATION_HEIGHTS = { compact: 84, regular: 184 };

interface WelcomePageProps {
  content: WelcomePageContent;
  size: { width: number; height: number };
  isCurrent: boolean;
}

export function WelcomePage({
  content: { Illustration, title, subtitle, rows },
  size,
  isCurrent,
}: WelcomePageProps) {
  const isCompact = size.height < COMPACT_HEIGHT;
  return (
    <View aria-hidden={!isCurrent} style={size}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={[styles.column, isCompact && styles.compactColumn]}>
          <Illustration height={ILLUSTRATION_HEIGHTS[isCompact ? 'compact' : 'regular']} />
          <View style={styles.texts}>
            <AppText
              role="heading"
              variant={isCompact ? 'title' : 'display'}
              color="heading"
              isCentered
            >
              {title}
            </AppText>
            <AppText variant={isCompact ? 'subhead' : 'callout'} color="mutedText" isCentered>
              {subtitle}
            </AppText>
          </View>
          <Card>
            {rows.map(row => (
              <Row key={row.label} {...row} />
            ))}
          </Card>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.md,
  },
  column: {
    width: '100%',
    maxWidth: WELCOME_COLUMN_WIDTH,
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.xl,
  },
  compactColumn: { gap: SPACING.md },
  texts: { gap: SPACING.sm },
});
