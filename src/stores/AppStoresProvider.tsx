import { createContext, type ReactNode, useEffect, useState } from 'react';
import type { AppStores } from './createAppStores';

export const AppStoresContext = createContext<AppStores | undefined>(undefined);

interface AppStoresProviderProps {
  stores: AppStores;
  children: ReactNode;
}

/** Runs `stores` while mounted, and renders `children` once stored data is loaded. */
export function AppStoresProvider({ stores, children }: AppStoresProviderProps) {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void stores.start().then(() => setIsLoaded(true));
    return () => void stores.stop();
  }, [stores]);

  if (!isLoaded) return null;
  return <AppStoresContext value={stores}>{children}</AppStoresContext>;
}
