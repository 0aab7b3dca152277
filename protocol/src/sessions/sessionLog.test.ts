import { expect, test } from 'vitest';
import { MAX_EVENT_TEXT_BYTES, MAX_PAGE_EVENT_COUNT, MAX_STEP_DETAIL_BYTES } from '../limits';
import { getUtf8ByteCount } from '../utf8';
import type { AgentUpdate } from './agentUpdate';
import { startTestHost } from './testing/testHost';

const STEP = { stepId: 'step-1', type: 'command', label: 'npm test' } as const;

function createReplies(count: number, text = 'reply'): AgentUpdate[] {
  return Array.from({ length: count }, () => ({ type: 'agentText', text }));
}

test('a subscription that joins the cache returns only the newer events', async () => {
  const { createIdleChat, handlers } = startTestHost();
  const { sessionId, agent } = await createIdleChat();
  agent.emit(...createReplies(5));

  const result = await handlers.subscribeSession({ sessionId, afterSeq: 3 });

  expect(result).toMatchObject({ events: [{ seq: 4 }, { seq: 5 }], shouldResetCache: false });
});

test.each([
  { name: 'too far behind', afterSeq: 1 },
  { name: 'ahead of the host', afterSeq: 9999 },
])('a subscription $name gets the newest page and resets the cache', async ({ afterSeq }) => {
  const { createIdleChat, handlers } = startTestHost();
  const { sessionId, agent } = await createIdleChat();
  agent.emit(...createReplies(500));

  const result = await handlers.subscribeSession({ sessionId, afterSeq });

  expect(result).toMatchObject({ shouldResetCache: true, hasOlderEvents: true });
  expect(result.events).toHaveLength(MAX_PAGE_EVENT_COUNT);
  expect(result.events.at(-1)?.seq).toBe(500);
});

test('a subscription includes a pending request older than the page', async () => {
  const { createChatWithRequest, handlers } = startTestHost();
  const { sessionId, agent, requestSeq } = await createChatWithRequest();
  agent.emit(...createReplies(300));

  const { pendingRequests } = await handlers.subscribeSession({ sessionId, afterSeq: 0 });

  expect(pendingRequests).toMatchObject([{ seq: requestSeq }]);
});

test('a subscription continues the partial text without a gap', async () => {
  const { createWorkingChat, handlers, notifications } = startTestHost();
  const { sessionId, agent } = await createWorkingChat();
  agent.emit({ type: 'textDelta', text: 'Hel' });

  const result = await handlers.subscribeSession({ sessionId, afterSeq: 0 });
  agent.emit({ type: 'textDelta', text: 'lo' });

  expect(result).toMatchObject({ partialText: 'Hel', deltaIndex: 1 });
  expect(notifications).toEqual([
    { method: 'textDelta', params: { sessionId, text: 'lo', deltaIndex: 2 } },
  ]);
});

test('a page stops at the byte limit', async () => {
  const { createIdleChat, handlers } = startTestHost();
  const { sessionId, agent } = await createIdleChat();
  agent.emit(...createReplies(3, 'x'.repeat(MAX_EVENT_TEXT_BYTES)));

  expect(await handlers.listEvents({ sessionId, afterSeq: 0 })).toMatchObject({
    events: [{ seq: 1 }],
    hasMoreEvents: true,
  });
});

test('a reply past the event limit continues in the next event', async () => {
  const chat = await startTestHost().createIdleChat();
  const text = '🎯'.repeat(MAX_EVENT_TEXT_BYTES / 3);

  chat.agent.emit({ type: 'agentText', text });

  expect(chat.readEvents()).toMatchObject([{ seq: 1 }, { seq: 2, isContinuation: true }]);
  expect(chat.readTexts('agent').join('')).toBe(text);
});

