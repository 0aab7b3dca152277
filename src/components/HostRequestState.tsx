import { StyleSheet, View } from 'react-native';
import { isOffline } from '../connection/connectionState';
import { describeConnection } from '../connection/describeConnection';
import type { AsyncResult } from '../hooks/useAsyncResult';
import { useConnection } from '../hooks/useHosts';
import { SPACING } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton, SkeletonBar } from './Skeleton';
import { useConnectionStep } from './useConnectionStep';

const SKELETON_WIDTHS = ['62%', '45%', '86%', '54%', '72%', '48%'] as const;

interface HostRequestStateProps {
  hostId: string;
  /** What is being loaded, such as "the changes". */
  subject: string;
  result: AsyncResult<unknown>;
}

/** Shows why a request has no data yet: it is loading, it failed, or the host is offline. */
export function HostRequestState({ hostId, subject, result }: HostRequestStateProps) {
  const connection = useConnection(hostId);
  const connectionStep = useConnectionStep(hostId, connection);

  if (isOffline(connection)) {
    const { label, message } = describeConnection(connection);
    return (
      <EmptyState icon="cloud-offline-outline" title={label} description={message}>
        {connectionStep && <Button {...connectionStep} variant="secondary" isCompact />}
      </EmptyState>
    );
  }
  if (result.errorMessage !== undefined && connection.status === 'connected') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={`Couldn’t load ${subject}`}
        description={result.errorMessage}
      >
        <Button label="Try again" variant="secondary" isCompact onPress={result.retry} />
      </EmptyState>
    );
  }
  return (
    <Skeleton label={`Loading ${subject}`} style={styles.skeleton}>
      {SKELETON_WIDTHS.map(width => (
        <View key={width} style={styles.skeletonRow}>
          <SkeletonBar width={width} />
          <SkeletonBar width="30%" height={9} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 28, padding: SPACING.listGutter },
  skeletonRow: { gap: SPACING.sm },
});
