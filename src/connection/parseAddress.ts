export interface ParsedAddress {
  address: string;
  /** As typed, so that the form can report an invalid port. */
  port?: string;
  username?: string;
}

/** The options of OpenSSH's `ssh` that take a value. */
const VALUE_OPTION_PATTERN = /^-([BbcDEeFIiJLlmOoPpQRSWw])(.*)$/;
const BRACKETED_ADDRESS_PATTERN = /^\[(.+)\](?::(.*))?$/;
const ADDRESS_WITH_PORT_PATTERN = /^([^:]+):([^:/]*)$/;

function parseDestination(destination: string): ParsedAddress {
  const authority = destination.replace(/^ssh:\/\//i, '').replace(/\/$/, '');
  const separatorIndex = authority.lastIndexOf('@');
  const username = authority.slice(0, Math.max(separatorIndex, 0));
  const hostAndPort = authority.slice(separatorIndex + 1);
  const match =
    BRACKETED_ADDRESS_PATTERN.exec(hostAndPort) ?? ADDRESS_WITH_PORT_PATTERN.exec(hostAndPort);
  return {
    address: match?.[1] ?? hostAndPort,
    port: match?.[2] || undefined,
    username: username || undefined,
  };
}

function parseSshArguments(args: string[]): ParsedAddress {
  const options: Record<string, string | undefined> = {};
  let destination: string | undefined;
  for (let index = 0; index < args.length; index += 1) {
    const argument = args[index] ?? '';
    const [, optionName, attachedValue] = VALUE_OPTION_PATTERN.exec(argument) ?? [];
    if (optionName && attachedValue) {
      options[optionName] = attachedValue;
    } else if (optionName) {
      index += 1;
      options[optionName] = args[index];
    } else if (!argument.startsWith('-')) {
      destination ??= argument;
    }
  }
  const { address, port, username } = parseDestination(destination ?? '');
  return { address, port: options.p ?? port, username: options.l ?? username };
}

/** Parses an address as people type it: `me@studio:2222`, `ssh -p 2222 me@studio`, `[fd7a::1]:22`. */
export function parseAddress(text: string): ParsedAddress {
  const [command, ...args] = text.trim().split(/\s+/);
  const isSshCommand = command?.toLowerCase() === 'ssh' && args.length > 0;
  return isSshCommand ? parseSshArguments(args) : parseDestination(text.trim());
}
