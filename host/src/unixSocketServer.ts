import { rmSync } from 'node:fs';
import { createServer, type Server, type ServerOpts, type Socket } from 'node:net';

export interface UnixSocketServer {
  server: Server;
  /** Stops listening and destroys every connection. */
  close(): void;
}

/** Only the daemon that holds the lock may call this, because it replaces a socket file at `path`. */
export function listenOnUnixSocket(
  path: string,
  onConnection: (socket: Socket) => void,
  options: ServerOpts = {},
): UnixSocketServer {
  const sockets = new Set<Socket>();
  const server = createServer(options, socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    onConnection(socket);
  });
  rmSync(path, { force: true });
  server.listen(path);

  return {
    server,
    close() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
