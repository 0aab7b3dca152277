import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createDemoHost } from '../../src/demo/demoHost';
import type { SshConnectOptions } from '../../src/ssh/sshClient';
import { CHANGED_FINGERPRINT, createFakeSshClient, ORIGINAL_FINGERPRINT } from './fakeSshClient';
import type { FakeSshFaults } from './fakeSshTypes';
import { openHostClient } from './openHostClient';
import { createConnectOptions, runCommand } from './sshTestDriver';

afterEach(() => {
  vi.useRealTimers();
});

function createFake(faults: Partial<FakeSshFaults> = {}) {
  const host = createDemoHost();
  onTestFinished(() => host.close());
  const ssh = createFakeSshClient({ createHost: () => host });
  ssh.setFaults(faults);
  const connect = (overrides: Partial<SshConnectOptions> = {}) =>
    ssh.connect(createConnectOptions({ address: 'studio', port: 22, ...overrides }));
  return { ssh, connect };
}

test("replays the host's chats over the exec channel", async () => {
  const client = await openHostClient(await createFake().connect());

  const { sessions } = await client.listSessions({});

  expect(sessions.map(session => session.state)).toContain('needs_input');
});

test('times out after 10 s', async () => {
  vi.useFakeTimers();
  const login = createFake({ isTimingOut: true }).connect();

  vi.advanceTimersByTime(10_000);

  await expect(login).rejects.toMatchObject({ code: 'timeout' });
});

test('rejects the login', async () => {
  const login = createFake({ isLoginRejected: true }).connect();

  await expect(login).rejects.toMatchObject({ code: 'authentication_failed' });
});

test('presents a changed key and loads no credential when it is refused', async () => {
  const { ssh, connect } = createFake({ isHostKeyChanged: true });
  const verifyHostKey = vi.fn(async (fingerprint: string) => fingerprint === ORIGINAL_FINGERPRINT);

  await expect(connect({ verifyHostKey })).rejects.toMatchObject({ code: 'host_key_rejected' });
  expect(verifyHostKey).toHaveBeenCalledWith(CHANGED_FINGERPRINT, 'ssh-ed25519');
  expect(ssh.record.loadedCredentials).toEqual([]);
});

test('leaves a request unanswered until the liveness timeout when packets are dropped', async () => {
  const { ssh, connect } = createFake();
  const client = await openHostClient(await connect());
  vi.useFakeTimers();
  ssh.setFaults({ isDroppingPackets: true });

  const request = client.listSessions({});
  vi.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({ code: 'connection_closed' });
});

test('exits like a shell when the launcher is missing', async () => {
  const connection = await createFake({ isLauncherMissing: true }).connect();

  expect(await runCommand(connection, 'porthole connect')).toMatchObject({ exitCode: 127 });
});

test('announces another protocol version', async () => {
  const client = await openHostClient(await createFake({ protocolVersion: 2 }).connect());

  await expect(client.listSessions({})).rejects.toMatchObject({ code: 'protocol_mismatch' });
});
