import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { RowFrame } from '../../components/RowFrame';
import { StatusDot } from '../../components/StatusDot';
import { describeConnection } from '../../connection/describeConnection';
import { useConnection } from '../../hooks/useHosts';
import type { Host } from '../../storage/host';
import { createStyleHook, RADII, SPACING, TONE_COLORS, useIsLargeText } from '../../theme';
import { formatHostAddress } from './hostAddress';

export function HostRow({ host, onPress }: { host: Host; onPress(): void }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { label, tone } = describeConnection(useConnection(host.id));
  const address = formatHostAddress(host);
  return (
    <RowFrame accessibilityLabel={`${host.name}, ${label}, ${address}`} onPress={onPress}>
      {!isLargeText && (
        <View style={styles.iconTile}>
          <Icon name={host.isDemo ? 'flask-outline' : 'desktop-outline'} />
        </View>
      )}
      <View style={styles.details}>
        <View style={styles.nameLine}>
          <AppText weight="medium" numberOfLines={2} style={styles.wrappingText}>
            {host.name}
          </AppText>
          {host.isDemo && <Badge label="Simulated" />}
        </View>
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {address}
        </AppText>
        <View style={styles.status}>
          <StatusDot tone={tone} />
          <AppText
            variant="caption"
            weight="medium"
            color={TONE_COLORS[tone].text}
            style={styles.wrappingText}
          >
            {label}
          </AppText>
        </View>
      </View>
    </RowFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  iconTile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.mutedSurface,
  },
  details: { flex: 1, gap: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrappingText: { flexShrink: 1 },
}));
