import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { uptime } from 'node:os';
import { join } from 'node:path';
import { parseJsonLine } from '@porthole/protocol';
import * as z from 'zod';
import { type ProcessTree, terminateProcessTree } from './processTree';

const processRecordSchema = z.object({
  pid: z.number(),
  startTime: z.number(),
  environmentEntry: z.string().optional(),
  sharedProcessArgument: z.string().optional(),
});

function getRecordDirectory(stateDirectory: string): string {
  return join(stateDirectory, 'processes');
}

function getRecordPath(stateDirectory: string, tree: ProcessTree): string {
  return join(getRecordDirectory(stateDirectory), `${tree.pid}-${tree.startTime}.json`);
}

/** Writes synchronously, which keeps short the time in which a crash would lose the process. */
export async function writeProcessRecord(stateDirectory: string, tree: ProcessTree): Promise<void> {
  mkdirSync(getRecordDirectory(stateDirectory), { recursive: true });
  writeFileSync(getRecordPath(stateDirectory, tree), JSON.stringify(tree));
}

export async function removeProcessRecord(
  stateDirectory: string,
  tree: ProcessTree,
): Promise<void> {
  await rm(getRecordPath(stateDirectory, tree), { force: true });
}

async function terminateRecordedProcess(recordPath: string): Promise<void> {
  const { mtimeMs } = statSync(recordPath);
  const text = readFileSync(recordPath, 'utf8');
  const tree = processRecordSchema.safeParse(parseJsonLine(text)).data;
  // Linux counts start times from the boot, so a record of an earlier boot could match any process.
  const isFromCurrentBoot = mtimeMs > Date.now() - uptime() * 1000;
  if (tree && isFromCurrentBoot) await terminateProcessTree(tree);
  await rm(recordPath, { force: true });
}

/** Ends every recorded process tree. Only the daemon that holds the lock may call it. */
export async function terminateRecordedProcesses(stateDirectory: string): Promise<void> {
  const directory = getRecordDirectory(stateDirectory);
  if (!existsSync(directory)) return;
  const names = readdirSync(directory);
  const results = await Promise.allSettled(
    names.map(name => terminateRecordedProcess(join(directory, name))),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) throw failure.reason;
}
