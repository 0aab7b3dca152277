import type { Session } from '@porthole/protocol';
import type { Chat, ChatPreferences } from './chat';
import { matchesQuery } from './matchesQuery';

const MAX_RECENT_DIRECTORY_COUNT = 5;

export const DEFAULT_CHAT_PREFERENCES: ChatPreferences = { isPinned: false, isMuted: false };

interface ChatSource {
  hostId: string;
  session: Session;
  preferences: ChatPreferences | undefined;
  isOffline: boolean;
}

const chatsBySession = new WeakMap<Session, Chat>();

/** Returns the same object for the same inputs, so that an unchanged row does not render again. */
export function getChat({ hostId, session, preferences, isOffline }: ChatSource): Chat {
  const { isPinned, isMuted } = preferences ?? DEFAULT_CHAT_PREFERENCES;
  const state = isOffline ? 'disconnected' : session.state;
  const cached = chatsBySession.get(session);
  const isCurrent =
    cached?.hostId === hostId &&
    cached.state === state &&
    cached.isPinned === isPinned &&
    cached.isMuted === isMuted;
  if (isCurrent) return cached;

  const { id, cwd, agent, updatedAt, seq: _seq, ...details } = session;
  const chat: Chat = {
    ...details,
    hostId,
    chatId: id,
    workingDirectory: cwd,
    agentKind: agent,
    lastActivityAt: updatedAt,
    state,
    isPinned,
    isMuted,
  };
  chatsBySession.set(session, chat);
  return chat;
}

/** Orders ISO 8601 times without `localeCompare`, which is slow in Hermes. */
function compareNewestFirst(firstTime: string, secondTime: string): number {
  return Number(firstTime < secondTime) - Number(firstTime > secondTime);
}

/** Pinned chats first, then those that need input, then the most recently active. */
export function sortChats(chats: Chat[]): Chat[] {
  return [...chats].sort(
    (first, second) =>
      Number(second.isPinned) - Number(first.isPinned) ||
      Number(second.state === 'needs_input') - Number(first.state === 'needs_input') ||
      compareNewestFirst(first.lastActivityAt, second.lastActivityAt),
  );
}

/** Keeps the chats whose title or directory contains each word of `query`, in any case. */
export function filterChats(chats: Chat[], query: string): Chat[] {
  return chats.filter(chat => matchesQuery(`${chat.title} ${chat.workingDirectory}`, query));
}

export function listRecentDirectories(sessions: Session[]): string[] {
  const directories = [...sessions]
    .sort((first, second) => compareNewestFirst(first.updatedAt, second.updatedAt))
    .map(session => session.cwd);
  return [...new Set(directories)].slice(0, MAX_RECENT_DIRECTORY_COUNT);
}
