import type { Page } from 'playwright-core';
import type { Scene } from './scene';

async function showPage(page: Page, pageNumber: number): Promise<void> {
  for (let nextNumber = 2; nextNumber <= pageNumber; nextNumber++) {
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByLabel(`Page ${nextNumber} of 3`).waitFor();
  }
  await page.getByLabel(`Page ${pageNumber} of 3`).waitFor();
}

export const WELCOME_SCENES: Scene[] = [
  { name: 'welcome-computer', prepare: page => showPage(page, 1) },
  { name: 'welcome-ssh', prepare: page => showPage(page, 2) },
  { name: 'welcome-network', prepare: page => showPage(page, 3) },
];
