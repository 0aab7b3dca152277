import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { promisify } from 'node:util';

export interface LongCommand {
  command: string;
  isRunning(): Promise<boolean>;
}

/** Returns a command that sleeps in a child shell. A random duration tells its process from any other. */
export function createLongCommand(): LongCommand {
  // With absolute paths, because OMP runs a bare `sh` and `sleep` inside its own process.
  const sleepCommand = `/bin/sleep 1000.${randomInt(1e9)}`;
  return {
    command: `/bin/sh -c '${sleepCommand}; echo ended'`,
    async isRunning() {
      const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'args='], {
        maxBuffer: Infinity,
      });
      return stdout.split('\n').includes(sleepCommand);
    },
  };
}
