import { mkdir, mkdtemp, realpath, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { AgentFixture, AgentHome } from './agentFixture';
import { type MockModel, startMockModel } from './mockModel';

export const AGENT_BIN_DIRECTORY = fileURLToPath(
  new URL('../agents/node_modules/.bin', import.meta.url),
);

/** A temporary home in which one real agent talks to a mock model. */
export interface AgentSandbox extends AgentHome {
  model: MockModel;
  /** Creates an empty project directory inside the home. */
  createProjectDirectory(): Promise<string>;
  dispose(): Promise<void>;
}

/**
 * Returns a directory with only the agent of `fixture`, and Bun, which runs OMP. The daemon starts
 * every agent that it finds, and one without the fixture's configuration would use the network.
 */
async function linkPrograms(fixture: AgentFixture, homeDirectory: string): Promise<string> {
  const directory = join(homeDirectory, '.programs');
  await mkdir(directory);
  for (const name of [fixture.executableName, 'bun']) {
    await symlink(join(AGENT_BIN_DIRECTORY, name), join(directory, name));
  }
  return directory;
}

export async function createAgentSandbox(
  fixture: AgentFixture,
  { isSignedIn = true } = {},
): Promise<AgentSandbox> {
  // The prefix is short because Unix socket paths under the home are limited to about 100 bytes.
  const homeDirectory = await realpath(await mkdtemp(join(tmpdir(), 'agent-')));
  const model = await startMockModel(fixture);
  const programDirectory = await linkPrograms(fixture, homeDirectory);
  const environment = {
    HOME: homeDirectory,
    PATH: [programDirectory, dirname(process.execPath), '/usr/bin', '/bin'].join(delimiter),
    SHELL: '/bin/bash',
    LANG: 'C.UTF-8',
    ...(await fixture.prepareHome({ homeDirectory, modelUrl: model.url, isSignedIn })),
  };

  return {
    homeDirectory,
    environment,
    model,
    createProjectDirectory: () => mkdtemp(join(homeDirectory, 'project-')),
    async dispose() {
      await fixture.stopBackgroundProcesses?.({ homeDirectory, environment });
      await model.stop();
      await rm(homeDirectory, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
