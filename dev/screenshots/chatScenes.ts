import type { Page } from 'playwright-core';
import {
  attachImage,
  getComposer,
  openChat,
  pressButton,
  selectMenuAction,
  sendMessage,
} from '../../e2e/browser/chatPage';
import { relaunchApp, setFaults } from '../../e2e/browser/devicePage';
import type { PreviewFaults } from '../preview/previewControls';
import type { SampleHostName } from '../standIns/sampleHosts';
import { openNewChat } from './newChatScenes';
import type { Scene } from './scene';

const APPROVAL_CHAT = 'Fix login redirect';
const WORKING_CHAT = 'Release 2.4 checklist';
const REPORT_CHAT = 'Speed up search index';
const IDLE_CHAT = 'Update onboarding copy';
const TERMINAL_CHAT = 'Round cart totals once';

type Prepare = (page: Page) => Promise<unknown>;

function createScene(
  name: string,
  title: string,
  prepare?: Prepare,
  host: SampleHostName = 'studio',
): Scene {
  return {
    name,
    seed: { hosts: [host] },
    async prepare(page) {
      await openChat(page, title);
      await page.getByLabel('Loading messages').waitFor({ state: 'detached' });
      await prepare?.(page);
    },
  };
}

function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

function createMessageScene(name: string, message: string, expectedText: string | RegExp): Scene {
  return createScene(name, IDLE_CHAT, async page => {
    await sendMessage(page, message);
    await waitForText(page, expectedText);
  });
}

function createFaultScene(
  name: string,
  faults: Partial<PreviewFaults>,
  expectedText: string | RegExp,
): Scene {
  return createScene(name, APPROVAL_CHAT, async page => {
    await setFaults(page, faults);
    await waitForText(page, expectedText);
  });
}

async function attachScreenshot(page: Page): Promise<void> {
  await attachImage(
    page,
    await page.screenshot({ clip: { x: 0, y: 40, width: 320, height: 240 } }),
  );
}

async function sendImage(page: Page): Promise<void> {
  await attachScreenshot(page);
  await sendMessage(page, 'The heading is cut off here.');
}

async function openFile(page: Page, name: RegExp): Promise<void> {
  await selectMenuAction(page, 'Changes');
  await pressButton(page, name);
}

