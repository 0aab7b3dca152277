import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type RefCallback } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { createStyleHook, RADII, SPACING, TYPOGRAPHY, useTheme } from '../theme';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown below the field, in place of `hint`. */
  error?: string;
  hint?: string;
  isMonospace?: boolean;
  /** A control at the trailing edge, inside the field. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Receives the input's instance, for which `BottomSheetTextInput` declares another type. */
  ref?: RefCallback<unknown>;
}

export function TextField({
  label,
  error,
  hint,
  isMonospace = false,
  accessory,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const note = error ?? hint;

  const sharedProps: TextInputProps = {
    'aria-label': label,
    accessibilityHint: note,
    autoCapitalize: 'none',
    autoCorrect: false,
    placeholderTextColor: colors.mutedText,
    ...inputProps,
    style: [styles.input, isMonospace && TYPOGRAPHY.code, inputProps.multiline && styles.multiline],
    onFocus(event) {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      onBlur?.(event);
    },
  };

  return (
    <View style={[styles.field, style]}>
      <AppText
        aria-hidden
        variant="caption"
        weight="semibold"
        color="mutedText"
        style={styles.text}
      >
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        {isInSheet ? (
          <BottomSheetTextInput {...sharedProps} ref={ref} />
        ) : (
          <TextInput {...sharedProps} ref={ref} />
        )}
        {accessory}
      </View>
      {note !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'mutedText'}
          style={styles.text}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: 6 },
  text: { paddingHorizontal: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.input,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: SPACING.md,
    paddingHorizontal: 14,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 120, maxHeight: 200, textAlignVertical: 'top' },
}));
