import * as z from 'zod';

export const hostErrorCodeSchema = z.enum([
  'invalid_request',
  'unknown_method',
  'limit_exceeded',
  'session_not_found',
  'session_busy',
  'request_not_pending',
  'message_not_queued',
  'detail_not_found',
  'terminal_owns_session',
  'agent_not_installed',
  'agent_signed_out',
  'agent_failed',
  'directory_not_found',
  'directory_not_readable',
  'directory_not_trusted',
  'file_not_found',
  'git_failed',
  'storage_failed',
  'internal_error',
  // Raised by the client itself; the host never sends these.
  'connection_closed',
  'protocol_mismatch',
]);
export type HostErrorCode = z.infer<typeof hostErrorCodeSchema>;

export const hostErrorDetailsSchema = z.object({
  limitName: z.string().optional(),
  limit: z.number().optional(),
  /** With `directory_not_trusted`: the configuration files that would run programs. */
  paths: z.array(z.string()).optional(),
  /** With `protocol_mismatch`: the protocol version that the host speaks. */
  hostProtocol: z.number().optional(),
});
export type HostErrorDetails = z.infer<typeof hostErrorDetailsSchema>;

/** An error with a stable `code`. It crosses the connection as JSON-RPC `error.data`. */
export class HostError extends Error {
  readonly code: HostErrorCode;
  readonly details: HostErrorDetails;

  constructor(code: HostErrorCode, message: string, details: HostErrorDetails = {}) {
    super(message);
    this.name = 'HostError';
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: HostErrorCode): error is HostError {
  return error instanceof HostError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
