import { useCallback, useEffect, useRef, useState } from 'react';
import type { ConnectionTestReport } from '../connection/connectionTestReport';
import type { HostFormValues } from '../connection/hostForm';
import { useActions } from './useApp';

/** Runs Test connection for the editor's values. A new test, a reset or unmounting cancels it. */
export function useConnectionTest(hostId: string | undefined) {
  const { testConnection } = useActions();
  const [report, setReport] = useState<ConnectionTestReport>();
  const controllerRef = useRef<AbortController>(undefined);

  const resetTest = useCallback(() => {
    controllerRef.current?.abort();
    setReport(undefined);
  }, []);

  /** Rejects when the private key is bad, which belongs beside that field and not in the report. */
  const startTest = useCallback(
    (values: HostFormValues): Promise<void> => {
      resetTest();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      return testConnection({ values, hostId, signal, onReport: setReport });
    },
    [hostId, resetTest, testConnection],
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { report, startTest, resetTest };
}
