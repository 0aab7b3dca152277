import { readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { type ProcessInfo, processTable } from '../../host/src/processes/processTable';

/** Waits until a script has written a pid to `path`, and returns that running process. */
export async function waitForPidFile(path: string): Promise<ProcessInfo> {
  await expect.poll(() => readFile(path, 'utf8')).toMatch(/^\d+\n$/);
  const pid = Number(await readFile(path, 'utf8'));
  const info = await processTable.findProcess(pid);
  if (!info) throw new Error(`pid ${pid} from ${path} is not running`);
  return info;
}

/** Returns a shell command that leaves a process in a new session, reparented, with its pid in `pidFileName`. */
export function formatDetachedSleepCommand(pidFileName: string): string {
  const script = `const child = child_process.spawn(process.execPath, ["-e", "setTimeout(() => {}, 300000)"], { detached: true, stdio: "ignore" }); child.unref(); console.log(String(child.pid))`;
  return `pid=$('${process.execPath}' -e '${script}'); echo $pid > ${pidFileName}`;
}
