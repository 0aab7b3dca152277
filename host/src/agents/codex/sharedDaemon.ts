import { execFile } from 'node:child_process';
import { realpath } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { getErrorMessage, HostError } from '@porthole/protocol';
import { hasSystemErrorCode } from '../../systemErrors';
import type { AgentContext } from '../agentContext';
import { getAgentExecutable } from '../findExecutable';
import { AppServerConnection } from './appServerConnection';

/** The first start copies the whole Codex package. */
const COMMAND_TIMEOUT_MS = 120_000;
const MAX_ERROR_LENGTH = 500;

/** Codex's shared app-server daemon. Terminals use it too, so it is never stopped or signalled. */
export class SharedDaemon {
  readonly codexHome: string;
  /** Holds the link to the daemon's socket. */
  readonly controlDirectory: string;
  /** Holds the daemon's pid file, which every start rewrites. */
  readonly stateDirectory: string;
  private readonly socketPath: string;
  private lastAttempt: Promise<AppServerConnection | undefined> = Promise.resolve(undefined);
  /** Called with each new connection. */
  onConnect: ((connection: AppServerConnection) => void) | undefined;

  constructor(private readonly context: AgentContext) {
    this.codexHome = context.environment.CODEX_HOME || join(context.homeDirectory, '.codex');
    this.socketPath = join(this.codexHome, 'app-server-control', 'app-server-control.sock');
    this.controlDirectory = dirname(this.socketPath);
    this.stateDirectory = join(this.codexHome, 'app-server-daemon');
  }

  /** Connects if the daemon is running, and never starts it. */
  findConnection(): Promise<AppServerConnection | undefined> {
    this.lastAttempt = this.lastAttempt.then(
      connection => (connection?.isOpen ? connection : this.openConnection()),
      () => this.openConnection(),
    );
    return this.lastAttempt;
  }

  /** Connects, after starting the daemon if it is not running. */
  async getConnection(signal?: AbortSignal): Promise<AppServerConnection> {
    const existingConnection = await this.findConnection();
    if (existingConnection) return existingConnection;

    await this.runCommand(['app-server', 'daemon', 'start'], signal);
    const connection = await this.findConnection();
    if (!connection) throw createStartError('Its background server isn’t listening.');
    return connection;
  }

  /** Runs the `codex` program, and rejects with a `HostError` unless it exits with code 0. */
  async runCommand(args: string[], signal?: AbortSignal): Promise<void> {
    const executablePath = await getAgentExecutable(this.context, 'codex');
    const { environment: env, homeDirectory: cwd } = this.context;
    try {
      await promisify(execFile)(executablePath, args, {
        env,
        cwd,
        signal,
        timeout: COMMAND_TIMEOUT_MS,
      });
    } catch (error) {
      throw createStartError(getErrorMessage(error).trim().slice(-MAX_ERROR_LENGTH));
    }
  }

  private async openConnection(): Promise<AppServerConnection | undefined> {
    try {
      // The path is a symbolic link, and only its target is sure to fit a socket address.
      const targetPath = await realpath(this.socketPath);
      const connection = await AppServerConnection.open(targetPath, this.context.logMessage);
      this.onConnect?.(connection);
      return connection;
    } catch (error) {
      if (hasSystemErrorCode(error, 'ENOENT', 'ECONNREFUSED', 'ECONNRESET', 'EPIPE')) {
        return undefined;
      }
      throw error;
    }
  }
}

function createStartError(cause: string): HostError {
  return new HostError(
    'agent_failed',
    `Codex couldn’t start. Run “codex doctor” on the computer, or update Codex.\n\n${cause}`,
  );
}
