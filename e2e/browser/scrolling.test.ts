import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { createSession, sendPrompt } from '../../dev/host/testFixtures';
import type { TestHost } from '../../dev/host/testHost';
import { claudeFixture } from '../contract/claudeFixture';
import { test } from './browserTest';
import { getButton, getTimelineText, openChat, pressButton, sendMessage } from './chatPage';
import { openProjectChat, startComputer, startSandbox, startTurn } from './computer';
import { addHost, browseDirectories } from './formPage';
import { findTextInView, getBox, isInChatView, scrollChatUp, waitForFrames } from './pageLayout';

const CHAT_TITLE = 'Long history';

function formatParagraphs(label: string, count: number): string {
  return Array.from({ length: count }, (_value, index) => `${label} ${index + 1}`).join('\n\n');
}

/** Adds a host with one chat of several pages: "Reply 1" to "Reply 600". */
async function addHostWithLongChat(page: Page): Promise<TestHost> {
  const sandbox = await startSandbox();
  const { client } = await sandbox.sessionManager.connect();
  const sessionId = await createSession(client);
  await sendPrompt(client, sessionId, 'test:replies 600');
  await client.renameSession({ sessionId, title: CHAT_TITLE });
  await addHost(page, sandbox);
  return sandbox.sessionManager;
}

async function openLongChat(page: Page): Promise<TestHost> {
  const host = await addHostWithLongChat(page);
  await openChat(page, CHAT_TITLE);
  await expect.poll(() => isInChatView(getTimelineText(page, 'Reply 600'))).toBe(true);
  return host;
}

/** Keeps the daemon from answering. Returns the function that lets it continue. */
async function suspendDaemon(host: TestHost): Promise<() => void> {
  const pid = await host.findDaemonPid();
  if (pid === undefined) throw new Error('the daemon is not running');
  const resumeDaemon = () => void process.kill(pid, 'SIGCONT');
  process.kill(pid, 'SIGSTOP');
  onTestFinished(resumeDaemon);
  return resumeDaemon;
}

test('a long chat opens at its end and follows a new reply', async ({ launchApp }) => {
  const page = await launchApp();
  await openLongChat(page);

  await sendMessage(page, 'test:echo The newest reply');

  await expect.poll(() => isInChatView(getTimelineText(page, 'The newest reply'))).toBe(true);
});

test('the jump button returns to the end', async ({ launchApp }) => {
  const page = await launchApp();
  await openLongChat(page);
  // A distance in pixels is not a number of rows, because unmeasured rows have estimated heights.
  const earlierReplies = getTimelineText(page, /^Reply [1-4]\d\d$/);
  while ((await earlierReplies.count()) === 0) await scrollChatUp(page, 1000);

  await pressButton(page, 'Jump to the end');

  await expect.poll(() => isInChatView(getTimelineText(page, 'Reply 600'))).toBe(true);
});

test('an earlier page does not move the text in view', async ({ launchApp }) => {
  const page = await launchApp();
  const resumeDaemon = await suspendDaemon(await openLongChat(page));
  const spinner = page.getByLabel('Loading earlier messages');
  while (!(await isInChatView(spinner))) await scrollChatUp(page, 100_000);
  const reply = await findTextInView(page, /^Reply \d+$/);
  const { y } = await getBox(reply);

  resumeDaemon();
  await expect.poll(() => isInChatView(spinner)).toBe(false);

  await expect.poll(async () => (await getBox(reply)).y).toBeCloseTo(y, 0);
});

test('text that streams below does not move the text in view', async ({ launchApp }) => {
  const computer = await startComputer(claudeFixture);
  const page = await launchApp();
  await openProjectChat(page, computer);
  await startTurn(page, computer, 'List the routes', [
    { type: 'text', text: formatParagraphs('Route', 60) },
  ]);
  await getTimelineText(page, 'Route 60').waitFor();
  await startTurn(page, computer, 'List the tables', [
    { type: 'pausedText', text: formatParagraphs('Table', 60) },
  ]);
  await findTextInView(page, /^Table 1$/);
  await scrollChatUp(page, 800);
  await getButton(page, 'Jump to the end').waitFor();
  const route = await findTextInView(page, /^Route \d+$/);
  const { y } = await getBox(route);

  await computer.host.model.releaseStreams();
  await getButton(page, 'Stop').waitFor({ state: 'detached' });
  await waitForFrames(page);

  expect((await getBox(route)).y).toBeCloseTo(y, 0);
});

test('a search result opens its chat at that message', async ({ launchApp }) => {
  const page = await launchApp();
  await addHostWithLongChat(page);
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('reply 137');

  await pressButton(page, `In ${CHAT_TITLE}: Reply 137`);

  const highlightedRow = page.getByTestId('highlighted-row');
  await expect.poll(() => isInChatView(highlightedRow)).toBe(true);
  expect(await highlightedRow.textContent()).toBe('Reply 137');
});

test('a directory with 10,000 subdirectories scrolls to its last one', async ({ launchApp }) => {
  const sandbox = await startSandbox();
  for (let number = 1; number <= 10_000; number += 1) {
    mkdirSync(join(sandbox.homeDirectory, 'runs', `run-${number}`), { recursive: true });
  }
  const page = await launchApp();
  await addHost(page, sandbox);
  await browseDirectories(page, 'runs');
  await getButton(page, 'run-1').hover();

  // The list's height is an estimate, which grows as its rows are measured.
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 1_000_000);
      return getButton(page, 'run-10000').isVisible();
    })
    .toBe(true);

  expect(await page.getByRole('button', { name: /^run-/ }).count()).toBeLessThan(100);
});
