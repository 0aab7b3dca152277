import { connect, createServer, type Socket } from 'node:net';
import { listenOnLoopback, LOOPBACK_ADDRESS, type LoopbackListener } from './loopback';

export interface NetworkProxy extends LoopbackListener {
  /** Discards all later data of the current connections, without closing them. */
  dropPackets(): void;
}

/** Forwards to `targetPort` on loopback like a network with round trips of `roundTripMs`. */
export async function startNetworkProxy(
  targetPort: number,
  roundTripMs = 0,
): Promise<NetworkProxy> {
  const forwardingSockets = new Set<Socket>();

  function forwardData(source: Socket, destination: Socket): void {
    const runAfterLatency = (action: () => void) => {
      if (!forwardingSockets.has(source)) return;
      if (roundTripMs === 0) action();
      else setTimeout(action, roundTripMs / 2);
    };
    forwardingSockets.add(source);
    source.on('data', chunk => runAfterLatency(() => destination.write(chunk)));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      runAfterLatency(() => destination.end());
      forwardingSockets.delete(source);
    });
  }

  const targetSockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, clientSocket => {
    const targetSocket = connect({ host: LOOPBACK_ADDRESS, port: targetPort, noDelay: true });
    targetSockets.add(targetSocket);
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  server.on('close', () => targetSockets.forEach(socket => socket.destroy()));
  return { ...(await listenOnLoopback(server)), dropPackets: () => forwardingSockets.clear() };
}