export const CHAT_SCENES: Scene[] = [
  createScene('chat-approval', APPROVAL_CHAT),
  createScene('chat-steps-diff', WORKING_CHAT, async page => {
    await pressButton(page, /Ran 3 commands/);
    await pressButton(page, /^src\/config\.ts/);
  }),
  createScene('chat-steps-output', APPROVAL_CHAT, async page => {
    await pressButton(page, /Ran 3 commands/);
    await pressButton(page, /^npm test/);
  }),
  createScene('chat-markdown', REPORT_CHAT),
  createScene('chat-question', APPROVAL_CHAT, async page => {
    await pressButton(page, '1. Yes');
    await waitForText(page, 'Answering the question');
  }),
  createScene('chat-multi-select', IDLE_CHAT, async page => {
    await sendMessage(page, 'Ask me what to work on');
    await page.getByRole('checkbox', { name: '2. Speed' }).click();
  }),
  createScene('chat-refusal-note', APPROVAL_CHAT, async page => {
    await pressButton(page, 'Say no with a note');
    await getComposer(page).fill('Back up the table first.');
  }),
  createMessageScene('chat-diff-approval', 'Add a timeout to the API client', 'Edit this file?'),
  createMessageScene('chat-plan-approval', 'Plan the next release', 'Go ahead with this plan?'),
  createMessageScene('chat-picker', '/model', 'Make default'),
  createMessageScene('chat-context', '/context', /tokens$/),
  createScene('chat-skips-approvals', REPORT_CHAT, async page => {
    await sendMessage(page, '/permissions');
    await page.getByRole('radio').last().click();
    await pressButton(page, 'This session');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }),
  createScene('chat-commands', IDLE_CHAT, page => getComposer(page).fill('/')),
  createScene('chat-mentions', APPROVAL_CHAT, async page => {
    await getComposer(page).fill('Look at @s');
    await waitForText(page, 'session.ts');
  }),
  createScene('chat-queued-tasks', WORKING_CHAT, async page => {
    await sendMessage(page, 'Mention the new splash screen in the changelog.');
    await pressButton(page, /^Tasks/);
  }),
  createScene('chat-paused', WORKING_CHAT, async page => {
    await sendMessage(page, 'Skip the slow suites.');
    await pressButton(page, 'Stop');
    await waitForText(page, 'Send now');
  }),
  createScene('chat-long-draft', IDLE_CHAT, async page => {
    await attachScreenshot(page);
    await getComposer(page).fill('One more line of a long draft\n'.repeat(40));
  }),
  createScene('chat-image', IDLE_CHAT, async page => {
    await sendImage(page);
    await waitForText(page, 'Ask me what to work on');
  }),
  createScene('chat-image-viewer', IDLE_CHAT, async page => {
    await sendImage(page);
    await waitForText(page, 'Ask me what to work on');
    await pressButton(page, 'Image 1');
  }),
  createScene('chat-uploading', IDLE_CHAT, async page => {
    await setFaults(page, { isUploadStalled: true });
    await sendImage(page);
    await waitForText(page, 'Uploading');
  }),
  createScene('chat-upload-failed', IDLE_CHAT, async page => {
    await setFaults(page, { uploadErrorCode: 'sftp_failed' });
    await sendImage(page);
    await waitForText(page, 'Retry');
  }),
  createScene('chat-photos-denied', IDLE_CHAT, async page => {
    await setFaults(page, { isPhotoAccessDenied: true });
    await pressButton(page, 'Attach images');
  }),
  createScene('chat-menu', APPROVAL_CHAT, page => pressButton(page, 'Chat options')),
  createScene('chat-rename', APPROVAL_CHAT, page => selectMenuAction(page, 'Rename')),
  createScene('chat-delete', APPROVAL_CHAT, page => selectMenuAction(page, 'Delete')),
  createScene('chat-failed-turn', 'Flaky checkout test'),
  createScene('chat-terminal', TERMINAL_CHAT),
  createFaultScene('chat-unreachable', { isNetworkOff: true }, /^Check that the computer/),
  createFaultScene('chat-authentication-failed', { isLoginRejected: true }, 'Edit host'),
  {
    name: 'chat-loading',
    seed: { hosts: ['studio'] },
    faults: { isTimingOut: true },
    prepare: page => openChat(page, IDLE_CHAT),
  },
  {
    name: 'chat-not-cached',
    seed: { hosts: ['studio'] },
    faults: { isNetworkOff: true },
    prepare: page => openChat(page, IDLE_CHAT),
  },
  {
    name: 'chat-search-hit',
    seed: { hosts: ['edgeCases'] },
    async prepare(page) {
      await pressButton(page, 'Search');
      await page.getByRole('searchbox').fill('Answer 42.');
      await pressButton(page, /^In /);
      await page.getByTestId('highlighted-row').waitFor();
    },
  },
  {
    name: 'chat-deleted-elsewhere',
    seed: { hosts: ['studio'] },
    async prepare(page) {
      await openNewChat(page, 'Use this folder');
      await getComposer(page).fill('Check why the nightly build takes twice as long as last week.');
      // A simulated host loses its new chats when the page loads again.
      await relaunchApp(page);
      await waitForText(page, 'Your message wasn’t sent');
    },
  },
  createScene('chat-empty', 'No messages', undefined, 'edgeCases'),
  createScene(
    'chat-empty-offline',
    'No messages',
    page => setFaults(page, { isNetworkOff: true }),
    'edgeCases',
  ),
  createScene('chat-wide-content', 'Wide content', undefined, 'edgeCases'),
  createScene('chat-long-reply', 'Long reply', undefined, 'edgeCases'),
  createScene('chat-hidden-characters', 'Hidden characters', undefined, 'edgeCases'),
  createScene(
    'chat-terminal-only',
    'A terminal chat with a title that is too long to fit',
    undefined,
    'edgeCases',
  ),
];

export const CHANGES_SCENES: Scene[] = [
  createScene('changes-list', REPORT_CHAT, page => selectMenuAction(page, 'Changes')),
  createScene('changes-diff', REPORT_CHAT, page => openFile(page, /build\.py, /)),
  createScene('changes-binary', WORKING_CHAT, page => openFile(page, /binary$/)),
  createScene('changes-quote', APPROVAL_CHAT, async page => {
    await openFile(page, /session\.ts, /);
    await pressButton(page, /^Added line 23/);
  }),
  createScene('changes-clean', TERMINAL_CHAT, page => selectMenuAction(page, 'Changes')),
  createScene(
    'changes-not-repository',
    'No messages',
    page => selectMenuAction(page, 'Changes'),
    'edgeCases',
  ),
  {
    name: 'changes-no-commits',
    seed: { hosts: ['studio'] },
    async prepare(page) {
      await openNewChat(page, 'Filter folders');
      await page.getByRole('searchbox').fill('~/code/starter');
      await pressButton(page, /^Go to ~/);
      await pressButton(page, 'Use this folder');
      await selectMenuAction(page, 'Changes');
      await waitForText(page, 'No commits yet');
    },
  },
  createScene('changes-offline', REPORT_CHAT, async page => {
    await setFaults(page, { isNetworkOff: true });
    await selectMenuAction(page, 'Changes');
  }),
];
