import type { Keychain, KeyValueStorage } from '../../src/platform/platformServices';

export interface MemoryStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
  /** The key of every `getItem` call, in order. */
  readonly readKeys: string[];
  /** Makes `setItem` reject. */
  isFull: boolean;
}

export function createMemoryStorage(items = new Map<string, string>()): MemoryStorage {
  const storage: MemoryStorage = {
    items,
    readKeys: [],
    isFull: false,
    async getItem(key) {
      storage.readKeys.push(key);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.isFull) throw new Error(`cannot write key ${key}: the storage is full`);
      items.set(key, value);
    },
    removeItems: async keys => keys.forEach(key => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
  return storage;
}

export interface MemoryKeychain extends Keychain {
  readonly secrets: Map<string, string>;
}

export function createMemoryKeychain(secrets = new Map<string, string>()): MemoryKeychain {
  return {
    secrets,
    getSecret: async reference => secrets.get(reference) ?? null,
    setSecret: async (reference, secret) => void secrets.set(reference, secret),
    removeSecret: async reference => void secrets.delete(reference),
  };
}
