import type { HostNotification, RequestHandlers } from '../methods';
import type { SessionManager } from './sessionManager';

/** The requests about the computer itself, which the daemon and Demo each implement. */
export type ComputerHandlers = Pick<
  RequestHandlers,
  | 'getHostInfo'
  | 'listDirectory'
  | 'listChangedFiles'
  | 'getFileDiff'
  | 'searchMessages'
  | 'prefetchFiles'
  | 'searchFiles'
  | 'setNotificationConfig'
  | 'removeNotificationConfig'
>;

export interface SessionHandlers {
  handlers: Omit<RequestHandlers, keyof ComputerHandlers>;
  close(): void;
}

async function awaitEmptyResult(operation: unknown): Promise<Record<string, never>> {
  await operation;
  return {};
}

/** Creates one client's handlers. `notify` receives what that client has subscribed to. */
export function createSessionHandlers(
  manager: SessionManager,
  notify: (notification: HostNotification) => void,
): SessionHandlers {
  const subscribedSessionIds = new Set<string>();
  let hasListedSessions = false;

  const close = manager.addListener(notification => {
    const isListChange =
      notification.method === 'sessionChanged' || notification.method === 'sessionRemoved';
    const isSubscribed = isListChange
      ? hasListedSessions
      : subscribedSessionIds.has(notification.params.sessionId);
    if (isSubscribed) notify(notification);
  });
  const getController = (params: { sessionId: string }) => manager.getController(params.sessionId);

  const handlers: SessionHandlers['handlers'] = {
    listSessions() {
      hasListedSessions = true;
      return { sessions: manager.listSessions() };
    },
    subscribeSession(params) {
      const { log, connection } = getController(params);
      subscribedSessionIds.add(params.sessionId);
      // The conversation may have continued in a terminal while no daemon was watching.
      connection.synchronize().catch((error: unknown) => manager.reportError(error));
      return log.readSnapshot(params.afterSeq);
    },
    unsubscribeSession: ({ sessionId }) => awaitEmptyResult(subscribedSessionIds.delete(sessionId)),
    createSession: params => manager.createSession(params),
    deleteSession: ({ sessionId }) => awaitEmptyResult(manager.deleteSession(sessionId)),
    listResumableSessions: async () => ({ sessions: await manager.listResumableSessions() }),
    importSession: params => manager.importSession(params),
    listModels: async ({ agent }) => ({
      models: await (await manager.loadAdapter(agent)).listModels(),
    }),

    listEvents: params => getController(params).log.readPage(params),
    getStepDetail: params => getController(params).log.readStepDetail(params.stepId),
    getApprovalDetail: params =>
      getController(params).log.readApprovalDetail(params.requestSeq, params.offset),
    listCommands: async params => ({ commands: await getController(params).listCommands() }),

    sendMessage: async params => ({ seq: await getController(params).sendMessage(params) }),
    answerRequest: async params => ({
      seq: await getController(params).answering.answerRequest(params),
    }),
    withdrawMessage: params =>
      awaitEmptyResult(getController(params).delivery.withdrawMessage(params.messageId)),
    resumeQueue: params => awaitEmptyResult(getController(params).resumeQueue()),
    markSessionRead: params => awaitEmptyResult(getController(params).markRead()),
    renameSession: params => awaitEmptyResult(getController(params).renameSession(params.title)),
    interruptSession: params => awaitEmptyResult(getController(params).interruptTurn()),
    forceQuitSession: params => awaitEmptyResult(getController(params).forceQuitAgent()),
    takeOverSession: params => awaitEmptyResult(getController(params).takeOverSession()),
    releaseSession: params => getController(params).releaseSession(),
  };
  return { handlers, close };
}
