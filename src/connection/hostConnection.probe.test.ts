import { createRpcClient } from '@porthole/protocol';
import { advanceTime } from '../../dev/jest/testApp';
import { HostConnection } from './hostConnection';
import type { HostLink } from './hostLink';

const SIGN_IN_DURATION_MS = 1000;

function resolveAfter<Value>(durationMs: number, value: Value): Promise<Value> {
  return new Promise(resolve => setTimeout(() => resolve(value), durationMs));
}

/** The link answers a probe after `probeDurationMs`, unless the probe has timed out by then. */
function createLink(probeDurationMs: number) {
  return {
    client: createRpcClient({ writeText() {}, onHandshake() {}, onProtocolMismatch() {} }).client,
    ready: Promise.resolve(),
    closed: new Promise<void>(() => {}),
    checkAlive: timeoutMs =>
      resolveAfter(Math.min(probeDurationMs, timeoutMs), probeDurationMs < timeoutMs),
    uploadFile: jest.fn(),
    downloadFile: jest.fn(),
    close: jest.fn(),
  } satisfies HostLink;
}

async function startConnection({ probeDurationMs }: { probeDurationMs: number }) {
  jest.useFakeTimers();
  const oldLink = createLink(probeDurationMs);
  const newLink = createLink(0);
  const signIn = jest.fn((_signal: AbortSignal) => resolveAfter(SIGN_IN_DURATION_MS, newLink));
  const connection = new HostConnection({
    openLink: jest.fn(signIn).mockResolvedValueOnce(oldLink),
    isForeground: () => true,
    onLinkOpen() {},
    onStateChange() {},
  });
  await connection.connect();
  return { connection, oldLink, newLink, signIn };
}

test('replaces a dead link before its probe has timed out', async () => {
  const { connection, newLink } = await startConnection({ probeDurationMs: Infinity });

  void connection.ensureConnected();
  await advanceTime(1300);

  expect(connection.link).toBe(newLink);
});

test('keeps a link that answers late', async () => {
  const { connection, oldLink } = await startConnection({ probeDurationMs: 800 });

  void connection.ensureConnected();
  await advanceTime(5000);

  expect(connection.link).toBe(oldLink);
  expect(oldLink.close).not.toHaveBeenCalled();
});

test('aborts the new sign-in when the link answers', async () => {
  const { connection, signIn } = await startConnection({ probeDurationMs: 800 });

  void connection.ensureConnected();
  await advanceTime(800);

  expect(signIn.mock.calls.map(([signal]) => signal.aborted)).toEqual([true]);
});

test('keeps a link that answers late when the new sign-in fails', async () => {
  const { connection, oldLink, signIn } = await startConnection({ probeDurationMs: 800 });
  signIn.mockRejectedValue(new Error('connection refused'));

  void connection.ensureConnected();
  await advanceTime(5000);

  expect(connection).toMatchObject({ link: oldLink, state: { status: 'connected' } });
});

test('signs in once for overlapping checks of a dead link', async () => {
  const { connection, signIn } = await startConnection({ probeDurationMs: Infinity });

  void connection.ensureConnected();
  void connection.ensureConnected();
  await advanceTime(5000);

  expect(signIn).toHaveBeenCalledTimes(1);
});

test('closes the new link when the connection was closed during its sign-in', async () => {
  const { connection, newLink } = await startConnection({ probeDurationMs: Infinity });
  void connection.ensureConnected();
  await advanceTime(500);

  connection.close();
  await advanceTime(5000);

  expect(newLink.close).toHaveBeenCalled();
  expect(connection.link).toBeUndefined();
});
