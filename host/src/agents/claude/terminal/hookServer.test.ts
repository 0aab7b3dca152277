import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDirectory } from '../../../../../dev/host/testFixtures';
import { getHookSocketPath, requestHookOutput } from './hookClient';
import { HookServer } from './hookServer';

const HOOK_INPUT = JSON.stringify({
  session_id: 'session',
  cwd: '/code',
  tool_name: 'Bash',
  tool_input: { command: 'make' },
});

async function startServer() {
  const stateDirectory = await createTestDirectory();
  const server = new HookServer({ stateDirectory, logMessage: console.error });
  const stopServer = server.listen();
  onTestFinished(stopServer);
  return {
    server,
    stopServer,
    runHook: (input = HOOK_INPUT) => requestHookOutput(stateDirectory, input, 0),
  };
}

test('prints the decision of the session that the hook names', async () => {
  const { server, runHook } = await startServer();
  server.subscribe('other', ({ finish }) => finish({ behavior: 'allow' }));
  server.subscribe('session', ({ finish }) => finish({ behavior: 'deny', message: 'No' }));

  expect(JSON.parse(await runHook())).toEqual({
    hookSpecificOutput: {
      hookEventName: 'PermissionRequest',
      decision: { behavior: 'deny', message: 'No' },
    },
  });
});

test('gives no decision for input of an unknown form', async () => {
  const { runHook } = await startServer();

  expect(await runHook('{"hologram":true}')).toBe('');
});

test('gives no decision when the daemon stops before the answer', async () => {
  const { server, stopServer, runHook } = await startServer();
  server.subscribe('session', stopServer);

  expect(await runHook()).toBe('');
});

test('gives no decision when no daemon runs', async () => {
  expect(await requestHookOutput(await createTestDirectory(), HOOK_INPUT, 0)).toBe('');
});

test('gives no decision when the daemon does not respond', async () => {
  const stateDirectory = await createTestDirectory();
  const silentServer = createServer(socket => socket.resume()).listen(
    getHookSocketPath(stateDirectory),
  );
  onTestFinished(() => void silentServer.close());

  expect(await requestHookOutput(stateDirectory, HOOK_INPUT, 0)).toBe('');
});
