import { getUtf8ByteCount, type SessionEvent, sessionEventSchema } from '@porthole/protocol';
import { z } from 'zod';
import type { KeyValueStorage } from '../platform/platformServices';
import { formatDocument, parseDocument, StorageError } from './documents';
import { type RecordStore, removeEntries, setEntry, updateEntry } from './recordStore';

const KEY_PREFIX = 'messages/';
const MAX_CACHE_BYTES = 20 * 1024 * 1024;
const MAX_CHAT_EVENT_COUNT = 400;
/** Well under the 2 MB that Android can read from one database row. */
const MAX_CHAT_LENGTH = 400_000;

const eventsSchema = z.array(sessionEventSchema);

export const messageIndexEntrySchema = z.object({ byteCount: z.number(), openedAt: z.number() });
type MessageIndexEntry = z.infer<typeof messageIndexEntrySchema>;

/** Returns the newest events that fit the per-chat limits, and at least one. */
function takeNewestEvents(events: SessionEvent[]): SessionEvent[] {
  const newestFirst: SessionEvent[] = [];
  let length = 0;
  for (const event of events.slice(-MAX_CHAT_EVENT_COUNT).reverse()) {
    length += JSON.stringify(event).length;
    if (length > MAX_CHAT_LENGTH && newestFirst.length > 0) break;
    newestFirst.push(event);
  }
  return newestFirst.reverse();
}

/** Holds each chat's newest events in an item of its own, so that a launch reads only `index`. */
export function createMessageCache(
  storage: KeyValueStorage,
  index: RecordStore<MessageIndexEntry>,
  maxByteCount = MAX_CACHE_BYTES,
) {
  /** An unreadable item counts as empty, since the host sends its events again. */
  async function readEvents(chatKey: string): Promise<SessionEvent[]> {
    if (!index.getState()[chatKey]) return [];
    updateEntry(index, chatKey, { openedAt: Date.now() });
    const text = await storage.getItem(KEY_PREFIX + chatKey);
    const document = parseDocument(text ?? '', eventsSchema);
    return document.status === 'valid' ? document.value : [];
  }

  async function removeChats(shouldRemove: (chatKey: string) => boolean): Promise<void> {
    const chatKeys = Object.keys(index.getState()).filter(shouldRemove);
    if (chatKeys.length === 0) return;
    removeEntries(index, shouldRemove);
    await storage.removeItems(chatKeys.map(chatKey => KEY_PREFIX + chatKey));
  }

  function evictLeastRecentlyOpened(): Promise<void> {
    const newestFirst = Object.entries(index.getState())
      .reverse()
      .sort(([, first], [, second]) => second.openedAt - first.openedAt);
    const evictedKeys = new Set<string>();
    let totalByteCount = 0;
    for (const [chatKey, { byteCount }] of newestFirst) {
      totalByteCount += byteCount;
      if (totalByteCount > maxByteCount) evictedKeys.add(chatKey);
    }
    return removeChats(chatKey => evictedKeys.has(chatKey));
  }

  async function writeEvents(chatKey: string, events: SessionEvent[]): Promise<void> {
    const text = formatDocument(takeNewestEvents(events));
    setEntry(index, chatKey, { byteCount: getUtf8ByteCount(text), openedAt: Date.now() });
    try {
      await storage.setItem(KEY_PREFIX + chatKey, text);
    } catch (error) {
      throw new StorageError('write_failed', KEY_PREFIX + chatKey, error);
    }
    await evictLeastRecentlyOpened();
  }

  /** Also removes items that the index lost when the app was killed between two writes. */
  async function removeAllChats(): Promise<void> {
    index.setState({}, true);
    const keys = await storage.getAllKeys();
    await storage.removeItems(keys.filter(key => key.startsWith(KEY_PREFIX)));
  }

  return { readEvents, writeEvents, removeChats, removeAllChats };
}
