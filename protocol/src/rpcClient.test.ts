import { expect, test, vi } from 'vitest';
import { formatHandshake } from './handshake';
import { MAX_REQUEST_LINE_BYTES } from './limits';
import { formatJsonLine } from './lineFraming';
import { createRpcClient } from './rpcClient';

function createConnectedClient() {
  const rpcClient = createRpcClient({ writeText: vi.fn() });
  rpcClient.receiveText(formatHandshake('1.0.0'));
  return rpcClient;
}

test('discards shell output before the handshake', () => {
  const onHandshake = vi.fn();
  const { receiveText } = createRpcClient({ writeText: vi.fn(), onHandshake });

  receiveText(`Welcome\n{"not":"ours"}\nno newline${formatHandshake('1.2.3')}`);

  expect(onHandshake).toHaveBeenCalledExactlyOnceWith({ protocol: 1, version: '1.2.3' });
});

test('rejects requests when the host speaks another protocol version', async () => {
  const { client, receiveText } = createRpcClient({ writeText: vi.fn() });
  const request = client.listSessions({});

  receiveText(formatJsonLine({ porthole: { protocol: 2, version: '9.0.0' } }));

  await expect(request).rejects.toMatchObject({
    code: 'protocol_mismatch',
    details: { hostProtocol: 2 },
  });
});

test('rejects with the host’s error code', async () => {
  const { client, receiveText } = createConnectedClient();
  const request = client.markSessionRead({ sessionId: 's1' });

  receiveText(
    formatJsonLine({
      jsonrpc: '2.0',
      id: 1,
      error: { code: -32000, message: 'gone', data: { code: 'session_not_found' } },
    }),
  );

  await expect(request).rejects.toMatchObject({ code: 'session_not_found', message: 'gone' });
});

test('rejects a pending request when the connection closes', async () => {
  const { client, close } = createConnectedClient();
  const request = client.listSessions({});

  close();

  await expect(request).rejects.toMatchObject({ code: 'connection_closed' });
});

test('refuses a request past the line limit without sending it', async () => {
  const writeText = vi.fn();
  const { client } = createRpcClient({ writeText });

  const request = client.searchMessages({ query: 'x'.repeat(MAX_REQUEST_LINE_BYTES) });

  await expect(request).rejects.toMatchObject({ code: 'limit_exceeded' });
  expect(writeText).not.toHaveBeenCalled();
});

test('ignores an unknown notification', () => {
  const { client, receiveText } = createConnectedClient();
  const listener = vi.fn();
  client.addNotificationListener(listener);

  receiveText(formatJsonLine({ jsonrpc: '2.0', method: 'futureFeature', params: {} }));

  expect(listener).not.toHaveBeenCalled();
});
