import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseJsonLine } from '@porthole/protocol';
import * as z from 'zod';
import { HOST_VERSION, type Installation } from '../installation';
import { isProcessRunning, processTable } from '../processes/processTable';

const daemonRecordSchema = z.object({
  pid: z.number(),
  startTime: z.number(),
  version: z.string(),
  buildId: z.string(),
  /** On macOS such a daemon cannot read the keychain that holds agent logins. */
  isStartedOverSsh: z.boolean(),
});

/** What the command line needs to know about a daemon, whichever protocol version it speaks. */
export type DaemonRecord = z.infer<typeof daemonRecordSchema>;

/** The entry file names its chunks by content hash, so its own hash covers the whole build. */
export function getBuildId({ entryPath }: Installation): string {
  return createHash('sha256')
    .update(`${process.execPath}\0${entryPath}\0`)
    .update(readFileSync(entryPath))
    .digest('hex');
}

export async function writeDaemonRecord(installation: Installation): Promise<void> {
  const ownProcess = await processTable.findProcess(process.pid);
  if (!ownProcess) throw new Error(`pid ${process.pid} is missing from the process table`);
  const record: DaemonRecord = {
    pid: ownProcess.pid,
    startTime: ownProcess.startTime,
    version: HOST_VERSION,
    buildId: getBuildId(installation),
    isStartedOverSsh: process.env.SSH_CONNECTION !== undefined,
  };
  writeFileSync(installation.daemonRecordPath, JSON.stringify(record));
}

/** Returns the record of the last daemon if its process is still running. */
export async function findDaemonRecord({
  daemonRecordPath,
}: Installation): Promise<DaemonRecord | undefined> {
  if (!existsSync(daemonRecordPath)) return undefined;
  const json = readFileSync(daemonRecordPath, 'utf8');
  const record = daemonRecordSchema.safeParse(parseJsonLine(json)).data;
  return record && (await isProcessRunning(record)) ? record : undefined;
}
