import type { HookCallback, Query } from '@anthropic-ai/claude-agent-sdk/core';
import type { AgentSession, AgentSessionOptions } from '@porthole/protocol/sessions';
import type { AgentContext } from '../../agentContext';
import { createLostHistoryNotice } from '../../notices';
import { findTranscript } from '../claudeFiles';
import { ConversationTranslator } from '../conversation/conversationTranslator';
import { loadTaskList, TaskList } from '../conversation/taskList';
import type { ModelCatalog } from '../modelCatalog';
import { findModelRow } from '../modelNames';
import { PendingPrompts } from '../permissions/pendingPrompts';
import { parsePermissionMode } from '../permissions/permissionModes';
import { createStartError, startClaudeProcess } from './claudeProcess';
import { parseEffortLevel } from './effortLevels';
import { createRequestCallbacks } from './requestCallbacks';
import { SdkSession } from './sdkSession';

/** Claude Code deletes old transcripts, and refuses to resume a session that has none. */
async function findResumableId(
  context: AgentContext,
  options: AgentSessionOptions,
): Promise<string | undefined> {
  const { cwd, agentSessionId, emitUpdates } = options;
  if (agentSessionId === undefined) return undefined;
  if (await findTranscript(context, cwd, agentSessionId)) return agentSessionId;

  emitUpdates([createLostHistoryNotice('claude')]);
  return undefined;
}

/**
 * Switches to `requestedModel` if it is offered, and returns the name of the model in use. As a start
 * option, any name would be accepted and would then be listed as offered.
 */
async function selectModel(query: Query, requestedModel: string | undefined): Promise<string> {
  const { model: currentId } = await query.getContextUsage({ detail: 'summary' });
  const row = requestedModel && findModelRow(await query.supportedModels(), requestedModel);
  if (!row) return currentId;
  if (row.resolvedModel !== currentId) await query.setModel(row.value);
  return row.value;
}

export async function startSdkSession(
  context: AgentContext,
  catalog: ModelCatalog,
  options: AgentSessionOptions,
): Promise<AgentSession> {
  const { cwd, model, emitUpdates } = options;
  const resumedId = await findResumableId(context, options);
  const taskList = resumedId ? await loadTaskList(context, resumedId) : new TaskList();
  const prompts = new PendingPrompts(emitUpdates);

  // The SDK's messages do not carry the effort level in use; the input of a hook does.
  const reportEffort: HookCallback = async input => {
    emitUpdates([{ type: 'settings', effort: input.effort?.level ?? '' }]);
    return {};
  };

  const claudeProcess = await startClaudeProcess(
    context,
    {
      cwd,
      effort: parseEffortLevel(options.effort),
      resume: resumedId,
      // Without an explicit mode, Claude Code may start in one that approves by itself.
      permissionMode: parsePermissionMode(options.permissionMode),
      systemPrompt: { type: 'preset', preset: 'claude_code' },
      includePartialMessages: true,
      hooks: { Stop: [{ hooks: [reportEffort] }] },
      ...createRequestCallbacks(options, prompts),
    },
    options.signal,
  );

  try {
    const modelRows = await claudeProcess.query.supportedModels();
    // A resumed session also lists its own model, which may be offered to no other.
    if (!resumedId) catalog.storeRows(modelRows);
    const modelName = await selectModel(claudeProcess.query, model);

    const conversation = new ConversationTranslator(cwd, taskList);
    const session = new SdkSession({
      context,
      claudeProcess,
      modelRows,
      conversation,
      prompts,
      emitUpdates,
    });
    session.reportModel(modelName);
    return session;
  } catch (error) {
    await claudeProcess.terminate();
    throw createStartError(claudeProcess, error);
  }
}
