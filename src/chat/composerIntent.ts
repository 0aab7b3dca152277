import type { ApprovalEvent, Choice, QuestionEvent } from '@porthole/protocol';
import type { Draft } from '../storage/unsentMessages';
import type { Transcript } from './transcript';

/** A request that the agent waits on. */
export type InputRequest = ApprovalEvent | QuestionEvent;

/** What sending the draft does. */
export type ComposerIntent =
  | { kind: 'message' }
  | { kind: 'choice'; request: InputRequest; choices: Choice[] }
  | { kind: 'textAnswer'; request: QuestionEvent }
  | { kind: 'refusal'; request: ApprovalEvent; choice: Choice };

interface ComposerInput {
  text: string;
  hasAttachments: boolean;
  /** The pending request that the draft was begun for, if there is one. */
  request: InputRequest | undefined;
  /** The user asked to refuse `request` with a note. */
  isRefusalNote: boolean;
}

/** A path such as `/etc/hosts` is not a command. */
const SLASH_COMMAND_PATTERN = /^\/[^\s/]*(\s|$)/;

/** Returns the requests that this device can answer now, oldest first. */
export function getAnswerableRequests({ status, pendingRequests }: Transcript): InputRequest[] {
  if (status !== 'live') return [];
  return pendingRequests
    .filter(request => request.kind !== 'picker')
    .filter(request => !request.isTerminalOnly);
}

/**
 * Returns the request that `draft` replies to. A draft that was begun before the request arrived,
 * or while another request was open, replies to none.
 */
export function findDraftRequest(transcript: Transcript, draft: Draft): InputRequest | undefined {
  const [request] = getAnswerableRequests(transcript);
  if (!request || draft.text === '') return request;

  const wasAnotherClosed = transcript.events.some(
    event => event.kind === 'answer' && event.seq > draft.startedAtSeq,
  );
  return request.seq <= draft.startedAtSeq && !wasAnotherClosed ? request : undefined;
}

/** Returns the choices that `text` names by number, or none when it says anything else. */
function parseChoices(text: string, request: InputRequest): Choice[] {
  // NFKC turns the full-width digits of a Japanese or Chinese keyboard into ASCII.
  const numbers = new Set(
    text
      .normalize('NFKC')
      .trim()
      .split(/[\s,]+/),
  );
  const isMultiSelect = request.kind === 'question' && request.isMultiSelect;
  if (numbers.size > 1 && !isMultiSelect) return [];

  const choices = request.choices.filter(choice => numbers.has(String(choice.n)));
  return choices.length === numbers.size ? choices : [];
}

/** An approval whose detail is cut is approved only on its card, which loads the rest. */
function isSelectable(request: InputRequest, choice: Choice): boolean {
  return request.kind === 'question' || !request.hasMoreApprovalDetail || choice.isRefusal === true;
}

export function getComposerIntent(input: ComposerInput): ComposerIntent {
  const { text, hasAttachments, request, isRefusalNote } = input;
  if (!request || hasAttachments || SLASH_COMMAND_PATTERN.test(text)) {
    return { kind: 'message' };
  }

  const refusal = request.choices.find(choice => choice.isRefusal);
  if (request.kind === 'approval' && isRefusalNote && refusal) {
    return { kind: 'refusal', request, choice: refusal };
  }

  const choices = parseChoices(text, request);
  if (choices.length > 0 && choices.every(choice => isSelectable(request, choice))) {
    return { kind: 'choice', request, choices };
  }
  if (request.kind === 'question' && request.allowsText) return { kind: 'textAnswer', request };
  return { kind: 'message' };
}
