import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { HostFormValues } from '../../connection/hostForm';
import { SPACING } from '../../theme';
import { FormField } from './FormField';
import { splitAddressIntoFields } from './splitAddressIntoFields';

export function AccountFields() {
  const form = useFormContext<HostFormValues>();
  const authMethod = useWatch({ control: form.control, name: 'authMethod' });
  return (
    <View style={styles.fields}>
      <FormField
        name="name"
        nextName="address"
        label="Name"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormField
        name="address"
        nextName="username"
        label="Address"
        placeholder="studio.local or 100.64.0.1"
        keyboardType="url"
        onBlur={() => splitAddressIntoFields(form)}
      />
      <View style={styles.row}>
        <FormField
          name="username"
          nextName={authMethod === 'password' ? 'password' : undefined}
          label="Username"
          style={styles.username}
        />
        <FormField
          name="port"
          label="Port"
          placeholder="22"
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          style={styles.port}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 14 },
  row: { flexDirection: 'row', gap: SPACING.md },
  username: { flex: 5 },
  port: { flex: 3 },
});
