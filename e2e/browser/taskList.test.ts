import { expect } from 'vitest';
import { claudeFixture } from '../contract/claudeFixture';
import { test } from './browserTest';
import { pressButton, waitForTurnEnd } from './chatPage';
import { openProjectChat, startComputerWithRepository, startTurn } from './computer';

test('the agent’s task list shows its progress and opens to the items', async ({ launchApp }) => {
  const computer = await startComputerWithRepository(claudeFixture);
  const page = await launchApp();
  await openProjectChat(page, computer);

  await startTurn(page, computer, 'Prepare the release', [
    {
      type: 'keepTasks',
      tasks: [
        { text: 'Update the changelog', status: 'completed' },
        { text: 'Run the checkout tests against the staging database', status: 'in_progress' },
        { text: 'Tag the release', status: 'pending' },
      ],
    },
  ]);
  await waitForTurnEnd(page, 'Done.');
  await pressButton(page, 'Tasks, 1 of 3 done');

  await expect.poll(() => page.getByLabel('Done: Update the changelog').isVisible()).toBe(true);
  expect(await page.getByLabel(/^In progress: Run the checkout tests/).isVisible()).toBe(true);
  expect(await page.getByLabel('To do: Tag the release').isVisible()).toBe(true);
});
