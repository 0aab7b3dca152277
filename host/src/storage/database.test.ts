import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openTestStore } from '../../../dev/host/testStore';
import { openDatabase } from './database';

const SYNCHRONOUS_FULL = 2;

test('creates a database of format version 1', async () => {
  const { database } = await openTestStore();

  expect(database.pragma('user_version', { simple: true })).toBe(1);
});

test('syncs every commit to the disk', async () => {
  const { database } = await openTestStore();

  const values = ['journal_mode', 'synchronous', 'fullfsync'].map(name =>
    database.pragma(name, { simple: true }),
  );

  expect(values).toEqual(['wal', SYNCHRONOUS_FULL, 1]);
});

test('refuses a newer format and leaves the file unchanged', async () => {
  const { path, database } = await openTestStore();
  database.pragma('user_version = 99');
  database.close();
  const content = readFileSync(path);

  expect(() => openDatabase(path)).toThrow('format version 99');

  expect(readFileSync(path).equals(content)).toBe(true);
});
