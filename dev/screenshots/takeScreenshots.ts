import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Command, Option } from 'commander';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../../e2e/browser/chromium';
import { openDevicePage } from '../../e2e/browser/devicePage';
import { DEVICES, type DeviceName } from '../preview/devices';
import { startBuiltPreview } from '../preview/previewServer';
import { writeContactSheets } from './contactSheet';
import type { Scene } from './scene';
import { SCENES } from './scenes';

/** Long enough for a sheet or a swipe to come to rest. */
const ANIMATION_DURATION_MS = 600;
const SCENE_TIMEOUT_MS = 45_000;
const PIXEL_RATIO = 2;

type Appearance = 'light' | 'dark';

interface Options {
  scene: string;
  size: DeviceName[];
  appearance: Appearance[];
  output: string;
  url?: string;
}

const options = new Command('npm run screenshots --')
  .description('Renders every screen and state of the app, with contact sheets for review.')
  .option('--scene <pattern>', 'a regular expression for the scene names', '')
  .addOption(
    new Option('--size <names...>')
      .choices(Object.keys(DEVICES))
      .default(['small', 'phone', 'tablet']),
  )
  .addOption(
    new Option('--appearance <names...>').choices(['light', 'dark']).default(['light', 'dark']),
  )
  .option('--output <directory>', 'where to write the images', 'screenshots')
  .option('--url <url>', 'a running preview to use instead of a new build')
  .parse()
  .opts<Options>();

function getImagePath(scene: Scene, device: DeviceName, appearance: Appearance): string {
  return join(options.output, `${scene.name}.${device}.${appearance}.png`);
}

/** A scene that fails is captured too, since its image shows why. */
async function captureScene(
  browser: Browser,
  url: string,
  scene: Scene,
  device: DeviceName,
): Promise<void> {
  const page = await openDevicePage(browser, url, { ...scene, device, pixelRatio: PIXEL_RATIO });
  page.setDefaultTimeout(SCENE_TIMEOUT_MS);
  try {
    await scene.prepare(page, device);
  } catch (error) {
    console.error(`Scene ${scene.name} failed at size ${device}: ${error}`);
    process.exitCode = 1;
  }
  for (const appearance of options.appearance) {
    await page.emulateMedia({ colorScheme: appearance });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: getImagePath(scene, device, appearance) });
  }
  await page.close();
}

async function captureScenes(browser: Browser, url: string, scenes: Scene[]): Promise<void> {
  for (const device of options.size) {
    for (const scene of scenes) await captureScene(browser, url, scene, device);
    for (const appearance of options.appearance) {
      const paths = scenes.map(scene => getImagePath(scene, device, appearance));
      const prefix = join(options.output, `sheet.${device}.${appearance}`);
      await writeContactSheets(paths, DEVICES[device].width, prefix);
    }
    console.log(`Wrote ${scenes.length} scenes at size ${device} to ${options.output}`);
  }
}

async function takeScreenshots(): Promise<void> {
  const scenes = SCENES.filter(({ name }) => new RegExp(options.scene).test(name));
  if (scenes.length === 0) throw new Error(`--scene ${options.scene} matches no scene`);
  await mkdir(options.output, { recursive: true });
  const preview = options.url ? { url: options.url, stop: undefined } : await startBuiltPreview();
  const browser = await launchChromium();
  try {
    await captureScenes(browser, preview.url, scenes);
  } finally {
    await browser.close();
    await preview.stop?.();
  }
}

void takeScreenshots();
