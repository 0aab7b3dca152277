import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { dirname } from 'node:path';
import { WebSocketServer } from 'ws';

/** Computes the result of each method from its params. A method without an entry gets no response. */
export type FakeMethods = Record<string, (params: { threadId: string }) => object>;

/** Stands in for the socket of Codex's shared daemon, for faults that the real one cannot be made to show. */
export async function startFakeAppServer(socketPath: string, methods: FakeMethods) {
  await mkdir(dirname(socketPath), { recursive: true });
  const httpServer = createServer().listen(socketPath);
  const server = new WebSocketServer({ server: httpServer });
  const allMethods: FakeMethods = { initialize: () => ({}), ...methods };
  const clientMessages: unknown[] = [];

  server.on('connection', client => {
    client.on('message', data => {
      const message = JSON.parse(data.toString());
      clientMessages.push(message);
      const result = allMethods[message.method]?.(message.params);
      if (result) client.send(JSON.stringify({ id: message.id, result }));
    });
  });
  await once(httpServer, 'listening');

  return {
    clientMessages,
    sendText: (text: string) => server.clients.forEach(client => client.send(text)),
    async stop() {
      const closed = new Promise(resolve => httpServer.close(resolve));
      httpServer.closeAllConnections();
      server.clients.forEach(client => client.terminate());
      await closed;
    },
  };
}
