import type { TextEvent } from '@porthole/protocol';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LineMarker } from '../../../components/LineMarker';
import { createStyleHook, RADII, SPACING } from '../../../theme';
import { ContextMeter } from './ContextMeter';
import { LongText } from './LongText';

export function Notice({ event }: { event: TextEvent }) {
  const styles = useStyles();
  if (event.contextUsage) return <ContextMeter usage={event.contextUsage} />;

  const isError = event.severity === 'error';
  const color = isError ? 'danger' : 'mutedText';
  return (
    <View role={isError ? 'alert' : undefined} style={[styles.notice, isError && styles.error]}>
      <LineMarker variant="subhead">
        <Icon
          name={isError ? 'alert-circle' : 'information-circle-outline'}
          size={17}
          color={color}
        />
      </LineMarker>
      <View style={styles.text}>
        <LongText
          text={event.text}
          renderPart={part => (
            <AppText selectable variant="subhead" color={color}>
              {part}
            </AppText>
          )}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  notice: { flexDirection: 'row', gap: SPACING.sm },
  error: { padding: SPACING.md, borderRadius: RADII.field, backgroundColor: colors.dangerFill },
  text: { flex: 1 },
}));
