import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/useApp';
import { MIN_TARGET_SIZE } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const CONFIRMATION_MS = 1200;

interface CopyButtonProps {
  label: string;
  getText(): string;
  style?: StyleProp<ViewStyle>;
}

export function CopyButton({ label, getText, style }: CopyButtonProps) {
  const { copyText } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  function handlePress() {
    copyText(getText());
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility('Copied');
  }

  return (
    <Touchable aria-label={label} onPress={handlePress} style={[styles.button, style]}>
      <Icon
        name={isCopied ? 'checkmark' : 'copy-outline'}
        size={17}
        color={isCopied ? 'success' : 'mutedText'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
