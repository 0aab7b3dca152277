import type { SessionEvent } from '../events';
import type { Session } from '../session';
import type { SessionChange, StoredSession } from './sessionStore';

/** A change that the user may want a notification for. */
export interface SessionAlert {
  session: Session;
  reason: 'needs_input' | 'finished' | 'failed';
  /** The request, the reply or the error, in plain words. */
  text: string;
  /** True when a terminal has the session open and the turn was started there. */
  isTerminalTurn: boolean;
}

function isAgentRequest(event: SessionEvent): boolean {
  return event.kind === 'approval' || event.kind === 'question';
}

export function getAlertReason(
  previous: StoredSession,
  { session, events }: SessionChange,
): SessionAlert['reason'] | undefined {
  const { state, lastTurnOutcome } = session.record;
  if (state === 'needs_input') return events.some(isAgentRequest) ? 'needs_input' : undefined;

  const wasActive = previous.record.state === 'working' || previous.record.state === 'needs_input';
  const hasTurnEnded = wasActive && state === 'finished' && !previous.hasUnreadTurn;
  if (!hasTurnEnded || lastTurnOutcome === 'interrupted') return undefined;
  return lastTurnOutcome === 'failed' ? 'failed' : 'finished';
}
