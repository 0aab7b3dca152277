import { describe, expect } from 'vitest';
import type { AgentHost } from '../../contract/agentHost';
import type { ContractTest } from '../../contract/contractHost';
import { LONG_REPLY_TEXT } from '../../contract/modelScript';
import { findTranscripts } from '../../contract/testFiles';
import { AgentTerminal, listConversation, waitForReply } from '../agentTerminal';
import type { TerminalDriver } from '../terminalDriver';

export function describeFollowing(test: ContractTest<AgentHost>, driver: TerminalDriver): void {
  describe('following a terminal session', () => {
    test('lists it as a working terminal session', async ({ host }) => {
      const terminal = await AgentTerminal.start(host, driver);
      await terminal.startTurn('Describe the deployment', [
        { type: 'pausedText', text: LONG_REPLY_TEXT },
      ]);

      const chat = await terminal.waitForChat();

      await expect
        .poll(() => chat.getSession())
        .toMatchObject({
          agent: driver.fixture.kind,
          origin: 'terminal',
          state: 'working',
          terminal: { acceptsPrompts: driver.acceptsPrompts, needsHooks: false },
        });
      await host.model.releaseStreams();
      await waitForReply(chat, LONG_REPLY_TEXT);
    });

    test('shows each turn as it is typed', async ({ host }) => {
      const terminal = await AgentTerminal.start(host, driver);
      await terminal.runTurn('Name a fruit', 'An apple.');
      const chat = await terminal.waitForChat();
      await waitForReply(chat, 'An apple.');

      await terminal.runTurn('Name a tree', 'An oak.');
      await waitForReply(chat, 'An oak.');

      expect(await listConversation(chat)).toEqual([
        'Name a fruit',
        'An apple.',
        'Name a tree',
        'An oak.',
      ]);
    });

    test('shows the history of a session that began before the daemon', async ({ host }) => {
      await host.testHost.stopDaemon();
      const terminal = await AgentTerminal.start(host, driver);
      await terminal.runTurn('Name a river', 'The Nile.');

      await host.restartDaemon();
      const chat = await terminal.waitForChat();
      await waitForReply(chat, 'The Nile.');

      expect(await listConversation(chat)).toEqual(['Name a river', 'The Nile.']);
    });

    test('lists it and its messages once after the daemon restarts', async ({ host }) => {
      const terminal = await AgentTerminal.start(host, driver);
      await terminal.runTurn('Name a planet', 'Saturn.');
      const chat = await terminal.waitForChat();
      await waitForReply(chat, 'Saturn.');

      await host.restartDaemon();
      await terminal.runTurn('Name a moon', 'Titan.');
      await waitForReply(chat, 'Titan.');

      expect(await terminal.listSessions()).toHaveLength(1);
      expect(await listConversation(chat)).toEqual([
        'Name a planet',
        'Saturn.',
        'Name a moon',
        'Titan.',
      ]);
    });

    test('keeps the chat without the terminal mark after the terminal exits', async ({ host }) => {
      const terminal = await AgentTerminal.start(host, driver);
      await terminal.runTurn('Name a metal', 'Copper.');
      const chat = await terminal.waitForChat();
      await waitForReply(chat, 'Copper.');

      await terminal.exit();

      await expect.poll(async () => (await chat.getSession()).terminal).toBeUndefined();
    });

    test('never lists a deleted chat again', async ({ host }) => {
      const terminal = await AgentTerminal.start(host, driver);
      await terminal.runTurn('Name a bird', 'A heron.');
      const chat = await terminal.waitForChat();

      await host.client.deleteSession({ sessionId: chat.sessionId });
      await host.restartDaemon();
      await terminal.runTurn('Name a fish', 'A trout.');
      // Once a later session is listed, discovery has also seen the deleted one.
      const laterTerminal = await AgentTerminal.start(host, driver);
      await laterTerminal.runTurn('Name an insect', 'A moth.');
      await laterTerminal.waitForChat();

      expect(await terminal.listSessions()).toEqual([]);
    });

    test('leaves the terminal and the transcript of a deleted chat alone', async ({ host }) => {
      const terminal = await AgentTerminal.start(host, driver);
      await terminal.runTurn('Name a flower', 'A tulip.');
      const chat = await terminal.waitForChat();
      await waitForReply(chat, 'A tulip.');

      await host.client.deleteSession({ sessionId: chat.sessionId });

      expect(await terminal.tmux.isRunning()).toBe(true);
      await expect.poll(() => findTranscripts(host.sandbox, 'A tulip.')).not.toHaveLength(0);
    });
  });
}
