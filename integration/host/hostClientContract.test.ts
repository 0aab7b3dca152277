import { randomUUID } from 'node:crypto';
import { type HostClient, type HostNotification, MAX_QUERY_LENGTH } from '@porthole/protocol';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  createSession,
  findSession,
  getPendingRequestSeq,
  listAllEvents,
  sendPrompt,
  waitForState,
} from '../../dev/host/testFixtures';
import { createTestHost } from '../../dev/host/testHost';
import { createSandboxProjects } from '../../dev/sandbox/sandboxProjects';
import { createDemoHost } from '../../src/demo/demoHost';

/** Both hosts have these projects, and both agents play the sample replies. */
const REPOSITORY = '~/code/api';
const PLAIN_DIRECTORY = '~/code/experiments';
const CHANGED_PATH = 'src/auth/session.ts';
const APPROVAL_PROMPT = 'Run the tests';

interface ContractHost {
  connect(): Promise<{ client: HostClient; close(): unknown }>;
  dispose(): Promise<void>;
}

async function startDemo(): Promise<ContractHost> {
  const host = createDemoHost({ delayFactor: 0 });
  return { connect: async () => host.connect(), dispose: host.close };
}

async function startDaemon(): Promise<ContractHost> {
  const host = await createTestHost();
  await createSandboxProjects(host.homeDirectory);
  return host;
}

