import * as z from 'zod';
import { createChoices, listAnswerTexts } from '../../choices';
import type { PendingToolCall, PermissionPrompt } from './permissionPrompt';

const questionSchema = z.object({
  question: z.string(),
  multiSelect: z.boolean().optional(),
  options: z.array(z.object({ label: z.string(), description: z.string().optional() })),
});
const questionInputSchema = z.object({ questions: z.array(questionSchema).min(1) });

/** Returns `undefined` when the input of AskUserQuestion has an unknown form. */
export function createQuestionPrompt({ input }: PendingToolCall): PermissionPrompt | undefined {
  const questions = questionInputSchema.safeParse(input).data?.questions;
  if (!questions) return undefined;

  return {
    requests: questions.map(({ question, multiSelect, options }) => ({
      kind: 'question',
      text: question,
      choices: createChoices(options),
      isMultiSelect: multiSelect,
      allowsText: true,
    })),
    createResult(answers) {
      const entries = questions.map(({ question, options }, index) => [
        question,
        listAnswerTexts(createChoices(options), answers[index]).join(', '),
      ]);
      return {
        behavior: 'allow',
        updatedInput: { ...input, answers: Object.fromEntries(entries) },
      };
    },
  };
}
