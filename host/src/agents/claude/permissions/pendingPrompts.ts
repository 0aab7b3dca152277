import { randomUUID } from 'node:crypto';
import type { PermissionResult } from '@anthropic-ai/claude-agent-sdk/core';
import { HostError } from '@porthole/protocol';
import type { EmitUpdates, RequestAnswer } from '@porthole/protocol/sessions';
import { createApprovalPrompt } from './approvalPrompt';
import type { PendingToolCall } from './permissionPrompt';
import { createQuestionPrompt } from './questionPrompt';

/** The abort reason for a call that the terminal answered. Any other reason cancels its requests. */
export const ANSWERED_IN_TERMINAL = Symbol('answered in terminal');

/** Shows the pending tool calls of one session as requests, and collects their answers. */
export class PendingPrompts {
  private readonly resolvers = new Map<string, (answer: RequestAnswer | undefined) => void>();

  constructor(private readonly emitUpdates: EmitUpdates) {}

  /** Resolves once every request of `call` is answered; to `undefined` when it is aborted or cannot be shown. */
  async requestDecision(
    call: PendingToolCall,
    signal: AbortSignal,
  ): Promise<PermissionResult | undefined> {
    const prompt =
      call.name === 'AskUserQuestion' ? createQuestionPrompt(call) : createApprovalPrompt(call);
    if (!prompt || signal.aborted) return undefined;

    const entries = prompt.requests.map(request => ({ requestId: randomUUID(), request }));
    const pendingAnswers = entries.map(({ requestId }) => this.waitForAnswer(requestId, signal));
    // A background subagent can ask after the turn has ended, so only `signal` withdraws a request.
    this.emitUpdates(entries.map(entry => ({ type: 'request', ...entry, outlivesTurn: true })));

    const answers = await Promise.all(pendingAnswers);
    return answers.every(answer => answer !== undefined) ? prompt.createResult(answers) : undefined;
  }

  answerRequest(requestId: string, answer: RequestAnswer): void {
    const resolve = this.resolvers.get(requestId);
    if (!resolve)
      throw new HostError('request_not_pending', 'Claude Code is no longer waiting for it.');
    this.resolvers.delete(requestId);
    resolve(answer);
  }

  private waitForAnswer(
    requestId: string,
    signal: AbortSignal,
  ): Promise<RequestAnswer | undefined> {
    return new Promise(resolve => {
      this.resolvers.set(requestId, resolve);
      signal.addEventListener('abort', () => {
        if (!this.resolvers.delete(requestId)) return;
        const answer =
          signal.reason === ANSWERED_IN_TERMINAL ? { selectedChoiceNumbers: [] } : undefined;
        this.emitUpdates([{ type: 'requestClosed', requestId, answer }]);
        resolve(undefined);
      });
    });
  }
}
