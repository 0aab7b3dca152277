import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startBuiltPreview, type RunningPreview } from '../../dev/preview/previewServer';
import { launchChromium } from './chromium';
import { getChatRow, openDevicePage, swipeLeft, type DevicePageOptions } from './devicePage';

let preview: RunningPreview;
let browser: Browser;

beforeAll(async () => {
  preview = await startBuiltPreview();
  browser = await launchChromium();
});

afterAll(async () => {
  await browser.close();
  await preview.stop();
});

async function launchApp(options?: DevicePageOptions) {
  const page = await openDevicePage(browser, preview.url, options);
  onTestFinished(() => page.close());
  return page;
}

test('Continue leads through the welcome to the demo chats', async () => {
  const page = await launchApp();

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Page 2 of 3').waitFor();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Try demo' }).click();

  expect(await getChatRow(page, 'Fix login redirect').textContent()).toContain('Needs input');
});

test('swiping a row and pressing Pin moves the chat to the top', async () => {
  const page = await launchApp({ seed: { isDemoVisible: true } });
  const getRowTop = async (title: string) =>
    (await getChatRow(page, title).boundingBox())?.y ?? NaN;

  await swipeLeft(getChatRow(page, 'Update onboarding copy'));
  await page.getByRole('button', { name: 'Pin', exact: true }).click();

  await expect
    .poll(
      async () =>
        (await getRowTop('Update onboarding copy')) < (await getRowTop('Fix login redirect')),
    )
    .toBe(true);
});

test('a tablet in landscape lays the conversation out to the right of the list', async () => {
  const page = await launchApp({ seed: { isDemoVisible: true }, device: 'tablet' });

  await getChatRow(page, 'Fix login redirect').click();

  const composerBox = await page.getByLabel('Message', { exact: true }).boundingBox();
  const rowBox = await getChatRow(page, 'Fix login redirect').boundingBox();
  expect(composerBox?.x).toBeGreaterThan(rowBox ? rowBox.x + rowBox.width : Infinity);
});
