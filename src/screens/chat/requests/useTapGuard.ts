import { useEffect, useState } from 'react';

const GUARD_MS = 500;

/**
 * Returns true for 500 ms after mounting and after each change of `layoutKey`. A tap in that time
 * was aimed at whatever was under the finger before.
 */
export function useTapGuard(layoutKey: string): boolean {
  const [settledKey, setSettledKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(layoutKey), GUARD_MS);
    return () => clearTimeout(timer);
  }, [layoutKey]);
  return settledKey !== layoutKey;
}
