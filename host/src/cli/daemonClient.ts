import type { Socket } from 'node:net';
import { createRpcClient, HostError, type HostClient } from '@porthole/protocol';
import type { Installation } from '../installation';
import { connectOrStart } from './daemonSocket';

/** `closeSignal` aborts, with a `HostError` as its reason, when the connection ends. */
type UseClient<Result> = (client: HostClient, closeSignal: AbortSignal) => Promise<Result>;

/** Runs `useClient` with an RPC client on `socket`, then closes the socket. */
export async function withSocketClient<Result>(
  socket: Socket,
  useClient: UseClient<Result>,
): Promise<Result> {
  const rpcClient = createRpcClient({ writeText: text => socket.write(text) });
  const closeController = new AbortController();

  function closeClient(): void {
    const error = new HostError('connection_closed', 'The session manager closed the connection.');
    rpcClient.close(error);
    closeController.abort(error);
  }

  socket.setEncoding('utf8').on('data', rpcClient.receiveText);
  socket.on('error', closeClient).on('close', closeClient);
  try {
    return await useClient(rpcClient.client, closeController.signal);
  } catch (error) {
    closeController.signal.throwIfAborted();
    throw error;
  } finally {
    socket.destroy();
  }
}

/** Runs `useClient` with a client of the daemon, which is started if it is not running. */
export async function withDaemonClient<Result>(
  installation: Installation,
  useClient: UseClient<Result>,
): Promise<Result> {
  return withSocketClient(await connectOrStart(installation), useClient);
}
