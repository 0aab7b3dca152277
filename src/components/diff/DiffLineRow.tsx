import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { revealInvisibleCharacters } from '../../chat/controlCharacters';
import type { DiffLine } from '../../chat/diffLines';
import { createStyleHook, SPACING, useIsLargeText } from '../../theme';
import { AppText } from '../AppText';
import { HighlightedCode } from '../code/HighlightedCode';
import { Touchable } from '../Touchable';

const FONT_SIZE = 12;
const CHARACTER_WIDTH = 0.61 * FONT_SIZE;
/** Up to this much indentation becomes padding, so that a wrapped line stays indented. */
const HANGING_INDENT_PATTERN = /^ {0,12}/;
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
  const characterWidth = CHARACTER_WIDTH * useWindowDimensions().fontScale;
  // At a large font scale, full-width indentation would leave no room for the code.
  const indentWidth = useIsLargeText() ? CHARACTER_WIDTH / 2 : characterWidth;
  const text = revealInvisibleCharacters(line.text.slice(0, MAX_LINE_LENGTH));

  if (line.type === 'file' || line.type === 'hunk' || line.type === 'note') {
    return (
      <AppText
        variant="code"
        color={line.type === 'file' ? 'text' : 'mutedText'}
        weight={line.type === 'file' ? 'semibold' : undefined}
        style={[styles.text, styles.remark, onPress && styles.pressableRow]}
      >
        {line.type === 'hunk' ? `··· ${text}` : text}
      </AppText>
    );
  }

  const { marker, color, label } = SOURCE_LINE_TYPES[line.type];
  const code = text.replace(HANGING_INDENT_PATTERN, '');
  const paddingLeft = (text.length - code.length) * indentWidth;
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
        style={[styles.text, styles.lineNumber, { minWidth: digitCount * characterWidth }]}
      >
        {line.lineNumber}
      </AppText>
      <AppText variant="code" color={color} style={[styles.text, { minWidth: characterWidth }]}>
        {marker}
      </AppText>
      <AppText variant="code" style={[styles.text, styles.code, { paddingLeft }]}>
        <HighlightedCode code={code} language={language} />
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
  context: { backgroundColor: colors.surface },
  added: { backgroundColor: colors.diffAddedFill },
  removed: { backgroundColor: colors.diffRemovedFill },
  text: { fontSize: FONT_SIZE },
  lineNumber: { textAlign: 'right' },
  code: { flex: 1 },
  remark: {
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.mutedSurface,
  },
}));
