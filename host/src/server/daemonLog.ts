import { appendFileSync, renameSync, statSync } from 'node:fs';

export const MAX_LOG_BYTES = 1024 * 1024;
const MAX_LINE_LENGTH = 4000;

export interface DaemonLog {
  /** `message` holds no prompt, reply or output text. */
  logMessage(message: string): void;
  /** Logs the error's type, code and stack frames. Its message can quote a chat, so it is left out. */
  reportError(error: unknown): void;
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `a value of type ${typeof error} was thrown`;
  const code = 'code' in error ? ` ${String(error.code)}` : '';
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  return [`${error.name}${code}`, ...frames].join('\n');
}

/** Appends to `path`, which moves to `path.1` when it is full. A failed write never throws. */
export function createDaemonLog(path: string): DaemonLog {
  let lostLineCount = 0;

  function appendLine(message: string): void {
    const line = `${new Date().toISOString()} ${message.slice(0, MAX_LINE_LENGTH)}\n`;
    const size = statSync(path, { throwIfNoEntry: false })?.size ?? 0;
    if (size + Buffer.byteLength(line) > MAX_LOG_BYTES) renameSync(path, `${path}.1`);
    appendFileSync(path, line, { mode: 0o600 });
  }

  function logMessage(message: string): void {
    try {
      if (lostLineCount > 0) appendLine(`${lostLineCount} log lines could not be written`);
      lostLineCount = 0;
      appendLine(message);
    } catch {
      lostLineCount += 1;
    }
  }

  return { logMessage, reportError: error => logMessage(describeError(error)) };
}
