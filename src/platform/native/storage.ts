import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../platformServices';

const DATABASE_NAME = 'porthole';

/** AppDelegate.swift and AndroidManifest.xml exclude the database from backups. */
export function createNativeStorage(): KeyValueStorage {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItems: keys => database.removeMany(keys),
    getAllKeys: () => database.getAllKeys(),
  };
}
