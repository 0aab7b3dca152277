import type { ChangedFile } from '@porthole/protocol';
import { StyleSheet, View } from 'react-native';
import { splitPath } from '../../chat/splitPath';
import { AppText } from '../../components/AppText';
import { describeLineCounts, LineCounts } from '../../components/diff/LineCounts';
import { RowFrame } from '../../components/RowFrame';
import { RADII, TONE_COLORS, useIsLargeText, useTheme, type Tone } from '../../theme';
import { formatFilePath } from './formatFilePath';

const STATUSES: Record<ChangedFile['status'], { letter: string; label: string; tone: Tone }> = {
  modified: { letter: 'M', label: 'Modified', tone: 'attention' },
  added: { letter: 'A', label: 'Added', tone: 'success' },
  untracked: { letter: 'U', label: 'Untracked', tone: 'success' },
  deleted: { letter: 'D', label: 'Deleted', tone: 'danger' },
  renamed: { letter: 'R', label: 'Renamed', tone: 'neutral' },
  conflicted: { letter: '!', label: 'Conflict', tone: 'danger' },
};

export function ChangedFileRow({ file, onPress }: { file: ChangedFile; onPress(): void }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { letter, label, tone } = STATUSES[file.status];
  const path = formatFilePath(file.path);
  const { name, directory } = splitPath(path);
  const status = file.previousPath ? `${label} from ${formatFilePath(file.previousPath)}` : label;
  const textProps = {
    numberOfLines: isLargeText ? undefined : 1,
    ellipsizeMode: 'middle',
  } as const;
  const counts = file.isBinary ? (
    <AppText variant="caption" color="mutedText">
      Binary
    </AppText>
  ) : (
    <LineCounts {...file} />
  );

  return (
    <RowFrame
      accessibilityLabel={`${path}, ${status}, ${file.isBinary ? 'binary' : describeLineCounts(file)}`}
      onPress={onPress}
    >
      {!isLargeText && (
        <View style={[styles.status, { backgroundColor: colors[TONE_COLORS[tone].fill] }]}>
          <AppText variant="caption" weight="bold" color={TONE_COLORS[tone].text}>
            {letter}
          </AppText>
        </View>
      )}
      <View style={styles.names}>
        <AppText weight="medium" {...textProps}>
          {name}
        </AppText>
        <AppText variant="caption" color="mutedText" {...textProps}>
          {directory && !file.previousPath ? `${status} · ${directory}` : status}
        </AppText>
        {isLargeText && counts}
      </View>
      {!isLargeText && counts}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  status: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.block,
  },
  names: { flex: 1 },
});
