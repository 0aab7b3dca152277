import * as z from 'zod';

const textBlockSchema = z.object({ type: z.literal('text'), text: z.string() });

/** An array that drops the elements that do not match `schema`, such as block types of a newer version. */
function createLenientArraySchema<Element>(schema: z.ZodType<Element>) {
  return z
    .array(schema.optional().catch(undefined))
    .transform(elements => elements.filter(element => element !== undefined));
}

/** Content is a list of blocks, or a string that stands for one text block. */
function createContentSchema<Block>(blockSchema: z.ZodType<Block>) {
  return z.preprocess(
    content => (typeof content === 'string' ? [{ type: 'text', text: content }] : (content ?? [])),
    createLenientArraySchema(blockSchema),
  );
}

const toolUseBlockSchema = z.object({
  type: z.literal('tool_use'),
  id: z.string(),
  name: z.string(),
  input: z.record(z.string(), z.unknown()),
});

const toolResultBlockSchema = z.object({
  type: z.literal('tool_result'),
  tool_use_id: z.string(),
  content: createContentSchema(textBlockSchema).default([]),
  is_error: z.boolean().optional(),
});
export type ToolResultBlock = z.infer<typeof toolResultBlockSchema>;

const blockSchema = z.discriminatedUnion('type', [
  textBlockSchema,
  toolUseBlockSchema,
  toolResultBlockSchema,
]);
type Block = z.infer<typeof blockSchema>;

/** A user or assistant message. The SDK's stream and a transcript share its form, but for the marked fields. */
export const conversationMessageSchema = z.object({
  type: z.enum(['user', 'assistant']),
  uuid: z.string().optional(),
  message: z.object({ content: createContentSchema(blockSchema), model: z.string().optional() }),
  /** The category of the provider failure that an assistant message reports. */
  error: z.string().optional().catch(undefined),
  /** Stream only. */
  tool_use_result: z.unknown().optional(),
  parent_tool_use_id: z.string().nullish(),
  /** Transcript only. */
  toolUseResult: z.unknown().optional(),
});
export type ConversationMessage = z.infer<typeof conversationMessageSchema>;

/** The `model` of an assistant message that Claude Code wrote itself. */
export const SYNTHETIC_MODEL = '<synthetic>';

export function getBlockText(blocks: Block[]): string {
  return blocks.flatMap(block => (block.type === 'text' ? [block.text] : [])).join('\n\n');
}
