import { isDeepStrictEqual } from 'node:util';
import type { AgentRequest, EmitUpdates, RequestAnswer } from '@porthole/protocol/sessions';
import type { ToolCall } from '../conversation/toolCalls';
import { ANSWERED_IN_TERMINAL, PendingPrompts } from '../permissions/pendingPrompts';
import type { HookConnection } from './hookServer';
import { isWaitingForAnswer, type RegistryEntry } from './sessionRegistry';

/** The longest expected gap between a hook's start and its dialog, in either order. */
export const HOOK_DIALOG_GAP_MS = 10_000;

interface OpenHook {
  connection: HookConnection;
  abortController: AbortController;
}

function isSameCall(first: ToolCall, second: ToolCall): boolean {
  return first.name === second.name && isDeepStrictEqual(first.input, second.input);
}

function createTerminalOnlyRequest({ waitingFor }: RegistryEntry): AgentRequest {
  return waitingFor === 'input needed'
    ? {
        kind: 'question',
        text: 'Claude Code has a question for you.',
        choices: [],
        isTerminalOnly: true,
      }
    : {
        kind: 'approval',
        text: 'Claude Code is waiting for your approval.',
        choices: [],
        isTerminalOnly: true,
      };
}

/**
 * Mirrors the dialogs of a terminal as requests. A hook's input has no tool use id, and the hook keeps
 * running after an answer in the terminal, so that answer is inferred from the registry and the transcript.
 */
export class TerminalDialogs {
  private readonly prompts: PendingPrompts;
  private readonly openHooks = new Set<OpenHook>();
  private terminalOnlyRequestId: string | undefined;
  private terminalOnlyTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly emitUpdates: EmitUpdates,
    private entry: RegistryEntry,
  ) {
    this.prompts = new PendingPrompts(emitUpdates);
  }

  /** Shows the hook's own input, and resolves once either side has answered. */
  async handleHook(connection: HookConnection): Promise<void> {
    if (this.hasLeftDialogSince(connection.startedAtMs)) return connection.finish();

    const hook = { connection, abortController: new AbortController() };
    connection.signal.addEventListener('abort', () => hook.abortController.abort());
    this.openHooks.add(hook);
    this.closeTerminalOnlyRequest(undefined);

    // When no dialog appears, Claude Code is waiting for the hook itself, which must not block the terminal.
    const timer = setTimeout(() => {
      if (this.entry.status !== 'waiting') hook.abortController.abort();
    }, HOOK_DIALOG_GAP_MS);
    try {
      connection.finish(
        await this.prompts.requestDecision(connection.call, hook.abortController.signal),
      );
    } finally {
      clearTimeout(timer);
      this.openHooks.delete(hook);
      this.scheduleTerminalOnlyRequest();
    }
  }

  handleEntry(entry: RegistryEntry, hasHooks: boolean): void {
    this.entry = entry;
    for (const { connection, abortController } of this.openHooks) {
      if (this.hasLeftDialogSince(connection.startedAtMs))
        abortController.abort(ANSWERED_IN_TERMINAL);
    }

    if (!isWaitingForAnswer(entry)) this.closeTerminalOnlyRequest({ selectedChoiceNumbers: [] });
    else if (hasHooks) this.scheduleTerminalOnlyRequest();
    else this.showTerminalOnlyRequest();
  }

  /** With several equal calls it is unknown which one was answered, so their requests are cancelled. */
  handleCallClosed(call: ToolCall, closedAtMs: number, openCalls: ToolCall[]): void {
    const matchingHooks = [...this.openHooks].filter(
      ({ connection }) => connection.startedAtMs < closedAtMs && isSameCall(connection.call, call),
    );
    const isAmbiguous =
      matchingHooks.length > 1 || openCalls.some(openCall => isSameCall(openCall, call));
    for (const { abortController } of matchingHooks) {
      abortController.abort(isAmbiguous ? undefined : ANSWERED_IN_TERMINAL);
    }
  }

  answerRequest(requestId: string, answer: RequestAnswer): void {
    this.prompts.answerRequest(requestId, answer);
  }

  /** Ends every hook without a decision. */
  close(): void {
    this.entry = { ...this.entry, status: 'idle' };
    clearTimeout(this.terminalOnlyTimer);
    this.openHooks.forEach(({ abortController }) => abortController.abort());
  }

  private hasLeftDialogSince(timeMs: number): boolean {
    return this.entry.status !== 'waiting' && this.entry.statusUpdatedAt > timeMs;
  }

  /** A dialog has no hook when it opened before the daemon started, or when its hook has failed. */
  private scheduleTerminalOnlyRequest(): void {
    clearTimeout(this.terminalOnlyTimer);
    if (!isWaitingForAnswer(this.entry)) return;
    this.terminalOnlyTimer = setTimeout(() => this.showTerminalOnlyRequest(), HOOK_DIALOG_GAP_MS);
  }

  private showTerminalOnlyRequest(): void {
    if (!isWaitingForAnswer(this.entry) || this.openHooks.size > 0 || this.terminalOnlyRequestId)
      return;
    const requestId = `dialog:${this.entry.statusUpdatedAt}`;
    this.terminalOnlyRequestId = requestId;
    this.emitUpdates([
      { type: 'request', requestId, request: createTerminalOnlyRequest(this.entry) },
    ]);
  }

  private closeTerminalOnlyRequest(answer: RequestAnswer | undefined): void {
    if (this.terminalOnlyRequestId === undefined) return;
    this.emitUpdates([{ type: 'requestClosed', requestId: this.terminalOnlyRequestId, answer }]);
    this.terminalOnlyRequestId = undefined;
  }
}
