import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const SYSTEM_DIRECTORIES = ['/usr/bin', '/bin', '/usr/sbin', '/usr/local/bin', '/opt/homebrew/bin'];
const SFTP_SERVER_DIRECTORIES = [
  '/usr/lib/openssh',
  '/usr/libexec',
  '/usr/libexec/openssh',
  '/usr/lib/ssh',
];

export function findProgram(name: string, directories = SYSTEM_DIRECTORIES): string {
  const programPath = directories.map(directory => `${directory}/${name}`).find(existsSync);
  if (!programPath) throw new Error(`${name} must be installed in ${directories.join(' or ')}`);
  return programPath;
}

function quoteForShell(text: string): string {
  return `'${text.replaceAll("'", "'\\''")}'`;
}

/**
 * sshd takes the home directory and the shell from the account, which tests must not change. This
 * forced command runs the requested command as sshd would for an account with the given ones.
 */
export function formatSessionScript(homeDirectory: string, shellName: string): string {
  const shellPath = findProgram(shellName);
  const variables = [
    `HOME=${homeDirectory}`,
    `SHELL=${shellPath}`,
    `USER=${userInfo().username}`,
    'PATH=/usr/bin:/bin',
  ].map(quoteForShell);
  return `#!/bin/sh
cd ${quoteForShell(homeDirectory)} || exit
exec env -i ${variables.join(' ')} SSH_CLIENT="$SSH_CLIENT" SSH_CONNECTION="$SSH_CONNECTION" \\
  ${quoteForShell(shellPath)} -c "$SSH_ORIGINAL_COMMAND"
`;
}

interface SshdConfigOptions {
  /** Holds `authorized_keys` and the `session` script. */
  directory: string;
  hostKeyPaths: string[];
  extraLines: string[];
}

export function formatSshdConfig({ directory, hostKeyPaths, extraLines }: SshdConfigOptions) {
  const lines = [
    // sshd uses the first value of a keyword.
    ...extraLines,
    ...hostKeyPaths.map(keyPath => `HostKey ${keyPath}`),
    `AuthorizedKeysFile ${directory}/authorized_keys`,
    `ForceCommand ${directory}/session`,
    // Keeps the account's shell, which starts the forced command, from reading its real start-up files.
    `SetEnv HOME=${directory}`,
    `Subsystem sftp ${findProgram('sftp-server', SFTP_SERVER_DIRECTORIES)}`,
    'PermitUserRC no',
    'PasswordAuthentication no',
    'KbdInteractiveAuthentication no',
    'UsePAM no',
    'StrictModes no',
    // The lowest level that logs every authentication request.
    'LogLevel DEBUG1',
  ];
  return `${lines.join('\n')}\n`;
}
