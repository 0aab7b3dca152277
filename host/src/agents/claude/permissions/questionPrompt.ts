import type { RequestAnswer } from '@porthole/protocol/sessions';
import { z } from 'zod';
import type { PermissionAsk, PermissionPrompt } from './permissionPrompt';

const questionSchema = z.object({
  question: z.string(),
  multiSelect: z.boolean().optional(),
  options: z.array(z.object({ label: z.string(), description: z.string().optional() })),
});
const questionInputSchema = z.object({ questions: z.array(questionSchema).min(1) });

function formatAnswer(
  { options }: z.infer<typeof questionSchema>,
  answer: RequestAnswer | undefined,
): string {
  const labels = answer?.selectedChoiceNumbers.map(n => options[n - 1]?.label) ?? [];
  return [...labels, answer?.text].filter(Boolean).join(', ');
}

/** Returns `undefined` when the input of AskUserQuestion has an unknown form. */
export function createQuestionPrompt({ input }: PermissionAsk): PermissionPrompt | undefined {
  const questions = questionInputSchema.safeParse(input).data?.questions;
  if (!questions) return undefined;

  return {
    requests: questions.map(({ question, multiSelect, options }) => ({
      kind: 'question',
      text: question,
      choices: options.map((option, index) => ({ n: index + 1, ...option })),
      isMultiSelect: multiSelect,
      allowsText: true,
    })),
    createResult(answers) {
      const entries = questions.map((question, index) => [
        question.question,
        formatAnswer(question, answers[index]),
      ]);
      return {
        behavior: 'allow',
        updatedInput: { ...input, answers: Object.fromEntries(entries) },
      };
    },
  };
}
