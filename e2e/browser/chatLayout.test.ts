import { expect } from 'vitest';
import { DEVICES } from '../../dev/preview/devices';
import { test } from './browserTest';
import { getButton, getComposer, getTimelineText, openChat } from './chatPage';
import { type DevicePageOptions, relaunchApp } from './devicePage';
import { getBox, isInChatView, waitForFrames } from './pageLayout';

const EDGE_CASES: DevicePageOptions = { seed: { hosts: ['edgeCases'] } };
const LONG_DRAFT = 'One more line\n'.repeat(40);
const SMALL_KEYBOARD_HEIGHT = 260;

test('a wide table scrolls sideways to its last column', async ({ launchApp }) => {
  const page = await launchApp(EDGE_CASES);
  await openChat(page, 'Wide content');
  const lastCell = getTimelineText(page, 'Payments');
  await getTimelineText(page, 'Asia').hover();
  expect(await isInChatView(lastCell)).toBe(false);

  await page.mouse.wheel(5000, 0);

  await expect.poll(() => isInChatView(lastCell)).toBe(true);
});

test('a long line of code scrolls sideways to its end', async ({ launchApp }) => {
  const page = await launchApp(EDGE_CASES);
  await openChat(page, 'Wide content');
  const line = getTimelineText(page, /--last-flag$/);
  await line.hover({ position: { x: 5, y: 5 } });
  expect(await isInChatView(line)).toBe(false);

  await page.mouse.wheel(5000, 0);

  await expect.poll(() => isInChatView(line)).toBe(true);
});

test('a 200 KB reply renders only near its end, and the composer takes input', async ({
  launchApp,
}) => {
  const page = await launchApp(EDGE_CASES);
  await openChat(page, 'Long reply');
  await expect
    .poll(() => isInChatView(getTimelineText(page, 'That is the whole file.')))
    .toBe(true);

  await getComposer(page).pressSequentially('Split it up');

  expect(await getComposer(page).inputValue()).toBe('Split it up');
  expect(await page.getByTestId('timeline').textContent()).not.toContain('value3500 ');
});

test('a 40-line draft leaves room for Send and the keyboard on a small phone', async ({
  launchApp,
}) => {
  const page = await launchApp({ ...EDGE_CASES, device: 'small' });
  await openChat(page, 'Wide content');

  await getComposer(page).fill(LONG_DRAFT);
  await waitForFrames(page);

  const menuButton = await getBox(getButton(page, 'Chat options'));
  const composer = await getBox(getComposer(page));
  const sendButton = await getBox(getButton(page, 'Send'));
  expect(composer.y - SMALL_KEYBOARD_HEIGHT).toBeGreaterThan(menuButton.y + menuButton.height);
  expect(sendButton.y + sendButton.height).toBeLessThanOrEqual(DEVICES.small.height);
});

test('a 40-line draft is still there after a relaunch', async ({ launchApp }) => {
  const page = await launchApp({ ...EDGE_CASES, device: 'small' });
  await openChat(page, 'Wide content');
  await getComposer(page).fill(LONG_DRAFT);

  await relaunchApp(page);
  await openChat(page, 'Wide content');

  await expect.poll(() => getComposer(page).inputValue()).toBe(LONG_DRAFT);
});
