import { BUILT_IN_COMMANDS } from '@porthole/protocol';
import { describe, expect } from 'vitest';
import type { ContractTest } from '../contractHost';

export function describeSlashCommands(test: ContractTest): void {
  describe('slash commands', () => {
    test('lists the built-in commands, and no name twice', async ({ host, chat }) => {
      const { commands } = await host.client.listCommands({ sessionId: chat.sessionId });

      const names = commands.map(({ name }) => name);
      expect(commands).toEqual(expect.arrayContaining([...BUILT_IN_COMMANDS]));
      expect(names).toEqual([...new Set(names)]);
    });

    test('reports the model that the agent uses', async ({ host, chat }) => {
      const session = await chat.runTurn('Say which model you are');

      const { models } = await host.client.listModels({ agent: host.profile.kind });
      expect(session.model).toBe(models.find(({ isDefault }) => isDefault)?.value);
    });

    test('opens a picker with the agent’s models and the current one marked', async ({
      host,
      chat,
    }) => {
      await chat.sendMessage('/model');

      const { choices } = await chat.waitForRequest();

      const { models } = await host.client.listModels({ agent: host.profile.kind });
      const { model } = await chat.getSession();
      expect(choices.map(({ value }) => value)).toEqual(models.map(({ value }) => value));
      expect(choices.filter(({ isCurrent }) => isCurrent)).toMatchObject([{ value: model }]);
    });

    test('names the picked model in the next request', async ({ host, chat }) => {
      const { value, requestName } = host.profile.alternateModel;
      await chat.runTurn('Start on the default model');

      await chat.pickSetting('/model', value);
      const session = await chat.runTurn('Continue on the other model');

      expect(session.model).toBe(value);
      expect(host.model.listRequests('Continue on the other model').at(-1)?.model).toContain(
        requestName,
      );
    });

    test('names the picked effort in the next request', async ({ host, chat }) => {
      const { alternateEffort } = host.profile;
      await chat.runTurn('Start with the default effort');

      await chat.pickSetting('/effort', alternateEffort);
      const session = await chat.runTurn('Continue with the other effort');

      expect(session.effort).toBe(alternateEffort);
      expect(host.model.listRequests('Continue with the other effort').at(-1)?.effort).toBe(
        alternateEffort,
      );
    });

    test('keeps a choice for one session out of new chats', async ({ host, chat }) => {
      const { value, requestName } = host.profile.alternateModel;
      await chat.pickSetting('/model', value);

      const newChat = await host.createChat();
      await newChat.runTurn('Start unaffected');

      expect(host.model.listRequests('Start unaffected').at(-1)?.model).not.toContain(requestName);
    });

    test('starts a chat with the requested model and effort', async ({ host }) => {
      const { alternateModel, alternateEffort } = host.profile;
      const chat = await host.createChat({ model: alternateModel.value, effort: alternateEffort });

      await chat.runTurn('Start with my preferences');

      expect(host.model.listRequests('Start with my preferences').at(-1)).toMatchObject({
        model: expect.stringContaining(alternateModel.requestName),
        effort: alternateEffort,
      });
    });

    test('ignores a requested model that the agent does not offer', async ({ host }) => {
      const chat = await host.createChat({ model: 'retired-model' });

      const session = await chat.runTurn('Start with a stale preference');

      expect(session.lastTurnOutcome).toBe('completed');
      expect(host.model.listRequests('Start with a stale preference').at(-1)?.model).not.toContain(
        'retired-model',
      );
    });

    test('answers /context with the tokens in use', async ({ chat }) => {
      await chat.runTurn('Fill some context');

      await chat.sendMessage('/context');

      const usage = await chat.waitUntil('the usage is shown', async () => {
        const texts = (await chat.listEvents()).filter(event => event.kind === 'text');
        return texts.find(({ contextUsage }) => contextUsage)?.contextUsage;
      });
      expect(usage.usedTokenCount).toBeGreaterThan(0);
      expect(usage.maxTokenCount).toBeGreaterThan(usage.usedTokenCount);
    });

    test('reports how full the context is after a turn', async ({ chat }) => {
      await chat.runTurn('Use a little context');

      await expect
        .poll(async () => (await chat.getSession()).contextUsagePercent)
        .toBeTypeOf('number');
    });

    test('compacts the conversation on /compact', async ({ chat }) => {
      await chat.runTurn('Discuss the first topic');
      await chat.runTurn('Discuss the second topic');

      await chat.sendMessage('/compact');
      const session = await chat.waitForTurnEnd();

      expect(session.lastTurnOutcome).toBe('completed');
      expect(await chat.listTexts('system')).toEqual([expect.stringMatching(/compacted/i)]);
    });
  });
}
