import { appendFile } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import { runCodexDaemonCommand } from '../contract/codexFixture';
import { findTranscripts } from '../contract/testFiles';
import { AgentTerminal, listConversation, waitForReply } from './agentTerminal';
import { codexDriver } from './codexDriver';
import { describeTerminalSessions } from './terminalSuite';

const test = describeTerminalSessions(codexDriver);

describe('Codex’s terminal sessions', () => {
  test('keeps an approval answerable after the daemon is killed', async ({ host }) => {
    const terminal = await AgentTerminal.start(host, codexDriver);
    await terminal.startCommand('Print the answer', 'echo answer-$((6 * 7))');
    const chat = await terminal.waitForChat();
    const request = await chat.waitForRequest();

    await host.restartDaemon();
    await chat.approveRequest(request);
    await chat.waitForTurnEnd();

    expect(await chat.getLastStep('command')).toMatchObject({ output: 'answer-42\n' });
    expect(await chat.listRequests()).toEqual([request]);
  });

  test('hands a chat to a second terminal while the first has it open', async ({ host }) => {
    const firstTerminal = await AgentTerminal.start(host, codexDriver);
    await firstTerminal.runTurn('Open the first window', 'Opened.');
    const chat = await firstTerminal.waitForChat();

    const secondTerminal = await AgentTerminal.resume(host, codexDriver, chat);

    await secondTerminal.tmux.waitForScreen('Opened.');
    expect(await secondTerminal.listSessions()).toHaveLength(1);
  });

  test.for([
    ['a half-written line', '{"timestamp":"2027-01-01T00:00:00Z","type":"event_m'],
    [
      'an unknown record type',
      '{"timestamp":"2027-01-01T00:00:00Z","type":"future","payload":{}}\n',
    ],
  ] as const)(
    'continues a session whose transcript ends with %s',
    async ([description, text], { host }) => {
      const [firstPrompt, secondPrompt] = [`Before ${description}`, `After ${description}`];
      const terminal = await AgentTerminal.start(host, codexDriver);
      await terminal.runTurn(firstPrompt, 'Stored.');
      const chat = await terminal.waitForChat();
      await waitForReply(chat, 'Stored.');
      await terminal.exit();
      await runCodexDaemonCommand(host.sandbox, 'stop');
      const paths = await findTranscripts(host.sandbox, firstPrompt);
      await appendFile(paths.find(path => path.includes('/sessions/')) ?? '', text);

      await chat.runTurn(secondPrompt, [{ type: 'text', text: 'Resumed.' }]);

      expect(await listConversation(chat)).toEqual([
        firstPrompt,
        'Stored.',
        secondPrompt,
        'Resumed.',
      ]);
      expect(host.model.listRequests(secondPrompt)[0]?.assistantTexts).toEqual(['Stored.']);
    },
  );
});
