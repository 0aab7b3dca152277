import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LineMarker } from '../../components/LineMarker';
import { Spinner } from '../../components/Spinner';
import { SPACING } from '../../theme';

const STATUSES = {
  pending: { spokenLabel: 'not checked', icon: <Icon name="ellipse-outline" color="disabled" /> },
  running: { spokenLabel: 'checking', icon: <Spinner size={20} /> },
  passed: { spokenLabel: 'passed', icon: <Icon name="checkmark-circle" color="success" /> },
  failed: { spokenLabel: 'failed', icon: <Icon name="close-circle" color="danger" /> },
};

export type StageStatus = keyof typeof STATUSES;

interface StageRowProps {
  label: string;
  status: StageStatus;
  errorMessage?: string;
  details?: string[];
}

export function StageRow({ label, status, errorMessage, details = [] }: StageRowProps) {
  const { spokenLabel, icon } = STATUSES[status];
  return (
    <View style={styles.row}>
      <LineMarker variant="callout" style={styles.icon}>
        {icon}
      </LineMarker>
      <View style={styles.texts}>
        <AppText
          aria-label={`${label}, ${spokenLabel}`}
          variant="callout"
          weight="medium"
          color={status === 'pending' ? 'mutedText' : 'text'}
        >
          {label}
        </AppText>
        {errorMessage !== undefined && (
          <AppText variant="caption" color="danger" selectable>
            {errorMessage}
          </AppText>
        )}
        {details.map(detail => (
          <AppText key={detail} variant="caption" color="mutedText" selectable>
            {detail}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  icon: { width: 22 },
  texts: { flex: 1, gap: 2 },
});
