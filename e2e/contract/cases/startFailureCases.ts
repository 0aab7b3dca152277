import { join } from 'node:path';
import { AGENT_DESCRIPTORS } from '@porthole/protocol';
import { describe, expect, test, type TestContext } from 'vitest';
import type { AgentFixture } from '../agentFixture';
import { type AgentHost, type AgentHostOptions, startAgentHost } from '../agentHost';
import { AGENT_BIN_DIRECTORY } from '../agentSandbox';

async function getAgentStatus({ client, profile }: AgentHost) {
  const { agents } = await client.getHostInfo({});
  return agents.find(({ kind }) => kind === profile.kind)?.status;
}

export function describeStartFailures(fixture: AgentFixture): void {
  const { installCommand, signInCommand, name } = AGENT_DESCRIPTORS[fixture.kind];

  async function startHost(
    { onTestFinished }: TestContext,
    options: AgentHostOptions,
  ): Promise<AgentHost> {
    const host = await startAgentHost(fixture, options);
    onTestFinished(host.dispose);
    return host;
  }

  describe('agent start', () => {
    test('delivers a message once when the agent takes 5 seconds to start', async context => {
      const programPath = join(AGENT_BIN_DIRECTORY, fixture.executableName);
      const host = await startHost(context, {
        replacementScript: `sleep 5; exec '${programPath}' "$@"`,
      });
      const chat = await host.createChat();

      await chat.runTurn('Hello before the start');

      expect(host.model.listRequests('Hello before the start')).toHaveLength(1);
      expect(await chat.listTexts('user')).toEqual(['Hello before the start']);
    });

    test('says how to install an agent that is missing', async context => {
      const host = await startHost(context, { isInstalled: false });

      await expect(host.createChat()).rejects.toMatchObject({
        code: 'agent_not_installed',
        message: expect.stringContaining(installCommand),
      });
      expect(await getAgentStatus(host)).toBe('not_installed');
    });

    test('says how to sign in to an agent that is signed out', async context => {
      const host = await startHost(context, { isSignedIn: false });
      const chat = await host.createChat();

      const session = await chat.runTurn('Hello while signed out');

      expect(session.lastTurnOutcome).toBe('failed');
      expect(await chat.getErrorText()).toContain(signInCommand);
      expect(await getAgentStatus(host)).toBe('signed_out');
    });

    test('shows why an agent crashed at its start', async context => {
      const host = await startHost(context, {
        replacementScript: 'echo "libexample.so is missing" >&2; exit 1',
      });
      const chat = await host.createChat();

      const session = await chat.runTurn('Hello to a broken agent');

      expect(session.lastTurnOutcome).toBe('failed');
      expect(await chat.getErrorText()).toContain('libexample.so is missing');
    });

    test('gives up on an agent that hangs at its start', async context => {
      const host = await startHost(context, { replacementScript: 'exec sleep 200' });
      const chat = await host.createChat();

      const session = await chat.runTurn('Hello to a stuck agent');

      expect(session.lastTurnOutcome).toBe('failed');
      expect(await chat.getErrorText()).toContain(name);
    });
  });
}
