import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { StatusDot } from '../../components/StatusDot';
import { Touchable } from '../../components/Touchable';
import { describeConnection } from '../../connection/describeConnection';
import { useConnection } from '../../hooks/useHosts';
import type { Host } from '../../storage/host';
import { createStyleHook, RADII, SPACING, TONE_COLORS } from '../../theme';
import { formatHostAddress } from './hostAddress';

export function HostRow({ host, onPress }: { host: Host; onPress(): void }) {
  const styles = useStyles();
  const { label, tone } = describeConnection(useConnection(host.id));
  const address = formatHostAddress(host);
  return (
    <Touchable
      feedback="highlight"
      aria-label={`${host.name}, ${label}, ${address}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.iconTile}>
        <Icon name={host.isDemo ? 'flask-outline' : 'desktop-outline'} />
      </View>
      <View style={styles.details}>
        <AppText weight="medium" numberOfLines={2}>
          {host.name}
        </AppText>
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {address}
        </AppText>
        <View style={styles.status}>
          <StatusDot tone={tone} />
          <AppText
            variant="caption"
            weight="medium"
            color={TONE_COLORS[tone].text}
            style={styles.statusLabel}
          >
            {label}
          </AppText>
        </View>
      </View>
      {host.isDemo && <Badge label="Simulated" />}
      <Icon name="chevron-forward" size={18} color="mutedText" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  iconTile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.mutedSurface,
  },
  details: { flex: 1, gap: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusLabel: { flexShrink: 1 },
}));
