import { HostError } from '../errors';
import type { RequestEvent } from '../events';
import type { AgentRequest, RequestAnswer } from './agentUpdate';
import type { PendingRequest } from './sessionStore';
import type { SessionTransaction } from './sessionTransaction';
import { getApprovalDetailKey } from './storageKeys';
import { limitEventText } from './textLimits';

export function addPendingRequest(transaction: SessionTransaction, request: PendingRequest): void {
  transaction.updateSession({ pendingRequests: [...transaction.session.pendingRequests, request] });
}

/** Stores `request`, with an approval's full detail apart when it does not fit the event. Returns its `seq`. */
export function appendAgentRequest(transaction: SessionTransaction, request: AgentRequest): number {
  const text = limitEventText(request.text);
  if (request.kind === 'question' || request.approvalDetail === undefined) {
    return transaction.appendEvent({ role: 'agent', ...request, text });
  }

  const approvalDetail = limitEventText(request.approvalDetail);
  const hasMoreApprovalDetail = approvalDetail.length < request.approvalDetail.length || undefined;
  const seq = transaction.appendEvent({
    role: 'agent',
    ...request,
    text,
    approvalDetail,
    hasMoreApprovalDetail,
  });
  if (hasMoreApprovalDetail) {
    transaction.setDetail(getApprovalDetailKey(seq), {
      output: request.approvalDetail,
      isTruncated: false,
    });
  }
  return seq;
}

/** Closes the request as answered, or without `answer` as cancelled. Returns the `seq` of the answer event. */
export function closeRequest(
  transaction: SessionTransaction,
  requestSeq: number,
  answer?: RequestAnswer,
): number {
  const pendingRequests = transaction.session.pendingRequests.filter(
    request => request.seq !== requestSeq,
  );
  transaction.updateSession({ pendingRequests });
  return transaction.appendEvent({
    role: answer ? 'user' : 'system',
    kind: 'answer',
    requestSeq,
    outcome: answer ? 'answered' : 'cancelled',
    selectedChoiceNumbers: answer?.selectedChoiceNumbers ?? [],
    text: answer?.text,
  });
}

export function cancelRequests(
  transaction: SessionTransaction,
  shouldCancel: (request: PendingRequest) => boolean,
): void {
  for (const request of transaction.session.pendingRequests.filter(shouldCancel)) {
    closeRequest(transaction, request.seq);
  }
}

/** Throws `invalid_request` unless `answer` is one that `request` offers. */
export function assertValidAnswer(
  request: RequestEvent,
  { selectedChoiceNumbers, text }: RequestAnswer,
): void {
  const choiceNumbers = request.choices.map(choice => choice.n);
  const isQuestion = request.kind === 'question';
  const hasTextAnswer = isQuestion && request.allowsText === true && Boolean(text?.trim());
  const minCount = hasTextAnswer || request.kind === 'picker' ? 0 : 1;
  const maxCount = isQuestion && request.isMultiSelect ? choiceNumbers.length : 1;
  const selectedCount = selectedChoiceNumbers.length;

  const isValid =
    selectedCount >= minCount &&
    selectedCount <= maxCount &&
    new Set(selectedChoiceNumbers).size === selectedCount &&
    selectedChoiceNumbers.every(n => choiceNumbers.includes(n));
  if (!isValid) {
    throw new HostError(
      'invalid_request',
      `selectedChoiceNumbers must hold ${minCount} to ${maxCount} of [${choiceNumbers.join(', ')}], received [${selectedChoiceNumbers.join(', ')}]`,
    );
  }
}
