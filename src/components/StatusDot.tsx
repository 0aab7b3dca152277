import { View } from 'react-native';
import { RADII, TONE_COLORS, useTheme, type Tone } from '../theme';

const DOT_SIZE = 7;

/** Colour alone says too little, so text beside the dot or a label around it names the status. */
export function StatusDot({ tone }: { tone: Tone }) {
  const backgroundColor = useTheme().colors[TONE_COLORS[tone].text];
  return (
    <View
      style={{ width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.pill, backgroundColor }}
    />
  );
}
