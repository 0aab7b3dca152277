import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useFeedback } from '../../components/FeedbackProvider';
import type { HostFormValues } from '../../connection/hostForm';
import { useActions, useServices } from '../../hooks/useApp';
import { SPACING } from '../../theme';
import { FormField } from './FormField';
import { PublicKeyCard } from './PublicKeyCard';
import { SecretField } from './SecretField';

export function KeyFields({ storedPublicKey }: { storedPublicKey: string | undefined }) {
  const { control, setValue, clearErrors } = useFormContext<HostFormValues>();
  const [privateKey, publicKey] = useWatch({ control, name: ['privateKey', 'publicKey'] });
  const { generateKey } = useActions();
  const { pickTextFile } = useServices();
  const { showError } = useFeedback();

  function replaceKey(key: { privateKey?: string; publicKey?: string }) {
    setValue('privateKey', key.privateKey ?? '', { shouldDirty: true });
    setValue('publicKey', key.publicKey ?? '', { shouldDirty: true });
    setValue('passphrase', '', { shouldDirty: true });
    clearErrors(['privateKey', 'passphrase']);
  }

  async function importKeyFile() {
    const fileText = await pickTextFile();
    if (fileText !== undefined) replaceKey({ privateKey: fileText });
  }

  async function generateNewKey() {
    replaceKey({ publicKey: await generateKey() });
  }

  if (publicKey !== '') {
    return (
      <PublicKeyCard
        publicKey={publicKey}
        isStored={publicKey === storedPublicKey}
        onReplace={() => replaceKey({})}
      />
    );
  }

  return (
    <>
      <FormField
        name="privateKey"
        label="Private key"
        placeholder="Paste it here, from BEGIN to END"
        isMonospace
        multiline
        smartInsertDelete={false}
        importantForAutofill="no"
      />
      <View style={styles.buttons}>
        <Button
          label="Import file"
          icon="document-outline"
          variant="secondary"
          isCompact
          onPress={() => importKeyFile().catch(showError)}
          style={styles.button}
        />
        <Button
          label="Generate key"
          icon="key-outline"
          variant="secondary"
          isCompact
          onPress={() => generateNewKey().catch(showError)}
          style={styles.button}
        />
      </View>
      {privateKey !== '' && (
        <SecretField
          name="passphrase"
          label="Passphrase"
          placeholder="If the key has one"
          hint="Used once, to unlock the key for this device’s keychain."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
