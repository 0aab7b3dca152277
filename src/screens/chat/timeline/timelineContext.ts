import { createContext, useContext, useState } from 'react';
import type { ChatReference } from '../../../chat/chat';
import type { MarkdownBlock } from '../../../chat/markdownBlocks';

/** What every row can use. The value stays the same while a chat is open. */
export interface TimelineContextValue {
  reference: ChatReference;
  streamedReply: { readonly text: string };
  /** Kept outside the rows, because the list recycles them. */
  expandedKeys: Set<string>;
  /** Scrolls to the end, and keeps it in view as the agent continues. */
  startFollowing(): void;
  /** Keeps the list still while content that the user opened grows. */
  stopFollowing(): void;
  /** Asks the composer for a typed answer to, or a note on, a request. */
  onTypeAnswer(requestSeq: number): void;
}

export const TimelineContext = createContext<TimelineContextValue | undefined>(undefined);

/** The only value that changes with each streamed delta. */
export const OpenBlockContext = createContext<MarkdownBlock | undefined>(undefined);

export function useTimelineContext(): TimelineContextValue {
  const value = useContext(TimelineContext);
  if (!value) throw new Error('useTimelineContext must be called inside Timeline');
  return value;
}

/** `key` must not change while the calling component is mounted. */
export function useExpansion(key: string): [isExpanded: boolean, toggleExpansion: () => void] {
  const { expandedKeys, stopFollowing } = useTimelineContext();
  const [isExpanded, setIsExpanded] = useState(expandedKeys.has(key));

  function toggleExpansion() {
    if (isExpanded) {
      expandedKeys.delete(key);
    } else {
      expandedKeys.add(key);
      stopFollowing();
    }
    setIsExpanded(!isExpanded);
  }
  return [isExpanded, toggleExpansion];
}
