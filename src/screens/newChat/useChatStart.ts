import { hasErrorCode } from '@porthole/protocol';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ChatReference } from '../../chat/chat';
import { useFeedback } from '../../components/FeedbackProvider';
import { createOpenChatAction } from '../../navigation/actions';

type ChatRequest = (shouldTrustDirectory: boolean) => Promise<ChatReference>;

/** Requests a chat and opens it, asking first if its directory's configuration runs programs. */
export function useChatStart() {
  const navigation = useNavigation();
  const { requestConfirmation, showError } = useFeedback();
  const [isStarting, setIsStarting] = useState(false);

  function confirmTrust(configPaths: string[]): Promise<boolean> {
    return requestConfirmation({
      title: 'Trust this folder?',
      message: [
        'These files make the agent run programs on your computer without asking:',
        configPaths.map(path => `•  ${path}`).join('\n'),
        'Continue only if you know where they came from.',
      ].join('\n\n'),
      confirmLabel: 'Trust folder',
      isDestructive: false,
    });
  }

  async function requestWithTrust(requestChat: ChatRequest): Promise<ChatReference | undefined> {
    try {
      return await requestChat(false);
    } catch (error) {
      if (!hasErrorCode(error, 'directory_not_trusted')) throw error;
      const isTrusted = await confirmTrust(error.details.paths ?? []);
      return isTrusted ? requestChat(true) : undefined;
    }
  }

  async function startChat(requestChat: ChatRequest) {
    setIsStarting(true);
    try {
      const chat = await requestWithTrust(requestChat);
      // The user may have left while the host was answering.
      if (chat && navigation.isFocused()) navigation.dispatch(createOpenChatAction(chat));
    } catch (error) {
      showError(error);
    } finally {
      setIsStarting(false);
    }
  }

  return { startChat, isStarting };
}
