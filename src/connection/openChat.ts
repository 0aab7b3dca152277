import type { HostClient, PickerEvent, SessionEvent } from '@porthole/protocol';
import {
  canMergeEvents,
  type EventLog,
  getFirstSeq,
  getLastSeq,
  mergeEvents,
} from '../chat/eventLog';
import type { Transcript } from '../chat/transcript';
import { subscribeToChat } from './chatSubscription';
import { isConnectionLoss } from './connectionState';
import { describeError } from './describeError';

/** How many events are loaded on each side of a search hit. */
const SEARCH_CONTEXT_EVENT_COUNT = 50;

interface OpenChatOptions {
  sessionId: string;
  getClient(): HostClient | undefined;
  onTranscriptChange(transcript: Transcript): void;
  onPartialTextChange(text: string): void;
  /** The host sent events at the end of the chat, or older ones that join it. */
  onEventsReceived(events: SessionEvent[]): void;
}

/** The state of one chat while a screen shows it. */
export class OpenChat {
  log: EventLog = { events: [], pendingRequests: [], queuedMessages: [] };
  private readonly options: OpenChatOptions;
  /** The events around a search hit, shown in place of `log.events` until the two ranges meet. */
  private searchWindow: SessionEvent[] | undefined;
  private targetSeq: number | undefined;
  private status: Transcript['status'] = 'loading';
  private errorMessage: string | undefined;
  private pendingPageCount = 0;
  /** A picker opens only for the last message that this device sent. */
  private sentMessageId: string | undefined;
  private stopSubscription: (() => void) | undefined;

  constructor(options: OpenChatOptions) {
    this.options = options;
  }

  start(cachedEvents: SessionEvent[]): void {
    this.log = { ...this.log, events: cachedEvents };
    this.status = 'cached';
    this.publishTranscript();
    this.subscribe();
  }

  /** Waits for `start`, since the cached events decide which ones the host must send. */
  subscribe(): void {
    const client = this.options.getClient();
    if (!client || this.status === 'loading') return;
    this.stopSubscription?.();
    this.stopSubscription = subscribeToChat({
      client,
      sessionId: this.options.sessionId,
      getLog: () => this.log,
      onLogChange: (log, newEvents) => this.receiveLog(log, newEvents),
      onPartialTextChange: this.options.onPartialTextChange,
      onGap: () => this.subscribe(),
      onError: error => {
        this.status = 'cached';
        this.showError(error);
      },
    });
  }

  unsubscribe(): void {
    this.stopSubscription?.();
    if (this.status === 'live') this.status = 'cached';
    this.publishTranscript();
  }

  /** Repeats the subscription, and the jump to a search hit if that has not succeeded. */
  reload(): void {
    this.errorMessage = undefined;
    this.unsubscribe();
    this.subscribe();
  }

  setSentMessageId(messageId: string | undefined): void {
    this.sentMessageId = messageId;
    this.publishTranscript();
  }

  showEvent(seq: number): void {
    this.targetSeq = seq;
    if (this.status === 'live') void this.loadSearchWindow();
  }

  showLatestEvents(): void {
    this.targetSeq = undefined;
    this.searchWindow = undefined;
    this.publishTranscript();
  }

  async loadOlderEvents(): Promise<void> {
    const beforeSeq = getFirstSeq(this.getVisibleEvents());
    if (beforeSeq > 1) await this.loadAdjacentPage({ beforeSeq });
  }

  async loadNewerEvents(): Promise<void> {
    if (this.searchWindow) await this.loadAdjacentPage({ afterSeq: getLastSeq(this.searchWindow) });
  }

  private getVisibleEvents(): SessionEvent[] {
    return this.searchWindow ?? this.log.events;
  }

  private receiveLog(log: EventLog, newEvents: SessionEvent[]): void {
    this.log = log;
    if (this.status !== 'live') {
      this.status = 'live';
      this.errorMessage = undefined;
      void this.loadSearchWindow();
    }
    this.publishTranscript();
    this.options.onEventsReceived(newEvents);
  }

  private setVisibleEvents(events: SessionEvent[]): void {
    if (canMergeEvents(this.log.events, events)) {
      this.log = { ...this.log, events: mergeEvents(this.log.events, events) };
      this.searchWindow = undefined;
      this.options.onEventsReceived(events);
    } else {
      this.searchWindow = events;
    }
  }

  private async loadAdjacentPage(range: { beforeSeq?: number; afterSeq?: number }): Promise<void> {
    if (this.pendingPageCount > 0) return;
    await this.runPageRequest(async client => {
      const { events } = await client.listEvents({ sessionId: this.options.sessionId, ...range });
      // The visible range can have been replaced while the page was on its way.
      const visibleEvents = this.getVisibleEvents();
      if (canMergeEvents(visibleEvents, events)) {
        this.setVisibleEvents(mergeEvents(visibleEvents, events));
      }
    });
  }

  private async loadSearchWindow(): Promise<void> {
    const { targetSeq } = this;
    if (targetSeq === undefined) return;
    if (targetSeq >= getFirstSeq(this.log.events)) return this.showLatestEvents();

    await this.runPageRequest(async client => {
      const params = { sessionId: this.options.sessionId, limit: SEARCH_CONTEXT_EVENT_COUNT };
      const [olderPage, newerPage] = await Promise.all([
        client.listEvents({ ...params, beforeSeq: targetSeq }),
        client.listEvents({ ...params, afterSeq: targetSeq - 1 }),
      ]);
      if (this.targetSeq !== targetSeq) return;
      this.targetSeq = undefined;
      this.setVisibleEvents([...olderPage.events, ...newerPage.events]);
    });
  }

  private async runPageRequest(request: (client: HostClient) => Promise<void>): Promise<void> {
    const client = this.options.getClient();
    if (!client) return;
    this.pendingPageCount += 1;
    this.errorMessage = undefined;
    this.publishTranscript();
    await request(client).catch((error: unknown) => this.showError(error));
    this.pendingPageCount -= 1;
    this.publishTranscript();
  }

  /** A lost connection has its own banner. */
  private showError(error: unknown): void {
    this.errorMessage = isConnectionLoss(error) ? undefined : describeError(error);
    this.publishTranscript();
  }

  private publishTranscript(): void {
    const events = this.getVisibleEvents();
    const { pendingRequests, queuedMessages } = this.log;
    this.options.onTranscriptChange({
      status: this.status,
      events,
      hasOlderEvents: getFirstSeq(events) > 1,
      hasNewerEvents: this.searchWindow !== undefined,
      isLoadingPage: this.pendingPageCount > 0,
      errorMessage: this.errorMessage,
      pendingRequests,
      queuedMessages,
      activePicker: pendingRequests.find(
        (request): request is PickerEvent =>
          request.kind === 'picker' && request.messageId === this.sentMessageId,
      ),
    });
  }
}
