// Porthole's extension for OMP, which lets the phone follow and answer terminal sessions.
// `porthole hooks enable` copies this file into OMP's extensions and `porthole hooks disable` removes it,
// so it imports only Node's modules. No handler waits for the daemon.
import { createConnection, type Socket } from 'node:net';
import { createInterface } from 'node:readline';

const PROTOCOL_VERSION = 1;
const RECONNECT_DELAY_MS = 500;
/** Past this backlog the daemon is not reading; it catches up from the transcript after reconnecting. */
const MAX_BACKLOG_BYTES = 16 * 1024 * 1024;

interface OmpModel {
  provider: string;
  id: string;
  name?: string;
  contextWindow?: number | null;
}

/** The parts of OMP's `ExtensionContext` that this extension uses. */
export interface ExtensionContext {
  mode: string;
  cwd: string;
  agent: { kind: string };
  model: OmpModel | undefined;
  models: { list(): OmpModel[] };
  sessionManager: { getSessionId(): string; getSessionFile(): string | undefined };
  isIdle(): boolean;
  abort(): void;
  compact(instructions?: string): Promise<void>;
  getApprovalMode(): string | undefined;
  getContextBreakdown(): Promise<
    { contextWindow: number; usedTokens: number; categories: unknown[] } | undefined
  >;
  getPendingToolApprovals(): object[];
  getPendingPlanReview(): object | undefined;
  resolveToolApproval(approvalId: string, answer: string, input: { reason?: string }): boolean;
  resolvePlanReview(reviewId: string, choice: string, input: { feedback?: string }): boolean;
}

interface ExtensionEvents {
  session_start: object;
  session_switch: object;
  session_branch: object;
  session_shutdown: object;
  agent_start: object;
  agent_end: { willContinue?: boolean; awaitingAsyncWork?: boolean };
  message_update: {
    message: { timestamp: number };
    assistantMessageEvent: { type: string; delta?: string };
  };
  message_end: { message: { role: string; content?: string | { type: string }[] } };
  tool_approval_requested: { approvalId: string };
  tool_approval_resolved: { approvalId: string; approved: boolean };
  plan_review_requested: object;
  plan_review_resolved: { reviewId: string; choice?: string };
}

/** The parts of OMP's `ExtensionAPI` that this extension uses. */
export interface ExtensionApi {
  on<Name extends keyof ExtensionEvents>(
    name: Name,
    handler: (event: ExtensionEvents[Name], context: ExtensionContext) => void,
  ): void;
  sendUserMessage(text: string): Promise<void>;
  getCommands(): object[];
  setModel(model: OmpModel): Promise<boolean>;
  getThinkingLevel(): string | undefined;
  setThinkingLevel(level: string): void;
}

export type ExtensionCommand =
  | { type: 'ping' }
  | { type: 'prompt'; message: string }
  | { type: 'abort' }
  | { type: 'compact'; customInstructions?: string }
  | { type: 'set_model'; provider: string; modelId: string }
  | { type: 'set_thinking_level'; level: string }
  | { type: 'get_state' }
  | { type: 'get_commands' }
  | { type: 'get_context_breakdown' }
  | { type: 'resolve_approval'; approvalId: string; answer: string; reason?: string }
  | { type: 'resolve_plan_review'; reviewId: string; choice: string; feedback?: string };

function readState(api: ExtensionApi, context: ExtensionContext, isRunning: boolean): object {
  const { model } = context;
  return {
    isRunning,
    model: model && {
      provider: model.provider,
      id: model.id,
      name: model.name,
      contextWindow: model.contextWindow,
    },
    effort: api.getThinkingLevel(),
    approvalMode: context.getApprovalMode(),
    approvals: context.getPendingToolApprovals(),
    planReview: context.getPendingPlanReview(),
  };
}

async function setModel(
  api: ExtensionApi,
  context: ExtensionContext,
  provider: string,
  modelId: string,
): Promise<void> {
  const model = context.models
    .list()
    .find(candidate => candidate.provider === provider && candidate.id === modelId);
  if (!model || !(await api.setModel(model)))
    throw new Error(`This terminal can’t use ${provider}/${modelId}.`);
}

async function readContextBreakdown(context: ExtensionContext): Promise<object> {
  const breakdown = await context.getContextBreakdown();
  if (!breakdown) throw new Error('OMP has no context figures for this session yet.');
  const { contextWindow, usedTokens, categories } = breakdown;
  return { contextWindow, usedTokens, categories };
}

/** Keeps a connection to the daemon for the session that the terminal shows. */
class DaemonConnection {
  private socket: Socket | undefined;
  private isConnected = false;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  isRunning: boolean;

  constructor(
    private readonly api: ExtensionApi,
    private readonly socketPath: string,
    public context: ExtensionContext,
  ) {
    this.isRunning = !context.isIdle();
    this.connect();
  }

  send(frame: object): void {
    if (!this.socket || !this.isConnected) return;
    if (this.socket.writableLength > MAX_BACKLOG_BYTES) this.socket.destroy();
    else this.socket.write(`${JSON.stringify(frame)}\n`);
  }

  close(): void {
    clearTimeout(this.reconnectTimer);
    this.socket?.destroy();
    this.socket = undefined;
  }

