import {
  formatNotification,
  type HostNotification,
  type NotificationConfig,
  type RequestHandlers,
  startRpcServer,
} from '@porthole/protocol';
import {
  type AgentAdapter,
  type AgentRequest,
  type AgentUpdate,
  createSessionHandlers,
  createStoredSession,
  MemorySessionStore,
  SessionManager,
} from '@porthole/protocol/sessions';
import { createFakeAdapter, type FakeAgent } from '../../protocol/src/sessions/testing/fakeAgent';
import { createSampleComputerHandlers } from '../../src/demo/sampleComputer';
import type { FakeSshHost } from '../ssh/fakeSshTypes';

/** The session that every test computer starts with. */
export const SESSION_ID = 'session-1';

const APPROVAL: AgentRequest = {
  kind: 'approval',
  text: 'Run this command?',
  choices: [
    { n: 1, label: 'Yes' },
    { n: 2, label: 'No', isRefusal: true },
  ],
};

function throwError(error: unknown): never {
  throw error;
}

/** The real session engine behind the real RPC server, with an agent that the test drives. */
export function createTestComputer() {
  const agents: FakeAgent[] = [];
  const adapter: AgentAdapter = createFakeAdapter(agents);
  const store = new MemorySessionStore();
  store.commitChange({
    session: createStoredSession({ id: SESSION_ID, agent: 'claude', cwd: '/api', origin: 'app' }),
    events: [],
    keys: new Map(),
    details: new Map(),
  });
  const manager = new SessionManager({
    store,
    loadAdapter: async () => adapter,
    resolveDirectory: async path => path,
    reportError: throwError,
  });
  const notificationConfigs = new Map<string, NotificationConfig>();
  const requests: { method: string; params: unknown }[] = [];
  const clientWriters = new Set<(text: string) => void>();
  /** A test replaces a request's handler by assigning to this object before the app connects. */
  const handlerOverrides: Partial<RequestHandlers> = {
    setNotificationConfig(config) {
      notificationConfigs.set(config.deviceId, config);
      return {};
    },
    removeNotificationConfig({ deviceId }) {
      notificationConfigs.delete(deviceId);
      return {};
    },
  };

  const serveConnection: FakeSshHost['serveConnection'] = writeText => {
    const client = createSessionHandlers(manager, notification =>
      writeText(formatNotification(notification)),
    );
    const receiveText = startRpcServer({
      version: '1.0.0',
      handlers: {
        ...client.handlers,
        ...createSampleComputerHandlers(manager, store),
        ...handlerOverrides,
      },
      writeText,
      reportError: throwError,
    });
    clientWriters.add(writeText);
    return {
      receiveText(chunk) {
        const lines = chunk.trim().split('\n');
        requests.push(...lines.map(line => JSON.parse(line)));
        receiveText(chunk);
      },
      close() {
        clientWriters.delete(writeText);
        client.close();
      },
    };
  };

  async function emitUpdates(...updates: AgentUpdate[]): Promise<void> {
    if (agents.length === 0) await manager.getController(SESSION_ID).delivery.connectAndDeliver();
    agents[0]?.emit(...updates);
  }

  const getSession = (sessionId = SESSION_ID) => manager.getSession(sessionId);

  return {
    adapter,
    agents,
    manager,
    notificationConfigs,
    handlerOverrides,
    serveConnection,
    getSession,
    emitUpdates,
    /** The requests of another device. */
    otherDevice: createSessionHandlers(manager, () => undefined).handlers,
    listRequests: (method: string) =>
      requests.filter(request => request.method === method).map(({ params }) => params),
    readEvents: () => [
      ...store.iterateEvents(SESSION_ID, { afterSeq: 0, beforeSeq: Infinity, order: 'ascending' }),
    ],
    /** Sends every client a notification that the engine did not produce. */
    injectNotification(notification: HostNotification): void {
      clientWriters.forEach(writeText => writeText(formatNotification(notification)));
    },
    appendReplies: (count: number) =>
      emitUpdates(
        ...Array.from({ length: count }, (): AgentUpdate => ({ type: 'agentText', text: 'Reply' })),
      ),
    /** Resolves to the approval's `seq`. */
    async requestApproval(): Promise<number> {
      await emitUpdates(
        { type: 'turnStarted' },
        { type: 'request', requestId: crypto.randomUUID(), request: APPROVAL },
      );
      return getSession().seq;
    },
    finishTurn: () =>
      emitUpdates({ type: 'turnStarted' }, { type: 'turnEnded', outcome: 'completed' }),
  };
}
export type TestComputer = ReturnType<typeof createTestComputer>;
