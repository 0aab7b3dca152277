import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { startAgentHost } from '../contract/agentHost';
import { createLongCommand } from '../contract/longCommand';
import { getReceivedText } from '../contract/modelScript';
import { writeTextFile } from '../contract/testFiles';
import { AgentTerminal, waitForReply } from './agentTerminal';
import { claudeDriver } from './claudeDriver';
import { describeTerminalSessions } from './terminalSuite';

const test = describeTerminalSessions(claudeDriver);

describe('Claude Code in a terminal', () => {
  test('gives the model the phone’s answers to its questions', async ({ host }) => {
    const terminal = await AgentTerminal.start(host, claudeDriver);
    const questions = [
      { text: 'Which database?', options: ['Postgres', 'SQLite'] },
      { text: 'Which region?', options: ['East', 'West'] },
    ];
    await terminal.startTurn('Interview me', [{ type: 'askQuestions', questions }]);
    const chat = await terminal.waitForChat();

    await chat.answerRequest(await chat.waitForRequest(), { selectedChoiceNumbers: [2] });
    await chat.answerRequest(await chat.waitForRequest(), { text: 'North' });

    await expect.poll(() => getReceivedText(host.model, 'Interview me')).toMatch(/SQLite.*North/s);
  });

  test('closes the card while the command that the terminal approved still runs', async ({
    host,
  }) => {
    const longCommand = createLongCommand();
    const terminal = await AgentTerminal.start(host, claudeDriver);
    await terminal.startCommand('Start the long build', longCommand.command);
    const chat = await terminal.waitForChat();
    const request = await chat.waitForRequest();

    await terminal.approveCommand();

    await expect.poll(() => chat.findAnswer(request)).toMatchObject({ outcome: 'answered' });
    await expect.poll(longCommand.isRunning).toBe(true);
  });

  test('marks a turn that Escape ends as interrupted', async ({ host }) => {
    const terminal = await AgentTerminal.start(host, claudeDriver);
    await terminal.startCommand('Create the cancelled file', 'touch cancelled');
    const chat = await terminal.waitForChat();
    await chat.waitForRequest();

    await terminal.tmux.pressKeys(['Escape']);

    await expect
      .poll(() => chat.getSession())
      .toMatchObject({ state: 'finished', lastTurnOutcome: 'interrupted' });
  });

  test('ends the turn of a terminal that is killed', async ({ host }) => {
    const terminal = await AgentTerminal.start(host, claudeDriver);
    await terminal.startCommand('Crash the terminal', 'kill -KILL $PPID');
    const chat = await terminal.waitForChat();

    await chat.approveRequest(await chat.waitForRequest());

    await expect
      .poll(() => chat.getSession())
      .toMatchObject({ state: 'finished', lastTurnOutcome: 'interrupted' });
  });

  test('shows a command that the user defines as it was typed', async ({ host }) => {
    await writeTextFile(
      join(host.sandbox.homeDirectory, '.claude/commands/ship.md'),
      'Release $ARGUMENTS',
    );
    const terminal = await AgentTerminal.start(host, claudeDriver);

    await terminal.tmux.submitText('/ship 2.0');
    const chat = await terminal.waitForChat();

    await expect.poll(() => chat.listTexts('user')).toEqual(['/ship 2.0']);
  });

  test('starts a new chat for the conversation after /clear', async ({ host }) => {
    const terminal = await AgentTerminal.start(host, claudeDriver);
    await terminal.runTurn('Discuss the old subject', 'Old news.');
    const oldChat = await terminal.waitForChat();
    await waitForReply(oldChat, 'Old news.');

    await terminal.tmux.submitText('/clear');
    await expect.poll(async () => (await oldChat.getSession()).terminal).toBeUndefined();
    await terminal.runTurn('Discuss the new subject', 'Fresh news.');
    const newChat = await terminal.waitForChat();

    expect(await waitForReply(newChat, 'Fresh news.')).toMatchObject({
      title: 'Discuss the new subject',
    });
  });

  test('can be approved in the terminal while the daemon is down', async ({ host }) => {
    await host.testHost.stopDaemon();
    const terminal = await AgentTerminal.start(host, claudeDriver);
    await terminal.startCommand('Work without the daemon', 'touch created');

    await terminal.approveCommand();

    await expect.poll(() => existsSync(join(terminal.cwd, 'created'))).toBe(true);
    expect(await terminal.tmux.readScreen()).not.toMatch(/hook/i);
    await host.restartDaemon();
  });

  test('without hooks, says that they are needed and leaves the answer to the computer', async ({
    onTestFinished,
  }) => {
    const host = await startAgentHost(claudeDriver.fixture);
    onTestFinished(host.dispose);
    const terminal = await AgentTerminal.start(host, claudeDriver);

    await terminal.startCommand('Work without hooks', 'touch created');
    const chat = await terminal.waitForChat();

    expect(await chat.waitForRequest()).toMatchObject({ kind: 'approval', isTerminalOnly: true });
    expect(await chat.getSession()).toMatchObject({
      state: 'needs_input',
      terminal: { needsHooks: true },
    });
  });
});
