import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { type ChatReference, getChatKey, isSameChat } from '../chat/chat';
import { type Draft, EMPTY_DRAFT, type OutboxMessage } from '../storage/unsentMessages';
import type { UnsentContent } from '../stores/deletedChats';
import { useActions, useAppStores } from './useApp';
import { type AsyncResult, useAsyncResult } from './useAsyncResult';
import { useIsConnected } from './useHosts';

export function useDraft(chat: ChatReference): Draft {
  const chatKey = getChatKey(chat);
  return useStore(useAppStores().drafts, byChat => byChat[chatKey] ?? EMPTY_DRAFT);
}

/** The chat's unacknowledged messages, oldest first. */
export function useOutboxMessages(chat: ChatReference): OutboxMessage[] {
  return useStore(
    useAppStores().outbox,
    useShallow(byId => Object.values(byId).filter(message => isSameChat(message, chat))),
  );
}

/** The first deleted chat's unsent content whose notice the user has not closed. */
export function useUnsentContent(): UnsentContent | undefined {
  return useStore(useAppStores().unsentContents, byChat =>
    Object.values(byChat).find(({ isDismissed }) => !isDismissed),
  );
}

/** The uploaded fraction, from 0 to 1, of an attachment whose status is `uploading`. */
export function useUploadProgress(attachmentId: string): number {
  return useStore(useAppStores().uploadProgress, byId => byId[attachmentId] ?? 0);
}

export function useAttachmentUri(hostId: string, remotePath: string): AsyncResult<string> {
  const { loadAttachmentUri } = useActions();
  const isConnected = useIsConnected(hostId);
  return useAsyncResult(`${hostId}:${remotePath}`, () => loadAttachmentUri(hostId, remotePath), {
    refreshKey: String(isConnected),
  });
}
