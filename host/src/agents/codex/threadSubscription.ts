import { getErrorMessage } from '@porthole/protocol';
import type { AgentSessionOptions, AgentUpdate } from '@porthole/protocol/sessions';
import { type AppServerConnection, CONNECTION_LOST_MESSAGE } from './appServerConnection';
import type { ThreadMessage, ThreadOverrides, ThreadStartResponse } from './messageTypes';
import {
  joinRunningSubagents,
  subscribeToThread,
  waitForRepeatedRequests,
} from './subscriptionRequests';
import { listTurnsAfter } from './threadHistory';
import { getResponseSettings, translateSettings } from './threadSettings';
import type { ThreadTranslator } from './threadTranslator';
import type { CodexModel, ThreadSettings, ThreadStatus } from './threadTypes';

const UNLOAD_TIMEOUT_MS = 5000;

export interface ThreadDependencies {
  connection: AppServerConnection;
  catalog: CodexModel[];
  /** The adapter's subscriptions by thread id. Discovery skips these threads. */
  subscriptions: Map<string, ThreadSubscription>;
  logMessage(message: string): void;
}

/**
 * Receives one thread's messages and emits their updates.
 *
 * Codex does not say who has a thread open, but it unloads an idle thread that has no subscriber, and it
 * tells every client about status changes. So a thread that a terminal has open is subscribed to only
 * while a turn runs, and its unloading means that the terminal has left.
 */
export class ThreadSubscription {
  private settings: ThreadSettings | undefined;
  private status: ThreadStatus | undefined;
  private isSubscribed = false;
  private historyCursor: string | undefined;
  /** Holds the messages that arrive while earlier history is being read. */
  private deferredMessages: ThreadMessage[] | undefined;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private removeListener: (() => void) | undefined;
  private onDispose: (() => void) | undefined;

  constructor(
    private readonly dependencies: ThreadDependencies,
    private readonly threadId: string,
    private readonly translator: ThreadTranslator,
    private readonly options: Pick<AgentSessionOptions, 'historyCursor' | 'emitUpdates'>,
  ) {
    this.historyCursor = options.historyCursor;
    // Codex keeps one subscription for each connection, so an aborted predecessor must not unsubscribe.
    dependencies.subscriptions.get(threadId)?.dispose();
    dependencies.subscriptions.set(threadId, this);
    this.removeListener = dependencies.connection.addListener({
      onMessage: message => this.receiveMessage(message),
      onClose: () => this.handleConnectionLoss(),
    });
  }

  getSettings(): ThreadSettings {
    if (!this.settings) throw new Error(`thread ${this.threadId} has not been started or resumed`);
    return this.settings;
  }

  /** Takes over the subscription that `thread/start` or `thread/resume` made. */
  adoptResponse(response: ThreadStartResponse): void {
    this.isSubscribed = true;
    this.status ??= response.thread.status;
    this.recordSettings(getResponseSettings(response));
  }

  /** Loads the thread from disk with `overrides` and subscribes, without replaying its history. */
  async loadThread(overrides: ThreadOverrides): Promise<void> {
    const params = { ...overrides, threadId: this.threadId, excludeTurns: true as const };
    this.adoptResponse(await this.dependencies.connection.sendRequest('thread/resume', params));
  }

  /** Subscribes to the loaded thread, and emits its history after the cursor and its pending requests. */
  joinThread(): Promise<void> {
    return this.runInOrder(() => this.subscribe());
  }

