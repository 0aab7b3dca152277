import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { createStyleHook, SPACING, TYPOGRAPHY, useTheme } from '../../theme';

interface FilterFieldProps extends TextInputProps {
  label: string;
  /** Without it, the field has no close button. */
  onClose?(): void;
}

/** A card's row that narrows the rows below it. */
export function FilterField({ label, onClose, ...inputProps }: FilterFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={20} color="mutedText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.mutedText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
      />
      {onClose && <IconButton icon="close-circle" label="Clear filter" onPress={onClose} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg + 1,
    paddingRight: SPACING.xs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: SPACING.md + 1,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
