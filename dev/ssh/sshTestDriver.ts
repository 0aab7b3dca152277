import type { SshConnection, SshConnectOptions } from '../../src/ssh/sshClient';

type ConnectOverrides = Partial<SshConnectOptions> & Pick<SshConnectOptions, 'address' | 'port'>;

export const TEST_PASSWORD = '  spaced "pass" word';

/** Returns options that trust any host key, send `TEST_PASSWORD` and cancel prompts. */
export function createConnectOptions(overrides: ConnectOverrides): SshConnectOptions {
  return {
    username: 'developer',
    loadCredential: async () => ({ method: 'password', password: TEST_PASSWORD }),
    verifyHostKey: async () => true,
    answerPrompts: async () => undefined,
    onBanner: () => {},
    signal: new AbortController().signal,
    ...overrides,
  };
}

interface CommandResult {
  stdout: string;
  stderr: string;
  exitCode: number | undefined;
}

/** Runs `command` with `input` on stdin, until its channel closes. */
export function runCommand(
  connection: SshConnection,
  command: string,
  input = '',
): Promise<CommandResult> {
  return new Promise((resolve, reject) => {
    let stdout = '';
    let stderr = '';
    connection
      .openChannel(command, {
        onStdout: text => (stdout += text),
        onStderr: text => (stderr += text),
        onClose: exitCode => resolve({ stdout, stderr, exitCode }),
      })
      .then(channel => channel.writeText(input), reject);
  });
}
