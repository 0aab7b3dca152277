import { join } from 'node:path';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDirectory } from '../../../../../dev/host/testFixtures';
import {
  type ExtensionApi,
  type ExtensionContext,
  registerPortholeExtension,
} from '../portholeExtension';
import { ExtensionServer } from './extensionServer';

const PROMPT_COMMAND = { type: 'prompt', message: 'Deploy it' } as const;
const MINUTE_MS = 60_000;

afterEach(() => void vi.useRealTimers());

function createTerminalContext(): ExtensionContext {
  return {
    mode: 'tui',
    cwd: '/project',
    agent: { kind: 'main' },
    model: undefined,
    models: { list: vi.fn() },
    sessionManager: { getSessionId: () => 'session', getSessionFile: () => '/session.jsonl' },
    isIdle: () => true,
    abort: vi.fn(),
    compact: vi.fn(),
    getApprovalMode: vi.fn(),
    getContextBreakdown: vi.fn(),
    getPendingToolApprovals: vi.fn(),
    getPendingPlanReview: vi.fn(),
    resolveToolApproval: vi.fn(),
    resolvePlanReview: vi.fn(),
  };
}

/**
 * Connects the extension to a server in this process, then fakes the clock. The extension reads nothing
 * during a synchronous advance of the clock, as if its terminal were suspended.
 */
async function connectExtension() {
  const socketPath = join(await createTestDirectory(), 'omp.sock');
  const server = new ExtensionServer(socketPath, { onChange: vi.fn(), onError: console.error });
  const api = {
    on: vi.fn(),
    sendUserMessage: vi.fn(),
    getCommands: vi.fn(),
    setModel: vi.fn(),
    getThinkingLevel: vi.fn(),
    setThinkingLevel: vi.fn(),
  } satisfies ExtensionApi;
  const emitEvent = (eventName: string) =>
    api.on.mock.calls.find(([name]) => name === eventName)?.[1]({}, createTerminalContext());

  registerPortholeExtension(api, socketPath);
  emitEvent('session_start');
  onTestFinished(() => {
    emitEvent('session_shutdown');
    server.close();
  });
  const connection = await vi.waitUntil(() => server.listConnections()[0], 20_000);
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  return { connection, sendUserMessage: api.sendUserMessage };
}

test('rejects a command to a suspended terminal and names the cause', async () => {
  const { connection } = await connectExtension();

  const response = connection.sendCommand(PROMPT_COMMAND);
  vi.advanceTimersByTime(MINUTE_MS);

  await expect(response).rejects.toThrow('suspended');
});

test('runs only the retry of a rejected command once the terminal continues', async () => {
  const { connection, sendUserMessage } = await connectExtension();
  const response = connection.sendCommand(PROMPT_COMMAND);
  vi.advanceTimersByTime(MINUTE_MS);

  await Promise.allSettled([response, connection.sendCommand(PROMPT_COMMAND)]);

  expect(sendUserMessage).toHaveBeenCalledOnce();
});

test('waits without a limit for a command that the terminal has started', async () => {
  const { connection, sendUserMessage } = await connectExtension();
  sendUserMessage.mockReturnValue(new Promise(resolve => setTimeout(resolve, MINUTE_MS)));
  const response = connection.sendCommand(PROMPT_COMMAND);
  // Commands are read in order, so this response shows that the prompt has started.
  await connection.sendCommand({ type: 'get_commands' });

  vi.advanceTimersByTime(MINUTE_MS);

  await expect(response).resolves.toBeUndefined();
});
