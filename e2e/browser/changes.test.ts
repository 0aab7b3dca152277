import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { describe, expect } from 'vitest';
import { createGitRepository, runGitCommand, writeFileTree } from '../../dev/host/gitRepository';
import { claudeFixture } from '../contract/claudeFixture';
import { test } from './browserTest';
import {
  approveRequest,
  getComposer,
  listButtonLabels,
  pressButton,
  selectMenuAction,
  waitForTurnEnd,
} from './chatPage';
import {
  COMMITTED_FILES,
  openProjectChat,
  PROJECT_NAME,
  startComputerWithRepository,
  startSandbox,
  startTurn,
} from './computer';
import { addHost, startChat } from './formPage';

const FILE_ROW_LABEL = /^.+, (Modified|Added|Deleted|Untracked|Renamed from .+|Conflict), /;
const DIFF_LINE_LABEL = /^(Line|Added line|Removed line) \d+: /;
const EDITED_CONFIG = "export const host = 'localhost';\nexport const port = 443;\n";

/** Opens a chat in a new, empty directory of the sandbox. Resolves to that directory. */
async function openDirectoryChat(page: Page): Promise<string> {
  const sandbox = await startSandbox();
  const directory = join(sandbox.homeDirectory, PROJECT_NAME);
  await mkdir(directory);
  await addHost(page, sandbox);
  await startChat(page, PROJECT_NAME);
  return directory;
}

async function openRepositoryChat(page: Page): Promise<string> {
  const directory = await openDirectoryChat(page);
  await createGitRepository(directory, COMMITTED_FILES);
  return directory;
}

async function commitReadme(directory: string, text: string): Promise<void> {
  await writeFileTree(directory, { 'README.md': text });
  await runGitCommand(directory, 'commit', '--all', '--message=Edit the README');
}

describe('the list', () => {
  test('shows each changed file with its status and line counts', async ({ launchApp }) => {
    const page = await launchApp();
    const directory = await openRepositoryChat(page);
    await runGitCommand(directory, 'mv', 'README.md', 'ABOUT.md');
    await writeFileTree(directory, {
      '.gitignore': null,
      'logo.png': '\0',
      'src/config.ts': EDITED_CONFIG,
      'src/tls.ts': 'export const isTlsEnabled = true;\n',
    });

    await selectMenuAction(page, 'Changes');

    await expect
      .poll(() => listButtonLabels(page, FILE_ROW_LABEL))
      .toEqual([
        '.gitignore, Deleted, 0 added, 1 removed',
        'ABOUT.md, Renamed from README.md, 0 added, 0 removed',
        'logo.png, Untracked, binary',
        'src/config.ts, Modified, 1 added, 1 removed',
        'src/tls.ts, Untracked, 1 added, 0 removed',
      ]);
  });

  test.for([
    { checkoutOption: '-bcheckout/vat', branchLabel: 'checkout/vat' },
    { checkoutOption: '--detach', branchLabel: 'Detached HEAD' },
  ])(
    'shows $branchLabel with the totals',
    async ({ checkoutOption, branchLabel }, { launchApp }) => {
      const page = await launchApp();
      const directory = await openRepositoryChat(page);
      await runGitCommand(directory, 'checkout', checkoutOption);
      await writeFileTree(directory, { 'README.md': null, 'src/config.ts': EDITED_CONFIG });

      await selectMenuAction(page, 'Changes');

      const summary = page.getByLabel(`${branchLabel}, 2 files, 1 added, 2 removed`);
      await expect.poll(() => summary.isVisible()).toBe(true);
    },
  );

  test('marks a file with a merge conflict', async ({ launchApp }) => {
    const page = await launchApp();
    const directory = await openRepositoryChat(page);
    await runGitCommand(directory, 'branch', 'other');
    await commitReadme(directory, '# Shop\n');
    await runGitCommand(directory, 'checkout', 'other');
    await commitReadme(directory, '# Store\n');
    await expect(runGitCommand(directory, 'merge', 'main')).rejects.toMatchObject({ code: 1 });

    await selectMenuAction(page, 'Changes');

    await expect
      .poll(() => listButtonLabels(page, FILE_ROW_LABEL))
      .toEqual(['README.md, Conflict, 4 added, 0 removed']);
  });

  test.for([
    { title: 'Not a git repository', prepareDirectory: async () => {} },
    { title: 'No commits yet', prepareDirectory: (path: string) => runGitCommand(path, 'init') },
    {
      title: 'No changes',
      prepareDirectory: (path: string) => createGitRepository(path, COMMITTED_FILES),
    },
  ])('has the state $title', async ({ title, prepareDirectory }, { launchApp }) => {
    const page = await launchApp();
    await prepareDirectory(await openDirectoryChat(page));

    await selectMenuAction(page, 'Changes');

    await expect.poll(() => page.getByText(title, { exact: true }).isVisible()).toBe(true);
  });
});

