import type { AnswerEvent, SessionEvent } from '@porthole/protocol';
import { expect } from 'vitest';

export interface SentMessage {
  deviceIndex: number;
  messageId: string;
  /** The reply or the approved command with which the agent shows that it got the message. */
  marker?: string;
}

/** What the devices did in one chat. */
export interface ChatRecord {
  sessionId: string;
  sentMessages: SentMessage[];
  acknowledgedAnswers: { requestSeq: number; choiceNumber: number }[];
}

function listAnswers(events: SessionEvent[]): AnswerEvent[] {
  return events.filter(event => event.kind === 'answer');
}

function findFinalStatus(events: SessionEvent[], messageId: string): string | undefined {
  return events
    .filter(event => event.kind === 'message_status')
    .findLast(event => event.messageId === messageId)?.status;
}

function countMarkers(events: SessionEvent[], marker: string): number {
  return events.filter(
    event =>
      (event.kind === 'text' && event.role === 'agent' && event.text === marker) ||
      (event.kind === 'approval' && event.approvalDetail === marker),
  ).length;
}

function expectMessagesStoredOnceInOrder(events: SessionEvent[], sentMessages: SentMessage[]) {
  const storedIds = events.flatMap(event =>
    event.kind === 'text' && event.role === 'user' ? [event.messageId] : [],
  );
  expect(storedIds).toHaveLength(sentMessages.length);
  for (const deviceIndex of new Set(sentMessages.map(message => message.deviceIndex))) {
    const sentIds = sentMessages
      .filter(message => message.deviceIndex === deviceIndex)
      .map(message => message.messageId);
    expect(storedIds.filter(id => id && sentIds.includes(id))).toEqual(sentIds);
  }
}

/** A message may lack its reply only when the chat says that a restart stopped a turn. */
function expectMessagesDeliveredOnce(events: SessionEvent[], sentMessages: SentMessage[]) {
  for (const { messageId } of sentMessages) {
    expect(findFinalStatus(events, messageId)).toBeOneOf(['delivered', 'unconfirmed']);
  }
  const markers = sentMessages.flatMap(({ marker }) => marker ?? []);
  expect(markers.filter(marker => countMarkers(events, marker) > 1)).toEqual([]);

  const errorTexts = events.flatMap(event =>
    event.kind === 'text' && event.severity === 'error' ? [event.text] : [],
  );
  expect(errorTexts.filter(text => !text.startsWith('The session manager restarted'))).toEqual([]);
  const missingMarkers = markers.filter(marker => countMarkers(events, marker) === 0);
  expect(missingMarkers.length).toBeLessThanOrEqual(errorTexts.length);
}

function expectRequestsClosedOnce(events: SessionEvent[], { acknowledgedAnswers }: ChatRecord) {
  const requestSeqs = events.filter(event => event.kind === 'approval').map(event => event.seq);
  const answers = listAnswers(events);
  expect(answers.map(answer => answer.requestSeq)).toEqual(requestSeqs);

  const acknowledgedSeqs = acknowledgedAnswers.map(answer => answer.requestSeq);
  expect(acknowledgedSeqs).toEqual([...new Set(acknowledgedSeqs)]);
  for (const { requestSeq, choiceNumber } of acknowledgedAnswers) {
    expect(answers.find(answer => answer.requestSeq === requestSeq)).toMatchObject({
      selectedChoiceNumbers: [choiceNumber],
    });
  }
}

/** Checks the host's log of a chat whose queue is empty and whose last turn has ended. */
export function expectCompleteLog(events: SessionEvent[], chat: ChatRecord): void {
  expect(events.map(event => event.seq)).toEqual(events.map((_event, index) => index + 1));
  expectMessagesStoredOnceInOrder(events, chat.sentMessages);
  expectMessagesDeliveredOnce(events, chat.sentMessages);
  expectRequestsClosedOnce(events, chat);
}
