import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SPACING } from '../../theme';
import type { DirectoryEntry } from './useDirectoryBrowser';

export function DirectoryRow({ entry, onPress }: { entry: DirectoryEntry; onPress(): void }) {
  const { name, gitBranch } = entry;
  return (
    <Row
      icon="folder-outline"
      label={name}
      accessibilityLabel={gitBranch ? `${name}, on branch ${gitBranch}` : name}
      onPress={onPress}
      accessory={
        gitBranch !== undefined && (
          <View style={styles.branch}>
            <Icon name="git-branch-outline" size={13} color="mutedText" />
            <AppText variant="footnote" color="mutedText" numberOfLines={1} style={styles.label}>
              {gitBranch}
            </AppText>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  branch: { maxWidth: '40%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
