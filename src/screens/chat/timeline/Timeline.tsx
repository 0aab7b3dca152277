import { useEffect, useMemo, useState, type ReactNode } from 'react';
import type { Chat, ChatReference } from '../../../chat/chat';
import { isRowOfEvent } from '../../../chat/timelineRows';
import type { Transcript } from '../../../chat/transcript';
import { useActions } from '../../../hooks/useApp';
import { JumpToEndButton } from './JumpToEndButton';
import { OpenBlockContext, TimelineContext } from './timelineContext';
import { TimelineList } from './TimelineList';
import { useEndFollowing } from './useEndFollowing';
import { useTimelineRows } from './useTimelineRows';

interface TimelineProps {
  reference: ChatReference;
  chat: Chat;
  transcript: Transcript;
  /** The event to open at and highlight. */
  focusSeq: number | undefined;
  /** Each increase scrolls to the end. */
  sentCount: number;
  topInset: number;
  placeholder: ReactNode;
  onTypeAnswer(requestSeq: number): void;
}

export function Timeline(props: TimelineProps) {
  const { reference, chat, transcript, sentCount, topInset, placeholder, onTypeAnswer } = props;
  const { showLatestEvents } = useActions();
  const { rows, openBlock, streamedReply } = useTimelineRows(reference, chat, transcript);
  const { listRef, isFarFromEnd, controls } = useEndFollowing(props.focusSeq === undefined);
  const [expandedKeys] = useState(() => new Set<string>());
  const [jumpCount, setJumpCount] = useState(0);

  const endRequestCount = sentCount + jumpCount;
  const focusSeq = endRequestCount === 0 ? props.focusSeq : undefined;
  const focusIndex = useMemo(
    () => (focusSeq === undefined ? -1 : rows.findIndex(row => isRowOfEvent(row, focusSeq))),
    [rows, focusSeq],
  );

  useEffect(() => {
    if (endRequestCount === 0) return;
    showLatestEvents(reference);
    controls.startFollowing();
  }, [endRequestCount, showLatestEvents, reference, controls]);

  const { startFollowing, stopFollowing } = controls;
  const context = useMemo(
    () => ({ reference, streamedReply, expandedKeys, startFollowing, stopFollowing, onTypeAnswer }),
    [reference, streamedReply, expandedKeys, startFollowing, stopFollowing, onTypeAnswer],
  );

  // The list must not open on the activity line alone, before the messages above it have loaded.
  const isLoading = transcript.status !== 'live' && transcript.events.length === 0;
  const hasUnsentMessage = isLoading && rows.some(row => row.kind === 'outboxMessage');
  if (rows.length === 0 || (isLoading && !hasUnsentMessage)) return placeholder;
  return (
    <TimelineContext value={context}>
      <OpenBlockContext value={openBlock}>
        <TimelineList
          // The list reads its initial index once, and the focused event can arrive after the cache.
          key={focusIndex >= 0 ? 'focus' : 'end'}
          listRef={listRef}
          rows={rows}
          transcript={transcript}
          focusSeq={focusSeq}
          focusIndex={focusIndex}
          topInset={topInset}
          controls={controls}
        />
      </OpenBlockContext>
      {(isFarFromEnd || transcript.hasNewerEvents) && (
        <JumpToEndButton
          needsInput={chat.state === 'needs_input'}
          onPress={() => setJumpCount(jumpCount + 1)}
        />
      )}
    </TimelineContext>
  );
}
