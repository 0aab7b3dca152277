import type { UseFormReturn } from 'react-hook-form';
import type { HostFormValues } from '../../connection/hostForm';
import { parseAddress } from '../../connection/parseAddress';

/** Moves the username and port of an address such as `me@studio:2222` to their own fields. */
export function splitAddressIntoFields({
  getValues,
  setValue,
}: UseFormReturn<HostFormValues>): void {
  const parts = parseAddress(getValues('address'));
  for (const name of ['address', 'port', 'username'] as const) {
    const value = parts[name];
    if (value === undefined || value === getValues(name)) continue;
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }
}
