import type { AgentUpdate } from '@porthole/protocol/sessions';
import * as z from 'zod';
import { Conversation } from '../conversation/conversation';
import {
  getContentText,
  getSourceId,
  isTypedByUser,
  type OmpMessage,
  ompMessageSchema,
} from '../conversation/ompMessages';
import { translateTodoList } from '../conversation/taskList';

const toolCallReferenceSchema = z.object({ toolCallId: z.string() });

const entrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message'), timestamp: z.string(), message: ompMessageSchema }),
  z.object({
    type: z.literal('model_change'),
    model: z.string(),
    role: z.literal('default').optional(),
  }),
  z.object({
    type: z.literal('thinking_level_change'),
    thinkingLevel: z.string(),
    configured: z.string().nullish(),
  }),
  z.object({ type: z.literal('custom'), customType: z.string(), data: z.unknown().optional() }),
]);

interface ExpectedPrompt {
  text: string;
  onStored(sourceId: string): void;
}

/** Translates the entries of a transcript, and infers from them what the session is doing. */
export class TranscriptTranslator {
  readonly conversation: Conversation;
  /** The tool calls whose approval the terminal is showing. */
  readonly callIdsAwaitingApproval = new Set<string>();
  /** The tool calls since the last prompt whose approval or form was answered, rather than abandoned. */
  readonly answeredCallIds = new Set<string>();
  isTurnRunning = false;
  /** `history` dates each update. `turns` also reports the turns, which otherwise the extension does. */
  mode: 'history' | 'content' | 'turns' = 'history';
  /** The prompt that the phone has sent, which the chat already shows. */
  expectedPrompt: ExpectedPrompt | undefined;
  private ownSourceId: string | undefined;

  constructor(cwd: string) {
    this.conversation = new Conversation(cwd);
  }

  /** An unknown or malformed record is skipped. */
  translateRecord(record: unknown): AgentUpdate[] {
    const entry = entrySchema.safeParse(record).data;
    switch (entry?.type) {
      case 'message':
        return this.translateMessage(
          entry.message,
          this.mode === 'history' ? entry.timestamp : undefined,
        );
      case 'model_change':
        return [{ type: 'settings', model: entry.model }];
      case 'thinking_level_change':
        return [{ type: 'settings', effort: entry.configured ?? entry.thinkingLevel }];
      case 'custom':
        return this.translateCustomEntry(entry.customType, entry.data);
      default:
        return [];
    }
  }

  translateUserMessage(message: OmpMessage, createdAt?: string): AgentUpdate[] {
    if (!isTypedByUser(message)) return [];
    const text = getContentText(message.content);
    const sourceId = getSourceId(message);
    if (text.trim() === this.expectedPrompt?.text.trim() && sourceId !== this.ownSourceId) {
      this.ownSourceId = sourceId;
      this.expectedPrompt.onStored(sourceId);
      this.expectedPrompt = undefined;
    }
    return sourceId === this.ownSourceId ? [] : [{ type: 'userText', text, sourceId, createdAt }];
  }

  private translateMessage(message: OmpMessage, createdAt: string | undefined): AgentUpdate[] {
    if (message.role === 'user') this.answeredCallIds.clear();
    if (message.role === 'toolResult') {
      this.callIdsAwaitingApproval.delete(message.toolCallId);
      if (!message.isError) this.answeredCallIds.add(message.toolCallId);
    }
    const updates = [
      ...(message.role === 'toolResult' ? [] : this.startTurn()),
      ...this.translateUserMessage(message, createdAt),
      ...this.conversation.translateMessage(message, createdAt),
    ];
    const isLastReply = message.role === 'assistant' && message.stopReason !== 'toolUse';
    return isLastReply ? [...updates, ...this.endTurn()] : updates;
  }

  private translateCustomEntry(customType: string, data: unknown): AgentUpdate[] {
    if (customType === 'user_todo_edit') return translateTodoList(data);
    if (customType === 'session_activation' || customType === 'session_exit') {
      return this.isTurnRunning
        ? this.endTurn([{ type: 'turnEnded', outcome: 'interrupted' }])
        : [];
    }

    const toolCallId = toolCallReferenceSchema.safeParse(data).data?.toolCallId;
    if (toolCallId === undefined) return [];
    if (customType === 'tool_approval_requested') this.callIdsAwaitingApproval.add(toolCallId);
    if (customType === 'tool_approval_resolved') {
      this.callIdsAwaitingApproval.delete(toolCallId);
      this.answeredCallIds.add(toolCallId);
    }
    return [];
  }

  private startTurn(): AgentUpdate[] {
    this.isTurnRunning = true;
    return this.mode === 'turns' ? [{ type: 'turnStarted' }] : [];
  }

  private endTurn(overridingUpdates?: AgentUpdate[]): AgentUpdate[] {
    this.isTurnRunning = false;
    this.callIdsAwaitingApproval.clear();
    const updates = this.conversation.translateTurnEnd();
    return this.mode === 'turns' ? (overridingUpdates ?? updates) : [];
  }
}
