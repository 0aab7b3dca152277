import { BUILT_IN_COMMANDS, type SlashCommand } from '../agents';
import { getErrorMessage, HostError } from '../errors';
import {
  assertWithinLimit,
  MAX_ATTACHMENT_COUNT,
  MAX_MESSAGE_TEXT_BYTES,
  MAX_TITLE_LENGTH,
} from '../limits';
import type { MethodParams, MethodResult } from '../methods';
import { getUtf8ByteCount } from '../utf8';
import {
  AgentConnection,
  type AgentConnectionDependencies,
  AgentStartAbortedError,
} from './agentConnection';
import { assertAcceptsPrompts, MessageDelivery } from './messageDelivery';
import { type BuiltInCommand, parseBuiltInCommand } from './parseBuiltInCommand';
import {
  appendMessageStatus,
  appendUserMessage,
  setQueuePaused,
  settleDeliveryAttempt,
} from './queueRules';
import { reportContextUsage } from './reportContextUsage';
import { RequestAnswering } from './requestAnswering';
import { SessionLog, type SessionLogDependencies } from './sessionLog';
import { SessionSettings } from './sessionSettings';
import type { StoredSession } from './sessionStore';
import { isTurnRunning } from './sessionTransaction';

export interface SessionDependencies extends SessionLogDependencies, AgentConnectionDependencies {
  agentIdleTimeoutMs: number;
  /** Removes a session that never had content. Discovery may add it again. */
  discardSession(sessionId: string): void;
}

type ImmediateCommandName = Exclude<BuiltInCommand['name'], 'compact'>;

