import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { CIRCLE_BUTTON_SIZE, createStyleHook, RADII, SHADOWS, SPRINGS } from '../theme';
import { Icon, type IconName } from './Icon';

const PRESSED_SCALE = 1.12;

/** The look of `CircleButton` without press handling, for the child of a `Menu`. */
export function CircleIcon({ icon }: { icon: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon name={icon} size={23} color="heading" />
    </View>
  );
}

interface CircleButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function CircleButton({ icon, label, onPress }: CircleButtonProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRINGS.press))}
      onPressOut={() => scale.set(withSpring(1, SPRINGS.release))}
    >
      <Animated.View style={scaleStyle}>
        <CircleIcon icon={icon} />
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  circle: {
    width: CIRCLE_BUTTON_SIZE,
    height: CIRCLE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
