import { useContext } from 'react';
import { useStore } from 'zustand';
import type { NavigationIntent } from '../notifications/navigationIntent';
import type { PlatformServices } from '../platform/platformServices';
import type { AppActions } from '../stores/appActions';
import { AppStoresContext } from '../stores/AppStoresProvider';
import type { AppStores } from '../stores/createAppStores';

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) throw new Error('useAppStores must be called inside AppStoresProvider');
  return stores;
}

export function useActions(): AppActions {
  return useAppStores().actions;
}

export function useServices(): PlatformServices {
  return useAppStores().services;
}

/** A failure that no screen was waiting for, such as a failed save, in the user's words. */
export function useBackgroundError(): string | undefined {
  return useStore(useAppStores().backgroundError, ({ message }) => message);
}

export function useNavigationIntent(): NavigationIntent | undefined {
  return useStore(useAppStores().navigation, ({ intent }) => intent);
}
