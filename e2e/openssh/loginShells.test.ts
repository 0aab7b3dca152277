import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { HostClient } from '@porthole/protocol';
import { expect, test } from 'vitest';
import { createHostForTest } from '../../dev/host/testFixtures';
import { openHostClient } from '../../dev/ssh/openHostClient';
import { startOpenSshFixture } from './openSshFixture';

const DIRECTORY_NAME = "it's $HOME [x] 日本";

/** Starts sshd in front of an installed session manager, whose daemon the first connect starts. */
async function startComputer(shell: string) {
  const host = await createHostForTest();
  const { connect } = await startOpenSshFixture({ shell, homeDirectory: host.homeDirectory });
  return {
    homeDirectory: host.homeDirectory,
    connectToHost: async () => openHostClient(await connect()),
  };
}

async function startChat(client: HostClient, cwd: string, text: string) {
  const session = await client.createSession({
    idempotencyKey: randomUUID(),
    agent: 'claude',
    cwd,
  });
  await client.sendMessage({ sessionId: session.id, messageId: randomUUID(), text });
  const listEvents = async () => (await client.listEvents({ sessionId: session.id })).events;
  return { session, listEvents };
}

test.each(['bash', 'zsh', 'fish', 'tcsh'])(
  'chats under %s in a directory whose name has shell syntax',
  async shell => {
    const { homeDirectory, connectToHost } = await startComputer(shell);
    const cwd = path.join(homeDirectory, DIRECTORY_NAME);
    await mkdir(cwd);

    const chat = await startChat(await connectToHost(), cwd, `test:echo ${DIRECTORY_NAME}`);

    expect(chat.session.cwd).toBe(cwd);
    await expect
      .poll(chat.listEvents)
      .toContainEqual(expect.objectContaining({ role: 'agent', text: DIRECTORY_NAME }));
  },
);

test.each([
  { shell: 'bash', fileName: '.bashrc' },
  { shell: 'zsh', fileName: '.zshenv' },
])('chats when $fileName prints text without a newline', async ({ shell, fileName }) => {
  const { homeDirectory, connectToHost } = await startComputer(shell);
  await writeFile(path.join(homeDirectory, fileName), "printf 'Welcome back'\n");

  const chat = await startChat(await connectToHost(), homeDirectory, 'test:echo ready');

  await expect
    .poll(chat.listEvents)
    .toContainEqual(expect.objectContaining({ role: 'agent', text: 'ready' }));
});
