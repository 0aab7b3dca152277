import { execFile } from 'node:child_process';
import type { ProcessInfo, ProcessTable } from './processTable';

const COLUMN_ARGS = ['pid', 'ppid', 'pgid', 'stat', 'lstart'].flatMap(column => [
  '-o',
  `${column}=`,
]);

/** For example `  412     1   412 Ss   Sun Jan  3 09:15:02 2027`. */
const ROW_PATTERN = /^\s*(\d+)\s+(\d+)\s+(\d+)\s+(\S+)\s+(\w+ \w+\s+\d+ [\d:]+ \d+)\s*$/;

/** The exit code of `ps` when no process matches. */
const NO_MATCH_EXIT_CODE = 1;

function runPs(args: string[]): Promise<string[]> {
  // The locale and time zone fix the format of `lstart`.
  const options = { env: { LC_ALL: 'C', TZ: 'UTC' }, maxBuffer: Infinity };
  return new Promise((resolve, reject) => {
    execFile('/bin/ps', ['-ww', ...args], options, (error, stdout) => {
      if (error && error.code !== NO_MATCH_EXIT_CODE) reject(error);
      else resolve(stdout.split('\n'));
    });
  });
}

function parseRow(row: string): ProcessInfo | undefined {
  const [, pid, parentPid, processGroupId, state, startDate] = ROW_PATTERN.exec(row) ?? [];
  if (startDate === undefined || state?.startsWith('Z')) return undefined;
  return {
    pid: Number(pid),
    parentPid: Number(parentPid),
    processGroupId: Number(processGroupId),
    startTime: Date.parse(`${startDate} UTC`),
  };
}

async function filterByCommandColumn(
  pids: number[],
  text: string,
  extraArgs: string[],
): Promise<number[]> {
  if (pids.length === 0) return [];
  const rows = await runPs([...extraArgs, '-p', pids.join(','), '-o', 'pid=', '-o', 'command=']);
  return rows.filter(row => row.includes(text)).map(row => Number.parseInt(row, 10));
}

/** The process table of macOS, which has no `/proc`. */
export const psProcessTable: ProcessTable = {
  async listProcesses() {
    const rows = await runPs(['-A', ...COLUMN_ARGS]);
    return rows.flatMap(row => parseRow(row) ?? []);
  },

  async findProcess(pid) {
    const [row = ''] = await runPs(['-p', String(pid), ...COLUMN_ARGS]);
    return parseRow(row);
  },

  // With -E, the command column ends with the environment.
  filterByEnvironment: (pids, entry) => filterByCommandColumn(pids, entry, ['-E']),
  filterByArgument: (pids, argument) => filterByCommandColumn(pids, argument, []),
};
