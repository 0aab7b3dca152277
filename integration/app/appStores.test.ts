import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { getChatKey } from '../../src/chat/chat';
import { startSandboxApp } from './sandboxApp';

const WAIT_OPTIONS = { timeout: 30_000 };

async function openSandboxChat() {
  const { sandbox, stores, hostId } = await startSandboxApp();
  const { actions } = stores;
  const workingDirectory = sandbox.homeDirectory;
  const chat = await actions.createChat({ hostId, agentKind: 'claude', workingDirectory });
  actions.openChat(chat);
  const getTranscript = () => stores.transcripts.getState()[getChatKey(chat)];
  const listTextEvents = (role: string) =>
    (getTranscript()?.events ?? []).flatMap(event =>
      event.kind === 'text' && event.role === role ? [event] : [],
    );
  const listTexts = (role: string) => listTextEvents(role).map(({ text }) => text);
  return { sandbox, stores, actions, chat, getTranscript, listTextEvents, listTexts };
}

test('shows the agent’s reply to a message', async () => {
  const { actions, chat, listTexts } = await openSandboxChat();

  await actions.sendText(chat, 'test:echo 한🎯');

  await expect.poll(() => listTexts('agent')).toEqual(['한🎯']);
});

test('answers an approval', async () => {
  const { actions, chat, getTranscript } = await openSandboxChat();
  await actions.sendText(chat, 'test:approve npm test');
  const request = await vi.waitUntil(() => getTranscript()?.pendingRequests[0], WAIT_OPTIONS);

  await actions.answerRequest(chat, { requestSeq: request.seq, selectedChoiceNumbers: [1] });

  await expect.poll(() => getTranscript()?.pendingRequests).toEqual([]);
});

test('copies an attached image to the path in the message', async () => {
  const { sandbox, actions, chat, listTextEvents } = await openSandboxChat();
  await actions.attachImages(chat);

  await actions.sendDraft(chat);

  const findRemotePath = () => listTextEvents('user')[0]?.attachments?.[0];
  const remotePath = await vi.waitUntil(findRemotePath, WAIT_OPTIONS);
  expect(path.dirname(remotePath)).toBe(`${sandbox.homeDirectory}/.cache/agent-uploads`);
  expect(await readFile(remotePath)).toHaveLength(1024);
});

test('restarts a killed daemon and continues the chat with each message once', async () => {
  const { sandbox, stores, actions, chat, listTexts } = await openSandboxChat();
  await actions.sendText(chat, 'test:echo before');
  const isFinished = () => stores.sessions.getState()[chat.hostId]?.[0]?.state === 'finished';
  await vi.waitUntil(isFinished, WAIT_OPTIONS);

  await sandbox.sessionManager.killDaemon();
  await actions.sendText(chat, 'test:echo after');

  await expect.poll(() => listTexts('agent')).toEqual(['before', 'after']);
  expect(listTexts('user')).toEqual(['test:echo before', 'test:echo after']);
});

test.each([
  ['node_missing', (script: string) => script.replace(process.execPath, '/removed/node')],
  ['session_manager_missing', (script: string) => script.replace(' "$@"', '.moved "$@"')],
])('reports %s when a path in the launcher no longer exists', async (status, breakScript) => {
  const { sandbox, stores, actions, chat } = await openSandboxChat();
  const { launcherPath } = sandbox.sessionManager;
  const script = await readFile(launcherPath, 'utf8');
  await writeFile(launcherPath, breakScript(script));

  actions.reconnectHost(chat.hostId);

  await expect.poll(() => stores.connections.getState()[chat.hostId]?.status).toBe(status);
});