  private connect(): void {
    const socket = createConnection(this.socketPath).unref();
    this.socket = socket;
    socket.on('connect', () => this.handleConnect(socket));
    // The daemon is not running. `close` follows and schedules the next attempt.
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      if (this.socket !== socket) return;
      this.isConnected = false;
      this.reconnectTimer = setTimeout(() => this.connect(), RECONNECT_DELAY_MS).unref();
    });
  }

  private handleConnect(socket: Socket): void {
    const { cwd, sessionManager } = this.context;
    this.isConnected = true;
    createInterface({ input: socket })
      .on('line', line => void this.answerCommand(line))
      .on('error', () => socket.destroy());
    this.send({
      type: 'hello',
      version: PROTOCOL_VERSION,
      pid: process.pid,
      cwd,
      sessionId: sessionManager.getSessionId(),
      sessionFile: sessionManager.getSessionFile(),
    });
  }

  /** Never rejects, because an unhandled rejection would end OMP. */
  private async answerCommand(line: string): Promise<void> {
    let id: string | undefined;
    try {
      const command: ExtensionCommand & { id: string; deadlineMs: number } = JSON.parse(line);
      id = command.id;
      // The command waited in the socket while OMP was suspended, and the user may have repeated it.
      if (Date.now() > command.deadlineMs)
        throw new Error('OMP didn’t respond in time. Try again.');
      this.send({ type: 'response', id, success: true, data: await this.runCommand(command) });
    } catch (error) {
      this.send({
        type: 'response',
        id,
        success: false,
        error: error instanceof Error ? error.message : String(error),
      });
    }
  }

  private runCommand(command: ExtensionCommand): unknown {
    const { api, context } = this;
    switch (command.type) {
      case 'ping':
        return undefined;
      case 'prompt':
        return api.sendUserMessage(command.message);
      case 'abort':
        return context.abort();
      case 'compact':
        return context.compact(command.customInstructions);
      case 'set_model':
        return setModel(api, context, command.provider, command.modelId);
      case 'set_thinking_level':
        return api.setThinkingLevel(command.level);
      case 'get_state':
        return readState(api, context, this.isRunning);
      case 'get_commands':
        return api.getCommands();
      case 'get_context_breakdown':
        return readContextBreakdown(context);
      case 'resolve_approval':
        return context.resolveToolApproval(command.approvalId, command.answer, {
          reason: command.reason,
        });
      case 'resolve_plan_review':
        return context.resolvePlanReview(command.reviewId, command.choice, {
          feedback: command.feedback,
        });
      default:
        throw new Error('Run “porthole hooks enable” on the computer, then restart OMP.');
    }
  }
}

export function registerPortholeExtension(api: ExtensionApi, socketPath: string): void {
  let connection: DaemonConnection | undefined;

  /** Subagents, and the RPC processes that the daemon itself drives, are left alone. */
  function onTerminalEvent<Name extends keyof ExtensionEvents>(
    name: Name,
    handler: (event: ExtensionEvents[Name], context: ExtensionContext) => void,
  ): void {
    api.on(name, (event, context) => {
      if (context.mode !== 'tui' || context.agent.kind !== 'main') return;
      if (connection) connection.context = context;
      handler(event, context);
    });
  }

  function reportRunning(isRunning: boolean): void {
    if (!connection) return;
    connection.isRunning = isRunning;
    connection.send({ type: isRunning ? 'turn_started' : 'turn_ended' });
  }

  for (const name of ['session_start', 'session_switch', 'session_branch'] as const) {
    onTerminalEvent(name, (_event, context) => {
      connection?.close();
      connection = new DaemonConnection(api, socketPath, context);
    });
  }
  onTerminalEvent('session_shutdown', () => connection?.close());

  onTerminalEvent('agent_start', () => reportRunning(true));
  onTerminalEvent('agent_end', ({ willContinue, awaitingAsyncWork }) => {
    if (!willContinue || awaitingAsyncWork) reportRunning(false);
  });

  onTerminalEvent('message_update', ({ message, assistantMessageEvent: { type, delta } }) => {
    if (type === 'text_start') connection?.send({ type });
    if (type === 'text_delta')
      connection?.send({ type, timestamp: message.timestamp, text: delta });
  });
  // The daemon reads messages from the transcript, which OMP creates only with the first reply.
  onTerminalEvent('message_end', ({ message }) => {
    if (message.role !== 'user') return;
    const content = Array.isArray(message.content)
      ? message.content.filter(block => block.type === 'text')
      : message.content;
    connection?.send({ type: 'user_message', message: { ...message, content } });
  });

  onTerminalEvent('tool_approval_requested', approval =>
    connection?.send({ type: 'approval_requested', approval }),
  );
  onTerminalEvent('tool_approval_resolved', ({ approvalId, approved }) =>
    connection?.send({ type: 'approval_resolved', approvalId, approved }),
  );
  onTerminalEvent('plan_review_requested', planReview =>
    connection?.send({ type: 'plan_review_requested', planReview }),
  );
  onTerminalEvent('plan_review_resolved', ({ reviewId, choice }) =>
    connection?.send({ type: 'plan_review_resolved', reviewId, choice }),
  );
}
