import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, MIN_TARGET_SIZE, RADII, SHADOWS, SPACING } from '../../../theme';
import type { Suggestion } from './useSuggestions';

/** Half a row shows at the edge, which tells that the list scrolls. */
const MAX_LIST_HEIGHT = 290;

interface SuggestionListProps {
  suggestions: Suggestion[];
  onSelect(suggestion: Suggestion): void;
}

export function SuggestionList({ suggestions, onSelect }: SuggestionListProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {suggestions.map(suggestion => (
          <Touchable
            key={suggestion.word}
            feedback="highlight"
            onPress={() => onSelect(suggestion)}
            style={styles.row}
          >
            <AppText variant="callout" weight="semibold" numberOfLines={1}>
              {suggestion.title}
            </AppText>
            {suggestion.description !== '' && (
              <AppText variant="caption" color="mutedText" numberOfLines={1}>
                {suggestion.description}
              </AppText>
            )}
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
}));
