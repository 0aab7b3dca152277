import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startFakeAppServer } from '../../../../dev/host/fakeAppServer';
import { createTestDirectory } from '../../../../dev/host/testFixtures';
import { createTestContext } from '../testing/adapterFixtures';
import { createCodexAdapter } from './codexAdapter';

const IDLE_THREAD = {
  preview: 'Fix the build',
  cwd: '/project',
  updatedAt: 0,
  status: { type: 'idle' },
};
const OWN_RUNNING_TURN = {
  status: 'inProgress',
  items: [{ type: 'userMessage', clientId: 'porthole:prompt:1' }],
};

/** Starts discovery in a home that has a `codex` program and no daemon yet. */
async function startDiscovery() {
  const homeDirectory = await createTestDirectory();
  const markerPath = join(homeDirectory, 'codex-ran');
  await writeFile(join(homeDirectory, 'codex'), `#!/bin/sh\n: > '${markerPath}'\n`, {
    mode: 0o755,
  });

  const adapter = createCodexAdapter({
    ...createTestContext(homeDirectory),
    environment: { PATH: homeDirectory },
  });
  const discoveredIds: string[] = [];
  onTestFinished(adapter.discoverSessions(session => discoveredIds.push(session.agentSessionId)));

  async function startDaemon(threadsById: Record<string, object>) {
    const socketPath = join(homeDirectory, '.codex/app-server-control/app-server-control.sock');
    const server = await startFakeAppServer(socketPath, {
      'thread/loaded/list': () => ({ data: Object.keys(threadsById) }),
      'thread/read': ({ threadId }) => ({ thread: { id: threadId, ...threadsById[threadId] } }),
      'thread/turns/list': () => ({ data: [OWN_RUNNING_TURN] }),
    });
    onTestFinished(server.stop);
    return server;
  }

  return { discoveredIds, markerPath, startDaemon };
}

test('notices a daemon that appears later, without having started one', async () => {
  const { discoveredIds, markerPath, startDaemon } = await startDiscovery();

  await startDaemon({ terminal: IDLE_THREAD });

  await expect.poll(() => discoveredIds).toEqual(['terminal']);
  expect(existsSync(markerPath)).toBe(false);
});

test('reconnects when the daemon restarts', async () => {
  const { discoveredIds, startDaemon } = await startDiscovery();
  const firstServer = await startDaemon({ first: IDLE_THREAD });
  await expect.poll(() => discoveredIds).toEqual(['first']);

  await firstServer.stop();
  await startDaemon({ second: IDLE_THREAD });

  await expect.poll(() => discoveredIds).toEqual(['first', 'second']);
});

test.each([
  ['a subagent', { parentThreadId: 'parent' }],
  ['a side task', { ephemeral: true }],
  ['a window without a prompt', { preview: '' }],
  ['a turn that Porthole started', { status: { type: 'active' } }],
])('does not report the thread of %s', async (_description, fields) => {
  const { discoveredIds, startDaemon } = await startDiscovery();

  await startDaemon({ other: { ...IDLE_THREAD, ...fields }, terminal: IDLE_THREAD });

  await expect.poll(() => discoveredIds).toEqual(['terminal']);
});
