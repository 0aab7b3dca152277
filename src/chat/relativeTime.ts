import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Returns "now", "3m", "2h" or "1d", and a date after a week. A future `time`, from a fast host clock, is "now". */
export function formatRelativeTime(time: string, now: number): string {
  const minuteCount = differenceInMinutes(now, time);
  if (minuteCount < 1) return 'now';
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount}m`;
  if (minuteCount < MINUTES_PER_DAY) return `${Math.floor(minuteCount / MINUTES_PER_HOUR)}h`;
  if (minuteCount < MINUTES_PER_WEEK) return `${Math.floor(minuteCount / MINUTES_PER_DAY)}d`;
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM yyyy');
}

/** The form for screen readers, which read "3m" as three metres. */
export function formatSpokenTime(time: string, now: number): string {
  if (differenceInMinutes(now, time) < 1) return 'now';
  return formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: 'floor' });
}
