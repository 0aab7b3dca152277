import { act, renderHook } from '@testing-library/react-native';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useEndFollowing } from './useEndFollowing';

const AT_END = { offset: 2600, contentHeight: 3000, viewportHeight: 400 };

function createScrollEvent({ offset, contentHeight, viewportHeight }: typeof AT_END) {
  return {
    nativeEvent: {
      contentOffset: { y: offset },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: viewportHeight },
    },
  } as NativeSyntheticEvent<NativeScrollEvent>;
}

async function scrollFromEnd(position: typeof AT_END) {
  const { result } = await renderHook(() => useEndFollowing(true));
  await act(() => {
    result.current.controls.handleScroll(createScrollEvent(AT_END));
    result.current.controls.handleScroll(createScrollEvent(position));
  });
  return result.current;
}

test('stops following when the user scrolls up', async () => {
  const { isFarFromEnd } = await scrollFromEnd({ ...AT_END, offset: 2300 });

  expect(isFarFromEnd).toBe(true);
});

test('keeps following when the viewport grows while a tall row arrives', async () => {
  const position = { offset: 2400, contentHeight: 3600, viewportHeight: 600 };

  const { isFarFromEnd } = await scrollFromEnd(position);

  expect(isFarFromEnd).toBe(false);
});
