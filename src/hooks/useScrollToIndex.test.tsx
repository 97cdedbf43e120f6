import { renderHook } from '@testing-library/react-native';
import { useScrollToIndex } from './useScrollToIndex';

test('scrollToIndex keeps approaching a distant row while further rows are measured', () => {
  const { scrollToIndex, listProps } = renderHook(() => useScrollToIndex()).result.current;
  let highestMeasuredFrameIndex = 0;
  let reachedIndex;
  listProps.ref.current = {
    props: { data: Array(1000) },
    scrollToOffset: () => (highestMeasuredFrameIndex += 1),
    scrollToIndex: ({ index }) => {
      if (index <= highestMeasuredFrameIndex) {
        reachedIndex = index;
      } else {
        listProps.onScrollToIndexFailed({
          index,
          averageItemLength: 50,
          highestMeasuredFrameIndex,
        });
      }
    },
  };

  scrollToIndex(500, 0);
  jest.advanceTimersByTime(60_000);

  expect(reachedIndex).toBe(500);
});
