import type { IncomingHttpHeaders } from 'node:http2';
import type { PushPayload } from '@porthole/protocol';
import { createListenerSet } from '../../src/platform/listenerSet';

export type ProviderService = 'apns-production' | 'apns-sandbox' | 'fcm';

/** A request that passed a mock's checks of its credentials and its format. */
export interface ProviderPush {
  service: ProviderService;
  token: string;
  /** What the app would read from the push. */
  payload: PushPayload;
  headers: IncomingHttpHeaders;
  body: string;
}

/** What the mock providers have received, and the switches that make them fail. */
export class ProviderState {
  /** Every valid request, accepted or not. */
  readonly attempts: ProviderPush[] = [];
  readonly deliveries: ProviderPush[] = [];
  readonly unregisteredTokens = new Set<string>();
  /** While true, the providers answer with status 503. */
  isUnavailable = false;
  issuedAccessTokenCount = 0;
  private readonly deliveryListeners = createListenerSet<ProviderPush>();
  private responsesReleased = Promise.resolve();

  /** Returns the function that removes `listener`. */
  addDeliveryListener(listener: (push: ProviderPush) => void): () => void {
    return this.deliveryListeners.addListener(listener);
  }

  /** Leaves requests unanswered until the returned function is called. */
  holdResponses(): () => void {
    let releaseResponses: () => void;
    this.responsesReleased = new Promise(resolve => (releaseResponses = resolve));
    return () => releaseResponses();
  }

  async receivePush(push: ProviderPush): Promise<'accepted' | 'unregistered' | 'unavailable'> {
    this.attempts.push(push);
    await this.responsesReleased;
    if (this.isUnavailable) return 'unavailable';
    if (this.unregisteredTokens.has(push.token)) return 'unregistered';
    this.deliveries.push(push);
    this.deliveryListeners.emitValue(push);
    return 'accepted';
  }
}
