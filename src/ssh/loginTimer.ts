import { CONNECT_TIMEOUT_MS } from './sshClient';
import { SshError } from './sshError';

/** How long a server may hold a login while the user opens the link in its banner. */
const BROWSER_LOGIN_TIMEOUT_MS = 5 * 60_000;

/** Limits the time that a login waits for the server. Time spent waiting for the user does not count. */
export class LoginTimer {
  private readonly onTimeout: (error: SshError) => void;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private remainingMs = CONNECT_TIMEOUT_MS;
  private resumedAt: number | undefined;
  private isStopped = false;

  constructor(onTimeout: (error: SshError) => void) {
    this.onTimeout = onTimeout;
    this.resume();
  }

  /** Calls `waitForUser` with the timer suspended. */
  async suspendDuring<Result>(waitForUser: () => Promise<Result>): Promise<Result> {
    this.suspend();
    const result = await waitForUser();
    this.resume();
    return result;
  }

  /** Applies the longer timeout of a browser login until the next `resume`. */
  extendForBrowserLogin(): void {
    this.suspend();
    this.schedule(BROWSER_LOGIN_TIMEOUT_MS, BROWSER_LOGIN_TIMEOUT_MS);
  }

  resume(): void {
    if (this.resumedAt !== undefined) return;
    this.resumedAt = Date.now();
    this.schedule(this.remainingMs, CONNECT_TIMEOUT_MS);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private suspend(): void {
    clearTimeout(this.timer);
    if (this.resumedAt !== undefined) this.remainingMs -= Date.now() - this.resumedAt;
    this.resumedAt = undefined;
  }

  private schedule(delayMs: number, limitMs: number): void {
    clearTimeout(this.timer);
    if (this.isStopped) return;
    this.timer = setTimeout(() => {
      this.onTimeout(new SshError('timeout', `no login within ${limitMs} ms`));
    }, delayMs);
  }
}
