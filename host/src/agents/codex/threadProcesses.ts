import { type ProcessInfo, processTable } from '../../processes/processTable';
import type { AppServerConnection } from './appServerConnection';

/** Codex sets this in the environment of every command, so it also marks a reparented process. */
export const THREAD_ID_VARIABLE = 'CODEX_THREAD_ID';

/** Lists the processes that the commands of `threadIds` started. The shared daemon is never among them. */
export async function listThreadProcesses(
  connection: AppServerConnection,
  threadIds: Iterable<string>,
): Promise<ProcessInfo[]> {
  const [diagnostics, processes] = await Promise.all([
    connection.sendRequest('server/diagnostics', {}),
    processTable.listProcesses(),
  ]);
  const daemon = processes.find(({ pid }) => pid === diagnostics.process.id);
  if (!daemon) return [];

  const candidates = processes.filter(
    ({ pid, startTime }) => pid !== daemon.pid && startTime >= daemon.startTime,
  );
  const candidatePids = candidates.map(({ pid }) => pid);
  const pidLists = await Promise.all(
    [...threadIds].map(threadId =>
      processTable.filterByEnvironment(candidatePids, `${THREAD_ID_VARIABLE}=${threadId}`),
    ),
  );
  const pids = new Set(pidLists.flat());
  return candidates.filter(({ pid }) => pids.has(pid));
}
