import { rm } from 'node:fs/promises';
import { createTemporaryDirectory } from '../host/testHost';
import { startMockApns } from './mockApns';
import { startMockFcm, TOKEN_PATH } from './mockFcm';
import type { MockServer } from './mockServer';
import { createProviderCredentials } from './providerCredentials';
import { type ProviderService, ProviderState } from './providerState';
import { type RelayProcess, startRelayProcess } from './relayProcess';

export interface PushHarness {
  relay: RelayProcess;
  providers: ProviderState;
  servers: Record<ProviderService, MockServer>;
  stop(): Promise<void>;
}

/**
 * Starts the mock providers with new keys, and the real relay with every provider address on them.
 * `environment` overrides the relay's variables; an empty value unsets one.
 */
export async function startPushHarness(
  environment: Record<string, string> = {},
): Promise<PushHarness> {
  const directory = await createTemporaryDirectory();
  const credentials = await createProviderCredentials(directory);
  const providers = new ProviderState();
  const servers = {
    'apns-production': await startMockApns('apns-production', credentials, providers),
    'apns-sandbox': await startMockApns('apns-sandbox', credentials, providers),
    fcm: await startMockFcm(credentials, providers),
  };

  async function stopMocks(): Promise<void> {
    await Promise.all(Object.values(servers).map(server => server.stop()));
    await rm(directory, { recursive: true, force: true });
  }

  const relay = await startRelayProcess({
    ...credentials.environment,
    APNS_PRODUCTION_URL: servers['apns-production'].url,
    APNS_SANDBOX_URL: servers['apns-sandbox'].url,
    FCM_URL: servers.fcm.url,
    FCM_TOKEN_URL: servers.fcm.url + TOKEN_PATH,
    RELAY_PORT: '0',
    ...environment,
  }).catch(async error => {
    await stopMocks();
    throw error;
  });

  return {
    relay,
    providers,
    servers,
    async stop() {
      await relay.stop();
      await stopMocks();
    },
  };
}
