import { expect } from 'vitest';
import { DEVICES } from '../../dev/preview/devices';
import { claudeFixture } from '../contract/claudeFixture';
import { codexFixture } from '../contract/codexFixture';
import { test } from './browserTest';
import { getButton, pressButton, sendMessage } from './chatPage';
import { openProjectChat, runTurn, startComputer } from './computer';
import { selectOption, selectTab } from './formPage';
import { getBox } from './pageLayout';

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

  await expect.poll(() => getButton(page, /^Default model/).textContent()).toContain('Sonnet');
  expect(computer.host.model.listRequests('Summarize the project')).toMatchObject([
    { model: expect.stringContaining('sonnet') },
  ]);
});

test('a picker with more models than fit keeps its buttons on the screen', async ({
  launchApp,
}) => {
  const page = await launchApp();
  await openProjectChat(page, await startComputer(codexFixture));

  await sendMessage(page, '/model');

  await expect
    .poll(async () => {
      const button = await getBox(getButton(page, 'This session'));
      return button.y + button.height;
    })
    .toBeLessThanOrEqual(DEVICES.phone.height);
  expect((await getBox(page.getByRole('radio').last())).y).toBeGreaterThan(DEVICES.phone.height);
});
