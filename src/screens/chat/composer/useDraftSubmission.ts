import { useState } from 'react';
import type { Chat } from '../../../chat/chat';
import {
  findDraftRequest,
  getAnswerableRequests,
  getComposerIntent,
  type ComposerIntent,
} from '../../../chat/composerIntent';
import type { Transcript } from '../../../chat/transcript';
import { useFeedback } from '../../../components/FeedbackProvider';
import { useActions } from '../../../hooks/useApp';
import type { Draft } from '../../../storage/unsentMessages';

export interface DraftSubmissionOptions {
  chat: Chat;
  transcript: Transcript;
  /** The request whose card asked for a typed answer or a note. */
  chosenRequestSeq: number | undefined;
  onChosenRequestClear(): void;
  onSent(): void;
}

function createAnswer(intent: Exclude<ComposerIntent, { kind: 'message' }>, text: string) {
  const requestSeq = intent.request.seq;
  switch (intent.kind) {
    case 'choice':
      return { requestSeq, selectedChoiceNumbers: intent.choices.map(choice => choice.n) };
    case 'refusal':
      return { requestSeq, selectedChoiceNumbers: [intent.choice.n], text };
    case 'textAnswer':
      return { requestSeq, selectedChoiceNumbers: [], text };
  }
}

/** Decides whether the draft is a message or the answer to a request, and sends it as that. */
export function useDraftSubmission(options: DraftSubmissionOptions, draft: Draft) {
  const { chat, transcript, chosenRequestSeq, onChosenRequestClear, onSent } = options;
  const { sendDraft, answerRequest, setDraftText } = useActions();
  const { showError } = useFeedback();
  const [ignoredRequestSeq, setIgnoredRequestSeq] = useState<number>();
  const [isAnswering, setIsAnswering] = useState(false);

  const chosenRequest = getAnswerableRequests(transcript).find(
    ({ seq }) => seq === chosenRequestSeq,
  );
  const draftRequest = findDraftRequest(transcript, draft);
  const intent = getComposerIntent({
    text: draft.text,
    hasAttachments: draft.attachments.length > 0,
    request: chosenRequest ?? (draftRequest?.seq === ignoredRequestSeq ? undefined : draftRequest),
    isRefusalNote: chosenRequest !== undefined,
  });

  async function submitDraft() {
    try {
      if (intent.kind === 'message') {
        await sendDraft(chat);
      } else {
        setIsAnswering(true);
        await answerRequest(chat, createAnswer(intent, draft.text));
        setDraftText(chat, '');
      }
      setIgnoredRequestSeq(undefined);
      onSent();
    } catch (error) {
      showError(error);
    } finally {
      setIsAnswering(false);
    }
  }

  function sendAsMessage() {
    setIgnoredRequestSeq(draftRequest?.seq);
    onChosenRequestClear();
  }

  return { intent, isAnswering, submitDraft, sendAsMessage };
}
