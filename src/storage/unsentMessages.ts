import { z } from 'zod';

const pendingAttachmentSchema = z.object({
  id: z.string(),
  localUri: z.string(),
  width: z.number(),
  height: z.number(),
  byteCount: z.number(),
  remotePath: z.string().nullable(),
  status: z.enum(['queued', 'uploading', 'sent', 'failed']),
});
export type PendingAttachment = z.infer<typeof pendingAttachmentSchema>;

export const draftSchema = z.object({
  text: z.string(),
  attachments: z.array(pendingAttachmentSchema),
  /** The chat's newest `seq` when the draft was begun. A request with a higher one arrived later. */
  startedAtSeq: z.number(),
});
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { text: '', attachments: [], startedAtSeq: 0 };

/** A message that the host has not acknowledged. */
export const outboxMessageSchema = z.object({
  messageId: z.string(),
  hostId: z.string(),
  chatId: z.string(),
  text: z.string(),
  attachments: z.array(pendingAttachmentSchema),
  createdAt: z.string(),
  /** `waiting` for the connection or an earlier message; `failed` until the user retries or discards it. */
  status: z.enum(['waiting', 'sending', 'failed']),
  errorMessage: z.string().optional(),
});
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;
