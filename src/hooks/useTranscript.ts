import type { ApprovalEvent } from '@porthole/protocol';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { type ChatReference, getChatKey } from '../chat/chat';
import { EMPTY_TRANSCRIPT, type Transcript } from '../chat/transcript';
import { useActions, useAppStores } from './useApp';
import { useAsyncResult } from './useAsyncResult';
import { useIsConnected } from './useHosts';

/** Follows a chat while mounted. While focused it is also marked read and raises no banner. */
export function useOpenChat(
  { hostId, chatId }: ChatReference,
  { isFocused, targetSeq }: { isFocused: boolean; targetSeq?: number },
): void {
  const { openChat, showChat } = useActions();

  useEffect(() => openChat({ hostId, chatId }, targetSeq), [openChat, hostId, chatId, targetSeq]);

  useEffect(() => {
    if (isFocused) return showChat({ hostId, chatId });
  }, [showChat, hostId, chatId, isFocused]);
}

export function useTranscript(chat: ChatReference): Transcript {
  const chatKey = getChatKey(chat);
  return useStore(useAppStores().transcripts, byChat => byChat[chatKey] ?? EMPTY_TRANSCRIPT);
}

/** The reply so far. It changes with each delta, so only the streaming row should use it. */
export function usePartialText(chat: ChatReference): string {
  const chatKey = getChatKey(chat);
  return useStore(useAppStores().partialTexts, byChat => byChat[chatKey] ?? '');
}

/** Loads the rest of a long approval's detail. A card must not approve until `isComplete`. */
export function useApprovalDetail(chat: ChatReference, approval: ApprovalEvent) {
  const { getHostClient } = useActions();
  const isConnected = useIsConnected(chat.hostId);
  const { seq: requestSeq, approvalDetail = '', hasMoreApprovalDetail } = approval;

  async function loadText(loadedText: string): Promise<string> {
    const page = await getHostClient(chat.hostId).getApprovalDetail({
      sessionId: chat.chatId,
      requestSeq,
      offset: loadedText.length,
    });
    return page.hasMoreText ? loadText(loadedText + page.text) : loadedText + page.text;
  }

  const { data, errorMessage, retry } = useAsyncResult(
    hasMoreApprovalDetail ? `${getChatKey(chat)}/${requestSeq}` : undefined,
    () => loadText(approvalDetail),
    { refreshKey: String(isConnected) },
  );
  const isComplete = !hasMoreApprovalDetail || data !== undefined;
  return {
    text: data ?? approvalDetail,
    isComplete,
    errorMessage: isComplete ? undefined : errorMessage,
    retry,
  };
}
