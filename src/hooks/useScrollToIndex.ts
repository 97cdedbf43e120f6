import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

const RETRY_DELAY_MS = 50;
// Counts only the attempts since a further row was measured, so a slow phone still reaches the row.
const MAX_ATTEMPT_COUNT = 200;

interface IndexScroller<Item> {
  /** viewPosition 0 puts the row at the top of the list, and 1 at the bottom. */
  scrollToIndex: (index: number, viewPosition: number) => void;
  listProps: Pick<FlatListProps<Item>, 'onScrollToIndexFailed' | 'onTouchStart'> & {
    ref: RefObject<FlatList<Item> | null>;
  };
}

/** Scrolls a list whose rows vary in height. An unmeasured row is approached in repeated steps. */
export function useScrollToIndex<Item>(): IndexScroller<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const requestRef = useRef({ index: 0, viewPosition: 0, attemptCount: 0 });
  const highestMeasuredIndexRef = useRef(0);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const cancelScroll = useCallback(() => clearTimeout(timerRef.current), []);
  useEffect(() => cancelScroll, [cancelScroll]);

  // The first attempt is delayed too, so that a row added in the same render has been measured.
  const scheduleAttempt = useCallback(() => {
    cancelScroll();
    timerRef.current = setTimeout(() => {
      const { index, viewPosition } = requestRef.current;
      const rowCount = listRef.current?.props.data?.length ?? 0;
      requestRef.current.attemptCount += 1;
      if (index < rowCount) listRef.current?.scrollToIndex({ index, viewPosition });
    }, RETRY_DELAY_MS);
  }, [cancelScroll]);

  const scrollToIndex = useCallback(
    (index: number, viewPosition: number) => {
      requestRef.current = { index, viewPosition, attemptCount: 0 };
      scheduleAttempt();
    },
    [scheduleAttempt],
  );

  return {
    scrollToIndex,
    listProps: {
      ref: listRef,
      onTouchStart: cancelScroll,
      onScrollToIndexFailed: ({ index, averageItemLength, highestMeasuredFrameIndex }) => {
        if (highestMeasuredFrameIndex > highestMeasuredIndexRef.current) {
          requestRef.current.attemptCount = 0;
        }
        highestMeasuredIndexRef.current = highestMeasuredFrameIndex;
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        if (requestRef.current.attemptCount < MAX_ATTEMPT_COUNT) scheduleAttempt();
      },
    },
  };
}
