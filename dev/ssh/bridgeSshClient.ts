import { createBirpc } from 'birpc';
import type {
  SshChannelListener,
  SshClient,
  SshConnection,
  SshConnectOptions,
} from '../../src/ssh/sshClient';
import { SshError } from '../../src/ssh/sshError';
import {
  BRIDGE_RPC_OPTIONS,
  type BridgeBrowserFunctions,
  type BridgeServerFunctions,
} from './bridgeProtocol';

/** The part of a browser's `WebSocket` that the bridge uses. */
export interface BridgeSocket {
  send(data: string): void;
  close(): void;
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
}

type OpenBridgeSocket = (url: string) => BridgeSocket;

async function openRpc<Functions extends object>(socket: BridgeSocket, functions: Functions) {
  const server = createBirpc<BridgeServerFunctions, Functions>(functions, {
    ...BRIDGE_RPC_OPTIONS,
    eventNames: ['writeText', 'closeChannel'],
    post: data => socket.send(data),
    on: listener => socket.addEventListener('message', event => listener(event.data)),
  });
  await new Promise<void>((resolve, reject) => {
    socket.addEventListener('open', resolve);
    socket.addEventListener('error', () => {
      reject(new SshError('unreachable', 'the SSH bridge refused the connection'));
    });
  });
  return { server };
}

async function connect(socket: BridgeSocket, options: SshConnectOptions): Promise<SshConnection> {
  const channelListeners = new Map<number, SshChannelListener>();
  const progressListeners = new Map<number, (sentByteCount: number) => void>();
  let nextId = 0;

  function reportChannelClose(channelId: number, exitCode: number | null): void {
    const listener = channelListeners.get(channelId);
    channelListeners.delete(channelId);
    listener?.onClose(exitCode ?? undefined);
  }

  const closed = new Promise<void>(resolve => socket.addEventListener('close', () => resolve()));
  void closed.then(() => [...channelListeners.keys()].forEach(id => reportChannelClose(id, null)));

  async function rejectOnClose<Result>(call: Promise<Result>): Promise<Result> {
    const closeRejection = closed.then(() => {
      throw new SshError('connection_lost', 'the connection is closed');
    });
    return Promise.race([call, closeRejection]);
  }

  const { server } = await openRpc<BridgeBrowserFunctions>(socket, {
    loadCredential: () => options.loadCredential(),
    verifyHostKey: (fingerprint, keyType) => options.verifyHostKey(fingerprint, keyType),
    answerPrompts: request => options.answerPrompts(request),
    reportBanner: text => options.onBanner(text),
    reportStdout: (channelId, text) => channelListeners.get(channelId)?.onStdout(text),
    reportStderr: (channelId, text) => channelListeners.get(channelId)?.onStderr(text),
    reportChannelClose,
    reportProgress: (uploadId, sentByteCount) => progressListeners.get(uploadId)?.(sentByteCount),
  });
  const { address, port, username, pinnedHostKeyType } = options;
  await rejectOnClose(server.connect({ address, port, username, pinnedHostKeyType }));

  return {
    closed,
    async openChannel(command, listener) {
      const channelId = nextId++;
      channelListeners.set(channelId, listener);
      await rejectOnClose(server.openChannel(channelId, command));
      return {
        writeText: text => void server.writeText(channelId, text),
        close: () => void server.closeChannel(channelId),
      };
    },
    uploadFile(relativePath, data, onProgress) {
      const uploadId = nextId++;
      progressListeners.set(uploadId, onProgress);
      return rejectOnClose(server.uploadFile(uploadId, relativePath, [...data])).finally(() =>
        progressListeners.delete(uploadId),
      );
    },
    downloadFile: async path => Uint8Array.from(await rejectOnClose(server.downloadFile(path))),
    checkAlive: timeoutMs => Promise.race([server.checkAlive(timeoutMs), closed.then(() => false)]),
    close: () => socket.close(),
  };
}

/** An `SshClient` for the browser that forwards every call to the bridge at `url`. */
export function createBridgeSshClient(
  url: string,
  openSocket: OpenBridgeSocket = socketUrl => new WebSocket(socketUrl),
): SshClient {
  async function callOnce<Result>(
    call: (server: BridgeServerFunctions) => Promise<Result>,
  ): Promise<Result> {
    const socket = openSocket(url);
    const { server } = await openRpc(socket, {});
    return call(server).finally(() => socket.close());
  }

  return {
    async connect(options) {
      const abortError = new SshError('aborted', 'connect was aborted');
      if (options.signal.aborted) throw abortError;

      const socket = openSocket(url);
      const closeSocket = () => socket.close();
      options.signal.addEventListener('abort', closeSocket);
      try {
        return await connect(socket, options);
      } catch (error) {
        closeSocket();
        throw options.signal.aborted ? abortError : error;
      } finally {
        options.signal.removeEventListener('abort', closeSocket);
      }
    },
    parsePrivateKey: (text, passphrase) =>
      callOnce(server => server.parsePrivateKey(text, passphrase)),
    generateKeyPair: () => callOnce(server => server.generateKeyPair()),
  };
}
