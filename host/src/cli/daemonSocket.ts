import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { type Installation, SOCKET_NAME } from '../installation';
import { hasSystemErrorCode } from '../systemErrors';

/** Connects to the daemon if one is listening. Changes the working directory; see `SOCKET_NAME`. */
export async function connectIfRunning(installation: Installation): Promise<Socket | undefined> {
  try {
    process.chdir(installation.stateDirectory);
    const socket = connect(SOCKET_NAME);
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    if (hasSystemErrorCode(error, 'ENOENT', 'ECONNREFUSED', 'ENOTSOCK')) return undefined;
    throw error;
  }
}

/** Connects to the daemon, and first starts it if it is not running. */
export async function connectOrStart(installation: Installation): Promise<Socket> {
  const socket = await connectIfRunning(installation);
  if (socket) return socket;

  const { startDaemon } = await import('./startDaemon');
  return startDaemon(installation, () => connectIfRunning(installation));
}
