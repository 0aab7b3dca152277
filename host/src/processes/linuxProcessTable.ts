import { readdirSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { hasSystemErrorCode } from '../systemErrors';
import type { ProcessInfo, ProcessTable } from './processTable';

/** The process has ended or belongs to another user. */
const UNREADABLE_PROCESS_CODES = ['ENOENT', 'ESRCH', 'EACCES', 'EPERM'];

/** Field 22 of proc_pid_stat(5), counted from the state field. */
const START_TIME_INDEX = 19;

function parseStat(pid: number, stat: string): ProcessInfo | undefined {
  // The name is in parentheses and may itself contain spaces and parentheses.
  const nameEndIndex = stat.lastIndexOf(')');
  const fields = stat.slice(nameEndIndex + 2).split(' ');
  const [state, parentPid, processGroupId] = fields;
  if (state === 'Z' || state === 'X') return undefined;
  return {
    pid,
    parentPid: Number(parentPid),
    processGroupId: Number(processGroupId),
    startTime: Number(fields[START_TIME_INDEX]),
  };
}

/** Synchronous, because the kernel answers from memory in less time than a thread pool round trip. */
function readProcess(pid: number): ProcessInfo | undefined {
  try {
    return parseStat(pid, readFileSync(`/proc/${pid}/stat`, 'utf8'));
  } catch (error) {
    if (hasSystemErrorCode(error, ...UNREADABLE_PROCESS_CODES)) return undefined;
    throw error;
  }
}

async function filterByFileContent(
  pids: number[],
  fileName: string,
  text: string,
): Promise<number[]> {
  const matchingPids: number[] = [];
  for (const pid of pids) {
    try {
      if ((await readFile(`/proc/${pid}/${fileName}`)).includes(text)) matchingPids.push(pid);
    } catch (error) {
      if (!hasSystemErrorCode(error, ...UNREADABLE_PROCESS_CODES)) throw error;
    }
  }
  return matchingPids;
}

export const linuxProcessTable: ProcessTable = {
  async listProcesses() {
    const pids = readdirSync('/proc').map(Number).filter(Number.isInteger);
    return pids.flatMap(pid => readProcess(pid) ?? []);
  },

  async findProcess(pid) {
    return readProcess(pid);
  },

  filterByEnvironment: (pids, entry) => filterByFileContent(pids, 'environ', entry),
  filterByArgument: (pids, argument) => filterByFileContent(pids, 'cmdline', argument),
};
