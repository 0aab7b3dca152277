import { memo } from 'react';
import { Text } from 'react-native';
import { highlightCode, type SyntaxRole } from '../../chat/syntaxHighlighting';
import { useTheme, type ColorName } from '../../theme';

const ROLE_COLORS: Record<SyntaxRole, ColorName> = {
  keyword: 'syntaxKeyword',
  string: 'syntaxString',
  number: 'syntaxNumber',
  comment: 'syntaxComment',
  title: 'syntaxTitle',
  type: 'syntaxType',
  removed: 'danger',
};

interface HighlightedCodeProps {
  code: string;
  language: string;
}

/** Coloured spans, for use inside a `Text`. */
export const HighlightedCode = memo(function HighlightedCode({
  code,
  language,
}: HighlightedCodeProps) {
  const { colors } = useTheme();
  // Native text layout gives a tab no consistent width.
  return highlightCode(code.replaceAll('\t', '    '), language).map(({ text, role }, index) =>
    role ? (
      <Text key={index} style={{ color: colors[ROLE_COLORS[role]] }}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
});
