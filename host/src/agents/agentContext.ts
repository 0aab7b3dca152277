/** What every adapter is created with. Adapters never read `process.env` or `os.homedir()`. */
export interface AgentContext {
  /** The user's login-shell environment, which agent processes get. */
  environment: Record<string, string>;
  homeDirectory: string;
  /** `~/.porthole`, mode 0700. */
  stateDirectory: string;
  /** `~/.porthole/bin/porthole`. */
  launcherPath: string;
  /** Writes to the daemon's log, so `message` holds no prompt, reply or output text. */
  logMessage(message: string): void;
}

/** An addition to an agent's configuration that lets the phone answer its terminal sessions. */
export interface TerminalHooks {
  isEnabled(): Promise<boolean>;
  /** Keeps the user's other settings intact, as does `disable`. Both can be repeated. */
  enable(): Promise<void>;
  disable(): Promise<void>;
}
