import type { PushPayload } from '@porthole/protocol';
import type { Browser, Locator, Page } from 'playwright-core';
import { DEVICES, type DeviceName } from '../../dev/preview/devices';
import { formatDeviceUrl, type LaunchOptions } from '../../dev/preview/launchOptions';
import type { PreviewFaults } from '../../dev/preview/previewControls';

const ACTION_TIMEOUT_MS = 60_000;
const SWIPE_STEP_COUNT = 12;

export interface DevicePageOptions extends LaunchOptions {
  device?: DeviceName;
  appearance?: 'light' | 'dark';
  pixelRatio?: number;
}

/** Opens the app, without the preview's toolbar, in a new browser profile. `page.close()` deletes the profile. */
export async function openDevicePage(
  browser: Browser,
  previewUrl: string,
  { device = 'phone', appearance = 'light', pixelRatio = 1, seed, faults }: DevicePageOptions = {},
): Promise<Page> {
  const { width, height } = DEVICES[device];
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    colorScheme: appearance,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error => console.error(`Uncaught in the app: ${error.stack}`));
  await page.goto(formatDeviceUrl(previewUrl, { seed, faults }));
  await page.waitForFunction(() => window.previewControls !== undefined);
  return page;
}

export function setFaults(page: Page, changes: Partial<PreviewFaults>): Promise<void> {
  return page.evaluate(faults => window.previewControls.setFaults(faults), changes);
}

export function setForeground(page: Page, isForeground: boolean): Promise<void> {
  return page.evaluate(value => window.previewControls.setForeground(value), isForeground);
}

/** Leaves the app, which makes it save its state, and starts it again with the same storage. */
export async function relaunchApp(page: Page, faults?: Partial<PreviewFaults>): Promise<void> {
  await setForeground(page, false);
  await page.goto(formatDeviceUrl(page.url(), { faults }));
}

export function openLink(page: Page, link: string): Promise<void> {
  return page.evaluate(text => window.previewControls.openLink(text), link);
}

export function sendPush(page: Page, payload: PushPayload): Promise<void> {
  return page.evaluate(push => window.previewControls.sendPush(push), payload);
}

export function getChatRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: `${title}, ` }).first();
}

/** Drags from the right edge of `element` to its left edge. */
export async function swipeLeft(element: Locator): Promise<void> {
  // Waits until the list has positioned its rows.
  await element.hover();
  const box = await element.boundingBox();
  if (!box) throw new Error(`element ${element} is not visible`);
  const { mouse } = element.page();
  const y = box.y + box.height / 2;
  await mouse.move(box.x + box.width - 10, y);
  await mouse.down();
  await mouse.move(box.x + 10, y, { steps: SWIPE_STEP_COUNT });
  await mouse.up();
}
