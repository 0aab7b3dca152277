import { expect, test } from 'vitest';
import { startTestHost } from './testing/testHost';

test('alerts once with the command when an approval is pending', async () => {
  const { createChatWithRequest, alerts } = startTestHost();
  const chat = await createChatWithRequest();

  chat.agent.emit({ type: 'contextUsage', percent: 10 });

  expect(alerts).toMatchObject([
    { reason: 'needs_input', text: 'Run npm test?', isTerminalTurn: false },
  ]);
});

test('alerts with the reply in plain words when a turn completes', async () => {
  const { createWorkingChat, alerts } = startTestHost();
  const chat = await createWorkingChat();

  chat.agent.emit(
    { type: 'agentText', text: 'All **48** pass.' },
    { type: 'turnEnded', outcome: 'completed' },
  );

  expect(alerts).toMatchObject([{ reason: 'finished', text: 'All 48 pass.' }]);
});

test('alerts with the error when a turn fails', async () => {
  const { createWorkingChat, alerts } = startTestHost();
  const chat = await createWorkingChat();

  chat.agent.emit(
    { type: 'notice', severity: 'error', text: 'Usage limit' },
    { type: 'turnEnded', outcome: 'failed' },
  );

  expect(alerts).toMatchObject([{ reason: 'failed', text: 'Usage limit' }]);
});

test('does not alert when the user stops the turn', async () => {
  const { createWorkingChat, handlers, alerts } = startTestHost();
  const { sessionId } = await createWorkingChat();

  await handlers.interruptSession({ sessionId });

  expect(alerts).toEqual([]);
});

test('does not alert between a turn and its queued follow-up', async () => {
  const { createWorkingChat, alerts } = startTestHost();
  const chat = await createWorkingChat();
  await chat.sendMessage('second');

  chat.agent.emit({ type: 'turnEnded', outcome: 'completed' });

  expect(alerts).toEqual([]);
});

test('marks a turn that was started in a terminal', async () => {
  const { createIdleChat, alerts } = startTestHost();
  const { agent } = await createIdleChat();
  agent.emit(
    { type: 'terminal', status: { acceptsPrompts: true, needsHooks: false } },
    { type: 'turnStarted' },
  );

  agent.emit({ type: 'turnEnded', outcome: 'completed' });

  expect(alerts).toMatchObject([{ isTerminalTurn: true }]);
});
