import { readFileSync } from 'node:fs';
import type { EventRange, SessionChange, StoredSession } from '@porthole/protocol/sessions';
import { expect, test } from 'vitest';
import { createTestSession, createTextChange, openTestStore } from '../../../dev/host/testStore';
import { updateMessageIndex } from './messageIndexing';
import { searchMessages } from './searchMessages';

const ALL_EVENTS: EventRange = {
  afterSeq: 0,
  beforeSeq: Number.MAX_SAFE_INTEGER,
  order: 'ascending',
};

function createFullChange(session: StoredSession, text: string): SessionChange {
  return {
    ...createTextChange(session, [text]),
    keys: new Map([['key', 1]]),
    details: new Map([['step', { output: text, isTruncated: false }]]),
  };
}

test('reads a committed change back after reopening', async () => {
  const { path, database, store } = await openTestStore();
  const session = createTestSession();
  const change = createFullChange(session, 'nul \0, lone surrogate \ud83c, 한🎯');
  store.commitChange(change);
  database.close();

  const { store: reopenedStore } = await openTestStore(path);

  expect(reopenedStore.listSessions()).toEqual([session]);
  expect([...reopenedStore.iterateEvents(session.record.id, ALL_EVENTS)]).toEqual(change.events);
  expect(reopenedStore.findSeqByKey(session.record.id, 'key')).toBe(1);
  expect(reopenedStore.findDetail(session.record.id, 'step')).toEqual(change.details.get('step'));
});

test.each([
  ['ascending', [2, 3, 4]],
  ['descending', [4, 3, 2]],
] as const)('iterates between exclusive bounds in %s order', async (order, expectedSeqs) => {
  const { store } = await openTestStore();
  const session = createTestSession();
  store.commitChange(createTextChange(session, ['a', 'b', 'c', 'd', 'e']));

  const events = [...store.iterateEvents(session.record.id, { afterSeq: 1, beforeSeq: 5, order })];

  expect(events.map(event => event.seq)).toEqual(expectedSeqs);
});

test('accepts a write after an iteration was stopped early', async () => {
  const { store } = await openTestStore();
  const session = createTestSession();
  store.commitChange(createTextChange(session, ['a', 'b']));

  const [firstEvent] = store.iterateEvents(session.record.id, ALL_EVENTS);
  store.trustDirectory('/project');

  expect(firstEvent).toMatchObject({ text: 'a' });
  expect(store.isDirectoryTrusted('/project')).toBe(true);
});

test('replaces an existing key and detail', async () => {
  const { store } = await openTestStore();
  const session = createTestSession();
  store.commitChange(createFullChange(session, 'first'));

  store.commitChange({
    ...createFullChange(session, 'second'),
    events: [],
    keys: new Map([['key', 2]]),
  });

  expect(store.findSeqByKey(session.record.id, 'key')).toBe(2);
  expect(store.findDetail(session.record.id, 'step')).toMatchObject({ output: 'second' });
});

test('trusts a directory but not its subdirectories', async () => {
  const { store } = await openTestStore();

  store.trustDirectory('/project');

  expect(['/project', '/project/vendor'].map(store.isDirectoryTrusted)).toEqual([true, false]);
});

test('a full disk throws storage_failed and changes nothing', async () => {
  const { database, store } = await openTestStore();
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
  const change = createTextChange(createTestSession(), ['short', 'x'.repeat(100_000)]);

  expect(() => store.commitChange(change)).toThrow(
    expect.objectContaining({ code: 'storage_failed' }),
  );

  expect(store.listSessions()).toEqual([]);
  expect([...store.iterateEvents(change.session.record.id, ALL_EVENTS)]).toEqual([]);
});

test("deleting removes one session's content only", async () => {
  const { store } = await openTestStore();
  const sessions = [createTestSession(), createTestSession()] as const;
  sessions.forEach(session => store.commitChange(createFullChange(session, 'text')));

  store.deleteSessionContent({ ...sessions[0], isDeleted: true });

  const ids = sessions.map(session => session.record.id);
  expect(store.listSessions().map(session => session.isDeleted)).toEqual([true, false]);
  expect(ids.map(id => [...store.iterateEvents(id, ALL_EVENTS)].length)).toEqual([0, 1]);
  expect(ids.map(id => store.findSeqByKey(id, 'key'))).toEqual([undefined, 1]);
  expect(ids.map(id => store.findDetail(id, 'step')?.output)).toEqual([undefined, 'text']);
});

test('indexes a message without waiting for a search', async () => {
  const { database, store } = await openTestStore();
  const selectTexts = database.prepare('SELECT text FROM message_index').pluck();

  store.commitChange(createTextChange(createTestSession(), ['a message']));

  await expect.poll(() => selectTexts.all(), { timeout: 10_000 }).toEqual(['a message']);
});

test('finds a message that was stored just before the database closed', async () => {
  const { path, database, store } = await openTestStore();
  store.commitChange(createTextChange(createTestSession(), ['a message']));
  database.close();

  const { database: reopenedDatabase } = await openTestStore(path);

  expect(await searchMessages(reopenedDatabase, 'message')).toHaveLength(1);
});

test('finds only the new message after an unindexed one was deleted', async () => {
  const { database, store } = await openTestStore();
  const session = createTestSession();
  store.commitChange(createTextChange(session, ['deleted message']));
  store.deleteSessionContent(session);

  store.commitChange(createTextChange(createTestSession(), ['new message']));

  expect(await searchMessages(database, 'message')).toMatchObject([{ excerpt: 'new message' }]);
});

test('no trigram of a deleted message stays in the database files', async () => {
  const { path, database, store } = await openTestStore();
  const session = createTestSession();
  const otherTexts = Array.from({ length: 2000 }, (_value, index) =>
    `${index ** 5} ${index ** 4}`.repeat(9),
  );
  store.commitChange(createTextChange(createTestSession(), otherTexts));
  store.commitChange(createFullChange(session, '極秘情報'));
  await updateMessageIndex(database);
  const hasTrace = () => [path, `${path}-wal`].some(file => readFileSync(file).includes('秘情'));
  expect(hasTrace()).toBe(true);

  store.deleteSessionContent(session);

  await expect.poll(hasTrace).toBe(false);
});
