import * as z from 'zod';
import { conversationMessageSchema, getBlockText } from '../conversation/messageSchemas';

const commonFields = {
  uuid: z.string().optional(),
  timestamp: z.string().optional(),
  isSidechain: z.boolean().optional(),
};

const messageRecordSchema = conversationMessageSchema.extend({
  ...commonFields,
  cwd: z.string().optional(),
  entrypoint: z.string().optional(),
  effort: z.string().optional().catch(undefined),
  /** Text that Claude Code added in the user's role. */
  isMeta: z.boolean().optional(),
  isCompactSummary: z.boolean().optional(),
  origin: z.object({ kind: z.string() }).optional().catch(undefined),
  permissionMode: z.string().optional(),
});
export type MessageRecord = z.infer<typeof messageRecordSchema>;

/** The records of a transcript that are shown. Most of its lines are bookkeeping, and do not match. */
export const transcriptRecordSchema = z.discriminatedUnion('type', [
  messageRecordSchema,
  z.object({ ...commonFields, type: z.literal('system'), subtype: z.string() }),
  z.object({
    ...commonFields,
    type: z.literal('attachment'),
    /** A prompt typed in the middle of a turn. */
    attachment: z.object({
      type: z.literal('queued_command'),
      commandMode: z.literal('prompt'),
      prompt: z.string(),
    }),
  }),
]);
export type TranscriptRecord = z.infer<typeof transcriptRecordSchema>;

type UserInput = { type: 'prompt'; text: string } | { type: 'interruption' };

/** A command that Claude Code runs itself, such as `/model`, or the output of a command. */
const LOCAL_RECORD_PATTERN =
  /^<(command-name|local-command-\w+|bash-stdout|bash-stderr|task-notification)>/;

function findTagContent(text: string, tagName: string): string | undefined {
  return new RegExp(`<${tagName}>(.*?)</${tagName}>`, 's').exec(text)?.[1];
}

/** Returns what the user did, or `undefined` for a record in the user's role that is not shown. */
export function parseUserInput(record: MessageRecord): UserInput | undefined {
  const isFromUser =
    !record.isMeta && !record.isCompactSummary && (record.origin?.kind ?? 'human') === 'human';
  const text = getBlockText(record.message.content);
  if (record.type !== 'user' || !isFromUser || text === '' || LOCAL_RECORD_PATTERN.test(text))
    return undefined;

  if (text.startsWith('[Request interrupted by user')) return { type: 'interruption' };
  if (text.startsWith('<bash-input>'))
    return { type: 'prompt', text: `!${findTagContent(text, 'bash-input')}` };
  if (!text.startsWith('<command-message>')) return { type: 'prompt', text };

  const words = [findTagContent(text, 'command-name'), findTagContent(text, 'command-args')];
  return { type: 'prompt', text: words.filter(Boolean).join(' ') };
}

export function isFromTerminal(record: MessageRecord): boolean {
  return !record.entrypoint?.startsWith('sdk');
}
