import type { SettingName } from '@porthole/protocol';
import type { AgentSessionOptions, EmitUpdates } from '@porthole/protocol/sessions';
import * as z from 'zod';
import type { CommandChannel } from '../commandChannel';
import type { Conversation } from '../conversation/conversation';
import { getModelValue, ompModelSchema, parseModelValue } from '../ompModels';
import { ASK_MODE, PLAN_MODE } from '../permissionModes';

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

interface RpcSettingsDependencies {
  channel: CommandChannel;
  conversation: Conversation;
  emitUpdates: EmitUpdates;
  onError(error: unknown): void;
}

/** Changes the model, effort and permission mode of an RPC session, and reports those in use. */
export class RpcSettings {
  /** OMP cannot change its approval mode while it runs, so it always asks and this mode decides who answers. */
  permissionMode = ASK_MODE;
  transcriptPath: string | undefined;

  constructor(private readonly dependencies: RpcSettingsDependencies) {}

  /** Sends only what differs from OMP's own state, and ignores a model or effort that OMP does not offer. */
  async applyInitialSettings({
    model,
    effort,
    permissionMode,
  }: AgentSessionOptions): Promise<void> {
    let state = await this.readState();
    if (model && model !== (state.model && getModelValue(state.model))) {
      await this.sendSetting('model', model).catch(this.dependencies.onError);
      state = await this.readState();
    }

    const shouldSetEffort =
      effort && effort !== state.configuredThinkingLevel && state.thinkingLevels.includes(effort);
    if (shouldSetEffort) await this.sendSetting('effort', effort);
    await this.sendSetting('permissionMode', permissionMode);

    const hasChanged = shouldSetEffort || permissionMode === PLAN_MODE;
    this.reportState(hasChanged ? await this.readState() : state);
  }

  async applySetting(setting: SettingName, value: string): Promise<void> {
    await this.sendSetting(setting, value);
    await this.refresh();
  }

  async refresh(): Promise<void> {
    this.reportState(await this.readState());
  }

  async readState(): Promise<RpcState> {
    return stateSchema.parse(await this.dependencies.channel.sendCommand({ type: 'get_state' }));
  }

  private sendSetting(setting: SettingName, value: string): Promise<unknown> {
    const { channel } = this.dependencies;
    switch (setting) {
      case 'model':
        return channel.sendCommand({ type: 'set_model', ...parseModelValue(value) });
      case 'effort':
        return channel.sendCommand({ type: 'set_thinking_level', level: value });
      case 'permissionMode':
        return this.setPermissionMode(value);
    }
  }

  private async setPermissionMode(value: string): Promise<void> {
    const shouldPlan = value === PLAN_MODE;
    if (shouldPlan !== (this.permissionMode === PLAN_MODE)) {
      await this.dependencies.channel.sendCommand({
        type: 'prompt',
        message: shouldPlan ? '/plan on' : '/plan off',
      });
    }
    this.permissionMode = value;
  }

  private reportState(state: RpcState): void {
    const { sessionId, model, configuredThinkingLevel, planModeEnabled, contextUsage } = state;
    this.transcriptPath = state.sessionFile;
    this.dependencies.conversation.contextWindow = model?.contextWindow ?? undefined;
    // The user's `/plan` enters plan mode, and an approved plan leaves it.
    if (planModeEnabled) this.permissionMode = PLAN_MODE;
    else if (this.permissionMode === PLAN_MODE) this.permissionMode = ASK_MODE;

    this.dependencies.emitUpdates([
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
}
