import { AGENT_KINDS, type AgentKind, createNotInstalledError } from '../agents';
import { HostError } from '../errors';
import { MAX_TITLE_LENGTH } from '../limits';
import type { HostNotification, MethodParams } from '../methods';
import type { ResumableSession, Session } from '../session';
import type { AgentAdapter, DiscoveredSession } from './agentAdapter';
import type { AgentConnectionDependencies } from './agentConnection';
import type { SessionAlert } from './sessionAlert';
import { SessionController, type SessionDependencies } from './sessionController';
import type { StoredSession } from './sessionStore';
import { describePermissionMode } from './settingRules';
import { createDeletedSession, createStoredSession } from './storedSession';
import { summarizeText } from './textLimits';

const DEFAULT_AGENT_START_TIMEOUT_MS = 60_000;
const DEFAULT_AGENT_IDLE_TIMEOUT_MS = 10 * 60_000;
const RECENT_SESSION_COUNT_PER_AGENT = 50;

export type SessionManagerOptions = Omit<AgentConnectionDependencies, 'agentStartTimeoutMs'> & {
  agentStartTimeoutMs?: number;
  agentIdleTimeoutMs?: number;
};

/** All sessions of one computer. The daemon and Demo both run it, with their own store and adapters. */
export class SessionManager {
  private readonly dependencies: SessionDependencies;
  private readonly controllers = new Map<string, SessionController>();
  private readonly deletedSessions: StoredSession[] = [];
  private readonly listeners = new Set<(notification: HostNotification) => void>();
  private readonly alertListeners = new Set<(alert: SessionAlert) => void>();
  private readonly stopDiscoveryCallbacks: (() => void)[] = [];
  private isClosed = false;

  constructor(options: SessionManagerOptions) {
    this.dependencies = {
      ...options,
      agentStartTimeoutMs: options.agentStartTimeoutMs ?? DEFAULT_AGENT_START_TIMEOUT_MS,
      agentIdleTimeoutMs: options.agentIdleTimeoutMs ?? DEFAULT_AGENT_IDLE_TIMEOUT_MS,
      publishNotification: notification =>
        this.listeners.forEach(listener => listener(notification)),
      discardSession: sessionId => {
        this.removeSession(sessionId, { agentSessionId: undefined }).catch(options.reportError);
      },
      publishAlert: alert => this.alertListeners.forEach(listener => listener(alert)),
    };
    for (const session of options.store.listSessions()) {
      if (session.isDeleted) this.deletedSessions.push(session);
      else
        this.controllers.set(session.record.id, new SessionController(this.dependencies, session));
    }
  }

