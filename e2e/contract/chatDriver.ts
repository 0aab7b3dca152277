import { randomUUID } from 'node:crypto';
import {
  type HostClient,
  isRequestEvent,
  type MethodParams,
  type RequestEvent,
  type Session,
  type SessionEvent,
  type ToolRunEvent,
} from '@porthole/protocol';
import { vi } from 'vitest';
import type { ModelReply, ScriptedModel } from './modelScript';

export const WAIT_OPTIONS = { timeout: 90_000, interval: 50 };

type Answer = Partial<Omit<MethodParams<'answerRequest'>, 'sessionId' | 'requestSeq'>>;

/** Uses one chat as the app does, through a `HostClient`. */
export class ChatDriver {
  constructor(
    /** `client` is read on each use, because it is replaced when the daemon restarts. */
    private readonly host: { readonly client: HostClient; model: ScriptedModel },
    readonly sessionId: string,
    /** The directory for the test's files. */
    readonly directory: string,
  ) {}

  async getSession(): Promise<Session> {
    const { sessions } = await this.host.client.listSessions({});
    const session = sessions.find(({ id }) => id === this.sessionId);
    if (!session) throw new Error(`session ${this.sessionId} is not listed`);
    return session;
  }

  subscribe() {
    return this.host.client.subscribeSession({ sessionId: this.sessionId, afterSeq: 0 });
  }

  async listEvents(): Promise<SessionEvent[]> {
    return (await this.host.client.listEvents({ sessionId: this.sessionId, afterSeq: 0 })).events;
  }

  async listTexts(role: SessionEvent['role']): Promise<string[]> {
    const events = await this.listEvents();
    return events.flatMap(event =>
      event.kind === 'text' && event.role === role ? [event.text] : [],
    );
  }

  async getErrorText(): Promise<string> {
    const events = await this.listEvents();
    return events
      .flatMap(event => (event.kind === 'text' && event.severity === 'error' ? [event.text] : []))
      .join('\n');
  }

  /** Returns the latest state of the last step of `type`, with its output or diff. */
  async getLastStep(type: ToolRunEvent['type']) {
    const events = await this.listEvents();
    const step = events
      .filter(event => event.kind === 'tool_run')
      .findLast(event => event.type === type);
    if (!step) throw new Error(`no step of type ${type} is among ${JSON.stringify(events)}`);
    return {
      ...step,
      ...(await this.host.client.getStepDetail({ sessionId: this.sessionId, stepId: step.stepId })),
    };
  }

  async getMessageStatus(messageId: string) {
    const events = await this.listEvents();
    return events
      .filter(event => event.kind === 'message_status')
      .findLast(event => event.messageId === messageId);
  }

  /** Resolves to the `messageId`. */
  async sendMessage(text: string, attachments?: string[]): Promise<string> {
    const messageId = randomUUID();
    await this.host.client.sendMessage({ sessionId: this.sessionId, messageId, text, attachments });
    return messageId;
  }

  /** Sends `prompt`, to which the model will give `replies`. Resolves to the `messageId`. */
  startTurn(prompt: string, replies: ModelReply[] = [], attachments?: string[]): Promise<string> {
    this.host.model.scriptTurn(prompt, replies);
    return this.sendMessage(prompt, attachments);
  }

  async runTurn(
    prompt: string,
    replies: ModelReply[] = [],
    attachments?: string[],
  ): Promise<Session> {
    await this.startTurn(prompt, replies, attachments);
    return this.waitForTurnEnd();
  }

  /** Starts a turn that stays in the middle of its reply until `releaseStreams`. */
  async startPausedTurn(prompt: string, text: string): Promise<void> {
    await this.startTurn(prompt, [{ type: 'pausedText', text }]);
    await this.waitUntil('the reply has started', async () => (await this.subscribe()).partialText);
  }

  waitForTurnEnd(): Promise<Session> {
    return this.waitUntil('the turn has ended', async () => {
      const session = await this.getSession();
      return (session.state === 'finished' || session.state === 'idle') && session;
    });
  }

  /** Resolves to the oldest pending request. */
  waitForRequest(): Promise<RequestEvent> {
    return this.waitUntil(
      'a request is pending',
      async () => (await this.subscribe()).pendingRequests[0],
    );
  }

  async listRequests(): Promise<RequestEvent[]> {
    return (await this.listEvents()).filter(isRequestEvent);
  }

  async findAnswer(request: RequestEvent) {
    const events = await this.listEvents();
    return events
      .filter(event => event.kind === 'answer')
      .find(event => event.requestSeq === request.seq);
  }

  async answerRequest(request: RequestEvent, answer: Answer): Promise<void> {
    const params = {
      sessionId: this.sessionId,
      requestSeq: request.seq,
      selectedChoiceNumbers: [],
      ...answer,
    };
    await this.host.client.answerRequest(params);
  }

  /** Takes the first choice, which approves once. */
  approveRequest(request: RequestEvent): Promise<void> {
    return this.answerRequest(request, { selectedChoiceNumbers: [1] });
  }

  refuseRequest(request: RequestEvent, note?: string): Promise<void> {
    const refusals = request.choices.filter(choice => choice.isRefusal);
    return this.answerRequest(request, {
      selectedChoiceNumbers: refusals.slice(0, 1).map(({ n }) => n),
      text: note,
    });
  }

  /** Sends `command`, such as `/model`, and picks `value` in the picker that it opens. */
  async pickSetting(
    command: string,
    value: string,
    scope: Answer['scope'] = 'session',
  ): Promise<void> {
    await this.sendMessage(command);
    const picker = await this.waitForRequest();
    const choice = picker.choices.find(candidate => candidate.value === value);
    if (!choice) throw new Error(`value ${value} is not among ${JSON.stringify(picker.choices)}`);
    await this.answerRequest(picker, { selectedChoiceNumbers: [choice.n], scope });
  }

  /** Resolves to the first truthy result of `getResult`. A timeout reports the chat's events. */
  async waitUntil<Result>(description: string, getResult: () => Result | Promise<Result>) {
    try {
      return await vi.waitUntil(getResult, WAIT_OPTIONS);
    } catch (error) {
      const events = (await this.listEvents()).map(event => JSON.stringify(event)).join('\n');
      throw new Error(`expected that ${description}; the events are:\n${events}`, { cause: error });
    }
  }
}
