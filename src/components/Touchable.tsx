import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `dim` suits buttons; `highlight` suits rows, whose background changes instead. */
  feedback?: 'dim' | 'highlight';
}

/** A button that shows when it is pressed. */
export function Touchable({ style, feedback = 'dim', ...pressableProps }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dim: { opacity: 0.6 },
  highlight: { backgroundColor: colors.selectedSurface },
}));
