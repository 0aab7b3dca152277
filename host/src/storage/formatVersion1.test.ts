import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { METHODS } from '@porthole/protocol';
import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import { createTestDirectory } from '../../../dev/host/testFixtures';
import { openTestStore } from '../../../dev/host/testStore';
import { startTestHost } from '../../../protocol/src/sessions/testing/testHost';
import { RegistrationStore } from '../notifications/registrationStore';
import { searchMessages } from './searchMessages';

const FIXTURE_SQL = readFileSync(new URL('fixtures/formatVersion1.sql', import.meta.url), 'utf8');
const FINISHED_SESSION_ID = '0a1b2c3d4e01';
const WAITING_SESSION_ID = '0a1b2c3d4e02';

/** Returns the JSON column of a query on the fixture as it was written, without any migration. */
function selectStoredValues(sql: string): unknown[] {
  const database = new Database(':memory:').exec(FIXTURE_SQL);
  const rows = database.prepare<[], string>(sql).pluck().all();
  database.close();
  return rows.map(json => JSON.parse(json));
}

async function openFormatVersion1() {
  const path = join(await createTestDirectory(), 'sessions.db');
  new Database(path).exec(`BEGIN; ${FIXTURE_SQL} COMMIT;`).close();
  const { database, store } = await openTestStore(path);
  return { database, ...startTestHost({ store }) };
}

test('lists every session but the deleted one', async () => {
  const { handlers } = await openFormatVersion1();

  const { sessions } = METHODS.listSessions.result.parse(await handlers.listSessions({}));

  expect(sessions).toMatchObject(
    selectStoredValues("SELECT json -> 'record' FROM sessions WHERE NOT json ->> 'isDeleted'"),
  );
});

test.each([FINISHED_SESSION_ID, WAITING_SESSION_ID])('reads every event of %s', async sessionId => {
  const { handlers } = await openFormatVersion1();

  const { events } = METHODS.listEvents.result.parse(await handlers.listEvents({ sessionId }));

  expect(events).toMatchObject(
    selectStoredValues(`SELECT json FROM events WHERE session_id = '${sessionId}' ORDER BY seq`),
  );
});

test.each([
  ['step-1', { output: '1 test failed' }],
  ['step-2', { diff: '@@ -1 +1 @@\n-old\n+new\n' }],
])('reads the detail of %s', async (stepId, detail) => {
  const { handlers } = await openFormatVersion1();

  expect(await handlers.getStepDetail({ sessionId: FINISHED_SESSION_ID, stepId })).toMatchObject(
    detail,
  );
});

test('finds a stored message', async () => {
  const { database } = await openFormatVersion1();

  expect(await searchMessages(database, 'login')).toMatchObject([
    { sessionId: FINISHED_SESSION_ID, seq: 1 },
  ]);
});

test('finds a message that was not indexed yet', async () => {
  const { database } = await openFormatVersion1();

  expect(await searchMessages(database, 'Then commit')).toMatchObject([
    { sessionId: WAITING_SESSION_ID, seq: 5 },
  ]);
});

test('recognizes a retried message', async () => {
  const { getChat } = await openFormatVersion1();

  expect(await getChat(FINISHED_SESSION_ID).sendMessage('Retried', 'message-1')).toEqual({
    seq: 1,
  });
});

test('recognizes a retried creation', async () => {
  const { createChat } = await openFormatVersion1();

  expect((await createChat({ idempotencyKey: 'create-1' })).sessionId).toBe(FINISHED_SESSION_ID);
});

test('resumes the agent where it was, in a directory that is still trusted', async () => {
  const { getChat, agents } = await openFormatVersion1();

  await getChat(FINISHED_SESSION_ID).sendMessage('Continue');

  await expect
    .poll(() => agents[0]?.options)
    .toMatchObject({
      agentSessionId: 'agent-session-1',
      historyCursor: 'agent-session-1:2048',
      isDirectoryTrusted: true,
    });
});

test('closes the open turn and keeps its queued message', async () => {
  const { manager, getChat } = await openFormatVersion1();

  await manager.reconcileSessions();

  expect(getChat(WAITING_SESSION_ID).readEvents().slice(-4)).toMatchObject([
    { kind: 'message_status', messageId: 'message-6', status: 'queued', isPaused: true },
    { kind: 'answer', outcome: 'cancelled' },
    { kind: 'tool_run', status: 'failed' },
    { kind: 'text', severity: 'error' },
  ]);
});

test('keeps the push registration', async () => {
  const { database } = await openFormatVersion1();

  expect(new RegistrationStore(database).listRegistrations()).toMatchObject(
    selectStoredValues('SELECT json FROM push_registrations'),
  );
});
