import type { Socket } from 'node:net';
import type { PermissionResult } from '@anthropic-ai/claude-agent-sdk/core';
import {
  createLineReader,
  formatJsonLine,
  getErrorMessage,
  parseJsonLine,
} from '@porthole/protocol';
import * as z from 'zod';
import { listenOnUnixSocket } from '../../../unixSocketServer';
import type { AgentContext } from '../../agentContext';
import type { PendingToolCall } from '../permissions/permissionPrompt';
import { getHookSocketPath, HOOK_ACKNOWLEDGEMENT } from './hookClient';

const MAX_HOOK_LINE_BYTES = 16 * 1024 * 1024;
/** A session's first hook can connect before discovery has attached that session. */
const UNCLAIMED_TIMEOUT_MS = 10_000;

const destinationSchema = z.enum(['userSettings', 'projectSettings', 'localSettings', 'session']);

const suggestionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('addRules'),
    rules: z.array(z.object({ toolName: z.string(), ruleContent: z.string().optional() })),
    behavior: z.literal('allow'),
    destination: destinationSchema,
  }),
  z.object({
    type: z.literal('addDirectories'),
    directories: z.array(z.string()),
    destination: destinationSchema,
  }),
  z.object({
    type: z.literal('setMode'),
    mode: z.literal('acceptEdits'),
    destination: destinationSchema,
  }),
]);

const hookInputSchema = z.object({
  session_id: z.string(),
  cwd: z.string(),
  tool_name: z.string(),
  tool_input: z.record(z.string(), z.unknown()),
  permission_suggestions: z.array(suggestionSchema).catch([]),
});

const hookLineSchema = z.object({
  input: z.string().transform(parseJsonLine).pipe(hookInputSchema),
  startedAtMs: z.number(),
});

/** One running hook process, which stands for one dialog in a terminal. */
export interface HookConnection {
  agentSessionId: string;
  call: PendingToolCall;
  startedAtMs: number;
  /** Aborts when the hook process has ended. */
  signal: AbortSignal;
  /** Ends the hook. Without `decision`, the terminal's dialog stays. */
  finish(decision?: PermissionResult): void;
}

type HookListener = (connection: HookConnection) => void;

/** Accepts the connections of `porthole claude-hook` and hands each to its session. */
export class HookServer {
  private readonly listeners = new Map<string, HookListener>();
  private readonly unclaimedConnections = new Set<HookConnection>();

  constructor(private readonly context: Pick<AgentContext, 'stateDirectory' | 'logMessage'>) {}

  /** Returns the function that stops the server and ends every hook without a decision. */
  listen(): () => void {
    const socketPath = getHookSocketPath(this.context.stateDirectory);
    const { server, close } = listenOnUnixSocket(socketPath, socket => this.readConnection(socket));
    server.on('error', error =>
      this.context.logMessage(`claude hook server: ${getErrorMessage(error)}`),
    );
    return close;
  }

  /** Returns the function that removes `listener`. */
  subscribe(agentSessionId: string, listener: HookListener): () => void {
    this.listeners.set(agentSessionId, listener);
    for (const connection of this.unclaimedConnections) {
      if (connection.agentSessionId !== agentSessionId) continue;
      this.unclaimedConnections.delete(connection);
      if (!connection.signal.aborted) listener(connection);
    }
    return () => this.listeners.delete(agentSessionId);
  }

  private readConnection(socket: Socket): void {
    const readChunk = createLineReader(line => this.acceptLine(socket, line), {
      maxByteCount: MAX_HOOK_LINE_BYTES,
      onLimitExceeded: () => socket.destroy(),
    });
    socket.setEncoding('utf8').on('data', readChunk);
    socket.on('error', () => socket.destroy());
  }

  private acceptLine(socket: Socket, line: string): void {
    const hookLine = hookLineSchema.safeParse(parseJsonLine(line)).data;
    if (!hookLine) return void socket.end();

    const { input, startedAtMs } = hookLine;
    const abortController = new AbortController();
    socket.on('close', () => abortController.abort());
    socket.write(`${HOOK_ACKNOWLEDGEMENT}\n`);

    this.dispatchConnection({
      agentSessionId: input.session_id,
      call: {
        name: input.tool_name,
        input: input.tool_input,
        cwd: input.cwd,
        suggestions: input.permission_suggestions,
      },
      startedAtMs,
      signal: abortController.signal,
      finish(decision) {
        if (!socket.writable) return;
        const hookSpecificOutput = { hookEventName: 'PermissionRequest', decision };
        socket.end(decision ? formatJsonLine({ hookSpecificOutput }) : '');
      },
    });
  }

  private dispatchConnection(connection: HookConnection): void {
    const listener = this.listeners.get(connection.agentSessionId);
    if (listener) return listener(connection);

    this.unclaimedConnections.add(connection);
    setTimeout(() => {
      if (this.unclaimedConnections.delete(connection)) connection.finish();
    }, UNCLAIMED_TIMEOUT_MS).unref();
  }
}
