import type { AnswerEvent, ApprovalEvent, QuestionEvent } from '@porthole/protocol';
import { findDraftRequest, getComposerIntent, type InputRequest } from './composerIntent';
import { EMPTY_TRANSCRIPT, type Transcript } from './transcript';

const yes = { n: 1, label: 'Yes' };
const no = { n: 2, label: 'No', isRefusal: true };
const request = { seq: 7, role: 'agent' as const, text: 'Continue?', choices: [yes, no] };
const approval: ApprovalEvent = { ...request, kind: 'approval' };
const question: QuestionEvent = { ...request, kind: 'question', allowsText: true };

function getIntent(text: string, pendingRequest: InputRequest | undefined, overrides = {}) {
  const input = { text, request: pendingRequest, hasAttachments: false, isRefusalNote: false };
  return getComposerIntent({ ...input, ...overrides });
}

test.each(['2', ' 2\n', '２'])('picks a choice by its bare number %j', text => {
  expect(getIntent(text, approval)).toEqual({ kind: 'choice', request: approval, choices: [no] });
});

test('picks several choices of a multi-select question', () => {
  const intent = getIntent('1, 2', { ...question, isMultiSelect: true });

  expect(intent).toMatchObject({ kind: 'choice', choices: [yes, no] });
});

test.each(['Use Redis', '7', '1 2', '/etc/hosts is the file'])(
  'answers a question with the text %j',
  text => {
    expect(getIntent(text, question).kind).toBe('textAnswer');
  },
);

test('refuses an approval with a note when the user asked to', () => {
  const intent = getIntent('1', approval, { isRefusalNote: true });

  expect(intent).toEqual({ kind: 'refusal', request: approval, choice: no });
});

test.each<[string, string, InputRequest | undefined]>([
  ['a number without a request', '1', undefined],
  ['text during an approval', 'yes', approval],
  ['a slash command', '/context', question],
  ['text for a question that takes none', 'Redis', { ...question, allowsText: false }],
  ['a number that would approve unseen detail', '1', { ...approval, hasMoreApprovalDetail: true }],
])('sends %s as a message', (_name, text, pendingRequest) => {
  expect(getIntent(text, pendingRequest)).toEqual({ kind: 'message' });
});

test('sends a draft with images as a message', () => {
  expect(getIntent('1', approval, { hasAttachments: true })).toEqual({ kind: 'message' });
});

describe('findDraftRequest', () => {
  const transcript: Transcript = {
    ...EMPTY_TRANSCRIPT,
    status: 'live',
    pendingRequests: [approval],
  };
  const draft = { text: '1', attachments: [], startedAtSeq: approval.seq };

  test('finds the request that was pending when the draft was begun', () => {
    expect(findDraftRequest(transcript, draft)).toBe(approval);
  });

  test('ignores a request that arrived after the draft was begun', () => {
    expect(findDraftRequest(transcript, { ...draft, startedAtSeq: 6 })).toBeUndefined();
  });

  test('does not move to the next request when the first is answered elsewhere', () => {
    const answer: AnswerEvent = {
      seq: 8,
      role: 'user',
      kind: 'answer',
      requestSeq: 6,
      outcome: 'answered',
      selectedChoiceNumbers: [1],
    };

    expect(findDraftRequest({ ...transcript, events: [answer] }, draft)).toBeUndefined();
  });

  test('ignores a request that only the terminal can answer', () => {
    const pendingRequests = [{ ...approval, isTerminalOnly: true }];

    expect(findDraftRequest({ ...transcript, pendingRequests }, draft)).toBeUndefined();
  });
});
