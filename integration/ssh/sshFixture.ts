import type { AuthContext } from 'ssh2';
import { onTestFinished } from 'vitest';
import { type SshServerOptions, startSshServer } from '../../dev/sandbox/sshServer';
import { startNetworkProxy } from '../../dev/ssh/networkProxy';
import { createNodeSshClient } from '../../dev/ssh/nodeSshClient';
import { createConnectOptions } from '../../dev/ssh/sshTestDriver';
import type { SshConnectOptions } from '../../src/ssh/sshClient';

/** Starts an ssh2 server behind a proxy for the current test. By default it accepts any login. */
export async function startSshFixture(options: Partial<SshServerOptions> = {}) {
  const { authenticate = context => context.accept() } = options;
  const requestedMethods: AuthContext['method'][] = [];
  const server = await startSshServer({
    ...options,
    authenticate(context) {
      requestedMethods.push(context.method);
      authenticate(context);
    },
  });
  const proxy = await startNetworkProxy(server.port);
  onTestFinished(async () => {
    await proxy.stop();
    await server.stop();
  });

  const target = { address: proxy.address, port: proxy.port };
  async function connect(overrides: Partial<SshConnectOptions> = {}) {
    const client = createNodeSshClient();
    const connection = await client.connect(createConnectOptions({ ...target, ...overrides }));
    onTestFinished(() => connection.close());
    return connection;
  }

  return { target, fingerprint: server.fingerprint, requestedMethods, proxy, connect };
}

/** Returns a promise together with the function that resolves it. */
export function createDeferred<Value = void>() {
  let resolve: (value: Value) => void = () => {};
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
