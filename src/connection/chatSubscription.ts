import type { HostClient, HostNotification, SessionEvent } from '@porthole/protocol';
import { appendEvent, applySubscription, type EventLog, getLastSeq } from '../chat/eventLog';

interface ChatSubscriptionOptions {
  client: HostClient;
  sessionId: string;
  getLog(): EventLog;
  /** `newEvents` are those that the host has just sent. */
  onLogChange(log: EventLog, newEvents: SessionEvent[]): void;
  onPartialTextChange(text: string): void;
  onError(error: unknown): void;
  /** An event did not follow the last one held. The owner subscribes again. */
  onGap(): void;
}

/** Follows one session on one link, applying each event and delta once. Returns the function that stops. */
export function subscribeToChat(options: ChatSubscriptionOptions): () => void {
  const { client, sessionId, getLog, onLogChange } = options;
  /** Holds notifications until the subscription's result, which they may precede or repeat. */
  let earlyNotifications: HostNotification[] | undefined = [];
  let partialText = '';
  let deltaIndex = 0;
  let isStopped = false;

  function setPartialText(text: string): void {
    partialText = text;
    options.onPartialTextChange(text);
  }

  function receiveEvent(event: SessionEvent): void {
    const lastSeq = getLastSeq(getLog().events);
    if (event.seq <= lastSeq) return;
    if (event.seq > lastSeq + 1) return options.onGap();
    onLogChange(appendEvent(getLog(), event), [event]);
    if (event.kind === 'text' && event.role === 'agent') setPartialText('');
  }

  function receiveNotification(notification: HostNotification): void {
    const { method, params } = notification;
    if (isStopped || method === 'sessionChanged' || params.sessionId !== sessionId) return;
    if (earlyNotifications) {
      earlyNotifications.push(notification);
    } else if (method === 'eventAppended') {
      receiveEvent(params.event);
    } else if (method === 'textDelta' && params.deltaIndex > deltaIndex) {
      deltaIndex = params.deltaIndex;
      setPartialText(partialText + params.text);
    }
  }

  const removeListener = client.addNotificationListener(receiveNotification);
  client.subscribeSession({ sessionId, afterSeq: getLastSeq(getLog().events) }).then(
    result => {
      if (isStopped) return;
      const notifications = earlyNotifications ?? [];
      earlyNotifications = undefined;
      deltaIndex = result.deltaIndex;
      onLogChange(applySubscription(getLog(), result), result.events);
      setPartialText(result.partialText);
      notifications.forEach(receiveNotification);
    },
    (error: unknown) => {
      removeListener();
      if (!isStopped) options.onError(error);
    },
  );

  return () => {
    isStopped = true;
    removeListener();
  };
}
