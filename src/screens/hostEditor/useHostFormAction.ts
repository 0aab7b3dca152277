import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useFeedback } from '../../components/FeedbackProvider';
import { describeError } from '../../connection/describeError';
import type { HostFormValues } from '../../connection/hostForm';
import { SshError, type SshErrorCode } from '../../ssh/sshError';
import { splitAddressIntoFields } from './splitAddressIntoFields';

const FIELDS_BY_ERROR_CODE: Partial<Record<SshErrorCode, 'privateKey' | 'passphrase'>> = {
  key_is_public: 'privateKey',
  key_is_hardware: 'privateKey',
  key_is_truncated: 'privateKey',
  key_unsupported: 'privateKey',
  key_needs_passphrase: 'passphrase',
  key_passphrase_wrong: 'passphrase',
};

/** The first frame commits the pending render, and the second follows its paint. */
function waitForPaint(): Promise<void> {
  return new Promise(resolve => {
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  });
}

/** Runs `action` with the form's values once they are valid, and shows a bad key beside its field. */
export function useHostFormAction(
  form: UseFormReturn<HostFormValues>,
  action: (values: HostFormValues) => Promise<void>,
) {
  const { showError } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);

  function reportError(error: unknown) {
    const fieldName = error instanceof SshError ? FIELDS_BY_ERROR_CODE[error.code] : undefined;
    if (!fieldName) return showError(error);
    form.setError(fieldName, { message: describeError(error) }, { shouldFocus: true });
  }

  async function runWithValues(values: HostFormValues) {
    Keyboard.dismiss();
    setIsRunning(true);
    try {
      // Decrypting a key blocks the JavaScript thread for seconds, so the spinner starts first.
      if (values.passphrase !== '') await waitForPaint();
      await action(values);
    } catch (error) {
      reportError(error);
    } finally {
      setIsRunning(false);
    }
  }

  function runAction() {
    // A tap on a button does not blur the address field.
    splitAddressIntoFields(form);
    void form.handleSubmit(runWithValues)();
  }

  return { runAction, isRunning };
}
