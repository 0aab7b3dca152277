import { join } from 'node:path';
import type { SessionEvent } from '@porthole/protocol';
import {
  createStoredSession,
  type SessionChange,
  type StoredSession,
} from '@porthole/protocol/sessions';
import { onTestFinished } from 'vitest';
import { openDatabase } from '../../host/src/storage/database';
import { createSqliteSessionStore } from '../../host/src/storage/sqliteSessionStore';
import { createTestDirectory } from './testFixtures';

/** Opens a store that is closed when the current test ends; by default a new one. */
export async function openTestStore(existingPath?: string) {
  const path = existingPath ?? join(await createTestDirectory(), 'sessions.db');
  const database = openDatabase(path);
  onTestFinished(() => void database.close());
  return { path, database, store: createSqliteSessionStore(database, console.error) };
}

export function createTestSession(): StoredSession {
  return createStoredSession({ agent: 'claude', cwd: '/home/me/api', origin: 'app' });
}

/** Returns a change that adds one agent message for each of `texts`, with `seq` counting from 1. */
export function createTextChange(session: StoredSession, texts: string[]): SessionChange {
  const events = texts.map((text, index): SessionEvent => ({
    seq: index + 1,
    role: 'agent',
    kind: 'text',
    text,
  }));
  return { session, events, keys: new Map(), details: new Map() };
}
