import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startFakeAppServer } from '../../../../dev/host/fakeAppServer';
import { createTestDirectory } from '../../../../dev/host/testFixtures';
import { AppServerConnection } from './appServerConnection';
import type { ThreadMessage } from './messageTypes';

async function openConnection() {
  const socketPath = join(await createTestDirectory(), 'server.sock');
  const server = await startFakeAppServer(socketPath, {});
  onTestFinished(server.stop);

  const logLines: string[] = [];
  const threadMessages: ThreadMessage[] = [];
  const connection = await AppServerConnection.open(socketPath, line => logLines.push(line));
  connection.addListener({ onMessage: message => threadMessages.push(message), onClose() {} });
  return { ...server, connection, threadMessages, logLines };
}

test('delivers the messages that follow a malformed one', async () => {
  const { sendText, threadMessages } = await openConnection();
  const message = { method: 'turn/started', params: { threadId: 'thread' } };

  sendText('{"method":');
  sendText(JSON.stringify(message));

  await expect.poll(() => threadMessages).toEqual([message]);
});

test('logs a malformed message without its text', async () => {
  const { sendText, logLines } = await openConnection();

  sendText('secret');

  await expect
    .poll(() => logLines)
    .toEqual(['codex: skipped a message of 6 characters (SyntaxError)']);
});

test('refuses a request that names no thread', async () => {
  const { sendText, clientMessages } = await openConnection();

  sendText(JSON.stringify({ id: 9, method: 'account/future', params: {} }));

  await expect.poll(() => clientMessages.at(-1)).toMatchObject({ id: 9, error: { code: -32601 } });
});

test('rejects a pending request when the server disconnects', async () => {
  const { connection, stop } = await openConnection();
  const response = connection.sendRequest('model/list', {});

  await Promise.all([stop(), expect(response).rejects.toMatchObject({ code: 'agent_failed' })]);
});
