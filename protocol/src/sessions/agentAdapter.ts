import type { AgentStatus, Model, SlashCommand } from '../agents';
import type { ContextUsage, SettingName } from '../events';
import type { ResumableSession } from '../session';
import type { EmitUpdates, RequestAnswer } from './agentUpdate';

export interface PermissionMode {
  value: string;
  label: string;
  description: string;
  skipsApprovals: boolean;
}

export interface AgentPrompt {
  messageId: string;
  /** As the user typed it. A leading slash is a command only when the agent knows that command. */
  text: string;
  /** Absolute image paths. The adapter appends them to the prompt and attaches the images. */
  attachments: string[];
}

export interface AgentSessionOptions {
  cwd: string;
  /** Absent for a new session. */
  agentSessionId?: string;
  /** The last `historyCursor` update. */
  historyCursor?: string;
  /** Absent for the agent's own default, as is `effort`. A value that the agent does not offer is ignored. */
  model?: string;
  effort?: string;
  permissionMode: string;
  origin: 'app' | 'terminal';
  /** True when the user trusted `cwd` in the app. */
  isDirectoryTrusted: boolean;
  /** Aborts on force quit and on the start timeout. The adapter then ends what it started and rejects. */
  signal: AbortSignal;
  emitUpdates: EmitUpdates;
}

export type ExistingSessionOptions = AgentSessionOptions & { agentSessionId: string };

/** A live agent session. It may be a child process, a thread in a shared daemon or a terminal's process. */
export interface AgentSession {
  /**
   * Starts a turn, which ends with a `turnEnded` update. Resolves once the agent has the prompt, with
   * the `sourceId` under which the agent's history will repeat it.
   */
  sendPrompt(prompt: AgentPrompt): Promise<{ sourceId?: string }>;
  /** Compacts the context as a turn, which ends with a `turnEnded` update. */
  compactContext(instructions: string): Promise<void>;
  answerRequest(requestId: string, answer: RequestAnswer): Promise<void>;
  applySetting(setting: SettingName, value: string): Promise<void>;
  /** The agent's own commands and skills. */
  listCommands(): Promise<SlashCommand[]>;
  getContextUsage(): Promise<ContextUsage>;
  /** The turn then ends with the outcome `interrupted`. */
  interruptTurn(): Promise<void>;
  /** True while a command that the agent started is still running. */
  hasRunningChildren(): Promise<boolean>;
  /** Disconnects: ends the adapter's own process, and leaves a terminal or shared daemon running. */
  closeSession(): Promise<void>;
  /** Ends the agent's work at once, with every descendant process, also in a terminal. */
  terminateSession(): Promise<void>;
}

export type DiscoveredSession = Omit<ResumableSession, 'agent'>;

/**
 * Drives one kind of agent. A failure that the user can fix rejects with a `HostError`, whose message
 * is shown in the chat and so names the cause and the remedy in the user's words.
 */
export interface AgentAdapter {
  /** The first one asks before commands and edits, and is the default. */
  readonly permissionModes: readonly [PermissionMode, ...PermissionMode[]];
  /** True when several terminals can have one session open, as clients of a shared process. */
  readonly allowsSeveralTerminals?: boolean;
  /** Starts no process, because `createSession` waits for it. */
  isInstalled(): Promise<boolean>;
  getStatus(): Promise<AgentStatus>;
  listModels(): Promise<Model[]>;
  /** Sets the agent's own default, which its terminal interface also uses. */
  saveDefaultSetting(setting: 'model' | 'effort', value: string): Promise<void>;
  /** Lists the files in `cwd` that would make the agent run programs, unless the agent already trusts `cwd`. */
  listUntrustedConfigFiles(cwd: string): Promise<string[]>;
  /** Starts a new session, or resumes `agentSessionId` without replaying its history. */
  startSession(options: AgentSessionOptions): Promise<AgentSession>;
  /**
   * Joins a session that is live outside the daemon, or resolves to `undefined` when it is not. Before it
   * resolves it emits the history after `historyCursor`, the terminal status, `turnStarted` if a turn is
   * running, and every pending request. What it does not repeat is then cancelled.
   */
  attachSession(options: ExistingSessionOptions): Promise<AgentSession | undefined>;
  /** Emits the history after `historyCursor` of a session that is not live. A missing history emits nothing. */
  readHistory(options: ExistingSessionOptions): Promise<void>;
  /**
   * Calls `onDiscovered` for each session that a terminal has open, now and later; never for a session
   * that only this adapter drives. Returns the function that stops watching.
   */
  discoverSessions(onDiscovered: (session: DiscoveredSession) => void): () => void;
  /** Lists at most `limit` sessions from the agent's own history that are not live, newest first. */
  listRecentSessions(limit: number): Promise<DiscoveredSession[]>;
  /** Returns the command that opens the session in the agent's terminal interface. */
  getResumeCommand(agentSessionId: string): Promise<{ executablePath: string; args: string[] }>;
}
