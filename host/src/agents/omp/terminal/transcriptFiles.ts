import { basename } from 'node:path';
import type { DiscoveredSession } from '@porthole/protocol/sessions';
import * as z from 'zod';
import { listTranscriptPaths, listTranscriptsNewestFirst } from '../../transcriptListing';
import { readTranscript } from '../../transcriptReader';
import { getContentText, isTypedByUser, ompMessageSchema } from '../conversation/ompMessages';

/** A transcript is named `<time>_<session id>.jsonl`. */
const FILE_NAME_PATTERN = /^[^_]+_(.+)\.jsonl$/;
/** The first prompt follows the header and one copy of the system prompt. */
const MAX_SUMMARY_BYTES = 512 * 1024;
const MAX_EXIT_RECORD_BYTES = 4096;

const exitRecordSchema = z.object({ customType: z.literal('session_exit') });

const summaryRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('title'), title: z.string() }),
  z.object({ type: z.literal('session'), cwd: z.string(), title: z.string().optional() }),
  z.object({ type: z.literal('message'), message: ompMessageSchema }),
]);

export function parseSessionId(transcriptPath: string): string | undefined {
  return FILE_NAME_PATTERN.exec(basename(transcriptPath))?.[1];
}

export async function findTranscriptPath(
  sessionsDirectory: string,
  agentSessionId: string,
): Promise<string | undefined> {
  const paths = await listTranscriptPaths(sessionsDirectory);
  return paths.find(path => parseSessionId(path) === agentSessionId);
}

/** True when the last process that had the session open has recorded its exit. */
export async function hasExitRecord(path: string): Promise<boolean> {
  let lastRecord: unknown;
  for await (const { records } of readTranscript(path, { maxTailBytes: MAX_EXIT_RECORD_BYTES })) {
    lastRecord = records.at(-1);
  }
  return exitRecordSchema.safeParse(lastRecord).success;
}

function getRecordTitle(record: z.infer<typeof summaryRecordSchema>): string {
  if (record.type !== 'message') return record.title ?? '';
  return isTypedByUser(record.message) ? getContentText(record.message.content) : '';
}

/** Reads only the start of the transcript. The title is OMP's own, or else the first prompt. */
export async function readTranscriptSummary(
  path: string,
): Promise<{ cwd?: string; title: string }> {
  const summary: { cwd?: string; title: string } = { title: '' };
  for await (const { records, endOffset } of readTranscript(path)) {
    for (const value of records) {
      const record = summaryRecordSchema.safeParse(value).data;
      if (!record) continue;
      if (record.type === 'session') summary.cwd = record.cwd;
      summary.title ||= getRecordTitle(record);
      if (summary.cwd && summary.title) return summary;
    }
    if (endOffset > MAX_SUMMARY_BYTES) break;
  }
  return summary;
}

/** Lists the newest sessions that have a prompt, and opens only as many transcripts as that takes. */
export async function listRecentTranscripts(
  sessionsDirectory: string,
  limit: number,
  excludedSessionIds: string[],
): Promise<DiscoveredSession[]> {
  const sessions: DiscoveredSession[] = [];
  for (const { path, modifiedAt } of await listTranscriptsNewestFirst(sessionsDirectory)) {
    if (sessions.length >= limit) break;
    const agentSessionId = parseSessionId(path);
    if (agentSessionId === undefined || excludedSessionIds.includes(agentSessionId)) continue;
    const { cwd, title } = await readTranscriptSummary(path);
    if (cwd && title)
      sessions.push({ agentSessionId, cwd, title, updatedAt: modifiedAt.toISOString() });
  }
  return sessions;
}
