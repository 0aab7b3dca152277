import { MAX_ATTACHMENT_COUNT } from '@porthole/protocol';
import { type ChatReference, getChatKey } from '../chat/chat';
import { getLastSeq } from '../chat/eventLog';
import { UserFacingError } from '../connection/describeError';
import { removeEntry, setEntry } from '../storage/recordStore';
import { type Draft, EMPTY_DRAFT, type PendingAttachment } from '../storage/unsentMessages';
import type { ComposerActions } from './appActions';
import type { AppModules } from './appModules';

/** Describes an image that is already on the host. Only its path is known. */
function createUploadedAttachment(remotePath: string, localUri = ''): PendingAttachment {
  const id = crypto.randomUUID();
  return { id, localUri, remotePath, width: 0, height: 0, byteCount: 0, status: 'sent' };
}

export function createComposerActions(modules: AppModules): ComposerActions {
  const { services, data, openChats, attachments, outbox } = modules;

  const getDraft = (chat: ChatReference) => data.drafts.getState()[getChatKey(chat)] ?? EMPTY_DRAFT;

  function updateDraft(chat: ChatReference, changes: Partial<Draft>): void {
    const chatKey = getChatKey(chat);
    const startedAtSeq =
      data.drafts.getState()[chatKey]?.startedAtSeq ??
      getLastSeq(openChats.findOpenChat(chat)?.log.events ?? []);
    const draft = { ...getDraft(chat), ...changes, startedAtSeq };
    if (draft.text === '' && draft.attachments.length === 0) removeEntry(data.drafts, chatKey);
    else setEntry(data.drafts, chatKey, draft);
  }

  function sendMessage(chat: ChatReference, text: string, images: PendingAttachment[]): void {
    const messageId = outbox.addMessage(chat, text, images);
    const openChat = openChats.findOpenChat(chat);
    openChat?.setSentMessageId(messageId);
    openChat?.showLatestEvents();
  }

  return {
    setDraftText: (chat, text) => updateDraft(chat, { text }),

    appendDraftQuote(chat, { path, lineNumber, text }) {
      const quote = `${path}:${lineNumber}\n> ${text}\n\n`;
      const draftText = getDraft(chat).text.trimEnd();
      updateDraft(chat, { text: draftText === '' ? quote : `${draftText}\n\n${quote}` });
    },

    async attachImages(chat) {
      const freeSlotCount = MAX_ATTACHMENT_COUNT - getDraft(chat).attachments.length;
      if (freeSlotCount <= 0) {
        throw new UserFacingError(`A message can have at most ${MAX_ATTACHMENT_COUNT} images.`);
      }
      const result = await services.images.pickImages(freeSlotCount);
      if (result.status !== 'picked') return result.status;

      // One at a time, since each decoded photo takes tens of megabytes.
      for (const image of result.images.slice(0, freeSlotCount)) {
        const attachment = await attachments.createAttachment(image);
        updateDraft(chat, { attachments: [...getDraft(chat).attachments, attachment] });
      }
      return 'picked';
    },

    removeAttachment(chat, attachmentId) {
      const keptAttachments = getDraft(chat).attachments.filter(({ id }) => id !== attachmentId);
      updateDraft(chat, { attachments: keptAttachments });
    },

    async sendDraft(chat) {
      const draft = getDraft(chat);
      if (draft.text.trim() === '' && draft.attachments.length === 0) return;
      sendMessage(chat, draft.text, draft.attachments);
      removeEntry(data.drafts, getChatKey(chat));
    },

    sendText: async (chat, text) => sendMessage(chat, text, []),

    async resendMessage(chat, { text, attachments: remotePaths = [] }) {
      const localUris = data.localImages.getState();
      const images = remotePaths.map(path => createUploadedAttachment(path, localUris[path]));
      sendMessage(chat, text, images);
    },

    retryOutboxMessage: outbox.retryMessage,
    discardOutboxMessage: outbox.discardMessage,
    loadAttachmentUri: attachments.loadAttachmentUri,
  };
}
