import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { claudeFixture } from '../contract/claudeFixture';
import { codexFixture } from '../contract/codexFixture';
import { LONG_REPLY_TEXT, type ModelReply } from '../contract/modelScript';
import { ompFixture } from '../contract/ompFixture';
import { test } from './browserTest';
import {
  approveRequest,
  getButton,
  getTimelineText,
  pressButton,
  sendMessage,
  waitForTurnEnd,
} from './chatPage';
import { openProjectChat, PROJECT_NAME, startComputer, startSandbox, startTurn } from './computer';
import { addHost, advanceToLastWelcomePage, saveHost, startChat } from './formPage';

const COMMAND = 'echo "redirect fixed" > result.txt';
const COMMAND_REPLY: ModelReply = { type: 'runCommands', commands: [COMMAND] };

test('a first launch leads to Claude Code running an approved command', async ({ launchApp }) => {
  const computer = await startComputer(claudeFixture);
  const resultPath = join(computer.projectDirectory, 'result.txt');
  const page = await launchApp({ seed: undefined });

  await advanceToLastWelcomePage(page);
  await pressButton(page, 'Add host');
  await saveHost(page, computer.sshServer);
  await page.getByText(computer.sshServer.fingerprint).waitFor();
  await pressButton(page, 'Trust');
  await startChat(page, PROJECT_NAME);

  await startTurn(page, computer, 'Fix the login redirect', [
    COMMAND_REPLY,
    { type: 'pausedText', text: LONG_REPLY_TEXT },
  ]);
  await getButton(page, /^1\. /).waitFor();
  expect(await page.getByTestId('timeline').textContent()).toContain(COMMAND);
  expect(existsSync(resultPath)).toBe(false);
  await approveRequest(page);

  const streamedReply = getTimelineText(page, /^The login/);
  await streamedReply.waitFor();
  expect(await streamedReply.textContent()).not.toBe(LONG_REPLY_TEXT);
  await computer.host.model.releaseStreams();
  await waitForTurnEnd(page, LONG_REPLY_TEXT);

  expect(await readFile(resultPath, 'utf8')).toBe('redirect fixed\n');
});

test.for([codexFixture, ompFixture])(
  '$kind runs a command that is approved in the app',
  async (fixture, { launchApp }) => {
    const computer = await startComputer(fixture);
    const page = await launchApp();
    await openProjectChat(page, computer);

    await startTurn(page, computer, 'Fix the login redirect', [
      COMMAND_REPLY,
      { type: 'text', text: LONG_REPLY_TEXT },
    ]);
    await approveRequest(page);
    await waitForTurnEnd(page, LONG_REPLY_TEXT);

    const result = await readFile(join(computer.projectDirectory, 'result.txt'), 'utf8');
    expect(result).toBe('redirect fixed\n');
  },
);

test('the development sandbox accepts its password and replies', async ({ launchApp }) => {
  const sandbox = await startSandbox();
  const page = await launchApp();
  await addHost(page, sandbox);
  await startChat(page, 'code', 'api');

  await sendMessage(page, 'Run the tests');
  await approveRequest(page);

  await expect.poll(() => getButton(page, /Ran 1 command/).isVisible()).toBe(true);
});
