import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Chat } from '../../chat/chat';
import { CircleIcon } from '../../components/CircleButton';
import { useFeedback } from '../../components/FeedbackProvider';
import { Sheet } from '../../components/Sheet';
import { useForceQuit } from '../../components/useForceQuit';
import { useActions, useServices } from '../../hooks/useApp';
import type { MenuAction } from '../../platform/platformServices';
import { RenameForm } from './RenameForm';

export function ChatMenu({ chat }: { chat: Chat }) {
  const { hostId, chatId, isPinned, isMuted } = chat;
  const navigation = useNavigation();
  const { Menu, copyText } = useServices();
  const { setChatPinned, setChatMuted, deleteChat } = useActions();
  const { requestConfirmation, showToast, showError } = useFeedback();
  const forceQuit = useForceQuit();
  const [isRenaming, setIsRenaming] = useState(false);

  function copyResumeCommand() {
    copyText(`porthole resume ${chatId}`);
    showToast('Copied. Run it in a terminal on the computer.');
  }

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this chat?',
      message: `“${chat.title}” is removed from Porthole on all your devices. Your files and the agent’s own history stay.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await deleteChat(chat);
    navigation.goBack();
  }

  const actions: MenuAction[] = [
    {
      id: 'changes',
      title: 'Changes',
      systemImage: 'plus.forwardslash.minus',
      onSelect: () => navigation.navigate('Changes', { hostId, chatId }),
    },
    { id: 'rename', title: 'Rename', systemImage: 'pencil', onSelect: () => setIsRenaming(true) },
    {
      id: 'pin',
      title: isPinned ? 'Unpin' : 'Pin',
      systemImage: isPinned ? 'pin.slash' : 'pin',
      onSelect: () => setChatPinned(chat, !isPinned),
    },
    {
      id: 'mute',
      title: isMuted ? 'Unmute' : 'Mute',
      systemImage: isMuted ? 'bell' : 'bell.slash',
      onSelect: () => setChatMuted(chat, !isMuted),
    },
    {
      id: 'resume',
      title: 'Copy resume command',
      systemImage: 'terminal',
      onSelect: copyResumeCommand,
    },
    {
      id: 'forceQuit',
      title: 'Force quit',
      systemImage: 'xmark.octagon',
      isDestructive: true,
      onSelect: () => forceQuit(chat),
    },
    {
      id: 'delete',
      title: 'Delete',
      systemImage: 'trash',
      isDestructive: true,
      onSelect: () => confirmDelete().catch(showError),
    },
  ];

  return (
    <>
      <Menu actions={actions} accessibilityLabel="Chat options">
        <CircleIcon icon="ellipsis-horizontal" />
      </Menu>
      <Sheet isOpen={isRenaming} onDismiss={() => setIsRenaming(false)} title="Rename chat">
        <RenameForm chat={chat} onClose={() => setIsRenaming(false)} />
      </Sheet>
    </>
  );
}
