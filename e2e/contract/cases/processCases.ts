import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import type { AgentHost } from '../agentHost';
import type { ChatDriver } from '../chatDriver';
import type { ContractTest } from '../contractHost';
import { createLongCommand, type LongCommand } from '../longCommand';
import { getReceivedText, LONG_REPLY_TEXT } from '../modelScript';
import { startFileCommand } from './approvalCases';

async function startLongCommand(chat: ChatDriver, prompt: string): Promise<LongCommand> {
  const longCommand = createLongCommand();
  await chat.startTurn(prompt, [{ type: 'runCommands', commands: [longCommand.command] }]);
  await chat.approveRequest(await chat.waitForRequest());
  await chat.waitUntil('the command is running', longCommand.isRunning);
  return longCommand;
}

export function describeProcesses(test: ContractTest<AgentHost>): void {
  describe('force quit', () => {
    test('ends a command that runs in a child shell', async ({ host, chat }) => {
      const longCommand = await startLongCommand(chat, 'Start the watcher');

      await host.client.forceQuitSession({ sessionId: chat.sessionId });

      await expect.poll(longCommand.isRunning).toBe(false);
      expect(await chat.getLastStep('command')).toMatchObject({ status: 'failed' });
    });

    test('leaves another chat running', async ({ host, chat }) => {
      const otherChat = await host.createChat();
      await otherChat.startPausedTurn('Keep writing', LONG_REPLY_TEXT);
      await startLongCommand(chat, 'Start the server');

      await host.client.forceQuitSession({ sessionId: chat.sessionId });
      await host.model.releaseStreams();

      expect(await otherChat.waitForTurnEnd()).toMatchObject({ lastTurnOutcome: 'completed' });
      expect(await otherChat.listTexts('agent')).toEqual([LONG_REPLY_TEXT]);
    });

    test('resumes with the earlier conversation', async ({ host, chat }) => {
      await chat.runTurn('Remember the word heron');

      await host.client.forceQuitSession({ sessionId: chat.sessionId });
      await chat.runTurn('Which word was it?');

      expect(getReceivedText(host.model, 'Which word was it?')).toContain(
        'Remember the word heron',
      );
    });
  });

  describe('daemon restart', () => {
    test('resumes with the earlier conversation, model and effort', async ({ host, chat }) => {
      const { alternateModel, alternateEffort } = host.profile;
      await chat.runTurn('Remember the number 7291');
      await chat.pickSetting('/model', alternateModel.value);
      await chat.pickSetting('/effort', alternateEffort);

      await host.restartDaemon();
      await chat.runTurn('Which number was it?');

      expect(getReceivedText(host.model, 'Which number was it?')).toContain(
        'Remember the number 7291',
      );
      expect(host.model.listRequests('Which number was it?').at(-1)).toMatchObject({
        model: expect.stringContaining(alternateModel.requestName),
        effort: alternateEffort,
      });
    });

    test('does not repeat a reply that was interrupted', async ({ host, chat }) => {
      await chat.startPausedTurn('Describe the cache', LONG_REPLY_TEXT);
      await host.client.interruptSession({ sessionId: chat.sessionId });
      await chat.waitForTurnEnd();
      const earlierTexts = await chat.listTexts('agent');

      await host.restartDaemon();
      await chat.runTurn('Describe the queue', [{ type: 'text', text: 'It is short.' }]);

      expect(await chat.listTexts('agent')).toEqual([...earlierTexts, 'It is short.']);
    });

    test('keeps every event, and cancels a pending approval unless it can still be answered', async ({
      host,
      chat,
    }) => {
      const path = await startFileCommand(chat, 'Create the release file');
      const request = await chat.waitForRequest();
      const earlierEvents = await chat.listEvents();

      await host.restartDaemon();
      const wasAnswerAccepted = await chat.approveRequest(request).then(
        () => true,
        () => false,
      );
      await chat.waitForTurnEnd();

      expect((await chat.listEvents()).slice(0, earlierEvents.length)).toEqual(earlierEvents);
      expect(await chat.findAnswer(request)).toMatchObject({
        outcome: wasAnswerAccepted ? 'answered' : 'cancelled',
      });
      expect(existsSync(path)).toBe(wasAnswerAccepted);
    });

    test('leaves no command running that a force quit cannot end', async ({ host, chat }) => {
      const longCommand = await startLongCommand(chat, 'Start the indexer');

      await host.restartDaemon();
      await host.client.forceQuitSession({ sessionId: chat.sessionId });

      await expect.poll(longCommand.isRunning).toBe(false);
    });

    test('pauses a queued follow-up', async ({ host, chat }) => {
      await chat.startPausedTurn('Work until the restart', LONG_REPLY_TEXT);
      const messageId = await chat.startTurn('Continue after the restart');

      await host.restartDaemon();

      expect(await chat.getMessageStatus(messageId)).toMatchObject({
        status: 'queued',
        isPaused: true,
      });
      expect(host.model.listRequests('Continue after the restart')).toEqual([]);
    });

    test('adds nothing from the agent’s history that the chat already shows', async ({
      host,
      chat,
    }) => {
      const path = join(chat.directory, 'title.txt');
      await writeFile(path, 'draft\n');
      await chat.startTurn('Finalize the title', [
        { type: 'editFile', path, oldText: 'draft', newText: 'final' },
      ]);
      await chat.approveRequest(await chat.waitForRequest());
      await chat.waitForTurnEnd();
      await chat.startPausedTurn('Explain the title', LONG_REPLY_TEXT);
      await host.client.interruptSession({ sessionId: chat.sessionId });
      await chat.waitForTurnEnd();
      await chat.pickSetting('/model', host.profile.alternateModel.value);
      await chat.sendMessage('/compact');
      await chat.waitForTurnEnd();
      const earlierEventCount = (await chat.listEvents()).length;

      await host.restartDaemon();
      await chat.runTurn('Thanks for the title', [{ type: 'text', text: 'You are welcome.' }]);

      const newEvents = (await chat.listEvents()).slice(earlierEventCount);
      expect(newEvents.filter(({ kind }) => kind !== 'message_status')).toMatchObject([
        { role: 'user', text: 'Thanks for the title' },
        { role: 'agent', text: 'You are welcome.' },
      ]);
    });
  });
}
