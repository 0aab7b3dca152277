import { setTimeout as sleep } from 'node:timers/promises';
import type { AgentUpdate, ExistingSessionOptions } from '@porthole/protocol/sessions';
import { isProcessRunning } from '../../../processes/processTable';
import { followTranscript, type TranscriptFollower } from '../../transcriptFollower';
import type { TranscriptBatch, TranscriptRange } from '../../transcriptReader';
import { getModelValue } from '../ompModels';
import { convertApprovalMode } from '../permissionModes';
import { type ExtensionEvent, type ExtensionState, extensionStateSchema } from './extensionFrames';
import type { ExtensionConnection } from './extensionServer';
import type { OpenTerminal, TerminalRegistry } from './terminalRegistry';
import { TerminalRequests } from './terminalRequests';
import { TranscriptTranslator } from './transcriptTranslator';

/** The extension loads shortly after OMP starts, and retries its connection twice a second. */
const EXTENSION_TIMEOUT_MS = 3000;
const EXTENSION_POLL_INTERVAL_MS = 100;
/** A terminal that is killed without the extension changes no file and closes no socket. */
const LIVENESS_INTERVAL_MS = 5000;

export interface TerminalFollowerOptions extends ExistingSessionOptions {
  registry: TerminalRegistry;
  historyRange: TranscriptRange;
  isExtensionInstalled: boolean;
  onError(error: unknown): void;
}

/**
 * Reports what happens in a terminal. Messages and steps always come from the transcript; the extension
 * adds streamed text, exact turn boundaries and answerable dialogs.
 */
export class TerminalFollower {
  readonly translator: TranscriptTranslator;
  readonly requests: TerminalRequests;
  private readonly transcript: TranscriptFollower;
  private readonly livenessTimer: NodeJS.Timeout;
  private unsubscribe: (() => void) | undefined;
  private lastOperation = Promise.resolve();
  private phase: 'starting' | 'following' | 'stopped' = 'starting';
  connection: ExtensionConnection | undefined;

  constructor(
    public terminal: OpenTerminal,
    private readonly options: TerminalFollowerOptions,
  ) {
    this.translator = new TranscriptTranslator(options.cwd);
    this.requests = new TerminalRequests(this.translator);
    this.transcript = followTranscript(terminal.transcriptPath, {
      ...options.historyRange,
      onBatch: batch => this.receiveBatch(batch),
      onError: options.onError,
    });
    this.livenessTimer = setInterval(
      () => void this.enqueueOperation(() => this.checkLiveness()),
      LIVENESS_INTERVAL_MS,
    ).unref();
  }

  /** Reports the history and the current state. Resolves to false when the terminal has just closed. */
  async start(): Promise<boolean> {
    this.unsubscribe = this.options.registry.subscribe(
      () => void this.enqueueOperation(() => this.syncWithRegistry()),
    );
    await this.enqueueOperation(() => this.syncWithRegistry());
    return this.phase === 'following';
  }

  /** Reports the lines that the transcript has gained, then stops following. */
  async stop(): Promise<void> {
    await this.transcript.readPendingLines();
    this.phase = 'stopped';
    this.transcript.stop();
    this.unsubscribe?.();
    clearInterval(this.livenessTimer);
  }

  /** Resolves to `undefined` when the extension is absent or does not answer. */
  async refreshSettings(): Promise<ExtensionState | undefined> {
    const response = await this.connection
      ?.sendCommand({ type: 'get_state' })
      .catch(this.options.onError);
    const state = extensionStateSchema.safeParse(response).data;
    if (!state) return undefined;

    const { model, effort = '', approvalMode } = state;
    this.translator.conversation.contextWindow = model?.contextWindow ?? undefined;
    const permissionMode = approvalMode && convertApprovalMode(approvalMode);
    this.emitUpdates([
      {
        type: 'settings',
        model: model && getModelValue(model),
        modelLabel: model?.name,
        effort,
        permissionMode,
      },
    ]);
    return state;
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation
      .then(() => (this.phase === 'stopped' ? undefined : operation()))
      .catch(this.options.onError);
    return this.lastOperation;
  }

  private emitUpdates(updates: AgentUpdate[]): void {
    if (this.phase !== 'stopped' && updates.length > 0) this.options.emitUpdates(updates);
  }

