import type { SDKMessage, SDKResultMessage } from '@anthropic-ai/claude-agent-sdk/core';
import type { AgentUpdate } from '@porthole/protocol/sessions';
import { COMPACTED_NOTICE } from '../../notices';
import type { ConversationTranslator } from '../conversation/conversationTranslator';
import { conversationMessageSchema } from '../conversation/messageSchemas';

type MessageOf<Type extends SDKMessage['type']> = Extract<SDKMessage, { type: Type }>;

function translateStreamEvent({
  event,
  parent_tool_use_id,
}: MessageOf<'stream_event'>): AgentUpdate[] {
  if (parent_tool_use_id || event.type !== 'content_block_delta') return [];
  return event.delta.type === 'text_delta' ? [{ type: 'textDelta', text: event.delta.text }] : [];
}

function translateSystemMessage(message: MessageOf<'system'>): AgentUpdate[] {
  switch (message.subtype) {
    // Sent at the start of each turn, including one that a finished background task starts.
    case 'init':
      return [
        { type: 'identity', agentSessionId: message.session_id },
        { type: 'settings', permissionMode: message.permissionMode },
        { type: 'turnStarted' },
      ];
    case 'status':
      return message.permissionMode
        ? [{ type: 'settings', permissionMode: message.permissionMode }]
        : [];
    case 'compact_boundary':
      return [{ ...COMPACTED_NOTICE, sourceId: message.uuid }];
    case 'api_retry': {
      const cause = message.error_status
        ? `answered with status ${message.error_status}`
        : 'can’t be reached';
      const text = `The model provider ${cause}. Trying again…`;
      return message.attempt === 1 ? [{ type: 'notice', severity: 'info', text }] : [];
    }
    case 'informational':
      return message.level === 'warning' || message.prevent_continuation
        ? [{ type: 'notice', severity: 'info', text: message.content, sourceId: message.uuid }]
        : [];
    default:
      return [];
  }
}

function translateResult(result: SDKResultMessage): AgentUpdate[] {
  if (result.terminal_reason?.startsWith('aborted'))
    return [{ type: 'turnEnded', outcome: 'interrupted' }];
  // A provider failure has the subtype `success`, and an assistant message has already reported it.
  if (result.subtype === 'success') {
    return [{ type: 'turnEnded', outcome: result.is_error ? 'failed' : 'completed' }];
  }
  const text = result.errors.join('\n') || `Claude Code ended the turn early (${result.subtype}).`;
  return [
    { type: 'notice', severity: 'error', text },
    { type: 'turnEnded', outcome: 'failed' },
  ];
}

/** Returns no update for a message of an unknown type. */
export function translateSdkMessage(
  message: SDKMessage,
  conversation: ConversationTranslator,
): AgentUpdate[] {
  switch (message.type) {
    case 'stream_event':
      return translateStreamEvent(message);
    case 'assistant':
    case 'user': {
      const conversationMessage = conversationMessageSchema.safeParse(message).data;
      return conversationMessage ? conversation.translateMessage(conversationMessage) : [];
    }
    case 'system':
      return translateSystemMessage(message);
    case 'conversation_reset':
      return [
        { type: 'notice', severity: 'info', text: 'Conversation cleared' },
        { type: 'tasks', tasks: [] },
      ];
    case 'result':
      return translateResult(message);
    default:
      return [];
  }
}
