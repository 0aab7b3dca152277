import { formatByteCount } from './formatByteCount';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_500, '1.0 MB'],
  [2_400_000, '2.4 MB'],
])('%d bytes read as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
