import { type AgentKind, getUtf8ByteCount, type Model } from '@porthole/protocol';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { NotificationPermission } from '../platform/pushChannel';
import { DEMO_HOST } from '../storage/host';
import type { Settings } from '../storage/settings';
import { useAppStores } from './useApp';
import { useConnectedHostIds } from './useHosts';

export function useSettings<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(useAppStores().settings, selectValue);
}

/** The models that the user's hosts last offered, or else Demo's. Connected hosts are asked again. */
export function useModels(agentKind: AgentKind): Model[] {
  const { models, actions } = useAppStores();
  const modelsByHost = useStore(models);
  const connectedHostIds = useConnectedHostIds();

  useEffect(() => actions.refreshModels(agentKind), [actions, agentKind, connectedHostIds]);

  return useMemo(() => {
    const { [DEMO_HOST.id]: demoModels, ...realModels } = modelsByHost;
    const offeredModels = Object.values(realModels).flatMap(byAgent => byAgent[agentKind] ?? []);
    if (offeredModels.length === 0) return demoModels?.[agentKind] ?? [];
    return [...new Map(offeredModels.map(model => [model.value, model])).values()];
  }, [modelsByHost, agentKind]);
}

/** The size of what Clear cache would delete. */
export function useCacheByteCount(): number {
  const stores = useAppStores();
  const sessionsByHost = useStore(stores.sessions);
  const messageIndex = useStore(stores.messageIndex);

  return useMemo(() => {
    const sessions = Object.values(sessionsByHost).flat();
    const listByteCount = sessions.length > 0 ? getUtf8ByteCount(JSON.stringify(sessions)) : 0;
    return Object.values(messageIndex).reduce((sum, entry) => sum + entry.byteCount, listByteCount);
  }, [sessionsByHost, messageIndex]);
}

/** The relay address in use; empty when there is none. */
export function useRelayUrl(): string {
  const { defaultRelayUrl } = useAppStores().services;
  return useSettings(settings => settings.relayUrlOverride ?? defaultRelayUrl);
}

export function useNotificationPermission(): NotificationPermission {
  return useStore(useAppStores().notificationPermission);
}
