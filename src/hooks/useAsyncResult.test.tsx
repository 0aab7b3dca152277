import { act, renderHook, waitFor } from '@testing-library/react-native';
import { UserFacingError } from '../connection/describeError';
import { type AsyncResultOptions, useAsyncResult } from './useAsyncResult';

type Props = AsyncResultOptions & { query: string | undefined };

function renderResult(loadValue: (query?: string) => Promise<string>, initialProps: Props) {
  return renderHook(
    ({ query, ...options }: Props) => useAsyncResult(query, () => loadValue(query), options),
    { initialProps },
  );
}

afterEach(() => jest.useRealTimers());

test('loads nothing without a request key', async () => {
  const loadValue = jest.fn();

  const { result } = await renderResult(loadValue, { query: undefined });

  expect(loadValue).not.toHaveBeenCalled();
  expect(result.current.isLoading).toBe(false);
});

test('ignores a slow result for an earlier request', async () => {
  let resolveSlowValue = (_value: string) => {};
  const slowValue = new Promise<string>(resolve => (resolveSlowValue = resolve));
  const loadValue = jest.fn().mockReturnValueOnce(slowValue).mockResolvedValue('new');
  const { result, rerender } = await renderResult(loadValue, { query: 'old' });
  await rerender({ query: 'new' });

  await act(async () => resolveSlowValue('old'));

  expect(result.current.data).toBe('new');
});

test('shows a failure until a retry succeeds', async () => {
  const error = new UserFacingError('No luck.');
  const loadValue = jest.fn().mockRejectedValueOnce(error).mockResolvedValue('value');
  const { result } = await renderResult(loadValue, { query: 'query' });
  await waitFor(() => expect(result.current.errorMessage).toBe('No luck.'));

  await act(async () => result.current.retry());

  expect(result.current).toMatchObject({ data: 'value', errorMessage: undefined });
});

test('keeps its data while it refreshes', async () => {
  const loadValue = jest
    .fn()
    .mockResolvedValueOnce('first')
    .mockReturnValue(new Promise(() => {}));
  const { result, rerender } = await renderResult(loadValue, { query: 'query', refreshKey: 1 });

  await rerender({ query: 'query', refreshKey: 2 });

  expect(result.current).toMatchObject({ data: 'first', isLoading: true });
});

test('loads only the last of several quick changes', async () => {
  jest.useFakeTimers();
  const loadValue = jest.fn().mockResolvedValue('value');
  const { rerender } = await renderResult(loadValue, { query: 'l', debounceMs: 200 });

  await rerender({ query: 'login', debounceMs: 200 });
  await act(() => jest.advanceTimersByTimeAsync(200));

  expect(loadValue.mock.calls).toEqual([['login']]);
});
