import { expect } from 'vitest';
import { claudeFixture } from '../contract/claudeFixture';
import { test } from './browserTest';
import { getButton, pressButton, sendMessage } from './chatPage';
import { openProjectChat, runTurn, startComputer } from './computer';
import { selectOption, selectTab } from './formPage';

test('a model that is made the default shows in the header and Settings, and gets the next request', async ({
  launchApp,
}) => {
  const computer = await startComputer(claudeFixture);
  const page = await launchApp();
  await openProjectChat(page, computer);

  await sendMessage(page, '/model');
  await selectOption(page, /^Sonnet/);
  await pressButton(page, 'Make default');
  await page.getByLabel(/^Connected, Sonnet/).waitFor();
  await runTurn(page, computer, 'Summarize the project', 'It is an online shop.');
  await pressButton(page, 'Back');
  await selectTab(page, 'Settings');

  expect(await getButton(page, /^Default model/).textContent()).toContain('Sonnet');
  expect(computer.host.model.listRequests('Summarize the project')).toMatchObject([
    { model: expect.stringContaining('sonnet') },
  ]);
});
