import {
  type ContextUsage,
  getErrorMessage,
  type SettingName,
  type SlashCommand,
} from '@porthole/protocol';
import type {
  AgentPrompt,
  AgentSession,
  AgentSessionOptions,
  RequestAnswer,
} from '@porthole/protocol/sessions';
import * as z from 'zod';
import type { AgentContext } from '../../agentContext';
import { getAgentExecutable } from '../../findExecutable';
import { statIfExists } from '../../optionalFiles';
import { Conversation } from '../conversation/conversation';
import { formatPromptText } from '../conversation/promptText';
import { parseContextBreakdown } from '../ompModels';
import { PLAN_MODE } from '../permissionModes';
import { RpcDialogs, uiRequestSchema } from './rpcDialogs';
import { EVENT_FILTER_COMMAND, type RpcEvent, rpcEventSchema } from './rpcEvents';
import { createLaunchOptions } from './rpcLaunch';
import { type RpcProcess, spawnRpcProcess } from './rpcProcess';
import { RpcSettings } from './rpcSettings';
import { RpcTurns } from './rpcTurns';

/** These change the state without describing it. A notice can report a move to another transcript. */
const STATE_EVENT_TYPES = [
  'model_changed',
  'thinking_level_changed',
  'auto_compaction_end',
  'notice',
];

const commandListSchema = z.object({
  commands: z.array(
    z.object({
      name: z.string(),
      description: z.string().default(''),
      input: z.object({ hint: z.string().optional() }).optional(),
    }),
  ),
});

/** A session in an `omp --mode rpc-ui` process of our own. */
class RpcSession implements AgentSession {
  private readonly process: RpcProcess;
  private readonly turns: RpcTurns;
  private readonly dialogs: RpcDialogs;
  private readonly settings: RpcSettings;
  /** `get_state` delays the next prompt, so it follows only the turns that can change the state. */
  private isStateStale = false;
  private phase: 'starting' | 'running' | 'ended' = 'starting';

  constructor(
    private readonly context: AgentContext,
    private readonly options: AgentSessionOptions,
    launchOptions: { executablePath: string; args: string[]; cwd: string },
  ) {
    const { cwd, signal, emitUpdates } = options;
    this.process = spawnRpcProcess(context, {
      ...launchOptions,
      signal,
      onFrame: frame => this.receiveFrame(frame),
    });
    const shared = {
      channel: this.process.channel,
      conversation: new Conversation(cwd),
      emitUpdates,
    };
    this.settings = new RpcSettings({ ...shared, onError: error => this.logFailure(error) });
    this.turns = new RpcTurns({
      ...shared,
      onTurnEnded: () => this.runInBackground(this.reportTurnEffects()),
    });
    this.dialogs = new RpcDialogs({
      ...shared,
      getPermissionMode: () => this.settings.permissionMode,
      getPhase: () => this.getDialogPhase(),
    });
    void this.process.exitError.then(error => this.handleExit(error));
  }

  async initialize(): Promise<void> {
    await Promise.all([
      this.process.channel.sendCommand(EVENT_FILTER_COMMAND),
      this.settings.applyInitialSettings(this.options),
    ]);
    this.phase = 'running';
  }

  async sendPrompt(prompt: AgentPrompt): Promise<{ sourceId?: string }> {
    this.isStateStale ||= prompt.text.startsWith('/');
    return { sourceId: await this.turns.sendPrompt(formatPromptText(prompt)) };
  }

  async compactContext(instructions: string): Promise<void> {
    this.isStateStale = true;
    this.turns.compactContext(instructions);
  }

  answerRequest(requestId: string, answer: RequestAnswer): Promise<void> {
    return this.dialogs.answerRequest(requestId, answer);
  }

  applySetting(setting: SettingName, value: string): Promise<void> {
    return this.settings.applySetting(setting, value);
  }

  async listCommands(): Promise<SlashCommand[]> {
    const data = await this.process.channel.sendCommand({ type: 'get_available_commands' });
    return commandListSchema.parse(data).commands.map(({ name, description, input }) => ({
      name,
      description,
      argumentHint: input?.hint,
    }));
  }

  async getContextUsage(): Promise<ContextUsage> {
    return parseContextBreakdown(
      await this.process.channel.sendCommand({ type: 'get_context_breakdown' }),
    );
  }

  interruptTurn(): Promise<void> {
    return this.turns.interruptTurn();
  }

  /** MCP and language servers are children too, so OMP's own list of jobs decides. */
  async hasRunningChildren(): Promise<boolean> {
    return (await this.settings.readState()).hasPendingAsyncWork;
  }

  closeSession(): Promise<void> {
    return this.terminateSession();
  }

  async terminateSession(): Promise<void> {
    this.phase = 'ended';
    await this.process.terminate();
    await this.reportHistoryCursor();
  }

  private getDialogPhase(): 'starting' | 'idle' | 'working' {
    if (this.phase === 'starting') return 'starting';
    return this.turns.isRunning ? 'working' : 'idle';
  }

  private receiveFrame(frame: unknown): void {
    const event = rpcEventSchema.safeParse(frame).data;
    if (!event) {
      const uiRequest = uiRequestSchema.safeParse(frame).data;
      if (uiRequest) this.dialogs.receiveRequest(uiRequest);
      return;
    }
    // The settings that `initialize` applies print confirmations, which the user did not ask for.
    if (this.phase === 'starting' && event.type !== 'notice') return;
    this.turns.receiveEvent(event);
    if (this.phase === 'running' && this.canChangeState(event)) {
      this.runInBackground(this.settings.refresh());
    }
  }

  private canChangeState(event: RpcEvent): boolean {
    // An approved plan ends plan mode inside a tool call, without an event of its own.
    const isToolResult = event.type === 'message_end' && event.message.role === 'toolResult';
    return (
      STATE_EVENT_TYPES.includes(event.type) ||
      (isToolResult && this.settings.permissionMode === PLAN_MODE)
    );
  }

  private async reportTurnEffects(): Promise<void> {
    if (this.isStateStale) {
      this.isStateStale = false;
      await this.settings.refresh();
    }
    await this.reportHistoryCursor();
  }

  /** Everything in the transcript has been reported live, so a later reader starts at its end. */
  private async reportHistoryCursor(): Promise<void> {
    const path = this.settings.transcriptPath;
    const stats = path === undefined ? undefined : await statIfExists(path);
    if (stats) this.options.emitUpdates([{ type: 'historyCursor', cursor: String(stats.size) }]);
  }

  private handleExit(error: Error): void {
    this.turns.close();
    if (this.phase !== 'running') return;
    this.phase = 'ended';
    this.options.emitUpdates([
      { type: 'notice', severity: 'error', text: error.message },
      { type: 'closed' },
    ]);
  }

  private runInBackground(operation: Promise<void>): void {
    operation.catch(error => this.logFailure(error));
  }

  private logFailure(error: unknown): void {
    if (this.phase !== 'ended') this.context.logMessage(`omp session: ${getErrorMessage(error)}`);
  }
}

export async function startRpcSession(
  context: AgentContext,
  options: AgentSessionOptions,
): Promise<AgentSession> {
  const [executablePath, launchOptions] = await Promise.all([
    getAgentExecutable(context, 'omp'),
    createLaunchOptions(context, options),
  ]);
  const session = new RpcSession(context, options, { executablePath, ...launchOptions });
  try {
    await session.initialize();
    return session;
  } catch (error) {
    await session.terminateSession();
    throw error;
  }
}
