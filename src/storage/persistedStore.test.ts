import { z } from 'zod';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createPersistedStore } from './persistedStore';

async function loadCounter(storage = createMemoryStorage()) {
  const reportError = jest.fn();
  const store = createPersistedStore({
    storage,
    key: 'counter',
    schema: z.object({ count: z.number() }),
    initialValue: { count: 0 },
    reportError,
  });
  await store.loadValue();
  return { store, storage, reportError };
}

const createStorageWith = (text: string) => createMemoryStorage(new Map([['counter', text]]));

test('stores a value with its format version', async () => {
  const { store, storage } = await loadCounter();

  store.setState({ count: 1 });
  await store.saveValue();

  expect(storage.items.get('counter')).toBe('{"version":1,"data":{"count":1}}');
});

test('writes a burst of changes once', async () => {
  const { store, storage } = await loadCounter();
  const setItem = jest.spyOn(storage, 'setItem');

  [1, 2, 3].forEach(count => store.setState({ count }));
  await store.saveValue();

  expect(setItem).toHaveBeenCalledTimes(1);
});

test('saves a value that an earlier write failed to store', async () => {
  const { store, storage } = await loadCounter();
  storage.isFull = true;
  store.setState({ count: 1 });
  await expect(store.saveValue()).rejects.toMatchObject({ code: 'write_failed' });
  storage.isFull = false;

  await store.saveValue();

  expect((await loadCounter(storage)).store.getState()).toEqual({ count: 1 });
});

test('never overwrites a newer format', async () => {
  const newerText = '{"version":2,"data":{"total":5}}';
  const { store, storage } = await loadCounter(createStorageWith(newerText));

  store.setState({ count: 1 });

  await expect(store.saveValue()).rejects.toMatchObject({ code: 'newer_format' });
  expect(storage.items.get('counter')).toBe(newerText);
});

test('never overwrites a value that it failed to read', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('the database is locked'));
  const { store } = await loadCounter(storage);

  store.setState({ count: 1 });

  await expect(store.saveValue()).rejects.toMatchObject({ code: 'read_failed' });
});

test.each(['{"version":1,"da', '{"version":1,"data":{"count":"one"}}'])(
  'sets the damaged value %s aside and reports it',
  async text => {
    const { storage, reportError } = await loadCounter(createStorageWith(text));

    expect([...storage.items]).toEqual([['counter.invalid', text]]);
    expect(reportError).toHaveBeenCalledWith(expect.objectContaining({ code: 'invalid_data' }));
  },
);
