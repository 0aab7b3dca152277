import type { MethodResult } from '@porthole/protocol';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../chat/formatCount';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardListScreen } from '../../components/CardListScreen';
import { CircleButton } from '../../components/CircleButton';
import { EmptyState } from '../../components/EmptyState';
import { HostRequestState } from '../../components/HostRequestState';
import { BackButton, ScreenHeader } from '../../components/ScreenHeader';
import { StateScrollView } from '../../components/StateScrollView';
import { useChat } from '../../hooks/useChats';
import { useHostRequest } from '../../hooks/useHostRequest';
import type { RootScreenProps } from '../../navigation/routes';
import { ChangedFileRow } from './ChangedFileRow';
import { ChangesSummary } from './ChangesSummary';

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

/** Returns the banner that qualifies the list most, if any does. */
function renderBanner({ repositoryState, isTruncated, files }: Changes, errorMessage?: string) {
  if (errorMessage !== undefined) {
    return (
      <Banner
        tone="attention"
        icon="alert-circle-outline"
        title="This may be out of date"
        message={errorMessage}
      />
    );
  }
  if (isTruncated) {
    return (
      <Banner
        icon="information-circle-outline"
        message={`Only the first ${formatCount(files.length, 'file')} are listed.`}
      />
    );
  }
  if (repositoryState === 'no_commits') {
    return (
      <Banner
        icon="git-commit-outline"
        title="No commits yet"
        message="Every file counts as new."
      />
    );
  }
  return undefined;
}

export function ChangesScreen({ route, navigation }: RootScreenProps<'Changes'>) {
  const { hostId, chatId } = route.params;
  const refreshKey = useChat(route.params)?.state;
  const result = useHostRequest(hostId, 'listChangedFiles', { sessionId: chatId }, { refreshKey });
  const changes = result.data;
  const headerProps = {
    title: 'Changes',
    leading: <BackButton />,
    trailing: <CircleButton icon="refresh" label="Refresh" onPress={result.retry} />,
  };

  if (changes?.files.length) {
    return (
      <CardListScreen
        {...headerProps}
        header={renderBanner(changes, result.errorMessage)}
        cardHeader={<ChangesSummary branch={changes.branch} files={changes.files} />}
        items={changes.files}
        getKey={file => file.path}
        renderRow={file => (
          <ChangedFileRow
            file={file}
            onPress={() => navigation.navigate('FileDiff', { hostId, chatId, path: file.path })}
          />
        )}
      />
    );
  }
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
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
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
