import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { TimelineRow } from '../../../chat/timelineRows';

/** Scrolling down to within this distance of the end resumes following. */
const END_DISTANCE = 24;
const JUMP_BUTTON_DISTANCE = 160;

interface ScrollPosition {
  offset: number;
  contentHeight: number;
  viewportHeight: number;
}

/** The offset also falls, without the user, when the content shrinks or the viewport grows. */
function isUserScrollUp(previous: ScrollPosition, current: ScrollPosition): boolean {
  const contentShrinkage = Math.max(0, previous.contentHeight - current.contentHeight);
  const viewportGrowth = Math.max(0, current.viewportHeight - previous.viewportHeight);
  return previous.offset - current.offset > contentShrinkage + viewportGrowth;
}

/**
 * Keeps the end of the list in view until the user scrolls up. FlashList's own autoscroll reacts to
 * changes of `data`, and a streaming row grows without one.
 */
export function useEndFollowing(isInitiallyFollowing: boolean) {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const isFollowingRef = useRef(isInitiallyFollowing);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  const controls = useMemo(() => {
    let contentHeight = 0;
    let viewportHeight = 0;
    let lastScroll = { offset: 0, contentHeight: 0, viewportHeight: 0 };

    function updatePosition() {
      const endOffset = Math.max(0, contentHeight - viewportHeight);
      lastScroll.offset = Math.min(lastScroll.offset, endOffset);
      if (viewportHeight === 0) return;
      const isFollowing = isFollowingRef.current;
      if (isFollowing) listRef.current?.scrollToOffset({ offset: endOffset, animated: false });
      setIsFarFromEnd(!isFollowing && endOffset - lastScroll.offset > JUMP_BUTTON_DISTANCE);
    }

    return {
      handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        const scroll = {
          offset: nativeEvent.contentOffset.y,
          contentHeight: nativeEvent.contentSize.height,
          viewportHeight: nativeEvent.layoutMeasurement.height,
        };
        const endDistance = scroll.contentHeight - scroll.viewportHeight - scroll.offset;
        const isScrollingUp = isUserScrollUp(lastScroll, scroll) && endDistance > 1;
        lastScroll = scroll;

        if (isScrollingUp) isFollowingRef.current = false;
        else if (endDistance <= END_DISTANCE) isFollowingRef.current = true;
        setIsFarFromEnd(!isFollowingRef.current && endDistance > JUMP_BUTTON_DISTANCE);
      },
      handleContentSizeChange(_width: number, height: number) {
        contentHeight = height;
        updatePosition();
      },
      handleLayout({ nativeEvent }: LayoutChangeEvent) {
        viewportHeight = nativeEvent.layout.height;
        updatePosition();
      },
      stopFollowing() {
        isFollowingRef.current = false;
      },
      startFollowing() {
        isFollowingRef.current = true;
        setIsFarFromEnd(false);
        updatePosition();
      },
    };
  }, []);

  return { listRef, isFarFromEnd, controls };
}
