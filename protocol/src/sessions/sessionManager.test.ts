import { expect, test, vi } from 'vitest';
import { startTestHost } from './testing/testHost';

const listUntrustedConfigFiles = async () => ['.mcp.json'];

test('creates one session for simultaneous requests with the same idempotencyKey', async () => {
  const { createChat, manager } = startTestHost();

  await Promise.all([createChat({ idempotencyKey: 'key' }), createChat({ idempotencyKey: 'key' })]);

  expect(manager.listSessions()).toHaveLength(1);
});

test('starts the agent in the mode that asks first', async () => {
  const { agent } = await startTestHost().createIdleChat();

  expect(agent.options.permissionMode).toBe('ask');
});

test('refuses an agent that is not installed', async () => {
  const { createChat } = startTestHost({ adapter: { isInstalled: async () => false } });

  await expect(createChat()).rejects.toMatchObject({ code: 'agent_not_installed' });
});

test('refuses a directory whose configuration runs programs, and names the files', async () => {
  const { createChat } = startTestHost({ adapter: { listUntrustedConfigFiles } });

  await expect(createChat()).rejects.toMatchObject({
    code: 'directory_not_trusted',
    details: { paths: ['.mcp.json'] },
  });
});

test('asks for trust in a directory only once', async () => {
  const { createIdleChat } = startTestHost({ adapter: { listUntrustedConfigFiles } });
  await createIdleChat({ shouldTrustDirectory: true });

  const { agent } = await createIdleChat();

  expect(agent.options.isDirectoryTrusted).toBe(true);
});

test('does not resume in a directory that has gained untrusted configuration', async () => {
  const { createIdleChat, adapter, agents } = startTestHost();
  const chat = await createIdleChat();
  chat.agent.emit({ type: 'closed' });
  adapter.listUntrustedConfigFiles = listUntrustedConfigFiles;

  await chat.sendMessage('hello');

  await expect.poll(() => chat.readTexts('system')).toEqual([expect.stringContaining('.mcp.json')]);
  expect(agents).toHaveLength(1);
});

test('deleting a session ends its agent and removes its events', async () => {
  const { createWorkingChat, handlers } = startTestHost();
  const chat = await createWorkingChat();

  await handlers.deleteSession({ sessionId: chat.sessionId });

  expect(chat.agent.status).toBe('terminated');
  expect(chat.readEvents()).toEqual([]);
});

test('an agent that exits in mid-turn fails the turn and its running step', async () => {
  const chat = await startTestHost().createWorkingChat();

  chat.agent.emit(
    { type: 'step', step: { stepId: 'step-1', type: 'command', label: 'make', status: 'running' } },
    { type: 'closed' },
  );

  expect(chat.readEvents().at(-1)).toMatchObject({ stepId: 'step-1', status: 'failed' });
  expect(chat.getSession().lastTurnOutcome).toBe('failed');
});

test('force quit aborts an agent that is still starting', async () => {
  let startSignal: AbortSignal | undefined;
  const { createChat, handlers } = startTestHost({
    adapter: { startSession: ({ signal }) => new Promise(() => (startSignal = signal)) },
  });
  const { sessionId } = await createChat();
  await vi.waitUntil(() => startSignal);

  await handlers.forceQuitSession({ sessionId });

  expect(startSignal?.aborted).toBe(true);
});

test('force quit also cancels a start that waits behind the hanging one', async () => {
  const startSession = vi.fn(() => new Promise<never>(() => undefined));
  const { createChat, handlers } = startTestHost({ adapter: { startSession } });
  const chat = await createChat();
  await vi.waitUntil(() => startSession.mock.calls.length > 0);
  await chat.sendMessage('/context');

  await handlers.forceQuitSession({ sessionId: chat.sessionId });

  expect(startSession).toHaveBeenCalledOnce();
  expect(chat.readTexts('system')).toEqual(['The agent was force quit']);
});

test('an idle agent is stopped, and the next message resumes it with its settings', async () => {
  const { createChat, agents } = startTestHost({ agentIdleTimeoutMs: 1 });
  const chat = await createChat({ model: 'large', effort: 'low' });
  await vi.waitUntil(() => agents[0]?.status === 'closed');

  await chat.sendMessage('hello');

  await expect
    .poll(() => agents[1]?.options)
    .toMatchObject({ agentSessionId: 'agent-session-1', model: 'large', effort: 'low' });
});

test('a turn that begins while its idle agent is being stopped does not stay running', async () => {
  const { createIdleChat, manager } = startTestHost();
  const chat = await createIdleChat();
  chat.agent.closeSession = async () => chat.agent.emit({ type: 'turnStarted' });

  await manager.getController(chat.sessionId).connection.disconnect();

  expect(chat.getSession().state).toBe('finished');
});

test('an idle agent with a running child is kept', async () => {
  const { createWorkingChat } = startTestHost({ agentIdleTimeoutMs: 60_000 });
  const { agent } = await createWorkingChat();
  agent.hasChildren = true;
  vi.useFakeTimers();

  agent.emit({ type: 'turnEnded', outcome: 'completed' });
  await vi.advanceTimersByTimeAsync(180_000);

  vi.useRealTimers();
  expect(agent.status).toBe('open');
});
