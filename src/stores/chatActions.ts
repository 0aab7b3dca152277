import { hasErrorCode } from '@porthole/protocol';
import { type ChatPreferences, type ChatReference, getChatKey } from '../chat/chat';
import { DEFAULT_CHAT_PREFERENCES } from '../chat/chatList';
import { setEntry } from '../storage/recordStore';
import type { ChatActions } from './appActions';
import type { AppModules } from './appModules';

type SessionCommand =
  'deleteSession' | 'forceQuitSession' | 'interruptSession' | 'takeOverSession' | 'resumeQueue';

export function createChatActions(modules: AppModules): ChatActions {
  const { data, pool, sessionList, deletedChats, agentCatalog, pushRegistration } = modules;
  /** The keys of creations that have not succeeded, by host, agent and directory. */
  const idempotencyKeys = new Map<string, string>();

  const getClient = (hostId: string) => pool.requireLink(hostId).client;

  async function runCommand(method: SessionCommand, chat: ChatReference): Promise<void> {
    await getClient(chat.hostId)[method]({ sessionId: chat.chatId });
  }

  function updatePreferences(chat: ChatReference, changes: Partial<ChatPreferences>): void {
    const preferences = data.chatPreferences.getState()[getChatKey(chat)];
    setEntry(data.chatPreferences, getChatKey(chat), {
      ...DEFAULT_CHAT_PREFERENCES,
      ...preferences,
      ...changes,
    });
  }

  const createChat: ChatActions['createChat'] = async options => {
    const { hostId, agentKind, workingDirectory, shouldTrustDirectory } = options;
    const requestKey = JSON.stringify([hostId, agentKind, workingDirectory]);
    const earlierKey = idempotencyKeys.get(requestKey);
    const idempotencyKey = earlierKey ?? crypto.randomUUID();
    idempotencyKeys.set(requestKey, idempotencyKey);

    const defaults = await agentCatalog.getOfferedDefaults(hostId, agentKind);
    try {
      const session = await getClient(hostId).createSession({
        ...defaults,
        idempotencyKey,
        agent: agentKind,
        cwd: workingDirectory,
        shouldTrustDirectory,
      });
      idempotencyKeys.delete(requestKey);
      data.settings.setState({ lastAgentKind: agentKind });
      return sessionList.addSession(hostId, session);
    } catch (error) {
      if (!earlierKey || !hasErrorCode(error, 'session_not_found')) throw error;
      // The earlier attempt did create a chat, which has been deleted since.
      idempotencyKeys.delete(requestKey);
      return createChat(options);
    }
  };

  return {
    async refreshChats() {
      await Promise.all(pool.getHostIds().map(sessionList.refreshSessions));
    },

    createChat,

    async importChat({ hostId, session: { agent, agentSessionId }, shouldTrustDirectory }) {
      const params = { agent, agentSessionId, shouldTrustDirectory };
      return sessionList.addSession(hostId, await getClient(hostId).importSession(params));
    },

    setChatPinned: (chat, isPinned) => updatePreferences(chat, { isPinned }),

    setChatMuted(chat, isMuted) {
      updatePreferences(chat, { isMuted });
      void pushRegistration.syncHost(chat.hostId);
    },

    async renameChat({ hostId, chatId }, title) {
      await getClient(hostId).renameSession({ sessionId: chatId, title });
    },

    deleteChat: chat => deletedChats.deleteChat(chat, () => runCommand('deleteSession', chat)),
    dismissUnsentContent: deletedChats.dismissUnsentContent,
    discardUnsentContent: deletedChats.discardUnsentContent,

    async withdrawMessage({ hostId, chatId }, messageId) {
      await getClient(hostId).withdrawMessage({ sessionId: chatId, messageId });
    },

    forceQuitChat: chat => runCommand('forceQuitSession', chat),
    interruptChat: chat => runCommand('interruptSession', chat),
    takeOverChat: chat => runCommand('takeOverSession', chat),
    resumeQueue: chat => runCommand('resumeQueue', chat),
  };
}
