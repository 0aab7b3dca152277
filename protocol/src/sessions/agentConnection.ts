import { AGENT_DESCRIPTORS, type AgentKind } from '../agents';
import { HostError } from '../errors';
import type { TurnOutcome } from '../session';
import type { AgentAdapter, AgentSession, AgentSessionOptions } from './agentAdapter';
import type { AgentUpdate } from './agentUpdate';
import { applyAgentUpdate } from './applyAgentUpdate';
import { reconcileSession, ReportedWork } from './reconcileSession';
import type { SessionLog } from './sessionLog';
import type { SessionStore } from './sessionStore';
import { describePermissionMode, getResumePermissionMode } from './settingRules';
import { endAgentWork } from './turnRules';

/** How long after `releaseToTerminal` the session is kept free for the terminal that is about to open it. */
const HANDOVER_TIMEOUT_MS = 15_000;

export interface AgentConnectionDependencies {
  store: SessionStore;
  loadAdapter(kind: AgentKind): Promise<AgentAdapter>;
  /** Returns the canonical path of a directory, or rejects with `directory_not_found` or `directory_not_readable`. */
  resolveDirectory(path: string): Promise<string>;
  reportError(error: unknown): void;
  agentStartTimeoutMs: number;
}

/** The user force quit the session, or the daemon is stopping, while the agent was starting. */
export class AgentStartAbortedError extends Error {
  constructor() {
    super('the agent start was aborted');
  }
}

/** One attempt to reach the agent. Updates count only while it is the connection's current link. */
interface Link {
  abortController: AbortController;
  agent?: AgentSession;
  isTerminating?: boolean;
}

/** These updates are dropped while the daemon itself ends the agent. */
function isExitReport(update: AgentUpdate): boolean {
  return update.type === 'turnEnded' || update.type === 'closed' || update.type === 'notice';
}

/** Starts, joins and ends the agent of one session, one operation at a time, so two never write the session. */
export class AgentConnection {
  private link: Link | undefined;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private handoverDeadline = 0;
  private abortCount = 0;
  /** Called each time an agent has been started or joined. */
  onConnect: (() => void) | undefined;

  constructor(
    private readonly dependencies: AgentConnectionDependencies,
    private readonly log: SessionLog,
  ) {}

  /** The agent, if it is connected now. */
  get agent(): AgentSession | undefined {
    return this.link?.isTerminating ? undefined : this.link?.agent;
  }

  loadAdapter(): Promise<AgentAdapter> {
    return this.dependencies.loadAdapter(this.log.session.record.agent);
  }

  /** Joins the session if it is live outside the daemon, and otherwise reads its new history. */
  synchronize(): Promise<AgentSession | undefined> {
    return this.runExclusive(async () => this.agent ?? (await this.attachAgent()));
  }

  /** Joins, resumes or starts the agent. */
  connect(): Promise<AgentSession> {
    const { abortCount } = this;
    return this.runExclusive(async () => {
      if (this.abortCount !== abortCount) throw new AgentStartAbortedError();
      return this.agent ?? (await this.attachAgent()) ?? (await this.startAgent());
    });
  }

  /** Closes the daemon's own agent and joins the terminal that has opened the session. */
  followTerminal(): Promise<void> {
    return this.runExclusive(async () => {
      if (this.agent && this.log.session.record.terminal) return;
      const hadOwnAgent = this.agent !== undefined;
      await this.closeLink();
      await this.attachAgent(hadOwnAgent ? 'interrupted' : 'completed');
    });
  }

  /** Disconnects the agent, unless `shouldDisconnect` has turned false by the time earlier operations have ended. */
  disconnect(shouldDisconnect = () => true): Promise<void> {
    return this.runExclusive(async () => {
      if (!shouldDisconnect()) return;
      await this.closeLink();
      // The agent can have begun a turn by itself while it was closing.
      this.log.commitOrDefer(transaction => endAgentWork(transaction, 'interrupted'));
    });
  }

  /** Disconnects the agent and starts none until a terminal has had time to open the session. */
  releaseToTerminal(): Promise<void> {
    this.handoverDeadline = Date.now() + HANDOVER_TIMEOUT_MS;
    return this.disconnect();
  }

  /** Aborts the start in progress, and the `connect` calls that wait behind it. */
  abortPendingStart(): void {
    this.abortCount += 1;
    if (!this.link?.agent) this.link?.abortController.abort();
  }

  /** Ends the agent's work with its descendants, wherever it runs, and then shows `notice` in the chat. */
  terminate(notice?: string): Promise<void> {
    this.abortPendingStart();
    return this.runExclusive(async () => {
      const link = this.link;
      if (link?.agent) {
        link.isTerminating = true;
        try {
          await link.agent.terminateSession();
        } finally {
          link.isTerminating = false;
        }
      }
      this.link = undefined;
      this.log.commitOrDefer(transaction => {
        endAgentWork(transaction, 'interrupted');
        if (notice) transaction.appendNotice('info', notice);
      });
    });
  }

  private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  private async closeLink(): Promise<void> {
    const link = this.link;
    if (!link?.agent) return;
    link.isTerminating = true;
    try {
      await link.agent.closeSession();
    } finally {
      this.link = undefined;
    }
  }

