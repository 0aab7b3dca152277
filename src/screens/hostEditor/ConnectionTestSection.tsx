import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import type { HostFormValues } from '../../connection/hostForm';
import { useConnectionTest } from '../../hooks/useConnectionTest';
import { SPACING } from '../../theme';
import { ConnectionTestCard } from './ConnectionTestCard';
import { useHostFormAction } from './useHostFormAction';

const CONNECTION_FIELD_NAMES = [
  'address',
  'port',
  'username',
  'authMethod',
  'password',
  'privateKey',
  'passphrase',
  'publicKey',
] as const;

interface ConnectionTestSectionProps {
  hostId: string | undefined;
  /** The report appeared or changed its size. */
  onReportLayout(): void;
}

export function ConnectionTestSection({ hostId, onReportLayout }: ConnectionTestSectionProps) {
  const form = useFormContext<HostFormValues>();
  const { report, startTest, resetTest } = useConnectionTest(hostId);
  const currentValues = useWatch({ control: form.control, name: CONNECTION_FIELD_NAMES });
  const [testedValues, setTestedValues] = useState<readonly string[]>([]);
  const isReportStale = testedValues.some((value, index) => value !== currentValues[index]);

  const { runAction: runTest, isRunning } = useHostFormAction(form, values => {
    setTestedValues(form.getValues(CONNECTION_FIELD_NAMES));
    return startTest(values);
  });

  useEffect(() => {
    if (isReportStale) resetTest();
  }, [isReportStale, resetTest]);

  return (
    <View style={styles.section}>
      {report?.status === 'running' ? (
        <Button label="Stop test" variant="secondary" onPress={resetTest} />
      ) : (
        <Button
          label="Test connection"
          icon="pulse-outline"
          variant="secondary"
          isLoading={isRunning}
          onPress={runTest}
        />
      )}
      {report && (
        <View onLayout={onReportLayout}>
          <ConnectionTestCard report={report} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
