import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import type { ContractTest } from '../contractHost';
import { getReceivedText, LONG_REPLY_TEXT } from '../modelScript';

export function describeConversation(test: ContractTest): void {
  describe('conversation', () => {
    test('gives the prompt to the model unchanged and stores its reply once', async ({
      host,
      chat,
    }) => {
      const prompt = 'Explain --force and "quotes" 한🎯';

      const session = await chat.runTurn(prompt, [
        { type: 'text', text: 'It **overwrites** 한🎯' },
      ]);

      expect(getReceivedText(host.model, prompt)).toContain(prompt);
      expect(await chat.listTexts('agent')).toEqual(['It **overwrites** 한🎯']);
      expect(session.lastTurnOutcome).toBe('completed');
    });

    test('streams the start of a reply before the model has finished it', async ({
      host,
      chat,
    }) => {
      await chat.startPausedTurn('Describe the bug slowly', LONG_REPLY_TEXT);
      const { partialText } = await chat.subscribe();

      await host.model.releaseStreams();
      await chat.waitForTurnEnd();

      expect(partialText).toBe(LONG_REPLY_TEXT.slice(0, partialText.length));
      expect(partialText.length).toBeLessThan(LONG_REPLY_TEXT.length);
      expect(await chat.listTexts('agent')).toEqual([LONG_REPLY_TEXT]);
    });

    test('takes its title from the first prompt', async ({ chat }) => {
      await chat.runTurn('Fix the login redirect');

      const session = await chat.runTurn('Now update the changelog');

      expect(session.title).toBe('Fix the login redirect');
    });

    test('sends a message that starts with a path as text', async ({ host, chat }) => {
      await chat.runTurn('/etc/hosts is wrong');

      expect(getReceivedText(host.model, '/etc/hosts is wrong')).toContain('/etc/hosts is wrong');
    });

    test('shows the model an attached image and its path', async ({ host, chat }) => {
      const imagePath = join(chat.directory, 'screenshot.jpg');
      await sharp({ create: { width: 320, height: 240, channels: 3, background: 'teal' } }).toFile(
        imagePath,
      );

      await chat.runTurn('What is on this screen?', [], [imagePath]);

      expect(host.model.listRequests('What is on this screen?').at(-1)?.imageCount).toBe(1);
      expect(getReceivedText(host.model, 'What is on this screen?')).toContain(imagePath);
    });

    test('keeps the partial reply of an interrupted turn', async ({ host, chat }) => {
      await chat.startPausedTurn('Write a long essay', LONG_REPLY_TEXT);

      await host.client.interruptSession({ sessionId: chat.sessionId });
      const session = await chat.waitForTurnEnd();

      expect(session.lastTurnOutcome).toBe('interrupted');
      expect(await chat.listTexts('agent')).toEqual([
        expect.stringContaining(LONG_REPLY_TEXT.slice(0, 3)),
      ]);
    });

    test('continues the conversation after an interrupt', async ({ host, chat }) => {
      await chat.startPausedTurn('Start the migration guide', LONG_REPLY_TEXT);
      await host.client.interruptSession({ sessionId: chat.sessionId });
      await chat.waitForTurnEnd();

      const session = await chat.runTurn('Make it shorter');

      expect(session.lastTurnOutcome).toBe('completed');
      expect(getReceivedText(host.model, 'Make it shorter')).toContain('Start the migration guide');
    });

    test('shows a provider error and fails the turn', async ({ chat }) => {
      const session = await chat.runTurn('Trigger a bad request', [
        { type: 'providerError', status: 400, message: 'The request was malformed' },
      ]);

      expect(session.lastTurnOutcome).toBe('failed');
      expect(await chat.getErrorText()).toContain('The request was malformed');
    });

    test('shows a usage limit and fails the turn', async ({ chat }) => {
      const session = await chat.runTurn('Exceed the quota', [
        { type: 'providerError', status: 429, message: 'You have reached your usage limit' },
      ]);

      expect(session.lastTurnOutcome).toBe('failed');
      expect(await chat.getErrorText()).toMatch(/limit/i);
    });

    test('reports the task list that the agent keeps', async ({ chat }) => {
      const tasks = [
        { text: 'Reproduce the bug', status: 'completed' },
        { text: 'Write the fix', status: 'in_progress' },
        { text: 'Run the tests', status: 'pending' },
      ] as const;

      const session = await chat.runTurn('Track this work', [
        { type: 'keepTasks', tasks: [...tasks] },
      ]);

      expect(session.tasks).toEqual(tasks);
    });
  });
}
