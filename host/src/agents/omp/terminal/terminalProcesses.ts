import { uptime } from 'node:os';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import {
  type ProcessIdentity,
  type ProcessInfo,
  processTable,
} from '../../../processes/processTable';
import {
  listNamesIfExists,
  readJsonFile,
  readTextIfExists,
  statIfExists,
} from '../../optionalFiles';
import type { OmpDirectories } from '../ompDirectories';
import { hasExitRecord, parseSessionId } from './transcriptFiles';

/** Linux counts a process's start in ticks of 10 ms since the boot. */
const LINUX_TICK_MS = 10;
/** Covers the one-second resolution of `ps` and adjustments of the clock. */
const START_TIME_TOLERANCE_MS = 5000;

const markerSchema = z.object({ pid: z.number(), startedAt: z.number() });

/** A session that a terminal has open. */
export interface TerminalProcess {
  identity: ProcessIdentity;
  agentSessionId: string;
  transcriptPath: string;
  cwd: string;
}

export interface TerminalScan {
  terminals: TerminalProcess[];
  /** Transcripts that a starting process may be about to resume. No other file would then change. */
  unconfirmedTranscriptPaths: string[];
}

interface SessionProcess extends ProcessInfo {
  startedAt: number;
}

interface Breadcrumb {
  terminal: TerminalProcess;
  isCurrent: boolean;
}

function getStartEpochMs({ startTime }: ProcessIdentity): number {
  if (process.platform !== 'linux') return startTime;
  return Date.now() - uptime() * 1000 + startTime * LINUX_TICK_MS;
}

/** A marker outlives a process that was killed, so the start time must match as well as the pid. */
async function readMarker(path: string): Promise<SessionProcess | undefined> {
  const marker = markerSchema.safeParse(await readJsonFile(path)).data;
  const info = marker && (await processTable.findProcess(marker.pid));
  if (!info || Math.abs(getStartEpochMs(info) - marker.startedAt) > START_TIME_TOLERANCE_MS)
    return undefined;
  return { ...info, startedAt: marker.startedAt };
}

/**
 * A breadcrumb is named `term-<pid>_…` after its terminal's first process, which is OMP or an ancestor.
 * A process under one of `ownerPids` is the work of that owner, and not what the terminal shows.
 */
async function findBreadcrumbNames(
  info: ProcessInfo,
  names: string[],
  ownerPids: number[],
): Promise<string[]> {
  const ownNames = names.filter(name => name.startsWith(`term-${info.pid}_`));
  if (ownNames.length > 0 || ownerPids.includes(info.parentPid)) return ownNames;
  const parent = info.parentPid > 1 ? await processTable.findProcess(info.parentPid) : undefined;
  return parent ? findBreadcrumbNames(parent, names, ownerPids) : [];
}

async function isModifiedSince(path: string, epochMs: number): Promise<boolean> {
  return ((await statIfExists(path))?.mtimeMs ?? 0) >= epochMs;
}

async function readBreadcrumb(
  path: string,
  { pid, startTime, startedAt }: SessionProcess,
): Promise<Breadcrumb | undefined> {
  const [cwd, sessionFile] = (await readTextIfExists(path))?.split('\n') ?? [];
  if (!cwd || !sessionFile) return undefined;
  const transcriptPath = resolve(cwd, sessionFile);
  const agentSessionId = parseSessionId(transcriptPath);
  if (!agentSessionId) return undefined;

  // A breadcrumb may be left from the terminal's previous process. Resuming that same session leaves the
  // breadcrumb unchanged, but appends to the transcript.
  const isRecent =
    (await isModifiedSince(path, startedAt)) || (await isModifiedSince(transcriptPath, startedAt));
  const isCurrent = isRecent && !(await hasExitRecord(transcriptPath));
  return {
    terminal: { identity: { pid, startTime }, agentSessionId, transcriptPath, cwd },
    isCurrent,
  };
}

/** Two processes of one terminal share its breadcrumb, and a guess could force quit the wrong one. */
function dropAmbiguousTerminals(terminals: TerminalProcess[]): TerminalProcess[] {
  return terminals.filter(({ agentSessionId, identity }) =>
    terminals.every(
      other => other.agentSessionId !== agentSessionId || other.identity.pid === identity.pid,
    ),
  );
}

/** Finds the sessions that terminals have open from OMP's own records. Other transcripts are not opened. */
export async function scanTerminals({
  processMarkers,
  breadcrumbs,
}: OmpDirectories): Promise<TerminalScan> {
  const markerNames = (await listNamesIfExists(processMarkers)).filter(name =>
    name.endsWith('.ready'),
  );
  const markers = await Promise.all(
    markerNames.map(name => readMarker(join(processMarkers, name))),
  );
  const sessionProcesses = markers.filter(marker => marker !== undefined);
  if (sessionProcesses.length === 0) return { terminals: [], unconfirmedTranscriptPaths: [] };

  const breadcrumbNames = await listNamesIfExists(breadcrumbs);
  const ownerPids = [process.pid, ...sessionProcesses.map(({ pid }) => pid)];
  const breadcrumbLists = await Promise.all(
    sessionProcesses.map(async sessionProcess => {
      const names = await findBreadcrumbNames(sessionProcess, breadcrumbNames, ownerPids);
      return Promise.all(
        names.map(name => readBreadcrumb(join(breadcrumbs, name), sessionProcess)),
      );
    }),
  );
  const allBreadcrumbs = breadcrumbLists.flat().filter(breadcrumb => breadcrumb !== undefined);
  return {
    terminals: dropAmbiguousTerminals(
      allBreadcrumbs.filter(({ isCurrent }) => isCurrent).map(({ terminal }) => terminal),
    ),
    unconfirmedTranscriptPaths: allBreadcrumbs
      .filter(({ isCurrent }) => !isCurrent)
      .map(({ terminal }) => terminal.transcriptPath),
  };
}
