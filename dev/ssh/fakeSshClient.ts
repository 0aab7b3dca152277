import { PROTOCOL_VERSION } from '@porthole/protocol';
import { createDemoHost } from '../../src/demo/demoHost';
import {
  CONNECT_TIMEOUT_MS,
  type SshClient,
  type SshConnection,
  type SshConnectOptions,
} from '../../src/ssh/sshClient';
import { SshError } from '../../src/ssh/sshError';
import { FAKE_KEY_PAIR, parseFakePrivateKey } from './fakeKeys';
import { FakeSshConnection } from './fakeSshConnection';
import type { FakeSshFaults, FakeSshHost, FakeSshRecord } from './fakeSshTypes';

export const ORIGINAL_FINGERPRINT = 'SHA256:Vx3dR8pLc1WqZ7mYt0KhN5eJb2GsA9uFo4iTnC6yQlE';
export const CHANGED_FINGERPRINT = 'SHA256:q4ZbV1o8mK2xT7wLd0YcHs5RfJ9aUeN3gPiB6vXkE+M';

const NO_FAULTS: FakeSshFaults = {
  isTimingOut: false,
  isLoginRejected: false,
  isHostKeyChanged: false,
  isNetworkOff: false,
  unreachableAddresses: [],
  isDroppingPackets: false,
  isDroppingResponses: false,
  isUploadStalled: false,
  uploadErrorCode: undefined,
  isLauncherMissing: false,
  protocolVersion: PROTOCOL_VERSION,
  banner: undefined,
  loginPrompt: undefined,
};

export interface FakeSshClient extends SshClient {
  readonly faults: Readonly<FakeSshFaults>;
  readonly record: Readonly<FakeSshRecord>;
  setFaults(changes: Partial<FakeSshFaults>): void;
  /** Closes every live connection. Later connects succeed. */
  dropConnections(): void;
  getOpenConnectionCount(): number;
}

export interface FakeSshClientOptions {
  /** Called once for each address, at its first login. By default each plays the Demo host's chats. */
  createHost?(address: string): FakeSshHost;
}

function waitForTimeout(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new SshError('timeout', `no login within ${CONNECT_TIMEOUT_MS} ms`));
    }, CONNECT_TIMEOUT_MS);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new SshError('aborted', 'connect was aborted'));
    });
  });
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new SshError('aborted', 'connect was aborted');
}

/** An `SshClient` without a network, for tests and the preview. It runs in Node and in a browser. */
export function createFakeSshClient({
  createHost = () => createDemoHost(),
}: FakeSshClientOptions = {}): FakeSshClient {
  const faults = { ...NO_FAULTS };
  const record: FakeSshRecord = {
    connectAttemptCount: 0,
    loadedCredentials: [],
    uploadedFiles: new Map(),
  };
  const hostsByAddress = new Map<string, FakeSshHost>();
  const connections = new Set<FakeSshConnection>();

  async function reachServer({ address, signal }: SshConnectOptions): Promise<void> {
    assertNotAborted(signal);
    if (faults.isNetworkOff || faults.unreachableAddresses.includes(address)) {
      throw new SshError('unreachable', `address ${address} is unreachable`);
    }
    if (faults.isTimingOut || faults.isDroppingPackets) await waitForTimeout(signal);
  }

  async function presentHostKey(options: SshConnectOptions): Promise<void> {
    const fingerprint = faults.isHostKeyChanged ? CHANGED_FINGERPRINT : ORIGINAL_FINGERPRINT;
    const isAccepted = await options.verifyHostKey(fingerprint, 'ssh-ed25519');
    assertNotAborted(options.signal);
    if (!isAccepted)
      throw new SshError('host_key_rejected', `host key ${fingerprint} was rejected`);
  }

  async function authenticate(options: SshConnectOptions): Promise<void> {
    if (faults.banner) options.onBanner(faults.banner);
    record.loadedCredentials.push(await options.loadCredential());
    if (faults.loginPrompt) {
      const prompts = [{ text: faults.loginPrompt, isSecret: true }];
      const answers = await options.answerPrompts({ instructions: '', prompts });
      if (!answers) throw new SshError('authentication_failed', 'the prompt was cancelled');
    }
    assertNotAborted(options.signal);
    if (faults.isLoginRejected) {
      throw new SshError('authentication_failed', `login of ${options.username} was rejected`);
    }
  }

  function openConnection({ address, username }: SshConnectOptions): SshConnection {
    const host = hostsByAddress.get(address) ?? createHost(address);
    hostsByAddress.set(address, host);
    const homeDirectory = `/home/${username}`;
    const connection = new FakeSshConnection({ address, homeDirectory, host, faults, record });
    connections.add(connection);
    void connection.closed.then(() => connections.delete(connection));
    return connection;
  }

  return {
    faults,
    record,
    async connect(options) {
      record.connectAttemptCount += 1;
      await reachServer(options);
      await presentHostKey(options);
      await authenticate(options);
      return openConnection(options);
    },
    parsePrivateKey: parseFakePrivateKey,
    generateKeyPair: async () => FAKE_KEY_PAIR,
    setFaults(changes) {
      Object.assign(faults, changes);
      connections.forEach(connection => connection.applyFaults());
    },
    dropConnections: () => connections.forEach(connection => connection.close()),
    getOpenConnectionCount: () => connections.size,
  };
}
