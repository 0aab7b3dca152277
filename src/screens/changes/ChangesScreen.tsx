import type { MethodResult } from '@porthole/protocol';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { summarizeChanges } from '../../chat/changeSummary';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CircleButton } from '../../components/CircleButton';
import { describeLineCounts, LineCounts } from '../../components/diff/LineCounts';
import { EmptyState } from '../../components/EmptyState';
import { HostRequestState } from '../../components/HostRequestState';
import { Icon } from '../../components/Icon';
import { BackButton, ScreenHeader } from '../../components/ScreenHeader';
import { StateScrollView } from '../../components/StateScrollView';
import { useChat } from '../../hooks/useChats';
import { useHostRequest } from '../../hooks/useHostRequest';
import type { RootScreenProps } from '../../navigation/routes';
import { READING_WIDTH, SPACING, useBottomInset, useHeaderHeight, useLayout } from '../../theme';
import { ChangedFileRow } from './ChangedFileRow';

type Changes = MethodResult<'listChangedFiles'>;

const EMPTY_STATES = {
  ready: {
    icon: 'checkmark-circle-outline',
    title: 'No changes',
    description: 'Everything in this folder is committed.',
  },
  no_commits: {
    icon: 'git-commit-outline',
    title: 'No commits yet',
    description: 'This repository is empty. Files appear here as the agent creates them.',
  },
  not_repository: {
    icon: 'folder-outline',
    title: 'Not a git repository',
    description: 'Changes are read from git. Ask the agent to run “git init” in this folder.',
  },
} as const;

function ChangesSummary({ changes, errorMessage }: { changes: Changes; errorMessage?: string }) {
  const { branch = 'Detached HEAD', repositoryState, isTruncated, files } = changes;
  const summary = summarizeChanges(files);
  return (
    <View style={styles.summary}>
      <View
        accessible
        aria-label={`${branch}, ${summary.fileCountLabel}, ${describeLineCounts(summary)}`}
        style={styles.totals}
      >
        <Icon name="git-branch-outline" size={16} color="secondaryText" />
        <AppText variant="subhead" weight="semibold" numberOfLines={1} style={styles.branch}>
          {branch}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {summary.fileCountLabel}
        </AppText>
        <LineCounts {...summary} />
      </View>
      {errorMessage !== undefined && (
        <Banner
          tone="attention"
          icon="alert-circle-outline"
          title="This may be out of date"
          message={errorMessage}
        />
      )}
      {repositoryState === 'no_commits' && (
        <Banner
          icon="git-commit-outline"
          title="No commits yet"
          message="Every file counts as new."
        />
      )}
      {isTruncated && (
        <Banner
          icon="information-circle-outline"
          message={`Only the first ${summary.fileCountLabel} are listed.`}
        />
      )}
    </View>
  );
}

export function ChangesScreen({ route, navigation }: RootScreenProps<'Changes'>) {
  const { hostId, chatId } = route.params;
  const paddingTop = useHeaderHeight();
  const paddingBottom = useBottomInset();
  const paddingHorizontal = Math.max(0, (useLayout().paneWidth - READING_WIDTH) / 2);
  const refreshKey = useChat(route.params)?.state;
  const result = useHostRequest(hostId, 'listChangedFiles', { sessionId: chatId }, { refreshKey });
  const changes = result.data;

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title="Changes"
        leading={<BackButton />}
        trailing={<CircleButton icon="refresh" label="Refresh" onPress={result.retry} />}
      />
      {changes?.files.length ? (
        <FlashList
          data={changes.files}
          keyExtractor={file => file.path}
          renderItem={({ item }) => (
            <ChangedFileRow
              file={item}
              onPress={() => navigation.navigate('FileDiff', { hostId, chatId, path: item.path })}
            />
          )}
          ListHeaderComponent={
            <ChangesSummary changes={changes} errorMessage={result.errorMessage} />
          }
          contentContainerStyle={{ paddingTop, paddingBottom, paddingHorizontal }}
        />
      ) : (
        <StateScrollView>
          {changes ? (
            <EmptyState {...EMPTY_STATES[changes.repositoryState]}>
              <Button
                label="Back to the chat"
                variant="secondary"
                isCompact
                onPress={navigation.goBack}
              />
            </EmptyState>
          ) : (
            <HostRequestState hostId={hostId} subject="the changes" result={result} />
          )}
        </StateScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  summary: {
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.listGutter,
  },
  totals: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  branch: { flex: 1 },
});
