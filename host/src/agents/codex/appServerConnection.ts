import { once } from 'node:events';
import { createConnection } from 'node:net';
import { getErrorMessage, HostError } from '@porthole/protocol';
import { createJSONRPCErrorResponse, JSONRPCClient, JSONRPCErrorCode } from 'json-rpc-2.0';
import type { WebSocket } from 'ws';
import { HOST_VERSION } from '../../installation';
import type { ClientMethods, RpcId, ThreadMessage } from './messageTypes';

const REQUEST_TIMEOUT_MS = 60_000;

/** High-volume notifications that the adapter does not read. */
const UNUSED_NOTIFICATION_METHODS = [
  'item/commandExecution/outputDelta',
  'item/fileChange/patchUpdated',
  'item/plan/delta',
  'item/reasoning/summaryTextDelta',
  'item/reasoning/textDelta',
  'turn/diff/updated',
];

export const CONNECTION_LOST_MESSAGE =
  'Codex’s background server stopped. Send a message to continue.';

interface ConnectionListener {
  onMessage(message: ThreadMessage): void;
  onClose(): void;
}

/** One JSON-RPC connection to Codex's app-server, which all threads share. */
export class AppServerConnection {
  private readonly listeners = new Set<ConnectionListener>();
  private readonly rpcClient = new JSONRPCClient(request => this.sendMessage(request));

  private constructor(
    private readonly webSocket: WebSocket,
    private readonly logMessage: (message: string) => void,
  ) {
    webSocket.on('message', data => this.receiveText(data.toString()));
    webSocket.on('error', error => logMessage(`codex connection: ${error.message}`));
    webSocket.on('close', () => {
      this.rpcClient.rejectAllPendingRequests(CONNECTION_LOST_MESSAGE);
      [...this.listeners].forEach(listener => listener.onClose());
    });
  }

  static async open(
    socketPath: string,
    logMessage: (message: string) => void,
  ): Promise<AppServerConnection> {
    const { WebSocket } = await import('ws');
    const socket = createConnection(socketPath);
    const webSocket = new WebSocket('ws://localhost/', {
      createConnection: () => socket,
      handshakeTimeout: REQUEST_TIMEOUT_MS,
      perMessageDeflate: false,
      // Code that awaits a response then runs before the next message is dispatched.
      allowSynchronousEvents: false,
    });
    await once(webSocket, 'open');
    // An idle connection must not keep a command such as `porthole doctor` from exiting.
    socket.unref();

    const connection = new AppServerConnection(webSocket, logMessage);
    await connection.sendRequest('initialize', {
      clientInfo: { name: 'porthole', title: 'Porthole', version: HOST_VERSION },
      capabilities: {
        experimentalApi: true,
        optOutNotificationMethods: UNUSED_NOTIFICATION_METHODS,
      },
    });
    connection.sendMessage({ method: 'initialized' });
    return connection;
  }

  get isOpen(): boolean {
    return this.webSocket.readyState === this.webSocket.OPEN;
  }

  /** Returns the function that removes `listener`. */
  addListener(listener: ConnectionListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Rejects with `agent_failed` and Codex's own message. */
  async sendRequest<Method extends keyof ClientMethods>(
    method: Method,
    params: Parameters<ClientMethods[Method]>[0],
  ): Promise<ReturnType<ClientMethods[Method]>> {
    const createTimeoutResponse = (id: RpcId | null) =>
      createJSONRPCErrorResponse(id, 0, `Codex didn’t respond to ${method}. Try again.`);
    try {
      return await this.rpcClient
        .timeout(REQUEST_TIMEOUT_MS, createTimeoutResponse)
        .request(method, params);
    } catch (error) {
      throw new HostError('agent_failed', getErrorMessage(error));
    }
  }

  sendResponse(id: RpcId, result: object): void {
    this.sendMessage({ id, result });
  }

  refuseRequest({ id, method }: { id: RpcId; method: string }): void {
    const message = `method ${method} is not supported by this client`;
    this.sendMessage({ id, error: { code: JSONRPCErrorCode.MethodNotFound, message } });
  }

  private sendMessage(message: object): void {
    if (!this.isOpen) throw new HostError('agent_failed', CONNECTION_LOST_MESSAGE);
    this.webSocket.send(JSON.stringify(message));
  }

  private receiveText(text: string): void {
    try {
      const message = JSON.parse(text);
      if (message.method === undefined) return this.rpcClient.receive(message);
      if (typeof message.params?.threadId === 'string') {
        return [...this.listeners].forEach(listener => listener.onMessage(message));
      }
      if (message.id === undefined) return;
      this.logMessage(`codex: refused the request ${message.method}, which names no thread`);
      this.refuseRequest(message);
    } catch (error) {
      // The error's message can quote the text, which must stay out of the log.
      const errorName = error instanceof Error ? error.name : typeof error;
      this.logMessage(`codex: skipped a message of ${text.length} characters (${errorName})`);
    }
  }
}

/** Codex gives most errors the same code, so only their text tells them apart. */
export function hasErrorText(error: unknown, text: string): boolean {
  return getErrorMessage(error).includes(text);
}

/** True when the thread has been unloaded or is not on disk, where Codex writes it at its first prompt. */
export function isMissingThreadError(error: unknown): boolean {
  return ['no rollout found', 'thread not loaded', 'thread not found'].some(text =>
    hasErrorText(error, text),
  );
}
