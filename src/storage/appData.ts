import { agentKindSchema, METHODS, modelSchema, sessionSchema } from '@porthole/protocol';
import { z } from 'zod';
import type { KeyValueStorage } from '../platform/platformServices';
import { DEMO_HOST, hostSchema } from './host';
import { createMessageCache, messageIndexEntrySchema } from './messageCache';
import { createPersistedStore } from './persistedStore';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';
import { draftSchema, outboxMessageSchema } from './unsentMessages';

export const CACHE_WRITE_DELAY_MS = 1000;

const chatPreferencesSchema = z.object({ isPinned: z.boolean(), isMuted: z.boolean() });
const agentModelsSchema = z.partialRecord(agentKindSchema, z.array(modelSchema));

/** Everything that the app keeps in key-value storage. Credentials are in the keychain only. */
export function createAppData(storage: KeyValueStorage, reportError: (error: unknown) => void) {
  function createRecords<Value>(key: string, valueSchema: z.ZodType<Value>) {
    const schema = z.record(z.string(), valueSchema);
    return createPersistedStore({ storage, key, schema, initialValue: {}, reportError });
  }

  const stores = {
    settings: createPersistedStore({
      storage,
      key: 'settings',
      schema: settingsSchema,
      initialValue: DEFAULT_SETTINGS,
      reportError,
    }),
    /** By host id. Demo is not stored. */
    hosts: createRecords('hosts', hostSchema),
    /** By host id. Demo restarts at each launch, so its sessions are not stored. */
    sessions: createPersistedStore({
      storage,
      key: 'sessions',
      schema: z.record(z.string(), z.array(sessionSchema)),
      initialValue: {},
      reportError,
      writeDelayMs: CACHE_WRITE_DELAY_MS,
      selectStoredValue: ({ [DEMO_HOST.id]: _demoSessions, ...sessions }) => sessions,
    }),
    /** By host id, as last reported. */
    hostInfos: createRecords('hostInfos', METHODS.getHostInfo.result),
    /** By host id, as last reported. */
    models: createRecords('models', agentModelsSchema),
    /** By chat key. */
    chatPreferences: createRecords('chatPreferences', chatPreferencesSchema),
    /** By chat key. */
    drafts: createRecords('drafts', draftSchema),
    /** By chat key. */
    messageIndex: createRecords('messageIndex', messageIndexEntrySchema),
    /** By message id, oldest first. */
    outbox: createRecords('outbox', outboxMessageSchema),
    /** The URI of each sent image's local copy, by remote path. */
    localImages: createRecords('localImages', z.string()),
    /** The account keys of hosts that were deleted while they still held the push token. */
    staleRegistrations: createRecords('staleRegistrations', z.literal(true)),
  };

  return {
    ...stores,
    messageCache: createMessageCache(storage, stores.messageIndex),
    async loadAll(): Promise<void> {
      await Promise.all(Object.values(stores).map(store => store.loadValue()));
    },
    async saveAll(): Promise<void> {
      await Promise.all(Object.values(stores).map(store => store.saveValue().catch(reportError)));
    },
  };
}
export type AppData = ReturnType<typeof createAppData>;
