import { createChoices, listAnswerTexts } from '../choices';
import type { CardGroup } from './openRequests';
import type { ThreadItemOf } from './threadTypes';
import { formatQuestionReply, getQuestionItemId } from './userMessages';

export const PLAN_CARD_KEY = 'plan';

/** What Codex's terminal interface sends when its user approves a plan. */
const IMPLEMENT_PLAN_TEXT = 'Implement the plan.';

/** Codex sends no request for a plan or an asynchronous question; a later user message answers it. */
export interface FollowUpActions {
  /** Starts a turn with `text`, or adds it to the running one. */
  sendAnswerText(text: string): Promise<void>;
  leavePlanMode(): Promise<void>;
}

export function createAsyncQuestionCards(
  item: ThreadItemOf<'agentMessage'>,
  actions: FollowUpActions,
): CardGroup[] {
  return (item.questions ?? []).map(({ title, options }, questionIndex) => {
    const questionItemId = getQuestionItemId(item.id, questionIndex);
    const choices = createChoices(options ?? []);
    return {
      key: questionItemId,
      cards: [{ kind: 'question', text: title, choices, allowsText: true }],
      outlivesTurn: true,
      submitAnswers([answer]) {
        const answerText = listAnswerTexts(choices, answer).join('\n');
        return actions.sendAnswerText(
          formatQuestionReply({ questionItemId, question: title, answer: answerText }),
        );
      },
    };
  });
}

export function createPlanCard(item: ThreadItemOf<'plan'>, actions: FollowUpActions): CardGroup {
  const choices = [
    { n: 1, label: 'Yes, implement this plan' },
    { n: 2, label: 'No, keep planning', isRefusal: true },
  ];
  return {
    key: PLAN_CARD_KEY,
    scope: item.id,
    cards: [
      {
        kind: 'approval',
        text: 'Implement this plan?',
        approvalDetail: item.text,
        approvalDetailType: 'plan',
        choices,
      },
    ],
    outlivesTurn: true,
    async submitAnswers([answer]) {
      if (answer?.selectedChoiceNumbers[0] === 1) {
        await actions.leavePlanMode();
        await actions.sendAnswerText(IMPLEMENT_PLAN_TEXT);
      } else if (answer?.text) {
        await actions.sendAnswerText(answer.text);
      }
    },
  };
}
