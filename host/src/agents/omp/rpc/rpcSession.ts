import {
  type ContextUsage,
  getErrorMessage,
  hasErrorCode,
  type SettingName,
  type SlashCommand,
} from '@porthole/protocol';
import type {
  AgentPrompt,
  AgentSession,
  AgentSessionOptions,
  RequestAnswer,
} from '@porthole/protocol/sessions';
import { z } from 'zod';
import type { AgentContext } from '../../agentContext';
import { getAgentExecutable } from '../../findExecutable';
import { Conversation } from '../conversation/conversation';
import { formatPromptText } from '../conversation/promptText';
import {
  getModelValue,
  ompModelSchema,
  parseContextBreakdown,
  parseModelValue,
} from '../ompModels';
import { statIfExists } from '../optionalFiles';
import { ASK_MODE, isToolAllowedByMode, PLAN_MODE } from '../permissionModes';
import { RpcDialogs, uiRequestSchema } from './rpcDialogs';
import { EVENT_FILTER_COMMAND, type RpcEvent, rpcEventSchema } from './rpcEvents';
import { createLaunchOptions } from './rpcLaunch';
import { type RpcProcess, spawnRpcProcess } from './rpcProcess';
import { RpcTurns } from './rpcTurns';

/** These change the state without describing it. A notice can report a move to another transcript. */
const STATE_EVENT_TYPES = [
  'model_changed',
  'thinking_level_changed',
  'auto_compaction_end',
  'notice',
];

const stateSchema = z.object({
  sessionId: z.string(),
  sessionFile: z.string().optional(),
  model: ompModelSchema.optional(),
  configuredThinkingLevel: z.string().nullish(),
  thinkingLevels: z.array(z.string()).default([]),
  planModeEnabled: z.boolean(),
  hasPendingAsyncWork: z.boolean(),
  contextUsage: z.object({ percent: z.number().nullish() }).optional(),
});
type RpcState = z.infer<typeof stateSchema>;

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
  private readonly conversation: Conversation;
  private readonly turns: RpcTurns;
  private readonly dialogs: RpcDialogs;
  private state: RpcState | undefined;
  /** OMP itself always asks, because it cannot change its mode while it runs; this mode answers for the user. */
  private permissionMode = ASK_MODE;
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
    this.conversation = new Conversation(cwd);
    const shared = { channel: this.process.channel, conversation: this.conversation, emitUpdates };
    this.turns = new RpcTurns({
      ...shared,
      onTurnEnded: () => this.runInBackground(this.reportTurnEffects()),
    });
    this.dialogs = new RpcDialogs({
      ...shared,
      isToolAllowed: toolName => isToolAllowedByMode(this.permissionMode, toolName),
      getPhase: () => this.getDialogPhase(),
    });
    void this.process.exitError.then(error => this.handleExit(error));
  }

  async initialize(): Promise<void> {
    const { model, effort, permissionMode } = this.options;
    let [, state] = await Promise.all([
      this.process.channel.sendCommand(EVENT_FILTER_COMMAND),
      this.readState(),
    ]);

    if (model && model !== (state.model && getModelValue(state.model))) {
      await this.sendSetting('model', model).catch(error => this.logFailure(error));
      state = await this.readState();
    }
    const shouldSetEffort =
      effort && effort !== state.configuredThinkingLevel && state.thinkingLevels.includes(effort);
    if (shouldSetEffort) await this.sendSetting('effort', effort);
    await this.sendSetting('permissionMode', permissionMode);

    this.reportState(
      shouldSetEffort || permissionMode === PLAN_MODE ? await this.readState() : state,
    );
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

  async applySetting(setting: SettingName, value: string): Promise<void> {
    await this.sendSetting(setting, value);
    await this.refreshState();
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
    return (await this.readState()).hasPendingAsyncWork;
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
      this.runInBackground(this.refreshState());
    }
  }

  private canChangeState(event: RpcEvent): boolean {
    // An approved plan ends plan mode inside a tool call, without an event of its own.
    const isToolResult = event.type === 'message_end' && event.message.role === 'toolResult';
    return (
      STATE_EVENT_TYPES.includes(event.type) || (isToolResult && this.permissionMode === PLAN_MODE)
    );
  }

  private async sendSetting(setting: SettingName, value: string): Promise<void> {
    const { channel } = this.process;
    if (setting === 'model')
      await channel.sendCommand({ type: 'set_model', ...parseModelValue(value) });
    if (setting === 'effort')
      await channel.sendCommand({ type: 'set_thinking_level', level: value });
    if (setting !== 'permissionMode') return;

    const shouldPlan = value === PLAN_MODE;
    if (shouldPlan !== (this.permissionMode === PLAN_MODE)) {
      await channel.sendCommand({ type: 'prompt', message: shouldPlan ? '/plan on' : '/plan off' });
    }
    this.permissionMode = value;
  }

  private async readState(): Promise<RpcState> {
    return stateSchema.parse(await this.process.channel.sendCommand({ type: 'get_state' }));
  }

  private async refreshState(): Promise<void> {
    this.reportState(await this.readState());
  }

  private reportState(state: RpcState): void {
    const { sessionId, model, configuredThinkingLevel, planModeEnabled, contextUsage } = state;
    this.state = state;
    this.conversation.contextWindow = model?.contextWindow ?? undefined;
    // The user's `/plan` enters plan mode, and an approved plan leaves it.
    if (planModeEnabled) this.permissionMode = PLAN_MODE;
    else if (this.permissionMode === PLAN_MODE) this.permissionMode = ASK_MODE;

    this.options.emitUpdates([
      { type: 'identity', agentSessionId: sessionId },
      {
        type: 'settings',
        model: model && getModelValue(model),
        modelLabel: model?.name,
        effort: model?.thinking ? (configuredThinkingLevel ?? '') : '',
        permissionMode: this.permissionMode,
      },
      { type: 'contextUsage', percent: contextUsage?.percent ?? 0 },
    ]);
  }

  private async reportTurnEffects(): Promise<void> {
    if (this.isStateStale) {
      this.isStateStale = false;
      await this.refreshState();
    }
    await this.reportHistoryCursor();
  }

  /** Everything in the transcript has been reported live, so a later reader starts at its end. */
  private async reportHistoryCursor(): Promise<void> {
    const path = this.state?.sessionFile;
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
    if (hasErrorCode(error, 'agent_failed') && this.phase === 'ended') return;
    this.context.logMessage(`omp session ${this.state?.sessionId}: ${getErrorMessage(error)}`);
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
