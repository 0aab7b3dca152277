import type { Session } from '@porthole/protocol';
import { expect, onTestFinished, vi } from 'vitest';
import { type AgentHost, startAgentHost } from '../contract/agentHost';
import { ChatDriver, WAIT_OPTIONS } from '../contract/chatDriver';
import type { ModelReply } from '../contract/modelScript';
import type { TerminalDriver } from './terminalDriver';
import { openTmuxTerminal, type TmuxTerminal } from './tmuxTerminal';

export async function startTerminalHost(driver: TerminalDriver): Promise<AgentHost> {
  const host = await startAgentHost(driver.fixture);
  if (driver.needsHooks) {
    expect(await host.testHost.runCommand(['hooks', 'enable'])).toMatchObject({ exitCode: 0 });
  }
  return host;
}

/** An agent's terminal interface in a directory of its own. It closes when the test ends. */
export class AgentTerminal {
  private constructor(
    private readonly host: AgentHost,
    private readonly driver: TerminalDriver,
    readonly cwd: string,
    readonly tmux: TmuxTerminal,
  ) {}

  /** Starts a new session, as a user at the computer does. */
  static async start(host: AgentHost, driver: TerminalDriver): Promise<AgentTerminal> {
    const cwd = await host.sandbox.createProjectDirectory();
    return AgentTerminal.open(host, driver, cwd, [
      driver.fixture.executableName,
      ...driver.launchArguments,
    ]);
  }

  /** Starts a new session as a job of an interactive shell. After Ctrl-Z, Enter continues it. */
  static async startAsShellJob(host: AgentHost, driver: TerminalDriver): Promise<AgentTerminal> {
    const cwd = await host.sandbox.createProjectDirectory();
    const command = [driver.fixture.executableName, ...driver.launchArguments].join(' ');
    const script = `${command}; echo Suspended; read; fg`;
    return AgentTerminal.open(host, driver, cwd, ['bash', '--norc', '-i', '-c', script]);
  }

  /** Runs `porthole resume` for `chat`. */
  static resume(host: AgentHost, driver: TerminalDriver, chat: ChatDriver): Promise<AgentTerminal> {
    return AgentTerminal.open(host, driver, chat.directory, [
      host.testHost.launcherPath,
      'resume',
      chat.sessionId,
    ]);
  }

  private static async open(
    host: AgentHost,
    driver: TerminalDriver,
    cwd: string,
    command: string[],
  ): Promise<AgentTerminal> {
    const tmux = await openTmuxTerminal(host.testHost, cwd, command);
    onTestFinished(() => tmux.close());
    await tmux.waitForScreen(driver.readyPattern);
    await driver.waitUntilSubmitEnabled?.(tmux);
    return new AgentTerminal(host, driver, cwd, tmux);
  }

  /** Types `prompt`, to which the model will give `replies`. */
  async startTurn(prompt: string, replies: ModelReply[]): Promise<void> {
    this.host.model.scriptTurn(prompt, replies);
    await this.tmux.submitText(prompt);
  }

  /** Types `prompt`, and waits until the screen shows `replyText`. */
  async runTurn(prompt: string, replyText: string): Promise<void> {
    await this.startTurn(prompt, [{ type: 'text', text: replyText }]);
    await this.tmux.waitForScreen(replyText);
  }

  /** Types `prompt`, and waits until the screen asks to approve `command`. */
  async startCommand(prompt: string, command: string): Promise<void> {
    await this.startTurn(prompt, [{ type: 'runCommands', commands: [command] }]);
    await this.tmux.waitForScreen(this.driver.approvalPattern);
  }

  /** Presses the keys again while the dialog stays, because an agent may ignore keys just after opening it. */
  async approveCommand(): Promise<void> {
    const { approveKeys, approvalPattern } = this.driver;
    await vi.waitFor(async () => {
      if (approvalPattern.test(await this.tmux.readScreen()))
        await this.tmux.pressKeys(approveKeys);
      await expect
        .poll(() => this.tmux.readScreen(), { timeout: 10_000 })
        .not.toMatch(approvalPattern);
    }, WAIT_OPTIONS);
  }

  async exit(): Promise<void> {
    await this.tmux.submitText(this.driver.exitCommand);
    await expect.poll(() => this.tmux.isRunning()).toBe(false);
  }

  /** Lists the host's sessions in this terminal's directory. */
  async listSessions(): Promise<Session[]> {
    const { sessions } = await this.host.client.listSessions({});
    return sessions.filter(session => session.cwd === this.cwd);
  }

  /** Waits until the host lists this terminal's session. */
  async waitForChat(): Promise<ChatDriver> {
    const findSession = async () => (await this.listSessions()).find(session => session.terminal);
    const { id } = await vi.waitUntil(findSession, WAIT_OPTIONS);
    return new ChatDriver(this.host, id, this.cwd);
  }
}

/** Waits until the chat has `replyText` and the turn that gave it has ended. */
export async function waitForReply(chat: ChatDriver, replyText: string): Promise<Session> {
  await chat.waitUntil(`the agent has replied "${replyText}"`, async () =>
    (await chat.listTexts('agent')).includes(replyText),
  );
  return chat.waitForTurnEnd();
}

/** Lists the chat's prompts and replies in order. */
export async function listConversation(chat: ChatDriver): Promise<string[]> {
  const events = await chat.listEvents();
  return events.flatMap(event =>
    event.kind === 'text' && event.role !== 'system' ? [event.text] : [],
  );
}
