import { CONNECT_COMMAND, createRpcClient } from '@porthole/protocol';
import type { SshChannel, SshConnection } from '../ssh/sshClient';
import { ConnectionError, type ConnectionFailure, isConnectionLoss } from './connectionState';
import { describeError } from './describeError';
import type { HostLink } from './hostLink';
import { classifyLaunchFailure } from './launchFailure';

/** Long enough for `porthole connect` to start the daemon on a busy computer. */
const HANDSHAKE_TIMEOUT_MS = 30_000;
const MAX_STDERR_LENGTH = 8192;

/** Starts the session manager on `connection`. Closing either one closes the other. */
export function createSshLink(connection: SshConnection): HostLink {
  let channel: SshChannel | undefined;
  let unsentText = '';
  let stderr = '';
  let resolveReady = () => {};
  let rejectReady = (_error: ConnectionError) => {};
  const ready = new Promise<void>((resolve, reject) => {
    resolveReady = resolve;
    rejectReady = reject;
  });
  const handshakeTimer = setTimeout(
    () => closeLink({ status: 'session_manager_failed' }),
    HANDSHAKE_TIMEOUT_MS,
  );

  const rpc = createRpcClient({
    writeText(text) {
      if (channel) channel.writeText(text);
      else unsentText += text;
    },
    onHandshake() {
      clearTimeout(handshakeTimer);
      resolveReady();
    },
    onProtocolMismatch({ details }) {
      closeLink({ status: 'protocol_mismatch', hostProtocol: details.hostProtocol ?? 0 });
    },
  });

  /** `failure` matters only before the handshake, while `ready` is unsettled. */
  function closeLink(failure: ConnectionFailure): void {
    clearTimeout(handshakeTimer);
    rejectReady(new ConnectionError(failure));
    rpc.close();
    connection.close();
  }

  async function openChannel(): Promise<void> {
    try {
      channel = await connection.openChannel(CONNECT_COMMAND, {
        onStdout: rpc.receiveText,
        onStderr: text => (stderr = (stderr + text).slice(-MAX_STDERR_LENGTH)),
        onClose: exitCode => closeLink(classifyLaunchFailure(exitCode, stderr)),
      });
      if (unsentText !== '') channel.writeText(unsentText);
    } catch (error) {
      if (isConnectionLoss(error)) closeLink({ status: 'disconnected' });
      else closeLink({ status: 'session_manager_failed', errorOutput: describeError(error) });
    }
  }

  void openChannel();

  return {
    client: rpc.client,
    ready,
    closed: connection.closed,
    checkAlive: timeoutMs => connection.checkAlive(timeoutMs),
    uploadFile: (...args) => connection.uploadFile(...args),
    downloadFile: path => connection.downloadFile(path),
    close: () => closeLink({ status: 'disconnected' }),
  };
}
