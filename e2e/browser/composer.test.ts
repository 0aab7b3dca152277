import { expect } from 'vitest';
import { writeFileTree } from '../../dev/host/gitRepository';
import { claudeFixture } from '../contract/claudeFixture';
import { codexFixture } from '../contract/codexFixture';
import { getReceivedText } from '../contract/modelScript';
import { ompFixture } from '../contract/ompFixture';
import { test } from './browserTest';
import { getComposer, listButtonLabels, openChat, pressButton, waitForTurnEnd } from './chatPage';
import { openProjectChat, startComputerWithRepository } from './computer';

const NOTES_TEXT = 'Version 2 adds gift cards.';

test('“@” suggests the files that git does not ignore', async ({ launchApp }) => {
  const computer = await startComputerWithRepository(claudeFixture);
  await writeFileTree(computer.projectDirectory, { 'build/config.js': '', 'config.yml': '' });
  const page = await launchApp();
  await openProjectChat(page, computer);

  await getComposer(page).fill('Explain @conf');

  await expect
    .poll(() => listButtonLabels(page, /^config\./))
    .toEqual(['config.yml', 'config.ts, src']);
});

test.for([
  { fixture: claudeFixture, expectedText: NOTES_TEXT },
  { fixture: ompFixture, expectedText: NOTES_TEXT },
  // Codex attaches no content to a mention. Its model reads the file by this path.
  { fixture: codexFixture, expectedText: 'Summarize "docs/更新 notes.md"' },
])(
  'a mentioned file with a space in its name reaches the model of $fixture.kind',
  async ({ fixture, expectedText }, { launchApp }) => {
    const computer = await startComputerWithRepository(fixture);
    await writeFileTree(computer.projectDirectory, { 'docs/更新 notes.md': NOTES_TEXT });
    computer.host.model.scriptTurn('Summarize', []);
    const page = await launchApp();
    await openProjectChat(page, computer);

    await getComposer(page).fill('Summarize @更新');
    await pressButton(page, /^更新 notes\.md/);
    await pressButton(page, 'Send');
    await waitForTurnEnd(page, 'Done.');

    expect(getReceivedText(computer.host.model, 'Summarize')).toContain(expectedText);
  },
);

test('Return adds a line to the draft on a phone', async ({ launchApp }) => {
  const page = await launchApp({ seed: { hosts: ['edgeCases'] } });
  await openChat(page, 'Wide content');
  await page.getByLabel(/^Connected, /).waitFor();

  await getComposer(page).pressSequentially('First\nSecond');

  expect(await getComposer(page).inputValue()).toBe('First\nSecond');
});