/** The operations on one session. */
export class SessionController {
  readonly log: SessionLog;
  readonly connection: AgentConnection;
  readonly delivery: MessageDelivery;
  readonly answering: RequestAnswering;
  private readonly settings: SessionSettings;
  /** Set while the work of the previous daemon is being closed. It never rejects. */
  private recovery: Promise<unknown> | undefined;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly dependencies: SessionDependencies,
    session: StoredSession,
  ) {
    this.log = new SessionLog(dependencies, session);
    this.connection = new AgentConnection(dependencies, this.log);
    this.delivery = new MessageDelivery(this.log, this.connection);
    this.settings = new SessionSettings(this.log, this.connection);
    this.answering = new RequestAnswering(this.log, this.connection, this.settings, this.delivery);
    this.log.onChange = previous => this.handleChange(previous);
    this.connection.onConnect = () => this.restartIdleTimer();
  }

  private get isBusy(): boolean {
    const { state } = this.log.session.record;
    return state === 'working' || state === 'needs_input';
  }

  /** Pauses the queue before it returns, then closes the work that did not outlive the previous daemon. */
  async recoverAfterRestart(): Promise<void> {
    const hasOpenWork = this.isBusy || this.log.session.record.terminal !== undefined;
    this.log.commitOrDefer(transaction => {
      settleDeliveryAttempt(transaction, 'unconfirmed');
      setQueuePaused(transaction, true);
    });
    if (!hasOpenWork) return;
    this.recovery = this.connection.synchronize().catch(this.dependencies.reportError);
    await this.recovery;
    this.recovery = undefined;
  }

  async sendMessage(params: MethodParams<'sendMessage'>): Promise<number> {
    // Closing a lost turn pauses the queue, which must not hold back a message sent after the restart.
    if (this.recovery) await this.recovery;

    const { messageId, text, attachments = [] } = params;
    const existingSeq = this.log.findMessageSeq(messageId);
    if (existingSeq !== undefined) return existingSeq;

    assertWithinLimit('message text bytes', getUtf8ByteCount(text), MAX_MESSAGE_TEXT_BYTES);
    assertWithinLimit('attachment count', attachments.length, MAX_ATTACHMENT_COUNT);
    if (text.trim() === '' && attachments.length === 0) {
      throw new HostError(
        'invalid_request',
        'text must not be blank when there are no attachments',
      );
    }
    assertAcceptsPrompts(this.log);

    // `/compact` is a turn, so it waits in the queue; the other commands run beside a turn.
    const command = attachments.length === 0 ? parseBuiltInCommand(text) : undefined;
    if (!command || command.name === 'compact') return this.delivery.enqueueMessage(params);

    const seq = this.log.commit(transaction => {
      const messageSeq = appendUserMessage(transaction, params);
      appendMessageStatus(transaction, { messageId, status: 'delivered' });
      return messageSeq;
    });
    this.runCommand(command.name, command.argument, messageId).catch((error: unknown) => {
      if (error instanceof AgentStartAbortedError) return;
      this.log.commitOrDefer(transaction =>
        transaction.appendNotice('error', getErrorMessage(error)),
      );
    });
    return seq;
  }

  async resumeQueue(): Promise<void> {
    if (this.recovery) await this.recovery;
    this.delivery.resumeQueue();
  }

  async interruptTurn(): Promise<void> {
    // Like `sendMessage`, so that the two keep their order and Stop never reaches a later turn.
    if (this.recovery) await this.recovery;
    assertAcceptsPrompts(this.log);
    this.delivery.pauseForStop();
    if (!isTurnRunning(this.log.session)) return;
    try {
      const agent = this.connection.agent ?? (await this.connection.synchronize());
      await agent?.interruptTurn();
    } catch (error) {
      this.delivery.cancelStopRequest();
      throw error;
    }
  }

  async forceQuitAgent(): Promise<void> {
    this.delivery.pauseForStop();
    this.connection.abortPendingStart();
    await this.connection.synchronize().catch(this.dependencies.reportError);
    await this.connection.terminate('The agent was force quit');
  }

  async takeOverSession(): Promise<void> {
    await this.connection.synchronize();
    if (!this.log.session.record.terminal) return;
    this.assertNotBusy();
    await this.connection.terminate('Moved from the terminal to the app');
    await this.connection.synchronize();
  }

  async releaseSession(): Promise<MethodResult<'releaseSession'>> {
    const adapter = await this.connection.loadAdapter();
    await this.connection.synchronize();
    const { agentSessionId, record } = this.log.session;
    if (record.terminal && !adapter.allowsSeveralTerminals)
      throw new HostError('terminal_owns_session', 'This chat is already open in a terminal.');
    if (agentSessionId === undefined)
      throw new HostError('invalid_request', 'This chat has no conversation to resume yet.');

    if (!record.terminal) {
      this.assertNotBusy();
      await this.connection.releaseToTerminal();
    }
    return { ...(await adapter.getResumeCommand(agentSessionId)), cwd: record.cwd };
  }

  renameSession(title: string): void {
    assertWithinLimit('title length', title.length, MAX_TITLE_LENGTH);
    this.log.commit(transaction => {
      transaction.updateRecord({ title });
      transaction.updateSession({ hasTitle: true });
    });
  }

  markRead(): void {
    this.log.commit(transaction => transaction.updateSession({ hasUnreadTurn: false }));
  }

  async listCommands(): Promise<SlashCommand[]> {
    const agent = await this.connection.connect();
    const agentCommands = await agent.listCommands();
    const isBuiltIn = (command: SlashCommand) =>
      BUILT_IN_COMMANDS.some(({ name }) => name === command.name);
    return [...BUILT_IN_COMMANDS, ...agentCommands.filter(command => !isBuiltIn(command))];
  }

  /** Closes the log and disconnects the agent. With `shouldTerminate`, its work ends too. */
  async close(shouldTerminate: boolean): Promise<void> {
    this.log.close();
    clearTimeout(this.idleTimer);
    this.connection.abortPendingStart();
    await (shouldTerminate ? this.connection.terminate() : this.connection.disconnect());
    clearTimeout(this.idleTimer);
  }

  private handleChange(previous: StoredSession): void {
    const { id, origin, seq, terminal } = this.log.session.record;
    const hasTerminalClosed = previous.record.terminal !== undefined && terminal === undefined;
    if (hasTerminalClosed && origin === 'terminal' && seq === 0) {
      return this.dependencies.discardSession(id);
    }
    this.delivery.deliverIfReady();
    this.restartIdleTimer();
  }

  private assertNotBusy(): void {
    if (this.isBusy)
      throw new HostError(
        'session_busy',
        'The agent is in the middle of a turn. Wait for it to end.',
      );
  }

  private async runCommand(
    name: ImmediateCommandName,
    argument: string,
    messageId: string,
  ): Promise<void> {
    if (name === 'context') return reportContextUsage(this.log, this.connection);

    const setting = name === 'permissions' ? 'permissionMode' : name;
    if (argument === '') {
      await this.delivery.waitForSettingChanges();
      return this.settings.openPicker(setting, messageId);
    }
    return this.delivery.runSettingChange(() => this.settings.applyOptionByName(setting, argument));
  }

  private restartIdleTimer(): void {
    clearTimeout(this.idleTimer);
    if (!this.isAgentIdle()) return;
    this.idleTimer = setTimeout(() => {
      this.disconnectIdleAgent().catch(this.dependencies.reportError);
    }, this.dependencies.agentIdleTimeoutMs);
  }

  private isAgentIdle(): boolean {
    return this.connection.agent !== undefined && !this.isBusy && !this.log.session.record.terminal;
  }

  private async disconnectIdleAgent(): Promise<void> {
    if (await this.connection.agent?.hasRunningChildren()) return this.restartIdleTimer();
    await this.connection.disconnect(() => this.isAgentIdle());
  }
}
