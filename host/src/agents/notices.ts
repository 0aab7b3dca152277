import { AGENT_DESCRIPTORS, type AgentKind } from '@porthole/protocol';
import type { AgentUpdate } from '@porthole/protocol/sessions';

export const COMPACTED_NOTICE = {
  type: 'notice',
  severity: 'info',
  text: 'Conversation compacted',
} as const satisfies AgentUpdate;

/** `subject` names the request that was declined. */
export function createUnsupportedNotice(agent: AgentKind, subject: string): AgentUpdate {
  const text = `${AGENT_DESCRIPTORS[agent].name} asked for something that Porthole can’t show (${subject}), so it was declined.`;
  return { type: 'notice', severity: 'error', text };
}

export function createLostHistoryNotice(agent: AgentKind): AgentUpdate {
  const text = `${AGENT_DESCRIPTORS[agent].name} no longer has this conversation, so it continues without the earlier messages.`;
  return { type: 'notice', severity: 'info', text };
}

/** `startOffset` is where the omitted part of the transcript begins, so that each gap is reported once. */
export function createOmittedHistoryNotice(startOffset: number): AgentUpdate {
  const text = 'Earlier messages of this long session are only on the computer';
  return { type: 'notice', severity: 'info', text, sourceId: `omitted-history:${startOffset}` };
}
