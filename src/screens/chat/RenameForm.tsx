import { MAX_TITLE_LENGTH } from '@porthole/protocol';
import { useState } from 'react';
import type { Chat } from '../../chat/chat';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { TextField } from '../../components/TextField';
import { describeError } from '../../connection/describeError';
import { useActions } from '../../hooks/useApp';

export function RenameForm({ chat, onClose }: { chat: Chat; onClose(): void }) {
  const { renameChat } = useActions();
  const [title, setTitle] = useState(chat.title);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  async function saveTitle() {
    if (title.trim() === '') return setErrorMessage('Enter a name for this chat.');
    setIsSaving(true);
    try {
      await renameChat(chat, title);
      onClose();
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <>
      <TextField
        label="Name"
        value={title}
        error={errorMessage}
        onChangeText={setTitle}
        onSubmitEditing={saveTitle}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="sentences"
        returnKeyType="done"
        selectTextOnFocus
      />
      <ButtonRow>
        <Button label="Cancel" variant="muted" onPress={onClose} />
        <Button label="Save" isLoading={isSaving} onPress={saveTitle} />
      </ButtonRow>
    </>
  );
}
