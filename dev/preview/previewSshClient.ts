import type { SshClient, SshConnection } from '../../src/ssh/sshClient';
import { createBridgeSshClient } from '../ssh/bridgeSshClient';
import type { FakeSshClient } from '../ssh/fakeSshClient';

/** No real computer has a name in this reserved domain. */
const SIMULATED_DOMAIN = '.example';

/** Sends addresses in `SIMULATED_DOMAIN` to the fake, and all others through the bridge. */
export function createPreviewSshClient(fakeClient: FakeSshClient, bridgeUrl: string) {
  const bridgeClient = createBridgeSshClient(bridgeUrl);
  const bridgeConnections = new Set<SshConnection>();

  const sshClient: SshClient = {
    ...bridgeClient,
    async connect(options) {
      // With the network off, the fake refuses every address.
      if (options.address.endsWith(SIMULATED_DOMAIN) || fakeClient.faults.isNetworkOff) {
        return fakeClient.connect(options);
      }
      const connection = await bridgeClient.connect(options);
      bridgeConnections.add(connection);
      void connection.closed.then(() => bridgeConnections.delete(connection));
      return connection;
    },
  };

  return {
    sshClient,
    dropBridgeConnections: () => bridgeConnections.forEach(connection => connection.close()),
  };
}
