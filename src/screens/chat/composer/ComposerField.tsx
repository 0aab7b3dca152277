import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Touchable } from '../../../components/Touchable';
import {
  createStyleHook,
  MIN_TARGET_SIZE,
  RADII,
  SHADOWS,
  SPACING,
  TYPOGRAPHY,
  useLayout,
  useTheme,
} from '../../../theme';

/** With this cap, the header, the field and the keyboard fit together in a 568-point window. */
const MAX_WINDOW_FRACTION = 0.18;
const ACTION_CIRCLE_SIZE = 38;
const INPUT_VERTICAL_PADDING = 11;

interface ComposerFieldProps {
  inputRef: Ref<ComponentRef<typeof TextInput>>;
  text: string;
  placeholder: string;
  action: 'send' | 'stop';
  canSend: boolean;
  isAttaching: boolean;
  onChangeText(text: string): void;
  onCaretMove(caretIndex: number): void;
  onAttach(): void;
  onSend(): void;
  onStop(): void;
  /** Shown inside the capsule, above the text. */
  children: ReactNode;
}

/**
 * React Native reports no modifier keys. Android submits on a bare Enter and keeps Shift+Enter for
 * a new line; iOS cannot tell them apart, so there Return always adds a line.
 */
function useSendsOnEnter(): boolean {
  const { isSplit } = useLayout();
  const isSoftKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  return Platform.OS === 'android' && isSplit && !isSoftKeyboardVisible;
}

/** Text that has wrapped moves above the buttons. It stays there until it is cleared, or it would jump back and forth. */
function useStackedLayout(text: string) {
  const { fontScale } = useWindowDimensions();
  const [isStacked, setIsStacked] = useState(false);
  if (isStacked && text === '') setIsStacked(false);

  function handleInputLayout({ nativeEvent }: LayoutChangeEvent) {
    const textHeight = nativeEvent.layout.height - 2 * INPUT_VERTICAL_PADDING;
    if (textHeight > 1.5 * TYPOGRAPHY.body.lineHeight * fontScale) setIsStacked(true);
  }

  return { isStacked, handleInputLayout };
}

export function ComposerField(props: ComposerFieldProps) {
  const { text, action, canSend, isAttaching, onSend } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const sendsOnEnter = useSendsOnEnter();
  const { isStacked, handleInputLayout } = useStackedLayout(text);
  const isStop = action === 'stop';
  const isActionDisabled = !isStop && !canSend;

  return (
    <View style={styles.capsule}>
      {props.children}
      <View style={styles.row}>
        <Touchable
          aria-label="Attach images"
          disabled={isAttaching}
          onPress={props.onAttach}
          style={[styles.button, styles.attachButton]}
        >
          {isAttaching ? <Spinner size={18} /> : <Icon name="add" size={26} />}
        </Touchable>
        <TextInput
          ref={props.inputRef}
          aria-label="Message"
          value={text}
          placeholder={props.placeholder}
          placeholderTextColor={colors.mutedText}
          multiline
          // Prompts hold commands, paths and identifiers, which must arrive as typed.
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          disableFullscreenUI
          submitBehavior={sendsOnEnter ? 'submit' : 'newline'}
          onSubmitEditing={() => canSend && onSend()}
          onChangeText={props.onChangeText}
          onSelectionChange={({ nativeEvent }) => props.onCaretMove(nativeEvent.selection.end)}
          onLayout={handleInputLayout}
          style={[styles.input, isStacked && styles.stackedInput, { maxHeight }]}
        />
        <Touchable
          aria-label={isStop ? 'Stop' : 'Send'}
          disabled={isActionDisabled}
          onPress={isStop ? props.onStop : onSend}
          style={[styles.button, styles.actionButton]}
        >
          <View style={[styles.actionCircle, isActionDisabled && styles.disabledCircle]}>
            <Icon name={isStop ? 'stop' : 'arrow-up'} size={isStop ? 15 : 21} color="onPrimary" />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  capsule: {
    borderRadius: RADII.composer,
    backgroundColor: colors.input,
    boxShadow: SHADOWS.floating,
  },
  row: { minHeight: MIN_TARGET_SIZE, margin: SPACING.xs, justifyContent: 'center' },
  attachButton: { left: 0 },
  actionButton: { right: 0 },
  button: {
    position: 'absolute',
    bottom: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    marginHorizontal: MIN_TARGET_SIZE,
    paddingTop: INPUT_VERTICAL_PADDING,
    paddingBottom: INPUT_VERTICAL_PADDING,
    paddingHorizontal: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  stackedInput: {
    marginHorizontal: SPACING.md,
    marginTop: SPACING.md,
    marginBottom: MIN_TARGET_SIZE,
    paddingTop: 0,
    paddingBottom: 0,
  },
  actionCircle: {
    width: ACTION_CIRCLE_SIZE,
    height: ACTION_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  disabledCircle: { backgroundColor: colors.disabled },
}));
