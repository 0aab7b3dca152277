import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { onTestFinished } from 'vitest';
import { createGitRepository } from '../../dev/host/gitRepository';
import { type SandboxHost, startSandboxHost } from '../../dev/sandbox/sandboxHost';
import type { AgentFixture } from '../contract/agentFixture';
import { type AgentHost, startAgentHost } from '../contract/agentHost';
import type { ModelReply } from '../contract/modelScript';
import { type OpenSshServer, startOpenSshServer } from '../openssh/openSshServer';
import { sendMessage, waitForTurnEnd } from './chatPage';
import { addHost, startChat } from './formPage';

export const PROJECT_NAME = 'storefront';

export const COMMITTED_FILES = {
  '.gitignore': 'build/\n',
  'README.md': '# Storefront\n',
  'src/config.ts': "export const host = 'localhost';\nexport const port = 80;\n",
};

/** OpenSSH in front of the shipped daemon and one real agent, whose model is a mock. */
export interface Computer {
  host: AgentHost;
  sshServer: OpenSshServer;
  /** An empty directory in the home, named `PROJECT_NAME`. */
  projectDirectory: string;
}

/** Puts an SSH server in front of `host`. Both stop when the test ends. */
export async function serveHost(host: AgentHost): Promise<Computer> {
  onTestFinished(host.dispose);
  const { homeDirectory } = host.sandbox;
  const sshServer = await startOpenSshServer({ homeDirectory });
  onTestFinished(sshServer.stop);
  const projectDirectory = join(homeDirectory, PROJECT_NAME);
  await mkdir(projectDirectory);
  return { host, sshServer, projectDirectory };
}

export async function startComputer(fixture: AgentFixture): Promise<Computer> {
  return serveHost(await startAgentHost(fixture));
}

/** Starts a computer whose project is a git repository with a clean working tree. */
export async function startComputerWithRepository(fixture: AgentFixture): Promise<Computer> {
  const computer = await startComputer(fixture);
  await createGitRepository(computer.projectDirectory, COMMITTED_FILES);
  return computer;
}

/** Starts the host of `npm run dev`: the real daemon with the scripted agent. It stops when the test ends. */
export async function startSandbox(): Promise<SandboxHost> {
  const sandbox = await startSandboxHost({ delayFactor: 0 });
  onTestFinished(sandbox.stop);
  return sandbox;
}

/** Adds `computer` to the app and starts a chat in its project directory. */
export async function openProjectChat(page: Page, computer: Computer): Promise<void> {
  await addHost(page, computer.sshServer);
  await startChat(page, PROJECT_NAME);
}

/** Sends `prompt` from the open chat. The model gives `replies`. */
export function startTurn(
  page: Page,
  { host }: Computer,
  prompt: string,
  replies: ModelReply[],
): Promise<void> {
  host.model.scriptTurn(prompt, replies);
  return sendMessage(page, prompt);
}

/** Sends `prompt`, and waits until the turn has ended with `replyText`. */
export async function runTurn(
  page: Page,
  computer: Computer,
  prompt: string,
  replyText: string,
): Promise<void> {
  await startTurn(page, computer, prompt, [{ type: 'text', text: replyText }]);
  await waitForTurnEnd(page, replyText);
}