  /** Runs `operation` with the subscription active and the thread's state up to date. */
  runSubscribed<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.runInOrder(async () => {
      await this.subscribe();
      return operation();
    });
  }

  unsubscribeIfIdle(): void {
    this.runInBackground(async () => {
      // The status changes before `turn/started` and before `turn/completed`, so both are checked.
      const isBusy = this.status?.type === 'active' || this.translator.isAnyTurnRunning;
      if (this.translator.hasTerminal && !isBusy) await this.unsubscribe();
    });
  }

  /** Unless something keeps the thread loaded, waits for its unloading, so that it is not taken for a terminal's. */
  close(): Promise<void> {
    return this.runInOrder(async () => {
      if (!this.removeListener) return;
      const willUnload = !this.translator.hasTerminal && !this.translator.isTurnRunning;
      const timer = setTimeout(() => this.dispose(), UNLOAD_TIMEOUT_MS);
      const disposal = new Promise<void>(resolve => (this.onDispose = resolve));
      try {
        await this.unsubscribe();
        if (willUnload) await disposal;
      } finally {
        clearTimeout(timer);
        this.dispose();
      }
    });
  }

  dispose(): void {
    if (!this.removeListener) return;
    this.removeListener();
    this.removeListener = undefined;
    this.dependencies.subscriptions.delete(this.threadId);
    this.onDispose?.();
  }

  emitUpdates(updates: AgentUpdate[]): void {
    for (const update of updates) {
      if (update.type === 'historyCursor') this.historyCursor = update.cursor;
    }
    if (updates.length > 0) this.options.emitUpdates(updates);
  }

  private runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  private runInBackground(operation: () => Promise<void>): void {
    this.runInOrder(async () => (this.removeListener ? operation() : undefined)).catch(error => {
      this.dependencies.logMessage(`codex thread ${this.threadId}: ${getErrorMessage(error)}`);
    });
  }

  private async subscribe(): Promise<void> {
    if (this.isSubscribed) return;
    const { connection } = this.dependencies;
    const response = await subscribeToThread(connection, this.threadId);
    const isRejoining = this.settings !== undefined;
    this.adoptResponse(response);

    const deferredMessages: ThreadMessage[] = [];
    this.deferredMessages = deferredMessages;
    try {
      const turns = await listTurnsAfter(
        connection,
        this.threadId,
        this.historyCursor,
        response.initialTurnsPage,
      );
      const updates = this.translator.replayTurns(turns);
      // A turn that ended before the first subscription is history, and must not alert the user.
      const isTurnNew = isRejoining || this.translator.isTurnRunning;
      this.emitUpdates(updates.filter(update => isTurnNew || update.type !== 'turnStarted'));
      if (this.translator.isTurnRunning) await waitForRepeatedRequests(connection, this.threadId);
      if (isRejoining) return;
      for (const { threadId, turn } of await joinRunningSubagents(connection, this.threadId)) {
        this.emitUpdates(this.translator.replaySubagentTurn(threadId, turn));
      }
    } finally {
      this.deferredMessages = undefined;
      deferredMessages.forEach(message => this.receiveMessage(message));
    }
  }

  private async unsubscribe(): Promise<void> {
    if (!this.isSubscribed) return;
    this.isSubscribed = false;
    const { connection } = this.dependencies;
    await Promise.all(
      [...this.translator.threadIds].map(threadId =>
        connection.sendRequest('thread/unsubscribe', { threadId }),
      ),
    );
  }

  private recordSettings(settings: ThreadSettings): void {
    this.settings = settings;
    this.emitUpdates([translateSettings(settings, this.dependencies.catalog)]);
  }

  private receiveMessage(message: ThreadMessage): void {
    if (this.deferredMessages) return void this.deferredMessages.push(message);
    if (!this.translator.threadIds.has(message.params.threadId)) return;

    if (message.params.threadId === this.threadId) {
      const { method, params } = message;
      if (method === 'thread/status/changed') return this.handleStatus(params.status);
      if (method === 'thread/settings/updated') return this.recordSettings(params.threadSettings);
    }
    this.emitUpdates(this.translator.translateMessage(message));
    if (message.method === 'turn/completed') this.unsubscribeIfIdle();
  }

  private handleStatus(status: ThreadStatus): void {
    this.status = status;
    // Until the first response, an unloading belongs to an earlier load of the thread.
    if (!this.settings) return;
    if (status.type === 'notLoaded') {
      this.dispose();
      this.emitUpdates([{ type: 'closed' }]);
      return;
    }
    if (status.type === 'active') this.runInBackground(() => this.subscribe());
    this.unsubscribeIfIdle();
  }

  private handleConnectionLoss(): void {
    this.dispose();
    if (this.translator.isTurnRunning) {
      this.emitUpdates([{ type: 'notice', severity: 'error', text: CONNECTION_LOST_MESSAGE }]);
    }
    this.emitUpdates([{ type: 'closed' }]);
  }
}
