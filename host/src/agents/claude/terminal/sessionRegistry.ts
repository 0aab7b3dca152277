import { getErrorMessage } from '@porthole/protocol';
import * as z from 'zod';
import { type ProcessIdentity, processTable } from '../../../processes/processTable';
import type { AgentContext } from '../../agentContext';
import { coalesceRuns } from '../../coalesceRuns';
import { listEntryPaths, readJsonFile } from '../../optionalFiles';
import { watchPath } from '../../watchPath';
import { getConfigPath, type HomeContext } from '../claudeFiles';

const entrySchema = z.object({
  pid: z.number().int().positive(),
  sessionId: z.string().regex(/^[\w-]+$/),
  cwd: z.string(),
  /** `cli` for the terminal interface. */
  entrypoint: z.string().optional(),
  /** Epoch milliseconds, as are the other times. */
  startedAt: z.number(),
  /** On Linux, the start time of the process as `/proc` gives it. */
  procStart: z.string().optional(),
  status: z.string().default('idle'),
  waitingFor: z.string().optional(),
  statusUpdatedAt: z.number().default(0),
  promptedAt: z.number().optional(),
});

/** The file that a running Claude Code keeps up to date in `~/.claude/sessions`. */
export type RegistryEntry = z.infer<typeof entrySchema> & { identity: ProcessIdentity };

export function isTerminalEntry(entry: RegistryEntry): boolean {
  return entry.entrypoint === 'cli';
}

/** True while the terminal shows an approval or a question, rather than a menu that the user opened. */
export function isWaitingForAnswer({ status, waitingFor }: RegistryEntry): boolean {
  return (
    status === 'waiting' && (waitingFor === 'permission prompt' || waitingFor === 'input needed')
  );
}

export function isTurnActive(entry: RegistryEntry): boolean {
  return entry.status === 'busy' || isWaitingForAnswer(entry);
}

/** A killed Claude Code leaves its file behind, and another program can then get its pid. */
async function readLiveEntry(path: string): Promise<RegistryEntry | undefined> {
  const entry = entrySchema.safeParse(await readJsonFile(path)).data;
  const identity = entry && (await processTable.findProcess(entry.pid));
  if (!entry || !identity) return undefined;

  const isWrittenByProcess =
    process.platform === 'linux'
      ? entry.procStart === String(identity.startTime)
      : identity.startTime <= entry.startedAt;
  return isWrittenByProcess ? { ...entry, identity } : undefined;
}

export async function listLiveEntries(context: HomeContext): Promise<RegistryEntry[]> {
  const paths = await listEntryPaths(getConfigPath(context, 'sessions'));
  const entries = await Promise.all(
    paths.filter(path => path.endsWith('.json')).map(readLiveEntry),
  );
  return entries.filter(entry => entry !== undefined);
}

/** True when a terminal, an editor extension or the desktop app has the session open. */
export async function isOpenInOtherInterface(
  context: HomeContext,
  agentSessionId: string,
): Promise<boolean> {
  const entries = await listLiveEntries(context);
  return entries.some(
    ({ sessionId, entrypoint }) => sessionId === agentSessionId && !entrypoint?.startsWith('sdk'),
  );
}

export interface RegistryWatcher {
  /** Reads the registry again although no file has changed. */
  refresh(): void;
  stop(): void;
}

/** Calls `onEntries` now and after each change. Reads do not overlap, so the last call has the newest state. */
export function watchRegistry(
  context: AgentContext,
  onEntries: (entries: RegistryEntry[]) => Promise<void>,
): RegistryWatcher {
  let isStopped = false;

  function logFailure(error: unknown): void {
    context.logMessage(`claude session registry: ${getErrorMessage(error)}`);
  }

  async function readEntries(): Promise<void> {
    const entries = await listLiveEntries(context);
    if (!isStopped) await onEntries(entries);
  }

  const refresh = coalesceRuns(readEntries, logFailure);
  const stopWatching = watchPath(getConfigPath(context, 'sessions'), refresh, logFailure);
  void refresh();
  return {
    refresh,
    stop() {
      isStopped = true;
      stopWatching();
    },
  };
}
