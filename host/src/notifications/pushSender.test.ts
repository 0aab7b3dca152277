import { afterEach, expect, test, vi } from 'vitest';
import { openTestStore } from '../../../dev/host/testStore';
import { createRegistration } from '../../../dev/push/testFixtures';
import { PushSender } from './pushSender';
import { RegistrationStore } from './registrationStore';

const PUSH = { chatId: 'chat-1', title: 'Secret title', text: 'Secret text' };

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

function createResponse(status: number): Response {
  return new Response(null, { status });
}

/** Creates a sender with one device, whose relay answers with `relayStatus`. */
async function createSender(relayStatus: number) {
  const registrations = new RegistrationStore((await openTestStore()).database);
  registrations.saveRegistration(createRegistration({ token: 'old-token' }));
  const fetchMock = vi.fn<typeof fetch>(async () => createResponse(relayStatus));
  vi.stubGlobal('fetch', fetchMock);
  vi.useFakeTimers();
  const log = { logMessage: vi.fn(), reportError: vi.fn() };
  const sender = new PushSender(registrations, log);

  return {
    registrations,
    fetchMock,
    log,
    listRequests: () =>
      fetchMock.mock.calls.map(([, options]) => JSON.parse(String(options?.body))),
    /** Resolves once the first attempt has started. */
    async startPush(push = PUSH, signal = new AbortController().signal) {
      void sender.sendPush(push, signal);
      await vi.advanceTimersByTimeAsync(0);
    },
    /** Makes the next request hang until the returned function answers it. */
    holdNextResponse() {
      let resolveResponse: (response: Response) => void;
      fetchMock.mockReturnValueOnce(new Promise(resolve => (resolveResponse = resolve)));
      return (status: number) => resolveResponse(createResponse(status));
    },
  };
}

test('posts once to each device, with that device’s host id', async () => {
  const { registrations, startPush, listRequests } = await createSender(204);
  registrations.saveRegistration(
    createRegistration({ deviceId: 'tablet', hostId: 'host-2', platform: 'android', token: 'fcm' }),
  );

  await startPush();
  await vi.runAllTimersAsync();

  expect(listRequests()).toEqual([
    { platform: 'ios', token: 'old-token', payload: { ...PUSH, hostId: 'host-1' } },
    { platform: 'android', token: 'fcm', payload: { ...PUSH, hostId: 'host-2' } },
  ]);
});

test('skips only the device that has muted the chat', async () => {
  const { registrations, startPush, listRequests } = await createSender(204);
  registrations.saveRegistration(
    createRegistration({ deviceId: 'tablet', mutedSessionIds: [PUSH.chatId] }),
  );

  await startPush();

  expect(listRequests()).toMatchObject([{ token: 'old-token' }]);
});

test('does not let one device’s slow relay delay another device', async () => {
  const { registrations, startPush, listRequests, holdNextResponse } = await createSender(204);
  registrations.saveRegistration(createRegistration({ deviceId: 'tablet' }));
  holdNextResponse();

  await startPush();

  expect(listRequests()).toHaveLength(2);
});

test.each([429, 500, 502])('makes five attempts while the relay answers %i', async status => {
  const { startPush, listRequests } = await createSender(status);

  await startPush();
  await vi.runAllTimersAsync();

  expect(listRequests()).toHaveLength(5);
});

test.each([400, 404, 422])('does not retry after status %i', async status => {
  const { startPush, listRequests } = await createSender(status);

  await startPush();
  await vi.runAllTimersAsync();

  expect(listRequests()).toHaveLength(1);
});

test('retries after a network failure until the relay accepts', async () => {
  const { startPush, listRequests, fetchMock } = await createSender(204);
  fetchMock.mockRejectedValueOnce(new TypeError('fetch failed'));

  await startPush();
  await vi.runAllTimersAsync();

  expect(listRequests()).toHaveLength(2);
});

test('retries with a token that rotated meanwhile', async () => {
  const { registrations, startPush, listRequests } = await createSender(502);
  await startPush();

  registrations.saveRegistration(createRegistration({ token: 'new-token' }));
  await vi.advanceTimersToNextTimerAsync();

  expect(listRequests()).toMatchObject([{ token: 'old-token' }, { token: 'new-token' }]);
});

test('stops retrying when the device turns notifications off', async () => {
  const { registrations, startPush, listRequests } = await createSender(502);
  await startPush();

  registrations.removeDevice('phone');
  await vi.runAllTimersAsync();

  expect(listRequests()).toHaveLength(1);
});

test('drops a token that is reported as unregistered', async () => {
  const { registrations, startPush, listRequests } = await createSender(410);

  await startPush();
  await vi.runAllTimersAsync();

  expect(registrations.listRegistrations()).toEqual([]);
  expect(listRequests()).toHaveLength(1);
});

test('delivers to a newer token when the older one is reported as unregistered', async () => {
  const { registrations, startPush, listRequests, holdNextResponse } = await createSender(204);
  const sendResponse = holdNextResponse();
  await startPush();
  registrations.saveRegistration(createRegistration({ token: 'new-token' }));

  sendResponse(410);
  await vi.runAllTimersAsync();

  expect(listRequests()).toMatchObject([{ token: 'old-token' }, { token: 'new-token' }]);
});

test('posts a chat’s newer push only after the older request has ended', async () => {
  const { startPush, listRequests, holdNextResponse } = await createSender(204);
  const sendResponse = holdNextResponse();
  await startPush();

  await startPush({ ...PUSH, text: 'Newer' });
  expect(listRequests()).toHaveLength(1);

  sendResponse(204);
  await vi.runAllTimersAsync();
  expect(listRequests().map(({ payload }) => payload.text)).toEqual([PUSH.text, 'Newer']);
});

test('does not report a cancelled push as an error', async () => {
  const { startPush, log } = await createSender(502);
  const abortController = new AbortController();
  await startPush(PUSH, abortController.signal);

  abortController.abort();
  await vi.runAllTimersAsync();

  expect(log.reportError).not.toHaveBeenCalled();
});

test('logs a failure without the token, the title or the text', async () => {
  const { startPush, log } = await createSender(422);

  await startPush();

  expect(log.logMessage.mock.calls).toEqual([
    ['a push to device phone failed (rejected): HTTP 422'],
  ]);
});
