import { createStore } from 'zustand/vanilla';
import { getChatKey, isChatKeyOfHost } from '../chat/chat';
import type { ConnectionPool } from '../connection/connectionPool';
import type { PlatformServices } from '../platform/platformServices';
import type { NotificationPermission } from '../platform/pushChannel';
import type { AppData } from '../storage/appData';
import { updateEntry } from '../storage/recordStore';

export type NotificationAccess = 'granted' | 'denied' | 'needs_relay_url';

interface PushRegistrationOptions {
  services: Pick<PlatformServices, 'pushChannel' | 'defaultRelayUrl'>;
  data: AppData;
  pool: ConnectionPool;
  reportError(error: unknown): void;
}

/** Keeps each host's copy of the push token, relay address and muted chats equal to the app's. */
export function createPushRegistration(options: PushRegistrationOptions) {
  const { services, data, pool, reportError } = options;
  const { pushChannel } = services;
  const permission = createStore<NotificationPermission>(() => 'not_determined');
  /** Each host's last sync. The next one waits for it, so that the newest configuration wins. */
  const lastSyncs = new Map<string, Promise<void>>();

  const getRelayUrl = () => data.settings.getState().relayUrlOverride ?? services.defaultRelayUrl;

  function getOrCreateDeviceId(): string {
    const deviceId = data.settings.getState().deviceId ?? crypto.randomUUID();
    data.settings.setState({ deviceId });
    return deviceId;
  }

  async function refreshPermission(): Promise<void> {
    permission.setState(await pushChannel.getPermission());
  }

  function listMutedSessionIds(hostId: string): string[] {
    const prefixLength = getChatKey({ hostId, chatId: '' }).length;
    return Object.entries(data.chatPreferences.getState())
      .filter(([chatKey, { isMuted }]) => isMuted && isChatKeyOfHost(chatKey, hostId))
      .map(([chatKey]) => chatKey.slice(prefixLength));
  }

  async function writeRegistration(hostId: string): Promise<void> {
    const token = await pushChannel.getToken();
    // Recorded first, since the host can store the token even if its acknowledgement is lost.
    updateEntry(data.hosts, hostId, { hasPushRegistration: true });
    await pool.requireLink(hostId).client.setNotificationConfig({
      ...token,
      deviceId: getOrCreateDeviceId(),
      hostId,
      relayUrl: getRelayUrl(),
      mutedSessionIds: listMutedSessionIds(hostId),
    });
  }

  async function removeRegistration(hostId: string): Promise<void> {
    const deviceId = getOrCreateDeviceId();
    await pool.requireLink(hostId).client.removeNotificationConfig({ deviceId });
    updateEntry(data.hosts, hostId, { hasPushRegistration: false });
  }

  async function applyRegistration(hostId: string): Promise<void> {
    if (!pool.getConnectedLink(hostId)) return;
    const getHost = () => data.hosts.getState()[hostId];
    if (getHost()?.notificationsEnabled) {
      await refreshPermission();
      const canReceive = permission.getState() !== 'denied' && getRelayUrl() !== '';
      if (canReceive) return writeRegistration(hostId);
      updateEntry(data.hosts, hostId, { notificationsEnabled: false });
    }
    if (getHost()?.hasPushRegistration) await removeRegistration(hostId);
  }

  /** Does nothing while the host is not connected; each connect syncs again. Never rejects. */
  function syncHost(hostId: string): Promise<void> {
    const lastSync = lastSyncs.get(hostId) ?? Promise.resolve();
    const sync = lastSync.then(() => applyRegistration(hostId)).catch(reportError);
    lastSyncs.set(hostId, sync);
    return sync;
  }

  async function requestAccess(): Promise<NotificationAccess> {
    if (getRelayUrl() === '') return 'needs_relay_url';
    const isAllowed = await pushChannel.registerDevice();
    await refreshPermission();
    return isAllowed ? 'granted' : 'denied';
  }

  pool.onStateChange(({ hostId, state }) => {
    if (state.status === 'connected') void syncHost(hostId);
  });

  return {
    permission,
    refreshPermission,
    requestAccess,
    syncHost,
    syncAllHosts: () => pool.getHostIds().forEach(hostId => void syncHost(hostId)),
  };
}
