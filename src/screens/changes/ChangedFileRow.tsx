import type { ChangedFile } from '@porthole/protocol';
import { View } from 'react-native';
import { revealInvisibleCharacters } from '../../chat/controlCharacters';
import { splitPath } from '../../chat/splitPath';
import { AppText } from '../../components/AppText';
import { describeLineCounts, LineCounts } from '../../components/diff/LineCounts';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStyleHook, RADII, SPACING, TONE_COLORS, useTheme, type Tone } from '../../theme';

const STATUSES: Record<ChangedFile['status'], { letter: string; label: string; tone: Tone }> = {
  modified: { letter: 'M', label: 'Modified', tone: 'attention' },
  added: { letter: 'A', label: 'Added', tone: 'success' },
  untracked: { letter: 'U', label: 'Untracked', tone: 'success' },
  deleted: { letter: 'D', label: 'Deleted', tone: 'danger' },
  renamed: { letter: 'R', label: 'Renamed', tone: 'neutral' },
  conflicted: { letter: '!', label: 'Conflict', tone: 'danger' },
};

export function ChangedFileRow({ file, onPress }: { file: ChangedFile; onPress(): void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { letter, label, tone } = STATUSES[file.status];
  const path = revealInvisibleCharacters(file.path);
  const { name, directory } = splitPath(path);
  const status = file.previousPath ? `${label} from ${file.previousPath}` : label;

  return (
    <Touchable
      feedback="highlight"
      aria-label={`${path}, ${status}, ${file.isBinary ? 'binary' : describeLineCounts(file)}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.status, { backgroundColor: colors[TONE_COLORS[tone].fill] }]}>
        <AppText variant="caption" weight="bold" color={TONE_COLORS[tone].text}>
          {letter}
        </AppText>
      </View>
      <View style={styles.names}>
        <AppText weight="medium" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
        <AppText variant="caption" color="mutedText" numberOfLines={1} ellipsizeMode="middle">
          {directory && !file.previousPath ? `${status} · ${directory}` : status}
        </AppText>
      </View>
      {file.isBinary ? (
        <AppText variant="caption" color="mutedText">
          Binary
        </AppText>
      ) : (
        <LineCounts {...file} />
      )}
      <Icon name="chevron-forward" size={16} color="mutedText" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.listGutter,
    borderTopWidth: 1,
    borderColor: colors.separator,
  },
  status: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.block,
  },
  names: { flex: 1 },
}));
