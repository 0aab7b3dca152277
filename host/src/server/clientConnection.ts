import type { Socket } from 'node:net';
import { formatNotification, startRpcServer } from '@porthole/protocol';
import {
  type ComputerHandlers,
  createSessionHandlers,
  type SessionManager,
} from '@porthole/protocol/sessions';
import { HOST_VERSION } from '../installation';
import type { DaemonLog } from './daemonLog';

const MAX_UNSENT_BYTES = 16 * 1024 * 1024;

export interface ConnectionDependencies {
  manager: SessionManager;
  computerHandlers: ComputerHandlers;
  log: DaemonLog;
}

/** Serves the protocol on `socket`, which must allow half-open connections. */
export function serveClient(
  socket: Socket,
  { manager, computerHandlers, log }: ConnectionDependencies,
): void {
  let pendingRequestCount = 0;

  function writeText(text: string): void {
    if (!socket.writable) return;
    if (socket.writableLength > MAX_UNSENT_BYTES) {
      log.logMessage(`dropped a client with ${socket.writableLength} unread bytes`);
      socket.destroy();
      return;
    }
    socket.write(Buffer.from(text));
  }

  /** A script that closes its input after the last request still gets every response. */
  function endIfFinished(): void {
    if (socket.readableEnded && pendingRequestCount === 0) socket.end();
  }

  const sessionHandlers = createSessionHandlers(manager, notification =>
    writeText(formatNotification(notification)),
  );
  const receiveText = startRpcServer({
    version: HOST_VERSION,
    handlers: { ...sessionHandlers.handlers, ...computerHandlers },
    writeText,
    reportError: log.reportError,
    onPendingRequestCountChange(count) {
      pendingRequestCount = count;
      endIfFinished();
    },
  });

  socket.setEncoding('utf8');
  socket.on('data', receiveText);
  socket.on('end', () => {
    // Completes a last request that lacks its newline.
    receiveText('\n');
    endIfFinished();
  });
  socket.on('error', error => log.logMessage(`a client connection failed: ${error.message}`));
  socket.on('close', sessionHandlers.close);
}
