import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform/platformServices';
import { formatDocument, parseDocument, StorageError } from './documents';

export interface PersistedStore<Value> extends StoreApi<Value> {
  /** Reads the stored value. Failures go to `reportError`. */
  loadValue(): Promise<void>;
  /** Resolves when the current value is stored; rejects with a `StorageError`. */
  saveValue(): Promise<void>;
}

interface PersistedStoreOptions<Value> {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<Value>;
  initialValue: Value;
  reportError(error: unknown): void;
  /** Collects changes for this long before a write. Only for data that a host can send again. */
  writeDelayMs?: number;
  /** Returns the part of `value` that is stored. */
  selectStoredValue?(value: Value): Value;
}

/** A store that writes each change to `storage`. Data that it cannot read is never overwritten. */
export function createPersistedStore<Value>({
  storage,
  key,
  schema,
  initialValue,
  reportError,
  writeDelayMs,
  selectStoredValue = value => value,
}: PersistedStoreOptions<Value>): PersistedStore<Value> {
  const store = createStore<Value>(() => initialValue);
  let savedValue = initialValue;
  let loadError: StorageError | undefined;
  let lastWrite: Promise<void> = Promise.resolve();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  async function readValue(): Promise<void> {
    const text = await storage.getItem(key);
    if (text === null) return;
    const document = parseDocument(text, schema);
    if (document.status === 'valid') {
      savedValue = document.value;
      store.setState(document.value, true);
    } else if (document.status === 'newer_format') {
      throw new StorageError('newer_format', key);
    } else {
      await storage.setItem(`${key}.invalid`, text);
      await storage.removeItems([key]);
      reportError(new StorageError('invalid_data', key));
    }
  }

  async function loadValue(): Promise<void> {
    try {
      await readValue();
    } catch (error) {
      loadError =
        error instanceof StorageError ? error : new StorageError('read_failed', key, error);
      reportError(loadError);
    }
  }

  async function writeValue(): Promise<void> {
    const value = store.getState();
    if (value === savedValue) return;
    if (loadError) throw loadError;
    try {
      await storage.setItem(key, formatDocument(selectStoredValue(value)));
    } catch (error) {
      throw new StorageError('write_failed', key, error);
    }
    savedValue = value;
  }

  function saveValue(): Promise<void> {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    // Each write takes the value that is current when its turn comes, so a burst costs one write.
    lastWrite = lastWrite.then(writeValue, writeValue);
    return lastWrite;
  }

  const saveInBackground = () => void saveValue().catch(reportError);

  store.subscribe(value => {
    if (value === savedValue) return;
    if (writeDelayMs === undefined) saveInBackground();
    else writeTimer ??= setTimeout(saveInBackground, writeDelayMs);
  });

  return { ...store, loadValue, saveValue };
}
