import * as z from 'zod';

const roleSchema = z.enum(['user', 'agent', 'tool', 'system']);

const baseEventSchema = z.object({
  seq: z.number(),
  role: roleSchema,
  createdAt: z.string().optional(),
});

export const choiceSchema = z.object({
  n: z.number(),
  label: z.string(),
  description: z.string().optional(),
  /** In an approval: this choice refuses, and the answer's `text` may carry a note. */
  isRefusal: z.boolean().optional(),
  /** In a picker: the setting's value. */
  value: z.string().optional(),
  /** In a picker: the value in use when the picker was opened. */
  isCurrent: z.boolean().optional(),
});
export type Choice = z.infer<typeof choiceSchema>;

export const contextUsageSchema = z.object({
  usedTokenCount: z.number(),
  maxTokenCount: z.number(),
  categories: z.array(z.object({ label: z.string(), tokenCount: z.number() })),
});
export type ContextUsage = z.infer<typeof contextUsageSchema>;

export const textEventSchema = baseEventSchema.extend({
  kind: z.literal('text'),
  text: z.string(),
  /** Role `user`; absent for a prompt typed in a terminal. */
  messageId: z.string().optional(),
  attachments: z.array(z.string()).optional(),
  /** Role `agent`: this event continues the text of the previous one. */
  isContinuation: z.boolean().optional(),
  /** Role `system`. */
  severity: z.enum(['info', 'error']).optional(),
  /** Role `system`: the figures behind the reply to `/context`. */
  contextUsage: contextUsageSchema.optional(),
});
export type TextEvent = z.infer<typeof textEventSchema>;

const messageStatusEventSchema = baseEventSchema.extend({
  kind: z.literal('message_status'),
  messageId: z.string(),
  status: z.enum(['queued', 'delivered', 'withdrawn', 'unconfirmed']),
  /** With `queued`: the message waits for `resumeQueue`. */
  isPaused: z.boolean().optional(),
  /** With `delivered` or `unconfirmed`: a copy of the message's event, unless that is the previous one. */
  message: textEventSchema.optional(),
});
export type MessageStatusEvent = z.infer<typeof messageStatusEventSchema>;

const toolRunEventSchema = baseEventSchema.extend({
  kind: z.literal('tool_run'),
  stepId: z.string(),
  type: z.enum(['command', 'edit', 'read']),
  label: z.string(),
  status: z.enum(['running', 'done', 'failed']),
  path: z.string().optional(),
  exitCode: z.number().optional(),
  addedLineCount: z.number().optional(),
  removedLineCount: z.number().optional(),
});
export type ToolRunEvent = z.infer<typeof toolRunEventSchema>;

const baseRequestSchema = baseEventSchema.extend({
  text: z.string(),
  choices: z.array(choiceSchema),
});

const approvalEventSchema = baseRequestSchema.extend({
  kind: z.literal('approval'),
  approvalDetail: z.string().optional(),
  /** `diff` is a unified diff and `plan` is Markdown. */
  approvalDetailType: z.enum(['command', 'diff', 'plan', 'text']).optional(),
  /** True when `getApprovalDetail` has more text after `approvalDetail`. */
  hasMoreApprovalDetail: z.boolean().optional(),
  path: z.string().optional(),
  /** True when only the terminal on the computer can answer. */
  isTerminalOnly: z.boolean().optional(),
});
export type ApprovalEvent = z.infer<typeof approvalEventSchema>;

const questionEventSchema = baseRequestSchema.extend({
  kind: z.literal('question'),
  isMultiSelect: z.boolean().optional(),
  allowsText: z.boolean().optional(),
  isTerminalOnly: z.boolean().optional(),
});
export type QuestionEvent = z.infer<typeof questionEventSchema>;

export const settingNameSchema = z.enum(['model', 'effort', 'permissionMode']);
export type SettingName = z.infer<typeof settingNameSchema>;

const pickerEventSchema = baseRequestSchema.extend({
  kind: z.literal('picker'),
  setting: settingNameSchema,
  messageId: z.string(),
});
export type PickerEvent = z.infer<typeof pickerEventSchema>;

const answerEventSchema = baseEventSchema.extend({
  kind: z.literal('answer'),
  requestSeq: z.number(),
  outcome: z.enum(['answered', 'cancelled']),
  /** Empty when the request was cancelled, or a terminal answered without saying how. */
  selectedChoiceNumbers: z.array(z.number()),
  text: z.string().optional(),
});
export type AnswerEvent = z.infer<typeof answerEventSchema>;

export const requestEventSchema = z.discriminatedUnion('kind', [
  approvalEventSchema,
  questionEventSchema,
  pickerEventSchema,
]);
export type RequestEvent = z.infer<typeof requestEventSchema>;

const knownEventSchema = z.discriminatedUnion('kind', [
  textEventSchema,
  messageStatusEventSchema,
  toolRunEventSchema,
  approvalEventSchema,
  questionEventSchema,
  pickerEventSchema,
  answerEventSchema,
]);

/** An event from a newer host reads as plain system text, so the sequence keeps no gap. */
const unknownEventSchema = z
  .object({
    seq: z.number(),
    kind: z.string(),
    text: z.string().optional(),
    createdAt: z.string().optional(),
  })
  .transform(({ seq, kind, text, createdAt }): TextEvent => ({
    seq,
    role: 'system',
    kind: 'text',
    text: text ?? kind,
    createdAt,
  }));

export const sessionEventSchema = z.union([knownEventSchema, unknownEventSchema]);
export type SessionEvent = z.infer<typeof knownEventSchema>;

export function isRequestEvent(event: SessionEvent): event is RequestEvent {
  return event.kind === 'approval' || event.kind === 'question' || event.kind === 'picker';
}
