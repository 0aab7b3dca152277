import type { TurnOutcome } from '../session';
import type { AgentUpdate } from './agentUpdate';
import { cancelRequests } from './requestRules';
import { isTurnRunning, type SessionTransaction } from './sessionTransaction';
import { endAgentWork, endTurn, failRunningSteps } from './turnRules';

/** What an adapter reported as still open while it joined a session. */
export class ReportedWork {
  readonly requestIds = new Set<string>();
  hasTurn = false;
  hasTerminal = false;

  recordUpdates(updates: AgentUpdate[]): void {
    for (const update of updates) {
      if (update.type === 'request') this.requestIds.add(update.requestId);
      if (update.type === 'turnStarted') this.hasTurn = true;
      if (update.type === 'terminal') this.hasTerminal = update.status !== undefined;
    }
  }
}

function closeLostWork(transaction: SessionTransaction): void {
  const hasLostOwnTurn = isTurnRunning(transaction.session) && !transaction.session.record.terminal;
  endAgentWork(transaction, hasLostOwnTurn ? 'failed' : 'interrupted');
  if (hasLostOwnTurn) {
    transaction.appendNotice(
      'error',
      'The session manager restarted, which stopped this turn. Send a message to continue.',
    );
  }
}

/** Closes the stored work that the agent no longer has. Without `reportedWork`, no agent is live. */
export function reconcileSession(
  transaction: SessionTransaction,
  reportedWork: ReportedWork | undefined,
  endedTurnOutcome: TurnOutcome,
): void {
  if (!reportedWork) return closeLostWork(transaction);

  cancelRequests(
    transaction,
    ({ requestId }) => requestId !== undefined && !reportedWork.requestIds.has(requestId),
  );
  if (!reportedWork.hasTerminal) transaction.updateRecord({ terminal: undefined });
  if (!reportedWork.hasTurn) endTurn(transaction, endedTurnOutcome);
  if (!isTurnRunning(transaction.session)) failRunningSteps(transaction);
}