describe.each([
  ['Demo', startDemo],
  ['the daemon', startDaemon],
])('%s', (_name, startHost) => {
  let host: ContractHost;
  beforeAll(async () => {
    host = await startHost();
    return () => host.dispose();
  });

  async function connect() {
    const { client, close } = await host.connect();
    onTestFinished(async () => void (await close()));
    const notifications: HostNotification[] = [];
    client.addNotificationListener(notification => notifications.push(notification));
    return { client, notifications };
  }

  async function openChat(cwd = REPOSITORY) {
    const connection = await connect();
    return { ...connection, sessionId: await createSession(connection.client, cwd) };
  }

  async function openChatWithApproval() {
    const chat = await openChat();
    await sendPrompt(chat.client, chat.sessionId, APPROVAL_PROMPT, 'needs_input');
    const requestSeq = await getPendingRequestSeq(chat.client, chat.sessionId);
    return {
      ...chat,
      answer: { sessionId: chat.sessionId, requestSeq, selectedChoiceNumbers: [1] },
    };
  }

  test('reports the home directory that ~ names', async () => {
    const { client } = await connect();

    const { homeDirectory } = await client.getHostInfo({});

    expect((await client.listDirectory({ path: '~' })).path).toBe(homeDirectory);
  });

  test('creates one session for each idempotencyKey', async () => {
    const { client } = await connect();
    const params = { idempotencyKey: randomUUID(), agent: 'codex', cwd: REPOSITORY } as const;

    const [first, second] = await Promise.all([
      client.createSession(params),
      client.createSession(params),
    ]);

    expect(second.id).toBe(first.id);
  });

  test('stores one message for each messageId', async () => {
    const { client, sessionId } = await openChat();
    const params = { sessionId, messageId: randomUUID(), text: 'Hello' };

    expect(await client.sendMessage(params)).toEqual(await client.sendMessage(params));
  });

  test('sends a subscriber every event once, in order', async () => {
    const { client, notifications, sessionId } = await openChat();
    await client.subscribeSession({ sessionId, afterSeq: 0 });

    await sendPrompt(client, sessionId, 'Hello');

    const events = notifications.flatMap(({ method, params }) =>
      method === 'eventAppended' ? [params.event] : [],
    );
    expect(events).toEqual(await listAllEvents(client, sessionId));
  });

  test('sends no event after unsubscribeSession', async () => {
    const { client, notifications, sessionId } = await openChat();
    await client.subscribeSession({ sessionId, afterSeq: 0 });
    await client.unsubscribeSession({ sessionId });

    await sendPrompt(client, sessionId, 'Hello');

    expect(new Set(notifications.map(({ method }) => method))).toEqual(new Set(['sessionChanged']));
  });

  test('pages backwards from beforeSeq', async () => {
    const { client, sessionId } = await openChat();
    await sendPrompt(client, sessionId, 'Hello');

    const page = await client.listEvents({ sessionId, beforeSeq: 3, limit: 1 });

    expect(page).toMatchObject({ events: [{ seq: 2 }], hasMoreEvents: true });
  });

  test('accepts one answer to a request', async () => {
    const { client, answer } = await openChatWithApproval();
    const otherDevice = await connect();
    await client.answerRequest(answer);

    await expect(otherDevice.client.answerRequest(answer)).rejects.toMatchObject({
      code: 'request_not_pending',
    });
  });

  test('serves the output of an approved command', async () => {
    const { client, sessionId, answer } = await openChatWithApproval();
    await client.answerRequest(answer);
    await waitForState(client, sessionId, 'finished');

    const step = (await listAllEvents(client, sessionId)).find(event => event.kind === 'tool_run');

    const { output } = await client.getStepDetail({ sessionId, stepId: step?.stepId ?? '' });
    expect(output).toMatch(/passed/i);
  });

  test.each(['interruptSession', 'forceQuitSession'] as const)(
    '%s cancels the request and pauses the queue',
    async method => {
      const { client, sessionId } = await openChatWithApproval();
      await client.sendMessage({ sessionId, messageId: randomUUID(), text: 'Follow-up' });

      await client[method]({ sessionId });

      await expect
        .poll(() => client.subscribeSession({ sessionId, afterSeq: 0 }))
        .toMatchObject({
          pendingRequests: [],
          queuedMessages: [{ text: 'Follow-up', isPaused: true }],
        });
    },
  );

  test('tells another client of a deletion', async () => {
    const { client, sessionId } = await openChat();
    const otherDevice = await connect();
    await otherDevice.client.listSessions({});

    await client.deleteSession({ sessionId });

    await expect
      .poll(() => otherDevice.notifications)
      .toContainEqual({ method: 'sessionRemoved', params: { sessionId } });
    expect(await findSession(client, sessionId)).toBeUndefined();
  });

  test('lists directories with their git branch', async () => {
    const { client } = await connect();

    const { entries } = await client.listDirectory({ path: '~/code/' });

    expect(entries.slice(0, 2)).toEqual([
      { name: 'api', gitBranch: 'main' },
      { name: 'experiments' },
    ]);
  });

  test('serves the diff of a changed file', async () => {
    const { client, sessionId } = await openChat();

    const { files } = await client.listChangedFiles({ sessionId });

    expect(files).toContainEqual(
      expect.objectContaining({ path: CHANGED_PATH, status: 'modified' }),
    );
    expect((await client.getFileDiff({ sessionId, path: CHANGED_PATH })).diff).toMatch(/^@@ /m);
  });

  test('says that a directory is not a repository', async () => {
    const { client, sessionId } = await openChat(PLAIN_DIRECTORY);

    expect(await client.listChangedFiles({ sessionId })).toMatchObject({
      repositoryState: 'not_repository',
    });
  });

  test('suggests files by a part of their path, in any case', async () => {
    const { client, sessionId } = await openChat();

    expect((await client.searchFiles({ sessionId, query: 'AUTH/sess' })).paths).toContain(
      CHANGED_PATH,
    );
  });

  test('finds the messages of every chat, newest first', async () => {
    const query = randomUUID();
    const [older, newer] = [await openChat(), await openChat()];
    await sendPrompt(older.client, older.sessionId, `First ${query}`);
    await sendPrompt(newer.client, newer.sessionId, `Second ${query.toUpperCase()}`);

    const { results } = await older.client.searchMessages({ query });

    expect(results.map(({ sessionId }) => sessionId)).toEqual([newer.sessionId, older.sessionId]);
  });

  test('finds no message of a deleted chat', async () => {
    const query = randomUUID();
    const { client, sessionId } = await openChat();
    await sendPrompt(client, sessionId, query);
    expect((await client.searchMessages({ query })).results).toMatchObject([{ sessionId }]);

    await client.deleteSession({ sessionId });

    expect((await client.searchMessages({ query })).results).toEqual([]);
  });

  test.each<[string, (client: HostClient, sessionId: string) => Promise<unknown>]>([
    ['session_not_found', client => client.listEvents({ sessionId: 'missing' })],
    ['directory_not_found', client => createSession(client, '~/missing')],
    ['invalid_request', client => client.listDirectory({ path: 'code' })],
    ['file_not_found', (client, sessionId) => client.getFileDiff({ sessionId, path: 'README.md' })],
    [
      'message_not_queued',
      (client, sessionId) => client.withdrawMessage({ sessionId, messageId: 'a' }),
    ],
    [
      'limit_exceeded',
      client => client.searchMessages({ query: 'x'.repeat(MAX_QUERY_LENGTH + 1) }),
    ],
  ])('refuses with %s', async (code, sendRequest) => {
    const { client, sessionId } = await openChat();

    await expect(sendRequest(client, sessionId)).rejects.toMatchObject({ code });
  });
});
