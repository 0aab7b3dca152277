import { expect, test } from 'vitest';
import { MAX_EVENT_TEXT_BYTES } from '../limits';
import type { AgentRequest } from './agentUpdate';
import { APPROVAL, startTestHost } from './testing/testHost';

const QUESTION: AgentRequest = { kind: 'question', text: 'Which?', choices: APPROVAL.choices };

test('passes the answer to the agent', async () => {
  const chat = await startTestHost().createChatWithRequest();

  await chat.answerRequest(chat.requestSeq, [2], { text: 'Use yarn' });

  expect(chat.agent.answers).toEqual([
    { requestId: 'request-1', selectedChoiceNumbers: [2], text: 'Use yarn' },
  ]);
});

test('accepts only one of two simultaneous answers', async () => {
  const chat = await startTestHost().createChatWithRequest();

  const results = await Promise.allSettled([
    chat.answerRequest(chat.requestSeq, [1]),
    chat.answerRequest(chat.requestSeq, [2]),
  ]);

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'request_not_pending' } },
  ]);
  expect(chat.agent.answers).toHaveLength(1);
});

test('an answer to an old request leaves the new one pending', async () => {
  const chat = await startTestHost().createChatWithRequest();
  await chat.answerRequest(chat.requestSeq, [1]);
  chat.agent.emit({ type: 'request', requestId: 'request-2', request: APPROVAL });

  await expect(chat.answerRequest(chat.requestSeq, [1])).rejects.toMatchObject({
    code: 'request_not_pending',
  });
  expect(chat.getSession().state).toBe('needs_input');
});

test('a message never answers a request', async () => {
  const chat = await startTestHost().createChatWithRequest();

  await chat.sendMessage('1');

  expect(chat.agent.answers).toEqual([]);
  expect(chat.getSession().state).toBe('needs_input');
});

test.each([
  { name: 'an unknown choice', request: APPROVAL, numbers: [3] },
  { name: 'two choices for an approval', request: APPROVAL, numbers: [1, 2] },
  { name: 'text alone for an approval', request: APPROVAL, numbers: [], text: 'yes' },
  { name: 'two choices for a single-select question', request: QUESTION, numbers: [1, 2] },
  { name: 'text for a question that allows none', request: QUESTION, numbers: [], text: 'other' },
])('refuses $name', async ({ request, numbers, text }) => {
  const chat = await startTestHost().createChatWithRequest(request);

  await expect(chat.answerRequest(chat.requestSeq, numbers, { text })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('refuses to answer a request that only the terminal can', async () => {
  const chat = await startTestHost().createChatWithRequest({ ...QUESTION, isTerminalOnly: true });

  await expect(chat.answerRequest(chat.requestSeq, [1])).rejects.toMatchObject({
    code: 'terminal_owns_session',
  });
});

test('cancels a pending request when its turn ends', async () => {
  const chat = await startTestHost().createChatWithRequest();

  chat.agent.emit({ type: 'turnEnded', outcome: 'interrupted' });

  expect(chat.readEvents().at(-1)).toMatchObject({
    kind: 'answer',
    requestSeq: chat.requestSeq,
    outcome: 'cancelled',
  });
});

test('keeps a request that outlives its turn', async () => {
  const chat = await startTestHost().createWorkingChat();

  chat.agent.emit(
    { type: 'request', requestId: 'plan', request: APPROVAL, outlivesTurn: true },
    { type: 'turnEnded', outcome: 'completed' },
  );

  expect(chat.getSession().state).toBe('needs_input');
});

test('serves a long approval detail in pages that join to the whole', async () => {
  const approvalDetail = '한'.repeat(MAX_EVENT_TEXT_BYTES / 2);
  const { createChatWithRequest, handlers } = startTestHost();
  const { sessionId, requestSeq, readEvents } = await createChatWithRequest({
    ...APPROVAL,
    approvalDetail,
  });
  const firstPart = readEvents().find(event => event.kind === 'approval')?.approvalDetail ?? '';

  const page = await handlers.getApprovalDetail({
    sessionId,
    requestSeq,
    offset: firstPart.length,
  });

  expect(page.hasMoreText).toBe(false);
  expect(firstPart + page.text).toBe(approvalDetail);
});
