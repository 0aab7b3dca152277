import type { Socket } from 'node:net';
import { createLineReader, HostError, parseJsonLine } from '@porthole/protocol';
import { processTable } from '../../../processes/processTable';
import { listenOnUnixSocket } from '../../../unixSocketServer';
import { CommandChannel } from '../commandChannel';
import type { ExtensionCommand } from '../portholeExtension';
import { type ExtensionEvent, extensionEventSchema, helloSchema } from './extensionFrames';
import type { TerminalProcess } from './terminalProcesses';

const MAX_LINE_BYTES = 16 * 1024 * 1024;
/** The extension discards a command that it reads later than this. */
const COMMAND_EXPIRY_MS = 10_000;
/** Longer than `COMMAND_EXPIRY_MS`, so that a command cannot start after it was reported as failed. */
const PING_TIMEOUT_MS = 11_000;
const UNRESPONSIVE_MESSAGE =
  'OMP’s terminal isn’t responding. If it was suspended with Ctrl-Z, run “fg” there, then try again.';

/** The extension in one terminal, for the session that its `hello` frame names. */
export interface ExtensionConnection {
  terminal: TerminalProcess;
  /** Rejects when the terminal does not start `command` in time, after which it never runs. */
  sendCommand(command: ExtensionCommand): Promise<unknown>;
  /** Events are dropped while this is unset; the transcript and `get_state` cover them. */
  onEvent?: (event: ExtensionEvent) => void;
}

interface ServerCallbacks {
  onChange(): void;
  onError(error: unknown): void;
}

/**
 * A command can take a whole turn to finish, so the timeout applies to a ping behind it. The extension
 * reads commands in order, and has therefore started `command` when it answers the ping.
 */
function sendExpiringCommand(channel: CommandChannel, command: ExtensionCommand): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const deadlineMs = Date.now() + COMMAND_EXPIRY_MS;
    const timer = setTimeout(
      () => reject(new HostError('agent_failed', UNRESPONSIVE_MESSAGE)),
      PING_TIMEOUT_MS,
    );
    const clearTimer = () => clearTimeout(timer);
    channel.sendCommand({ ...command, deadlineMs }).then(resolve, reject);
    channel.sendCommand({ type: 'ping', deadlineMs }).then(clearTimer, clearTimer);
  });
}

/** Accepts the extensions' connections on a Unix socket that only the user can reach. */
export class ExtensionServer {
  private readonly connections = new Map<Socket, ExtensionConnection>();
  readonly close: () => void;

  constructor(
    socketPath: string,
    private readonly callbacks: ServerCallbacks,
  ) {
    const { server, close } = listenOnUnixSocket(socketPath, socket => this.acceptSocket(socket));
    server.on('error', callbacks.onError).unref();
    this.close = close;
  }

  listConnections(): ExtensionConnection[] {
    return [...this.connections.values()];
  }

  private acceptSocket(socket: Socket): void {
    const channel = new CommandChannel(socket);

    const readLine = (line: string) => {
      const frame = parseJsonLine(line);
      const event = extensionEventSchema.safeParse(frame).data;
      if (event) return this.connections.get(socket)?.onEvent?.(event);
      if (channel.receiveResponse(frame)) return;
      this.receiveHello(socket, channel, frame).catch(this.callbacks.onError);
    };
    const limit = { maxByteCount: MAX_LINE_BYTES, onLimitExceeded: () => socket.destroy() };
    socket.setEncoding('utf8').on('data', createLineReader(readLine, limit));
    socket.on('error', this.callbacks.onError);
    socket.on('close', () => {
      channel.close(new HostError('agent_failed', 'The connection to OMP’s terminal was lost.'));
      this.connections.delete(socket);
      this.callbacks.onChange();
    });
  }

  private async receiveHello(
    socket: Socket,
    channel: CommandChannel,
    frame: unknown,
  ): Promise<void> {
    const hello = helloSchema.safeParse(frame).data;
    const identity = hello && (await processTable.findProcess(hello.pid));
    if (!identity || socket.destroyed) return;

    this.connections.set(socket, {
      terminal: {
        identity,
        agentSessionId: hello.sessionId,
        transcriptPath: hello.sessionFile,
        cwd: hello.cwd,
      },
      sendCommand: command => sendExpiringCommand(channel, command),
    });
    this.callbacks.onChange();
  }
}
