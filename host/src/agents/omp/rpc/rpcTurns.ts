import { randomUUID } from 'node:crypto';
import { stripVTControlCharacters } from 'node:util';
import type { TurnOutcome } from '@porthole/protocol';
import type { AgentUpdate, EmitUpdates } from '@porthole/protocol/sessions';
import * as z from 'zod';
import type { CommandChannel } from '../commandChannel';
import { translateCompaction } from '../conversation/compaction';
import type { Conversation } from '../conversation/conversation';
import { getSourceId, isTypedByUser } from '../conversation/ompMessages';
import { translateTodoList } from '../conversation/taskList';
import type { RpcEvent } from './rpcEvents';

const PROMPT_OUTCOMES = {
  completed: 'completed',
  aborted: 'interrupted',
  error: 'failed',
} as const;

/** A built-in slash command ends with its response, and no `prompt_result` follows. */
const localCommandSchema = z.object({ agentInvoked: z.literal(false) });

interface ActivePrompt {
  id: string;
  resolveSourceId(sourceId?: string): void;
}

export interface RpcTurnDependencies {
  channel: Pick<CommandChannel, 'sendCommand'>;
  conversation: Conversation;
  emitUpdates: EmitUpdates;
  onTurnEnded(): void;
}

/** Runs prompts and compactions as turns, and reports what happens in them. */
export class RpcTurns {
  private activePrompt: ActivePrompt | undefined;
  /** A background job can start a run that no prompt asked for. */
  private hasUnpromptedRun = false;
  private compaction: { isInterrupted: boolean } | undefined;

  constructor(private readonly dependencies: RpcTurnDependencies) {}

  get isRunning(): boolean {
    return (
      this.activePrompt !== undefined || this.hasUnpromptedRun || this.compaction !== undefined
    );
  }

  /** Resolves with the id of the stored user message, or without one when the prompt stores none. */
  sendPrompt(message: string): Promise<string | undefined> {
    const id = randomUUID();
    return new Promise((resolveSourceId, reject) => {
      this.activePrompt = { id, resolveSourceId };
      this.dependencies.channel
        .sendCommand({ type: 'prompt', id, message, streamingBehavior: 'followUp' })
        .then(
          data => {
            if (localCommandSchema.safeParse(data).success) this.endPrompt(id, 'completed');
          },
          (error: unknown) => {
            if (this.activePrompt?.id === id) this.activePrompt = undefined;
            reject(error);
          },
        );
    });
  }

  compactContext(instructions: string): void {
    const compaction = { isInterrupted: false };
    this.compaction = compaction;
    const response = this.dependencies.channel.sendCommand({
      type: 'compact',
      customInstructions: instructions || undefined,
    });
    void translateCompaction(response, () => compaction.isInterrupted).then(updates =>
      this.endTurn(updates),
    );
  }

  async interruptTurn(): Promise<void> {
    if (this.compaction) this.compaction.isInterrupted = true;
    // A plain `abort` would keep a queued refusal note and deliver it with the next prompt.
    await this.dependencies.channel.sendCommand({ type: 'abort_and_restore_queue' });
  }

  /** Settles a `sendPrompt` call that the ended process will never confirm. */
  close(): void {
    this.activePrompt?.resolveSourceId();
  }

  receiveEvent(event: RpcEvent): void {
    const { conversation, emitUpdates } = this.dependencies;
    switch (event.type) {
      case 'message_update':
        return emitUpdates([{ type: 'textDelta', text: event.assistantMessageEvent.delta }]);
      case 'message_end': {
        const { message } = event;
        if (isTypedByUser(message)) this.activePrompt?.resolveSourceId(getSourceId(message));
        // A skill is stored as a message of another role, so the reply is its only confirmation.
        if (message.role === 'assistant') this.activePrompt?.resolveSourceId();
        return emitUpdates(conversation.translateMessage(message));
      }
      case 'agent_start':
        if (this.isRunning) return;
        this.hasUnpromptedRun = true;
        return emitUpdates([{ type: 'turnStarted' }]);
      case 'agent_end':
        // OMP has not yielded while it retries, compacts or answers a reminder of its own.
        if (!this.hasUnpromptedRun || this.activePrompt || event.yielded === false) return;
        return this.endTurn(conversation.translateTurnEnd());
      case 'prompt_result':
        return this.endPrompt(event.id, PROMPT_OUTCOMES[event.status], event.error?.message);
      case 'command_output':
        return this.showNotice('info', event.text);
      case 'notice':
        if (event.level === 'error') return this.showNotice('error', event.message);
        // Compaction warns about each method that it tries before one succeeds.
        if (event.source === 'compaction') return;
        return this.showNotice('info', event.message);
      case 'auto_retry_start':
        if (event.attempt !== 1) return;
        return this.showNotice('info', `Retrying after an error: ${event.errorMessage}`);
      case 'todo_updated':
        return emitUpdates(translateTodoList(event));
    }
  }

  private showNotice(severity: 'info' | 'error', text: string): void {
    this.dependencies.emitUpdates([
      { type: 'notice', severity, text: stripVTControlCharacters(text) },
    ]);
  }

  private endPrompt(id: string, outcome: TurnOutcome, errorMessage?: string): void {
    if (this.activePrompt?.id !== id) return;
    this.activePrompt.resolveSourceId();
    const notices: AgentUpdate[] = errorMessage
      ? [{ type: 'notice', severity: 'error', text: errorMessage }]
      : [];
    this.endTurn([{ type: 'turnEnded', outcome }, ...notices]);
  }

  private endTurn(updates: AgentUpdate[]): void {
    this.activePrompt = undefined;
    this.hasUnpromptedRun = false;
    this.compaction = undefined;
    this.dependencies.onTurnEnded();
    this.dependencies.emitUpdates(updates);
  }
}
