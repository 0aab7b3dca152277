import { setImmediate } from 'node:timers/promises';
import { MAX_QUERY_LENGTH, MAX_SEARCH_RESULT_COUNT } from '@porthole/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestSession, createTextChange, openTestStore } from '../../../dev/host/testStore';
import { updateMessageIndex } from './messageIndexing';
import { searchMessages } from './searchMessages';

async function createDatabase(texts: string[]) {
  const { database, store } = await openTestStore();
  store.commitChange(createTextChange(createTestSession(), texts));
  return database;
}

test.each([
  ['"quoted"', 'a "quoted" word', 'a quoted word'],
  ['src/*', 'lint src/*.ts', 'lint src/app.ts'],
  ['--force', 'push --force', 'push force'],
  ['a OR b', 'pick a OR b', 'b, a'],
  ['text:user_id', 'see text:user_id', 'user_id'],
  ['ÉCOLE', 'une école', 'une ecole'],
  ['ログイン', 'このログイン画面', 'ログアウト'],
  ['登录', '修复登录问题', '登出记录'],
  ['%', '100%', '100'],
  ['É', 'café', 'cafe'],
  ['ui', 'the UI layer', 'u i'],
  ['🎯🎯', 'a🎯🎯b', 'a🎯b'],
])('searches for %s as typed, ignoring case', async (query, matchingText, otherText) => {
  const database = await createDatabase([matchingText, otherText]);

  expect(await searchMessages(database, query)).toMatchObject([{ excerpt: matchingText }]);
});

test('gives the position of the match in its excerpt', async () => {
  const database = await createDatabase([`${'🎯 before '.repeat(50)}Needle${' after'.repeat(50)}`]);

  const matches = (await searchMessages(database, 'needle')).map(
    ({ excerpt, matchIndex, matchLength }) => excerpt.slice(matchIndex, matchIndex + matchLength),
  );

  expect(matches).toEqual(['Needle']);
});

test.each(['match', 'ma'])('returns the newest results for %s, up to the limit', async query => {
  const database = await createDatabase(Array(80).fill('a match'));

  const seqs = (await searchMessages(database, query)).map(result => result.seq);

  expect(seqs).toEqual(
    Array.from({ length: MAX_SEARCH_RESULT_COUNT }, (_value, index) => 80 - index),
  );
});

test('finds an old match behind many newer messages with the same letters in another order', async () => {
  const database = await createDatabase(['abcdef', ...Array(80).fill('defabc')]);

  expect(await searchMessages(database, 'abcdef')).toMatchObject([{ seq: 1 }]);
});

test('finds a two-character query in the oldest and the newest of thousands of messages', async () => {
  const database = await createDatabase(['ok', ...Array(5000).fill('no'), 'ok']);

  const results = await searchMessages(database, 'ok');

  expect(results.map(result => result.seq)).toEqual([5002, 1]);
});

test('lets other work run during a search for two characters', async () => {
  const database = await createDatabase(Array(5000).fill('no'));
  await updateMessageIndex(database);

  const search = searchMessages(database, 'ok').then(() => 'search');

  expect(await Promise.race([search, setImmediate('other work')])).toBe('other work');
  await search;
});

test('finds each message once when two searches share the indexing', async () => {
  const database = await createDatabase(Array(10).fill(`match ${'long '.repeat(20_000)}`));

  const resultLists = await Promise.all([
    searchMessages(database, 'match'),
    searchMessages(database, 'match'),
  ]);

  expect(resultLists.map(results => results.length)).toEqual([10, 10]);
});

test.each(['match', 'ma'])('finds %s when the disk is too full to index', async query => {
  const { database, store } = await openTestStore();
  store.commitChange(createTextChange(createTestSession(), ['an indexed match']));
  await updateMessageIndex(database);
  store.commitChange(createTextChange(createTestSession(), [`match ${'long '.repeat(20_000)}`]));
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);

  expect(await searchMessages(database, query)).toHaveLength(2);
});

test('lists imported history by its own date', async () => {
  const { database, store } = await openTestStore();
  const dates = ['2026-03-01T00:00:00.000Z', '2026-01-01T00:00:00.000Z'];
  for (const createdAt of dates) {
    const change = createTextChange(createTestSession(), ['a match']);
    store.commitChange({
      ...change,
      events: change.events.map(event => ({ ...event, createdAt })),
    });
  }

  expect((await searchMessages(database, 'match')).map(result => result.createdAt)).toEqual(dates);
});

test.each(['match', 'ma'])(
  'finds a new message for %s after an import of old ones',
  async query => {
    const { database, store } = await openTestStore();
    const storeMessages = (count: number, createdAt: string) => {
      const change = createTextChange(createTestSession(), Array(count).fill('a match'));
      store.commitChange({
        ...change,
        events: change.events.map(event => ({ ...event, createdAt })),
      });
    };
    storeMessages(1, '2026-03-01T00:00:00.000Z');
    storeMessages(MAX_SEARCH_RESULT_COUNT, '2026-01-01T00:00:00.000Z');

    expect((await searchMessages(database, query))[0]?.createdAt).toBe('2026-03-01T00:00:00.000Z');
  },
);

test.each(['yesterday', '9999-01-01T00:00:00.000Z'])('finds messages dated %s', async createdAt => {
  const { database, store } = await openTestStore();
  const change = createTextChange(createTestSession(), ['a match', 'another match']);

  store.commitChange({ ...change, events: change.events.map(event => ({ ...event, createdAt })) });

  expect((await searchMessages(database, 'match')).map(({ seq }) => seq)).toEqual([2, 1]);
});

test('refuses a query past the limit', async () => {
  const database = await createDatabase([]);

  await expect(searchMessages(database, 'x'.repeat(MAX_QUERY_LENGTH + 1))).rejects.toMatchObject({
    code: 'limit_exceeded',
  });
});

test('finds exactly the messages that contain a query made of FTS5 syntax', async () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'a"*-^:()+ \'\\%_'),
    minLength: 1,
    maxLength: 12,
  });
  const texts = fc.sample(textArbitrary, { numRuns: MAX_SEARCH_RESULT_COUNT, seed: 1 });
  const database = await createDatabase(texts);
  const queryArbitrary = fc.oneof(textArbitrary, fc.constantFrom(...texts), fc.constant('ab\0"c'));

  const property = fc.asyncProperty(queryArbitrary, async query => {
    expect(await searchMessages(database, query)).toHaveLength(
      texts.filter(text => text.includes(query)).length,
    );
  });

  await fc.assert(property, { seed: 2, numRuns: 500 });
});
