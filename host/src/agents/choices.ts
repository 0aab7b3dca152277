import type { Choice } from '@porthole/protocol';
import type { RequestAnswer } from '@porthole/protocol/sessions';

/** Numbers `options` from 1. A string is an option's label. */
export function createChoices(options: (string | Omit<Choice, 'n'>)[]): Choice[] {
  return options.map((option, index) => {
    const fields = typeof option === 'string' ? { label: option } : option;
    return { n: index + 1, ...fields };
  });
}

/** Returns the element of `options` whose choice `answer` selected first. */
export function findSelectedOption<Option>(
  options: Option[],
  answer: RequestAnswer | undefined,
): Option | undefined {
  const choiceNumber = answer?.selectedChoiceNumbers[0];
  return choiceNumber === undefined ? undefined : options[choiceNumber - 1];
}

/** Lists the labels of the selected `choices`, then the typed text. */
export function listAnswerTexts(choices: Choice[], answer: RequestAnswer | undefined): string[] {
  const labels = choices
    .filter(({ n }) => answer?.selectedChoiceNumbers.includes(n))
    .map(({ label }) => label);
  return answer?.text ? [...labels, answer.text] : labels;
}
