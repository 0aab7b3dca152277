import { getErrorMessage, parseJsonLine } from '@porthole/protocol';
import { z } from 'zod';

const FORMAT_VERSION = 1;

export type StorageErrorCode = 'read_failed' | 'write_failed' | 'newer_format' | 'invalid_data';

export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, key: string, cause?: unknown) {
    super(`key ${key}: ${code}${cause === undefined ? '' : `: ${getErrorMessage(cause)}`}`);
    this.name = 'StorageError';
    this.code = code;
  }
}

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

export type ParsedDocument<Value> =
  { status: 'valid'; value: Value } | { status: 'newer_format' | 'invalid_data' };

export function formatDocument(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: value });
}

export function parseDocument<Value>(
  text: string,
  schema: z.ZodType<Value>,
): ParsedDocument<Value> {
  const envelope = envelopeSchema.safeParse(parseJsonLine(text)).data;
  if (!envelope) return { status: 'invalid_data' };
  if (envelope.version > FORMAT_VERSION) return { status: 'newer_format' };
  const parsed = schema.safeParse(envelope.data);
  return parsed.success ? { status: 'valid', value: parsed.data } : { status: 'invalid_data' };
}
