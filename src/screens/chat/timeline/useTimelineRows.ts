import { useMemo, useState } from 'react';
import type { Chat, ChatReference } from '../../../chat/chat';
import { getLastSeq } from '../../../chat/eventLog';
import { StreamSplitter } from '../../../chat/markdownBlocks';
import {
  addReplyActions,
  foldTimeline,
  getBlockKey,
  getMessageKey,
  type TimelineRow,
} from '../../../chat/timelineRows';
import type { Transcript } from '../../../chat/transcript';
import { useOutboxMessages } from '../../../hooks/useComposer';
import { usePartialText } from '../../../hooks/useTranscript';

/** Returns the list's rows. A delta that only extends the last block returns the same array. */
export function useTimelineRows(reference: ChatReference, { state }: Chat, transcript: Transcript) {
  const { events, pendingRequests, queuedMessages, hasNewerEvents } = transcript;
  const outboxMessages = useOutboxMessages(reference);
  const [splitter] = useState(() => new StreamSplitter());
  splitter.setText(usePartialText(reference));
  const { closedBlocks, openBlock } = splitter;
  const isStreaming = openBlock !== undefined;
  const replySeq = getLastSeq(events) + 1;

  const folded = useMemo(() => {
    const rows = foldTimeline({ events, pendingRequests, queuedMessages, hasNewerEvents });
    const isTurnRunning = state === 'working' || rows.requestRows.length > 0;
    return { ...rows, historyRows: addReplyActions(rows.historyRows, isTurnRunning) };
  }, [events, pendingRequests, queuedMessages, hasNewerEvents, state]);

  const rows = useMemo(() => {
    const { historyRows, requestRows, queuedRows } = folded;
    if (hasNewerEvents) return historyRows;

    // Streamed blocks take the keys that they will have as an event, so their rows stay mounted.
    const liveRows = closedBlocks.map((block, index): TimelineRow => {
      return { kind: 'streamedBlock', key: getBlockKey(replySeq, index), block };
    });
    if (isStreaming) {
      liveRows.push({ kind: 'openBlock', key: getBlockKey(replySeq, closedBlocks.length) });
    }
    if (state === 'working') liveRows.push({ kind: 'activity', key: 'activity' });

    const hostRows = [...historyRows, ...liveRows, ...requestRows, ...queuedRows];
    // The host's event for a message can arrive before its acknowledgement.
    const outboxRows = outboxMessages
      .map((message): TimelineRow => {
        return { kind: 'outboxMessage', key: getMessageKey(message.messageId), message };
      })
      .filter(({ key }) => !hostRows.some(row => row.key === key));
    if (hostRows.length + outboxRows.length === 0) return [];
    return hostRows.concat(outboxRows, { kind: 'end', key: 'end' });
  }, [folded, hasNewerEvents, closedBlocks, isStreaming, replySeq, state, outboxMessages]);

  return { rows, openBlock, streamedReply: splitter };
}
