import type { TurnOutcome } from '@porthole/protocol';
import type { AgentUpdate } from '@porthole/protocol/sessions';
import {
  type AssistantMessage,
  getContentText,
  getSourceId,
  type OmpMessage,
  type ToolCall,
  type ToolResultMessage,
} from './ompMessages';
import { translateTodoList } from './taskList';
import { listFinishedSteps, listStartedSteps } from './toolSteps';

/** OMP appends the path of a request dump to a provider's error. */
const REQUEST_DUMP_PATTERN = /\nraw-http-request=.*/s;

function getOutcome(stopReason: string | undefined): TurnOutcome {
  if (stopReason === 'aborted') return 'interrupted';
  return stopReason === 'error' ? 'failed' : 'completed';
}

/** Translates the replies and tool results of one session, whether they arrive live or from its transcript. */
export class Conversation {
  private readonly runningCalls = new Map<string, ToolCall>();
  private lastReply: AssistantMessage | undefined;
  /** The current model's limit, once it is known. */
  contextWindow: number | undefined;

  constructor(readonly cwd: string) {}

  findRunningCall(toolCallId: string): ToolCall | undefined {
    return this.runningCalls.get(toolCallId);
  }

  listRunningCalls(): ToolCall[] {
    return [...this.runningCalls.values()];
  }

  /** True when the reply that started streaming at `timestamp` has already been translated whole. */
  hasFinishedReply(timestamp: number): boolean {
    return this.lastReply !== undefined && timestamp <= this.lastReply.timestamp;
  }

  translateMessage(message: OmpMessage, createdAt?: string): AgentUpdate[] {
    if (message.role === 'assistant') return this.translateReply(message, createdAt);
    if (message.role === 'toolResult') return this.translateToolResult(message, createdAt);
    return [];
  }

  /** Ends the turn as its last reply ended. Errors are shown only here, because OMP retries earlier ones. */
  translateTurnEnd(): AgentUpdate[] {
    const reply = this.lastReply;
    const outcome = getOutcome(reply?.stopReason);
    this.runningCalls.clear();
    if (!reply || outcome !== 'failed') return [{ type: 'turnEnded', outcome }];

    const text =
      reply.errorMessage?.replace(REQUEST_DUMP_PATTERN, '') ?? 'The model request failed.';
    return [
      { type: 'turnEnded', outcome },
      { type: 'notice', severity: 'error', text, sourceId: `${getSourceId(reply)}:error` },
    ];
  }

  private translateReply(reply: AssistantMessage, createdAt?: string): AgentUpdate[] {
    this.lastReply = reply;
    const updates: AgentUpdate[] = [];

    const text = getContentText(reply.content);
    if (text.trim() !== '')
      updates.push({ type: 'agentText', text, sourceId: getSourceId(reply), createdAt });

    // The tool calls of an aborted or failed reply never run.
    const willRunTools = getOutcome(reply.stopReason) === 'completed';
    for (const block of reply.content) {
      if (block.type !== 'toolCall' || !willRunTools) continue;
      this.runningCalls.set(block.id, block);
      for (const step of listStartedSteps(block, this.cwd))
        updates.push({ type: 'step', step, createdAt });
    }

    const tokenCount = reply.usage?.totalTokens;
    if (tokenCount && this.contextWindow) {
      updates.push({ type: 'contextUsage', percent: (tokenCount / this.contextWindow) * 100 });
    }
    return updates;
  }

  private translateToolResult(result: ToolResultMessage, createdAt?: string): AgentUpdate[] {
    const call = this.runningCalls.get(result.toolCallId);
    this.runningCalls.delete(result.toolCallId);
    if (result.toolName === 'todo') return translateTodoList(result.details);
    if (!call) return [];
    return listFinishedSteps(call, result, this.cwd).map(step => ({
      type: 'step',
      step,
      createdAt,
    }));
  }
}
