// The package root also loads the server and the HTTP agents, which need modules that a phone lacks.

declare module 'ssh2/lib/client.js' {
  export { Client as default } from 'ssh2';
}

declare module 'ssh2/lib/protocol/keyParser.js' {
  import type { ParsedKey } from 'ssh2';

  export function parseKey(data: string, passphrase?: string): ParsedKey | Error;
}
