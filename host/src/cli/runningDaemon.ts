import { setTimeout as sleep } from 'node:timers/promises';
import { hasErrorCode, type Session } from '@porthole/protocol';
import type { Installation } from '../installation';
import { isProcessRunning } from '../processes/processTable';
import { sendSignal } from '../processes/processTree';
import { type DaemonRecord, findDaemonRecord, getBuildId } from '../server/daemonRecord';
import { withSocketClient } from './daemonClient';
import { connectIfRunning } from './daemonSocket';

const LIST_TIMEOUT_MS = 20_000;
const STOP_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 25;

export interface RunningDaemon extends DaemonRecord {
  /** True when this command would start another build, or one that can read the keychain. */
  isOutdated: boolean;
  /** Absent when the daemon speaks another protocol version or does not answer. */
  sessions?: Session[];
}

export async function findRunningDaemon(
  installation: Installation,
): Promise<RunningDaemon | undefined> {
  const socket = await connectIfRunning(installation);
  if (!socket) return undefined;

  socket.setTimeout(LIST_TIMEOUT_MS, () => socket.destroy());
  const listing = await withSocketClient(socket, client => client.listSessions({})).catch(error => {
    if (hasErrorCode(error, 'protocol_mismatch') || hasErrorCode(error, 'connection_closed'))
      return undefined;
    throw error;
  });
  const record = await findDaemonRecord(installation);
  if (!record) return undefined;

  const canGainKeychain =
    process.platform === 'darwin' && record.isStartedOverSsh && !process.env.SSH_CONNECTION;
  const isOutdated = record.buildId !== getBuildId(installation) || canGainKeychain;
  return { ...record, isOutdated, sessions: listing?.sessions };
}

/** A terminal's turn goes on without the daemon, so it is not listed. */
export function listRunningTurns(sessions: Session[]): Session[] {
  return sessions.filter(
    ({ state, terminal }) => !terminal && (state === 'working' || state === 'needs_input'),
  );
}

/** Sends each of `signals` in turn until the daemon has exited. */
export async function terminateDaemon(
  daemon: DaemonRecord,
  signals: NodeJS.Signals[] = ['SIGTERM', 'SIGKILL'],
): Promise<void> {
  for (const signal of signals) {
    if (!(await isProcessRunning(daemon))) return;
    sendSignal(daemon.pid, signal);
    const deadline = performance.now() + STOP_TIMEOUT_MS;
    while (performance.now() < deadline && (await isProcessRunning(daemon))) {
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
