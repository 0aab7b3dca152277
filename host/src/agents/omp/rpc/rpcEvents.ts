import * as z from 'zod';
import { ompMessageSchema } from '../conversation/ompMessages';

/** The frames that the adapter uses. Any other frame fails to parse and is skipped. */
export const rpcEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('message_update'),
    assistantMessageEvent: z.object({ type: z.literal('text_delta'), delta: z.string() }),
  }),
  z.object({ type: z.literal('message_end'), message: ompMessageSchema }),
  z.object({ type: z.literal('agent_start') }),
  z.object({ type: z.literal('agent_end'), yielded: z.boolean().optional() }),
  z.object({
    type: z.literal('prompt_result'),
    id: z.string(),
    status: z.enum(['completed', 'aborted', 'error']).catch('completed'),
    error: z.object({ message: z.string() }).optional(),
  }),
  z.object({ type: z.literal('command_output'), text: z.string() }),
  z.object({
    type: z.literal('notice'),
    level: z.string(),
    message: z.string(),
    source: z.string().optional(),
  }),
  z.object({ type: z.literal('auto_retry_start'), attempt: z.number(), errorMessage: z.string() }),
  z.object({ type: z.literal('todo_updated'), phases: z.unknown() }),
  z.object({ type: z.enum(['model_changed', 'thinking_level_changed', 'auto_compaction_end']) }),
]);
export type RpcEvent = z.infer<typeof rpcEventSchema>;

/** Without a filter, OMP repeats the whole reply with every delta and sends each tool result twice. */
export const EVENT_FILTER_COMMAND = {
  type: 'set_event_filter',
  messageUpdates: 'delta',
  events: [
    'message_update',
    'message_end',
    'agent_start',
    'agent_end',
    'notice',
    'auto_retry_start',
    'todo_updated',
    'model_changed',
    'thinking_level_changed',
    'auto_compaction_end',
  ],
};
