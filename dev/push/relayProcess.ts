import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { bundleRelay } from '../../relay/scripts/bundle.js';

const BUILD_DIRECTORY = join(import.meta.dirname, '../../relay/build');
const LISTENING_PATTERN = /Server listening at (http:[^"]+)"/;

export interface RelayProcess {
  url: string;
  pid: number | undefined;
  /** Everything written to stdout and stderr so far. */
  getOutput(): string;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
}

/** Builds and runs the relay with only `environment`. Rejects with the output if the relay exits instead. */
export async function startRelayProcess(
  environment: Record<string, string>,
): Promise<RelayProcess> {
  const entryPath = join(BUILD_DIRECTORY, `${randomUUID()}.js`);
  await bundleRelay(entryPath);
  const child = spawn(process.execPath, [entryPath], { env: environment });
  const closed = once(child, 'close').finally(() => rm(entryPath));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const listeningUrl = LISTENING_PATTERN.exec(output)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    closed.then(
      () => reject(new Error(`the relay exited with code ${child.exitCode}: ${output}`)),
      reject,
    );
  });

  return {
    url,
    pid: child.pid,
    getOutput: () => output,
    async stop() {
      // The relay takes a second signal as the order to exit at once.
      if (!child.killed) child.kill('SIGTERM');
      await closed;
      return child.exitCode;
    },
  };
}
