import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  size?: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A bare icon with a full-size target, for use inside a field or a row. */
export function IconButton({
  icon,
  label,
  size = 20,
  color = 'mutedText',
  style,
  onPress,
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
