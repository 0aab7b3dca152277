import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { useServices } from '../../hooks/useApp';
import { createStyleHook, MONOSPACE_FONT, RADII } from '../../theme';
import { useFeedback } from '../FeedbackProvider';

const WEB_URL_PATTERN = /^https?:\/\//i;

/** Only web addresses open. Any other target, such as a file path or an app link, is plain text. */
export function MarkdownLink({ url, children }: { url: string; children: ReactNode }) {
  const styles = useStyles();
  const { openUrl } = useServices();
  const { showError } = useFeedback();
  if (!WEB_URL_PATTERN.test(url)) return children;
  return (
    <Text role="link" onPress={() => openUrl(url).catch(showError)} style={styles.link}>
      {children}
    </Text>
  );
}

export function InlineCode({ code }: { code: string }) {
  const styles = useStyles();
  return <Text style={styles.inlineCode}>{code}</Text>;
}

const useStyles = createStyleHook(({ colors }) => ({
  link: { color: colors.link, textDecorationLine: 'underline' },
  inlineCode: {
    fontFamily: MONOSPACE_FONT,
    fontSize: 14,
    borderRadius: RADII.inline,
    backgroundColor: colors.inlineCodeFill,
  },
}));
