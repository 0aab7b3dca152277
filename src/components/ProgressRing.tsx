import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme';

const SIZE = 16;
const RADIUS = 6.5;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: 2.5, fill: 'none' };

/** Fills clockwise from the top as `fraction` goes from 0 to 1. The text beside it gives the figures. */
export function ProgressRing({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <Circle {...RING_PROPS} stroke={colors.border} />
      <Circle
        {...RING_PROPS}
        stroke={colors.success}
        strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
        transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
      />
    </Svg>
  );
}
