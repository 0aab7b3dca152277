import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { promisify } from 'node:util';

export interface LongCommand {
  command: string;
  isRunning(): Promise<boolean>;
}

/** Returns a command that sleeps in a child shell. A random duration tells its process from any other. */
export function createLongCommand(): LongCommand {
  const sleepCommand = `sleep 1000.${randomInt(1e9)}`;
  return {
    command: `sh -c '${sleepCommand}; echo ended'`,
    async isRunning() {
      const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'args='], {
        maxBuffer: Infinity,
      });
      return stdout.split('\n').includes(sleepCommand);
    },
  };
}
