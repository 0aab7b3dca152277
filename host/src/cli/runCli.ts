import type { CreateAdapter } from '../agents/adapterLoader';
import { getInstallation } from '../installation';
import { hasSystemErrorCode } from '../systemErrors';
import { runConnect } from './connectCommand';
import { EXIT_FAILURE } from './exitCodes';

export interface CliOptions {
  /** The built entry file, which the launcher and the daemon's process run. */
  entryPath: string;
  createAdapter: CreateAdapter;
}

/** The commands that programs run are dispatched here, before the argument parser and schemas load. */
async function runCommand({ entryPath, createAdapter }: CliOptions): Promise<void> {
  const installation = getInstallation(entryPath);
  switch (process.argv.slice(2).join(' ')) {
    case 'connect':
      return runConnect(installation);
    case 'daemon':
      return (await import('../server/runDaemon')).runDaemon(installation, createAdapter);
    case 'claude-hook': {
      const { runClaudeHook } = await import('../agents/claude/terminal/hookClient');
      return runClaudeHook(installation.stateDirectory);
    }
    case 'shell-environment':
      return (await import('./shellEnvironmentCommand')).printShellEnvironment();
    default:
      return (await import('./program')).runProgram(installation, createAdapter);
  }
}

export async function runCli(options: CliOptions): Promise<void> {
  // EPIPE means that the reader has gone, as after `porthole list | head -1`.
  process.stdout.on('error', error =>
    process.exit(hasSystemErrorCode(error, 'EPIPE') ? 0 : EXIT_FAILURE),
  );
  try {
    await runCommand(options);
  } catch (error) {
    (await import('./reportFailure')).reportFailure(error);
  }
}
