import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { listRecentDirectories } from '../chat/chatList';
import { type ConnectionState, INITIAL_CONNECTION_STATE } from '../connection/connectionState';
import type { HostInfo } from '../connection/connectionTestReport';
import type { HostKeyReview, LoginBanner, LoginPrompt } from '../connection/userPrompts';
import { DEMO_HOST, type Host } from '../storage/host';
import { useAppStores } from './useApp';

/** The saved hosts, oldest first, and then Demo unless it is hidden. */
export function useHosts(): Host[] {
  const stores = useAppStores();
  const hostsById = useStore(stores.hosts);
  const isDemoVisible = useStore(stores.settings, settings => settings.isDemoVisible);
  return useMemo(
    () => [...Object.values(hostsById), ...(isDemoVisible ? [DEMO_HOST] : [])],
    [hostsById, isDemoVisible],
  );
}

export function useHost(hostId: string | undefined): Host | undefined {
  return useHosts().find(({ id }) => id === hostId);
}

export function useConnection(hostId: string): ConnectionState {
  return useStore(useAppStores().connections, states => states[hostId] ?? INITIAL_CONNECTION_STATE);
}

export function useIsConnected(hostId: string): boolean {
  return useStore(useAppStores().connections, states => states[hostId]?.status === 'connected');
}

export function useConnectedHostIds(): string[] {
  return useStore(
    useAppStores().connections,
    useShallow(states => Object.keys(states).filter(id => states[id]?.status === 'connected')),
  );
}

/** What the host last reported about itself. A connected host is asked again. */
export function useHostInfo(hostId: string): HostInfo | undefined {
  const { hostInfos, actions } = useAppStores();
  const isConnected = useIsConnected(hostId);
  useEffect(() => actions.refreshHostInfo(hostId), [actions, hostId, isConnected]);
  return useStore(hostInfos, infos => infos[hostId]);
}

export function useRecentDirectories(hostId: string): string[] {
  const sessions = useStore(useAppStores().sessions, sessionsByHost => sessionsByHost[hostId]);
  return useMemo(() => listRecentDirectories(sessions ?? []), [sessions]);
}

export function useHostKeyReview(): HostKeyReview | undefined {
  return useStore(useAppStores().keyReviews, entries => entries[0]?.question);
}

export function useLoginPrompt(): LoginPrompt | undefined {
  return useStore(useAppStores().loginPrompts, entries => entries[0]?.question);
}

export function useLoginBanner(): LoginBanner | undefined {
  return useStore(useAppStores().loginBanners, entries => entries[0]?.question);
}
