import { once } from 'node:events';
import { SOCKET_NAME } from '../installation';
import { listenOnUnixSocket } from '../unixSocketServer';
import { type ConnectionDependencies, serveClient } from './clientConnection';

/** Listens in the working directory, and returns the function that closes the server and its clients. */
export async function startSocketServer(dependencies: ConnectionDependencies): Promise<() => void> {
  const { server, close } = listenOnUnixSocket(
    SOCKET_NAME,
    socket => serveClient(socket, dependencies),
    { allowHalfOpen: true },
  );
  await once(server, 'listening');
  server.on('error', dependencies.log.reportError);
  return close;
}
