import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

const CANVAS_WIDTH = 320;
const CANVAS_HEIGHT = 190;
const OUTLINE_WIDTH = 4;

export interface IllustrationProps {
  height: number;
}

export function IllustrationCanvas({
  height,
  children,
}: IllustrationProps & { children: ReactNode }) {
  return (
    <Svg width="100%" height={height} viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`} aria-hidden>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

interface PartProps {
  /** An SVG transform that positions the part, which is drawn around its centre. */
  transform: string;
}

export function Phone({ transform }: PartProps) {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect
        x={-29}
        y={-55}
        width={58}
        height={110}
        rx={13}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={OUTLINE_WIDTH}
      />
      <Path d="M-5-46H5" stroke={colors.primary} strokeWidth={OUTLINE_WIDTH} />
      <Rect x={-6} y={-34} width={26} height={12} rx={6} fill={colors.primary} />
      <Path d="M-18-12H16M-18-3H4" stroke={colors.disabled} strokeWidth={OUTLINE_WIDTH} />
      <Rect x={-20} y={8} width={40} height={20} rx={6} fill={colors.attentionFill} />
      <Circle cx={-11} cy={18} r={3} fill={colors.attention} />
      <Path d="M-3 18H12" stroke={colors.attention} strokeWidth={3} />
      <Path d="M-8 46H8" stroke={colors.disabled} strokeWidth={3} />
    </G>
  );
}

export function Laptop({ transform }: PartProps) {
  const { colors } = useTheme();
  return (
    <G transform={transform} strokeWidth={OUTLINE_WIDTH}>
      <Rect
        x={-52}
        y={-40}
        width={104}
        height={72}
        rx={9}
        fill={colors.surface}
        stroke={colors.primary}
      />
      <Path d="M-63 40H63" stroke={colors.primary} strokeWidth={7} />
      <Path d="M-38-26-31-20-38-14" stroke={colors.primary} strokeWidth={3.5} />
      <Path d="M-22-20H14" stroke={colors.primary} />
      <Path d="M-38-2H34M-20 15H10" stroke={colors.disabled} />
      <Path d="M-38 15-35 18-29 11" stroke={colors.success} strokeWidth={3} />
    </G>
  );
}
