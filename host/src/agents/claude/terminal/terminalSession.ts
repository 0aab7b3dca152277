import { existsSync } from 'node:fs';
import { getErrorMessage, HostError, type SlashCommand } from '@porthole/protocol';
import type {
  AgentSession,
  AgentUpdate,
  ExistingSessionOptions,
  RequestAnswer,
} from '@porthole/protocol/sessions';
import { isProcessRunning, isSameProcess } from '../../../processes/processTable';
import { terminateProcessTree } from '../../../processes/processTree';
import type { AgentContext } from '../../agentContext';
import { followTranscript, type TranscriptFollower } from '../../transcriptFollower';
import { watchPath } from '../../watchPath';
import { findTranscript, getConfigPath, getTranscriptPath } from '../claudeFiles';
import { loadTaskList } from '../conversation/taskList';
import { createClaudeHooks } from './claudeHooks';
import type { HookServer } from './hookServer';
import { reportOmittedHistory } from './sessionHistory';
import {
  isTerminalEntry,
  isTurnActive,
  listLiveEntries,
  type RegistryEntry,
  watchRegistry,
} from './sessionRegistry';
import { TerminalDialogs } from './terminalDialogs';
import { TranscriptTranslator } from './transcriptTranslator';

/** How far the transcript, which normally ends a turn, may lag behind an idle status. */
const TRANSCRIPT_LAG_MS = 1500;
/** A killed process changes no file, so it is looked for while a turn is shown as running. */
const LIVENESS_INTERVAL_MS = 10_000;
const EXIT_CHECK_DELAY_MS = 500;

async function rejectAsTerminalOwned(): Promise<never> {
  throw new HostError(
    'terminal_owns_session',
    'This chat is open in a terminal. Continue it on this phone first.',
  );
}

/** Follows a session that a terminal owns. It can be answered and ended, but it takes no prompts. */
class TerminalSession implements AgentSession {
  readonly sendPrompt = rejectAsTerminalOwned;
  readonly compactContext = rejectAsTerminalOwned;
  readonly applySetting = rejectAsTerminalOwned;
  readonly getContextUsage = rejectAsTerminalOwned;
  readonly interruptTurn = rejectAsTerminalOwned;

  private readonly dialogs: TerminalDialogs;
  private follower: TranscriptFollower;
  private readonly stopCallbacks: (() => void)[] = [];
  private isTurnRunning = false;
  private isClosed = false;
  private turnTimer: NodeJS.Timeout | undefined;
  private exitTimer: NodeJS.Timeout | undefined;
  private refreshRegistry: (() => void) | undefined;

  constructor(
    private readonly context: AgentContext,
    private readonly options: ExistingSessionOptions,
    private readonly translator: TranscriptTranslator,
    private entry: RegistryEntry,
    private transcriptPath: string,
  ) {
    this.dialogs = new TerminalDialogs(options.emitUpdates, entry);
    translator.onCallClosed = (call, closedAtMs) =>
      this.dialogs.handleCallClosed(call, closedAtMs, translator.listOpenCalls());
    this.follower = this.createFollower();
  }

  /** Emits the history and the present state, then follows the changes. */
  async start(hookServer: HookServer): Promise<void> {
    await this.follower.readPendingLines();
    this.translator.isLive = true;
    if (this.showsUnfinishedTurn(this.entry)) this.emitUpdates([{ type: 'turnStarted' }]);
    await this.handleEntry(this.entry);

    const registry = watchRegistry(this.context, entries => this.handleEntries(entries));
    this.refreshRegistry = registry.refresh;
    this.stopCallbacks.push(
      registry.stop,
      watchPath(getConfigPath(this.context, 'settings.json'), registry.refresh, this.logFailure),
      hookServer.subscribe(this.options.agentSessionId, connection => {
        // The text and steps that lead to the dialog come before its request.
        this.follower
          .readPendingLines()
          .then(() => this.dialogs.handleHook(connection))
          .catch(this.logFailure);
      }),
    );
  }

  async answerRequest(requestId: string, answer: RequestAnswer): Promise<void> {
    this.dialogs.answerRequest(requestId, answer);
  }

  async listCommands(): Promise<SlashCommand[]> {
    return [];
  }

  async hasRunningChildren(): Promise<boolean> {
    return this.isTurnRunning;
  }

  async closeSession(): Promise<void> {
    this.isClosed = true;
    this.stopCallbacks.splice(0).forEach(stop => stop());
    this.follower.stop();
    this.dialogs.close();
    clearTimeout(this.turnTimer);
    clearTimeout(this.exitTimer);
  }

