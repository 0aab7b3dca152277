import * as z from 'zod';

export const toolArgumentsSchema = z.record(z.string(), z.unknown()).catch({});

const toolCallSchema = z.object({
  type: z.literal('toolCall'),
  id: z.string(),
  name: z.string(),
  arguments: toolArgumentsSchema,
});
export type ToolCall = Pick<z.infer<typeof toolCallSchema>, 'id' | 'name' | 'arguments'>;

/** Thinking, images and block types of newer versions parse as `other`. */
const blockSchema = z.union([
  z.object({ type: z.literal('text'), text: z.string() }),
  toolCallSchema,
  z.unknown().transform(() => ({ type: 'other' as const })),
]);
const contentSchema = z.union([z.string(), z.array(blockSchema)]);
type Content = z.infer<typeof contentSchema>;

const userMessageSchema = z.object({
  role: z.literal('user'),
  content: contentSchema,
  timestamp: z.number(),
  /** `agent` for text that OMP or an extension wrote in the user's role. */
  attribution: z.string().optional(),
  synthetic: z.boolean().optional(),
});
export type UserMessage = z.infer<typeof userMessageSchema>;

const assistantMessageSchema = z.object({
  role: z.literal('assistant'),
  content: z.array(blockSchema),
  timestamp: z.number(),
  stopReason: z.string().optional(),
  errorMessage: z.string().optional(),
  usage: z.object({ totalTokens: z.number().optional() }).optional(),
});
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;

const toolResultMessageSchema = z.object({
  role: z.literal('toolResult'),
  toolCallId: z.string(),
  toolName: z.string(),
  content: contentSchema,
  timestamp: z.number(),
  details: z.unknown().optional(),
  isError: z.boolean().optional(),
});
export type ToolResultMessage = z.infer<typeof toolResultMessageSchema>;

/** A message has the same form in RPC events, extension events and transcripts. */
export const ompMessageSchema = z.discriminatedUnion('role', [
  userMessageSchema,
  assistantMessageSchema,
  toolResultMessageSchema,
]);
export type OmpMessage = z.infer<typeof ompMessageSchema>;

export function getContentText(content: Content): string {
  if (typeof content === 'string') return content;
  return content.flatMap(block => (block.type === 'text' ? block.text : [])).join('\n\n');
}

/** Messages have no id outside the transcript, so their role and millisecond timestamp identify them. */
export function getSourceId({ role, timestamp }: OmpMessage): string {
  return `omp:${role}:${timestamp}`;
}

export function isTypedByUser(message: OmpMessage): message is UserMessage {
  return message.role === 'user' && message.attribution !== 'agent' && !message.synthetic;
}

export function getStringArgument(call: ToolCall, name: string): string | undefined {
  const value = call.arguments[name];
  return typeof value === 'string' ? value : undefined;
}
