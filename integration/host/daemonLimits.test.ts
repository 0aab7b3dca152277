import { readFile } from 'node:fs/promises';
import {
  FIRST_PAGE_EVENT_COUNT,
  MAX_PAGE_BYTES,
  MAX_REQUEST_LINE_BYTES,
  MAX_STEP_DETAIL_BYTES,
} from '@porthole/protocol';
import { expect, test } from 'vitest';
import {
  createHostForTest,
  parseJsonLines,
  sendPrompt,
  startHostWithSession,
} from '../../dev/host/testFixtures';

const LIST_REQUEST = '{"jsonrpc":"2.0","id":2,"method":"listSessions"}';

test.each([
  ['a line that is not JSON', '{"jsonrpc":', 'invalid_request'],
  ['a JSON value that is not a request', '[null]', 'invalid_request'],
  [
    'invalid params',
    '{"jsonrpc":"2.0","id":1,"method":"sendMessage","params":{"text":7}}',
    'invalid_request',
  ],
  ['an unknown method', '{"jsonrpc":"2.0","id":1,"method":"constructor"}', 'unknown_method'],
  ['an oversized line', 'x'.repeat(MAX_REQUEST_LINE_BYTES + 1), 'limit_exceeded'],
])('answers %s with an error and serves the next request', async (_name, line, code) => {
  const host = await createHostForTest();

  const { stdout } = await host.runCommand(['connect'], `${line}\n${LIST_REQUEST}\n`);

  const responses = parseJsonLines(stdout).slice(1);
  expect(responses).toHaveLength(2);
  expect(responses).toContainEqual(
    expect.objectContaining({
      error: expect.objectContaining({ data: expect.objectContaining({ code }) }),
    }),
  );
  expect(responses).toContainEqual({ jsonrpc: '2.0', id: 2, result: { sessions: [] } });
});

test('answers a slow last request after the client has closed its input', async () => {
  const host = await createHostForTest();
  const request = '{"jsonrpc":"2.0","id":1,"method":"listDirectory","params":{"path":"~"}}';

  const { stdout, exitCode } = await host.runCommand(['connect'], request);

  expect(exitCode).toBe(0);
  expect(parseJsonLines(stdout).at(-1)).toMatchObject({
    id: 1,
    result: { path: host.homeDirectory },
  });
});

test('opening a chat of 20,000 events transfers only the newest page', async () => {
  const { client, sessionId } = await startHostWithSession();
  await sendPrompt(client, sessionId, 'test:replies 20000');

  const page = await client.subscribeSession({ sessionId, afterSeq: 0 });

  expect(page.events).toHaveLength(FIRST_PAGE_EVENT_COUNT);
  expect(page.events.at(-1)).toMatchObject({ text: 'Reply 20000' });
  expect(page.hasOlderEvents).toBe(true);
});

test('a tool result of 10 MB stays out of the page and is stored truncated', async () => {
  const { client, sessionId } = await startHostWithSession();
  await sendPrompt(client, sessionId, 'test:output 10000000');

  const page = await client.subscribeSession({ sessionId, afterSeq: 0 });
  const stepId = page.events.find(event => event.kind === 'tool_run')?.stepId ?? '';
  const detail = await client.getStepDetail({ sessionId, stepId });

  expect(JSON.stringify(page).length).toBeLessThan(MAX_PAGE_BYTES);
  expect(detail.isTruncated).toBe(true);
  expect(detail.output?.length).toBeLessThanOrEqual(MAX_STEP_DETAIL_BYTES);
});

test('drops a client that stops reading, while the turn and other clients continue', async () => {
  const { host, client, sessionId } = await startHostWithSession();
  const stalledConnection = await host.connect();
  await stalledConnection.client.subscribeSession({ sessionId, afterSeq: 0 });
  stalledConnection.child.stdout.pause();

  await sendPrompt(client, sessionId, 'test:flood 320');

  expect(await readFile(host.logPath, 'utf8')).toContain('dropped a client');
  stalledConnection.child.stdout.resume();
  await stalledConnection.closed;
});
