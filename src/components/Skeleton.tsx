import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, useTheme } from '../theme';

const PULSE_MS = 1150;

interface SkeletonProps {
  /** Says what is loading, such as "Loading chats". */
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses the `SkeletonBar`s that stand for content while it loads. */
export function Skeleton({ label, children, style }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBar({ width, height = 13 }: { width: DimensionValue; height?: number }) {
  const backgroundColor = useTheme().colors.skeleton;
  return <View style={{ width, height, borderRadius: RADII.block, backgroundColor }} />;
}
