import type { AgentUpdate } from '@porthole/protocol/sessions';
import {
  type ConversationMessage,
  getBlockText,
  SYNTHETIC_MODEL,
  type ToolResultBlock,
} from './messageSchemas';
import { formatProviderError } from './providerErrors';
import type { TaskList } from './taskList';
import { describeToolCall, type ToolCall } from './toolCalls';
import { createFinishedStep } from './toolResults';

function translateText(message: ConversationMessage, createdAt: string | undefined): AgentUpdate[] {
  const text = getBlockText(message.message.content);
  // A subagent's text is its report to the main agent, and shows as the output of that step.
  if (message.type === 'user' || message.parent_tool_use_id || text.trim() === '') return [];

  const source = { sourceId: message.uuid, createdAt };
  if (message.error) {
    return [
      {
        type: 'notice',
        severity: 'error',
        text: formatProviderError(message.error, text),
        ...source,
      },
    ];
  }
  if (message.message.model === SYNTHETIC_MODEL) {
    return [{ type: 'notice', severity: 'info', text, ...source }];
  }
  return [{ type: 'agentText', text, ...source }];
}

/** Turns the replies, tool calls and tool results of one conversation into updates. */
export class ConversationTranslator {
  /** The calls that have no result yet, by tool use id. */
  readonly openCalls = new Map<string, ToolCall>();

  constructor(
    private readonly cwd: string,
    private readonly taskList: TaskList,
  ) {}

  translateMessage(message: ConversationMessage, createdAt?: string): AgentUpdate[] {
    const result = message.tool_use_result ?? message.toolUseResult;
    const toolUpdates = message.message.content.flatMap(block => {
      if (block.type === 'tool_use') return this.openCall(block.id, block, createdAt);
      if (block.type === 'tool_result') return this.closeCall(block, result, createdAt);
      return [];
    });
    return [...translateText(message, createdAt), ...toolUpdates];
  }

  private openCall(stepId: string, call: ToolCall, createdAt: string | undefined): AgentUpdate[] {
    this.openCalls.set(stepId, call);
    const description = describeToolCall(call, this.cwd);
    if (!description) return [];
    return [{ type: 'step', step: { ...description, stepId, status: 'running' }, createdAt }];
  }

  private closeCall(
    block: ToolResultBlock,
    result: unknown,
    createdAt: string | undefined,
  ): AgentUpdate[] {
    const call = this.openCalls.get(block.tool_use_id);
    if (!call) return [];
    this.openCalls.delete(block.tool_use_id);

    const description = describeToolCall(call, this.cwd);
    if (description) {
      return [{ type: 'step', step: createFinishedStep(description, block, result), createdAt }];
    }
    const tasks = block.is_error ? undefined : this.taskList.applyToolCall(call, result);
    return tasks ? [{ type: 'tasks', tasks }] : [];
  }
}
