import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { StatusDot } from '../../components/StatusDot';
import { Touchable } from '../../components/Touchable';
import { useConnectionStep } from '../../components/useConnectionStep';
import { isTransientFailure } from '../../connection/connectionState';
import { describeConnection } from '../../connection/describeConnection';
import type { ChatSection } from '../../hooks/useChats';
import { useNow } from '../../hooks/useNow';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';

const COUNTDOWN_INTERVAL_MS = 500;

function RetryCountdown({ prefix, nextRetryAt }: { prefix: string; nextRetryAt: number }) {
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  return `${prefix} in ${Math.max(1, Math.round((nextRetryAt - now) / 1000))} s`;
}

function HostStatus({ section: { connection, chats } }: { section: ChatSection }) {
  if (isTransientFailure(connection) && connection.nextRetryAt !== undefined) {
    const prefix = connection.status === 'unreachable' ? 'Unreachable · retrying' : 'Retrying';
    return <RetryCountdown prefix={prefix} nextRetryAt={connection.nextRetryAt} />;
  }
  const needsInputCount = chats.filter(chat => chat.state === 'needs_input').length;
  if (connection.status !== 'connected' || needsInputCount === 0) {
    return describeConnection(connection).label;
  }
  return `${needsInputCount} ${needsInputCount === 1 ? 'needs' : 'need'} input`;
}

export function HostHeader({ section }: { section: ChatSection }) {
  const { host, connection } = section;
  const { label, tone, message } = describeConnection(connection);
  const nextStep = useConnectionStep(host.id, connection);
  const isRetrying = isTransientFailure(connection);
  const isBlocked = nextStep !== undefined && !isRetrying;
  const status = (
    <AppText variant="footnote" color="mutedText" style={styles.status}>
      <HostStatus section={section} />
    </AppText>
  );

  return (
    <View style={styles.header}>
      <View style={styles.line}>
        <View style={styles.identity}>
          <StatusDot tone={tone} />
          <AppText
            role="heading"
            variant="subhead"
            weight="semibold"
            color="heading"
            numberOfLines={1}
            style={styles.name}
          >
            {host.name}
          </AppText>
        </View>
        {isRetrying && (
          <Touchable
            aria-label={`${label}. Retry ${host.name} now`}
            onPress={nextStep?.onPress}
            style={styles.retryButton}
          >
            {status}
          </Touchable>
        )}
        {!isRetrying && !isBlocked && status}
      </View>
      {isBlocked && (
        <Banner
          tone={tone}
          icon="warning-outline"
          title={label}
          message={message}
          action={nextStep}
          style={styles.banner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.listGutter },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  identity: {
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  status: { fontVariant: ['tabular-nums'] },
  retryButton: { minHeight: MIN_TARGET_SIZE, flexShrink: 1, justifyContent: 'center' },
  banner: { marginBottom: SPACING.xs },
});
