import type { Browser, Locator, Page } from 'playwright-core';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { DEVICES, type DeviceName } from '../../dev/preview/devices';
import { startBuiltPreview, type RunningPreview } from '../../dev/preview/previewServer';
import { getComposer, openChat, pressButton, sendMessage } from './chatPage';
import { launchChromium } from './chromium';
import { openDevicePage } from './devicePage';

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

async function launchApp(device: DeviceName = 'phone'): Promise<Page> {
  const page = await openDevicePage(browser, preview.url, {
    device,
    seed: { hosts: ['edgeCases'] },
  });
  onTestFinished(() => page.close());
  return page;
}

async function getBox(element: Locator) {
  const box = await element.boundingBox();
  if (!box) throw new Error(`element ${element} is not visible`);
  return box;
}

/** Returns whether `element` lies between the header and the composer, and within the window's width. */
async function isInView(element: Locator): Promise<boolean> {
  const page = element.page();
  const { x, y, width, height } = await getBox(element);
  const menuButton = await getBox(page.getByRole('button', { name: 'Chat options' }));
  const composer = await getBox(getComposer(page));
  const windowWidth = page.viewportSize()?.width ?? 0;
  return (
    y >= menuButton.y + menuButton.height && y + height <= composer.y && x + width <= windowWidth
  );
}

function findRowText(page: Page, text: string): Locator {
  return page.getByTestId('timeline').getByText(text, { exact: true });
}

async function scrollUp(page: Page, distance: number): Promise<void> {
  await page.mouse.move(DEVICES.phone.width / 2, DEVICES.phone.height / 2);
  await page.mouse.wheel(0, -distance);
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

test('a long chat opens at its end and follows a new reply', async () => {
  const page = await launchApp();
  await openChat(page, 'Long history');
  await expect.poll(() => isInView(findRowText(page, 'Question 300'))).toBe(true);

  await sendMessage(page, 'Hello');

  await expect.poll(() => isInView(findRowText(page, 'Ask me what to work on'))).toBe(true);
});

test('the jump button returns to the end after scrolling into an earlier page', async () => {
  const page = await launchApp();
  await openChat(page, 'Long history');
  await findRowText(page, 'Question 300').waitFor();
  const earlierPageRows = page.getByText(/^Question 1?\d{1,2}$/);
  while ((await earlierPageRows.count()) === 0) await scrollUp(page, 1500);

  await pressButton(page, 'Jump to the end');

  await expect.poll(() => isInView(findRowText(page, 'Question 300'))).toBe(true);
});

test('text that streams below does not move what the user has scrolled to', async () => {
  const page = await launchApp();
  await openChat(page, 'Long history');
  await sendMessage(page, 'Run the tests');
  await page.getByRole('button', { name: '1. Yes', disabled: false }).click();
  await page.getByLabel(/Answered: Yes$/).waitFor();
  await expect.poll(() => isInView(findRowText(page, 'Ran 1 command'))).toBe(true);
  await scrollUp(page, 600);
  const element = findRowText(page, 'Question 297');
  await expect.poll(() => isInView(element)).toBe(true);

  await page.getByRole('button', { name: 'Send', exact: true }).waitFor();

  expect(await isInView(element)).toBe(true);
});

test('a search result is in view when its chat opens', async () => {
  const page = await launchApp();
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('Answer 42.');

  await pressButton(page, /^In /);

  await expect.poll(() => isInView(page.getByTestId('highlighted-row'))).toBe(true);
});

test('a wide table scrolls sideways to its last column', async () => {
  const page = await launchApp();
  await openChat(page, 'Wide content');
  const lastCell = findRowText(page, 'Payments');
  expect(await isInView(lastCell)).toBe(false);

  await findRowText(page, 'Asia').hover();
  await page.mouse.wheel(2000, 0);

  await expect.poll(() => isInView(lastCell)).toBe(true);
});

test('a 40-line draft leaves room for the keyboard on a small phone', async () => {
  const keyboardHeight = 260;
  const page = await launchApp('small');
  await openChat(page, 'Wide content');

  await getComposer(page).fill('One more line\n'.repeat(40));

  const menuButton = await getBox(page.getByRole('button', { name: 'Chat options' }));
  const composer = await getBox(getComposer(page));
  expect(composer.y - keyboardHeight).toBeGreaterThan(menuButton.y + menuButton.height);
});
