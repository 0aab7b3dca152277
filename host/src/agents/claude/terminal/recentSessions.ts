import { basename } from 'node:path';
import { MAX_TITLE_LENGTH } from '@porthole/protocol';
import { type DiscoveredSession, summarizeText } from '@porthole/protocol/sessions';
import { listTranscriptsNewestFirst } from '../../transcriptListing';
import { readTranscript } from '../../transcriptReader';
import { getConfigPath, type HomeContext } from '../claudeFiles';
import { listLiveEntries } from './sessionRegistry';
import { isFromTerminal, parseUserInput, transcriptRecordSchema } from './transcriptRecords';

const MAX_HEAD_BYTES = 1024 * 1024;
/** Bounds the reading when most transcripts come from scripts, which are not listed. */
const MAX_EXAMINED_TRANSCRIPT_COUNT = 500;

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

export async function listRecentSessions(
  context: HomeContext,
  limit: number,
): Promise<DiscoveredSession[]> {
  const liveSessionIds = new Set((await listLiveEntries(context)).map(entry => entry.sessionId));
  const transcripts = await listTranscriptsNewestFirst(getConfigPath(context, 'projects'));
  const sessions: DiscoveredSession[] = [];

  for (const { path, modifiedAt } of transcripts.slice(0, MAX_EXAMINED_TRANSCRIPT_COUNT)) {
    if (sessions.length === limit) break;
    const agentSessionId = basename(path, '.jsonl');
    const prompt = liveSessionIds.has(agentSessionId) ? undefined : await readFirstPrompt(path);
    if (!prompt?.isFromTerminal) continue;
    const title = summarizeText(prompt.text, MAX_TITLE_LENGTH);
    sessions.push({ agentSessionId, title, cwd: prompt.cwd, updatedAt: modifiedAt.toISOString() });
  }
  return sessions;
}
