import type { AgentStep } from '@porthole/protocol/sessions';
import * as z from 'zod';
import { getDisplayPath } from '../../displayPath';
import { createUnifiedDiff } from '../../unifiedDiff';
import { findEditedPath } from './editPreview';
import { convertNumberedDiff } from './numberedDiff';
import {
  getContentText,
  getStringArgument,
  type ToolCall,
  type ToolResultMessage,
} from './ompMessages';

/** These tools appear in the chat as questions and as the task list. */
const HIDDEN_TOOL_NAMES = ['ask', 'todo'];
const SEARCH_TOOL_NAMES = ['grep', 'glob', 'find', 'ast_grep', 'web_search'];

const fileEditSchema = z.object({
  path: z.string(),
  diff: z.string(),
  isError: z.boolean().optional(),
});
const editDetailsSchema = z.union([
  z
    .object({ perFileResults: z.array(fileEditSchema).min(1) })
    .transform(details => details.perFileResults),
  fileEditSchema.transform(fileEdit => [fileEdit]),
]);
const bashDetailsSchema = z.object({ exitCode: z.number() });

type StepDescription = Pick<AgentStep, 'type' | 'label' | 'path'>;

function describeFileStep(
  type: 'edit' | 'read',
  path: string | undefined,
  cwd: string,
): StepDescription {
  if (path === undefined) return { type, label: 'Files' };
  const displayPath = getDisplayPath(path, cwd);
  return { type, label: displayPath, path: displayPath };
}

function describeToolCall(call: ToolCall, cwd: string): StepDescription {
  if (SEARCH_TOOL_NAMES.includes(call.name)) {
    const query =
      getStringArgument(call, 'pattern') ??
      getStringArgument(call, 'query') ??
      getStringArgument(call, 'path');
    return { type: 'read', label: query ? `Search for ${query}` : 'Search' };
  }
  switch (call.name) {
    case 'bash':
      return { type: 'command', label: getStringArgument(call, 'command') ?? call.name };
    case 'read':
      return describeFileStep('read', getStringArgument(call, 'path'), cwd);
    case 'edit':
    case 'write':
    case 'ast_edit':
      return describeFileStep('edit', findEditedPath(call), cwd);
    default:
      return { type: 'command', label: `Use the ${call.name} tool` };
  }
}

export function listStartedSteps(call: ToolCall, cwd: string): AgentStep[] {
  if (HIDDEN_TOOL_NAMES.includes(call.name)) return [];
  return [{ stepId: call.id, status: 'running', ...describeToolCall(call, cwd) }];
}

/** An edit of several files finishes as one step for each file. */
export function listFinishedSteps(
  call: ToolCall,
  result: ToolResultMessage,
  cwd: string,
): AgentStep[] {
  if (HIDDEN_TOOL_NAMES.includes(call.name)) return [];

  const fileEdits =
    call.name === 'edit' ? editDetailsSchema.safeParse(result.details).data : undefined;
  if (fileEdits?.some(({ diff }) => diff !== '')) {
    return fileEdits.map(({ path, diff, isError }, index) => ({
      ...describeFileStep('edit', path, cwd),
      stepId: index === 0 ? call.id : `${call.id}:${index}`,
      status: isError ? 'failed' : 'done',
      diff: convertNumberedDiff(getDisplayPath(path, cwd), diff),
    }));
  }

  const description = describeToolCall(call, cwd);
  const step: AgentStep = {
    ...description,
    stepId: call.id,
    status: result.isError ? 'failed' : 'done',
  };
  const content = getStringArgument(call, 'content');
  if (call.name === 'write' && content !== undefined && !result.isError) {
    // The result has no earlier text, so the whole file reads as added.
    return [{ ...step, diff: createUnifiedDiff(description.label, '', content) }];
  }

  // OMP reports an exit code only when it is not 0.
  const exitCode = bashDetailsSchema.safeParse(result.details).data?.exitCode;
  return [{ ...step, exitCode, output: getContentText(result.content) }];
}
