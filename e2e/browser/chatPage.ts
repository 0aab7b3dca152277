import type { Locator, Page } from 'playwright-core';
import { getChatRow } from './devicePage';

export async function openChat(page: Page, title: string): Promise<void> {
  await getChatRow(page, title).click();
  await page.getByRole('heading', { name: title }).waitFor();
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function listButtonLabels(page: Page, name: RegExp): Promise<(string | null)[]> {
  return page
    .getByRole('button', { name })
    .evaluateAll(buttons => buttons.map(button => button.ariaLabel));
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  const button = getButton(page, name);
  // `click` would wait too, but it scrolls at each retry, which can move the button during the press.
  await button.and(page.getByRole('button', { disabled: false })).waitFor();
  await button.click();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}

export async function selectMenuAction(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Chat options');
  await page.getByRole('menuitem', { name: title }).click();
}

/** Finds text in the conversation, and not in the header or in Chats. */
export function getTimelineText(page: Page, text: string | RegExp): Locator {
  return page.getByTestId('timeline').getByText(text, { exact: true });
}

/** Presses a request's first choice, which approves once. */
export function approveRequest(page: Page): Promise<void> {
  return pressButton(page, /^1\. /);
}

/** Waits until the chat shows `replyText` and the agent has stopped working. */
export async function waitForTurnEnd(page: Page, replyText: string | RegExp): Promise<void> {
  await getTimelineText(page, replyText).waitFor();
  await getButton(page, 'Stop').waitFor({ state: 'detached' });
}

export async function attachImage(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Attach images');
  await (await fileChooser).setFiles({ name: 'image', mimeType: 'image/*', buffer });
  await page.getByLabel('Remove image 1').waitFor();
}
