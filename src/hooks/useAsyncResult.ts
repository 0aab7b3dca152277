import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { describeError } from '../connection/describeError';

export interface AsyncResult<Value> {
  data: Value | undefined;
  isLoading: boolean;
  error: unknown;
  /** `error` in the user's words. */
  errorMessage: string | undefined;
  retry(): void;
}

export interface AsyncResultOptions {
  /** Waits this long before loading, and starts again if the request changes meanwhile. */
  debounceMs?: number;
  /** A new value loads again while the current `data` stays. */
  refreshKey?: string | number;
}

interface Outcome<Value> {
  requestKey: string;
  runKey: string;
  data?: Value;
  error?: unknown;
}

/** Runs `loadValue` for each `requestKey`, and ignores outdated results. `undefined` loads nothing. */
export function useAsyncResult<Value>(
  requestKey: string | undefined,
  loadValue: () => Promise<Value>,
  { debounceMs, refreshKey }: AsyncResultOptions = {},
): AsyncResult<Value> {
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value>>();
  const runKey = `${retryCount}:${refreshKey}`;
  const loadLatestValue = useEffectEvent(loadValue);

  useEffect(() => {
    if (requestKey === undefined) return;
    let isCurrent = true;
    const loadOutcome = async () => {
      try {
        const data = await loadLatestValue();
        if (isCurrent) setOutcome({ requestKey, runKey, data });
      } catch (error) {
        if (!isCurrent) return;
        setOutcome(previous => {
          const data = previous?.requestKey === requestKey ? previous.data : undefined;
          return { requestKey, runKey, data, error };
        });
      }
    };
    const timer = debounceMs ? setTimeout(() => void loadOutcome(), debounceMs) : undefined;
    if (timer === undefined) void loadOutcome();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [requestKey, runKey, debounceMs]);

  const retry = useCallback(() => setRetryCount(count => count + 1), []);

  const ownOutcome = outcome?.requestKey === requestKey ? outcome : undefined;
  const isSettled = ownOutcome?.runKey === runKey;
  const error = isSettled ? ownOutcome.error : undefined;
  return {
    data: ownOutcome?.data,
    isLoading: requestKey !== undefined && !isSettled,
    error,
    errorMessage: error === undefined ? undefined : describeError(error),
    retry,
  };
}
