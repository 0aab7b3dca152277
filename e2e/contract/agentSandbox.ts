import { mkdtemp, realpath, rm } from 'node:fs/promises';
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

export async function createAgentSandbox(
  fixture: AgentFixture,
  { isSignedIn = true } = {},
): Promise<AgentSandbox> {
  // The prefix is short because Unix socket paths under the home are limited to about 100 bytes.
  const homeDirectory = await realpath(await mkdtemp(join(tmpdir(), 'agent-')));
  const model = await startMockModel(fixture);
  const environment = {
    HOME: homeDirectory,
    PATH: [AGENT_BIN_DIRECTORY, dirname(process.execPath), '/usr/bin', '/bin'].join(delimiter),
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
