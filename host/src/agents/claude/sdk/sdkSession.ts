import { randomUUID } from 'node:crypto';
import type { ModelInfo, SDKMessage, SDKUserMessage } from '@anthropic-ai/claude-agent-sdk/core';
import {
  type ContextUsage,
  getErrorMessage,
  type SettingName,
  type SlashCommand,
} from '@porthole/protocol';
import type {
  AgentPrompt,
  AgentSession,
  EmitUpdates,
  RequestAnswer,
} from '@porthole/protocol/sessions';
import type { AgentContext } from '../../agentContext';
import type { ConversationTranslator } from '../conversation/conversationTranslator';
import { findModelRow, formatModelId, getModelLabel } from '../modelNames';
import type { PendingPrompts } from '../permissions/pendingPrompts';
import { parsePermissionMode } from '../permissions/permissionModes';
import type { ClaudeProcess } from './claudeProcess';
import { parseEffortLevel } from './effortLevels';
import { createPromptContent } from './promptContent';
import { translateSdkMessage } from './streamTranslator';

export interface SdkSessionDependencies {
  context: AgentContext;
  claudeProcess: ClaudeProcess;
  modelRows: ModelInfo[];
  conversation: ConversationTranslator;
  prompts: PendingPrompts;
  emitUpdates: EmitUpdates;
}

/** A session in a `claude` process that the daemon owns. */
export class SdkSession implements AgentSession {
  private isClosing = false;
  private backgroundTaskCount = 0;
  /** The commands that work only in a terminal, which Claude Code names when a turn starts. */
  private terminalCommandNames: string[] = [];
  private reportedModelId: string | undefined;

  constructor(private readonly dependencies: SdkSessionDependencies) {
    void this.readMessages();
  }

  private get query() {
    return this.dependencies.claudeProcess.query;
  }

  async sendPrompt(prompt: AgentPrompt): Promise<{ sourceId: string }> {
    return { sourceId: this.sendContent(await createPromptContent(prompt)) };
  }

  async compactContext(instructions: string): Promise<void> {
    this.sendContent(`/compact ${instructions}`.trim());
  }

  async answerRequest(requestId: string, answer: RequestAnswer): Promise<void> {
    this.dependencies.prompts.answerRequest(requestId, answer);
  }

  async applySetting(setting: SettingName, value: string): Promise<void> {
    if (setting === 'model') await this.query.setModel(value);
    else if (setting === 'effort')
      await this.query.applyFlagSettings({ effortLevel: parseEffortLevel(value) });
    else await this.query.setPermissionMode(parsePermissionMode(value));
  }

  async listCommands(): Promise<SlashCommand[]> {
    const commands = await this.query.supportedCommands();
    return commands
      .filter(({ name }) => !name.startsWith('_') && !this.terminalCommandNames.includes(name))
      .map(({ name, description, argumentHint }) => ({
        name,
        description,
        argumentHint: argumentHint || undefined,
      }));
  }

  async getContextUsage(): Promise<ContextUsage> {
    const { totalTokens, maxTokens, categories } = await this.query.getContextUsage();
    return {
      usedTokenCount: totalTokens,
      maxTokenCount: maxTokens,
      categories: categories
        .filter(({ kind }) => kind === 'used')
        .map(({ name, tokens }) => ({ label: name, tokenCount: tokens })),
    };
  }

  async interruptTurn(): Promise<void> {
    await this.query.interrupt();
  }

  /** MCP servers are children too, so the process table cannot tell whether a command runs. */
  async hasRunningChildren(): Promise<boolean> {
    return this.backgroundTaskCount > 0;
  }

  closeSession(): Promise<void> {
    return this.terminateSession();
  }

  terminateSession(): Promise<void> {
    this.isClosing = true;
    return this.dependencies.claudeProcess.terminate();
  }

  /** Emits the model in use. `name` is an alias or a full model id. */
  reportModel(name: string): void {
    const row = findModelRow(this.dependencies.modelRows, name);
    const modelId = row?.resolvedModel ?? name;
    if (modelId === this.reportedModelId) return;
    this.reportedModelId = modelId;
    const modelLabel = row ? getModelLabel(row) : formatModelId(name);
    this.dependencies.emitUpdates([{ type: 'settings', model: row?.value ?? name, modelLabel }]);
  }

  /** Returns the `uuid` under which the transcript stores the message. */
  private sendContent(content: SDKUserMessage['message']['content']): string {
    const uuid = randomUUID();
    const message = { role: 'user', content } as const;
    this.dependencies.claudeProcess.sendMessage({
      type: 'user',
      uuid,
      message,
      parent_tool_use_id: null,
    });
    return uuid;
  }

  private async readMessages(): Promise<void> {
    const { claudeProcess, emitUpdates } = this.dependencies;
    let exitError: unknown;
    try {
      for await (const message of this.query) this.handleMessage(message);
    } catch (error) {
      exitError = error;
    }
    if (this.isClosing) return;

    await claudeProcess.terminate();
    const text = `${claudeProcess.describeExit(exitError)}\nSend a message to continue.`;
    emitUpdates([{ type: 'notice', severity: 'error', text }, { type: 'closed' }]);
  }

  private handleMessage(message: SDKMessage): void {
    const updates = translateSdkMessage(message, this.dependencies.conversation);
    if (updates.length > 0) this.dependencies.emitUpdates(updates);

    if (message.type === 'result') void this.reportContextUsage();
    if (message.type !== 'system') return;
    if (message.subtype === 'init') {
      this.terminalCommandNames = message.terminal_slash_commands ?? [];
      this.reportModel(message.model);
    }
    if (message.subtype === 'background_tasks_changed')
      this.backgroundTaskCount = message.tasks.length;
  }

  private async reportContextUsage(): Promise<void> {
    try {
      const { percentage } = await this.query.getContextUsage({ detail: 'summary' });
      this.dependencies.emitUpdates([{ type: 'contextUsage', percent: percentage }]);
    } catch (error) {
      if (!this.isClosing)
        this.dependencies.context.logMessage(`claude getContextUsage: ${getErrorMessage(error)}`);
    }
  }
}
