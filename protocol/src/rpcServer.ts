import {
  createJSONRPCErrorResponse,
  JSONRPCErrorCode,
  type JSONRPCErrorResponse,
  type JSONRPCID,
  JSONRPCServer,
} from 'json-rpc-2.0';
import * as z from 'zod';
import { getErrorMessage, HostError, type HostErrorCode } from './errors';
import { formatHandshake } from './handshake';
import { MAX_REQUEST_LINE_BYTES } from './limits';
import { createLineReader, formatJsonLine, parseJsonLine } from './lineFraming';
import {
  type HostNotification,
  METHOD_NAMES,
  type MethodName,
  METHODS,
  type RequestHandlers,
} from './methods';

export interface RpcServerOptions {
  version: string;
  handlers: RequestHandlers;
  writeText(text: string): void;
  /** Called with each failure that is not a `HostError`. */
  reportError(error: unknown): void;
  /** Called with the number of requests that have no response yet. */
  onPendingRequestCountChange?(count: number): void;
}

const APPLICATION_ERROR_CODE = -32000;

const JSON_RPC_ERROR_CODES: Partial<Record<HostErrorCode, number>> = {
  invalid_request: JSONRPCErrorCode.InvalidRequest,
  unknown_method: JSONRPCErrorCode.MethodNotFound,
  internal_error: JSONRPCErrorCode.InternalError,
};

const idSchema = z.union([z.string(), z.number(), z.null()]);

const requestSchema = z.object({
  jsonrpc: z.literal('2.0'),
  id: idSchema.optional(),
  method: z.string(),
  params: z.unknown().optional(),
});

function createErrorResponse(id: JSONRPCID, error: unknown): JSONRPCErrorResponse {
  const { code, message, details } =
    error instanceof HostError ? error : new HostError('internal_error', getErrorMessage(error));
  const jsonRpcCode = JSON_RPC_ERROR_CODES[code] ?? APPLICATION_ERROR_CODE;
  return createJSONRPCErrorResponse(id, jsonRpcCode, message, { code, ...details });
}

function callHandler(handlers: RequestHandlers, method: MethodName, params: unknown): unknown {
  const parsed = METHODS[method].params.safeParse(params ?? {});
  if (!parsed.success) {
    throw new HostError(
      'invalid_request',
      `params of ${method} are invalid: ${z.prettifyError(parsed.error)}`,
    );
  }
  // TypeScript cannot correlate `handlers[method]` with `METHODS[method]` across the union of names.
  const handler = handlers[method] as (params: unknown) => unknown;
  return handler(parsed.data);
}

export function formatNotification(notification: HostNotification): string {
  return formatJsonLine({ jsonrpc: '2.0', ...notification });
}

/** Writes the handshake and returns the function that takes the client's text, in chunks of any size. */
export function startRpcServer({
  version,
  handlers,
  writeText,
  reportError,
  onPendingRequestCountChange,
}: RpcServerOptions): (chunk: string) => void {
  let pendingRequestCount = 0;
  const server = new JSONRPCServer({
    errorListener: (_message, error) => {
      if (!(error instanceof HostError)) reportError(error);
    },
  });
  server.mapErrorToJSONRPCErrorResponse = createErrorResponse;
  for (const method of METHOD_NAMES) {
    server.addMethod(method, params => callHandler(handlers, method, params));
  }

  function writeError(id: JSONRPCID, error: HostError): void {
    writeText(formatJsonLine(createErrorResponse(id, error)));
  }

  async function handleLine(line: string): Promise<void> {
    const message = parseJsonLine(line);
    const request = requestSchema.safeParse(message).data;
    if (!request) {
      const id = z.object({ id: idSchema }).safeParse(message).data?.id ?? null;
      return writeError(
        id,
        new HostError('invalid_request', 'the line is not a JSON-RPC 2.0 request'),
      );
    }
    if (!server.hasMethod(request.method)) {
      return writeError(
        request.id ?? null,
        new HostError('unknown_method', `method ${request.method} does not exist`),
      );
    }
    onPendingRequestCountChange?.(++pendingRequestCount);
    const response = await server.receive(request);
    if (response) writeText(formatJsonLine(response));
    onPendingRequestCountChange?.(--pendingRequestCount);
  }

  writeText(formatHandshake(version));
  return createLineReader(line => void handleLine(line).catch(reportError), {
    maxByteCount: MAX_REQUEST_LINE_BYTES,
    onLimitExceeded() {
      const details = { limitName: 'request line bytes', limit: MAX_REQUEST_LINE_BYTES };
      writeError(
        null,
        new HostError(
          'limit_exceeded',
          `${details.limitName} must be at most ${details.limit}`,
          details,
        ),
      );
    },
  });
}
