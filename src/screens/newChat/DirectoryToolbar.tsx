import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SPACING } from '../../theme';
import { Breadcrumbs } from './Breadcrumbs';
import { FilterField } from './FilterField';
import type { DirectoryBrowser } from './useDirectoryBrowser';

interface DirectoryToolbarProps {
  browser: DirectoryBrowser;
  homeDirectory: string;
}

export function DirectoryToolbar({ browser, homeDirectory }: DirectoryToolbarProps) {
  const { path, filterText, setFilterText, typedPath, areHiddenShown, openDirectory } = browser;
  if (filterText !== undefined) {
    return (
      <FilterField
        label="Filter, or type a path"
        value={filterText}
        autoFocus
        onChangeText={setFilterText}
        onSubmitEditing={() => typedPath && openDirectory(typedPath)}
        onClose={() => setFilterText(undefined)}
      />
    );
  }
  return (
    <View style={styles.toolbar}>
      <Breadcrumbs path={path} homeDirectory={homeDirectory} onOpen={openDirectory} />
      <IconButton
        icon={areHiddenShown ? 'eye-outline' : 'eye-off-outline'}
        label={areHiddenShown ? 'Hide hidden folders' : 'Show hidden folders'}
        onPress={browser.toggleHidden}
      />
      <IconButton icon="search-outline" label="Filter folders" onPress={() => setFilterText('')} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: 50, flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
});
