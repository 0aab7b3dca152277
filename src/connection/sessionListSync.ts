import type { HostClient, HostNotification, Session } from '@porthole/protocol';
import type { ChatReference } from '../chat/chat';
import { createListenerSet } from '../platform/listenerSet';
import type { AppData } from '../storage/appData';
import { setEntry } from '../storage/recordStore';
import type { ConnectionPool } from './connectionPool';

interface SessionListSyncOptions {
  data: AppData;
  pool: ConnectionPool;
  reportError(error: unknown): void;
}

function applyNotification(sessions: Session[], { method, params }: HostNotification): Session[] {
  if (method === 'sessionRemoved') return sessions.filter(({ id }) => id !== params.sessionId);
  if (method !== 'sessionChanged') return sessions;
  return [...sessions.filter(({ id }) => id !== params.session.id), params.session];
}

/** Keeps each host's cached session list equal to the host's. */
export function createSessionListSync({ data, pool, reportError }: SessionListSyncOptions) {
  const stateListeners = createListenerSet<{ chat: ChatReference; session: Session }>();
  const removalListeners = createListenerSet<ChatReference>();
  const listListeners = createListenerSet<{ hostId: string; sessions: Session[] }>();

  function getSessions(hostId: string): Session[] {
    return data.sessions.getState()[hostId] ?? [];
  }

  function findSession({ hostId, chatId }: ChatReference): Session | undefined {
    return getSessions(hostId).find(({ id }) => id === chatId);
  }

  /** An unchanged session keeps its identity, and an unchanged list causes no render or write. */
  function storeSessions(hostId: string, sessions: Session[], { isPolled = false } = {}): void {
    const previousById = new Map(getSessions(hostId).map(session => [session.id, session]));
    const storedSessions = sessions.map(session => {
      const previous = previousById.get(session.id);
      const isEqual = previous === session || JSON.stringify(previous) === JSON.stringify(session);
      return previous && isEqual ? previous : session;
    });
    const changedSessions = storedSessions.filter(
      session => session !== previousById.get(session.id),
    );
    const isUnchanged = changedSessions.length === 0 && sessions.length === previousById.size;
    if (isUnchanged && hostId in data.sessions.getState()) return;

    setEntry(data.sessions, hostId, storedSessions);
    for (const session of changedSessions) {
      const previous = previousById.get(session.id);
      // Between two polls a session can have left its state and returned to it.
      if (previous && (isPolled || previous.state !== session.state)) {
        stateListeners.emitValue({ chat: { hostId, chatId: session.id }, session });
      }
    }
  }

  function receiveNotification(hostId: string, notification: HostNotification): void {
    const { method, params } = notification;
    if (method !== 'sessionChanged' && method !== 'sessionRemoved') return;
    storeSessions(hostId, applyNotification(getSessions(hostId), notification));
    if (method === 'sessionRemoved') {
      removalListeners.emitValue({ hostId, chatId: params.sessionId });
    }
  }

  async function fetchSessions(client: HostClient): Promise<Session[]> {
    // A notification can be handled before an older result is, so it is applied again on top.
    const notifications: HostNotification[] = [];
    const removeListener = client.addNotificationListener(notification => {
      notifications.push(notification);
    });
    try {
      const { sessions } = await client.listSessions({});
      return notifications.reduce(applyNotification, sessions);
    } finally {
      removeListener();
    }
  }

  /** Does nothing without a link, and never rejects. */
  async function pollSessions(hostId: string): Promise<void> {
    const link = pool.getOpenLink(hostId);
    if (!link) return;
    try {
      const sessions = await fetchSessions(link.client);
      if (pool.getOpenLink(hostId) !== link) return;
      storeSessions(hostId, sessions, { isPolled: true });
      listListeners.emitValue({ hostId, sessions });
    } catch (error) {
      reportError(error);
    }
  }

  pool.onLinkOpen(({ hostId, link }) => {
    link.client.addNotificationListener(notification => receiveNotification(hostId, notification));
    void pollSessions(hostId);
  });

  return {
    findSession,
    pollSessions,
    /** Probes or reconnects, and resolves when the list is current or the host has failed. */
    async refreshSessions(hostId: string): Promise<void> {
      await pool.ensureConnected(hostId);
      await pollSessions(hostId);
    },
    /** Adds a session from a request's result, unless a notification has brought a newer record. */
    addSession(hostId: string, session: Session): ChatReference {
      const chat = { hostId, chatId: session.id };
      if (!findSession(chat)) storeSessions(hostId, [...getSessions(hostId), session]);
      return chat;
    },
    removeSession({ hostId, chatId }: ChatReference): void {
      receiveNotification(hostId, { method: 'sessionRemoved', params: { sessionId: chatId } });
    },
    onSessionStateChange: stateListeners.addListener,
    onSessionRemoved: removalListeners.addListener,
    /** Reports each complete list from a host, which the cached list is not always. */
    onSessionsListed: listListeners.addListener,
  };
}
export type SessionListSync = ReturnType<typeof createSessionListSync>;
