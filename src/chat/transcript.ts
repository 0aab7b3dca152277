import type { MethodResult, PickerEvent, RequestEvent, SessionEvent } from '@porthole/protocol';

export type QueuedMessage = MethodResult<'subscribeSession'>['queuedMessages'][number];

/** What the chat screen shows of an open chat. The streaming reply is kept apart from it. */
export interface Transcript {
  /** `loading` until the cache has been read, `live` while subscribed. Only `live` can answer requests. */
  status: 'loading' | 'cached' | 'live';
  /** Ascending and without gaps. An event keeps its identity while it is in the list. */
  events: SessionEvent[];
  hasOlderEvents: boolean;
  /** True while `events` surrounds a search hit and does not reach the end of the chat. */
  hasNewerEvents: boolean;
  isLoadingPage: boolean;
  /** Why the subscription or the last page failed. */
  errorMessage: string | undefined;
  /** Includes requests older than `events`. */
  pendingRequests: RequestEvent[];
  /** Includes messages older than `events`. */
  queuedMessages: QueuedMessage[];
  /** The pending picker for a command that this device has just sent. */
  activePicker: PickerEvent | undefined;
}

export const EMPTY_TRANSCRIPT: Transcript = {
  status: 'loading',
  events: [],
  hasOlderEvents: false,
  hasNewerEvents: false,
  isLoadingPage: false,
  errorMessage: undefined,
  pendingRequests: [],
  queuedMessages: [],
  activePicker: undefined,
};
