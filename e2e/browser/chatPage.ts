import type { Locator, Page } from 'playwright-core';
import { getChatRow } from './devicePage';

export async function openChat(page: Page, title: string): Promise<void> {
  await getChatRow(page, title).click();
  await page.getByRole('heading', { name: title }).waitFor();
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}

export async function selectMenuAction(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Chat options');
  await page.getByRole('menuitem', { name: title }).click();
}
