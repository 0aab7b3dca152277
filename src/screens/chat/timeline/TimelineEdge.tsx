import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import type { Transcript } from '../../../chat/transcript';
import { AppText } from '../../../components/AppText';
import { Spinner } from '../../../components/Spinner';
import { BAR_MAX_FONT_SCALE } from '../../../theme';

const EDGE_HEIGHT = 24;

export function PageSpinner({ label }: { label: string }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.edge}>
      <Spinner size={16} color="mutedText" />
    </View>
  );
}

/** Its height never changes, because the list does not make up for a change above its rows. */
export function TimelineStart({ transcript }: { transcript: Transcript }) {
  const { hasOlderEvents, status, errorMessage, events } = transcript;
  if (hasOlderEvents && status === 'live' && errorMessage === undefined) {
    return <PageSpinner label="Loading earlier messages" />;
  }
  const startTime = Date.parse(events[0]?.createdAt ?? '');
  const startLabel = Number.isNaN(startTime) ? '' : format(startTime, 'EEE, MMM d · p');
  return (
    <View style={styles.edge}>
      <AppText variant="footnote" color="mutedText" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {hasOlderEvents ? 'Earlier messages are on the computer' : startLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { height: EDGE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
