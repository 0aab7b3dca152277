import { setMaxListeners } from 'node:events';
import pWaitFor from 'p-wait-for';

const TIMEOUT_MS = 90_000;

/** Polls `condition`. Unlike Vitest's own waits, it also runs in the benchmark. */
export async function waitUntil(
  condition: () => Promise<boolean>,
  intervalMs = 100,
): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  // `pWaitFor` adds a listener at each poll, about which Node would warn.
  setMaxListeners(0, signal);
  await pWaitFor(condition, { interval: intervalMs, signal });
}
