import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import {
  createStyleHook,
  FORM_WIDTH,
  MIN_TARGET_SIZE,
  RADII,
  SHADOWS,
  SPACING,
  useHeaderHeight,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ToastContent {
  text: string;
  kind: 'success' | 'error';
}

const DURATIONS_MS = { success: 2000, error: 7000 };

interface ToastProps {
  content: ToastContent;
  onDismiss(): void;
}

export function Toast({ content, onDismiss }: ToastProps) {
  const styles = useStyles();
  const top = useHeaderHeight();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.text);
    const timer = setTimeout(onDismiss, DURATIONS_MS[content.kind]);
    return () => clearTimeout(timer);
  }, [content, onDismiss]);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      pointerEvents="box-none"
      style={[styles.container, { top }]}
    >
      <Touchable role="alert" onPress={onDismiss} style={styles.toast}>
        <Icon
          name={content.kind === 'error' ? 'alert-circle' : 'checkmark-circle'}
          size={20}
          color="onPrimary"
        />
        <AppText variant="subhead" weight="medium" color="onPrimary" style={styles.text}>
          {content.text}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center' },
  toast: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: FORM_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.composer,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.raised,
  },
  text: { flexShrink: 1 },
}));
