import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { claudeFixture } from '../contract/claudeFixture';
import { test } from './browserTest';
import { getButton, getComposer, pressButton, waitForTurnEnd } from './chatPage';
import { openProjectChat, startComputer } from './computer';

/** Opens a chat with a draft, then gives the server a new key and ends its connections. */
async function changeHostKeyDuringChat(page: Page) {
  const computer = await startComputer(claudeFixture);
  const { sshServer } = computer;
  await openProjectChat(page, computer);
  await getComposer(page).fill('Deploy the release');

  const newKey = await sshServer.generateKey({ type: 'ed25519' });
  await sshServer.setHostKeys([newKey]);
  const logOffset = (await sshServer.readLog()).length;
  sshServer.dropConnections();
  await getButton(page, 'Review key').waitFor();

  return { ...computer, newFingerprint: newKey.fingerprint, logOffset };
}

test('a changed host key stops the app before any authentication request', async ({
  launchApp,
}) => {
  const page = await launchApp();
  const { sshServer, logOffset } = await changeHostKeyDuringChat(page);

  await sshServer.waitUntilIdle();

  const logSinceChange = (await sshServer.readLog()).slice(logOffset);
  expect(logSinceChange).toContain('SSH2_MSG_KEXINIT received');
  expect(logSinceChange).not.toContain('userauth-request');
  expect(await getButton(page, 'Send').isDisabled()).toBe(true);
});

test('the review shows both fingerprints, and replacing the key lets the draft be sent', async ({
  launchApp,
}) => {
  const page = await launchApp();
  const { host, sshServer, newFingerprint } = await changeHostKeyDuringChat(page);
  host.model.scriptTurn('Deploy the release', [{ type: 'text', text: 'Deployed.' }]);

  await pressButton(page, 'Review key');
  await page.getByText(sshServer.fingerprint).waitFor();
  await page.getByText(newFingerprint).waitFor();
  await pressButton(page, 'Replace pinned key');
  await pressButton(page, 'Replace key');
  await pressButton(page, 'Send');
  await waitForTurnEnd(page, 'Deployed.');

  expect(host.model.listRequests('Deploy the release')).toHaveLength(1);
});
