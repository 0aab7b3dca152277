import type { Duplex } from 'stream';
import { LIVENESS_TIMEOUT_MS } from './sshClient';

/** Two keepalive requests fit in `LIVENESS_TIMEOUT_MS`, so one delayed reply is tolerated. */
export const KEEPALIVE_INTERVAL_MS = 5000;

const TICK_INTERVAL_MS = 1000;

/**
 * Destroys `socket` after `LIVENESS_TIMEOUT_MS` without a byte. It counts ticks instead of reading the
 * clock, so a blocked JavaScript thread is not mistaken for a silent server.
 */
export function watchLiveness(socket: Duplex): void {
  let silenceMs = 0;
  const interval = setInterval(() => {
    silenceMs += TICK_INTERVAL_MS;
    if (silenceMs >= LIVENESS_TIMEOUT_MS) socket.destroy();
  }, TICK_INTERVAL_MS);

  socket.on('data', () => (silenceMs = 0));
  socket.once('close', () => clearInterval(interval));
}

/** Resolves to whether `socket` receives a byte within `timeoutMs`. */
export function waitForData(socket: Duplex, timeoutMs: number): Promise<boolean> {
  return new Promise(resolve => {
    const handleData = () => finishWait(true);
    const handleSilence = () => finishWait(false);
    const timer = setTimeout(handleSilence, timeoutMs);
    socket.on('data', handleData).on('close', handleSilence);

    function finishWait(hasData: boolean): void {
      clearTimeout(timer);
      socket.off('data', handleData).off('close', handleSilence);
      resolve(hasData);
    }
  });
}