describe('a diff', () => {
  test('numbers the context, removed and added lines', async ({ launchApp }) => {
    const page = await launchApp();
    await writeFileTree(await openRepositoryChat(page), { 'src/config.ts': EDITED_CONFIG });
    await selectMenuAction(page, 'Changes');

    await pressButton(page, /^src\/config\.ts, Modified/);

    await expect
      .poll(() => listButtonLabels(page, DIFF_LINE_LABEL))
      .toEqual([
        "Line 1: export const host = 'localhost';",
        'Removed line 2: export const port = 80;',
        'Added line 2: export const port = 443;',
      ]);
  });

  test('of a binary file says that it has no lines', async ({ launchApp }) => {
    const page = await launchApp();
    await writeFileTree(await openRepositoryChat(page), { 'logo.png': '\0' });
    await selectMenuAction(page, 'Changes');

    await pressButton(page, /^logo\.png, Untracked/);

    await expect.poll(() => page.getByText('Binary file').isVisible()).toBe(true);
  });

  test('quotes a tapped line with its path and number, and without its CRLF', async ({
    launchApp,
  }) => {
    const page = await launchApp();
    await writeFileTree(await openRepositoryChat(page), {
      'docs/価格 list.csv': 'item,price\r\n緑茶,300\r\n',
    });
    await selectMenuAction(page, 'Changes');
    await pressButton(page, /^docs\/価格 list\.csv, Untracked/);

    await pressButton(page, /^Added line 2: /);

    await expect
      .poll(() => getComposer(page).inputValue())
      .toBe('docs/価格 list.csv:2\n> 緑茶,300\n\n');
  });

  test('quotes a path relative to a chat in a subdirectory', async ({ launchApp }) => {
    const sandbox = await startSandbox();
    const page = await launchApp();
    await addHost(page, sandbox);
    await startChat(page, 'code', 'api', 'src');
    await selectMenuAction(page, 'Changes');
    await pressButton(page, /^src\/auth\/session\.ts, Modified/);

    await pressButton(page, /^Added line 3: /);

    await expect.poll(() => getComposer(page).inputValue()).toMatch(/^auth\/session\.ts:3\n/);
  });
});

test('the chip totals the agent’s edit and opens Changes', async ({ launchApp }) => {
  const computer = await startComputerWithRepository(claudeFixture);
  const page = await launchApp();
  await openProjectChat(page, computer);
  await startTurn(page, computer, 'Serve the shop over HTTPS', [
    {
      type: 'editFile',
      path: join(computer.projectDirectory, 'src/config.ts'),
      oldText: 'export const port = 80;',
      newText: 'export const port = 443;',
    },
  ]);
  await approveRequest(page);
  await waitForTurnEnd(page, 'Done.');

  await pressButton(page, 'Changes, 1 file, 1 added, 1 removed');

  await expect
    .poll(() => listButtonLabels(page, FILE_ROW_LABEL))
    .toEqual(['src/config.ts, Modified, 1 added, 1 removed']);
});
