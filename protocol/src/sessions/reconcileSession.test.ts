import { expect, test } from 'vitest';
import type { AgentAdapter } from './agentAdapter';
import type { SessionStore } from './sessionStore';
import { FakeAgent } from './testing/fakeAgent';
import { APPROVAL, startTestHost } from './testing/testHost';

async function restartHost(store: SessionStore, adapter?: Partial<AgentAdapter>) {
  const host = startTestHost({ store, adapter });
  await host.manager.reconcileSessions();
  return host;
}

test('a restart cancels the request of an agent that is gone', async () => {
  const { createChatWithRequest, store } = startTestHost();
  const { sessionId, requestSeq } = await createChatWithRequest();

  const chat = (await restartHost(store)).getChat(sessionId);

  expect(chat.readEvents()).toContainEqual(
    expect.objectContaining({ requestSeq, outcome: 'cancelled' }),
  );
  expect(chat.getSession()).toMatchObject({ state: 'finished', lastTurnOutcome: 'failed' });
});

test('a request stays answerable when its agent outlived the restart', async () => {
  const { createChatWithRequest, store } = startTestHost();
  const { sessionId, requestSeq } = await createChatWithRequest();
  let agent: FakeAgent | undefined;
  const host = await restartHost(store, {
    async attachSession(options) {
      agent = new FakeAgent(options);
      agent.emit(
        { type: 'turnStarted' },
        { type: 'request', requestId: 'request-1', request: APPROVAL },
      );
      return agent;
    },
  });

  await host.getChat(sessionId).answerRequest(requestSeq, [1]);

  expect(agent?.answers).toMatchObject([{ requestId: 'request-1' }]);
});

test('a restart pauses the queue and starts no agent', async () => {
  const { createWorkingChat, store } = startTestHost();
  const { sessionId, sendMessage } = await createWorkingChat();
  await sendMessage('second');

  const host = await restartHost(store);

  expect(host.getChat(sessionId).findMessageStatus('second')).toMatchObject({ isPaused: true });
  expect(host.agents).toEqual([]);
});

test('a message that was being delivered is unconfirmed after a restart', async () => {
  const { createIdleChat, store } = startTestHost();
  const { sessionId, agent, sendMessage } = await createIdleChat();
  agent.sendPrompt = () => new Promise(() => undefined);
  await sendMessage('hello');

  const host = await restartHost(store);

  expect(host.getChat(sessionId).findMessageStatus('hello')).toMatchObject({
    status: 'unconfirmed',
  });
});

test('a mode that skips approvals is kept on resume when the user chose it', async () => {
  const { createIdleChat, store } = startTestHost();
  const { sessionId } = await createIdleChat({ permissionMode: 'skip' });
  const host = await restartHost(store);

  await host.getChat(sessionId).sendMessage('hello');

  await expect.poll(() => host.agents[0]?.options.permissionMode).toBe('skip');
});

test('a mode that skips approvals is dropped on resume when only the agent reported it', async () => {
  const { createIdleChat, store } = startTestHost();
  const { sessionId, agent } = await createIdleChat();
  agent.emit({ type: 'settings', permissionMode: 'skip' });
  const host = await restartHost(store);

  await host.getChat(sessionId).sendMessage('hello');

  await expect.poll(() => host.agents[0]?.options.permissionMode).toBe('ask');
});

test('a message that arrives while a restart closes the lost turn is delivered', async () => {
  const { createWorkingChat, store } = startTestHost();
  const { sessionId } = await createWorkingChat();
  const host = startTestHost({ store });
  const reconciliation = host.manager.reconcileSessions();

  await Promise.all([host.getChat(sessionId).sendMessage('next'), reconciliation]);

  await expect.poll(() => host.agents[0]?.prompts).toMatchObject([{ text: 'next' }]);
});

test('a queue that is resumed while a restart closes the lost turn is delivered', async () => {
  const { createWorkingChat, store } = startTestHost();
  const { sessionId, sendMessage } = await createWorkingChat();
  await sendMessage('follow-up');
  const host = startTestHost({ store });
  const reconciliation = host.manager.reconcileSessions();

  await Promise.all([host.handlers.resumeQueue({ sessionId }), reconciliation]);

  await expect.poll(() => host.agents[0]?.prompts).toMatchObject([{ text: 'follow-up' }]);
});

test('a Stop that arrives while a restart closes its turn does not stop the next turn', async () => {
  const { createWorkingChat, store } = startTestHost();
  const { sessionId } = await createWorkingChat();
  const host = startTestHost({
    store,
    adapter: { attachSession: async options => new FakeAgent(options) },
  });
  const chat = host.getChat(sessionId);

  await Promise.all([
    host.manager.reconcileSessions(),
    host.handlers.interruptSession({ sessionId }),
    chat.sendMessage('after'),
  ]);

  await expect.poll(() => chat.findMessageStatus('after')).toMatchObject({ status: 'delivered' });
  expect(chat.getSession().state).toBe('working');
});
