import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export interface LoopbackListener {
  address: string;
  port: number;
  /** Closes the accepted sockets and keeps listening. */
  dropConnections(): void;
  stop(): Promise<void>;
}

export function getListeningPort(server: { address(): AddressInfo | string | null }): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`server must listen on a TCP port, received address ${address}`);
  }
  return address.port;
}

/** Makes `server` listen on `port`, by default a free one. */
export async function listenOnLoopback(server: Server, port = 0): Promise<LoopbackListener> {
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');

  const dropConnections = () => sockets.forEach(socket => socket.destroy());
  return {
    address: LOOPBACK_ADDRESS,
    port: getListeningPort(server),
    dropConnections,
    async stop() {
      dropConnections();
      await new Promise(resolve => server.close(resolve));
    },
  };
}
