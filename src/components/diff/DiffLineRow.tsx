import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { revealInvisibleCharacters } from '../../chat/controlCharacters';
import type { DiffLine } from '../../chat/diffLines';
import { createStyleHook, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { HighlightedCode } from '../code/HighlightedCode';
import { Touchable } from '../Touchable';

const DIGIT_WIDTH = 8;
/** A generated file can have a megabyte on one line, which no text view can lay out. */
const MAX_LINE_LENGTH = 4000;

const SOURCE_LINE_TYPES = {
  context: { marker: ' ', color: 'mutedText', label: 'Line' },
  added: { marker: '+', color: 'success', label: 'Added line' },
  removed: { marker: '-', color: 'danger', label: 'Removed line' },
} as const;

interface DiffLineRowProps {
  line: DiffLine;
  language: string;
  /** The length of the diff's longest line number. */
  digitCount: number;
  onPress?(line: DiffLine): void;
}

export const DiffLineRow = memo(function DiffLineRow({
  line,
  language,
  digitCount,
  onPress,
}: DiffLineRowProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const text = revealInvisibleCharacters(line.text.slice(0, MAX_LINE_LENGTH));

  if (line.type === 'file' || line.type === 'hunk' || line.type === 'note') {
    return (
      <AppText
        variant="code"
        color={line.type === 'file' ? 'text' : 'mutedText'}
        weight={line.type === 'file' ? 'semibold' : undefined}
        style={styles.remark}
      >
        {line.type === 'hunk' ? `··· ${text}` : text}
      </AppText>
    );
  }

  const { marker, color, label } = SOURCE_LINE_TYPES[line.type];
  const hiddenLength = line.text.length - MAX_LINE_LENGTH;
  const rowProps = {
    'aria-label': `${label} ${line.lineNumber ?? ''}: ${text}`,
    style: [styles.row, styles[line.type], onPress && styles.pressableRow],
  };
  const cells = (
    <>
      <AppText
        variant="code"
        color="mutedText"
        style={[styles.lineNumber, { minWidth: digitCount * DIGIT_WIDTH * fontScale }]}
      >
        {line.lineNumber}
      </AppText>
      <AppText variant="code" color={color} style={{ minWidth: DIGIT_WIDTH * fontScale }}>
        {marker}
      </AppText>
      <AppText variant="code" style={styles.code}>
        <HighlightedCode code={text} language={language} />
        {hiddenLength > 0 && ` … ${hiddenLength.toLocaleString()} more characters`}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable
      {...rowProps}
      feedback="highlight"
      accessibilityHint="Quotes this line in your message"
      onPress={() => onPress(line)}
    >
      {cells}
    </Touchable>
  ) : (
    <View accessible {...rowProps}>
      {cells}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.md },
  pressableRow: { paddingVertical: 3, paddingHorizontal: SPACING.lg },
  context: {},
  added: { backgroundColor: colors.diffAddedFill },
  removed: { backgroundColor: colors.diffRemovedFill },
  lineNumber: { textAlign: 'right' },
  code: { flex: 1 },
  remark: {
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.mutedSurface,
  },
}));
