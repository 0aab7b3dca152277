import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme';

/** The mark's shapes on a 100 × 100 canvas, for use inside a larger drawing. */
export function MarkShapes() {
  const { colors } = useTheme();
  return (
    <>
      <Circle
        cx={50}
        cy={50}
        r={46}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={8}
      />
      <Path
        d="M33 39 46 50 33 61M53 62H68"
        fill="none"
        stroke={colors.primary}
        strokeWidth={5.5}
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
