import type { Page } from 'playwright-core';

export function selectTab(page: Page, name: 'Chats' | 'Hosts' | 'Settings'): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function selectOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name }).last().click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).fill(text);
}
