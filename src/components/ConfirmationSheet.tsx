import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

interface ConfirmationSheetProps {
  confirmation: Confirmation | undefined;
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmationSheet({ confirmation, onAnswer }: ConfirmationSheetProps) {
  return (
    <Sheet
      isOpen={confirmation !== undefined}
      title={confirmation?.title}
      onDismiss={() => onAnswer(false)}
    >
      {confirmation && (
        <>
          <AppText variant="callout" color="secondaryText">
            {confirmation.message}
          </AppText>
          <ButtonRow>
            <Button
              label={confirmation.cancelLabel ?? 'Cancel'}
              variant="muted"
              onPress={() => onAnswer(false)}
            />
            <Button
              label={confirmation.confirmLabel}
              variant={confirmation.isDestructive === false ? 'primary' : 'danger'}
              onPress={() => onAnswer(true)}
            />
          </ButtonRow>
        </>
      )}
    </Sheet>
  );
}
