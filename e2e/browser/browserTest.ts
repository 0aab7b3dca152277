import type { Browser, Page } from 'playwright-core';
import { test as baseTest, expect, inject } from 'vitest';
import { launchChromium } from './chromium';
import { type DevicePageOptions, openDevicePage } from './devicePage';

const SCREENSHOT_DIRECTORY = 'screenshots/e2e';

interface BrowserFixtures {
  browser: Browser;
  /** Opens the app on a new device. By default, it is past Welcome and has no hosts. */
  launchApp(options?: DevicePageOptions): Promise<Page>;
}

/** A test that fails on any uncaught error in the app, and leaves a picture of its last screen. */
export const test = baseTest.extend<BrowserFixtures>({
  browser: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const browser = await launchChromium();
      await use(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],
  async launchApp({ browser, task }, use) {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];

    await use(async (options = { seed: {} }) => {
      const page = await openDevicePage(browser, inject('previewUrl'), options);
      page.on('pageerror', error => uncaughtErrors.push(error));
      pages.push(page);
      return page;
    });

    const fileName = `${task.name.replace(/\W+/g, '-')}.png`;
    await pages.at(-1)?.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${fileName}` });
    await Promise.all(pages.map(page => page.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
