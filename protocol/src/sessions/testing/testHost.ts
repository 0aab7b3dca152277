import { onTestFinished, vi } from 'vitest';
import type { HostNotification, MethodParams } from '../../methods';
import type { AgentAdapter } from '../agentAdapter';
import type { AgentRequest } from '../agentUpdate';
import { MemorySessionStore } from '../memorySessionStore';
import type { SessionAlert } from '../sessionAlert';
import { createSessionHandlers } from '../sessionHandlers';
import { SessionManager, type SessionManagerOptions } from '../sessionManager';
import { createFakeAdapter, type FakeAgent } from './fakeAgent';

export const APPROVAL: Extract<AgentRequest, { kind: 'approval' }> = {
  kind: 'approval',
  text: 'Run this command?',
  approvalDetail: 'npm test',
  approvalDetailType: 'command',
  choices: [
    { n: 1, label: 'Yes' },
    { n: 2, label: 'No', isRefusal: true },
  ],
};

type TestHostOptions = Partial<SessionManagerOptions> & { adapter?: Partial<AgentAdapter> };

/** Starts a manager over fake agents, and closes it when the test ends. Pass an earlier host's `store` to restart. */
export function startTestHost({
  adapter: adapterOverrides,
  store = new MemorySessionStore(),
  ...options
}: TestHostOptions = {}) {
  const agents: FakeAgent[] = [];
  const notifications: HostNotification[] = [];
  const alerts: SessionAlert[] = [];
  const adapter = { ...createFakeAdapter(agents), ...adapterOverrides };
  const manager = new SessionManager({
    store,
    loadAdapter: async () => adapter,
    resolveDirectory: async path => path,
    reportError: vi.fn(),
    ...options,
  });
  manager.addAlertListener(alert => alerts.push(alert));
  const { handlers } = createSessionHandlers(manager, notification =>
    notifications.push(notification),
  );
  onTestFinished(() => manager.close());

  function getChat(sessionId: string) {
    const readEvents = () => [
      ...store.iterateEvents(sessionId, { afterSeq: 0, beforeSeq: Infinity, order: 'ascending' }),
    ];
    return {
      sessionId,
      readEvents,
      getSession: () => manager.getSession(sessionId),
      sendMessage: async (text: string, messageId = text) =>
        handlers.sendMessage({ sessionId, messageId, text }),
      answerRequest: async (
        requestSeq: number,
        selectedChoiceNumbers: number[],
        fields?: Partial<MethodParams<'answerRequest'>>,
      ) => handlers.answerRequest({ sessionId, requestSeq, selectedChoiceNumbers, ...fields }),
      readTexts: (role: string) =>
        readEvents().flatMap(event =>
          event.kind === 'text' && event.role === role ? [event.text] : [],
        ),
      findMessageStatus: (messageId: string) =>
        readEvents().findLast(
          event => event.kind === 'message_status' && event.messageId === messageId,
        ),
    };
  }

  async function createChat(params: Partial<MethodParams<'createSession'>> = {}) {
    const session = await handlers.createSession({
      idempotencyKey: crypto.randomUUID(),
      agent: 'claude',
      cwd: '/project',
      ...params,
    });
    return getChat(session.id);
  }

  async function createIdleChat(params: Partial<MethodParams<'createSession'>> = {}) {
    const chat = await createChat(params);
    const agent = await vi.waitUntil(() => {
      const connectedAgent = manager.getController(chat.sessionId).connection.agent;
      return agents.find(candidate => candidate === connectedAgent);
    });
    return { ...chat, agent };
  }

  /** Creates a chat whose agent is working on the message "first". */
  async function createWorkingChat() {
    const chat = await createIdleChat();
    await chat.sendMessage('first');
    await vi.waitUntil(() => chat.findMessageStatus('first'));
    return chat;
  }

  async function createChatWithRequest(request: AgentRequest = APPROVAL) {
    const chat = await createWorkingChat();
    chat.agent.emit({ type: 'request', requestId: 'request-1', request });
    return { ...chat, requestSeq: chat.getSession().seq };
  }

  return {
    manager,
    handlers,
    store,
    adapter,
    agents,
    notifications,
    alerts,
    getChat,
    createChat,
    createIdleChat,
    createWorkingChat,
    createChatWithRequest,
  };
}
