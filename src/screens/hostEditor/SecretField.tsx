import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { FormField, type FormFieldProps } from './FormField';

export function SecretField(fieldProps: FormFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      {...fieldProps}
      secureTextEntry={!isRevealed}
      smartInsertDelete={false}
      returnKeyType="done"
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={`${isRevealed ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
