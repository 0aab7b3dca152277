import type { AgentUpdate } from '@porthole/protocol/sessions';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { RegistryEntry } from './sessionRegistry';
import { HOOK_DIALOG_GAP_MS, TerminalDialogs } from './terminalDialogs';

const HOOK_START_MS = 1000;
const CALL = { name: 'Bash', input: { command: 'make' } };

function createEntry(status: string, statusUpdatedAt: number): RegistryEntry {
  const identity = { pid: 1, startTime: 1 };
  const waitingFor = status === 'waiting' ? 'permission prompt' : undefined;
  return {
    pid: 1,
    identity,
    sessionId: 'session',
    cwd: '/code',
    startedAt: 0,
    status,
    waitingFor,
    statusUpdatedAt,
  };
}

function createDialogs(entry = createEntry('waiting', HOOK_START_MS)) {
  const updates: AgentUpdate[] = [];
  const dialogs = new TerminalDialogs(newUpdates => void updates.push(...newUpdates), entry);

  async function connectHook() {
    const finish = vi.fn();
    const { signal } = new AbortController();
    const call = { ...CALL, cwd: '/code', suggestions: [] };
    const finished = dialogs.handleHook({
      agentSessionId: 'session',
      call,
      startedAtMs: HOOK_START_MS,
      signal,
      finish,
    });
    await vi.advanceTimersByTimeAsync(0);
    return { finish, finished };
  }

  return {
    dialogs,
    connectHook,
    listRequests: () => updates.filter(update => update.type === 'request'),
    listClosedRequests: () => updates.filter(update => update.type === 'requestClosed'),
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('gives each hook only the answer to its own request', async () => {
  const { dialogs, connectHook, listRequests } = createDialogs();
  const firstHook = await connectHook();
  const secondHook = await connectHook();

  dialogs.answerRequest(listRequests()[1]?.requestId ?? '', { selectedChoiceNumbers: [1] });
  await secondHook.finished;

  expect(secondHook.finish).toHaveBeenCalledWith(expect.objectContaining({ behavior: 'allow' }));
  expect(firstHook.finish).not.toHaveBeenCalled();
});

test('closes the request and gives no decision once the terminal has left its dialog', async () => {
  const { dialogs, connectHook, listClosedRequests } = createDialogs();
  const { finish, finished } = await connectHook();

  dialogs.handleEntry(createEntry('busy', HOOK_START_MS + 1), true);
  await finished;

  expect(listClosedRequests()).toMatchObject([{ answer: { selectedChoiceNumbers: [] } }]);
  expect(finish).toHaveBeenCalledWith(undefined);
});

test('keeps the request of a hook that connects before its dialog opens', async () => {
  const { dialogs, connectHook, listClosedRequests } = createDialogs(createEntry('busy', 0));
  await connectHook();

  dialogs.handleEntry(createEntry('busy', HOOK_START_MS - 1), true);

  expect(listClosedRequests()).toEqual([]);
});

test('releases a hook whose dialog never opens', async () => {
  const { connectHook } = createDialogs(createEntry('busy', 0));
  const { finish } = await connectHook();

  await vi.advanceTimersByTimeAsync(HOOK_DIALOG_GAP_MS);

  expect(finish).toHaveBeenCalledWith(undefined);
});

test('cancels every request that matches a result ambiguously', async () => {
  const { dialogs, connectHook, listClosedRequests } = createDialogs();
  await connectHook();
  await connectHook();

  dialogs.handleCallClosed(CALL, HOOK_START_MS + 1, [CALL]);

  expect(listClosedRequests().map(({ answer }) => answer)).toEqual([undefined, undefined]);
});

test('keeps a request when an earlier, equal call gets its result', async () => {
  const { dialogs, connectHook, listClosedRequests } = createDialogs();
  await connectHook();

  dialogs.handleCallClosed(CALL, HOOK_START_MS - 1, [CALL]);

  expect(listClosedRequests()).toEqual([]);
});

test('shows a dialog whose hook never connects as answerable only on the computer', async () => {
  const { dialogs, listRequests } = createDialogs();

  dialogs.handleEntry(createEntry('waiting', HOOK_START_MS), true);
  await vi.advanceTimersByTimeAsync(HOOK_DIALOG_GAP_MS);

  expect(listRequests()).toMatchObject([{ request: { isTerminalOnly: true } }]);
});
