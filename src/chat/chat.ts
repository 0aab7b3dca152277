import type { AgentKind, Session, SessionState } from '@porthole/protocol';

/** Identifies a chat. Two hosts can use the same `chatId`, which is the host's session id. */
export interface ChatReference {
  hostId: string;
  chatId: string;
}

export type ChatState = SessionState | 'disconnected';

export interface ChatPreferences {
  isPinned: boolean;
  isMuted: boolean;
}

/** A host's session record, joined with what only this device knows. */
export interface Chat
  extends
    ChatReference,
    ChatPreferences,
    Omit<Session, 'id' | 'cwd' | 'agent' | 'state' | 'updatedAt' | 'seq'> {
  workingDirectory: string;
  agentKind: AgentKind;
  state: ChatState;
  lastActivityAt: string;
}

export function isTurnRunning({ state }: Chat): boolean {
  return state === 'working' || state === 'needs_input';
}

export function getChatKey({ hostId, chatId }: ChatReference): string {
  return `${hostId}/${chatId}`;
}

export function isChatKeyOfHost(chatKey: string, hostId: string): boolean {
  return chatKey.startsWith(`${hostId}/`);
}

export function isSameChat(first: ChatReference, second: ChatReference): boolean {
  return first.hostId === second.hostId && first.chatId === second.chatId;
}
