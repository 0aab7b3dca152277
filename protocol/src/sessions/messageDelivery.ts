import { getErrorMessage, HostError } from '../errors';
import type { MethodParams } from '../methods';
import type { AgentSession } from './agentAdapter';
import { type AgentConnection, AgentStartAbortedError } from './agentConnection';
import { parseBuiltInCommand } from './parseBuiltInCommand';
import {
  appendMessageStatus,
  enqueueMessage,
  findNextMessage,
  removeQueuedMessage,
  setQueuePaused,
  settleDeliveryAttempt,
} from './queueRules';
import type { SessionLog } from './sessionLog';
import type { QueuedMessage } from './sessionStore';
import type { SessionTransaction } from './sessionTransaction';
import { getSourceKey } from './storageKeys';
import { beginTurn, failTurn, requestStop } from './turnRules';

const TERMINAL_OWNS_SESSION_MESSAGE =
  'This chat is open in a terminal on the computer. Continue it on this phone first.';

export function assertAcceptsPrompts({ session }: SessionLog): void {
  if (session.record.terminal?.acceptsPrompts === false) {
    throw new HostError('terminal_owns_session', TERMINAL_OWNS_SESSION_MESSAGE);
  }
}

/** Records the attempt to deliver the next message, and returns that message. */
function beginDelivery(transaction: SessionTransaction): QueuedMessage | undefined {
  const message = findNextMessage(transaction.session);
  if (!message) return undefined;
  removeQueuedMessage(transaction, message.messageId);
  transaction.updateSession({ attemptedMessageId: message.messageId });
  beginTurn(transaction, true);
  return message;
}

/** Delivers a session's queued messages to its agent, one turn at a time and each at most once. */
export class MessageDelivery {
  private isConnecting = false;
  private pendingSettingChangeCount = 0;
  private lastSettingChange: Promise<void> = Promise.resolve();

  constructor(
    private readonly log: SessionLog,
    private readonly connection: AgentConnection,
  ) {}

  private get isBlocked(): boolean {
    return this.pendingSettingChangeCount > 0 || this.log.isClosed;
  }

  private get canDeliver(): boolean {
    return !this.isBlocked && findNextMessage(this.log.session) !== undefined;
  }

  /** Stores the message and returns its `seq`. An idle agent gets it after that same single disk write. */
  enqueueMessage(params: MethodParams<'sendMessage'>): number {
    const agent = this.isBlocked ? undefined : this.connection.agent;
    const { seq, message } = this.log.commit(transaction => ({
      seq: enqueueMessage(transaction, params),
      message: agent && beginDelivery(transaction),
    }));
    if (agent && message) void this.sendToAgent(agent, message);
    return seq;
  }

  withdrawMessage(messageId: string): void {
    if (!this.log.session.queue.some(message => message.messageId === messageId)) {
      throw new HostError('message_not_queued', `messageId ${messageId} is not in the queue`);
    }
    this.log.commit(transaction => {
      removeQueuedMessage(transaction, messageId);
      appendMessageStatus(transaction, { messageId, status: 'withdrawn' });
    });
  }

  /** This write may be deferred, so that Stop reaches the agent even when the disk is full. */
  pauseForStop(): void {
    this.log.commitOrDefer(requestStop);
  }

  /** Stop did not reach the agent, so a later interrupt is not its result. The queue stays paused. */
  cancelStopRequest(): void {
    this.log.commitOrDefer(transaction =>
      transaction.updateSession({ isStopRequested: undefined }),
    );
  }

  resumeQueue(): void {
    this.log.commit(transaction => setQueuePaused(transaction, false));
  }

  /** Runs `changeSetting` after earlier changes and before any further delivery. */
  runSettingChange(changeSetting: () => Promise<void>): Promise<void> {
    this.pendingSettingChangeCount += 1;
    this.lastSettingChange = this.lastSettingChange
      .then(changeSetting, changeSetting)
      .finally(() => {
        this.pendingSettingChangeCount -= 1;
        this.deliverIfReady();
      });
    return this.lastSettingChange;
  }

  /** Resolves when the changes started so far have succeeded or failed. */
  async waitForSettingChanges(): Promise<void> {
    await Promise.allSettled([this.lastSettingChange]);
  }

  deliverIfReady(): void {
    if (this.canDeliver) void this.connectAndDeliver();
  }

  /** Connects the agent, even with nothing to deliver yet. A failure is shown in the chat. */
  async connectAndDeliver(): Promise<void> {
    if (this.isConnecting) return;
    this.isConnecting = true;
    try {
      const agent = await this.connection.connect();
      if (!this.canDeliver) return;
      assertAcceptsPrompts(this.log);
      const message = this.log.commit(beginDelivery);
      if (message) void this.sendToAgent(agent, message);
    } catch (error) {
      if (error instanceof AgentStartAbortedError) return;
      this.log.commitOrDefer(transaction => failTurn(transaction, getErrorMessage(error)));
    } finally {
      this.isConnecting = false;
    }
  }

  private async sendToAgent(agent: AgentSession, { messageId, seq }: QueuedMessage): Promise<void> {
    const isStillAttempted = (transaction: SessionTransaction) =>
      transaction.session.attemptedMessageId === messageId;
    try {
      const sourceId = await this.startTurn(agent, messageId, seq);
      this.log.commitOrDefer(transaction => {
        if (sourceId !== undefined) transaction.setKey(getSourceKey(sourceId), seq);
        if (isStillAttempted(transaction)) settleDeliveryAttempt(transaction, 'delivered');
      });
    } catch (error) {
      this.log.commitOrDefer(transaction => {
        if (!isStillAttempted(transaction)) return;
        settleDeliveryAttempt(transaction, 'unconfirmed');
        failTurn(transaction, getErrorMessage(error));
      });
    }
  }

  /** Resolves to the id under which the agent's history repeats the message, if it has one. */
  private async startTurn(
    agent: AgentSession,
    messageId: string,
    seq: number,
  ): Promise<string | undefined> {
    const { text, attachments = [] } = this.log.readMessage(seq);
    const command = parseBuiltInCommand(text);
    if (command?.name === 'compact' && attachments.length === 0) {
      await agent.compactContext(command.argument);
      return undefined;
    }
    const { sourceId } = await agent.sendPrompt({ messageId, text, attachments });
    return sourceId;
  }
}
