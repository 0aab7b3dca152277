import { expect } from 'vitest';
import { claudeFixture } from '../contract/claudeFixture';
import { LONG_REPLY_TEXT } from '../contract/modelScript';
import { test } from './browserTest';
import { getButton, getComposer, getTimelineText, openChat, waitForTurnEnd } from './chatPage';
import { openProjectChat, runTurn, startComputer, startTurn } from './computer';
import { relaunchApp, setForeground } from './devicePage';

test('a reply that ends on a dead connection shows once when the app returns', async ({
  launchApp,
}) => {
  const computer = await startComputer(claudeFixture);
  const { host, sshServer } = computer;
  const page = await launchApp();
  await openProjectChat(page, computer);
  await startTurn(page, computer, 'Why does login fail?', [
    { type: 'pausedText', text: LONG_REPLY_TEXT },
  ]);
  await getTimelineText(page, /^The login/).waitFor();

  await setForeground(page, false);
  sshServer.dropPackets();
  await host.model.releaseStreams();
  await expect
    .poll(() => host.client.listSessions({}))
    .toMatchObject({ sessions: [{ state: 'finished' }] });
  await setForeground(page, true);
  await waitForTurnEnd(page, LONG_REPLY_TEXT);

  expect(await getTimelineText(page, /^The login/).allTextContents()).toEqual([LONG_REPLY_TEXT]);
  expect(await getTimelineText(page, 'Why does login fail?').count()).toBe(1);
});

test('a launch without network shows the cached chat and disables Send', async ({ launchApp }) => {
  const computer = await startComputer(claudeFixture);
  const page = await launchApp();
  await openProjectChat(page, computer);
  await runTurn(page, computer, 'Why does login fail?', LONG_REPLY_TEXT);

  await relaunchApp(page, { isNetworkOff: true });
  await openChat(page, 'Why does login fail?');
  await getComposer(page).fill('Fix it');

  await getTimelineText(page, LONG_REPLY_TEXT).waitFor();
  await page.getByText('Disconnected').filter({ visible: true }).first().waitFor();
  expect(await getButton(page, 'Send').isDisabled()).toBe(true);
});
