import { describe, expect } from 'vitest';
import type { ContractTest } from '../contractHost';
import { DEFAULT_REPLY_TEXT, getReceivedText, LONG_REPLY_TEXT } from '../modelScript';

export function describeQueue(test: ContractTest): void {
  describe('follow-ups', () => {
    test('holds a follow-up until the running turn has ended', async ({ host, chat }) => {
      await chat.startPausedTurn('Review the parser', LONG_REPLY_TEXT);
      const messageId = await chat.startTurn('Then review the lexer');
      const statusDuringTurn = await chat.getMessageStatus(messageId);

      await host.model.releaseStreams();
      await chat.waitForTurnEnd();

      expect(statusDuringTurn).toMatchObject({ status: 'queued' });
      expect(await chat.getMessageStatus(messageId)).toMatchObject({ status: 'delivered' });
      expect(await chat.listTexts('agent')).toEqual([LONG_REPLY_TEXT, DEFAULT_REPLY_TEXT]);
    });

    test('never gives the model a withdrawn follow-up', async ({ host, chat }) => {
      await chat.startPausedTurn('Review the router', LONG_REPLY_TEXT);
      const messageId = await chat.startTurn('Delete the old routes');
      await chat.startTurn('Document the new routes');

      await host.client.withdrawMessage({ sessionId: chat.sessionId, messageId });
      await host.model.releaseStreams();
      await chat.waitForTurnEnd();

      expect(host.model.listRequests('Document the new routes')).toHaveLength(1);
      expect(getReceivedText(host.model, 'Document the new routes')).not.toContain(
        'Delete the old routes',
      );
    });

    test('delivers a message that is sent right after Stop', async ({ host, chat }) => {
      await chat.startPausedTurn('Rewrite the lexer', LONG_REPLY_TEXT);

      await Promise.all([
        host.client.interruptSession({ sessionId: chat.sessionId }),
        chat.startTurn('Rewrite the parser instead'),
      ]);
      const session = await chat.waitForTurnEnd();

      expect(session.lastTurnOutcome).toBe('completed');
      expect(host.model.listRequests('Rewrite the parser instead')).toHaveLength(1);
    });

    test.for(['interruptSession', 'forceQuitSession'] as const)(
      'pauses a follow-up on %s until the queue is resumed',
      async (method, { host, chat }) => {
        const { sessionId } = chat;
        const followUp = `Continue after ${method}`;
        await chat.startPausedTurn(`Work until ${method}`, LONG_REPLY_TEXT);
        const messageId = await chat.startTurn(followUp);

        await host.client[method]({ sessionId });
        await chat.waitForTurnEnd();

        expect(await chat.getMessageStatus(messageId)).toMatchObject({
          status: 'queued',
          isPaused: true,
        });
        expect(host.model.listRequests(followUp)).toEqual([]);

        await host.client.resumeQueue({ sessionId });
        await chat.waitForTurnEnd();

        expect(host.model.listRequests(followUp)).toHaveLength(1);
      },
    );
  });
}
