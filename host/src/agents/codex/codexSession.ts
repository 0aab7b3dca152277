import {
  type ContextUsage,
  HostError,
  type SettingName,
  type SlashCommand,
} from '@porthole/protocol';
import type {
  AgentPrompt,
  AgentSession,
  AgentSessionOptions,
  RequestAnswer,
} from '@porthole/protocol/sessions';
import { terminateProcessTree } from '../../processes/processTree';
import {
  type AppServerConnection,
  hasErrorText,
  isMissingThreadError,
} from './appServerConnection';
import type { ThreadSettingsUpdate } from './messageTypes';
import { listThreadProcesses } from './threadProcesses';
import { createCollaborationMode, createSettingsUpdate } from './threadSettings';
import { type ThreadDependencies, ThreadSubscription } from './threadSubscription';
import { ThreadTranslator } from './threadTranslator';
import type { SkillMetadata } from './threadTypes';
import { createAnswerMessage, createPromptMessage, type TurnMessage } from './userMessages';

const COMMAND_NAME_PATTERN = /^\/(\S+)/;

/** One thread in Codex's shared daemon. */
export class CodexSession implements AgentSession {
  readonly translator: ThreadTranslator;
  readonly subscription: ThreadSubscription;
  private readonly connection: AppServerConnection;

  constructor(
    private readonly dependencies: ThreadDependencies,
    private readonly threadId: string,
    private readonly options: AgentSessionOptions,
  ) {
    const { connection } = dependencies;
    this.connection = connection;
    this.translator = new ThreadTranslator(threadId, options.cwd, {
      sendResponse: (id, result) => connection.sendResponse(id, result),
      refuseRequest: request => connection.refuseRequest(request),
      sendAnswerText: text => this.startTurn(createAnswerMessage(text)),
      leavePlanMode: () =>
        this.updateSettings(() => ({
          collaborationMode: createCollaborationMode('default', this.subscription.getSettings()),
        })),
      async sendNote(noteThreadId, expectedTurnId, text) {
        await connection.sendRequest('turn/steer', {
          threadId: noteThreadId,
          expectedTurnId,
          ...createAnswerMessage(text),
        });
      },
    });
    this.subscription = new ThreadSubscription(dependencies, threadId, this.translator, options);
  }

  async sendPrompt(prompt: AgentPrompt): Promise<{ sourceId: string }> {
    const commandName = COMMAND_NAME_PATTERN.exec(prompt.text)?.[1];
    const skills = commandName === undefined ? [] : await this.listSkills();
    const message = createPromptMessage(
      prompt,
      skills.find(skill => skill.name === commandName),
    );
    await this.startTurn(message);
    return { sourceId: message.clientUserMessageId };
  }

  /** Codex's compaction takes no instructions. */
  async compactContext(): Promise<void> {
    const { threadId } = this;
    await this.subscription.runSubscribed(() =>
      this.connection.sendRequest('thread/compact/start', { threadId }),
    );
  }

  answerRequest(requestId: string, answer: RequestAnswer): Promise<void> {
    return this.translator.requests.answerCard(requestId, answer);
  }

  async applySetting(setting: SettingName, value: string): Promise<void> {
    const { catalog } = this.dependencies;
    await this.updateSettings(() =>
      createSettingsUpdate(setting, value, this.subscription.getSettings(), catalog),
    );
    this.subscription.unsubscribeIfIdle();
  }

  async listCommands(): Promise<SlashCommand[]> {
    const skills = await this.listSkills();
    return skills.map(({ name, shortDescription, description }) => ({
      name,
      description: shortDescription ?? description,
    }));
  }

  async getContextUsage(): Promise<ContextUsage> {
    const { tokenUsage } = this.translator;
    if (!tokenUsage?.modelContextWindow) {
      throw new HostError('agent_failed', 'Codex reports its context usage after its next reply.');
    }
    return {
      usedTokenCount: tokenUsage.last.totalTokens,
      maxTokenCount: tokenUsage.modelContextWindow,
      categories: [],
    };
  }

  /** Also ends the commands that the turn was waiting for, which Codex would keep in the background. */
  async interruptTurn(): Promise<void> {
    const { threadId } = this;
    const itemIds = await this.subscription.runSubscribed(async () => {
      const runningItemIds = [...this.translator.runningItemIds];
      await this.interruptThreads();
      return runningItemIds;
    });
    const { data: terminals } = await this.connection.sendRequest(
      'thread/backgroundTerminals/list',
      { threadId },
    );
    for (const { processId } of terminals.filter(({ itemId }) => itemIds.includes(itemId))) {
      await this.connection.sendRequest('thread/backgroundTerminals/terminate', {
        threadId,
        processId,
      });
    }
    this.subscription.unsubscribeIfIdle();
  }

  async hasRunningChildren(): Promise<boolean> {
    const processes = await listThreadProcesses(this.connection, this.translator.threadIds);
    return processes.length > 0 || this.translator.isAnyTurnRunning;
  }

  closeSession(): Promise<void> {
    return this.subscription.close();
  }

  /** A terminal that has the thread open stays open: it is only a client, and runs none of the work. */
  async terminateSession(): Promise<void> {
    await this.subscription.runSubscribed(() => this.interruptThreads());
    // Signals come first, because a process that cleared its environment is found only through its parent.
    const processes = await listThreadProcesses(this.connection, this.translator.threadIds);
    await Promise.all(processes.map(process => terminateProcessTree(process)));
    try {
      await this.connection.sendRequest('thread/backgroundTerminals/clean', {
        threadId: this.threadId,
      });
    } catch (error) {
      if (!isMissingThreadError(error)) throw error;
    }
    await this.subscription.close();
  }

  /** `createUpdate` runs once the thread's current settings are known. */
  async updateSettings(createUpdate: () => ThreadSettingsUpdate): Promise<void> {
    await this.subscription.runSubscribed(() =>
      this.connection.sendRequest('thread/settings/update', {
        threadId: this.threadId,
        ...createUpdate(),
      }),
    );
  }

  private startTurn(message: TurnMessage): Promise<void> {
    return this.subscription.runSubscribed(async () => {
      const { turn } = await this.connection.sendRequest('turn/start', {
        threadId: this.threadId,
        ...message,
      });
      this.translator.expectTurn(turn.id);
    });
  }

  private async interruptThreads(): Promise<void> {
    for (const [threadId, turnId] of [...this.translator.turnIdsByThreadId]) {
      try {
        await this.connection.sendRequest('turn/interrupt', { threadId, turnId });
      } catch (error) {
        // The turn has just ended by itself.
        if (!hasErrorText(error, 'no active turn')) throw error;
      }
    }
  }

  private async listSkills(): Promise<SkillMetadata[]> {
    const { data } = await this.connection.sendRequest('skills/list', { cwds: [this.options.cwd] });
    return data.flatMap(entry => entry.skills).filter(skill => skill.enabled);
  }
}
