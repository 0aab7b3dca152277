import { Text, type TextProps } from 'react-native';
import { FONT_WEIGHTS, TYPOGRAPHY, useTheme, type ColorName, type TextVariant } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