test('an interrupted turn stores its partial text', async () => {
  const chat = await startTestHost().createWorkingChat();

  chat.agent.emit(
    { type: 'textDelta', text: 'Half a' },
    { type: 'turnEnded', outcome: 'interrupted' },
  );

  expect(chat.readTexts('agent')).toEqual(['Half a']);
});

test('a large output keeps its start and end', async () => {
  const { createWorkingChat, handlers } = startTestHost();
  const { sessionId, agent } = await createWorkingChat();
  agent.emit({
    type: 'step',
    step: { ...STEP, status: 'done', output: `start${'🎯'.repeat(2_500_000)}end` },
  });

  const { output = '', isTruncated } = await handlers.getStepDetail({
    sessionId,
    stepId: STEP.stepId,
  });

  expect(isTruncated).toBe(true);
  expect(output).toMatch(/^start🎯+\n…\n🎯+end$/u);
  expect(getUtf8ByteCount(output)).toBeLessThanOrEqual(MAX_STEP_DETAIL_BYTES);
});

test('output is stored without ANSI escapes', async () => {
  const { createWorkingChat, handlers } = startTestHost();
  const { sessionId, agent } = await createWorkingChat();

  agent.emit({ type: 'step', step: { ...STEP, status: 'done', output: '\x1b[32mok\x1b[0m' } });

  expect(await handlers.getStepDetail({ sessionId, stepId: STEP.stepId })).toMatchObject({
    output: 'ok',
  });
});

test('an edit counts its lines, including those that look like file headers', async () => {
  const chat = await startTestHost().createWorkingChat();
  const diff = '--- a/q.sql\n+++ b/q.sql\n@@ -1,1 +1,2 @@\n--- comment\n+++ counter\n+select 1\n';

  chat.agent.emit({ type: 'step', step: { ...STEP, type: 'edit', status: 'done', diff } });

  expect(chat.readEvents().at(-1)).toMatchObject({ addedLineCount: 2, removedLineCount: 1 });
});

test('replayed history adds nothing', async () => {
  const chat = await startTestHost().createWorkingChat();
  const turnUpdates: AgentUpdate[] = [
    { type: 'step', step: { ...STEP, status: 'running' } },
    { type: 'step', step: { ...STEP, status: 'done' } },
    { type: 'agentText', text: 'Done', sourceId: 'reply-1' },
  ];
  chat.agent.emit(...turnUpdates);
  const eventCount = chat.readEvents().length;

  chat.agent.emit({ type: 'userText', text: 'first', sourceId: 'history-first' }, ...turnUpdates);

  expect(chat.readEvents()).toHaveLength(eventCount);
});

test('the preview is the first paragraph of the last text, without Markdown', async () => {
  const chat = await startTestHost().createIdleChat();

  chat.agent.emit(
    { type: 'agentText', text: 'Earlier' },
    { type: 'agentText', text: 'All **48** pass.\n\nDetails' },
    { type: 'step', step: { ...STEP, status: 'done' } },
  );

  expect(chat.getSession().preview).toBe('All 48 pass.');
});

test('replayed history dates the session by its last text or step', async () => {
  const chat = await startTestHost().createIdleChat();
  const createdAt = '2026-01-02T00:00:00.000Z';

  chat.agent.emit(
    { type: 'agentText', text: 'Reply', createdAt: '2026-01-01T00:00:00.000Z' },
    { type: 'step', step: { ...STEP, status: 'done' }, createdAt },
    { type: 'notice', severity: 'info', text: 'Compacted' },
  );

  expect(chat.getSession().updatedAt).toBe(createdAt);
});

test('a finished session becomes idle once it is read', async () => {
  const { createWorkingChat, handlers } = startTestHost();
  const chat = await createWorkingChat();
  chat.agent.emit({ type: 'turnEnded', outcome: 'completed' });
  expect(chat.getSession().state).toBe('finished');

  await handlers.markSessionRead({ sessionId: chat.sessionId });

  expect(chat.getSession().state).toBe('idle');
});
