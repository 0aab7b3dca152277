import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { isProcessRunning, processTable } from '../../host/src/processes/processTable';
import { terminateProcessTree } from '../../host/src/processes/processTree';
import type { AgentHome } from '../contract/agentFixture';
import { waitUntil } from './waitUntil';

/** A program in a real terminal. */
export interface TmuxTerminal {
  readScreen(): Promise<string>;
  waitForScreen(expected: string | RegExp): Promise<void>;
  /** `keys` are tmux key names, such as `Enter` or `y`. */
  pressKeys(keys: string[]): Promise<void>;
  /** Enters `text`, which must fit on one line, and presses Enter once the screen shows it. */
  submitText(text: string): Promise<void>;
  isRunning(): Promise<boolean>;
  /** Ends the program, its descendants and the tmux server. */
  close(): Promise<void>;
}

/** Runs `command` under a tmux server of its own, which has only the environment of `home`. */
export async function openTmuxTerminal(
  home: AgentHome,
  cwd: string,
  command: string[],
): Promise<TmuxTerminal> {
  const socketPath = join(home.homeDirectory, `tmux-${randomBytes(4).toString('hex')}`);

  async function runTmux(...args: string[]): Promise<string> {
    const serverArguments = ['-u', '-S', socketPath, '-f', '/dev/null'];
    const { stdout } = await promisify(execFile)('tmux', [...serverArguments, ...args], {
      env: home.environment,
    });
    return stdout;
  }

  // `remain-on-exit` keeps the last screen readable, and `env` makes tmux run `command` without a shell.
  const panePid = await runTmux(
    ...['set-option', '-g', 'remain-on-exit', 'on', ';'],
    ...['new-session', '-d', '-x', '160', '-y', '50', '-c', cwd],
    ...['-P', '-F', '#{pane_pid}', 'env', ...command],
  );
  const program = await processTable.findProcess(Number(panePid));

  const readScreen = () => runTmux('capture-pane', '-p', '-J');

  async function waitForScreen(expected: string | RegExp): Promise<void> {
    const isExpected = (screen: string) =>
      typeof expected === 'string' ? screen.includes(expected) : expected.test(screen);
    try {
      await waitUntil(async () => isExpected(await readScreen()));
    } catch (error) {
      throw new Error(`expected ${expected} on the screen:\n${await readScreen()}`, {
        cause: error,
      });
    }
  }

  async function pressKeys(keys: string[]): Promise<void> {
    await runTmux('send-keys', ...keys);
  }

  return {
    readScreen,
    waitForScreen,
    pressKeys,
    async submitText(text) {
      // A bracketed paste, because agents take fast keystrokes for a paste and their Enter for a newline.
      await runTmux('set-buffer', '--', text, ';', 'paste-buffer', '-p');
      await waitForScreen(text);
      await pressKeys(['Enter']);
    },
    isRunning: async () => program !== undefined && isProcessRunning(program),
    async close() {
      if (program) await terminateProcessTree(program);
      await runTmux('kill-server');
    },
  };
}
