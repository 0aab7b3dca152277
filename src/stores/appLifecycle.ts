import { DEMO_HOST } from '../storage/host';
import type { AppModules } from './appModules';

const POLL_INTERVAL_MS = 15_000;

/** Starts and stops the modules, and passes them the device's events. */
export function createAppLifecycle(modules: AppModules) {
  const { services, data, pool, sessionList, openChats, readMarker, pushRegistration, router } =
    modules;
  const { lifecycle, pushChannel } = services;
  let loading: Promise<void> | undefined;
  let isStarted = false;
  let removeListeners: (() => void)[] | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function checkConnections(): void {
    pool.getHostIds().forEach(hostId => void pool.ensureConnected(hostId));
  }

  function pollHosts(): void {
    pool.getHostIds().forEach(hostId => void sessionList.pollSessions(hostId));
  }

  async function saveAll(): Promise<void> {
    await openChats.saveAll();
    await data.saveAll();
  }

  function enterForeground(): void {
    clearInterval(pollTimer);
    pollTimer = setInterval(pollHosts, POLL_INTERVAL_MS);
    pollHosts();
    checkConnections();
    readMarker.markVisibleChatRead();
    const visibleChat = readMarker.getVisibleChat();
    if (visibleChat) router.clearNotification(visibleChat);
    pushRegistration.refreshPermission().catch(modules.reportError);
  }

  /** The system can end a background app without notice, so everything is saved now. */
  function enterBackground(): void {
    clearInterval(pollTimer);
    pool.pauseRetries();
    void saveAll();
  }

  function addListeners(): (() => void)[] {
    return [
      lifecycle.onForegroundChange(isForeground =>
        isForeground ? enterForeground() : enterBackground(),
      ),
      lifecycle.onNetworkChange(() => {
        if (lifecycle.isForeground()) checkConnections();
      }),
      lifecycle.onLinkOpen(router.routeLink),
      pushChannel.onMessage(router.receivePush),
      pushChannel.onOpen(payload => void router.routeTap(payload)),
      pushChannel.onTokenChange(pushRegistration.syncAllHosts),
    ];
  }

  return {
    /** Resolves when stored data is loaded. Hosts connect in the background. */
    async start(): Promise<void> {
      isStarted = true;
      loading ??= data.loadAll().then(modules.outbox.recoverMessages);
      await loading;
      if (!isStarted || removeListeners) return;

      Object.keys(data.hosts.getState()).forEach(hostId => void pool.connectHost(hostId));
      if (data.settings.getState().isDemoVisible) void pool.connectHost(DEMO_HOST.id);
      removeListeners = addListeners();
      if (lifecycle.isForeground()) enterForeground();
    },
    /** Closes every connection, and resolves when everything is saved. */
    async stop(): Promise<void> {
      isStarted = false;
      clearInterval(pollTimer);
      removeListeners?.forEach(removeListener => removeListener());
      removeListeners = undefined;
      pool.getHostIds().forEach(pool.disconnectHost);
      await saveAll();
    },
  };
}
