import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocketServer } from 'ws';
import { AppServerConnection } from './appServerConnection';
import type { ThreadMessage } from './messageTypes';

/** Connects to a server that answers only `initialize`. */
async function openConnection() {
  const directory = await mkdtemp(join(tmpdir(), 'codex-'));
  const socketPath = join(directory, 'server.sock');
  const httpServer = createServer().listen(socketPath);
  const server = new WebSocketServer({ server: httpServer });
  const sendText = (text: string) => server.clients.forEach(client => client.send(text));
  const disconnectClients = () => server.clients.forEach(client => client.terminate());
  onTestFinished(async () => {
    disconnectClients();
    httpServer.close();
    await rm(directory, { recursive: true, force: true });
  });

  const clientMessages: unknown[] = [];
  server.on('connection', client => {
    client.on('message', data => {
      const message = JSON.parse(data.toString());
      clientMessages.push(message);
      if (message.method === 'initialize') sendText(JSON.stringify({ id: message.id, result: {} }));
    });
  });
  await once(httpServer, 'listening');

  const logLines: string[] = [];
  const threadMessages: ThreadMessage[] = [];
  const connection = await AppServerConnection.open(socketPath, line => logLines.push(line));
  connection.addListener({ onMessage: message => threadMessages.push(message), onClose() {} });
  return { connection, sendText, disconnectClients, clientMessages, threadMessages, logLines };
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
  const { connection, disconnectClients } = await openConnection();
  const response = connection.sendRequest('model/list', {});

  disconnectClients();

  await expect(response).rejects.toMatchObject({ code: 'agent_failed' });
});