  private receiveBatch({ records, endOffset }: TranscriptBatch): void {
    const updates = records.flatMap(record => this.translator.translateRecord(record));
    // The cursor stays before a running turn, so that the next daemon rebuilds its calls and dialogs.
    if (!this.translator.isTurnRunning)
      updates.push({ type: 'historyCursor', cursor: String(endOffset) });
    // An answered request closes before the end of its turn can cancel it.
    const requestUpdates =
      this.phase === 'following'
        ? this.requests.syncWithTranscript(this.connection !== undefined)
        : [];
    this.emitUpdates([
      ...requestUpdates.filter(({ type }) => type === 'requestClosed'),
      ...updates,
      ...requestUpdates.filter(({ type }) => type === 'request'),
    ]);
  }

  private async checkLiveness(): Promise<void> {
    if (!this.connection && !(await isProcessRunning(this.terminal.identity)))
      await this.syncWithRegistry();
  }

  private async findTerminal(shouldWaitForExtension: boolean): Promise<OpenTerminal | undefined> {
    const { registry, agentSessionId } = this.options;
    const deadline = performance.now() + (shouldWaitForExtension ? EXTENSION_TIMEOUT_MS : 0);
    let terminal = await registry.findTerminal(agentSessionId);
    while (terminal && !terminal.connection && performance.now() < deadline) {
      await sleep(EXTENSION_POLL_INTERVAL_MS);
      terminal = await registry.findTerminal(agentSessionId);
    }
    return terminal;
  }

  private async syncWithRegistry(): Promise<void> {
    const isStarting = this.phase === 'starting';
    const shouldWaitForExtension = isStarting
      ? this.options.isExtensionInstalled
      : this.connection !== undefined;
    const terminal = await this.findTerminal(shouldWaitForExtension);
    await this.transcript.readPendingLines();
    if (!terminal) {
      if (!isStarting) this.emitUpdates([{ type: 'closed' }]);
      return this.stop();
    }
    this.terminal = terminal;
    if (isStarting || terminal.connection !== this.connection)
      await this.useConnection(terminal.connection);
  }

  /** Reports the terminal's whole state anew, from `connection` or else from the transcript. */
  private async useConnection(connection: ExtensionConnection | undefined): Promise<void> {
    const { translator, requests } = this;
    this.connection = connection;
    if (connection)
      connection.onEvent = event => void this.enqueueOperation(() => this.receiveEvent(event));
    const state = await this.refreshSettings();
    await this.transcript.readPendingLines();
    if (this.phase === 'stopped') return;

    this.phase = 'following';
    translator.mode = connection ? 'content' : 'turns';
    const isRunning = state?.isRunning ?? translator.isTurnRunning;
    this.emitUpdates([
      {
        type: 'terminal',
        status: { acceptsPrompts: connection !== undefined, needsHooks: connection === undefined },
      },
      ...(isRunning
        ? [{ type: 'turnStarted' } as const]
        : translator.conversation.translateTurnEnd()),
      ...requests.cancelExtensionRequests(),
      ...requests.syncWithTranscript(connection !== undefined),
      ...(state?.approvals.flatMap(approval => requests.openApproval(approval)) ?? []),
      ...(state?.planReview ? requests.openPlanReview(state.planReview) : []),
    ]);
  }

  private async receiveEvent(event: ExtensionEvent): Promise<void> {
    const { conversation } = this.translator;
    if (event.type === 'text_delta') {
      // The transcript can be ahead of the socket.
      if (!conversation.hasFinishedReply(event.timestamp))
        this.emitUpdates([{ type: 'textDelta', text: event.text }]);
      return;
    }
    await this.transcript.readPendingLines();
    this.emitUpdates(this.translateEvent(event));
    if (event.type === 'turn_ended') await this.refreshSettings();
  }

  private translateEvent(event: Exclude<ExtensionEvent, { type: 'text_delta' }>): AgentUpdate[] {
    const { translator, requests } = this;
    switch (event.type) {
      case 'turn_started':
        return [{ type: 'turnStarted' }];
      case 'turn_ended':
        return translator.conversation.translateTurnEnd();
      case 'text_start':
        return [];
      case 'user_message':
        return translator.translateUserMessage(event.message);
      case 'approval_requested':
        return requests.openApproval(event.approval);
      case 'approval_resolved':
        return requests.closeExtensionRequest(event.approvalId, event.approved ? 'once' : 'deny');
      case 'plan_review_requested':
        return requests.openPlanReview(event.planReview);
      case 'plan_review_resolved':
        return requests.closeExtensionRequest(event.reviewId, event.choice);
    }
  }
}
