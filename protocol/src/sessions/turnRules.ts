import type { TurnOutcome } from '../session';
import { setQueuePaused, settleDeliveryAttempt } from './queueRules';
import { cancelRequests } from './requestRules';
import { isTurnRunning, type SessionTransaction } from './sessionTransaction';
import { splitEventText } from './textLimits';

/** Stores a block of agent text in place of the partial text. */
export function appendAgentText(
  transaction: SessionTransaction,
  text: string,
  createdAt?: string,
): void {
  transaction.partialText = '';
  splitEventText(text).forEach((part, index) => {
    const isContinuation = index > 0 || undefined;
    transaction.appendEvent({ role: 'agent', kind: 'text', text: part, isContinuation, createdAt });
  });
}

export function beginTurn(transaction: SessionTransaction, isTurnFromClient: boolean): void {
  if (isTurnRunning(transaction.session)) return;
  transaction.updateSession({ hasUnreadTurn: false, isTurnFromClient });
  transaction.updateRecord({ turnStartedAt: new Date().toISOString(), lastTurnOutcome: undefined });

  const isTaskListDone = transaction.session.record.tasks?.every(
    task => task.status === 'completed',
  );
  if (isTaskListDone) transaction.updateRecord({ tasks: undefined });
}

export function failRunningSteps(transaction: SessionTransaction): void {
  const { runningSteps } = transaction.session;
  if (runningSteps.length === 0) return;
  transaction.updateSession({ runningSteps: [] });
  for (const { seq, createdAt, ...step } of runningSteps) {
    transaction.appendEvent({ ...step, status: 'failed' });
  }
}

/** Pauses the messages queued so far. A later one is delivered when the running turn has ended. */
export function requestStop(transaction: SessionTransaction): void {
  setQueuePaused(transaction, true);
  if (isTurnRunning(transaction.session)) transaction.updateSession({ isStopRequested: true });
}

function recordOutcome(transaction: SessionTransaction, outcome: TurnOutcome): void {
  // The user decides whether follow-ups still apply after an outcome that they did not expect.
  const isExpected =
    outcome === 'completed' || (outcome === 'interrupted' && transaction.session.isStopRequested);
  if (!isExpected) setQueuePaused(transaction, true);
  transaction.updateSession({ hasUnreadTurn: true, isStopRequested: undefined });
  transaction.updateRecord({ turnStartedAt: undefined, lastTurnOutcome: outcome });
}

export function endTurn(transaction: SessionTransaction, outcome: TurnOutcome): void {
  if (!isTurnRunning(transaction.session)) return;
  appendAgentText(transaction, transaction.partialText);
  cancelRequests(transaction, request => request.kind !== 'picker' && !request.outlivesTurn);
  failRunningSteps(transaction);
  recordOutcome(transaction, outcome);
}

/** Shows `message` as an error and marks the session failed, whether or not a turn had begun. */
export function failTurn(transaction: SessionTransaction, message: string): void {
  endTurn(transaction, 'failed');
  transaction.appendNotice('error', message);
  recordOutcome(transaction, 'failed');
}

/** Closes everything that needed the agent, which is gone. */
export function endAgentWork(transaction: SessionTransaction, outcome: TurnOutcome): void {
  settleDeliveryAttempt(transaction, 'unconfirmed');
  // A message sent after Stop is paused too, because it must not relaunch the agent.
  transaction.updateSession({ isStopRequested: undefined });
  endTurn(transaction, outcome);
  cancelRequests(transaction, request => request.kind !== 'picker');
  failRunningSteps(transaction);
  transaction.updateRecord({ terminal: undefined });
}
