import { setTimeout as sleep } from 'node:timers/promises';
import {
  hasErrorCode,
  type HostClient,
  MAX_PAGE_EVENT_COUNT,
  MAX_QUEUED_MESSAGE_COUNT,
} from '@porthole/protocol';
import { expect, vi } from 'vitest';
import { createSession, findSession, listAllEvents } from '../../dev/host/testFixtures';
import { type SandboxHost, startSandboxHost } from '../../dev/sandbox/sandboxHost';
import { type ChatRecord, expectCompleteLog } from './chatInvariants';
import type { ActionName, FaultName, Round, SimulationSize } from './faultPlan';
import { SimulatedDevice, WAIT_OPTIONS } from './simulatedDevice';

/** Long enough that a fault can strike in the middle of a streamed reply. */
const AGENT_DELAY_FACTOR = 0.2;

/** Well under the host's limit, because a device sees the queue with a delay. */
const MAX_UNDELIVERED_MESSAGE_COUNT = MAX_QUEUED_MESSAGE_COUNT / 2;

function getItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`items is empty, so index ${index} has no item`);
  return item;
}

/** Resumes the queue and approves each request until the chat has no work left. */
async function finishWork(client: HostClient, sessionId: string): Promise<void> {
  await vi.waitUntil(async () => {
    await client.resumeQueue({ sessionId });
    const { pendingRequests } = await client.subscribeSession({ sessionId, afterSeq: 0 });
    for (const { seq } of pendingRequests) {
      await client.answerRequest({ sessionId, requestSeq: seq, selectedChoiceNumbers: [1] });
    }
    const session = await findSession(client, sessionId);
    return session?.state === 'idle' || session?.state === 'finished';
  }, WAIT_OPTIONS);
}

class FaultSimulation {
  /** The number of faults, answers and events, by name. */
  readonly counts: Record<string, number> = {};
  readonly devices: SimulatedDevice[] = [];
  private readonly chats: ChatRecord[] = [];
  private readonly answerAttempts: Promise<void>[] = [];
  private readonly answerErrors: unknown[] = [];

  constructor(private readonly sandbox: SandboxHost) {}

  async setUp({ sessionCount, deviceCount }: SimulationSize): Promise<void> {
    const { client, close } = await this.sandbox.sessionManager.connect();
    while (this.chats.length < sessionCount) {
      const sessionId = await createSession(client);
      this.chats.push({ sessionId, sentMessages: [], acknowledgedAnswers: [] });
    }
    await close();
    while (this.devices.length < deviceCount) {
      const device = new SimulatedDevice();
      this.devices.push(device);
      await device.addHost(this.sandbox);
      device.openChat(getItem(this.chats, 0).sessionId);
    }
  }

  async playRound(round: Round): Promise<void> {
    const device = getItem(this.devices, round.deviceIndex);
    device.openChat(getItem(this.chats, round.sessionIndex).sessionId);
    await device.waitUntilLive();
    for (const action of round.actions) await this.runAction(action, round);
    await sleep(round.faultDelayMs);
    await this.injectFault(round.fault, device);
    for (const action of round.laterActions) await this.runAction(action, round);
  }

  async expectNothingLost(): Promise<void> {
    for (const device of this.devices) {
      await device.waitUntilLive();
      await expect.poll(() => device.stores.outbox.getState(), WAIT_OPTIONS).toEqual({});
    }
    await Promise.all(this.answerAttempts);
    expect(this.answerErrors).toEqual([]);

    const { client } = await this.sandbox.sessionManager.connect();
    for (const chat of this.chats) await this.expectChatComplete(client, chat);
    const { sessions } = await client.listSessions({});
    for (const device of this.devices) {
      await expect
        .poll(() => new Set(device.listSessions()), WAIT_OPTIONS)
        .toEqual(new Set(sessions));
      expect(device.backgroundErrors).toEqual([]);
    }
  }

