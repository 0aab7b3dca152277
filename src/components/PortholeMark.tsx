import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { MARK_PROMPT, MARK_RING } from '../theme/markGeometry';

/** The mark's shapes on a 100 × 100 canvas, for use inside a larger drawing. */
export function MarkShapes() {
  const { colors } = useTheme();
  return (
    <>
      <Circle
        cx={50}
        cy={50}
        r={MARK_RING.radius}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={MARK_RING.strokeWidth}
      />
      <Path
        d={MARK_PROMPT.path}
        fill="none"
        stroke={colors.primary}
        strokeWidth={MARK_PROMPT.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

export function PortholeMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <MarkShapes />
    </Svg>
  );
}
