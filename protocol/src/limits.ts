import { HostError } from './errors';

const KIBIBYTE = 1024;

export const MAX_REQUEST_LINE_BYTES = 2048 * KIBIBYTE;
export const MAX_MESSAGE_TEXT_BYTES = 256 * KIBIBYTE;
export const MAX_ATTACHMENT_COUNT = 10;
/** Paused messages count too. Every subscription's result holds the whole queue. */
export const MAX_QUEUED_MESSAGE_COUNT = 20;
export const QUEUE_LIMIT_NAME = 'queued message count';
export const MAX_PAGE_EVENT_COUNT = 200;
/** For a chat that has nothing cached, whose screen is empty until this page has arrived. */
export const FIRST_PAGE_EVENT_COUNT = 100;
export const MAX_PAGE_BYTES = 256 * KIBIBYTE;
export const MAX_EVENT_TEXT_BYTES = 256 * KIBIBYTE;
export const MAX_STEP_DETAIL_BYTES = 256 * KIBIBYTE;
export const MAX_TITLE_LENGTH = 200;
export const MAX_QUERY_LENGTH = 256;
export const MAX_CHANGED_FILE_COUNT = 5000;
export const MAX_FILE_DIFF_BYTES = 1024 * KIBIBYTE;
export const MAX_SEARCH_RESULT_COUNT = 50;

/** Throws `limit_exceeded` when `value` is greater than `limit`. */
export function assertWithinLimit(limitName: string, value: number, limit: number): void {
  if (value > limit) {
    throw new HostError(
      'limit_exceeded',
      `${limitName} must be at most ${limit}, received ${value}`,
      { limitName, limit },
    );
  }
}
