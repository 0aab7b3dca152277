import type { Page } from 'playwright-core';
import type { DeviceName } from '../preview/devices';
import type { LaunchOptions } from '../preview/launchOptions';

/** One state of one screen. */
export interface Scene extends LaunchOptions {
  /** Starts with its area, such as `chats-empty`, and names the image files. */
  name: string;
  /** Takes the launched app to the state, and resolves once it is on screen. */
  prepare(page: Page, device: DeviceName): Promise<unknown>;
}
