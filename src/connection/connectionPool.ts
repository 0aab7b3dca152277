import { HostError } from '@porthole/protocol';
import { createDemoHost, type DemoHost } from '../demo/demoHost';
import { createListenerSet } from '../platform/listenerSet';
import type { PlatformServices } from '../platform/platformServices';
import type { AppData } from '../storage/appData';
import { readCredential } from '../storage/credentials';
import { DEMO_HOST, type Host } from '../storage/host';
import { createRecordStore, removeEntry, setEntry, updateEntry } from '../storage/recordStore';
import type { ConnectionState } from './connectionState';
import { createDemoLink } from './demoLink';
import { HostConnection } from './hostConnection';
import type { HostLink } from './hostLink';
import { signIn } from './signIn';
import { createSshLink } from './sshLink';
import { createHostKeyReview, type UserPrompts } from './userPrompts';

interface ConnectionPoolOptions {
  services: Pick<PlatformServices, 'sshClient' | 'keychain' | 'lifecycle'>;
  data: AppData;
  prompts: UserPrompts;
}

/** Holds one `HostConnection` for each host. */
export function createConnectionPool({ services, data, prompts }: ConnectionPoolOptions) {
  const states = createRecordStore<ConnectionState>();
  const connections = new Map<string, HostConnection>();
  const trustedFingerprints = new Map<string, string>();
  const linkOpenListeners = createListenerSet<{ hostId: string; link: HostLink }>();
  const stateListeners = createListenerSet<{ hostId: string; state: ConnectionState }>();
  let demoHost: DemoHost | undefined;

  async function openSshLink(host: Host, signal: AbortSignal): Promise<HostLink> {
    let banner: string | undefined;
    const connection = await signIn({
      sshClient: services.sshClient,
      prompts,
      target: host,
      trustedFingerprint: trustedFingerprints.get(host.id),
      signal,
      loadCredential: () => readCredential(services.keychain, host.credentialRef),
      onBanner(text) {
        banner = text;
        if (text === host.seenBanner) return;
        void prompts.loginBanners.askQuestion({ hostName: host.name, text }, signal);
      },
      onKeyProved(pin) {
        trustedFingerprints.delete(host.id);
        updateEntry(data.hosts, host.id, pin);
      },
    });
    if (banner !== host.seenBanner) updateEntry(data.hosts, host.id, { seenBanner: banner });
    return createSshLink(connection);
  }

  async function openLink(hostId: string, signal: AbortSignal): Promise<HostLink> {
    if (hostId === DEMO_HOST.id) {
      demoHost ??= createDemoHost();
      return createDemoLink(demoHost.connect());
    }
    const host = data.hosts.getState()[hostId];
    if (!host) throw new Error(`hostId ${hostId} names no saved host`);
    return openSshLink(host, signal);
  }

  function createConnection(hostId: string): HostConnection {
    return new HostConnection({
      openLink: signal => openLink(hostId, signal),
      isForeground: () => services.lifecycle.isForeground(),
      onLinkOpen: link => linkOpenListeners.emitValue({ hostId, link }),
      onStateChange(state) {
        setEntry(states, hostId, state);
        stateListeners.emitValue({ hostId, state });
      },
    });
  }

  /** Starts a new attempt, and resolves when it has succeeded or failed. */
  function connectHost(hostId: string): Promise<void> {
    const connection = connections.get(hostId) ?? createConnection(hostId);
    connections.set(hostId, connection);
    return connection.connect();
  }

  function disconnectHost(hostId: string): void {
    connections.get(hostId)?.close();
    connections.delete(hostId);
    trustedFingerprints.delete(hostId);
    removeEntry(states, hostId);
    stateListeners.emitValue({ hostId, state: { status: 'disconnected' } });
    if (hostId !== DEMO_HOST.id) return;
    // Demo starts from its scenario again when it is restored.
    void demoHost?.close();
    demoHost = undefined;
    removeEntry(data.sessions, hostId);
  }

  /** Does nothing unless the host's last attempt stopped at its key. */
  async function reviewHostKey(hostId: string): Promise<void> {
    const host = data.hosts.getState()[hostId];
    const state = states.getState()[hostId];
    const isReviewOpen = prompts.keyReviews.store.getState().length > 0;
    if (!host || !state || !('presentedFingerprint' in state) || isReviewOpen) return;

    const review = createHostKeyReview(host, state.presentedFingerprint);
    const isTrusted = await prompts.keyReviews.askQuestion(review);
    if (!isTrusted || !connections.has(hostId)) return;
    trustedFingerprints.set(hostId, state.presentedFingerprint);
    await connectHost(hostId);
  }

  function getConnectedLink(hostId: string): HostLink | undefined {
    const connection = connections.get(hostId);
    return connection?.state.status === 'connected' ? connection.link : undefined;
  }

  function requireLink(hostId: string): HostLink {
    const link = getConnectedLink(hostId);
    if (!link) throw new HostError('connection_closed', `host ${hostId} is not connected`);
    return link;
  }

  return {
    states,
    connectHost,
    disconnectHost,
    reviewHostKey,
    getConnectedLink,
    /** Throws `connection_closed` unless the host is connected. */
    requireLink,
    /** Also returns a link that still awaits its handshake. */
    getOpenLink: (hostId: string) => connections.get(hostId)?.link,
    getHostIds: () => [...connections.keys()],
    ensureConnected: async (hostId: string) => connections.get(hostId)?.ensureConnected(),
    pauseRetries: () => connections.forEach(connection => connection.pauseRetries()),
    onLinkOpen: linkOpenListeners.addListener,
    onStateChange: stateListeners.addListener,
  };
}
export type ConnectionPool = ReturnType<typeof createConnectionPool>;
