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

/** A test that fails on any uncaught error in the app, and saves its last screen when a step fails. */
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

    await use(async (options = { seed: {} }) => {
      const page = await openDevicePage(browser, inject('previewUrl'), options);
      pages.push(page);
      return page;
    });

    if (task.result?.state === 'fail') {
      const fileName = `${task.fullTestName.replace(/[^\p{L}\p{N}]+/gu, '-')}.png`;
      await pages.at(-1)?.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${fileName}` });
    }
    const errorsByPage = await Promise.all(pages.map(page => page.pageErrors({ filter: 'all' })));
    await Promise.all(pages.map(page => page.close()));
    expect(errorsByPage.flat()).toEqual([]);
  },
});
