import type { Chat } from '../../chat/chat';
import type { IconName } from '../../components/Icon';
import { useForceQuit } from '../../components/useForceQuit';
import { useActions } from '../../hooks/useApp';

export interface ChatRowAction {
  name: string;
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onSelect(): void;
}

/** The actions behind a swipe, which screen readers offer too. */
export function useChatRowActions(chat: Chat): ChatRowAction[] {
  const { setChatPinned, setChatMuted } = useActions();
  const forceQuit = useForceQuit();
  const pinAction: ChatRowAction = {
    name: 'pin',
    label: chat.isPinned ? 'Unpin' : 'Pin',
    icon: chat.isPinned ? 'pushpin' : 'pushpin-outline',
    onSelect: () => setChatPinned(chat, !chat.isPinned),
  };
  const muteAction: ChatRowAction = {
    name: 'mute',
    label: chat.isMuted ? 'Unmute' : 'Mute',
    icon: chat.isMuted ? 'notifications-outline' : 'notifications-off-outline',
    onSelect: () => setChatMuted(chat, !chat.isMuted),
  };
  const forceQuitAction: ChatRowAction = {
    name: 'forceQuit',
    label: 'Force quit',
    icon: 'power',
    isDestructive: true,
    onSelect: () => forceQuit(chat),
  };
  return chat.state === 'disconnected'
    ? [pinAction, muteAction]
    : [pinAction, muteAction, forceQuitAction];
}
