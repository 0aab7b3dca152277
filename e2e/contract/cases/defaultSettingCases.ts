import { describe, expect, onTestFinished, test } from 'vitest';
import type { AgentHost } from '../agentHost';
import type { ContractHost } from '../contractHost';

/** Starts a host for this test alone, and makes the alternate model and effort its agent's defaults. */
async function startHostWithNewDefaults<Host extends ContractHost>(
  startHost: () => Promise<Host>,
): Promise<Host> {
  const host = await startHost();
  onTestFinished(host.dispose);
  const chat = await host.createChat();
  await chat.pickSetting('/model', host.profile.alternateModel.value, 'default');
  await chat.pickSetting('/effort', host.profile.alternateEffort, 'default');
  return host;
}

export function describeDefaultSettings(startHost: () => Promise<ContractHost>): void {
  describe('default settings', () => {
    test('starts a new chat with the model and effort that were made the default', async () => {
      const host = await startHostWithNewDefaults(startHost);

      // Given no model or effort, the chat can get them only from the agent's own configuration.
      const chat = await host.createChat();
      await chat.runTurn('Start with the defaults');

      expect(host.model.listRequests('Start with the defaults').at(-1)).toMatchObject({
        model: expect.stringContaining(host.profile.alternateModel.requestName),
        effort: host.profile.alternateEffort,
      });
    });
  });
}

export function describeStoredDefaults(startHost: () => Promise<AgentHost>): void {
  describe('stored defaults', () => {
    test('writes a new default model and effort to the agent’s own configuration', async () => {
      const { profile, sandbox } = await startHostWithNewDefaults(startHost);

      expect(await profile.readDefaultSettings(sandbox)).toEqual({
        model: profile.alternateModel.value,
        effort: profile.alternateEffort,
      });
    });
  });
}
