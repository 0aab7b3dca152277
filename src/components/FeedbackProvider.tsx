import { createContext, useCallback, useContext, useMemo, useState, type ReactNode } from 'react';
import { describeError } from '../connection/describeError';
import { ConfirmationSheet, type Confirmation } from './ConfirmationSheet';
import { SheetHost } from './SheetHost';
import { Toast, type ToastContent } from './Toast';

interface Feedback {
  /** Opens the confirmation sheet and resolves to whether the user confirmed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  showToast(text: string, kind?: ToastContent['kind']): void;
  /** Shows a failed action in the user's words: `action().catch(showError)`. */
  showError(error: unknown): void;
}

interface PendingConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

const FeedbackContext = createContext<Feedback | undefined>(undefined);

/** Hosts what appears above every screen: sheets, the confirmation sheet and the toast. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent>();
  const [confirmation, setConfirmation] = useState<PendingConfirmation>();

  const feedback = useMemo<Feedback>(
    () => ({
      requestConfirmation: request =>
        new Promise(resolve => setConfirmation({ ...request, resolve })),
      showToast: (text, kind = 'success') => setToast({ text, kind }),
      showError: error => setToast({ text: describeError(error), kind: 'error' }),
    }),
    [],
  );
  const dismissToast = useCallback(() => setToast(undefined), []);

  function handleAnswer(isConfirmed: boolean) {
    confirmation?.resolve(isConfirmed);
    setConfirmation(undefined);
  }

  return (
    <FeedbackContext value={feedback}>
      <SheetHost>
        {children}
        <ConfirmationSheet confirmation={confirmation} onAnswer={handleAnswer} />
      </SheetHost>
      {toast && <Toast content={toast} onDismiss={dismissToast} />}
    </FeedbackContext>
  );
}

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback must be called inside FeedbackProvider');
  return feedback;
}
