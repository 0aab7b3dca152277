import type { Keychain, KeyValueStorage } from '../../src/platform/platformServices';

const STORAGE_PREFIX = 'storage:';
const KEYCHAIN_PREFIX = 'keychain:';

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(STORAGE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(STORAGE_PREFIX + key, value),
  removeItems: async keys => keys.forEach(key => localStorage.removeItem(STORAGE_PREFIX + key)),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(STORAGE_PREFIX))
      .map(key => key.slice(STORAGE_PREFIX.length)),
};

/** A browser has no keychain, so secrets last only as long as the tab. */
export const browserKeychain: Keychain = {
  getSecret: async reference => sessionStorage.getItem(KEYCHAIN_PREFIX + reference),
  setSecret: async (reference, secret) =>
    sessionStorage.setItem(KEYCHAIN_PREFIX + reference, secret),
  removeSecret: async reference => sessionStorage.removeItem(KEYCHAIN_PREFIX + reference),
};
