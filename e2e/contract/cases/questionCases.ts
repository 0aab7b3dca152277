import { describe, expect } from 'vitest';
import type { ContractHost, ContractTest } from '../contractHost';
import type { ScriptedQuestion } from '../modelScript';

const DATABASE_QUESTION = { text: 'Which database?', options: ['Postgres', 'SQLite'] };
const PLATFORM_QUESTION = { text: 'Which platforms?', options: ['Linux', 'FreeBSD', 'Solaris'] };

async function askQuestions(host: ContractHost, prompt: string, questions: ScriptedQuestion[]) {
  const chat = await host.createChat({ permissionMode: host.profile.questionMode });
  await chat.startTurn(prompt, [{ type: 'askQuestions', questions }]);
  await chat.waitForRequest();
  return chat;
}

function getToolResults({ model }: ContractHost, prompt: string): string | undefined {
  return model.listRequests(prompt).at(-1)?.toolResults.join('\n');
}

export function describeQuestions(test: ContractTest): void {
  describe('questions', () => {
    test('shows each of several questions with its options', async ({ host }) => {
      const chat = await askQuestions(host, 'Interview me', [DATABASE_QUESTION, PLATFORM_QUESTION]);

      await expect
        .poll(() => chat.listRequests())
        .toMatchObject(
          [DATABASE_QUESTION, PLATFORM_QUESTION].map(({ text, options }) => ({
            kind: 'question',
            text: expect.stringContaining(text),
            choices: options.map(label => ({ label })),
          })),
        );
    });

    test('gives the model the chosen option', async ({ host }) => {
      const chat = await askQuestions(host, 'Pick the storage', [DATABASE_QUESTION]);

      await chat.answerRequest(await chat.waitForRequest(), { selectedChoiceNumbers: [2] });
      await chat.waitForTurnEnd();

      expect(getToolResults(host, 'Pick the storage')).toContain('SQLite');
      expect(getToolResults(host, 'Pick the storage')).not.toContain('Postgres');
    });

    test('gives the model free text and several choices, each for its own question', async ({
      host,
    }) => {
      const isMultiSelect = host.profile.supportsMultiSelect;
      const chat = await askQuestions(host, 'Set up the project', [
        DATABASE_QUESTION,
        { ...PLATFORM_QUESTION, isMultiSelect },
      ]);

      await chat.answerRequest(await chat.waitForRequest(), { text: 'Plain files' });
      await chat.answerRequest(await chat.waitForRequest(), {
        selectedChoiceNumbers: isMultiSelect ? [1, 3] : [3],
      });
      await chat.waitForTurnEnd();

      const expectedAnswers = isMultiSelect
        ? /Plain files.*Linux.*Solaris/s
        : /Plain files.*Solaris/s;
      expect(getToolResults(host, 'Set up the project')).toMatch(expectedAnswers);
      expect(getToolResults(host, 'Set up the project')).not.toContain('FreeBSD');
    });
  });
}
