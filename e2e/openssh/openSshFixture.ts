import { onTestFinished } from 'vitest';
import { createNodeSshClient } from '../../dev/ssh/nodeSshClient';
import { createConnectOptions } from '../../dev/ssh/sshTestDriver';
import type { SshConnectOptions } from '../../src/ssh/sshClient';
import { type OpenSshServerOptions, startOpenSshServer } from './openSshServer';

/** Starts sshd for the current test. `connect` signs in with the server's authorized key. */
export async function startOpenSshFixture(options?: OpenSshServerOptions) {
  const server = await startOpenSshServer(options);
  onTestFinished(server.stop);
  const client = createNodeSshClient();

  function createKeyLoader(text: string, passphrase = ''): SshConnectOptions['loadCredential'] {
    return async () => ({ method: 'key', ...(await client.parsePrivateKey(text, passphrase)) });
  }

  async function connect(overrides: Partial<SshConnectOptions> = {}) {
    const { address, port, username, privateKey } = server;
    const loadCredential = createKeyLoader(privateKey);
    const connection = await client.connect(
      createConnectOptions({ address, port, username, loadCredential, ...overrides }),
    );
    onTestFinished(() => connection.close());
    return connection;
  }

  return { server, client, createKeyLoader, connect };
}
