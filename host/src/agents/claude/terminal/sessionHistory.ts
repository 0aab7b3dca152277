import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { MAX_TITLE_LENGTH } from '@porthole/protocol';
import {
  type DiscoveredSession,
  type EmitUpdates,
  summarizeText,
} from '@porthole/protocol/sessions';
import { readTranscript } from '../../transcriptReader';
import { findTranscript, getConfigPath, type HomeContext, listEntryPaths } from '../claudeFiles';
import { loadTaskList } from '../conversation/taskList';
import { listLiveEntries } from './sessionRegistry';
import { isFromTerminal, parseUserInput, transcriptRecordSchema } from './transcriptRecords';
import { type TranscriptOptions, TranscriptTranslator } from './transcriptTranslator';

const MAX_HEAD_BYTES = 1024 * 1024;
/** Bounds the reading when most transcripts come from scripts, which are not listed. */
const MAX_EXAMINED_TRANSCRIPT_COUNT = 500;

export async function readHistory(
  context: HomeContext,
  options: TranscriptOptions & { emitUpdates: EmitUpdates },
): Promise<void> {
  const path = await findTranscript(context, options.cwd, options.agentSessionId);
  if (!path) return;
  const translator = new TranscriptTranslator(
    options,
    await loadTaskList(context, options.agentSessionId),
  );
  for await (const batch of readTranscript(path, translator.getUnreadRange())) {
    options.emitUpdates(translator.translateBatch(batch));
  }
}

interface FirstPrompt {
  text: string;
  cwd: string;
  isFromTerminal: boolean;
}

/** Reads only the start of the transcript. */
export async function readFirstPrompt(path: string): Promise<FirstPrompt | undefined> {
  for await (const { records, endOffset } of readTranscript(path)) {
    for (const value of records) {
      const record = transcriptRecordSchema.safeParse(value).data;
      if (record?.type !== 'user' || record.cwd === undefined) continue;
      const input = parseUserInput(record);
      if (input?.type !== 'prompt') continue;
      return { text: input.text, cwd: record.cwd, isFromTerminal: isFromTerminal(record) };
    }
    if (endOffset > MAX_HEAD_BYTES) break;
  }
  return undefined;
}

async function listTranscriptsNewestFirst(context: HomeContext) {
  const projectDirectories = await listEntryPaths(getConfigPath(context, 'projects'));
  const paths = (await Promise.all(projectDirectories.map(listEntryPaths))).flat();
  // Claude Code can delete an old transcript between the listing and its `stat`.
  const results = await Promise.allSettled(
    paths
      .filter(path => path.endsWith('.jsonl'))
      .map(async path => ({ path, mtime: (await stat(path)).mtime })),
  );
  return results
    .flatMap(result => (result.status === 'fulfilled' ? [result.value] : []))
    .sort((first, second) => second.mtime.getTime() - first.mtime.getTime());
}

export async function listRecentSessions(
  context: HomeContext,
  limit: number,
): Promise<DiscoveredSession[]> {
  const liveSessionIds = new Set((await listLiveEntries(context)).map(entry => entry.sessionId));
  const transcripts = await listTranscriptsNewestFirst(context);
  const sessions: DiscoveredSession[] = [];

  for (const { path, mtime } of transcripts.slice(0, MAX_EXAMINED_TRANSCRIPT_COUNT)) {
    if (sessions.length === limit) break;
    const agentSessionId = basename(path, '.jsonl');
    const prompt = liveSessionIds.has(agentSessionId) ? undefined : await readFirstPrompt(path);
    if (!prompt?.isFromTerminal) continue;
    const title = summarizeText(prompt.text, MAX_TITLE_LENGTH);
    sessions.push({ agentSessionId, title, cwd: prompt.cwd, updatedAt: mtime.toISOString() });
  }
  return sessions;
}
