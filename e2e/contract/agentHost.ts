import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { createTestHost, type TestHost } from '../../dev/host/testHost';
import type { AgentFixture } from './agentFixture';
import { type AgentSandbox, createAgentSandbox } from './agentSandbox';
import { ChatDriver } from './chatDriver';
import type { ContractHost } from './contractHost';

export interface AgentHostOptions {
  isSignedIn?: boolean;
  isInstalled?: boolean;
  /** A shell script that runs in place of the agent's program. */
  replacementScript?: string;
}

/** The shipped daemon with one real agent, in a sandbox. */
export interface AgentHost extends ContractHost {
  profile: AgentFixture;
  sandbox: AgentSandbox;
  testHost: TestHost;
  /** Sends SIGKILL to the daemon and connects to a new one. */
  restartDaemon(): Promise<void>;
}

async function createSearchPath(
  fixture: AgentFixture,
  { homeDirectory, environment }: AgentSandbox,
  { isInstalled = true, replacementScript }: AgentHostOptions,
): Promise<string> {
  const directory = join(homeDirectory, 'bin');
  await mkdir(directory, { recursive: true });
  if (replacementScript !== undefined) {
    await writeFile(join(directory, fixture.executableName), `#!/bin/sh\n${replacementScript}\n`, {
      mode: 0o755,
    });
  }
  return isInstalled ? [directory, environment.PATH].join(delimiter) : directory;
}

export async function startAgentHost(
  fixture: AgentFixture,
  options: AgentHostOptions = {},
): Promise<AgentHost> {
  const sandbox = await createAgentSandbox(fixture, options);
  const testHost = await createTestHost({
    agents: 'real',
    homeDirectory: sandbox.homeDirectory,
    environment: {
      ...sandbox.environment,
      PATH: await createSearchPath(fixture, sandbox, options),
    },
  });
  let connection = await testHost.connect();

  const host: AgentHost = {
    profile: fixture,
    model: sandbox.model,
    sandbox,
    testHost,
    get client() {
      return connection.client;
    },
    async createChat(chatOptions = {}) {
      const cwd = chatOptions.cwd ?? (await sandbox.createProjectDirectory());
      const params = { idempotencyKey: randomUUID(), agent: fixture.kind, ...chatOptions, cwd };
      return new ChatDriver(host, (await host.client.createSession(params)).id, cwd);
    },
    async restartDaemon() {
      await testHost.killDaemon();
      await connection.close();
      connection = await testHost.connect();
    },
    async dispose() {
      await testHost.dispose();
      await sandbox.dispose();
    },
  };
  return host;
}
