import { ScrollView } from 'react-native';
import { splitPath } from '../../chat/splitPath';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStyleHook, MIN_TARGET_SIZE, RADII, SPACING } from '../../theme';

const CHIP_HEIGHT = 36;
const VERTICAL_MARGIN = (MIN_TARGET_SIZE - CHIP_HEIGHT) / 2;

interface RecentDirectoriesProps {
  directories: string[];
  currentPath: string;
  onOpen(path: string): void;
}

export function RecentDirectories({ directories, currentPath, onOpen }: RecentDirectoriesProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {directories.map(directory => {
        const isSelected = directory === currentPath;
        const color = isSelected ? 'onPrimary' : 'secondaryText';
        return (
          <Touchable
            key={directory}
            aria-label={`Recent folder, ${directory}`}
            aria-selected={isSelected}
            hitSlop={VERTICAL_MARGIN}
            onPress={() => onOpen(directory)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <Icon name="time-outline" size={15} color={color} />
            <AppText variant="subhead" weight="medium" color={color}>
              {splitPath(directory).name}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: { marginHorizontal: -SPACING.xl, marginVertical: -VERTICAL_MARGIN },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: VERTICAL_MARGIN },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
