import type { AgentFixture } from '../contract/agentFixture';
import type { TmuxTerminal } from './tmuxTerminal';

/** How the terminal suite operates one agent's own terminal interface. */
export interface TerminalDriver {
  fixture: AgentFixture;
  /** The arguments of a new session. In it, a scripted `runCommands` must open an approval dialog. */
  launchArguments: string[];
  /** On the screen once a prompt can be typed, in a new and in a resumed session. */
  readyPattern: RegExp;
  /** For a program that shows `readyPattern` while it still ignores Enter. */
  waitUntilSubmitEnabled?(terminal: TmuxTerminal): Promise<void>;
  /** On the screen only while the dialog for approving a command is open. */
  approvalPattern: RegExp;
  /** The tmux key names that approve the command in that dialog. */
  approveKeys: string[];
  /** Submitted like a prompt, it makes the program exit. */
  exitCommand: string;
  /** False when the phone must take the session over before it can send prompts. */
  acceptsPrompts: boolean;
  /** True when the suite must run `porthole hooks enable` first. */
  needsHooks: boolean;
}
