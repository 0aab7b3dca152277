import { hasErrorCode, type PickerEvent } from '@porthole/protocol';
import type { ChatReference } from '../chat/chat';
import { applyAgentDefaults } from '../storage/settings';
import type { RequestAnswer, TranscriptActions } from './appActions';
import type { AppModules } from './appModules';

export function createTranscriptActions(modules: AppModules): TranscriptActions {
  const { data, pool, sessionList, openChats, readMarker, agentCatalog, router } = modules;
  const { findOpenChat } = openChats;

  function storeDefault(chat: ChatReference, picker: PickerEvent, answer: RequestAnswer): void {
    const agentKind = sessionList.findSession(chat)?.agent;
    const choice = picker.choices.find(({ n }) => answer.selectedChoiceNumbers.includes(n));
    if (!agentKind || !choice || picker.setting === 'permissionMode') return;
    data.settings.setState(settings => ({
      ...applyAgentDefaults(settings, agentKind, { [picker.setting]: choice.value }),
      // Settings shows the defaults of the last agent used.
      lastAgentKind: agentKind,
    }));
    void agentCatalog.fetchModels(chat.hostId, agentKind);
  }

  return {
    openChat(chat, targetSeq) {
      const closeChat = openChats.retainChat(chat);
      if (targetSeq !== undefined) findOpenChat(chat)?.showEvent(targetSeq);
      return closeChat;
    },

    showChat(chat) {
      router.clearNotification(chat);
      return readMarker.showChat(chat);
    },

    loadOlderEvents: async chat => findOpenChat(chat)?.loadOlderEvents(),
    loadNewerEvents: async chat => findOpenChat(chat)?.loadNewerEvents(),
    showLatestEvents: chat => findOpenChat(chat)?.showLatestEvents(),
    reloadChat: chat => findOpenChat(chat)?.reload(),

    async answerRequest(chat, answer) {
      const openChat = findOpenChat(chat);
      const request = openChat?.log.pendingRequests.find(({ seq }) => seq === answer.requestSeq);
      const picker = request?.kind === 'picker' ? request : undefined;
      if (picker && answer.selectedChoiceNumbers.length === 0) {
        // The sheet closes even when the host cannot be told.
        openChat?.setSentMessageId(undefined);
        if (!pool.getConnectedLink(chat.hostId)) return;
      }

      try {
        const { client } = pool.requireLink(chat.hostId);
        await client.answerRequest({ ...answer, sessionId: chat.chatId });
      } catch (error) {
        // This device is behind the host, so it fetches what became of the request.
        if (hasErrorCode(error, 'request_not_pending')) findOpenChat(chat)?.subscribe();
        throw error;
      }
      if (picker && answer.scope === 'default') storeDefault(chat, picker, answer);
    },
  };
}
