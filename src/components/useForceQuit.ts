import { useCallback } from 'react';
import type { Chat } from '../chat/chat';
import { useActions } from '../hooks/useApp';
import { useFeedback } from './FeedbackProvider';

/** Returns a function that force-quits a chat's agent once the user has confirmed. */
export function useForceQuit(): (chat: Chat) => Promise<void> {
  const { forceQuitChat } = useActions();
  const { requestConfirmation, showError } = useFeedback();
  return useCallback(
    async chat => {
      const isConfirmed = await requestConfirmation({
        title: 'Force quit this agent?',
        message: `The agent in “${chat.title}” and the commands it started end at once. The conversation stays, and your next message resumes it.`,
        confirmLabel: 'Force quit',
      });
      if (isConfirmed) await forceQuitChat(chat).catch(showError);
    },
    [forceQuitChat, requestConfirmation, showError],
  );
}
