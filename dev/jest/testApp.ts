import { type ChatReference, getChatKey } from '../../src/chat/chat';
import { EMPTY_TRANSCRIPT } from '../../src/chat/transcript';
import type { ConnectionTestReport } from '../../src/connection/connectionTestReport';
import { createHostFormValues, type HostFormValues } from '../../src/connection/hostForm';
import { createAppStores } from '../../src/stores/createAppStores';
import { createFakeSshClient } from '../ssh/fakeSshClient';
import { createFakeLifecycle } from '../standIns/fakeLifecycle';
import { createMemoryServices, type MemoryServices } from '../standIns/memoryServices';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { createFakePushChannel } from '../standIns/fakePushChannel';
import { createTestComputer, SESSION_ID } from './testComputer';

export const HOST_VALUES: HostFormValues = {
  ...createHostFormValues(),
  name: 'Studio',
  address: 'studio.local',
  username: 'dev',
  password: 'open sesame',
};

/** Advances the fake clock. With no argument it only lets pending promises settle. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the stores on `services`, with fake timers. */
export async function launchApp(services: MemoryServices) {
  const stores = createAppStores(services);
  const { actions } = stores;
  await stores.start();
  await advanceTime();

  /** Answers the review that a first contact or a changed key has opened. */
  async function answerKeyReview(isTrusted: boolean): Promise<void> {
    await advanceTime();
    actions.answerHostKeyReview(isTrusted);
    await advanceTime();
  }

  return {
    ...stores,
    services,
    ssh: services.sshClient,
    answerKeyReview,
    getKeyReview: () => stores.keyReviews.getState()[0]?.question,
    getHost: (hostId: string) => stores.hosts.getState()[hostId],
    getConnection: (hostId: string) => stores.connections.getState()[hostId],
    getSessions: (hostId: string) => stores.sessions.getState()[hostId],
    getDraft: (chat: ChatReference) => stores.drafts.getState()[getChatKey(chat)],
    getPartialText: (chat: ChatReference) => stores.partialTexts.getState()[getChatKey(chat)],
    getTranscript: (chat: ChatReference) =>
      stores.transcripts.getState()[getChatKey(chat)] ?? EMPTY_TRANSCRIPT,
    listOutboxMessages: () => Object.values(stores.outbox.getState()),
    async addTrustedHost(values: Partial<HostFormValues> = {}): Promise<string> {
      const hostId = await actions.saveHost({ ...HOST_VALUES, ...values });
      await answerKeyReview(true);
      return hostId;
    },
    async openChat(chat: ChatReference, targetSeq?: number): Promise<() => void> {
      const closeChat = actions.openChat(chat, targetSeq);
      await advanceTime();
      return closeChat;
    },
    /** Starts Test connection and returns its reports, which keep arriving. */
    async startConnectionTest(values: Partial<HostFormValues> = {}, hostId?: string) {
      const reports: ConnectionTestReport[] = [];
      const controller = new AbortController();
      void actions.testConnection({
        values: { ...HOST_VALUES, ...values },
        hostId,
        signal: controller.signal,
        onReport: report => reports.push(report),
      });
      await advanceTime();
      return { reports, controller };
    },
    /** Ends the app as the system does, without a chance to save, and returns the next launch's services. */
    async kill(): Promise<MemoryServices> {
      const storage = createMemoryStorage(new Map(services.storage.items));
      const pushChannel = createFakePushChannel();
      pushChannel.permission = services.pushChannel.permission;
      await stores.stop();
      return { ...services, storage, pushChannel, lifecycle: createFakeLifecycle() };
    },
  };
}
export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Starts a fresh installation. Every address reaches `computer`, except `laptop.local`. */
export async function startApp(overrides: Partial<MemoryServices> = {}) {
  jest.useFakeTimers();
  const computer = createTestComputer();
  const laptop = createTestComputer();
  const sshClient = createFakeSshClient({
    createHost: address => (address === 'laptop.local' ? laptop : computer),
  });
  const app = await launchApp({ ...createMemoryServices({ sshClient }), ...overrides });
  return { app, computer, laptop };
}

/** Starts an app with one connected host. `chat` is that host's session, which is not open yet. */
export async function startConnectedApp(values: Partial<HostFormValues> = {}) {
  const setup = await startApp();
  const hostId = await setup.app.addTrustedHost(values);
  return { ...setup, hostId, chat: { hostId, chatId: SESSION_ID } };
}
