import { View } from 'react-native';
import { createStyleHook, RADII, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { CopyButton } from './CopyButton';
import { ScrollingCode } from './ScrollingCode';

interface CodeCardProps {
  code: string;
  language: string;
  /** The parts of one long block join into one card. */
  isFirstPart?: boolean;
  isLastPart?: boolean;
  isStreaming?: boolean;
  /** Returns the code of all the parts. */
  getFullCode?(): string;
}

export function CodeCard({
  code,
  language,
  isFirstPart = true,
  isLastPart = true,
  isStreaming,
  getFullCode = () => code,
}: CodeCardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFirstPart && styles.firstPart, isLastPart && styles.lastPart]}>
      {isFirstPart && (
        <View style={styles.header}>
          <AppText variant="caption" color="mutedText" numberOfLines={1} style={styles.language}>
            {language || 'text'}
          </AppText>
          <CopyButton label="Copy code" getText={getFullCode} />
        </View>
      )}
      <ScrollingCode code={code} language={language} isStreaming={isStreaming} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstPart: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.field,
    borderTopRightRadius: RADII.field,
  },
  lastPart: {
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.field,
    borderBottomRightRadius: RADII.field,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.xs },
  language: { flex: 1, paddingLeft: SPACING.md },
}));
