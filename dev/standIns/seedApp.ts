import type { StoreApi } from 'zustand/vanilla';
import { createHostFormValues, type HostFormValues } from '../../src/connection/hostForm';
import type { PlatformServices } from '../../src/platform/platformServices';
import { createAppStores, type AppStores } from '../../src/stores/createAppStores';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakePushChannel } from './fakePushChannel';
import { SAMPLE_HOSTS, type SampleHostName } from './sampleHosts';

export interface SeedOptions {
  isDemoVisible?: boolean;
  /** Saved and trusted, with their chat lists cached. */
  hosts?: SampleHostName[];
  isCacheCleared?: boolean;
}

export function waitForState<State>(
  store: StoreApi<State>,
  isExpected: (state: State) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const checkState = () => {
      if (!isExpected(store.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** Saves a host and trusts its key. Resolves to its id once its chats are listed. */
export async function addTrustedHost(stores: AppStores, values: HostFormValues): Promise<string> {
  const hostId = await stores.actions.saveHost(values);
  await waitForState(stores.keyReviews, reviews => reviews.length > 0);
  stores.actions.answerHostKeyReview(true);
  await waitForState(stores.sessions, sessionsByHost => hostId in sessionsByHost);
  return hostId;
}

/**
 * Leaves in the storage of `services` what an earlier launch would, by running the app's own actions.
 * Resolves to the ids of `hosts`.
 */
export async function seedApp(
  services: PlatformServices,
  { isDemoVisible = false, hosts = [], isCacheCleared = false }: SeedOptions,
): Promise<string[]> {
  // A link or tap that launches the app is buffered for the first listener, which must be the app.
  const stores = createAppStores({
    ...services,
    lifecycle: createFakeLifecycle(),
    pushChannel: createFakePushChannel(),
  });
  await stores.start();
  const hostIds: string[] = [];
  for (const name of hosts) {
    const values = createHostFormValues({ ...SAMPLE_HOSTS[name], fingerprints: [] });
    hostIds.push(await addTrustedHost(stores, { ...values, password: 'sample-password' }));
  }
  stores.actions.updateSettings({ welcomeSeen: true, isDemoVisible });
  if (isCacheCleared) await stores.actions.clearCache();
  await stores.stop();
  return hostIds;
}
