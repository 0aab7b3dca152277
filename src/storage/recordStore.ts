import { createStore, type StoreApi } from 'zustand/vanilla';

/** A store of entries by key, in insertion order. */
export type RecordStore<Value> = StoreApi<Record<string, Value>>;

export function createRecordStore<Value>(): RecordStore<Value> {
  return createStore<Record<string, Value>>(() => ({}));
}

export function setEntry<Value>(store: RecordStore<Value>, key: string, value: Value): void {
  if (store.getState()[key] !== value) store.setState({ [key]: value });
}

/** Does nothing when `key` has no entry. */
export function updateEntry<Value extends object>(
  store: RecordStore<Value>,
  key: string,
  changes: Partial<Value>,
): void {
  const value = store.getState()[key];
  if (value) setEntry(store, key, { ...value, ...changes });
}

export function removeEntries<Value>(
  store: RecordStore<Value>,
  shouldRemove: (key: string, value: Value) => boolean,
): void {
  const entries = Object.entries(store.getState());
  const keptEntries = entries.filter(([key, value]) => !shouldRemove(key, value));
  if (keptEntries.length < entries.length) store.setState(Object.fromEntries(keptEntries), true);
}

export function removeEntry<Value>(store: RecordStore<Value>, key: string): void {
  removeEntries(store, otherKey => otherKey === key);
}

export function keepNewestEntries<Value>(store: RecordStore<Value>, maxCount: number): void {
  const oldestKeys = new Set(Object.keys(store.getState()).slice(0, -maxCount));
  removeEntries(store, key => oldestKeys.has(key));
}
