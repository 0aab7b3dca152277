import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { IllustrationCanvas, Laptop, Phone, type IllustrationProps } from './IllustrationParts';

/** A globe, with a shielded route from the phone on one side to the computer on the other. */
export function NetworkIllustration({ height }: IllustrationProps) {
  const { colors } = useTheme();
  return (
    <IllustrationCanvas height={height}>
      <Circle cx={160} cy={104} r={80} fill={colors.separator} />
      <G stroke={colors.disabled} strokeWidth={1.2} opacity={0.6}>
        <Circle cx={160} cy={104} r={80} />
        <Path d="M160 24V184M80 104H240M160 24C104 56 104 152 160 184 216 152 216 56 160 24M98 54Q160 84 222 54M98 154Q160 124 222 154" />
      </G>
      <Path
        d="M68 76C88 10 222 6 250 96"
        stroke={colors.success}
        strokeWidth={4}
        strokeDasharray="0 9"
      />
      <Phone transform="translate(64 128) scale(0.82)" />
      <Laptop transform="translate(252 138) scale(0.82)" />
      <G transform="translate(158 32)">
        <Path
          d="M0-26C7-21 14-19 22-18 23 4 16 18 0 27-16 18-23 4-22-18-14-19-7-21 0-26Z"
          fill={colors.primary}
          stroke={colors.canvas}
          strokeWidth={4}
        />
        <Path d="M-8 0-2 6 9-7" stroke={colors.onPrimary} strokeWidth={4} />
      </G>
    </IllustrationCanvas>
  );
}
