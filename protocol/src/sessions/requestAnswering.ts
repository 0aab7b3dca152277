import { getErrorMessage, HostError } from '../errors';
import type { PickerEvent } from '../events';
import { assertWithinLimit, MAX_MESSAGE_TEXT_BYTES } from '../limits';
import type { MethodParams } from '../methods';
import { getUtf8ByteCount } from '../utf8';
import type { AgentConnection } from './agentConnection';
import type { RequestAnswer } from './agentUpdate';
import { assertAcceptsPrompts, type MessageDelivery } from './messageDelivery';
import { assertValidAnswer, closeRequest } from './requestRules';
import type { SessionLog } from './sessionLog';
import type { SessionSettings } from './sessionSettings';
import type { PendingRequest } from './sessionStore';

type AnswerParams = MethodParams<'answerRequest'>;

/** Answers a session's pending requests, each exactly once. */
export class RequestAnswering {
  /** Requests whose answer is being applied and is not stored yet. */
  private readonly claimedSeqs = new Set<number>();

  constructor(
    private readonly log: SessionLog,
    private readonly connection: AgentConnection,
    private readonly settings: SessionSettings,
    private readonly delivery: MessageDelivery,
  ) {}

  /** Resolves to the `seq` of the answer event. */
  async answerRequest(params: AnswerParams): Promise<number> {
    const { requestSeq } = params;
    assertWithinLimit(
      'answer text bytes',
      getUtf8ByteCount(params.text ?? ''),
      MAX_MESSAGE_TEXT_BYTES,
    );
    if (this.claimedSeqs.has(requestSeq)) throw createNotPendingError(requestSeq);
    this.getPendingRequest(requestSeq);

    const request = this.log.readRequest(requestSeq);
    if (request.kind !== 'picker' && request.isTerminalOnly) {
      throw new HostError('terminal_owns_session', 'Answer this on the computer.');
    }
    assertValidAnswer(request, params);

    this.claimedSeqs.add(requestSeq);
    try {
      return await (request.kind === 'picker'
        ? this.answerPicker(request, params)
        : this.answerAgentRequest(params));
    } finally {
      this.claimedSeqs.delete(requestSeq);
    }
  }

  private getPendingRequest(requestSeq: number): PendingRequest {
    const request = this.log.session.pendingRequests.find(({ seq }) => seq === requestSeq);
    if (!request) throw createNotPendingError(requestSeq);
    return request;
  }

  private storeAnswer(requestSeq: number, answer: RequestAnswer): number {
    return this.log.commit(transaction => {
      // A write that waited for disk space can have closed the request just now.
      this.getPendingRequest(requestSeq);
      return closeRequest(transaction, requestSeq, answer);
    });
  }

  private async answerAgentRequest({
    requestSeq,
    selectedChoiceNumbers,
    text,
  }: AnswerParams): Promise<number> {
    // After a restart, reconciliation decides whether the request is still pending.
    const agent = this.connection.agent ?? (await this.connection.synchronize());
    const { requestId } = this.getPendingRequest(requestSeq);
    if (!agent || requestId === undefined) throw createNotPendingError(requestSeq);

    const answer = { selectedChoiceNumbers, text };
    const seq = this.storeAnswer(requestSeq, answer);
    agent.answerRequest(requestId, answer).catch((error: unknown) => {
      const message = `Your answer didn’t reach the agent: ${getErrorMessage(error)}`;
      this.log.commitOrDefer(transaction => transaction.appendNotice('error', message));
    });
    return seq;
  }

  private async answerPicker(
    picker: PickerEvent,
    { selectedChoiceNumbers, scope = 'session' }: AnswerParams,
  ): Promise<number> {
    const choice = picker.choices.find(({ n }) => n === selectedChoiceNumbers[0]);
    if (choice?.value === undefined)
      return this.log.commit(transaction => closeRequest(transaction, picker.seq));

    assertAcceptsPrompts(this.log);
    const option = { value: choice.value, label: choice.label };
    await this.delivery.runSettingChange(() =>
      this.settings.applyOption(picker.setting, option, scope),
    );
    return this.storeAnswer(picker.seq, { selectedChoiceNumbers });
  }
}

function createNotPendingError(requestSeq: number): HostError {
  return new HostError('request_not_pending', `requestSeq ${requestSeq} is not pending`);
}