  private async expectChatComplete(client: HostClient, chat: ChatRecord): Promise<void> {
    await finishWork(client, chat.sessionId);
    const hostEvents = await listAllEvents(client, chat.sessionId);
    expectCompleteLog(hostEvents, chat);
    hostEvents.forEach(event =>
      this.incrementCount(`event: ${'status' in event ? event.status : event.kind}`),
    );

    for (const device of this.devices) {
      device.openChat(chat.sessionId);
      await device.loadWholeChat();
      await expect.poll(() => device.transcript.events, WAIT_OPTIONS).toEqual(hostEvents);
      expect(device.transcript).toMatchObject({ pendingRequests: [], queuedMessages: [] });
      // A daemon that sent an event before storing it would have given that seq to another one.
      const shownEvents = [...(device.shownEvents.get(chat.sessionId) ?? [])];
      expect(shownEvents).toEqual(shownEvents.map(({ seq }) => hostEvents[seq - 1]));
    }
  }

  private async runAction(name: ActionName, { deviceIndex, sessionIndex }: Round): Promise<void> {
    const device = getItem(this.devices, deviceIndex);
    const chat = getItem(this.chats, sessionIndex);
    const marker = `message ${chat.sentMessages.length} has several deltas 한🎯`;
    const sendText = async (text: string, marker?: string) => {
      if (this.countUndeliveredMessages(device) >= MAX_UNDELIVERED_MESSAGE_COUNT) {
        return this.incrementCount('send: skipped');
      }
      chat.sentMessages.push({ deviceIndex, marker, messageId: await device.sendText(text) });
    };

    switch (name) {
      case 'sendEcho':
        return sendText(`test:echo ${marker}`, marker);
      case 'sendApproval':
        return sendText(`test:approve ${marker}`, marker);
      case 'sendLongTurn':
        return sendText(`test:replies ${MAX_PAGE_EVENT_COUNT + 1}`);
      case 'answer':
        return this.startAnswer(device, chat, 1);
      case 'answerOnTwoDevices': {
        const otherDevice = getItem(this.devices, deviceIndex + 1);
        otherDevice.openChat(chat.sessionId);
        await otherDevice.waitUntilLive();
        this.startAnswer(device, chat, 1);
        return this.startAnswer(otherDevice, chat, 2);
      }
      case 'waitUntilLive':
        return device.waitUntilLive();
    }
  }

  /** Counts the queue of the chat that `device` shows, and every outbox. */
  private countUndeliveredMessages(device: SimulatedDevice): number {
    const unsentIds = this.devices.flatMap(({ stores }) => Object.keys(stores.outbox.getState()));
    return device.transcript.queuedMessages.length + unsentIds.length;
  }

  /** Taps the card on screen, if there is one, and does not wait for the result. */
  private startAnswer(device: SimulatedDevice, chat: ChatRecord, choiceNumber: number): void {
    const requestSeq = device.transcript.pendingRequests[0]?.seq;
    if (requestSeq === undefined) return;
    const attempt = device.answerRequest(requestSeq, choiceNumber).then(
      () => {
        this.incrementCount('answer: acknowledged');
        chat.acknowledgedAnswers.push({ requestSeq, choiceNumber });
      },
      (error: unknown) => {
        if (hasErrorCode(error, 'request_not_pending')) this.incrementCount('answer: refused');
        else if (hasErrorCode(error, 'connection_closed'))
          this.incrementCount('answer: connection lost');
        else this.answerErrors.push(error);
      },
    );
    this.answerAttempts.push(attempt);
  }

  private async injectFault(name: FaultName, device: SimulatedDevice): Promise<void> {
    this.incrementCount(`fault: ${name}`);
    await (name === 'killDaemon' ? this.sandbox.sessionManager.killDaemon() : device[name]());
  }

  private incrementCount(name: string): void {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }
}

/** Plays `plan` against a new daemon and checks the outcome. Resolves to the counts. */
export async function runFaultSimulation(
  size: SimulationSize,
  plan: Round[],
): Promise<Record<string, number>> {
  const sandbox = await startSandboxHost({ delayFactor: AGENT_DELAY_FACTOR });
  const simulation = new FaultSimulation(sandbox);
  try {
    await simulation.setUp(size);
    for (const round of plan) await simulation.playRound(round);
    await simulation.expectNothingLost();
    return simulation.counts;
  } finally {
    await Promise.all(simulation.devices.map(device => device.stop()));
    await sandbox.stop();
  }
}
