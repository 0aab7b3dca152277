import { BUILT_IN_COMMANDS } from '../agents';

export interface BuiltInCommand {
  name: (typeof BUILT_IN_COMMANDS)[number]['name'];
  argument: string;
}

/** Returns `undefined` for any other text, such as an agent's own command or a path. */
export function parseBuiltInCommand(text: string): BuiltInCommand | undefined {
  const [, typedName, argument = ''] = /^\/(\S+)(?:\s+([^]*))?$/.exec(text.trim()) ?? [];
  const command = BUILT_IN_COMMANDS.find(({ name }) => name === typedName?.toLowerCase());
  return command && { name: command.name, argument };
}
