import type { Locator, Page } from 'playwright-core';
import { vi } from 'vitest';
import { getButton, getComposer, getTimelineText } from './chatPage';

const WAIT_OPTIONS = { timeout: 60_000 };

export async function getBox(element: Locator) {
  const box = await element.boundingBox();
  if (!box) throw new Error(`element ${element} is not visible`);
  return box;
}

/** Returns whether `element` lies between the chat's header and composer, and within the window's width. */
export async function isInChatView(element: Locator): Promise<boolean> {
  const page = element.page();
  // A virtualized list renders only the rows near its viewport.
  const [bounds] = await element.evaluateAll(nodes =>
    nodes.map(node => node.getBoundingClientRect()),
  );
  if (!bounds) return false;
  const menuButton = await getBox(getButton(page, 'Chat options'));
  const composer = await getBox(getComposer(page));
  const windowWidth = page.viewportSize()?.width ?? 0;
  return (
    bounds.top >= menuButton.y + menuButton.height &&
    bounds.bottom <= composer.y &&
    bounds.right <= windowWidth
  );
}

/** Waits for the frame that reports a change to the app, and for the one that shows its reaction. */
export async function waitForFrames(page: Page): Promise<void> {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Unlike a wheel event, this has taken effect when it resolves. */
export async function scrollChatUp(page: Page, distance: number): Promise<void> {
  await page.getByTestId('timeline').evaluate((list, top) => {
    list.scrollTop -= top;
  }, distance);
  await waitForFrames(page);
}

/** Waits until a text of the chat that matches `pattern` is in view, and returns it. */
export function findTextInView(page: Page, pattern: RegExp): Promise<Locator> {
  return vi.waitUntil(async () => {
    for (const text of await getTimelineText(page, pattern).allInnerTexts()) {
      const element = getTimelineText(page, text);
      if (await isInChatView(element)) return element;
    }
    return undefined;
  }, WAIT_OPTIONS);
}
