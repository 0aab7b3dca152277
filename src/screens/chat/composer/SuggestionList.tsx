import { ScrollView, View } from 'react-native';
import type { CompletionTarget } from '../../../chat/completion';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, MIN_TARGET_SIZE, RADII, SHADOWS, SPACING } from '../../../theme';
import type { Suggestion } from './useSuggestions';

/** Half a row shows at the edge, which tells that the list scrolls. */
const MAX_LIST_HEIGHT = 296;

function CommandLabel({ title, description }: Suggestion) {
  return (
    <>
      <AppText variant="callout" weight="semibold" numberOfLines={1}>
        {title}
      </AppText>
      {description !== '' && (
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {description}
        </AppText>
      )}
    </>
  );
}

function FileLabel({ title, description }: Suggestion) {
  const styles = useStyles();
  return (
    <View style={styles.file}>
      <Icon
        name={title.endsWith('/') ? 'folder-outline' : 'document-text-outline'}
        size={18}
        color="mutedText"
      />
      <AppText
        variant="callout"
        weight="medium"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.fileName}
      >
        {title}
      </AppText>
      {description !== '' && (
        <AppText
          variant="caption"
          color="mutedText"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.directory}
        >
          {description}
        </AppText>
      )}
    </View>
  );
}

interface SuggestionListProps {
  kind: CompletionTarget['kind'];
  suggestions: Suggestion[];
  onSelect(suggestion: Suggestion): void;
}

export function SuggestionList({ kind, suggestions, onSelect }: SuggestionListProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {suggestions.map(suggestion => (
          <Touchable
            key={suggestion.word}
            aria-label={[suggestion.title, suggestion.description].filter(Boolean).join(', ')}
            feedback="highlight"
            onPress={() => onSelect(suggestion)}
            style={styles.row}
          >
            {kind === 'file' ? <FileLabel {...suggestion} /> : <CommandLabel {...suggestion} />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexShrink: 1,
    maxHeight: MAX_LIST_HEIGHT,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  list: { flexGrow: 0 },
  row: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: 6,
    paddingHorizontal: SPACING.lg,
  },
  file: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fileName: { flexShrink: 1 },
  // The minimum tells apart two files with the same long name.
  directory: { flex: 1, minWidth: '20%' },
}));
