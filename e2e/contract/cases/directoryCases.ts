import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import type { AgentHost } from '../agentHost';
import type { ContractTest } from '../contractHost';

/** Creates a project whose agent configuration, once loaded, creates the file at `markerPath`. */
async function createConfiguredProject({ sandbox, profile }: AgentHost) {
  const cwd = await sandbox.createProjectDirectory();
  const markerPath = join(cwd, 'configuration-ran');
  const configPath = await profile.writeProjectProgram(cwd, `touch ${markerPath}`);
  return { cwd, markerPath, configPath };
}

export function describeDirectories(test: ContractTest<AgentHost>): void {
  describe('directories', () => {
    test('runs commands in the chat’s directory, whatever its name', async ({ host }) => {
      const cwd = join(await host.sandbox.createProjectDirectory(), "it's $HOME [x] 日本");
      await mkdir(cwd);
      const chat = await host.createChat({ cwd });
      await chat.startTurn('Mark this directory', [
        { type: 'runCommands', commands: ['touch marker'] },
      ]);

      await chat.approveRequest(await chat.waitForRequest());
      await chat.waitForTurnEnd();

      expect(existsSync(join(cwd, 'marker'))).toBe(true);
    });

    test('refuses a directory whose configuration runs programs, and names the file', async ({
      host,
    }) => {
      const { cwd, markerPath, configPath } = await createConfiguredProject(host);

      await expect(host.createChat({ cwd })).rejects.toMatchObject({
        code: 'directory_not_trusted',
        details: { paths: [configPath] },
      });
      expect(existsSync(markerPath)).toBe(false);
    });

    test('loads the configuration of a directory that the user trusts', async ({ host }) => {
      const { cwd, markerPath } = await createConfiguredProject(host);
      const chat = await host.createChat({ cwd, shouldTrustDirectory: true });

      await chat.runTurn('Work in the trusted directory');

      await expect.poll(() => existsSync(markerPath)).toBe(true);
    });
  });
}
