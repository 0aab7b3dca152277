import { describe, expect } from 'vitest';
import type { AgentHost } from '../../contract/agentHost';
import { ChatDriver } from '../../contract/chatDriver';
import type { ContractTest } from '../../contract/contractHost';
import { AgentTerminal, listConversation, waitForReply } from '../agentTerminal';
import type { TerminalDriver } from '../terminalDriver';

export function describeHandover(test: ContractTest<AgentHost>, driver: TerminalDriver): void {
  async function moveToPhone(
    host: AgentHost,
    terminal: AgentTerminal,
    chat: ChatDriver,
  ): Promise<void> {
    if (driver.acceptsPrompts) await terminal.exit();
    else await host.client.takeOverSession({ sessionId: chat.sessionId });

    await expect.poll(() => terminal.tmux.isRunning()).toBe(false);
    await expect.poll(async () => (await chat.getSession()).terminal).toBeUndefined();
  }

  /** Runs a session from start to end while the daemon is down, so that no chat shows it. */
  async function runUnseenSession(host: AgentHost, prompt: string, replyText: string) {
    await host.testHost.stopDaemon();
    const terminal = await AgentTerminal.start(host, driver);
    await terminal.runTurn(prompt, replyText);
    await terminal.exit();
    await driver.fixture.stopBackgroundProcesses?.(host.sandbox);
    await host.restartDaemon();
    return terminal;
  }

  async function listResumableSessions(host: AgentHost, cwd: string) {
    const { sessions } = await host.client.listResumableSessions({});
    return sessions.filter(session => session.cwd === cwd);
  }

  describe('moving a session between the terminal and the phone', () => {
    test('keeps each message once on the way to the phone and back', async ({ host }) => {
      const firstTerminal = await AgentTerminal.start(host, driver);
      await firstTerminal.runTurn('Begin at the desk', 'Begun.');
      const chat = await firstTerminal.waitForChat();
      await waitForReply(chat, 'Begun.');

      await moveToPhone(host, firstTerminal, chat);
      await chat.runTurn('Continue on the phone', [{ type: 'text', text: 'Continued.' }]);
      const secondTerminal = await AgentTerminal.resume(host, driver, chat);
      await secondTerminal.tmux.waitForScreen('Continued.');
      await secondTerminal.runTurn('Finish in the terminal', 'Finished.');
      await waitForReply(chat, 'Finished.');

      expect(await listConversation(chat)).toEqual([
        ...['Begin at the desk', 'Begun.'],
        ...['Continue on the phone', 'Continued.'],
        ...['Finish in the terminal', 'Finished.'],
      ]);
      expect(host.model.listRequests('Finish in the terminal')[0]?.assistantTexts).toEqual([
        'Begun.',
        'Continued.',
      ]);
      expect(await secondTerminal.listSessions()).toHaveLength(1);
    });

    test('keeps following a chat from the phone after it moves to a terminal', async ({
      host,
      chat,
    }) => {
      await chat.runTurn('Start on the phone', [{ type: 'text', text: 'Started.' }]);

      const terminal = await AgentTerminal.resume(host, driver, chat);
      await terminal.tmux.waitForScreen('Started.');
      await terminal.runTurn('Go on at the computer', 'Gone on.');
      await waitForReply(chat, 'Gone on.');

      expect(await terminal.listSessions()).toMatchObject([
        { id: chat.sessionId, terminal: { needsHooks: false } },
      ]);
    });

    test('lists an ended session as resumable, and not as a chat', async ({ host }) => {
      const terminal = await runUnseenSession(host, 'Sketch the schema', 'Sketched.');

      expect(await listResumableSessions(host, terminal.cwd)).toMatchObject([
        { agent: driver.fixture.kind },
      ]);
      expect(await terminal.listSessions()).toEqual([]);
    });

    test('continues an imported session with its history', async ({ host }) => {
      const { cwd } = await runUnseenSession(host, 'Draft the outline', 'Drafted.');
      const [resumable] = await listResumableSessions(host, cwd);
      if (!resumable) throw new Error(`no resumable session has the cwd ${cwd}`);

      const { id } = await host.client.importSession(resumable);
      const chat = new ChatDriver(host, id, cwd);
      await chat.runTurn('Expand the outline', [{ type: 'text', text: 'Expanded.' }]);

      expect(await listConversation(chat)).toEqual([
        'Draft the outline',
        'Drafted.',
        'Expand the outline',
        'Expanded.',
      ]);
      expect(host.model.listRequests('Expand the outline')[0]?.assistantTexts).toEqual([
        'Drafted.',
      ]);
      expect(await listResumableSessions(host, cwd)).toEqual([]);
    });
  });
}
