import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import {
  BAR_MAX_FONT_SCALE,
  createStyleHook,
  MIN_TARGET_SIZE,
  RADII,
  SHADOWS,
  SPACING,
  useBottomInset,
} from '../../theme';

export const FILE_PAGER_HEIGHT = MIN_TARGET_SIZE + 2 * SPACING.xs;

interface FilePagerProps {
  paths: string[];
  currentPath: string;
  onSelect(path: string): void;
}

/** Floats over a diff and steps through the changed files. It wraps around at both ends. */
export function FilePager({ paths, currentPath, onSelect }: FilePagerProps) {
  const styles = useStyles();
  const bottom = useBottomInset();
  const index = paths.indexOf(currentPath);
  if (index < 0 || paths.length < 2) return null;

  function selectNeighbor(offset: number) {
    const path = paths.at((index + offset) % paths.length);
    if (path !== undefined) onSelect(path);
  }

  return (
    <View style={[styles.capsule, { bottom }]}>
      <IconButton
        icon="chevron-back"
        label="Previous file"
        color="heading"
        onPress={() => selectNeighbor(-1)}
      />
      <AppText
        variant="subhead"
        weight="medium"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.position}
      >
        File {index + 1} of {paths.length}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next file"
        color="heading"
        onPress={() => selectNeighbor(1)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  capsule: {
    position: 'absolute',
    alignSelf: 'center',
    height: FILE_PAGER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: isDark ? colors.mutedSurface : colors.surface,
    boxShadow: SHADOWS.floating,
  },
  position: { fontVariant: ['tabular-nums'] },
}));
