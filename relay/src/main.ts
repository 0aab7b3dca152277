import { getErrorMessage } from '@porthole/protocol';
import closeWithGrace from 'close-with-grace';
import { createApnsProvider } from './apnsProvider';
import { readConfig } from './config';
import { createFcmProvider } from './fcmProvider';
import { createServer, type PushProviders } from './server';

/** Longer than a push can take: one token request and one provider request. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startRelay(): Promise<void> {
  const config = readConfig(process.env);
  const providers: PushProviders = {};
  if (config.apns) providers.ios = createApnsProvider(config.apns);
  if (config.fcm) providers.android = createFcmProvider(config.fcm);

  const server = await createServer(config, providers);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ signal, err: error }) => {
    server.log.info({ signal, errorName: error?.name }, 'shutting down');
    await server.close();
  });
  await server.listen({ host: config.host, port: config.port });
}

try {
  await startRelay();
} catch (error) {
  console.error(`The relay cannot start.\n${getErrorMessage(error)}`);
  process.exit(1);
}
