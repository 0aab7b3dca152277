import { type ChildProcess, spawn } from 'node:child_process';

/** Starting a process blocks for milliseconds, which a turn's first text should not wait for. */
const START_DELAY_MS = 1000;

/** The inhibitor lasts as long as `cat`, which exits when its input closes, also if the daemon is killed. */
function spawnInhibitor(): ChildProcess {
  const [command, ...args] =
    process.platform === 'darwin'
      ? (['caffeinate', '-i'] as const)
      : ([
          'systemd-inhibit',
          '--what=idle',
          '--who=Porthole',
          '--why=An agent is working',
        ] as const);
  return spawn(command, [...args, 'cat'], { stdio: ['pipe', 'ignore', 'ignore'] });
}

/** Holds off the computer's idle sleep while any session has a running turn. */
export class SleepInhibitor {
  private readonly busySessionIds = new Set<string>();
  private startTimer?: NodeJS.Timeout;
  private inhibitor?: ChildProcess;

  constructor(private readonly logMessage: (message: string) => void) {}

  setSessionBusy(sessionId: string, isBusy: boolean): void {
    if (isBusy) this.busySessionIds.add(sessionId);
    else this.busySessionIds.delete(sessionId);

    if (this.busySessionIds.size === 0) this.allowSleep();
    else this.startTimer ??= setTimeout(() => this.inhibitSleep(), START_DELAY_MS);
  }

  private inhibitSleep(): void {
    this.inhibitor = spawnInhibitor()
      .on('error', error => this.logMessage(`cannot inhibit sleep: ${error.message}`))
      .on('exit', exitCode => {
        if (exitCode) this.logMessage(`the sleep inhibitor exited with code ${exitCode}`);
      });
  }

  private allowSleep(): void {
    clearTimeout(this.startTimer);
    this.startTimer = undefined;
    this.inhibitor?.stdin?.destroy();
    this.inhibitor = undefined;
  }
}
