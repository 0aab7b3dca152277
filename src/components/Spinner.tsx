import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../theme';

const REVOLUTION_MS = 700;

interface SpinnerProps {
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside a spinner says what is in progress. */
export function Spinner({ size = 14, color = 'text' }: SpinnerProps) {
  const stroke = useTheme().colors[color];
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  useEffect(() => {
    degrees.set(
      withRepeat(withTiming(360, { duration: REVOLUTION_MS, easing: Easing.linear }), -1),
    );
  }, [degrees]);

  return (
    <Animated.View aria-hidden style={[{ width: size, height: size }, rotationStyle]}>
      <Svg width={size} height={size} viewBox="0 0 16 16" fill="none">
        <Circle cx={8} cy={8} r={6.5} stroke={stroke} strokeWidth={2} opacity={0.18} />
        <Path
          d="M8 1.5A6.5 6.5 0 0 1 14.5 8"
          stroke={stroke}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
}
