import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import sharp, { type Color } from 'sharp';
import { expect } from 'vitest';
import { claudeFixture } from '../contract/claudeFixture';
import { getReceivedText } from '../contract/modelScript';
import { test } from './browserTest';
import { attachImage } from './chatPage';
import { openProjectChat, runTurn, startComputer } from './computer';

const PROMPT = 'What is wrong in this picture?';
const EXIF_ROTATE_CLOCKWISE = 6;

function createImage(width: number, height: number, background: Color = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Sends `image` to Claude Code. Resolves to the file that arrived on the computer. */
async function sendImage(page: Page, image: Buffer) {
  const computer = await startComputer(claudeFixture);
  await openProjectChat(page, computer);
  await attachImage(page, image);
  await runTurn(page, computer, PROMPT, 'The heading is cut off.');

  const uploadDirectory = join(computer.sshServer.homeDirectory, '.cache/agent-uploads');
  const fileNames = await readdir(uploadDirectory);
  expect(fileNames).toEqual([expect.stringMatching(/^[\da-f-]{36}\.jpg$/)]);
  return { path: join(uploadDirectory, ...fileNames), model: computer.host.model };
}

test('a 4000 px photo reaches the model as a private JPEG of 2048 px', async ({ launchApp }) => {
  const photo = await createImage(4000, 3000).jpeg().toBuffer();

  const { path, model } = await sendImage(await launchApp(), photo);

  expect(await sharp(path).metadata()).toMatchObject({ format: 'jpeg', width: 2048, height: 1536 });
  expect((await stat(path)).mode.toString(8)).toBe('100600');
  expect(getReceivedText(model, PROMPT)).toContain(path);
  expect(model.listRequests(PROMPT)).toMatchObject([{ imageCount: 1 }]);
});

test('a small rotated photo arrives upright, at its own size and without its location', async ({
  launchApp,
}) => {
  const photo = await createImage(300, 200)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: EXIF_ROTATE_CLOCKWISE })
    .jpeg()
    .toBuffer();

  const { path } = await sendImage(await launchApp(), photo);

  const { width, height, exif } = await sharp(path).metadata();
  expect({ width, height, exif }).toEqual({ width: 200, height: 300, exif: undefined });
});

test('a transparent PNG arrives on white', async ({ launchApp }) => {
  const screenshot = await createImage(300, 200, 'transparent').png().toBuffer();

  const { path } = await sendImage(await launchApp(), screenshot);

  const { channels } = await sharp(path).stats();
  expect(channels.map(channel => channel.min)).toEqual([255, 255, 255]);
});
