import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import { IllustrationCanvas, Laptop, Phone, type IllustrationProps } from './IllustrationParts';

/** A phone and a computer, joined by a locked tunnel with nothing in between. */
export function SshIllustration({ height }: IllustrationProps) {
  const { colors } = useTheme();
  return (
    <IllustrationCanvas height={height}>
      <Circle
        cx={136}
        cy={95}
        r={93}
        stroke={colors.border}
        strokeWidth={1.5}
        strokeDasharray="1 6"
      />
      <Circle cx={136} cy={95} r={77} fill={colors.separator} />
      <Rect x={70} y={82} width={130} height={26} fill={colors.surface} stroke={colors.border} />
      <Path
        d="M85 95H105M167 95H187"
        stroke={colors.success}
        strokeWidth={4}
        strokeDasharray="0 9"
      />
      <Phone transform="translate(44 95)" />
      <Laptop transform="translate(250 97)" />
      <G transform="translate(136 95)">
        <Circle r={24} fill={colors.primary} />
        <Path d="M-6-2V-6A6 6 0 0 1 6-6V-2" stroke={colors.onPrimary} strokeWidth={3} />
        <Rect x={-10} y={-3} width={20} height={15} rx={4} fill={colors.onPrimary} />
        <Path d="M0 3V6" stroke={colors.primary} strokeWidth={3} />
      </G>
    </IllustrationCanvas>
  );
}
