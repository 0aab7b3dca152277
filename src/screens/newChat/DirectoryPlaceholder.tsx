import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { HostRequestState } from '../../components/HostRequestState';
import { Row } from '../../components/Row';
import { SPACING } from '../../theme';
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
  if (listing.errorMessage !== undefined) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={listing.errorMessage}
        action={{ label: 'Retry', onPress: listing.retry }}
        style={styles.error}
      />
    );
  }
  if (!listing.data) {
    return <HostRequestState hostId={hostId} subject="this folder" result={listing} />;
  }
  return (
    <AppText variant="subhead" color="mutedText" isCentered style={styles.message}>
      {query === '' ? 'No folders inside this one.' : `No folder matches “${query}”.`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  error: { margin: SPACING.sm },
  message: { padding: SPACING.xxl },
});
