import type { ExistingSessionOptions } from '@porthole/protocol/sessions';
import { createOmittedHistoryNotice } from '../../notices';
import { statIfExists } from '../../optionalFiles';
import { readTranscript } from '../../transcriptReader';
import { findTranscript, type HomeContext } from '../claudeFiles';
import { loadTaskList } from '../conversation/taskList';
import { MAX_HISTORY_BYTES, TranscriptTranslator } from './transcriptTranslator';

/**
 * Tells the user when a chat starts without the beginning of its transcript. Only a terminal session's
 * first read counts, because the SDK's turns reach the chat without advancing `historyCursor`.
 */
export async function reportOmittedHistory(
  path: string,
  { origin, historyCursor, emitUpdates }: ExistingSessionOptions,
): Promise<void> {
  if (origin !== 'terminal' || historyCursor !== undefined) return;
  const byteCount = (await statIfExists(path))?.size ?? 0;
  if (byteCount > MAX_HISTORY_BYTES) emitUpdates([createOmittedHistoryNotice(0)]);
}

export async function readHistory(
  context: HomeContext,
  options: ExistingSessionOptions,
): Promise<void> {
  const path = await findTranscript(context, options.cwd, options.agentSessionId);
  if (!path) return;
  await reportOmittedHistory(path, options);
  const taskList = await loadTaskList(context, options.agentSessionId);
  const translator = new TranscriptTranslator(options, taskList);
  for await (const batch of readTranscript(path, translator.getUnreadRange())) {
    options.emitUpdates(translator.translateBatch(batch));
  }
}
