import { useEffect, useState } from 'react';
import { AccessibilityInfo, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/useApp';
import { IconButton } from '../IconButton';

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
    <IconButton
      icon={isCopied ? 'checkmark' : 'copy-outline'}
      label={label}
      size={17}
      color={isCopied ? 'success' : 'mutedText'}
      style={style}
      onPress={handlePress}
    />
  );
}
