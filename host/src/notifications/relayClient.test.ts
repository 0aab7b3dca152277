import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import * as z from 'zod';
import { createRegistration, SAMPLE_PAYLOAD } from '../../../dev/push/testFixtures';
import { fetchRelayHealth, postPush } from './relayClient';

async function startServer(sendResponse: (response: ServerResponse) => void) {
  const requestedPaths: (string | undefined)[] = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    request.resume().on('end', () => sendResponse(response));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = z.object({ port: z.number() }).parse(server.address());
  return { url: `http://127.0.0.1:${port}`, requestedPaths };
}

test('posts below the path of the relay address', async () => {
  const { url, requestedPaths } = await startServer(response => response.writeHead(204).end());

  await postPush(createRegistration({ relayUrl: `${url}/porthole/` }), SAMPLE_PAYLOAD);

  expect(requestedPaths).toEqual(['/porthole/v1/push']);
});

test('does not follow a redirect', async () => {
  const { url, requestedPaths } = await startServer(response =>
    response.writeHead(307, { location: '/moved' }).end(),
  );

  const result = await postPush(createRegistration({ relayUrl: url }), SAMPLE_PAYLOAD);

  expect(result).toEqual({ outcome: 'rejected', reason: 'HTTP 307' });
  expect(requestedPaths).toEqual(['/v1/push']);
});

test('reports a dropped connection as unavailable', async () => {
  const { url } = await startServer(response => response.destroy());

  const result = await postPush(createRegistration({ relayUrl: url }), SAMPLE_PAYLOAD);

  expect(result.outcome).toBe('unavailable');
});

test('does not take another web server for a relay', async () => {
  const { url } = await startServer(response => response.end('<html></html>'));

  await expect(fetchRelayHealth(url)).rejects.toThrow('HTTP 200 without a relay’s health report');
});
