import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { createGitRepository, writeFileTree } from '../../dev/host/gitRepository';
import { claudeFixture } from '../contract/claudeFixture';
import { getReceivedText } from '../contract/modelScript';
import { test } from './browserTest';
import {
  approveRequest,
  getButton,
  getComposer,
  pressButton,
  selectMenuAction,
  waitForTurnEnd,
} from './chatPage';
import { type Computer, openProjectChat, startComputer, startTurn } from './computer';

/** Opens a Claude Code chat in a git repository with a clean working tree. */
async function openRepositoryChat(page: Page): Promise<Computer> {
  const computer = await startComputer(claudeFixture);
  await createGitRepository(computer.projectDirectory, {
    '.gitignore': 'build/\n',
    'README.md': '# Storefront\n',
    'src/config.ts': "export const host = 'localhost';\nexport const port = 80;\n",
  });
  await openProjectChat(page, computer);
  return computer;
}

function listButtonLabels(page: Page, name: RegExp): Promise<(string | null)[]> {
  return page
    .getByRole('button', { name })
    .evaluateAll(buttons => buttons.map(button => button.ariaLabel));
}

test('Changes lists each changed file with its status and line counts', async ({ launchApp }) => {
  const page = await launchApp();
  const { projectDirectory } = await openRepositoryChat(page);
  await writeFileTree(projectDirectory, {
    'README.md': null,
    'logo.png': '\0',
    'src/config.ts': "export const host = 'localhost';\nexport const port = 443;\n",
    'src/tls.ts': 'export const isTlsEnabled = true;\n',
  });

  await selectMenuAction(page, 'Changes');

  await expect
    .poll(() => listButtonLabels(page, /^\S+, (Modified|Deleted|Untracked), /))
    .toEqual([
      'README.md, Deleted, 0 added, 1 removed',
      'logo.png, Untracked, binary',
      'src/config.ts, Modified, 1 added, 1 removed',
      'src/tls.ts, Untracked, 1 added, 0 removed',
    ]);
});

test('the chip leads to the agent’s edit, and a tapped line is quoted in the draft', async ({
  launchApp,
}) => {
  const page = await launchApp();
  const computer = await openRepositoryChat(page);
  const path = join(computer.projectDirectory, 'src/config.ts');
  await startTurn(page, computer, 'Serve the shop over HTTPS', [
    {
      type: 'editFile',
      path,
      oldText: 'export const port = 80;',
      newText: 'export const port = 443;',
    },
  ]);
  await approveRequest(page);
  await waitForTurnEnd(page, 'Done.');

  await pressButton(page, /^Changes, 1 file, /);
  await pressButton(page, /^src\/config\.ts, Modified/);
  await pressButton(page, /^Added line 2: /);

  const draft = await getComposer(page).inputValue();
  expect(draft).toContain('src/config.ts:2');
  expect(draft).toContain('export const port = 443;');
});

test('“@” suggests files that git does not ignore, and the agent reads the chosen one', async ({
  launchApp,
}) => {
  const page = await launchApp();
  const { host, projectDirectory } = await openRepositoryChat(page);
  await writeFileTree(projectDirectory, { 'build/config.js': '' });
  host.model.scriptTurn('Explain', []);

  await getComposer(page).fill('Explain @conf');
  await getButton(page, /^config\.ts/).waitFor();
  expect(await getButton(page, /^config\.js/).count()).toBe(0);
  await pressButton(page, /^config\.ts/);
  await pressButton(page, 'Send');
  await waitForTurnEnd(page, 'Done.');

  expect(getReceivedText(host.model, 'Explain')).toContain('Explain @src/config.ts');
});

test('the agent’s task list shows its progress and opens to the items', async ({ launchApp }) => {
  const page = await launchApp();
  const computer = await openRepositoryChat(page);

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
