import { formatRelativeTime, formatSpokenTime } from './relativeTime';

const NOW = new Date(2030, 5, 20, 12, 0).getTime();

test.each([
  [new Date(2030, 5, 20, 11, 59, 1), 'now'],
  [new Date(2030, 5, 20, 11, 59), '1m'],
  [new Date(2030, 5, 20, 11, 0), '1h'],
  [new Date(2030, 5, 19, 12, 1), '23h'],
  [new Date(2030, 5, 19, 12, 0), '1d'],
  [new Date(2030, 5, 13, 12, 0), 'Jun 13'],
  [new Date(2029, 11, 31, 12, 0), 'Dec 2029'],
])('formats %s as %s', (time, expectedText) => {
  expect(formatRelativeTime(time.toISOString(), NOW)).toBe(expectedText);
});

test('formats a time from a host whose clock is ahead as now', () => {
  expect(formatRelativeTime(new Date(2030, 5, 20, 12, 5).toISOString(), NOW)).toBe('now');
});

test('spells out the unit for screen readers', () => {
  expect(formatSpokenTime(new Date(2030, 5, 20, 11, 57).toISOString(), NOW)).toBe('3 minutes ago');
});
