import { setTimeout as sleep } from 'node:timers/promises';
import { hasSystemErrorCode } from '../systemErrors';
import {
  isSameProcess,
  type ProcessIdentity,
  type ProcessInfo,
  processTable,
} from './processTable';

/** Descendants inherit this variable, which identifies them after `setsid` or reparenting. */
export const PROCESS_TREE_VARIABLE = 'PORTHOLE_PROCESS_TREE';

const SIGTERM_TIMEOUT_MS = 2000;
const SIGKILL_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 25;

export interface ProcessTree extends ProcessIdentity {
  /** A `NAME=value` pair that only this tree has. It identifies descendants that were reparented. */
  environmentEntry?: string;
  /** Marks a server that other trees use too. It and its descendants do not belong to this tree. */
  sharedProcessArgument?: string;
}

async function findPidsByEnvironment(
  tree: ProcessTree,
  processes: ProcessInfo[],
): Promise<number[]> {
  if (!tree.environmentEntry) return [];
  // A process older than the root cannot descend from it, so its environment is not read.
  const candidates = processes.filter(info => info.startTime >= tree.startTime);
  return processTable.filterByEnvironment(
    candidates.map(info => info.pid),
    tree.environmentEntry,
  );
}

/** Returns `rootPids` with their children and the process groups they lead, recursively. */
function collectSubtreePids(rootPids: number[], processes: ProcessInfo[]): Set<number> {
  const pids = new Set(rootPids);
  // A Set's iterator also visits the entries that are added during the loop.
  for (const pid of pids) {
    for (const info of processes) {
      if (info.parentPid === pid || info.processGroupId === pid) pids.add(info.pid);
    }
  }
  return pids;
}

async function findSharedPids(tree: ProcessTree, memberPids: Set<number>): Promise<number[]> {
  if (!tree.sharedProcessArgument) return [];
  const descendantPids = [...memberPids].filter(pid => pid !== tree.pid);
  return processTable.filterByArgument(descendantPids, tree.sharedProcessArgument);
}

/** `knownMembers` keeps a process in the tree after its parent has exited. */
async function listMembers(
  tree: ProcessTree,
  knownMembers: ProcessIdentity[],
): Promise<ProcessInfo[]> {
  const processes = (await processTable.listProcesses()).filter(info => info.pid !== process.pid);
  const knownPids = processes
    .filter(info => knownMembers.some(member => isSameProcess(member, info)))
    .map(info => info.pid);
  const markedPids = await findPidsByEnvironment(tree, processes);
  const memberPids = collectSubtreePids([...knownPids, ...markedPids], processes);
  const sharedPids = collectSubtreePids(await findSharedPids(tree, memberPids), processes);
  return processes.filter(info => memberPids.has(info.pid) && !sharedPids.has(info.pid));
}

/** Lists the running processes of `tree` other than its root. */
export async function listDescendants(tree: ProcessTree): Promise<ProcessInfo[]> {
  const members = await listMembers(tree, [tree]);
  return members.filter(member => !isSameProcess(member, tree));
}

export function sendSignal(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(pid, signal);
  } catch (error) {
    // The process has just ended, or runs as another user and is reported as a survivor.
    if (!hasSystemErrorCode(error, 'ESRCH', 'EPERM')) throw error;
  }
}

/** Sends `signal` once to each member, new ones included. Returns those left after `timeoutMs`. */
async function signalMembers(
  tree: ProcessTree,
  knownMembers: ProcessIdentity[],
  signal: NodeJS.Signals,
  timeoutMs: number,
): Promise<ProcessInfo[]> {
  const deadline = performance.now() + timeoutMs;
  const signalledPids = new Set<number>();
  let members = await listMembers(tree, knownMembers);
  while (members.length > 0 && performance.now() < deadline) {
    for (const { pid } of members) {
      if (!signalledPids.has(pid)) sendSignal(pid, signal);
      signalledPids.add(pid);
    }
    await sleep(POLL_INTERVAL_MS);
    members = await listMembers(tree, members);
  }
  return members;
}

/**
 * Ends the root of `tree` and its descendants with SIGTERM, then SIGKILL, and resolves once they are
 * gone. A process that has reused the root's pid is not signalled.
 */
export async function terminateProcessTree(tree: ProcessTree): Promise<void> {
  const remainingMembers = await signalMembers(tree, [tree], 'SIGTERM', SIGTERM_TIMEOUT_MS);
  if (remainingMembers.length === 0) return;

  const survivors = await signalMembers(tree, remainingMembers, 'SIGKILL', SIGKILL_TIMEOUT_MS);
  if (survivors.length > 0) {
    throw new Error(`pids ${survivors.map(info => info.pid).join(', ')} survived SIGKILL`);
  }
}
