import { describe, expect, test } from 'vitest';
import type { AgentHost } from '../agentHost';
import type { ContractHost } from '../contractHost';

export function describeDefaultSettings(startHost: () => Promise<ContractHost>): void {
  describe('default settings', () => {
    // A new chat is given no model or effort here, so it can get them only from the agent's own configuration.
    test('starts a new chat with the model and effort that were made the default', async ({
      onTestFinished,
    }) => {
      const host = await startHost();
      onTestFinished(host.dispose);
      const { alternateModel, alternateEffort } = host.profile;
      const chat = await host.createChat();

      await chat.pickSetting('/model', alternateModel.value, 'default');
      await chat.pickSetting('/effort', alternateEffort, 'default');
      const newChat = await host.createChat();
      await newChat.runTurn('Start with the defaults');

      expect(host.model.listRequests('Start with the defaults').at(-1)).toMatchObject({
        model: expect.stringContaining(alternateModel.requestName),
        effort: alternateEffort,
      });
    });
  });
}

export function describeStoredDefaults(startHost: () => Promise<AgentHost>): void {
  describe('stored defaults', () => {
    test('writes a new default model and effort to the agent’s own configuration', async ({
      onTestFinished,
    }) => {
      const host = await startHost();
      onTestFinished(host.dispose);
      const { alternateModel, alternateEffort } = host.profile;
      const chat = await host.createChat();

      await chat.pickSetting('/model', alternateModel.value, 'default');
      await chat.pickSetting('/effort', alternateEffort, 'default');

      expect(await host.profile.readDefaultSettings(host.sandbox)).toEqual({
        model: alternateModel.value,
        effort: alternateEffort,
      });
    });
  });
}
