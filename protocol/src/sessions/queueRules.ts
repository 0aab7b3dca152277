import type { MessageStatusEvent } from '../events';
import { assertWithinLimit, MAX_QUEUED_MESSAGE_COUNT, QUEUE_LIMIT_NAME } from '../limits';
import type { MethodParams } from '../methods';
import type { QueuedMessage, StoredSession } from './sessionStore';
import {
  hasDeliverableMessage,
  isTurnRunning,
  type SessionTransaction,
} from './sessionTransaction';
import { getMessageKey } from './storageKeys';
import { summarizeText } from './textLimits';

const MAX_PROMPT_TITLE_LENGTH = 60;

type Message = Omit<MethodParams<'sendMessage'>, 'sessionId'>;

export function appendMessageStatus(
  transaction: SessionTransaction,
  fields: Pick<MessageStatusEvent, 'messageId' | 'status' | 'isPaused' | 'message'>,
): void {
  transaction.appendEvent({ role: 'system', kind: 'message_status', ...fields });
}

export function setTitleFromPrompt(transaction: SessionTransaction, prompt: string): void {
  const title = summarizeText(prompt, MAX_PROMPT_TITLE_LENGTH);
  if (transaction.session.hasTitle || title === '') return;
  transaction.updateRecord({ title });
  transaction.updateSession({ hasTitle: true });
}

export function appendUserMessage(
  transaction: SessionTransaction,
  { messageId, text, attachments }: Message,
): number {
  const seq = transaction.appendEvent({ role: 'user', kind: 'text', text, messageId, attachments });
  transaction.setKey(getMessageKey(messageId), seq);
  return seq;
}

/** Stores `message` and adds it to the queue. It shows as queued only when other work is ahead of it. */
export function enqueueMessage(transaction: SessionTransaction, message: Message): number {
  const { messageId, text } = message;
  const { queue } = transaction.session;
  assertWithinLimit(QUEUE_LIMIT_NAME, queue.length + 1, MAX_QUEUED_MESSAGE_COUNT);

  const mustWait = isTurnRunning(transaction.session) || hasDeliverableMessage(transaction.session);
  const seq = appendUserMessage(transaction, message);
  setTitleFromPrompt(transaction, text);
  transaction.updateSession({ queue: [...queue, { messageId, seq, isPaused: false }] });
  if (mustWait) appendMessageStatus(transaction, { messageId, status: 'queued' });
  return seq;
}

export function removeQueuedMessage(transaction: SessionTransaction, messageId: string): void {
  transaction.updateSession({
    queue: transaction.session.queue.filter(message => message.messageId !== messageId),
  });
}

export function setQueuePaused(transaction: SessionTransaction, isPaused: boolean): void {
  const { queue } = transaction.session;
  const changedMessages = queue.filter(message => message.isPaused !== isPaused);
  if (changedMessages.length === 0) return;

  transaction.updateSession({ queue: queue.map(message => ({ ...message, isPaused })) });
  for (const { messageId } of changedMessages) {
    appendMessageStatus(transaction, { messageId, status: 'queued', isPaused });
  }
}

/** Returns the message that may be delivered to the agent now, if there is one. */
export function findNextMessage(session: StoredSession): QueuedMessage | undefined {
  if (isTurnRunning(session) || session.attemptedMessageId !== undefined) return undefined;
  return session.queue.find(message => !message.isPaused);
}

/** Closes the recorded delivery attempt, if there is one. */
export function settleDeliveryAttempt(
  transaction: SessionTransaction,
  status: 'delivered' | 'unconfirmed',
): void {
  const messageId = transaction.session.attemptedMessageId;
  if (messageId === undefined) return;
  transaction.updateSession({ attemptedMessageId: undefined });

  // After a wait in the queue, the message's own event can be older than a client's first page.
  const message = transaction.findStoredMessage(messageId);
  const isPreviousEvent = message?.seq === transaction.session.record.seq;
  appendMessageStatus(transaction, {
    messageId,
    status,
    message: isPreviousEvent ? undefined : message,
  });
}
