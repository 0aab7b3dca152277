import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { createRpcClient, type HostClient, HostError } from '@porthole/protocol';

export interface HostConnection {
  client: HostClient;
  /** The `porthole connect` process. */
  child: ChildProcessWithoutNullStreams;
  /** Resolves when that process has ended. */
  closed: Promise<void>;
  close(): Promise<void>;
}

/** Runs an RPC client over a `porthole connect` process, and resolves after the handshake. */
export function openHostConnection(child: ChildProcessWithoutNullStreams): Promise<HostConnection> {
  return new Promise((resolve, reject) => {
    let errorOutput = '';

    const {
      client,
      receiveText,
      close: closeClient,
    } = createRpcClient({
      writeText: text => child.stdin.write(text),
      onHandshake: () => resolve({ client, child, closed, close }),
    });
    const closed = once(child, 'close').then(() => {
      const error = new HostError('connection_closed', `porthole connect ended: ${errorOutput}`);
      closeClient(error);
      reject(error);
    });

    function close(): Promise<void> {
      child.kill('SIGKILL');
      child.stdout.resume();
      return closed;
    }

    child.stdout.setEncoding('utf8').on('data', receiveText);
    child.stderr.setEncoding('utf8').on('data', chunk => (errorOutput += chunk));
    child.stdin.on('error', () => closeClient());
  });
}
