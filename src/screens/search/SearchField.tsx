import { TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  BAR_MAX_FONT_SCALE,
  CIRCLE_BUTTON_SIZE,
  createStyleHook,
  MIN_TARGET_SIZE,
  RADII,
  SHADOWS,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from '../../theme';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={19} color="mutedText" />
      <TextInput
        role="searchbox"
        aria-label="Search chats and messages"
        placeholder="Search"
        placeholderTextColor={colors.mutedText}
        value={query}
        onChangeText={onChange}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.input}
      />
      {query !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => onChange('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={19} color="mutedText" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    height: CIRCLE_BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: '100%',
    paddingHorizontal: SPACING.sm,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  clearButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
