import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { describeError } from '../../connection/describeError';
import { useActions, useServices } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useSettings';
import { SPACING } from '../../theme';

interface RelayFormProps {
  onClose(): void;
  /** The user saved an address that is not empty. */
  onAddressSaved?(): void;
}

function RelayForm({ onClose, onAddressSaved }: RelayFormProps) {
  const { setRelayUrl } = useActions();
  const { defaultRelayUrl } = useServices();
  const relayUrlOverride = useSettings(settings => settings.relayUrlOverride);
  const [text, setText] = useState(relayUrlOverride ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();

  function saveAddress() {
    try {
      setRelayUrl(text);
    } catch (error) {
      return setErrorMessage(describeError(error));
    }
    onClose();
    if (text.trim() !== '') onAddressSaved?.();
  }

  return (
    <>
      <AppText variant="callout" color="secondaryText" style={styles.explanation}>
        Your computer sends notifications through a relay, which forwards them and stores nothing.
      </AppText>
      <TextField
        label="Relay address"
        value={text}
        placeholder={defaultRelayUrl || 'https://'}
        error={errorMessage}
        hint={
          defaultRelayUrl
            ? 'Leave it empty to use the app’s own relay.'
            : 'This app has no relay of its own. Run the one that comes with Porthole, on your computer or a server, and enter its address.'
        }
        keyboardType="url"
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveAddress}
      />
      <ButtonRow>
        <Button label="Cancel" variant="muted" onPress={onClose} />
        <Button label="Save address" onPress={saveAddress} />
      </ButtonRow>
    </>
  );
}

export function RelaySheet({ isOpen, ...formProps }: RelayFormProps & { isOpen: boolean }) {
  return (
    <Sheet isOpen={isOpen} title="Notification relay" onDismiss={formProps.onClose}>
      <RelayForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { marginBottom: SPACING.sm },
});
