import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DiffLine } from '../../chat/diffLines';
import { splitPath } from '../../chat/splitPath';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DiffList } from '../../components/diff/DiffView';
import { describeLineCounts, LineCounts } from '../../components/diff/LineCounts';
import { EmptyState } from '../../components/EmptyState';
import { HostRequestState } from '../../components/HostRequestState';
import { BackButton, ScreenHeader } from '../../components/ScreenHeader';
import { StateScrollView } from '../../components/StateScrollView';
import { useActions, useServices } from '../../hooks/useApp';
import { useHostRequest } from '../../hooks/useHostRequest';
import { createOpenChatAction } from '../../navigation/actions';
import type { RootScreenProps } from '../../navigation/routes';
import { BAR_MAX_FONT_SCALE, SPACING, useBottomInset, useHeaderHeight } from '../../theme';
import { FILE_PAGER_HEIGHT, FilePager } from './FilePager';
import { formatFilePath } from './formatFilePath';

const BINARY_STATE = {
  icon: 'document-outline',
  title: 'Binary file',
  description: 'This file changed, but it has no lines to compare.',
} as const;

const NO_LINES_STATE = {
  icon: 'document-text-outline',
  title: 'No changed lines',
  description: 'The file is empty, or only its name or permissions changed.',
} as const;

const NESTED_REPOSITORY_STATE = {
  icon: 'git-branch-outline',
  title: 'Separate repository',
  description: 'This folder has its own git repository. Start a chat in it to see its changes.',
} as const;

function getEmptyState(path: string, isBinary: boolean) {
  // Git lists a directory, with a trailing slash, only when it is an untracked repository.
  if (path.endsWith('/')) return NESTED_REPOSITORY_STATE;
  return isBinary ? BINARY_STATE : NO_LINES_STATE;
}

function FileTitle({ path }: { path: string }) {
  const { name, directory } = splitPath(formatFilePath(path));
  const textProps = {
    numberOfLines: 1,
    ellipsizeMode: 'middle',
    maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
  } as const;
  return (
    <>
      <AppText role="heading" variant="header" color="heading" {...textProps}>
        {name}
      </AppText>
      {directory !== '' && (
        <AppText variant="caption" color="mutedText" {...textProps}>
          {directory}
        </AppText>
      )}
    </>
  );
}

export function FileDiffScreen({ route, navigation }: RootScreenProps<'FileDiff'>) {
  const { hostId, chatId, path } = route.params;
  const paddingTop = useHeaderHeight();
  const paddingBottom = useBottomInset() + FILE_PAGER_HEIGHT + SPACING.lg;
  const { appendDraftQuote } = useActions();
  const { triggerHaptic } = useServices();
  const result = useHostRequest(hostId, 'getFileDiff', { sessionId: chatId, path });
  const file = result.data;
  const changedFiles =
    useHostRequest(hostId, 'listChangedFiles', { sessionId: chatId }).data?.files ?? [];
  const change = changedFiles.find(candidate => candidate.path === path);
  const quotedPath = file?.cwdRelativePath ?? path;

  const quoteLine = useCallback(
    ({ type, text, lineNumber = 1 }: DiffLine) => {
      const chat = { hostId, chatId };
      appendDraftQuote(chat, {
        path: quotedPath,
        lineNumber,
        text: type === 'removed' ? `(removed) ${text}` : text,
      });
      triggerHaptic('light');
      navigation.dispatch(createOpenChatAction(chat));
    },
    [hostId, chatId, quotedPath, appendDraftQuote, triggerHaptic, navigation],
  );

  return (
    <View style={styles.screen}>
      <ScreenHeader leading={<BackButton />}>
        <FileTitle path={path} />
      </ScreenHeader>
      {file && /^@@/m.test(file.diff) ? (
        <DiffList
          diff={file.diff}
          path={path}
          onLinePress={quoteLine}
          contentContainerStyle={{ paddingTop, paddingBottom }}
          ListHeaderComponent={
            <View style={styles.notes}>
              <View style={styles.hintLine}>
                <AppText variant="caption" color="mutedText" style={styles.hint}>
                  Tap a line to quote it in your message.
                </AppText>
                {change && (
                  <View accessible aria-label={describeLineCounts(change)}>
                    <LineCounts {...change} />
                  </View>
                )}
              </View>
              {file.isTruncated && (
                <Banner
                  icon="information-circle-outline"
                  message="This diff is too long to show in full."
                />
              )}
            </View>
          }
        />
      ) : (
        <StateScrollView>
          {file ? (
            <EmptyState {...getEmptyState(path, file.isBinary)}>
              <Button
                label="Back to changes"
                variant="secondary"
                isCompact
                onPress={navigation.goBack}
              />
            </EmptyState>
          ) : (
            <HostRequestState hostId={hostId} subject="the diff" result={result} />
          )}
        </StateScrollView>
      )}
      <FilePager
        paths={changedFiles.map(changedFile => changedFile.path)}
        currentPath={path}
        onSelect={nextPath => navigation.setParams({ path: nextPath })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  notes: {
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  hintLine: { flexDirection: 'row', gap: SPACING.sm },
  hint: { flex: 1 },
});
