import type { Locator, Page } from 'playwright-core';
import { getButton, getComposer } from './chatPage';

const SCROLL_STEP = 500;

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

/** Scrolls what is in the middle of the window; a negative `distance` scrolls up. */
export async function scrollBy(page: Page, distance: number): Promise<void> {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
  await waitForFrames(page);
}

/** Waits for the frame that applies an input event, and for the one that shows the app's reaction. */
export async function waitForFrames(page: Page): Promise<void> {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Scrolls the chat up in steps, as a finger would, until `element` is in view. */
export async function scrollUpTo(element: Locator): Promise<void> {
  while (!(await isInChatView(element))) await scrollBy(element.page(), -SCROLL_STEP);
}
