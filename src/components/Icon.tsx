import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../theme';

/** Ionicons has only a map pin, so the pushpin is drawn here. */
export type IconName = IoniconsIconName | 'pushpin' | 'pushpin-outline';

const PUSHPIN_HEAD_PATH =
  'M14.5 3.2 20.8 9.5 18.6 10.1 15.2 13.5 14.6 18.2 5.8 9.4 10.5 8.8 13.9 5.4Z';
const PUSHPIN_NEEDLE_PATH = 'M10 14 4 20';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around an icon carries its label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const colorValue = useTheme().colors[color];
  if (name !== 'pushpin' && name !== 'pushpin-outline') {
    return <Ionicons name={name} size={size} color={colorValue} aria-hidden />;
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={PUSHPIN_HEAD_PATH + PUSHPIN_NEEDLE_PATH}
        fill={name === 'pushpin' ? colorValue : 'none'}
        stroke={colorValue}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
