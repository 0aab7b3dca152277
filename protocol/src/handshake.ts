import * as z from 'zod';
import { formatJsonLine, parseJsonLine } from './lineFraming';

export const PROTOCOL_VERSION = 1;

/** The only command that the app runs on the computer. */
export const CONNECT_COMMAND = '~/.porthole/bin/porthole connect';

/** Where the app uploads images, relative to the home directory. */
export const UPLOAD_DIRECTORY = '.cache/agent-uploads';

const handshakeLineSchema = z.object({
  porthole: z.object({ protocol: z.number(), version: z.string() }),
});
export type Handshake = z.infer<typeof handshakeLineSchema>['porthole'];

/** The leading newline ends any unterminated text that a shell start-up file printed. */
export function formatHandshake(version: string): string {
  return `\n${formatJsonLine({ porthole: { protocol: PROTOCOL_VERSION, version } })}`;
}

export function parseHandshake(line: string): Handshake | undefined {
  return handshakeLineSchema.safeParse(parseJsonLine(line)).data?.porthole;
}