  /** `endedTurnOutcome` is the outcome of a stored turn that the joined agent no longer runs. */
  private async attachAgent(
    endedTurnOutcome: TurnOutcome = 'completed',
  ): Promise<AgentSession | undefined> {
    const { agentSessionId } = this.log.session;
    const reportedWork = new ReportedWork();
    let agent: AgentSession | undefined;
    try {
      if (agentSessionId === undefined) return undefined;
      agent = await this.openLink(async (adapter, options) => {
        const emitUpdates = (updates: AgentUpdate[]) => {
          reportedWork.recordUpdates(updates);
          options.emitUpdates(updates);
        };
        const existingOptions = { ...options, agentSessionId, emitUpdates };
        const attachedAgent = await adapter.attachSession(existingOptions);
        if (!attachedAgent) await adapter.readHistory(existingOptions);
        return attachedAgent;
      });
      if (agent && this.log.session.record.terminal) this.handoverDeadline = 0;
      return agent;
    } finally {
      this.log.commitOrDefer(transaction =>
        reconcileSession(transaction, agent ? reportedWork : undefined, endedTurnOutcome),
      );
    }
  }

  private async startAgent(): Promise<AgentSession> {
    if (Date.now() < this.handoverDeadline) {
      throw new HostError(
        'terminal_owns_session',
        'This chat is opening in a terminal. Try again in a moment.',
      );
    }
    return this.openLink(async (adapter, options) => {
      await this.dependencies.resolveDirectory(options.cwd);
      await this.assertDirectoryTrusted(adapter, options);
      const modeFields = describePermissionMode(adapter.permissionModes, options.permissionMode);
      this.log.commit(transaction => transaction.updateRecord(modeFields));
      return adapter.startSession(options);
    });
  }

  /** Configuration can appear after the chat was created, for example through `git pull`. */
  private async assertDirectoryTrusted(
    adapter: AgentAdapter,
    options: AgentSessionOptions,
  ): Promise<void> {
    if (options.isDirectoryTrusted || options.origin === 'terminal') return;
    const paths = await adapter.listUntrustedConfigFiles(options.cwd);
    if (paths.length === 0) return;
    const message = `This folder now has settings that run programs (${paths.join(', ')}). Start a new chat in it to trust them, then send this again.`;
    throw new HostError('directory_not_trusted', message, { paths });
  }

  private async openLink<Agent extends AgentSession | undefined>(
    openAgent: (adapter: AgentAdapter, options: AgentSessionOptions) => Promise<Agent>,
  ): Promise<Agent> {
    const link: Link = { abortController: new AbortController() };
    this.link = link;
    const opening = this.loadAdapter().then(adapter =>
      openAgent(adapter, this.createOptions(adapter, link)),
    );
    try {
      const agent = await this.waitUntilOpen(opening, link.abortController);
      if (agent && this.link !== link) {
        const { name } = AGENT_DESCRIPTORS[this.log.session.record.agent];
        throw new HostError(
          'agent_failed',
          `${name} quit right after it started. Try it in a terminal on the computer.`,
        );
      }
      link.agent = agent;
      if (agent) this.onConnect?.();
      return agent;
    } catch (error) {
      // An adapter that finishes opening after the abort must not leave its process behind.
      opening
        .then(
          agent => agent?.closeSession(),
          () => undefined,
        )
        .catch(this.dependencies.reportError);
      throw error;
    } finally {
      if (!link.agent) this.link = undefined;
    }
  }

  private waitUntilOpen<Agent>(
    opening: Promise<Agent>,
    abortController: AbortController,
  ): Promise<Agent> {
    const { name, signInCommand } = AGENT_DESCRIPTORS[this.log.session.record.agent];
    const { agentStartTimeoutMs } = this.dependencies;
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        const message = `${name} didn’t start within ${agentStartTimeoutMs / 1000} seconds. Open it in a terminal on the computer to see what it’s waiting for, or sign in with “${signInCommand}”.`;
        reject(new HostError('agent_failed', message));
        abortController.abort();
      }, agentStartTimeoutMs);
      abortController.signal.addEventListener('abort', () => {
        clearTimeout(timer);
        reject(new AgentStartAbortedError());
      });
      opening.then(resolve, reject).finally(() => clearTimeout(timer));
    });
  }

  private createOptions(adapter: AgentAdapter, link: Link): AgentSessionOptions {
    const { session } = this.log;
    const { cwd, model, effort, origin } = session.record;
    return {
      cwd,
      origin,
      agentSessionId: session.agentSessionId,
      historyCursor: session.historyCursor,
      model: model || undefined,
      effort: effort || undefined,
      permissionMode: getResumePermissionMode(adapter.permissionModes, session),
      isDirectoryTrusted: this.dependencies.store.isDirectoryTrusted(cwd),
      signal: link.abortController.signal,
      emitUpdates: updates => this.receiveUpdates(adapter, link, updates),
    };
  }

  private receiveUpdates(adapter: AgentAdapter, link: Link, updates: AgentUpdate[]): void {
    if (this.link !== link) return;
    const acceptedUpdates = link.isTerminating
      ? updates.filter(update => !isExitReport(update))
      : updates;
    if (acceptedUpdates.some(update => update.type === 'closed')) this.link = undefined;
    this.log.commitOrDefer(transaction => {
      acceptedUpdates.forEach(update =>
        applyAgentUpdate(transaction, update, adapter.permissionModes),
      );
    });
  }
}
