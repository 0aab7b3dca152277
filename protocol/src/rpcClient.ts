import { isJSONRPCResponse, JSONRPCClient, JSONRPCErrorException } from 'json-rpc-2.0';
import { HostError, hostErrorCodeSchema, hostErrorDetailsSchema } from './errors';
import { type Handshake, parseHandshake, PROTOCOL_VERSION } from './handshake';
import { assertWithinLimit, MAX_REQUEST_LINE_BYTES } from './limits';
import { createLineReader, formatJsonLine, parseJsonLine } from './lineFraming';
import {
  type HostNotification,
  hostNotificationSchema,
  METHOD_NAMES,
  type MethodName,
  type MethodParams,
  type MethodResult,
  METHODS,
} from './methods';
import { getUtf8ByteCount } from './utf8';

export type HostRequests = {
  [Name in MethodName]: (params: MethodParams<Name>) => Promise<MethodResult<Name>>;
};

/** Calls a host. Every request rejects with a `HostError`. */
export interface HostClient extends HostRequests {
  /**
   * Returns the function that removes `listener`. A notification can arrive before the promise of an
   * earlier request settles, so subscribers compare `seq` and `deltaIndex` and do not rely on order.
   */
  addNotificationListener(listener: (notification: HostNotification) => void): () => void;
}

export interface RpcClientOptions {
  writeText(text: string): void;
  /** Called when the host has identified itself. Requests may be sent earlier, which saves a round trip. */
  onHandshake?(handshake: Handshake): void;
  /** Called with `protocol_mismatch`, after which the client is closed. */
  onProtocolMismatch?(error: HostError): void;
}

export interface RpcClient {
  client: HostClient;
  /** Takes the host's output, in chunks of any size. */
  receiveText(chunk: string): void;
  /** Rejects pending and later requests with `error`, by default `connection_closed`. */
  close(error?: HostError): void;
}

/** An upper bound for the `jsonrpc` and `id` members of a request. */
const ENVELOPE_BYTES = 64;

const errorDataSchema = hostErrorDetailsSchema.extend({ code: hostErrorCodeSchema });

function convertRpcError(error: JSONRPCErrorException): HostError {
  const { code, ...details } = errorDataSchema.catch({ code: 'internal_error' }).parse(error.data);
  return new HostError(code, error.message, details);
}

export function createRpcClient({
  writeText,
  onHandshake,
  onProtocolMismatch,
}: RpcClientOptions): RpcClient {
  const listeners = new Set<(notification: HostNotification) => void>();
  const jsonRpcClient = new JSONRPCClient(request => writeText(formatJsonLine(request)));
  let hasHandshake = false;
  let closeError: HostError | undefined;

  function close(
    error = new HostError('connection_closed', 'the connection to the host is closed'),
  ): void {
    closeError ??= error;
    jsonRpcClient.rejectAllPendingRequests(error.message);
  }

  async function sendRequest(method: MethodName, params: object): Promise<unknown> {
    if (closeError) throw closeError;
    assertWithinLimit(
      'request line bytes',
      getUtf8ByteCount(JSON.stringify({ method, params })) + ENVELOPE_BYTES,
      MAX_REQUEST_LINE_BYTES,
    );
    try {
      return METHODS[method].result.parse(await jsonRpcClient.request(method, params));
    } catch (error) {
      if (!(error instanceof JSONRPCErrorException)) {
        throw new HostError(
          'internal_error',
          `the result of ${method} is invalid: ${String(error)}`,
        );
      }
      // Only errors from the host carry `data`; the others come from `close` or a failed write.
      if (error.data === undefined)
        throw closeError ?? new HostError('connection_closed', error.message);
      throw convertRpcError(error);
    }
  }

  function receiveHandshake(line: string): void {
    const handshake = parseHandshake(line);
    if (!handshake) return;
    if (handshake.protocol !== PROTOCOL_VERSION) {
      const message = `protocol must be ${PROTOCOL_VERSION}, received ${handshake.protocol}`;
      const error = new HostError('protocol_mismatch', message, {
        hostProtocol: handshake.protocol,
      });
      close(error);
      onProtocolMismatch?.(error);
      return;
    }
    hasHandshake = true;
    onHandshake?.(handshake);
  }

  function receiveLine(line: string): void {
    if (closeError) return;
    if (!hasHandshake) return receiveHandshake(line);

    const message = parseJsonLine(line);
    if (typeof message !== 'object' || message === null) return;
    if (isJSONRPCResponse(message)) return jsonRpcClient.receive(message);

    const notification = hostNotificationSchema.safeParse(message).data;
    // A copy, so that a listener added by another listener does not receive this notification.
    if (notification) [...listeners].forEach(listener => listener(notification));
  }

  // `Object.fromEntries` loses the key types; `sendRequest` checks each result against its schema.
  const requests = Object.fromEntries(
    METHOD_NAMES.map(method => [method, (params: object) => sendRequest(method, params)]),
  ) as HostRequests;

  return {
    client: {
      ...requests,
      addNotificationListener(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    receiveText: createLineReader(receiveLine),
    close,
  };
}
