import type { AgentStep } from '@porthole/protocol/sessions';
import * as z from 'zod';
import { createUnifiedDiff, formatHunks } from '../../unifiedDiff';
import { getBlockText, type ToolResultBlock } from './messageSchemas';
import type { StepDescription } from './toolCalls';

const EXIT_CODE_PATTERN = /^Exit code (\d+)\n?/;
const ERROR_TAG_PATTERN = /<\/?tool_use_error>/g;

const createdFileSchema = z.object({ type: z.literal('create'), content: z.string() });

const changedFileSchema = z.object({
  structuredPatch: z.array(
    z.object({
      oldStart: z.number(),
      oldLines: z.number(),
      newStart: z.number(),
      newLines: z.number(),
      lines: z.array(z.string()),
    }),
  ),
});

const commandResultSchema = z.object({ stdout: z.string(), stderr: z.string() });
const readResultSchema = z.object({ file: z.object({ content: z.string() }) });

function formatResultDiff(fileName: string, result: unknown): string | undefined {
  const content = createdFileSchema.safeParse(result).data?.content;
  if (content !== undefined) return createUnifiedDiff(fileName, '', content);
  const hunks = changedFileSchema.safeParse(result).data?.structuredPatch;
  return hunks?.length ? formatHunks(fileName, hunks) : undefined;
}

/** Prefers the structured `result`, because the block's text has additions meant for the model. */
function getOutput(block: ToolResultBlock, result: unknown): string {
  const command = commandResultSchema.safeParse(result).data;
  if (command) return [command.stdout, command.stderr].filter(Boolean).join('\n');
  return readResultSchema.safeParse(result).data?.file.content ?? getBlockText(block.content);
}

/** Returns the finished step. `result` is the tool's structured output. */
export function createFinishedStep(
  description: StepDescription,
  block: ToolResultBlock,
  result: unknown,
): AgentStep {
  const step = { ...description, stepId: block.tool_use_id };
  if (block.is_error) {
    const text = getBlockText(block.content).replace(ERROR_TAG_PATTERN, '');
    const exitCode = EXIT_CODE_PATTERN.exec(text)?.[1];
    return {
      ...step,
      status: 'failed',
      exitCode: exitCode === undefined ? undefined : Number(exitCode),
      output: text.replace(EXIT_CODE_PATTERN, ''),
    };
  }

  const diff =
    description.type === 'edit' ? formatResultDiff(description.label, result) : undefined;
  if (diff) return { ...step, status: 'done', diff };
  return { ...step, status: 'done', output: getOutput(block, result) };
}
