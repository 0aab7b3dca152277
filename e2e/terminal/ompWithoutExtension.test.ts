import { expect } from 'vitest';
import { startAgentHost } from '../contract/agentHost';
import { createContractTest } from '../contract/contractHost';
import { AgentTerminal, listConversation, waitForReply } from './agentTerminal';
import { ompDriver } from './ompDriver';

const test = createContractTest(() => startAgentHost(ompDriver.fixture));

test('follows the session and says that it needs hooks', async ({ host }) => {
  const terminal = await AgentTerminal.start(host, ompDriver);
  const chat = await terminal.waitForChat();

  await terminal.runTurn('Name a stone', 'Basalt.');
  const session = await waitForReply(chat, 'Basalt.');

  expect(session).toMatchObject({
    lastTurnOutcome: 'completed',
    terminal: { acceptsPrompts: false, needsHooks: true },
  });
  expect(await listConversation(chat)).toEqual(['Name a stone', 'Basalt.']);
});

test('shows an approval for the computer to answer, and closes it afterwards', async ({ host }) => {
  const terminal = await AgentTerminal.start(host, ompDriver);
  await terminal.startCommand('Create the marker', 'touch created');
  const chat = await terminal.waitForChat();
  const request = await chat.waitForRequest();

  await terminal.approveCommand();

  expect(request).toMatchObject({ approvalDetail: 'touch created', isTerminalOnly: true });
  await expect.poll(() => chat.findAnswer(request)).toMatchObject({ outcome: 'answered' });
});

test('ends the terminal when the phone takes the session over', async ({ host }) => {
  const terminal = await AgentTerminal.start(host, ompDriver);
  await terminal.runTurn('Name a cloud', 'Cirrus.');
  const chat = await terminal.waitForChat();
  await waitForReply(chat, 'Cirrus.');

  await host.client.takeOverSession({ sessionId: chat.sessionId });
  await chat.runTurn('Name a wind', [{ type: 'text', text: 'Mistral.' }]);

  expect(await terminal.tmux.isRunning()).toBe(false);
  expect(await listConversation(chat)).toEqual([
    'Name a cloud',
    'Cirrus.',
    'Name a wind',
    'Mistral.',
  ]);
});

test('notices a resumed session before anything is typed in it', async ({ host, chat }) => {
  await chat.runTurn('Start here', [{ type: 'text', text: 'Started.' }]);

  await AgentTerminal.resume(host, ompDriver, chat);

  await expect
    .poll(async () => (await chat.getSession()).terminal)
    .toEqual({ acceptsPrompts: false, needsHooks: true });
});
