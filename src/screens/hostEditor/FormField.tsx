import type { ComponentProps } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { TextField } from '../../components/TextField';
import type { HostFormValues } from '../../connection/hostForm';

type TextFieldName =
  'name' | 'address' | 'port' | 'username' | 'password' | 'privateKey' | 'passphrase';

export interface FormFieldProps extends Omit<ComponentProps<typeof TextField>, 'onBlur'> {
  name: TextFieldName;
  /** The field that the keyboard's Next key focuses. */
  nextName?: TextFieldName;
  onBlur?(): void;
}

/** A `TextField` bound to one value of the Host Editor's form. */
export function FormField({ name, nextName, onBlur, ...textFieldProps }: FormFieldProps) {
  const { control, setFocus } = useFormContext<HostFormValues>();
  const { field, fieldState } = useController({ control, name });

  function handleBlur() {
    onBlur?.();
    field.onBlur();
  }

  return (
    <TextField
      autoComplete="off"
      spellCheck={false}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      })}
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={handleBlur}
    />
  );
}
