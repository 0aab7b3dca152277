import { shellEnvSync } from 'shell-env';

/** The synchronous call closes the shell's input, so a start-up file that prompts does not block. */
export function printShellEnvironment(): void {
  process.stdout.write(JSON.stringify(shellEnvSync()));
}
