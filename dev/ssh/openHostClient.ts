import { CONNECT_COMMAND, createRpcClient, type HostClient } from '@porthole/protocol';
import type { SshChannel, SshConnection } from '../../src/ssh/sshClient';

/** Runs the connect command on `connection`, for scripts and tests that need no app state. */
export async function openHostClient(connection: SshConnection): Promise<HostClient> {
  const rpcClient = createRpcClient({ writeText: text => channel.writeText(text) });
  const channel: SshChannel = await connection.openChannel(CONNECT_COMMAND, {
    onStdout: rpcClient.receiveText,
    onStderr: () => {},
    onClose: () => rpcClient.close(),
  });
  return rpcClient.client;
}
