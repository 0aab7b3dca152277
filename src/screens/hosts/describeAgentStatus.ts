import { AGENT_DESCRIPTORS } from '@porthole/protocol';
import type { HostInfo } from '../../connection/connectionTestReport';

/** Returns an agent's status in the user's words, with the command that makes it ready. */
export function describeAgentStatus({ kind, status }: HostInfo['agents'][number]): string {
  const { name, installCommand, signInCommand } = AGENT_DESCRIPTORS[kind];
  switch (status) {
    case 'ready':
      return `${name} is ready.`;
    case 'signed_out':
      return `${name} is signed out. Run “${signInCommand}” on the computer.`;
    case 'not_installed':
      return `${name} isn’t installed. To add it, run “${installCommand}”.`;
  }
}
