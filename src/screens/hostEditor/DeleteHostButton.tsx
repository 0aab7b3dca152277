import { useState } from 'react';
import { Button } from '../../components/Button';
import { useFeedback } from '../../components/FeedbackProvider';
import { useActions } from '../../hooks/useApp';
import { useIsConnected } from '../../hooks/useHosts';
import type { Host } from '../../storage/host';

const DELETE_MESSAGE =
  'Its password or key and its cached chats are removed from this device. Agents and chats on the computer stay as they are.';
const PUSH_WARNING =
  'The computer isn’t connected, so it may keep sending notifications for up to 30 days. To end them, connect before you delete it, or turn off Porthole’s notifications in the system settings.';

export function DeleteHostButton({ host, onDeleted }: { host: Host; onDeleted(): void }) {
  const { deleteHost } = useActions();
  const { requestConfirmation, showError } = useFeedback();
  const isConnected = useIsConnected(host.id);
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDelete() {
    const mayKeepPushing = host.hasPushRegistration && !isConnected;
    const isConfirmed = await requestConfirmation({
      title: `Delete ${host.name}?`,
      message: mayKeepPushing ? `${DELETE_MESSAGE}\n\n${PUSH_WARNING}` : DELETE_MESSAGE,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    try {
      await deleteHost(host.id);
      onDeleted();
    } catch (error) {
      showError(error);
      setIsDeleting(false);
    }
  }

  return (
    <Button
      label="Delete host"
      variant="danger"
      isLoading={isDeleting}
      onPress={() => void confirmDelete()}
    />
  );
}
