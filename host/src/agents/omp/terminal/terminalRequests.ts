import { HostError } from '@porthole/protocol';
import type { AgentRequest, AgentUpdate, RequestAnswer } from '@porthole/protocol/sessions';
import { findSelectedOption } from '../../choices';
import {
  createPlanApproval,
  createToolApproval,
  DENY_LABEL,
  REFINE_PLAN_LABEL,
} from '../conversation/approvalRequests';
import { createFormQuestion } from '../conversation/formQuestions';
import { parseHtmlForm } from '../conversation/htmlForm';
import { getStringArgument, type ToolCall } from '../conversation/ompMessages';
import type { ExtensionCommand } from '../portholeExtension';
import type { ExtensionApproval, PlanReview } from './extensionFrames';
import type { TranscriptTranslator } from './transcriptTranslator';

/** OMP refuses to refine a plan without feedback. */
const DEFAULT_PLAN_FEEDBACK = 'Keep planning, and ask me what to change.';

/** A dialog that the extension can answer. `values` holds OMP's name for each choice. */
interface ExtensionRequest {
  requestId: string;
  values: string[];
  createCommand(value: string, note: string | undefined): ExtensionCommand;
}

function createFormRequest(call: ToolCall): AgentRequest {
  const fields = parseHtmlForm(getStringArgument(call, 'html') ?? '');
  const text = fields.map(field => createFormQuestion(field).request.text).join('\n\n');
  return {
    kind: 'question',
    text: text || 'OMP has a question',
    choices: [],
    isTerminalOnly: true,
  };
}

/** Mirrors the dialogs of a terminal as requests. Each method returns the updates to emit. */
export class TerminalRequests {
  /** By OMP's `approvalId` or `reviewId`. */
  private readonly extensionRequests = new Map<string, ExtensionRequest>();
  private transcriptRequestIds: string[] = [];

  constructor(private readonly transcript: TranscriptTranslator) {}

  /** Shows what only the terminal can answer: forms, and without the extension also approvals. */
  syncWithTranscript(hasExtension: boolean): AgentUpdate[] {
    const { conversation, callIdsAwaitingApproval, answeredCallIds } = this.transcript;
    const calls = conversation
      .listRunningCalls()
      .filter(
        ({ id, name }) => name === 'ask' || (!hasExtension && callIdsAwaitingApproval.has(id)),
      );
    const previousIds = this.transcriptRequestIds;
    this.transcriptRequestIds = calls.map(({ id }) => id);

    const closedUpdates = previousIds
      .filter(id => !this.transcriptRequestIds.includes(id))
      .map((requestId): AgentUpdate => {
        const isAnswered = answeredCallIds.has(requestId);
        return {
          type: 'requestClosed',
          requestId,
          answer: isAnswered ? { selectedChoiceNumbers: [] } : undefined,
        };
      });
    const openedUpdates = calls
      .filter(({ id }) => !previousIds.includes(id))
      .map((call): AgentUpdate => {
        const request =
          call.name === 'ask'
            ? createFormRequest(call)
            : { ...createToolApproval(call, conversation.cwd, []), isTerminalOnly: true };
        return { type: 'request', requestId: call.id, request };
      });
    return [...closedUpdates, ...openedUpdates];
  }

  openApproval({
    approvalId,
    toolCallId,
    toolName,
    input,
    reason,
    prompt,
    answerable,
  }: ExtensionApproval): AgentUpdate[] {
    const choices = [
      { value: 'once', label: 'Approve' },
      ...(prompt.session ? [{ value: 'session', label: prompt.session }] : []),
      { value: 'deny', label: DENY_LABEL },
    ];
    // `approvalId` is unique only within one process, and a stored card can outlive that process.
    const requestId = `${approvalId}:${toolCallId}`;
    this.extensionRequests.set(approvalId, {
      requestId,
      values: answerable ? choices.map(({ value }) => value) : [],
      createCommand: (answer, note) => ({
        type: 'resolve_approval',
        approvalId,
        answer,
        reason: note,
      }),
    });

    const call = { id: toolCallId, name: toolName, arguments: input };
    const labels = answerable ? choices.map(({ label }) => label) : [];
    const request = createToolApproval(call, this.transcript.conversation.cwd, labels, reason);
    return [
      {
        type: 'request',
        requestId,
        request: answerable ? request : { ...request, isTerminalOnly: true },
      },
    ];
  }

  openPlanReview({ reviewId, planContent, options }: PlanReview): AgentUpdate[] {
    // Saving the plan leaves the review open, so it is not an answer.
    const approvals = options.filter(
      ({ id, disabled }) => !disabled && id !== 'save' && id !== 'refine',
    );
    const choices = [...approvals, { id: 'refine', label: REFINE_PLAN_LABEL }];
    this.extensionRequests.set(reviewId, {
      requestId: reviewId,
      values: choices.map(({ id }) => id),
      createCommand: (choice, note) => ({
        type: 'resolve_plan_review',
        reviewId,
        choice,
        feedback: note ?? DEFAULT_PLAN_FEEDBACK,
      }),
    });
    const request = createPlanApproval(
      planContent,
      choices.map(({ label }) => label),
    );
    return [{ type: 'request', requestId: reviewId, request, outlivesTurn: true }];
  }

  /** Closes the request as answered with `value`, or without one as cancelled. */
  closeExtensionRequest(id: string, value?: string): AgentUpdate[] {
    const request = this.extensionRequests.get(id);
    if (!request) return [];
    this.extensionRequests.delete(id);
    const selectedChoiceNumbers = request.values.flatMap((candidate, index) =>
      candidate === value ? index + 1 : [],
    );
    const answer = value === undefined ? undefined : { selectedChoiceNumbers };
    return [{ type: 'requestClosed', requestId: request.requestId, answer }];
  }

  cancelExtensionRequests(): AgentUpdate[] {
    return [...this.extensionRequests.keys()].flatMap(id => this.closeExtensionRequest(id));
  }

  createAnswerCommand(requestId: string, answer: RequestAnswer): ExtensionCommand {
    const request = [...this.extensionRequests.values()].find(
      candidate => candidate.requestId === requestId,
    );
    const value = findSelectedOption(request?.values ?? [], answer);
    if (!request || value === undefined) throw createAlreadyAnsweredError();
    return request.createCommand(value, answer.text?.trim() || undefined);
  }
}

export function createAlreadyAnsweredError(): HostError {
  return new HostError('request_not_pending', 'It was answered on the computer first.');
}
