// This module runs for each approval in a terminal, so it imports only Node's own modules.
import { connect } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

export const HOOK_ACKNOWLEDGEMENT = 'accepted';

export function getHookSocketPath(stateDirectory: string): string {
  return join(stateDirectory, 'claude-hook.sock');
}

/**
 * Sends the PermissionRequest hook's `input` to the daemon and resolves to the hook's output. That is
 * empty, which Claude Code reads as no decision, when the daemon is down, is slow or has no answer.
 */
export function requestHookOutput(
  stateDirectory: string,
  input: string,
  startedAtMs: number,
): Promise<string> {
  return new Promise(resolve => {
    const socket = connect(getHookSocketPath(stateDirectory));
    const timer = setTimeout(() => socket.destroy(), ACKNOWLEDGEMENT_TIMEOUT_MS);
    let output = '';

    createInterface({ input: socket })
      .on('line', line => {
        if (line === HOOK_ACKNOWLEDGEMENT) clearTimeout(timer);
        else output = line;
      })
      .on('error', () => socket.destroy());
    socket.on('close', () => {
      clearTimeout(timer);
      resolve(output);
    });
    socket.write(`${JSON.stringify({ input, startedAtMs })}\n`);
  });
}

/** The body of `porthole claude-hook`. */
export async function runClaudeHook(stateDirectory: string): Promise<void> {
  const input = await text(process.stdin);
  process.stdout.write(await requestHookOutput(stateDirectory, input, performance.timeOrigin));
}
