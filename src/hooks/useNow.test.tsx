import { act, renderHook } from '@testing-library/react-native';
import { useNow } from './useNow';

afterEach(() => jest.useRealTimers());

test('follows the clock at the given interval', async () => {
  jest.useFakeTimers({ now: 0 });
  const { result } = await renderHook(() => useNow(20_000));

  await act(() => jest.advanceTimersByTime(50_000));

  expect(result.current).toBe(40_000);
});
