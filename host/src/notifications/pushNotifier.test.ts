import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { openTestStore } from '../../../dev/host/testStore';
import { createRegistration } from '../../../dev/push/testFixtures';
import { APPROVAL, startTestHost } from '../../../protocol/src/sessions/testing/testHost';
import { startPushNotifier } from './pushNotifier';
import { RegistrationStore } from './registrationStore';

const MINUTE_MS = 60_000;

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

/** Starts a turn from the app or at the desk, with one registered device whose relay answers with `relayStatus`. */
async function startTurn(origin: 'app' | 'desk', relayStatus = 204) {
  const { manager, createIdleChat, createWorkingChat } = startTestHost();
  const registrations = new RegistrationStore((await openTestStore()).database);
  registrations.saveRegistration(createRegistration());
  const log = { logMessage: vi.fn(), reportError: vi.fn() };
  onTestFinished(startPushNotifier({ manager, registrations, log }));
  const fetchMock = vi.fn<typeof fetch>(async () => new Response(null, { status: relayStatus }));
  vi.stubGlobal('fetch', fetchMock);

  const chat = await (origin === 'app' ? createWorkingChat() : createIdleChat());
  vi.useFakeTimers();
  if (origin === 'desk') {
    chat.agent.emit(
      { type: 'terminal', status: { acceptsPrompts: true, needsHooks: false } },
      { type: 'turnStarted' },
    );
  }

  return {
    ...chat,
    manager,
    requestApproval(command: string) {
      chat.agent.emit({
        type: 'request',
        requestId: command,
        request: {
          kind: 'approval',
          text: 'Run this command?',
          approvalDetail: command,
          approvalDetailType: 'command',
          choices: APPROVAL.choices,
        },
      });
    },
    /** Advances the clock, then returns the text of every request so far. */
    async listTextsAfter(durationMs: number): Promise<string[]> {
      await vi.advanceTimersByTimeAsync(durationMs);
      return fetchMock.mock.calls.map(
        ([, options]) => JSON.parse(String(options?.body)).payload.text,
      );
    },
  };
}

test('pushes a request at once', async () => {
  const { requestApproval, listTextsAfter } = await startTurn('app');

  requestApproval('npm test');

  expect(await listTextsAfter(0)).toEqual(['Run npm test?']);
});

test.each([
  ['completed', 'The agent has finished.'],
  ['failed', 'The agent stopped with an error.'],
] as const)('describes a turn that %s without any text', async (outcome, expectedText) => {
  const { agent, listTextsAfter } = await startTurn('app');

  agent.emit({ type: 'turnEnded', outcome });

  expect(await listTextsAfter(0)).toEqual([expectedText]);
});

test('stops retrying an older push when a newer one replaces it', async () => {
  const { requestApproval, listTextsAfter } = await startTurn('app', 502);
  requestApproval('older');
  await listTextsAfter(0);

  requestApproval('newer');

  expect(await listTextsAfter(2 * MINUTE_MS)).toEqual([
    'Run older?',
    ...Array(5).fill('Run newer?'),
  ]);
});

test('stops retrying once the request is answered', async () => {
  const { requestApproval, answerRequest, getSession, listTextsAfter } = await startTurn(
    'app',
    502,
  );
  requestApproval('npm test');
  await listTextsAfter(0);

  await answerRequest(getSession().seq, [1]);

  expect(await listTextsAfter(2 * MINUTE_MS)).toHaveLength(1);
});

test('pushes a request at the desk only after 60 s', async () => {
  const { requestApproval, listTextsAfter } = await startTurn('desk');

  requestApproval('npm test');

  expect(await listTextsAfter(MINUTE_MS - 1)).toEqual([]);
  expect(await listTextsAfter(1)).toEqual(['Run npm test?']);
});

test('drops the push for a request that is answered at the desk', async () => {
  const { agent, requestApproval, listTextsAfter } = await startTurn('desk');
  requestApproval('npm test');

  agent.emit({ type: 'requestClosed', requestId: 'npm test' });

  expect(await listTextsAfter(2 * MINUTE_MS)).toEqual([]);
});

test('drops the push for a finished turn when a new prompt is typed at the desk', async () => {
  const { agent, listTextsAfter } = await startTurn('desk');
  agent.emit({ type: 'turnEnded', outcome: 'completed' });

  agent.emit({ type: 'turnStarted' });

  expect(await listTextsAfter(2 * MINUTE_MS)).toEqual([]);
});

test('keeps a delayed push through a change that leaves the state as it is', async () => {
  const { agent, requestApproval, listTextsAfter } = await startTurn('desk');
  requestApproval('npm test');

  agent.emit({ type: 'contextUsage', percent: 10 });

  expect(await listTextsAfter(MINUTE_MS)).toEqual(['Run npm test?']);
});

test('drops a delayed push when the chat is deleted', async () => {
  const { manager, sessionId, requestApproval, listTextsAfter } = await startTurn('desk');
  requestApproval('npm test');

  await manager.deleteSession(sessionId);

  expect(await listTextsAfter(2 * MINUTE_MS)).toEqual([]);
});
