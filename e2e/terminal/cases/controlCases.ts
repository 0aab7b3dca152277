import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import type { AgentHost } from '../../contract/agentHost';
import type { ContractTest } from '../../contract/contractHost';
import { createLongCommand } from '../../contract/longCommand';
import { LONG_REPLY_TEXT } from '../../contract/modelScript';
import { AgentTerminal, listConversation, waitForReply } from '../agentTerminal';
import type { TerminalDriver } from '../terminalDriver';

function describeApprovals(test: ContractTest<AgentHost>, driver: TerminalDriver): void {
  /** Resolves once both the terminal and the chat ask to approve a command that creates `path`. */
  async function openApproval(host: AgentHost, prompt: string) {
    const terminal = await AgentTerminal.start(host, driver);
    const path = join(terminal.cwd, 'created');
    await terminal.startCommand(prompt, `touch ${path}`);
    const chat = await terminal.waitForChat();
    return { terminal, chat, path, request: await chat.waitForRequest() };
  }

  test('shows its approval with the command', async ({ host }) => {
    const { chat, path, request } = await openApproval(host, 'Create the first marker');

    expect(request).toMatchObject({ kind: 'approval', approvalDetail: `touch ${path}` });
    expect(await chat.getSession()).toMatchObject({ state: 'needs_input' });
  });

  test('runs a command that is approved from the phone, and closes the dialog', async ({
    host,
  }) => {
    const { terminal, chat, path, request } = await openApproval(host, 'Create the second marker');

    await chat.approveRequest(request);

    await expect.poll(() => existsSync(path)).toBe(true);
    await expect.poll(() => terminal.tmux.readScreen()).not.toMatch(driver.approvalPattern);
  });

  test('does not run a command that is refused from the phone', async ({ host }) => {
    const { chat, path, request } = await openApproval(host, 'Create the third marker');

    await chat.refuseRequest(request);
    await chat.waitForTurnEnd();

    expect(existsSync(path)).toBe(false);
  });

  test('closes the card when the terminal answers', async ({ host }) => {
    const { terminal, chat, request } = await openApproval(host, 'Create the fourth marker');

    await terminal.approveCommand();

    await expect.poll(() => chat.findAnswer(request)).toMatchObject({ outcome: 'answered' });
    await expect(chat.approveRequest(request)).rejects.toMatchObject({
      code: 'request_not_pending',
    });
  });
}

function describePrompts(test: ContractTest<AgentHost>, driver: TerminalDriver): void {
  test('delivers a prompt from the phone to the terminal', async ({ host }) => {
    const terminal = await AgentTerminal.start(host, driver);
    await terminal.runTurn('Pick a color', 'Teal.');
    const chat = await terminal.waitForChat();
    await waitForReply(chat, 'Teal.');

    await chat.runTurn('Pick a shape', [{ type: 'text', text: 'A hexagon.' }]);

    await terminal.tmux.waitForScreen('A hexagon.');
    await waitForReply(chat, 'A hexagon.');
    expect(await listConversation(chat)).toEqual([
      'Pick a color',
      'Teal.',
      'Pick a shape',
      'A hexagon.',
    ]);
  });

  test('stops the terminal’s turn from the phone', async ({ host }) => {
    const terminal = await AgentTerminal.start(host, driver);
    await terminal.startTurn('Tell the whole history', [
      { type: 'pausedText', text: LONG_REPLY_TEXT },
    ]);
    const chat = await terminal.waitForChat();
    await expect.poll(() => host.model.listRequests('Tell the whole history')).toHaveLength(1);
    await expect.poll(() => chat.getSession()).toMatchObject({ state: 'working' });

    await host.client.interruptSession({ sessionId: chat.sessionId });

    expect(await chat.waitForTurnEnd()).toMatchObject({ lastTurnOutcome: 'interrupted' });
    expect(await terminal.tmux.isRunning()).toBe(true);
  });

  test('changes the terminal’s model from the phone', async ({ host }) => {
    const { value, requestName } = driver.fixture.alternateModel;
    const terminal = await AgentTerminal.start(host, driver);
    await terminal.runTurn('Pick a number', 'Seventeen.');
    const chat = await terminal.waitForChat();
    await waitForReply(chat, 'Seventeen.');

    await chat.pickSetting('/model', value);
    await chat.runTurn('Pick a letter');

    expect(host.model.listRequests('Pick a letter').at(-1)?.model).toContain(requestName);
  });
}

function describeTakeOver(test: ContractTest<AgentHost>, driver: TerminalDriver): void {
  test('refuses a prompt from the phone while the terminal has the session', async ({ host }) => {
    const terminal = await AgentTerminal.start(host, driver);
    await terminal.runTurn('Pick a color', 'Teal.');
    const chat = await terminal.waitForChat();

    await expect(chat.sendMessage('Pick a shape')).rejects.toMatchObject({
      code: 'terminal_owns_session',
    });
  });

  test('refuses to take the session over in the middle of a turn', async ({ host }) => {
    const terminal = await AgentTerminal.start(host, driver);
    await terminal.startCommand('Create the fifth marker', 'touch created');
    const chat = await terminal.waitForChat();
    await chat.waitForRequest();

    const takeOver = host.client.takeOverSession({ sessionId: chat.sessionId });

    await expect(takeOver).rejects.toMatchObject({ code: 'session_busy' });
    expect(await terminal.tmux.isRunning()).toBe(true);
  });
}

export function describeControl(test: ContractTest<AgentHost>, driver: TerminalDriver): void {
  describe('controlling a terminal session', () => {
    describeApprovals(test, driver);
    if (driver.acceptsPrompts) describePrompts(test, driver);
    else describeTakeOver(test, driver);

    test('ends its running command on a force quit', async ({ host }) => {
      const longCommand = createLongCommand();
      const terminal = await AgentTerminal.start(host, driver);
      await terminal.startCommand('Run the endless job', longCommand.command);
      const chat = await terminal.waitForChat();
      await terminal.approveCommand();
      await expect.poll(() => longCommand.isRunning()).toBe(true);

      await host.client.forceQuitSession({ sessionId: chat.sessionId });

      await expect.poll(() => longCommand.isRunning()).toBe(false);
      await chat.waitForTurnEnd();
    });
  });
}
