/**
 * Returns a function that schedules a run of `operation` and resolves after it. Runs never overlap, and
 * the calls made before a run starts share that run. A failure goes to `onError` and does not reject.
 */
export function coalesceRuns(
  operation: () => Promise<void>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return operation();
  }

  return () => {
    if (!isRunQueued) lastRun = lastRun.then(startRun).catch(onError);
    isRunQueued = true;
    return lastRun;
  };
}
