import type { TurnOutcome } from '@porthole/protocol';
import type { AgentUpdate, ExistingSessionOptions } from '@porthole/protocol/sessions';
import { COMPACTED_NOTICE } from '../../notices';
import type { TranscriptBatch, TranscriptRange } from '../../transcriptReader';
import { ConversationTranslator } from '../conversation/conversationTranslator';
import { SYNTHETIC_MODEL } from '../conversation/messageSchemas';
import type { TaskList } from '../conversation/taskList';
import type { ToolCall } from '../conversation/toolCalls';
import { formatModelId } from '../modelNames';
import {
  isFromTerminal,
  type MessageRecord,
  parseUserInput,
  type TranscriptRecord,
  transcriptRecordSchema,
} from './transcriptRecords';

/** How much of a transcript's unread end becomes chat history. */
export const MAX_HISTORY_BYTES = 8 * 1024 * 1024;

type TranscriptOptions = Pick<ExistingSessionOptions, 'cwd' | 'agentSessionId' | 'historyCursor'>;

function getRecordTimeMs({ timestamp }: TranscriptRecord): number {
  return timestamp === undefined ? 0 : Date.parse(timestamp);
}

/** Turns the lines of one transcript into updates. */
export class TranscriptTranslator {
  /** False while old lines are replayed, whose turns must not count as running or newly finished. */
  isLive = false;
  /** When the latest turn ended, in epoch milliseconds; 0 while it has not. */
  turnEndedAtMs = 0;
  /** Called with each tool call that gets its result, and the time of that result. */
  onCallClosed: ((call: ToolCall, closedAtMs: number) => void) | undefined;
  private readonly conversation: ConversationTranslator;

  constructor(
    private readonly options: TranscriptOptions,
    taskList: TaskList,
  ) {
    this.conversation = new ConversationTranslator(options.cwd, taskList);
  }

  /** The cursor names its session, because `/clear` moves a chat to a new transcript. */
  getUnreadRange(): TranscriptRange {
    const [cursorSessionId, offset] = this.options.historyCursor?.split(':') ?? [];
    const startOffset = cursorSessionId === this.options.agentSessionId ? Number(offset) : 0;
    return { startOffset, maxTailBytes: MAX_HISTORY_BYTES };
  }

  listOpenCalls(): ToolCall[] {
    return [...this.conversation.openCalls.values()];
  }

  translateBatch({ records, endOffset }: TranscriptBatch): AgentUpdate[] {
    const updates = records.flatMap(value => {
      const record = transcriptRecordSchema.safeParse(value).data;
      return record && !record.isSidechain ? this.translateRecord(record) : [];
    });
    // The cursor stays before an open call, so that a restarted daemon can pair it with its result.
    if (this.conversation.openCalls.size > 0) return updates;
    return [
      ...updates,
      { type: 'historyCursor', cursor: `${this.options.agentSessionId}:${endOffset}` },
    ];
  }

  private translateRecord(record: TranscriptRecord): AgentUpdate[] {
    const source = { sourceId: record.uuid, createdAt: record.timestamp };
    switch (record.type) {
      case 'user':
        return [...this.translateToolResults(record), ...this.translateUserInput(record)];
      case 'assistant':
        return this.translateReply(record);
      case 'attachment':
        return [{ type: 'userText', text: record.attachment.prompt, ...source }];
      case 'system':
        if (record.subtype === 'turn_duration') return this.endTurn('completed', record);
        if (record.subtype !== 'compact_boundary') return [];
        return [{ ...COMPACTED_NOTICE, ...source }];
    }
  }

  private translateToolResults(record: MessageRecord): AgentUpdate[] {
    const closedCalls = record.message.content.flatMap(block =>
      block.type === 'tool_result'
        ? (this.conversation.openCalls.get(block.tool_use_id) ?? [])
        : [],
    );
    const updates = this.conversation.translateMessage(record, record.timestamp);
    closedCalls.forEach(call => this.onCallClosed?.(call, getRecordTimeMs(record)));
    return updates;
  }

  private translateUserInput(record: MessageRecord): AgentUpdate[] {
    const input = parseUserInput(record);
    if (!input) return [];
    if (input.type === 'interruption') return this.endTurn('interrupted', record);

    const userText: AgentUpdate = {
      type: 'userText',
      text: input.text,
      sourceId: record.uuid,
      createdAt: record.timestamp,
    };
    this.turnEndedAtMs = 0;
    this.conversation.openCalls.clear();
    // Replaying the daemon's own turns must not undo a setting that the user has changed since.
    if (!isFromTerminal(record)) return [userText];

    const settings: AgentUpdate = { type: 'settings', permissionMode: record.permissionMode };
    return this.isLive ? [userText, settings, { type: 'turnStarted' }] : [userText, settings];
  }

  private translateReply(record: MessageRecord): AgentUpdate[] {
    const { model } = record.message;
    const isPlaceholder = model === SYNTHETIC_MODEL && !record.error;
    if (isPlaceholder) return [];

    const updates = this.conversation.translateMessage(record, record.timestamp);
    if (record.error) return [...updates, ...this.endTurn('failed', record)];
    if (!model || !isFromTerminal(record)) return updates;
    return [
      ...updates,
      { type: 'settings', model, modelLabel: formatModelId(model), effort: record.effort },
    ];
  }

  private endTurn(outcome: TurnOutcome, record: TranscriptRecord): AgentUpdate[] {
    this.turnEndedAtMs = getRecordTimeMs(record);
    this.conversation.openCalls.clear();
    return this.isLive ? [{ type: 'turnEnded', outcome }] : [];
  }
}
