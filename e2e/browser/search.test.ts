import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { createSession, sendPrompt } from '../../dev/host/testFixtures';
import { test } from './browserTest';
import { getButton, listButtonLabels, pressButton } from './chatPage';
import { startSandbox } from './computer';
import { getChatRow, setFaults } from './devicePage';
import { addHost } from './formPage';

const TRANSPARENT = 'rgba(0, 0, 0, 0)';

interface EchoChat {
  title: string;
  /** The agent's reply. The user's message is `test:echo ${text}`. */
  text: string;
  cwd?: string;
}

async function addHostWithChats(page: Page, chats: EchoChat[]): Promise<void> {
  const sandbox = await startSandbox();
  const { client } = await sandbox.sessionManager.connect();
  for (const { title, text, cwd = '~/code/api' } of chats) {
    const sessionId = await createSession(client, cwd);
    await sendPrompt(client, sessionId, `test:echo ${text}`);
    await client.renameSession({ sessionId, title });
  }
  await addHost(page, sandbox);
  for (const { title } of chats) await getChatRow(page, title).waitFor();
}

async function searchChats(page: Page, query: string): Promise<void> {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(query);
}

// Each `similarText` would match too if the query were split into words or read as search syntax.
test.for([
  { query: '"strict', text: 'Set "strict" mode', similarText: 'Set strict mode' },
  { query: 'log*', text: 'Delete log* files', similarText: 'Delete login files' },
  { query: '--force', text: 'Push with --force', similarText: 'Push with force' },
  { query: 'user_id', text: 'Index user_id now', similarText: 'Index user id now' },
  { query: '登录失败', text: '用户登录失败了', similarText: '登录没有失败' },
  { query: '設定', text: '通知の設定を開く', similarText: '定期的に設置する' },
])('finds $query as typed', async ({ query, text, similarText }, { launchApp }) => {
  const page = await launchApp();
  await addHostWithChats(page, [
    { title: 'Notes', text },
    { title: 'Drafts', text: similarText },
  ]);

  await searchChats(page, query);

  await expect
    .poll(() => listButtonLabels(page, /^In \w+: /))
    .toEqual([`In Notes: ${text}`, `In Notes: test:echo ${text}`]);
});

test('highlights the match in an excerpt, whatever its case', async ({ launchApp }) => {
  const page = await launchApp();
  await addHostWithChats(page, [{ title: 'Notes', text: '🎯 Call getUserName first' }]);

  await searchChats(page, 'username');

  const result = getButton(page, 'In Notes: 🎯 Call getUserName first');
  const backgroundColor = await result
    .getByText('UserName', { exact: true })
    .evaluate(match => getComputedStyle(match).backgroundColor);
  expect(backgroundColor).not.toBe(TRANSPARENT);
});

test('filters titles and directories without a network', async ({ launchApp }) => {
  const page = await launchApp();
  await addHostWithChats(page, [
    { title: 'Launch the website', text: 'Done' },
    { title: 'Update prices', text: 'Done', cwd: '~/code/website' },
    { title: 'Expire sessions', text: 'Done' },
  ]);
  await setFaults(page, { isNetworkOff: true });

  await searchChats(page, 'website');

  await page.getByText('Messages on Studio couldn’t be searched.').waitFor();
  expect(await listButtonLabels(page, /^(Launch|Update|Expire) /)).toEqual([
    expect.stringMatching(/^Update prices, /),
    expect.stringMatching(/^Launch the website, /),
  ]);
});
