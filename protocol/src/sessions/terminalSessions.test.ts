import { expect, test, vi } from 'vitest';
import type { DiscoveredSession } from './agentAdapter';
import { FakeAgent } from './testing/fakeAgent';
import { startTestHost } from './testing/testHost';

const TERMINAL_SESSION: DiscoveredSession = {
  agentSessionId: 'terminal-1',
  title: 'From a terminal',
  cwd: '/project',
  updatedAt: '2027-01-01T00:00:00.000Z',
};

/** Starts a host in which `openTerminal` makes a terminal that accepts no prompts hold a session. */
async function startHostWithTerminal() {
  const host = startTestHost();
  const discoveryCallbacks: ((session: DiscoveredSession) => void)[] = [];
  host.adapter.discoverSessions = onDiscovered => {
    discoveryCallbacks.push(onDiscovered);
    return () => undefined;
  };
  await host.manager.startDiscovery();
  const reportSession = (session: DiscoveredSession) => discoveryCallbacks[0]?.(session);

  async function openTerminal(discovered = TERMINAL_SESSION) {
    let terminalAgent: FakeAgent | undefined;
    host.adapter.attachSession = async options => {
      if (terminalAgent?.status === 'terminated') return undefined;
      terminalAgent = new FakeAgent(options);
      terminalAgent.emit({
        type: 'terminal',
        status: { acceptsPrompts: false, needsHooks: false },
      });
      return terminalAgent;
    };
    reportSession(discovered);
    const { id } = await vi.waitUntil(() =>
      host.manager.listSessions().find(session => session.terminal),
    );
    await host.manager.getController(id).connection.synchronize();
    return { ...host.getChat(id), agent: await vi.waitUntil(() => terminalAgent) };
  }
  return { ...host, openTerminal, reportSession };
}

test('lists a terminal session once, however often it is discovered', async () => {
  const { openTerminal, reportSession, manager } = await startHostWithTerminal();
  await openTerminal();

  reportSession(TERMINAL_SESSION);

  expect(manager.listSessions()).toMatchObject([{ origin: 'terminal', title: 'From a terminal' }]);
});

test('refuses a prompt while a terminal that accepts none holds the session', async () => {
  const chat = await (await startHostWithTerminal()).openTerminal();

  await expect(chat.sendMessage('hello')).rejects.toMatchObject({ code: 'terminal_owns_session' });
});

test('taking over ends the terminal, and the next message resumes the session', async () => {
  const { openTerminal, handlers, agents } = await startHostWithTerminal();
  const chat = await openTerminal();

  await handlers.takeOverSession({ sessionId: chat.sessionId });
  await chat.sendMessage('hello');

  expect(chat.agent.status).toBe('terminated');
  await expect.poll(() => agents[0]?.options.agentSessionId).toBe('terminal-1');
});

test('refuses to take over in mid-turn', async () => {
  const { openTerminal, handlers } = await startHostWithTerminal();
  const { sessionId, agent } = await openTerminal();
  agent.emit({ type: 'turnStarted' });

  await expect(handlers.takeOverSession({ sessionId })).rejects.toMatchObject({
    code: 'session_busy',
  });
});

test('deleting a terminal chat leaves the terminal running and never lists the chat again', async () => {
  const { openTerminal, reportSession, handlers, manager } = await startHostWithTerminal();
  const { sessionId, agent } = await openTerminal();

  await handlers.deleteSession({ sessionId });
  reportSession(TERMINAL_SESSION);

  expect(agent.status).toBe('closed');
  expect(manager.listSessions()).toEqual([]);
});

test('a terminal that closes before its first prompt leaves no chat', async () => {
  const { openTerminal, manager } = await startHostWithTerminal();
  const { agent } = await openTerminal();

  agent.emit({ type: 'closed' });

  expect(manager.listSessions()).toEqual([]);
});

test('stops its own agent when a terminal opens the same session', async () => {
  const { createIdleChat, openTerminal } = await startHostWithTerminal();
  const { agent } = await createIdleChat();

  await openTerminal({ ...TERMINAL_SESSION, agentSessionId: 'agent-session-1' });

  expect(agent.status).toBe('closed');
});

test('a turn that a terminal takes from the daemon’s own agent counts as interrupted', async () => {
  const { createWorkingChat, openTerminal } = await startHostWithTerminal();
  const chat = await createWorkingChat();

  await openTerminal({ ...TERMINAL_SESSION, agentSessionId: 'agent-session-1' });

  expect(chat.getSession().lastTurnOutcome).toBe('interrupted');
});

test('refuses to release a session that a terminal has open', async () => {
  const { handlers, openTerminal } = await startHostWithTerminal();
  const { sessionId } = await openTerminal();

  await expect(handlers.releaseSession({ sessionId })).rejects.toMatchObject({
    code: 'terminal_owns_session',
  });
});

test('keeps following a session that is released to a second terminal', async () => {
  const { handlers, adapter, openTerminal } = await startHostWithTerminal();
  Object.assign(adapter, { allowsSeveralTerminals: true });
  const { sessionId, agent } = await openTerminal();

  const { args } = await handlers.releaseSession({ sessionId });

  expect(args).toEqual(['--resume', 'terminal-1']);
  expect(agent.status).toBe('open');
});

test('releasing stops the agent and returns the resume command', async () => {
  const { createIdleChat, handlers } = startTestHost();
  const { sessionId, agent } = await createIdleChat();

  const command = await handlers.releaseSession({ sessionId });

  expect(command).toEqual({
    executablePath: '/bin/agent',
    args: ['--resume', 'agent-session-1'],
    cwd: '/project',
  });
  expect(agent.status).toBe('closed');
});

test('starts no second process while a released session is opening in a terminal', async () => {
  const { createIdleChat, handlers, agents } = startTestHost();
  const chat = await createIdleChat();
  await handlers.releaseSession({ sessionId: chat.sessionId });

  await chat.sendMessage('hello');

  await expect.poll(() => chat.findMessageStatus('hello')).toMatchObject({ isPaused: true });
  expect(agents).toHaveLength(1);
});

test('an imported session is no longer offered as resumable', async () => {
  const { handlers } = startTestHost({
    adapter: { listRecentSessions: async () => [TERMINAL_SESSION] },
  });

  await handlers.importSession({ agent: 'codex', agentSessionId: 'terminal-1' });

  const { sessions } = await handlers.listResumableSessions({});
  expect(sessions.map(({ agent }) => agent)).toEqual(['claude', 'omp']);
});
