import rateLimit from '@fastify/rate-limit';
import {
  RELAY_HEALTH_PATH,
  RELAY_PUSH_PATH,
  type RelayError,
  type RelayRequest,
  relayRequestSchema,
} from '@porthole/protocol';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import type { RelayConfig } from './config';
import { fitPayload } from './fitPayload';
import type { PushProvider } from './pushProvider';

/** Holds the session manager's largest request: 4 KiB of text in which JSON escapes every character. */
const MAX_BODY_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 10_000;

const ERROR_STATUSES = {
  invalid_request: 400,
  not_found: 404,
  token_unregistered: 410,
  body_too_large: 413,
  platform_not_configured: 422,
  provider_rejected: 422,
  rate_limited: 429,
  internal_error: 500,
  provider_unavailable: 502,
};

export type ServerOptions = Pick<RelayConfig, 'trustedProxies' | 'maxRequestsPerMinute'>;
export type PushProviders = Partial<Record<RelayRequest['platform'], PushProvider>>;

function sendError(
  reply: FastifyReply,
  code: keyof typeof ERROR_STATUSES,
  message: string,
): FastifyReply {
  return reply.code(ERROR_STATUSES[code]).send({ code, message } satisfies RelayError);
}

/** An error's message can quote the request, so it reaches neither the log nor the response. */
function handleError(
  { statusCode = 500, name, code }: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (statusCode === ERROR_STATUSES.rate_limited) {
    return sendError(reply, 'rate_limited', 'too many requests from this address');
  }
  if (statusCode === ERROR_STATUSES.body_too_large) {
    return sendError(reply, 'body_too_large', `body must be at most ${MAX_BODY_BYTES} bytes`);
  }
  if (statusCode < 500) {
    return sendError(reply, 'invalid_request', 'body must be valid JSON of type application/json');
  }
  request.log.error({ errorName: name, errorCode: code }, 'request failed');
  return sendError(reply, 'internal_error', 'the relay failed to handle the request');
}

async function forwardPush(
  providers: PushProviders,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { data: push, error } = relayRequestSchema.safeParse(request.body);
  if (error) {
    const problems = error.issues.map(
      ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
    );
    return sendError(reply, 'invalid_request', problems.join('; '));
  }
  const { platform } = push;
  const provider = providers[platform];
  if (!provider) {
    return sendError(
      reply,
      'platform_not_configured',
      `the relay has no credentials for platform ${platform}`,
    );
  }

  const failure = await provider.sendPush({ ...push, payload: fitPayload(push.payload) });
  if (!failure) return reply.code(204).send();
  request.log.warn({ platform, ...failure }, 'push failed');
  return sendError(reply, failure.code, `the ${platform} provider failed with ${failure.reason}`);
}

/** Without this, a connection that is busy when the server closes stays open for its keep-alive timeout. */
function closeConnectionsOnShutdown(server: FastifyInstance): void {
  server.addHook('onSend', async (_request, reply) => {
    if (!server.server.listening) reply.header('connection', 'close');
  });
}

/** Closing the server finishes the requests in progress, then closes `providers`. */
export async function createServer(
  { trustedProxies, maxRequestsPerMinute }: ServerOptions,
  providers: PushProviders,
): Promise<FastifyInstance> {
  const server = Fastify({
    logger: true,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies,
  });
  await server.register(rateLimit, { max: maxRequestsPerMinute, timeWindow: '1 minute' });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((_request, reply) =>
    sendError(reply, 'not_found', `pushes go to POST ${RELAY_PUSH_PATH}`),
  );
  closeConnectionsOnShutdown(server);
  server.addHook('onClose', async () => {
    await Promise.all(Object.values(providers).map(provider => provider.close?.()));
  });

  server.get(RELAY_HEALTH_PATH, { config: { rateLimit: false } }, async () => ({
    status: 'ok',
    platforms: Object.keys(providers),
  }));
  server.post(RELAY_PUSH_PATH, (request, reply) => forwardPush(providers, request, reply));
  return server;
}
