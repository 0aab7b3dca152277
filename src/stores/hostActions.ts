import { isChatKeyOfHost } from '../chat/chat';
import { runConnectionTest } from '../connection/connectionTest';
import { createCredentialResolver } from '../connection/credentialResolver';
import { hostFormSchema, type HostFormValues } from '../connection/hostForm';
import type { HostKeyPin } from '../connection/signIn';
import { writeCredential } from '../storage/credentials';
import { getAccountKey, type Host } from '../storage/host';
import { removeEntry, setEntry, updateEntry } from '../storage/recordStore';
import type { HostActions } from './appActions';
import type { AppModules } from './appModules';

export function createHostActions(modules: AppModules): HostActions {
  const { services, data, pool, prompts, deletedChats, pushRegistration } = modules;
  const credentials = createCredentialResolver(services);
  /** Keys that Test connection has proved for values that are not saved yet, by account key. */
  const unsavedPins = new Map<string, HostKeyPin>();

  const findHost = (hostId?: string) => (hostId ? data.hosts.getState()[hostId] : undefined);

  /** A changed address keeps the pinned key, so that another computer at it is noticed. */
  function buildHost(values: HostFormValues, savedHost: Host | undefined): Host {
    const { name, address, username, authMethod, notificationsEnabled } = values;
    const account = { address, username, port: Number(values.port) };
    const accountKey = getAccountKey(account);
    const id = crypto.randomUUID();
    return {
      id,
      credentialRef: `host-${id}`,
      publicKey: null,
      pinnedFingerprint: null,
      pairingFingerprints: values.pairingFingerprints,
      hasPushRegistration: accountKey in data.staleRegistrations.getState(),
      isDemo: false,
      createdAt: new Date().toISOString(),
      ...savedHost,
      ...account,
      ...unsavedPins.get(accountKey),
      name,
      authMethod,
      notificationsEnabled,
    };
  }

  async function connectAndReview(hostId: string): Promise<void> {
    await pool.connectHost(hostId);
    await pool.reviewHostKey(hostId);
  }

  return {
    async saveHost(formValues, hostId) {
      const values = hostFormSchema.parse(formValues);
      const credential = await credentials.resolveCredential(values, findHost(hostId));
      const savedHost = findHost(hostId);
      const publicKey = credential.method === 'key' ? credential.publicKey : null;
      const host = { ...buildHost(values, savedHost), publicKey };

      await writeCredential(services.keychain, host.credentialRef, credential);
      setEntry(data.hosts, host.id, host);
      try {
        await data.hosts.saveValue();
      } catch (error) {
        // Otherwise a second tap on Save would add the new host twice.
        if (!savedHost) {
          removeEntry(data.hosts, host.id);
          await services.keychain.removeSecret(host.credentialRef);
        }
        throw error;
      }

      removeEntry(data.staleRegistrations, getAccountKey(host));
      unsavedPins.clear();
      credentials.clearKeyPairs();
      void connectAndReview(host.id);
      return host.id;
    },

    async deleteHost(hostId) {
      updateEntry(data.hosts, hostId, { notificationsEnabled: false });
      await pushRegistration.syncHost(hostId);
      const host = findHost(hostId);
      if (!host) return;

      await services.keychain.removeSecret(host.credentialRef);
      pool.disconnectHost(hostId);
      if (host.hasPushRegistration) setEntry(data.staleRegistrations, getAccountKey(host), true);
      removeEntry(data.hosts, hostId);
      removeEntry(data.sessions, hostId);
      removeEntry(data.hostInfos, hostId);
      removeEntry(data.models, hostId);
      await deletedChats.removeChatData(chatKey => isChatKeyOfHost(chatKey, hostId));
      await data.saveAll();
    },

    async testConnection({ values: formValues, hostId, signal, onReport }) {
      const values = hostFormSchema.parse(formValues);
      const savedHost = findHost(hostId);
      const target = buildHost(values, savedHost);
      const isSavedAccount = savedHost && getAccountKey(savedHost) === getAccountKey(target);
      await runConnectionTest({
        sshClient: services.sshClient,
        prompts,
        target,
        credential: await credentials.resolveCredential(values, savedHost),
        signal,
        onReport,
        onKeyProved(pin) {
          if (!isSavedAccount) return void unsavedPins.set(getAccountKey(target), pin);
          updateEntry(data.hosts, target.id, pin);
          void pool.connectHost(target.id);
        },
      });
      if (isSavedAccount) void pool.ensureConnected(target.id);
    },

    generateKey: credentials.generateKey,
    reconnectHost: hostId => void connectAndReview(hostId),
    refreshHostInfo: modules.agentCatalog.refreshHostInfo,
    reviewHostKey: hostId => void pool.reviewHostKey(hostId),
    answerHostKeyReview: prompts.keyReviews.answerQuestion,
    answerLoginPrompt: prompts.loginPrompts.answerQuestion,
    dismissLoginBanner: () => prompts.loginBanners.answerQuestion(undefined),
    getHostClient: hostId => pool.requireLink(hostId).client,
  };
}
