import { AGENT_DESCRIPTORS } from '@porthole/protocol';
import type { AgentUpdate } from '@porthole/protocol/sessions';
import { COMPACTED_NOTICE } from '../notices';
import type { ThreadItem, Turn, TurnError } from './threadTypes';
import { translateToolItem } from './toolSteps';
import { getDisplayText, isAnswerMessage } from './userMessages';

const REMEDIES: Record<string, string> = {
  contextWindowExceeded: 'Send /compact to free up context.',
  modelNotFound: 'Send /model to choose another model.',
  unauthorized: `Sign in again on the computer with “${AGENT_DESCRIPTORS.codex.signInCommand}”.`,
};

/** Translates one item without regard to the items around it. An unknown type gives nothing. */
export function translateItem(item: ThreadItem, cwd: string, isCompleted: boolean): AgentUpdate[] {
  const createdAt = item.startedAtMs ? new Date(item.startedAtMs).toISOString() : undefined;
  const steps = translateToolItem(item, cwd, isCompleted);
  if (steps.length > 0) return steps.map(step => ({ type: 'step', step, createdAt }));
  if (!isCompleted) return [];

  const sourceId = item.id;
  switch (item.type) {
    case 'userMessage':
      if (isAnswerMessage(item)) return [];
      return [
        {
          type: 'userText',
          text: getDisplayText(item),
          sourceId: item.clientId ?? sourceId,
          createdAt,
        },
      ];
    case 'agentMessage':
    case 'plan':
      return [{ type: 'agentText', text: item.text, sourceId, createdAt }];
    case 'exitedReviewMode':
      return [{ type: 'agentText', text: item.review, sourceId, createdAt }];
    case 'contextCompaction':
      return [{ ...COMPACTED_NOTICE, sourceId, createdAt }];
    default:
      return [];
  }
}

function formatTurnError({ message, additionalDetails, codexErrorInfo }: TurnError): string {
  const remedy = typeof codexErrorInfo === 'string' ? REMEDIES[codexErrorInfo] : undefined;
  return [message, additionalDetails, remedy].filter(Boolean).join('\n');
}

/** Codex can retry for a long time, so the first retry of a turn says why nothing is happening. */
export function translateRetry(
  turnId: string,
  { message, additionalDetails }: TurnError,
): AgentUpdate {
  const text = `Codex is trying again: ${additionalDetails ?? message}`;
  return { type: 'notice', severity: 'info', text, sourceId: `${turnId}:retry` };
}

export function translateTurnEnd(turn: Turn): AgentUpdate[] {
  const updates: AgentUpdate[] = [];
  if (turn.status === 'failed' && turn.error) {
    updates.push({
      type: 'notice',
      severity: 'error',
      text: formatTurnError(turn.error),
      sourceId: `${turn.id}:error`,
    });
  }
  const outcome =
    turn.status === 'completed' || turn.status === 'failed' ? turn.status : 'interrupted';
  return [...updates, { type: 'turnEnded', outcome }, { type: 'historyCursor', cursor: turn.id }];
}

export function translateEndedTurn(turn: Turn, cwd: string): AgentUpdate[] {
  const updates = turn.items.flatMap(item => translateItem(item, cwd, true));
  // A turn without an end time was lost in a crash, or still runs in a process outside the daemon.
  return turn.completedAt === null ? updates : [...updates, ...translateTurnEnd(turn)];
}
