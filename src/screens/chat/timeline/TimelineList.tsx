import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useLayoutEffect, useState, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { isRowOfEvent, type TimelineRow } from '../../../chat/timelineRows';
import type { Transcript } from '../../../chat/transcript';
import { EdgeFade } from '../../../components/EdgeFade';
import { useActions } from '../../../hooks/useApp';
import { SPACING } from '../../../theme';
import { useTimelineContext } from './timelineContext';
import { PageSpinner, TimelineStart } from './TimelineEdge';
import { TimelineRowView } from './TimelineRowView';
import type { useEndFollowing } from './useEndFollowing';

/** The next page loads while it is still this many screens away. */
const PAGING_THRESHOLD = 1.5;
/** A page of tool steps folds into too few rows to scroll, so older pages load until there are more. */
const MIN_ROW_COUNT = 12;
/** The space above a focused message, for the text that leads to it. */
const FOCUS_MARGIN = 80;
/** The list then opens at its very end, whatever its rows turn out to measure. */
const END_SCROLL_PARAMS = { viewOffset: 10_000 };
const FADE_HEIGHT = 64;

interface TimelineListProps {
  listRef: RefObject<FlashListRef<TimelineRow> | null>;
  rows: TimelineRow[];
  transcript: Transcript;
  focusSeq: number | undefined;
  focusIndex: number;
  topInset: number;
  controls: ReturnType<typeof useEndFollowing>['controls'];
}

function getRowKey(row: TimelineRow): string {
  return row.key;
}

/** Rows are recycled within a type. A block keeps its type when its reply is stored. */
function getRowType({ kind }: TimelineRow): string {
  return kind === 'openBlock' || kind === 'streamedBlock' ? 'replyBlock' : kind;
}

export const TimelineList = memo(function TimelineList(props: TimelineListProps) {
  const { listRef, rows, transcript, focusSeq, focusIndex, topInset, controls } = props;
  const { status, hasOlderEvents, hasNewerEvents, isLoadingPage, errorMessage } = transcript;
  const { reference } = useTimelineContext();
  const { loadOlderEvents, loadNewerEvents } = useActions();

  const hasFocus = focusIndex >= 0;
  // A page that arrived during the scroll to `focusIndex` would shift that index.
  const [isPositioned, setIsPositioned] = useState(!hasFocus);
  // For as long as it has an initial index, a new list returns to it, also from the user's scroll.
  const [hasInitialIndex, setHasInitialIndex] = useState(!hasFocus);

  const canLoadPage =
    isPositioned && status === 'live' && !isLoadingPage && errorMessage === undefined;
  const needsMoreRows = canLoadPage && hasOlderEvents && rows.length < MIN_ROW_COUNT;
  useEffect(() => {
    if (needsMoreRows) void loadOlderEvents(reference);
  }, [needsMoreRows, rows, loadOlderEvents, reference]);

  useLayoutEffect(() => {
    if (hasFocus) controls.stopFollowing();
  }, [hasFocus, controls]);

  const renderRow = useCallback<ListRenderItem<TimelineRow>>(
    ({ item }) => (
      <TimelineRowView
        row={item}
        isHighlighted={focusSeq !== undefined && isRowOfEvent(item, focusSeq)}
      />
    ),
    [focusSeq],
  );

  /** `initialScrollIndex` would rely on the estimated heights of the rows above. */
  async function revealFocusedRow() {
    await listRef.current?.scrollToIndex({
      index: focusIndex,
      viewOffset: -topInset - FOCUS_MARGIN,
      animated: false,
    });
    setIsPositioned(true);
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="timeline"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={hasInitialIndex ? rows.length - 1 : undefined}
        initialScrollIndexParams={END_SCROLL_PARAMS}
        onLoad={hasFocus ? revealFocusedRow : () => setHasInitialIndex(false)}
        onStartReached={canLoadPage && hasOlderEvents ? () => loadOlderEvents(reference) : null}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReached={canLoadPage && hasNewerEvents ? () => loadNewerEvents(reference) : null}
        onEndReachedThreshold={PAGING_THRESHOLD}
        onScroll={controls.handleScroll}
        onContentSizeChange={hasNewerEvents ? undefined : controls.handleContentSizeChange}
        onLayout={controls.handleLayout}
        keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'interactive'}
        keyboardShouldPersistTaps="handled"
        scrollIndicatorInsets={{ top: topInset }}
        automaticallyAdjustsScrollIndicatorInsets={false}
        ListHeaderComponentStyle={{ paddingTop: topInset + SPACING.sm }}
        ListHeaderComponent={<TimelineStart transcript={transcript} />}
        ListFooterComponent={hasNewerEvents ? <PageSpinner label="Loading later messages" /> : null}
      />
      <View style={styles.bottomFade}>
        <EdgeFade edge="bottom" />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  bottomFade: {
    position: 'absolute',
    left: 0,
    right: 0,
    // Only its translucent end reaches above the dock.
    bottom: SPACING.lg - FADE_HEIGHT,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
