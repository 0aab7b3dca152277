import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer, type Socket } from 'node:net';
import { SOCKET_NAME } from '../installation';
import { type ConnectionDependencies, serveClient } from './clientConnection';

/** Listens in the working directory, and returns the function that closes the server and its clients. */
export async function startSocketServer(dependencies: ConnectionDependencies): Promise<() => void> {
  const sockets = new Set<Socket>();
  const server = createServer({ allowHalfOpen: true }, socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    serveClient(socket, dependencies);
  });

  // The caller holds the daemon lock, so an existing socket file was left by a killed daemon.
  rmSync(SOCKET_NAME, { force: true });
  await once(server.listen(SOCKET_NAME), 'listening');
  server.on('error', dependencies.log.reportError);

  return () => {
    server.close();
    sockets.forEach(socket => socket.destroy());
  };
}
