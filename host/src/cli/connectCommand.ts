import { once } from 'node:events';
import type { Installation } from '../installation';
import { connectOrStart } from './daemonSocket';

/** Joins standard input and output to the daemon's socket until the daemon closes it. */
export async function runConnect(installation: Installation): Promise<void> {
  const socket = await connectOrStart(installation);
  process.stdin.pipe(socket).pipe(process.stdout);
  try {
    await once(socket, 'close');
  } finally {
    process.stdin.destroy();
  }
}
