import type { PushPayload } from '@porthole/protocol';
import pRetry from 'p-retry';
import type { DaemonLog } from '../server/daemonLog';
import type { RegistrationStore } from './registrationStore';
import { postPush } from './relayClient';

/** Retries after 1, 4, 16 and 64 s, which outlasts the relay's one-minute rate limit window. */
const RETRY_OPTIONS = { retries: 4, minTimeout: 1000, factor: 4 };

/** Each device gets it with its own `hostId`. */
export type ChatPush = Omit<PushPayload, 'hostId'>;

class RetryablePushError extends Error {}

/** Delivers pushes to the registered devices, with bounded retries and in order for each chat. */
export class PushSender {
  /** The last unfinished delivery of each pair of device and chat. */
  private readonly deliveries = new Map<string, Promise<void>>();

  constructor(
    private readonly registrations: RegistrationStore,
    private readonly log: DaemonLog,
  ) {}

  /** Aborting `signal` prevents further attempts; one in flight runs to its end. */
  async sendPush(push: ChatPush, signal: AbortSignal): Promise<void> {
    const deviceIds = this.registrations.listRegistrations().map(({ deviceId }) => deviceId);
    await Promise.all(deviceIds.map(deviceId => this.enqueueDelivery(deviceId, push, signal)));
  }

  /** Waits for the previous push's attempt in flight, which could otherwise arrive last and replace this one. */
  private async enqueueDelivery(
    deviceId: string,
    push: ChatPush,
    signal: AbortSignal,
  ): Promise<void> {
    const key = `${push.chatId}/${deviceId}`;
    const previousDelivery = this.deliveries.get(key) ?? Promise.resolve();
    const delivery = previousDelivery.then(() => this.deliverWithRetries(deviceId, push, signal));
    this.deliveries.set(key, delivery);
    await delivery;
    if (this.deliveries.get(key) === delivery) this.deliveries.delete(key);
  }

  private async deliverWithRetries(
    deviceId: string,
    push: ChatPush,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      await pRetry(() => this.attemptDelivery(deviceId, push), { ...RETRY_OPTIONS, signal });
    } catch (error) {
      if (error instanceof RetryablePushError)
        this.log.logMessage(`gave up a push to device ${deviceId}`);
      else if (error !== signal.reason) this.log.reportError(error);
    }
  }

  /** Reads the registration anew, so that a retry follows a rotated token, a mute or a removal. */
  private async attemptDelivery(deviceId: string, push: ChatPush): Promise<void> {
    const registration = this.registrations
      .listRegistrations()
      .find(candidate => candidate.deviceId === deviceId);
    if (!registration || registration.mutedSessionIds.includes(push.chatId)) return;

    const result = await postPush(registration, { hostId: registration.hostId, ...push });
    if (result.outcome === 'accepted') return;
    if (result.outcome === 'unregistered') this.registrations.removeToken(registration.token);
    this.log.logMessage(
      `a push to device ${deviceId} failed (${result.outcome}): ${result.reason}`,
    );
    // After `unregistered`, the next attempt finds either a newer token or no registration.
    if (result.outcome !== 'rejected') throw new RetryablePushError(result.reason);
  }
}
