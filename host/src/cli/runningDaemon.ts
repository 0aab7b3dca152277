import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { hasErrorCode, type Session } from '@porthole/protocol';
import type { Installation } from '../installation';
import { isProcessRunning } from '../processes/processTable';
import { sendSignal } from '../processes/processTree';
import { type DaemonRecord, findDaemonRecord, getBuildId } from '../server/daemonRecord';
import { withSocketClient } from './daemonClient';
import { connectIfRunning } from './daemonSocket';
import { formatSessionTable } from './sessionText';

const LIST_TIMEOUT_MS = 20_000;
const STOP_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 25;

export interface RunningDaemon extends DaemonRecord {
  /** True when this command would start a different or better daemon. */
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

/** Resolves to an empty string when the input ends first, as after Ctrl-D. */
async function readLine(): Promise<string> {
  const lines = createInterface({ input: process.stdin });
  try {
    return (await lines[Symbol.asyncIterator]().next()).value ?? '';
  } finally {
    lines.close();
  }
}

/** Returns when the daemon is idle or the user agrees to end its turns, and throws otherwise. */
export async function confirmEndingTurns({ sessions }: RunningDaemon): Promise<void> {
  const turns = sessions && listRunningTurns(sessions);
  if (turns?.length === 0) return;

  const warning = turns
    ? `These chats are in the middle of a turn:\n\n${formatSessionTable(turns)}\n\n`
    : 'The session manager didn’t list its chats, so agents may be working.\n';
  if (!process.stdin.isTTY) throw new Error(`${warning}Add --force to stop it anyway.`);

  process.stderr.write(`${warning}Stop the session manager anyway? [y/N] `);
  const answer = await readLine();
  if (!/^y(es)?$/i.test(answer.trim())) throw new Error('The session manager is still running.');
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
