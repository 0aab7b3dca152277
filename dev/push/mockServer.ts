import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import { text as readText } from 'node:stream/consumers';
import { listenOnLoopback, type LoopbackListener } from '../ssh/loopback';
import type { ProviderCredentials } from './providerCredentials';

export interface MockRequest {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface MockResponse {
  status: number;
  json?: unknown;
}

export interface MockServer extends LoopbackListener {
  url: string;
  getConnectionCount(): number;
}

/** Serves HTTP/2 over TLS on a free loopback port; with `allowHTTP1`, HTTP/1.1 too. */
export async function startMockServer(
  options: ProviderCredentials['tlsOptions'] & { allowHTTP1: boolean },
  handleRequest: (request: MockRequest) => Promise<MockResponse>,
): Promise<MockServer> {
  let connectionCount = 0;

  const server = createSecureServer(options, (request, response) => {
    const { method, url: path, headers } = request;
    readText(request)
      .then(body => handleRequest({ method, path, headers, body }))
      .then(({ status, json }) => {
        response.writeHead(status, { 'content-type': 'application/json' });
        response.end(json === undefined ? '' : JSON.stringify(json));
      })
      .catch(error => response.destroy(error));
  });
  server.on('connection', () => (connectionCount += 1));
  const listener = await listenOnLoopback(server);

  return {
    ...listener,
    url: `https://${listener.address}:${listener.port}`,
    getConnectionCount: () => connectionCount,
  };
}
