import { once } from 'node:events';
import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import type { Socket } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { z } from 'zod';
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

export interface MockServer {
  url: string;
  getConnectionCount(): number;
  dropConnections(): void;
  stop(): Promise<void>;
}

/** Serves HTTP/2 over TLS on a free loopback port; with `allowHTTP1`, HTTP/1.1 too. */
export async function startMockServer(
  options: ProviderCredentials['tlsOptions'] & { allowHTTP1: boolean },
  handleRequest: (request: MockRequest) => Promise<MockResponse>,
): Promise<MockServer> {
  const sockets = new Set<Socket>();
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
  server.on('connection', (socket: Socket) => {
    connectionCount += 1;
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());
  const dropConnections = () => sockets.forEach(socket => socket.destroy());

  return {
    url: `https://127.0.0.1:${port}`,
    getConnectionCount: () => connectionCount,
    dropConnections,
    stop() {
      dropConnections();
      return new Promise(resolve => server.close(() => resolve()));
    },
  };
}