  async terminateSession(): Promise<void> {
    await terminateProcessTree(this.entry.identity);
    await this.follower.readPendingLines();
    await this.closeSession();
  }

  private readonly logFailure = (error: unknown): void => {
    this.context.logMessage(
      `claude session ${this.options.agentSessionId}: ${getErrorMessage(error)}`,
    );
  };

  private createFollower(): TranscriptFollower {
    return followTranscript(this.transcriptPath, {
      ...this.translator.getUnreadRange(),
      onBatch: batch => this.emitUpdates(this.translator.translateBatch(batch)),
      onError: this.logFailure,
    });
  }

  /** Claude Code shortens a long project name, so the path of a transcript is certain only once it exists. */
  private async locateTranscript(): Promise<void> {
    if (existsSync(this.transcriptPath)) return;
    const path = await findTranscript(this.context, this.entry.cwd, this.options.agentSessionId);
    if (path === undefined || path === this.transcriptPath || this.isClosed) return;

    this.follower.stop();
    this.transcriptPath = path;
    this.follower = this.createFollower();
    await this.follower.readPendingLines();
  }

  private emitUpdates(updates: AgentUpdate[]): void {
    for (const { type } of updates) {
      if (type === 'turnStarted' || type === 'turnEnded')
        this.isTurnRunning = type === 'turnStarted';
    }
    this.options.emitUpdates(updates);
    this.scheduleTurnCheck();
  }

  private async handleEntries(entries: RegistryEntry[]): Promise<void> {
    await this.locateTranscript();
    const entry = entries.find(({ identity }) => isSameProcess(identity, this.entry.identity));
    if (entry?.sessionId === this.options.agentSessionId) return this.handleEntry(entry);
    // A process that lives without an entry is rewriting its file, or is still exiting.
    if (!entry && (await isProcessRunning(this.entry.identity))) {
      clearTimeout(this.exitTimer);
      this.exitTimer = setTimeout(() => this.refreshRegistry?.(), EXIT_CHECK_DELAY_MS);
      return;
    }

    await this.follower.readPendingLines();
    await this.closeSession();
    this.options.emitUpdates([{ type: 'closed' }]);
  }

  private async handleEntry(entry: RegistryEntry): Promise<void> {
    const hasHooks = await createClaudeHooks(this.context).isEnabled();
    const hasTurnStarted = this.showsUnfinishedTurn(entry) && !isTurnActive(this.entry);
    this.entry = entry;

    const updates: AgentUpdate[] = [
      { type: 'terminal', status: { acceptsPrompts: false, needsHooks: !hasHooks } },
    ];
    this.emitUpdates(hasTurnStarted ? [...updates, { type: 'turnStarted' }] : updates);
    this.dialogs.handleEntry(entry, hasHooks);
  }

  private scheduleTurnCheck(): void {
    clearTimeout(this.turnTimer);
    if (!this.isTurnRunning) return;
    this.turnTimer = isTurnActive(this.entry)
      ? setTimeout(() => this.refreshRegistry?.(), LIVENESS_INTERVAL_MS)
      : setTimeout(() => this.endUnrecordedTurn(), TRANSCRIPT_LAG_MS);
  }

  /** A built-in command, or a turn that is cancelled before any output, leaves no end in the transcript. */
  private async endUnrecordedTurn(): Promise<void> {
    await this.follower.readPendingLines();
    if (!isTurnActive(this.entry)) this.emitUpdates([{ type: 'turnEnded', outcome: 'completed' }]);
  }

  /** The transcript can record the end of a short turn before its busy status has been handled. */
  private showsUnfinishedTurn(entry: RegistryEntry): boolean {
    return isTurnActive(entry) && entry.statusUpdatedAt >= this.translator.turnEndedAtMs;
  }
}

/** Resolves to `undefined` when no terminal has the session open. */
export async function attachTerminalSession(
  context: AgentContext,
  hookServer: HookServer,
  options: ExistingSessionOptions,
): Promise<AgentSession | undefined> {
  const { agentSessionId } = options;
  const entries = await listLiveEntries(context);
  const entry = entries
    .filter(isTerminalEntry)
    .find(({ sessionId }) => sessionId === agentSessionId);
  if (!entry) return undefined;

  const transcriptPath =
    (await findTranscript(context, entry.cwd, agentSessionId)) ??
    getTranscriptPath(context, entry.cwd, agentSessionId);
  await reportOmittedHistory(transcriptPath, options);
  const translator = new TranscriptTranslator(options, await loadTaskList(context, agentSessionId));
  const session = new TerminalSession(context, options, translator, entry, transcriptPath);
  await session.start(hookServer);
  return session;
}
