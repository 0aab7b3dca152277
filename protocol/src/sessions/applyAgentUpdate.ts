import type { Task } from '../session';
import type { AgentAdapter } from './agentAdapter';
import type { AgentStep, AgentUpdate } from './agentUpdate';
import { countDiffLines } from './diffLineCounts';
import { setTitleFromPrompt, settleDeliveryAttempt } from './queueRules';
import { addPendingRequest, appendAgentRequest, closeRequest } from './requestRules';
import type { SessionTransaction } from './sessionTransaction';
import { describePermissionMode } from './settingRules';
import { getMessageKey, getSourceKey, getStepDetailKey, getStepStatusKey } from './storageKeys';
import { createStepDetail, limitEventText, summarizeText } from './textLimits';
import { appendAgentText, beginTurn, endAgentWork, endTurn } from './turnRules';

const MAX_LABEL_LENGTH = 300;
const MAX_TASK_COUNT = 100;

/** Updates that show that the agent has the prompt, even if `sendPrompt` has not resolved yet. */
const DELIVERY_EVIDENCE_TYPES: AgentUpdate['type'][] = ['agentText', 'step', 'request'];

type UpdateOf<Type extends AgentUpdate['type']> = Extract<AgentUpdate, { type: Type }>;

function applyText(
  transaction: SessionTransaction,
  update: UpdateOf<'agentText' | 'userText' | 'notice'>,
): void {
  const { text, sourceId, createdAt } = update;
  if (sourceId !== undefined) {
    if (transaction.hasKey(getSourceKey(sourceId)) || transaction.hasKey(getMessageKey(sourceId)))
      return;
    transaction.setKey(getSourceKey(sourceId), transaction.session.record.seq + 1);
  }

  if (update.type === 'agentText') {
    appendAgentText(transaction, text || transaction.partialText, createdAt);
  } else if (update.type === 'userText') {
    transaction.appendEvent({ role: 'user', kind: 'text', text: limitEventText(text), createdAt });
    setTitleFromPrompt(transaction, text);
  } else {
    const { severity } = update;
    transaction.appendEvent({
      role: 'system',
      kind: 'text',
      text: limitEventText(text),
      severity,
      createdAt,
    });
  }
}

function applyStep(
  transaction: SessionTransaction,
  step: AgentStep,
  createdAt: string | undefined,
): void {
  const { output, diff, ...fields } = step;
  const hasStoredStatus = (status: AgentStep['status']) =>
    transaction.hasKey(getStepStatusKey(step.stepId, status));
  if (hasStoredStatus('done') || hasStoredStatus('failed')) return;

  const detail = createStepDetail({ output, diff });
  if (detail) transaction.setDetail(getStepDetailKey(step.stepId), detail);
  if (step.status === 'running' && hasStoredStatus('running')) return;

  const event = {
    role: 'tool' as const,
    kind: 'tool_run' as const,
    ...fields,
    ...(diff ? countDiffLines(diff) : {}),
    label: summarizeText(step.label, MAX_LABEL_LENGTH),
    createdAt,
  };
  const seq = transaction.appendEvent(event);
  transaction.setKey(getStepStatusKey(step.stepId, step.status), seq);

  const otherSteps = transaction.session.runningSteps.filter(
    ({ stepId }) => stepId !== step.stepId,
  );
  transaction.updateSession({
    runningSteps: step.status === 'running' ? [...otherSteps, { seq, ...event }] : otherSteps,
  });
}

function applySettings(
  transaction: SessionTransaction,
  { model, modelLabel, effort, permissionMode }: UpdateOf<'settings'>,
  permissionModes: AgentAdapter['permissionModes'],
): void {
  if (model !== undefined && model !== transaction.session.record.model) {
    transaction.updateRecord({ model, modelLabel: undefined });
  }
  if (modelLabel !== undefined) transaction.updateRecord({ modelLabel });
  if (effort !== undefined) transaction.updateRecord({ effort });
  if (permissionMode !== undefined)
    transaction.updateRecord(describePermissionMode(permissionModes, permissionMode));
}

function limitTasks(tasks: Task[]): Task[] | undefined {
  if (tasks.length === 0) return undefined;
  return tasks
    .slice(0, MAX_TASK_COUNT)
    .map(task => ({ ...task, text: summarizeText(task.text, MAX_LABEL_LENGTH) }));
}

export function applyAgentUpdate(
  transaction: SessionTransaction,
  update: AgentUpdate,
  permissionModes: AgentAdapter['permissionModes'],
): void {
  const findPendingRequest = (requestId: string) =>
    transaction.session.pendingRequests.find(request => request.requestId === requestId);

  if (DELIVERY_EVIDENCE_TYPES.includes(update.type))
    settleDeliveryAttempt(transaction, 'delivered');

  switch (update.type) {
    case 'identity':
      return transaction.updateSession({ agentSessionId: update.agentSessionId });
    case 'settings':
      return applySettings(transaction, update, permissionModes);
    case 'turnStarted':
      return beginTurn(transaction, false);
    case 'turnEnded':
      return endTurn(transaction, update.outcome);
    case 'textDelta':
      return transaction.appendDelta(update.text);
    case 'agentText':
    case 'userText':
    case 'notice':
      return applyText(transaction, update);
    case 'step':
      return applyStep(transaction, update.step, update.createdAt);
    case 'request': {
      const { requestId, request, outlivesTurn } = update;
      if (findPendingRequest(requestId)) return;
      const seq = appendAgentRequest(transaction, request);
      return addPendingRequest(transaction, { seq, kind: request.kind, requestId, outlivesTurn });
    }
    case 'requestClosed': {
      const request = findPendingRequest(update.requestId);
      if (request) closeRequest(transaction, request.seq, update.answer);
      return;
    }
    case 'contextUsage':
      return transaction.updateRecord({ contextUsagePercent: Math.round(update.percent) });
    case 'tasks':
      return transaction.updateRecord({ tasks: limitTasks(update.tasks) });
    case 'historyCursor':
      return transaction.updateSession({ historyCursor: update.cursor });
    case 'terminal':
      return transaction.updateRecord({ terminal: update.status });
    case 'closed':
      // Quitting a terminal is the user's own act; any other exit in mid-turn is a failure.
      return endAgentWork(
        transaction,
        transaction.session.record.terminal ? 'interrupted' : 'failed',
      );
  }
}
