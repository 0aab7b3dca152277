import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { HighlightedCode } from './HighlightedCode';

/** A wider text view can exceed the GPU's texture size and draw nothing, so longer lines wrap. */
const MAX_LINE_WIDTH = 2600;

interface ScrollingCodeProps {
  code: string;
  language?: string;
}

/** Monospace text whose long lines scroll sideways. */
export function ScrollingCode({ code, language = '' }: ScrollingCodeProps) {
  return (
    <ScrollView horizontal contentContainerStyle={styles.content}>
      <AppText selectable variant="code" style={styles.code}>
        <HighlightedCode code={code} language={language} />
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  code: { maxWidth: MAX_LINE_WIDTH },
});
