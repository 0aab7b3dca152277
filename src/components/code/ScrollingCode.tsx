import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { HighlightedCode } from './HighlightedCode';

/** A wider text view can exceed the GPU's texture size and draw nothing, so longer lines wrap. */
const MAX_LINE_WIDTH = 2600;

/** Matches up to 10 lines. */
const CHUNK_PATTERN = /(?:[^\n]*\n){1,10}|[^\n]+/g;

interface ScrollingCodeProps {
  code: string;
  language?: string;
  /**
   * Highlights `code` in chunks, so that a delta costs only the last one. A comment or string that
   * spans two chunks gets its colour when the stream ends.
   */
  isStreaming?: boolean;
}

/** Monospace text whose long lines scroll sideways. */
export function ScrollingCode({ code, language = '', isStreaming = false }: ScrollingCodeProps) {
  const chunks = isStreaming ? (code.match(CHUNK_PATTERN) ?? []) : [code];
  return (
    <ScrollView horizontal contentContainerStyle={styles.content}>
      <AppText selectable variant="code" style={styles.code}>
        {chunks.map((chunk, index) => (
          <HighlightedCode key={index} code={chunk} language={language} />
        ))}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  code: { maxWidth: MAX_LINE_WIDTH },
});
