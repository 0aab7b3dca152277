import { TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import {
  BAR_MAX_FONT_SCALE,
  CIRCLE_BUTTON_SIZE,
  createStyleHook,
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
        <IconButton icon="close-circle" label="Clear search" onPress={() => onChange('')} />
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
}));
