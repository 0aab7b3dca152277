import {
  AGENT_DESCRIPTORS,
  type ContextUsage,
  getErrorMessage,
  HostError,
  type SettingName,
  type SlashCommand,
} from '@porthole/protocol';
import type {
  AgentPrompt,
  AgentSession,
  EmitUpdates,
  ExistingSessionOptions,
  RequestAnswer,
} from '@porthole/protocol/sessions';
import * as z from 'zod';
import { listDescendants, terminateProcessTree } from '../../../processes/processTree';
import type { AgentContext } from '../../agentContext';
import { translateCompaction } from '../conversation/compaction';
import { formatPromptText } from '../conversation/promptText';
import { createOmpHooks } from '../ompHooks';
import { parseContextBreakdown, parseModelValue } from '../ompModels';
import type { ExtensionCommand } from '../portholeExtension';
import { SHARED_DAEMON_ARGUMENT } from '../sharedDaemon';
import { TerminalFollower } from './terminalFollower';
import type { OpenTerminal, TerminalRegistry } from './terminalRegistry';
import { createAlreadyAnsweredError } from './terminalRequests';
import { selectHistoryRange } from './transcriptHistory';

const commandListSchema = z.array(
  z.object({
    name: z.string(),
    description: z.string().default(''),
    source: z.string(),
    path: z.string().optional(),
  }),
);

/** Acts on a session that a terminal has open, through the extension. */
class TerminalSession implements AgentSession {
  private wasInterrupted = false;

  constructor(
    private readonly follower: TerminalFollower,
    private readonly emitUpdates: EmitUpdates,
  ) {}

  async sendPrompt(prompt: AgentPrompt): Promise<{ sourceId?: string }> {
    const text = await this.expandCommand(formatPromptText(prompt));
    const { translator } = this.follower;
    const storedSourceId = new Promise<string>(
      onStored => (translator.expectedPrompt = { text, onStored }),
    );
    // The response comes only when the turn is over, or when OMP drops the prompt.
    const response = this.sendCommand({ type: 'prompt', message: text }).then(() => undefined);
    try {
      return { sourceId: await Promise.race([storedSourceId, response]) };
    } finally {
      translator.expectedPrompt = undefined;
    }
  }

  async compactContext(instructions: string): Promise<void> {
    this.wasInterrupted = false;
    const response = this.sendCommand({
      type: 'compact',
      customInstructions: instructions || undefined,
    });
    void translateCompaction(response, () => this.wasInterrupted).then(this.emitUpdates);
  }

  async answerRequest(requestId: string, answer: RequestAnswer): Promise<void> {
    const isAccepted = await this.sendCommand(
      this.follower.requests.createAnswerCommand(requestId, answer),
    );
    if (isAccepted !== true) throw createAlreadyAnsweredError();
  }

  async applySetting(setting: SettingName, value: string): Promise<void> {
    if (setting === 'permissionMode') {
      throw new HostError(
        'terminal_owns_session',
        'This chat is open in a terminal. Change its permissions there.',
      );
    }
    await this.sendCommand(
      setting === 'model'
        ? { type: 'set_model', ...parseModelValue(value) }
        : { type: 'set_thinking_level', level: value },
    );
    await this.follower.refreshSettings();
  }

  async listCommands(): Promise<SlashCommand[]> {
    if (!this.follower.connection) return [];
    const commands = await this.listTerminalCommands();
    return commands
      .filter(({ source }) => source === 'skill')
      .map(({ name, description }) => ({ name, description }));
  }

  async getContextUsage(): Promise<ContextUsage> {
    return parseContextBreakdown(await this.sendCommand({ type: 'get_context_breakdown' }));
  }

  async interruptTurn(): Promise<void> {
    this.wasInterrupted = true;
    await this.sendCommand({ type: 'abort' });
  }

  async hasRunningChildren(): Promise<boolean> {
    return (await listDescendants(this.getProcessTree())).length > 0;
  }

  closeSession(): Promise<void> {
    return this.follower.stop();
  }

  async terminateSession(): Promise<void> {
    await terminateProcessTree(this.getProcessTree());
    await this.follower.stop();
  }

  private getProcessTree() {
    return { ...this.follower.terminal.identity, sharedProcessArgument: SHARED_DAEMON_ARGUMENT };
  }

  private async sendCommand(command: ExtensionCommand): Promise<unknown> {
    const { connection } = this.follower;
    if (connection) return connection.sendCommand(command);
    const message =
      'Run “porthole hooks enable” on the computer and restart OMP to control this terminal from here.';
    throw new HostError('terminal_owns_session', message);
  }

  private async listTerminalCommands(): Promise<z.infer<typeof commandListSchema>> {
    return commandListSchema.parse(await this.sendCommand({ type: 'get_commands' }));
  }

  /** An extension cannot run slash commands. A skill is a file, so it is attached instead. */
  private async expandCommand(text: string): Promise<string> {
    const commandName = /^\/(\S+)/.exec(text)?.[1];
    if (commandName === undefined) return text;
    const command = (await this.listTerminalCommands()).find(({ name }) => name === commandName);
    if (!command) return text;
    if (command.source === 'skill' && command.path) {
      return `${text}\n\nFollow the skill in ${AGENT_DESCRIPTORS.omp.formatFileMention(command.path)}`;
    }
    throw new HostError(
      'terminal_owns_session',
      `OMP runs /${commandName} only when it’s typed in the terminal.`,
    );
  }
}

/** Resolves to `undefined` when `terminal` closes before its state has been reported. */
export async function attachTerminalSession(
  context: AgentContext,
  registry: TerminalRegistry,
  terminal: OpenTerminal,
  options: ExistingSessionOptions,
): Promise<AgentSession | undefined> {
  const follower = new TerminalFollower(terminal, {
    ...options,
    registry,
    historyRange: await selectHistoryRange(terminal.transcriptPath, options),
    isExtensionInstalled: await createOmpHooks(context).isEnabled(),
    onError: error =>
      context.logMessage(`omp terminal ${options.agentSessionId}: ${getErrorMessage(error)}`),
  });
  if (await follower.start()) return new TerminalSession(follower, options.emitUpdates);
  await follower.stop();
  return undefined;
}
