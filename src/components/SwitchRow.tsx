import { Switch } from 'react-native';
import { LIGHT_COLORS, useTheme } from '../theme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      accessory={
        <Switch
          aria-label={rowProps.label}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.disabled, true: colors.success }}
          thumbColor={LIGHT_COLORS.surface}
        />
      }
    />
  );
}
