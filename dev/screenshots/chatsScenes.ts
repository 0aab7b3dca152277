import type { Page } from 'playwright-core';
import { getChatRow, setFaults, swipeLeft } from '../../e2e/browser/devicePage';
import { SAMPLE_HOSTS } from '../standIns/sampleHosts';
import type { Scene } from './scene';

async function selectSwipeAction(page: Page, title: string, label: string): Promise<void> {
  await swipeLeft(getChatRow(page, title));
  const getAction = (name: string) => page.getByRole('button', { name, exact: true });
  await getAction(label).click();
  await getAction('Mute').waitFor({ state: 'hidden' });
}

async function searchFor(page: Page, query: string): Promise<void> {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill(query);
}

export const CHATS_SCENES: Scene[] = [
  {
    name: 'chats-list',
    seed: { hosts: ['studio'] },
    async prepare(page) {
      await selectSwipeAction(page, 'Release 2.4 checklist', 'Pin');
      await selectSwipeAction(page, 'Speed up search index', 'Mute');
    },
  },
  {
    name: 'chats-several-hosts',
    seed: { hosts: ['buildServer', 'empty', 'studio'] },
    faults: { unreachableAddresses: [SAMPLE_HOSTS.buildServer.address] },
    prepare: page => page.getByText(/retrying in [3-9] s/).waitFor(),
  },
  {
    name: 'chats-swipe',
    seed: { isDemoVisible: true },
    prepare: page => swipeLeft(getChatRow(page, 'Release 2.4 checklist')),
  },
  {
    name: 'chats-force-quit',
    seed: { isDemoVisible: true },
    prepare: page => selectSwipeAction(page, 'Release 2.4 checklist', 'Force quit'),
  },
  { name: 'chats-no-hosts', seed: {}, prepare: page => page.getByText('No hosts yet').waitFor() },
  {
    name: 'chats-empty',
    seed: { hosts: ['empty'] },
    prepare: page => page.getByText('No chats yet').waitFor(),
  },
  {
    name: 'chats-loading',
    seed: { hosts: ['studio'], isCacheCleared: true },
    faults: { isTimingOut: true },
    prepare: page => page.getByLabel('Loading chats').waitFor(),
  },
  {
    name: 'chats-unreachable',
    seed: { hosts: ['studio'], isCacheCleared: true },
    faults: { isNetworkOff: true },
    prepare: page => page.getByRole('heading', { name: 'Host unreachable' }).waitFor(),
  },
  {
    name: 'chats-authentication-failed',
    seed: { hosts: ['buildServer'] },
    faults: { isLoginRejected: true },
    prepare: page => page.getByText('Authentication failed').waitFor(),
  },
  {
    name: 'chats-notification',
    seed: { isDemoVisible: true },
    async prepare(page) {
      await getChatRow(page, 'Fix login redirect').waitFor();
      await page.evaluate(payload => window.previewControls.showNotification(payload), {
        hostId: 'demo',
        chatId: 'fix-login',
        title: 'Fix login redirect',
        text: 'Run npm run db:migrate?',
      });
    },
  },
  {
    name: 'login-prompt',
    seed: { hosts: ['studio'] },
    faults: { loginPrompt: 'Verification code:' },
    prepare: page => page.getByLabel('Verification code').waitFor(),
  },
  {
    name: 'login-banner',
    seed: { hosts: ['studio'] },
    faults: {
      banner:
        'Tailscale SSH requires an additional check.\nTo authenticate, visit: https://login.example/a/7f3c9e',
    },
    prepare: page => page.getByText('Message from Studio Mac').waitFor(),
  },
  { name: 'search-start', seed: { isDemoVisible: true }, prepare: page => searchFor(page, '') },
  {
    name: 'search-results',
    seed: { isDemoVisible: true },
    async prepare(page) {
      await searchFor(page, 'index');
      await page.getByRole('button', { name: /^In / }).first().waitFor();
    },
  },
  {
    name: 'search-offline',
    seed: { hosts: ['studio'] },
    async prepare(page) {
      await setFaults(page, { isNetworkOff: true });
      await searchFor(page, 'kubernetes');
      await page.getByText('No results').waitFor();
    },
  },
];
