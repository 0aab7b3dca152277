import type { Page } from 'playwright-core';
import { getComposer, pressButton } from './chatPage';

export const HOST_NAME = 'Studio';

type Credential = { password: string } | { privateKey: string };
type Login = { address: string; port: number; username: string } & Credential;

export function selectTab(page: Page, name: 'Chats' | 'Hosts' | 'Settings'): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function selectOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name }).last().click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).fill(text);
}

export async function advanceToLastWelcomePage(page: Page): Promise<void> {
  await pressButton(page, 'Continue');
  await page.getByLabel('Page 2 of 3').waitFor();
  await pressButton(page, 'Continue');
  await page.getByLabel('Page 3 of 3').waitFor();
}

/** Fills in the open Host Editor and saves it, which opens Host Key Review. */
export async function saveHost(page: Page, login: Login): Promise<void> {
  await fillField(page, 'Name', HOST_NAME);
  await fillField(page, 'Address', login.address);
  await fillField(page, 'Port', String(login.port));
  await fillField(page, 'Username', login.username);
  if ('password' in login) {
    await fillField(page, 'Password', login.password);
  } else {
    await selectOption(page, 'Private key');
    await page.getByRole('textbox', { name: 'Private key' }).fill(login.privateKey);
  }
  await pressButton(page, 'Save');
}

/** Adds a host and trusts its key. Ends on Chats, with the host connected. */
export async function addHost(page: Page, login: Login): Promise<void> {
  await selectTab(page, 'Hosts');
  await pressButton(page, 'Add host');
  await saveHost(page, login);
  await pressButton(page, 'Trust');
  await page.getByRole('button', { name: `${HOST_NAME}, Connected` }).waitFor();
  await selectTab(page, 'Chats');
}

/** Opens New Chat and descends from the home directory through `directoryNames`. */
export async function browseDirectories(page: Page, ...directoryNames: string[]): Promise<void> {
  await pressButton(page, 'New chat');
  for (const name of directoryNames) {
    await pressButton(page, new RegExp(`^${name}(, on branch .+)?$`));
  }
}

export async function startChat(page: Page, ...directoryNames: string[]): Promise<void> {
  await browseDirectories(page, ...directoryNames);
  await pressButton(page, 'Use this folder');
  await getComposer(page).waitFor();
}
