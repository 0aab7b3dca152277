import type { SessionEvent } from '@porthole/protocol';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createMessageCache } from './messageCache';
import { createRecordStore } from './recordStore';

function createEvents(count: number, textLength = 5): SessionEvent[] {
  const text = 'x'.repeat(textLength);
  return Array.from({ length: count }, (_value, index) => ({
    seq: index + 1,
    role: 'agent',
    kind: 'text',
    text,
  }));
}

function createCache(maxByteCount?: number) {
  const storage = createMemoryStorage();
  return { storage, cache: createMessageCache(storage, createRecordStore(), maxByteCount) };
}

test.each([
  ['many events', createEvents(1000), 400],
  ['large events', createEvents(5, 150_000), 2],
])('keeps only the newest of %s', async (_name, events, expectedCount) => {
  const { cache } = createCache();

  await cache.writeEvents('chat', events);

  expect(await cache.readEvents('chat')).toEqual(events.slice(-expectedCount));
});

test('evicts the least recently opened chat', async () => {
  jest.useFakeTimers();
  const { cache, storage } = createCache(2500);
  const events = createEvents(1, 1000);
  await cache.writeEvents('reopened', events);
  await cache.writeEvents('oldest', events);
  jest.advanceTimersByTime(1);
  await cache.readEvents('reopened');

  await cache.writeEvents('new', events);

  expect([...storage.items.keys()]).toEqual(['messages/reopened', 'messages/new']);
});

test('reads a damaged item as empty', async () => {
  const { cache, storage } = createCache();
  await cache.writeEvents('chat', createEvents(1));
  storage.items.set('messages/chat', '{"version":1,"data":[{');

  expect(await cache.readEvents('chat')).toEqual([]);
});
