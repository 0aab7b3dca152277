import { MAX_PUSH_PAYLOAD_BYTES, type SessionState, takeUtf8Prefix } from '@porthole/protocol';
import type { SessionAlert, SessionManager } from '@porthole/protocol/sessions';
import type { DaemonLog } from '../server/daemonLog';
import { type ChatPush, PushSender } from './pushSender';
import type { RegistrationStore } from './registrationStore';

const TERMINAL_TURN_DELAY_MS = 60_000;

const DEFAULT_TEXTS: Record<SessionAlert['reason'], string> = {
  needs_input: 'The agent needs your input.',
  finished: 'The agent has finished.',
  failed: 'The agent stopped with an error.',
};

interface PushNotifierDependencies {
  manager: SessionManager;
  registrations: RegistrationStore;
  log: DaemonLog;
}

interface CurrentAlert {
  /** The alert is obsolete once its session leaves this state. */
  sessionState: SessionState;
  abortController: AbortController;
  delayTimer?: NodeJS.Timeout;
}

function createChatPush({ session, reason, text }: SessionAlert): ChatPush {
  return {
    chatId: session.id,
    title: session.title,
    // This bounds the request; the relay makes the exact cut.
    text: takeUtf8Prefix(text, MAX_PUSH_PAYLOAD_BYTES) || DEFAULT_TEXTS[reason],
  };
}

/** Turns the manager's alerts into pushes, whichever clients are connected. Returns the function that stops it. */
export function startPushNotifier({
  manager,
  registrations,
  log,
}: PushNotifierDependencies): () => void {
  const sender = new PushSender(registrations, log);
  const currentAlerts = new Map<string, CurrentAlert>();

  function cancelAlert(sessionId: string): void {
    const alert = currentAlerts.get(sessionId);
    clearTimeout(alert?.delayTimer);
    alert?.abortController.abort();
    currentAlerts.delete(sessionId);
  }

  function scheduleAlert(alert: SessionAlert): void {
    const { id, state } = alert.session;
    cancelAlert(id);
    const currentAlert: CurrentAlert = {
      sessionState: state,
      abortController: new AbortController(),
    };
    currentAlerts.set(id, currentAlert);

    const sendPush = () => {
      sender
        .sendPush(createChatPush(alert), currentAlert.abortController.signal)
        .catch(log.reportError);
    };
    if (alert.isTerminalTurn)
      currentAlert.delayTimer = setTimeout(sendPush, TERMINAL_TURN_DELAY_MS);
    else sendPush();
  }

  const removeAlertListener = manager.addAlertListener(scheduleAlert);
  const removeListener = manager.addListener(({ method, params }) => {
    if (method === 'sessionRemoved') cancelAlert(params.sessionId);
    if (method === 'sessionChanged') {
      const { id, state } = params.session;
      if (state !== currentAlerts.get(id)?.sessionState) cancelAlert(id);
    }
  });

  return () => {
    removeAlertListener();
    removeListener();
    for (const sessionId of currentAlerts.keys()) cancelAlert(sessionId);
  };
}