  /** Receives the notifications of every session. Returns the function that removes `listener`. */
  addListener(listener: (notification: HostNotification) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  addAlertListener(listener: (alert: SessionAlert) => void): () => void {
    this.alertListeners.add(listener);
    return () => this.alertListeners.delete(listener);
  }

  /** Call it once, before serving requests; they need not wait for it to resolve. It never rejects. */
  async reconcileSessions(): Promise<void> {
    await this.runOnEveryController(controller => controller.recoverAfterRestart());
  }

  /** Starts following terminal sessions. It never rejects. */
  async startDiscovery(): Promise<void> {
    const { loadAdapter, reportError } = this.dependencies;
    const startAgentDiscovery = async (agent: AgentKind) => {
      const adapter = await loadAdapter(agent);
      if (this.isClosed) return;
      const stopDiscovery = adapter.discoverSessions(discovered => {
        this.followTerminalSession(agent, discovered).catch(reportError);
      });
      this.stopDiscoveryCallbacks.push(stopDiscovery);
    };
    await Promise.all(AGENT_KINDS.map(agent => startAgentDiscovery(agent).catch(reportError)));
  }

  listSessions(): Session[] {
    return [...this.controllers.values()].map(controller => controller.log.session.record);
  }

  getSession(sessionId: string): Session {
    return this.getController(sessionId).log.session.record;
  }

  getController(sessionId: string): SessionController {
    const controller = this.controllers.get(sessionId);
    if (!controller)
      throw new HostError('session_not_found', `session ${sessionId} does not exist`);
    return controller;
  }

  loadAdapter(agent: AgentKind): Promise<AgentAdapter> {
    return this.dependencies.loadAdapter(agent);
  }

  reportError(error: unknown): void {
    this.dependencies.reportError(error);
  }

  async createSession(params: MethodParams<'createSession'>): Promise<Session> {
    const { idempotencyKey, agent, model = '', effort = '' } = params;
    const findKeyedSession = () =>
      this.findSession(session => session.idempotencyKey === idempotencyKey);
    const earlierSession = findKeyedSession();
    if (earlierSession) return this.getSession(earlierSession.record.id);

    const adapter = await this.loadInstalledAdapter(agent);
    const permissionMode = params.permissionMode ?? adapter.permissionModes[0].value;
    const modeValues = adapter.permissionModes.map(mode => mode.value);
    if (!modeValues.includes(permissionMode)) {
      throw new HostError(
        'invalid_request',
        `permissionMode must be one of ${modeValues.join(', ')}, received ${permissionMode}`,
      );
    }
    const cwd = await this.resolveTrustedDirectory(
      adapter,
      params.cwd,
      params.shouldTrustDirectory,
    );

    // A retry with the same key may have finished while this call waited.
    const concurrentSession = findKeyedSession();
    if (concurrentSession) return this.getSession(concurrentSession.record.id);

    const modeFields = describePermissionMode(adapter.permissionModes, permissionMode);
    const session = createStoredSession({
      agent,
      cwd,
      model,
      effort,
      origin: 'app',
      ...modeFields,
    });
    const controller = this.addSession({
      ...session,
      idempotencyKey,
      chosenPermissionMode: permissionMode,
    });
    void controller.delivery.connectAndDeliver();
    return session.record;
  }

  /** Deletes the chat and ends its agent, except in a terminal. The agent's own history stays. */
  deleteSession(sessionId: string): Promise<void> {
    return this.removeSession(sessionId);
  }

  async listResumableSessions(): Promise<ResumableSession[]> {
    const listAgentSessions = async (agent: AgentKind) => {
      try {
        const adapter = await this.loadAdapter(agent);
        if (!(await adapter.isInstalled())) return [];
        const sessions = await adapter.listRecentSessions(RECENT_SESSION_COUNT_PER_AGENT);
        return sessions.map(session => ({ ...session, agent }));
      } catch (error) {
        this.reportError(error);
        return [];
      }
    };
    const sessions = (await Promise.all(AGENT_KINDS.map(listAgentSessions))).flat();
    return sessions
      .filter(({ agent, agentSessionId }) => !this.findByAgentSessionId(agent, agentSessionId))
      .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
  }

  async importSession({
    agent,
    agentSessionId,
    shouldTrustDirectory,
  }: MethodParams<'importSession'>): Promise<Session> {
    const earlierSession = this.findByAgentSessionId(agent, agentSessionId);
    if (earlierSession) return this.getSession(earlierSession.record.id);

    const adapter = await this.loadInstalledAdapter(agent);
    const recentSessions = await adapter.listRecentSessions(RECENT_SESSION_COUNT_PER_AGENT);
    const discovered = recentSessions.find(session => session.agentSessionId === agentSessionId);
    if (!discovered)
      throw new HostError(
        'session_not_found',
        `agentSessionId ${agentSessionId} is not a recent ${agent} session`,
      );
    await this.resolveTrustedDirectory(adapter, discovered.cwd, shouldTrustDirectory);

    const { id } = this.findOrAddTerminalSession(agent, discovered).record;
    await this.getController(id).connection.synchronize();
    return this.getSession(id);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.stopDiscoveryCallbacks.forEach(stopDiscovery => stopDiscovery());
    await this.runOnEveryController(controller => controller.close(false));
  }

  private async removeSession(
    sessionId: string,
    overrides: Partial<StoredSession> = {},
  ): Promise<void> {
    const controller = this.getController(sessionId);
    const { session } = controller.log;
    const deletedSession = createDeletedSession({ ...session, ...overrides });
    this.dependencies.store.deleteSessionContent(deletedSession);
    this.controllers.delete(sessionId);
    this.deletedSessions.push(deletedSession);
    const closing = controller.close(!session.record.terminal);
    this.dependencies.publishNotification({ method: 'sessionRemoved', params: { sessionId } });
    await closing;
  }

  private async runOnEveryController(
    operation: (controller: SessionController) => Promise<void>,
  ): Promise<void> {
    const controllers = [...this.controllers.values()];
    await Promise.all(
      controllers.map(controller => operation(controller).catch(this.dependencies.reportError)),
    );
  }

  private findSession(isMatch: (session: StoredSession) => boolean): StoredSession | undefined {
    const sessions = [...this.controllers.values()].map(controller => controller.log.session);
    return sessions.find(isMatch) ?? this.deletedSessions.find(isMatch);
  }

  private findByAgentSessionId(
    agent: AgentKind,
    agentSessionId: string,
  ): StoredSession | undefined {
    return this.findSession(
      session => session.record.agent === agent && session.agentSessionId === agentSessionId,
    );
  }

  private addSession(session: StoredSession): SessionController {
    this.dependencies.store.commitChange({
      session,
      events: [],
      keys: new Map(),
      details: new Map(),
    });
    const controller = new SessionController(this.dependencies, session);
    this.controllers.set(session.record.id, controller);
    this.dependencies.publishNotification({
      method: 'sessionChanged',
      params: { session: session.record },
    });
    return controller;
  }

  private findOrAddTerminalSession(
    agent: AgentKind,
    { agentSessionId, cwd, title, updatedAt }: DiscoveredSession,
  ): StoredSession {
    const existingSession = this.findByAgentSessionId(agent, agentSessionId);
    if (existingSession) return existingSession;

    const hasTitle = title.trim() !== '';
    const titleField = hasTitle ? { title: summarizeText(title, MAX_TITLE_LENGTH) } : {};
    const session = createStoredSession({
      agent,
      cwd,
      updatedAt,
      origin: 'terminal',
      ...titleField,
    });
    return this.addSession({ ...session, agentSessionId, hasTitle }).log.session;
  }

  private async followTerminalSession(
    agent: AgentKind,
    discovered: DiscoveredSession,
  ): Promise<void> {
    const session = this.findOrAddTerminalSession(agent, discovered);
    if (!session.isDeleted) await this.getController(session.record.id).connection.followTerminal();
  }

  private async loadInstalledAdapter(agent: AgentKind): Promise<AgentAdapter> {
    const adapter = await this.loadAdapter(agent);
    if (await adapter.isInstalled()) return adapter;
    throw createNotInstalledError(agent);
  }

  private async resolveTrustedDirectory(
    adapter: AgentAdapter,
    path: string,
    shouldTrust = false,
  ): Promise<string> {
    const { store, resolveDirectory } = this.dependencies;
    const directory = await resolveDirectory(path);
    if (shouldTrust) store.trustDirectory(directory);
    if (store.isDirectoryTrusted(directory)) return directory;

    const paths = await adapter.listUntrustedConfigFiles(directory);
    if (paths.length === 0) return directory;
    throw new HostError(
      'directory_not_trusted',
      `${directory} has configuration that runs programs: ${paths.join(', ')}`,
      { paths },
    );
  }
}
