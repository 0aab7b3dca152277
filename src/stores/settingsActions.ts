import { isAllowedRelayUrl } from '@porthole/protocol';
import { UserFacingError } from '../connection/describeError';
import { DEMO_HOST } from '../storage/host';
import { applyAgentDefaults } from '../storage/settings';
import type { SettingsActions } from './appActions';
import type { AppModules } from './appModules';

/** Adds the scheme that people leave out, and drops trailing slashes. */
function normalizeRelayUrl(text: string): string {
  const relayUrl = text.includes('://') ? text : `https://${text}`;
  return relayUrl.replace(/\/+$/, '');
}

export function createSettingsActions(modules: AppModules): SettingsActions {
  const { data, pool, agentCatalog, attachments, pushRegistration } = modules;

  return {
    updateSettings(changes) {
      const wasDemoVisible = data.settings.getState().isDemoVisible;
      data.settings.setState(changes);
      if (changes.isDemoVisible === true && !wasDemoVisible) void pool.connectHost(DEMO_HOST.id);
      if (changes.isDemoVisible === false) pool.disconnectHost(DEMO_HOST.id);
    },

    setAgentDefaults(agentKind, changes) {
      data.settings.setState(settings => applyAgentDefaults(settings, agentKind, changes));
    },

    setRelayUrl(text) {
      const relayUrlOverride = text.trim() === '' ? null : normalizeRelayUrl(text.trim());
      if (relayUrlOverride !== null && !isAllowedRelayUrl(relayUrlOverride)) {
        throw new UserFacingError(
          'Enter an https:// address, or http://localhost for a relay on the computer itself.',
        );
      }
      data.settings.setState({ relayUrlOverride });
      pushRegistration.syncAllHosts();
    },

    refreshModels(agentKind) {
      pool.getHostIds().forEach(hostId => void agentCatalog.fetchModels(hostId, agentKind));
    },

    async clearCache() {
      // An empty list, unlike a missing one, does not count as loading.
      const emptyLists = Object.keys(data.sessions.getState()).map(hostId => [hostId, []]);
      data.sessions.setState(Object.fromEntries(emptyLists), true);
      attachments.clearImageCache();
      await data.messageCache.removeAllChats();
      await data.sessions.saveValue();
    },
  };
}
