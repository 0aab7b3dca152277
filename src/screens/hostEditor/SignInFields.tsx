import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { HostFormValues } from '../../connection/hostForm';
import type { Host } from '../../storage/host';
import { KeyFields } from './KeyFields';
import { SecretField } from './SecretField';

const AUTH_METHODS = [
  { value: 'password', label: 'Password' },
  { value: 'key', label: 'Private key' },
] as const;

export function SignInFields({ host }: { host: Host | undefined }) {
  const { control } = useFormContext<HostFormValues>();
  const { field } = useController({ control, name: 'authMethod' });
  const hasStoredPassword = host?.authMethod === 'password';
  return (
    <View style={styles.fields}>
      <Section title="Sign in with">
        <SegmentedControl
          label="Sign-in method"
          options={AUTH_METHODS}
          value={field.value}
          onChange={field.onChange}
        />
      </Section>
      {field.value === 'key' ? (
        <KeyFields storedPublicKey={host?.publicKey ?? undefined} />
      ) : (
        <SecretField
          name="password"
          label="Password"
          autoComplete="current-password"
          placeholder={hasStoredPassword ? 'Saved' : undefined}
          hint={
            hasStoredPassword
              ? 'Leave it empty to keep the saved password.'
              : 'Kept in this device’s keychain. Tailscale SSH needs none.'
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 14 },
});
