import { linuxProcessTable } from './linuxProcessTable';
import { psProcessTable } from './psProcessTable';

/** A pid alone can be reused; with its start time it names one process until the next boot. */
export interface ProcessIdentity {
  pid: number;
  /** In a platform-specific unit. A later process never has a smaller value. */
  startTime: number;
}

export interface ProcessInfo extends ProcessIdentity {
  parentPid: number;
  processGroupId: number;
}

/** The running processes. A zombie counts as ended. */
export interface ProcessTable {
  listProcesses(): Promise<ProcessInfo[]>;
  findProcess(pid: number): Promise<ProcessInfo | undefined>;
  /** Returns those of `pids` that started with `entry`, a `NAME=value` pair, in their environment. */
  filterByEnvironment(pids: number[], entry: string): Promise<number[]>;
  /** Returns those of `pids` whose command line contains `argument`. */
  filterByArgument(pids: number[], argument: string): Promise<number[]>;
}

export const processTable = process.platform === 'linux' ? linuxProcessTable : psProcessTable;

export function isSameProcess(first: ProcessIdentity, second: ProcessIdentity): boolean {
  return first.pid === second.pid && first.startTime === second.startTime;
}

export async function isProcessRunning(identity: ProcessIdentity): Promise<boolean> {
  const current = await processTable.findProcess(identity.pid);
  return current !== undefined && isSameProcess(current, identity);
}
