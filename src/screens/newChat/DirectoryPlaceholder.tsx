import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { SPACING } from '../../theme';
import { RequestState } from '../changes/RequestState';
import type { DirectoryBrowser } from './useDirectoryBrowser';

interface DirectoryPlaceholderProps {
  hostId: string;
  browser: DirectoryBrowser;
}

/** Explains why the directory list has no rows. */
export function DirectoryPlaceholder({ hostId, browser }: DirectoryPlaceholderProps) {
  const { listing, query, typedPath, openDirectory } = browser;
  if (typedPath !== undefined) {
    return (
      <Row
        icon="folder-outline"
        label={`Go to ${query}`}
        onPress={() => openDirectory(typedPath)}
      />
    );
  }
  if (!listing.data) return <RequestState hostId={hostId} subject="this folder" result={listing} />;
  return (
    <AppText variant="subhead" color="mutedText" isCentered style={styles.message}>
      {query === '' ? 'No folders inside. You can start here.' : `No folder matches “${query}”.`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { padding: SPACING.xxl },
});
