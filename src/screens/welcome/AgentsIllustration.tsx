import { Circle, G, Path, Rect } from 'react-native-svg';
import { MarkShapes } from '../../components/PortholeMark';
import { useTheme } from '../../theme';
import { IllustrationCanvas, type IllustrationProps } from './IllustrationParts';

/** The mark, circled by three chats: one waiting, one working and one finished. */
export function AgentsIllustration({ height }: IllustrationProps) {
  const { colors } = useTheme();
  const chip = (
    <Rect
      x={-38}
      y={-16}
      width={76}
      height={32}
      rx={16}
      fill={colors.surface}
      stroke={colors.border}
    />
  );
  const chipText = <Path d="M-5-4H24M-5 5H12" stroke={colors.disabled} strokeWidth={3.5} />;
  return (
    <IllustrationCanvas height={height}>
      <Circle
        cx={160}
        cy={95}
        r={93}
        stroke={colors.border}
        strokeWidth={1.5}
        strokeDasharray="1 6"
      />
      <Circle cx={160} cy={95} r={77} fill={colors.separator} />
      <G transform="translate(97 32) scale(1.26)">
        <MarkShapes />
      </G>
      <G transform="translate(260 40)">
        <Rect x={-38} y={-16} width={76} height={32} rx={16} fill={colors.attentionFill} />
        <Path
          d="M-28 8-26.5 3.5A8 8 0 1 1-23.5 6.5Z"
          fill={colors.attention}
          stroke={colors.attention}
        />
        <Path d="M-23.5-.5h0M-20-.5h0M-16.5-.5h0" stroke={colors.attentionFill} strokeWidth={2.2} />
        <Path d="M-4-4H24M-4 5H12" stroke={colors.attention} strokeWidth={3.5} />
      </G>
      <G transform="translate(48 78)">
        {chip}
        <Circle cx={-21} r={7} stroke={colors.border} strokeWidth={2.5} />
        <Path d="M-21-7A7 7 0 0 1-14 0" stroke={colors.primary} strokeWidth={2.5} />
        {chipText}
      </G>
      <G transform="translate(258 152)">
        {chip}
        <Circle cx={-21} r={8.5} fill={colors.success} />
        <Path d="M-25 0-22 3-17-3" stroke={colors.surface} strokeWidth={2} />
        {chipText}
      </G>
    </IllustrationCanvas>
  );
}
