import apn from '@parse/node-apn';
import { getNotificationId, type PushPayload } from '@porthole/protocol';
import type { ApnsConfig, ApnsEndpoint } from './config';
import {
  classifyErrorStatus,
  PROVIDER_TIMEOUT_MS,
  type ProviderFailure,
  PUSH_LIFETIME_SECONDS,
  type PushProvider,
} from './pushProvider';

const HTTPS_PORT = 443;
const TOKEN_INACTIVE_STATUS = 410;

function createNotification(payload: PushPayload, bundleId: string): apn.Notification {
  const { hostId, chatId, title, text } = payload;
  const notificationId = getNotificationId(payload);
  return new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    expiry: Math.floor(Date.now() / 1000) + PUSH_LIFETIME_SECONDS,
    collapseId: notificationId,
    threadId: notificationId,
    alert: { title, body: text },
    sound: 'default',
    payload: { hostId, chatId },
  });
}

function createClient({ url, privateKey, keyId }: ApnsEndpoint, teamId: string): apn.Provider {
  const { hostname, port } = new URL(url);
  return new apn.Provider({
    token: { key: privateKey, keyId, teamId },
    address: hostname,
    port: Number(port || HTTPS_PORT),
    requestTimeout: PROVIDER_TIMEOUT_MS,
    connectionRetryLimit: 0,
  });
}

function closeClient(client: apn.Provider): Promise<void> {
  return new Promise(resolve => client.shutdown(resolve));
}

/** node-apn gives no `response` for a connection failure, an expired provider token or status 500. */
function describeFailure({ status, response }: apn.ResponseFailure): ProviderFailure {
  if (!status) return { code: 'provider_unavailable', reason: 'no response' };
  if (!response) return { code: 'provider_unavailable', reason: `HTTP ${status}` };
  const code =
    status === TOKEN_INACTIVE_STATUS ? 'token_unregistered' : classifyErrorStatus(status);
  return { code, reason: response.reason };
}

/** Keeps one HTTP/2 connection to each APNs environment, opened by its first push. */
export function createApnsProvider({ teamId, bundleId, endpoints }: ApnsConfig): PushProvider {
  const clients = {
    production: createClient(endpoints.production, teamId),
    sandbox: createClient(endpoints.sandbox, teamId),
  };

  return {
    async sendPush(request) {
      const isSandbox = request.platform === 'ios' && request.apnsEnvironment === 'sandbox';
      const environment = isSandbox ? 'sandbox' : 'production';
      const client = clients[environment];
      const { failed } = await client.send(
        createNotification(request.payload, bundleId),
        request.token,
      );
      const [failure] = failed;
      if (!failure) return undefined;

      // After sleep or a network change the connection can be dead, and node-apn would keep using it.
      if (!failure.status && clients[environment] === client) {
        clients[environment] = createClient(endpoints[environment], teamId);
        void closeClient(client);
      }
      return describeFailure(failure);
    },
    async close() {
      await Promise.all(Object.values(clients).map(closeClient));
    },
  };
}
