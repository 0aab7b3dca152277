import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { createBirpc } from 'birpc';
import { type WebSocket, WebSocketServer } from 'ws';
import type { SshChannel, SshConnection } from '../../src/ssh/sshClient';
import { SshError } from '../../src/ssh/sshError';
import {
  BRIDGE_RPC_OPTIONS,
  type BridgeBrowserFunctions,
  type BridgeServerFunctions,
} from './bridgeProtocol';
import { getListeningPort, LOOPBACK_ADDRESS } from './loopback';
import { createNodeSshClient } from './nodeSshClient';

export interface SshBridge {
  /** Contains the token. */
  url: string;
  close(): Promise<void>;
}

function serveBrowser(webSocket: WebSocket): void {
  const sshClient = createNodeSshClient();
  const abortController = new AbortController();
  const channels = new Map<number, SshChannel>();
  let connection: SshConnection | undefined;

  function getConnection(): SshConnection {
    if (!connection) throw new SshError('connection_lost', 'connect has not succeeded');
    return connection;
  }

  const functions: BridgeServerFunctions = {
    async connect(target) {
      connection = await sshClient.connect({
        ...target,
        signal: abortController.signal,
        loadCredential: () => browser.loadCredential(),
        verifyHostKey: (fingerprint, keyType) => browser.verifyHostKey(fingerprint, keyType),
        answerPrompts: request => browser.answerPrompts(request),
        onBanner: text => void browser.reportBanner(text),
      });
      void connection.closed.then(() => webSocket.close());
    },
    async openChannel(channelId, command) {
      const channel = await getConnection().openChannel(command, {
        onStdout: text => void browser.reportStdout(channelId, text),
        onStderr: text => void browser.reportStderr(channelId, text),
        onClose: exitCode => void browser.reportChannelClose(channelId, exitCode ?? null),
      });
      channels.set(channelId, channel);
    },
    writeText: (channelId, text) => channels.get(channelId)?.writeText(text),
    closeChannel: channelId => channels.get(channelId)?.close(),
    uploadFile: (uploadId, relativePath, bytes) =>
      getConnection().uploadFile(relativePath, Uint8Array.from(bytes), sentByteCount => {
        void browser.reportProgress(uploadId, sentByteCount);
      }),
    downloadFile: async path => [...(await getConnection().downloadFile(path))],
    checkAlive: timeoutMs => getConnection().checkAlive(timeoutMs),
    parsePrivateKey: sshClient.parsePrivateKey,
    generateKeyPair: sshClient.generateKeyPair,
  };

  const browser = createBirpc<BridgeBrowserFunctions, BridgeServerFunctions>(functions, {
    ...BRIDGE_RPC_OPTIONS,
    eventNames: [
      'reportBanner',
      'reportStdout',
      'reportStderr',
      'reportChannelClose',
      'reportProgress',
    ],
    post: data => webSocket.send(data),
    on: listener => webSocket.on('message', data => listener(data)),
  });

  webSocket.on('error', () => webSocket.terminate());
  webSocket.on('close', () => {
    abortController.abort();
    connection?.close();
  });
}

/** Runs the app's SSH client for pages at `allowedOrigins`, since a browser cannot open TCP. */
export async function startSshBridge(options: { allowedOrigins: string[] }): Promise<SshBridge> {
  const path = `/?token=${randomBytes(24).toString('hex')}`;
  const expectedPath = Buffer.from(path);

  function verifyClient({ origin, req }: { origin: string; req: IncomingMessage }): boolean {
    const requestPath = Buffer.from(req.url ?? '');
    const hasToken =
      requestPath.length === expectedPath.length && timingSafeEqual(requestPath, expectedPath);
    return hasToken && options.allowedOrigins.includes(origin);
  }

  const server = new WebSocketServer({ host: LOOPBACK_ADDRESS, port: 0, verifyClient });
  server.on('connection', serveBrowser);
  await once(server, 'listening');

  return {
    url: `ws://${LOOPBACK_ADDRESS}:${getListeningPort(server)}${path}`,
    async close() {
      server.clients.forEach(webSocket => webSocket.terminate());
      await new Promise(resolve => server.close(resolve));
    },
  };
}
