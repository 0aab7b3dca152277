import { formatPairingLink } from '@porthole/protocol';
import type { Page } from 'playwright-core';
import { pressButton } from '../../e2e/browser/chatPage';
import { openLink, setFaults } from '../../e2e/browser/devicePage';
import { fillField, selectOption, selectTab } from '../../e2e/browser/formPage';
import { CHANGED_FINGERPRINT, ORIGINAL_FINGERPRINT } from '../ssh/fakeSshClient';
import { SAMPLE_HOSTS } from '../standIns/sampleHosts';
import type { Scene } from './scene';

async function openNewHost(page: Page): Promise<void> {
  await selectTab(page, 'Hosts');
  await pressButton(page, 'Add host');
}

async function fillNewHost(page: Page): Promise<void> {
  await openNewHost(page);
  await fillField(page, 'Name', 'Studio Mac');
  await fillField(page, 'Address', `dev@${SAMPLE_HOSTS.studio.address}`);
  await fillField(page, 'Password', 'sample-password');
}

async function openSavedHost(page: Page, name = 'Studio Mac'): Promise<void> {
  await selectTab(page, 'Hosts');
  await pressButton(page, new RegExp(`^${name}, `));
}

async function openPairingLink(page: Page, fingerprint: string): Promise<void> {
  await openLink(page, formatPairingLink({ ...SAMPLE_HOSTS.studio, fingerprints: [fingerprint] }));
  await page.getByText('Filled in from a pairing code').waitFor();
}

async function openChangedKeyReview(page: Page): Promise<void> {
  await pressButton(page, 'Review key');
  await page.getByText('Key you trusted').waitFor();
}

async function enableNotifications(page: Page): Promise<void> {
  await openSavedHost(page);
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await pressButton(page, 'Turn on');
}

export const HOSTS_SCENES: Scene[] = [
  {
    name: 'hosts-list',
    seed: { hosts: ['studio', 'buildServer', 'office'], isDemoVisible: true },
    faults: { unreachableAddresses: [SAMPLE_HOSTS.buildServer.address] },
    prepare: page => selectTab(page, 'Hosts'),
  },
  {
    name: 'hosts-key-changed',
    seed: { hosts: ['studio'] },
    faults: { isHostKeyChanged: true },
    prepare: page => selectTab(page, 'Hosts'),
  },
  { name: 'hosts-empty', seed: {}, prepare: page => selectTab(page, 'Hosts') },
  {
    name: 'hosts-demo',
    seed: { isDemoVisible: true },
    prepare: page => openSavedHost(page, 'Demo'),
  },
];

export const HOST_EDITOR_SCENES: Scene[] = [
  { name: 'host-editor-new', seed: {}, prepare: openNewHost },
  { name: 'host-editor-saved', seed: { hosts: ['studio'] }, prepare: page => openSavedHost(page) },
  {
    name: 'host-editor-pairing',
    seed: {},
    prepare: page => openPairingLink(page, ORIGINAL_FINGERPRINT),
  },
  {
    name: 'host-editor-invalid',
    seed: {},
    async prepare(page) {
      await openNewHost(page);
      await fillField(page, 'Port', '70000');
      await pressButton(page, 'Save');
      await page.getByText(/^Enter a port/).waitFor();
    },
  },
  {
    name: 'host-editor-key-error',
    seed: {},
    async prepare(page) {
      await fillNewHost(page);
      await selectOption(page, 'Private key');
      await fillField(page, 'Private key', '-----BEGIN OPENSSH PRIVATE KEY-----\nb3BlbnNzaC1r');
      await pressButton(page, 'Save');
      await page.getByText(/^This key is incomplete/).waitFor();
      await page.getByLabel('Passphrase', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'host-editor-generated-key',
    seed: {},
    async prepare(page) {
      await fillNewHost(page);
      await selectOption(page, 'Private key');
      await pressButton(page, 'Generate key');
      await page.getByText('Public key', { exact: true }).evaluate(element => {
        element.scrollIntoView({ block: 'center' });
      });
    },
  },
  {
    name: 'host-editor-test-running',
    seed: {},
    faults: { isTimingOut: true },
    async prepare(page) {
      await fillNewHost(page);
      await pressButton(page, 'Test connection');
      await page.getByLabel('Computer reachable, checking').waitFor();
    },
  },
  {
    name: 'host-editor-test-passed',
    seed: { hosts: ['office'] },
    async prepare(page) {
      await openSavedHost(page, 'Office desktop');
      await pressButton(page, 'Test connection');
      await page.getByLabel('Agents, passed').waitFor();
    },
  },
  {
    name: 'host-editor-test-failed',
    seed: { hosts: ['studio'] },
    async prepare(page) {
      await openSavedHost(page);
      await setFaults(page, {
        isLauncherMissing: true,
        banner: 'To authenticate, visit: https://login.example/a/7f3c9e',
      });
      await pressButton(page, 'Test connection');
      await page.getByLabel('Session manager, failed').waitFor();
    },
  },
  {
    name: 'host-editor-discard',
    seed: {},
    async prepare(page) {
      await fillNewHost(page);
      await pressButton(page, 'Back');
    },
  },
  {
    name: 'host-editor-notification-notice',
    seed: { hosts: ['studio'] },
    async prepare(page) {
      await openSavedHost(page);
      await page.getByRole('switch', { name: 'Notifications' }).click();
    },
  },
  {
    name: 'host-editor-notifications-denied',
    seed: { hosts: ['studio'] },
    faults: { areNotificationsRefused: true },
    async prepare(page) {
      await enableNotifications(page);
      await page.getByText('Notifications aren’t allowed').waitFor();
    },
  },
  {
    name: 'host-editor-delete-unreachable',
    seed: { hosts: ['studio'] },
    async prepare(page) {
      await enableNotifications(page);
      await page.getByRole('switch', { checked: true, disabled: false }).waitFor();
      await setFaults(page, { isNetworkOff: true });
      await pressButton(page, 'Delete host');
      await page.getByText(/may keep sending notifications/).waitFor();
    },
  },
];

export const HOST_KEY_SCENES: Scene[] = [
  {
    name: 'host-key-first-contact',
    seed: {},
    async prepare(page) {
      await fillNewHost(page);
      await pressButton(page, 'Save');
      await page.getByText('Trust Studio Mac?').waitFor();
    },
  },
  {
    name: 'host-key-changed',
    seed: { hosts: ['studio'] },
    faults: { isHostKeyChanged: true },
    prepare: openChangedKeyReview,
  },
  {
    name: 'host-key-confirmation',
    seed: { hosts: ['studio'] },
    faults: { isHostKeyChanged: true },
    async prepare(page) {
      await openChangedKeyReview(page);
      await pressButton(page, 'Replace pinned key');
    },
  },
  {
    name: 'host-key-pairing-match',
    seed: {},
    async prepare(page) {
      await openPairingLink(page, ORIGINAL_FINGERPRINT);
      await pressButton(page, 'Save');
      await page.getByText('The key matches the code you scanned').waitFor();
    },
  },
  {
    name: 'host-key-pairing-mismatch',
    seed: {},
    async prepare(page) {
      await openPairingLink(page, CHANGED_FINGERPRINT);
      await pressButton(page, 'Save');
      await page.getByText('In the scanned code').waitFor();
    },
  },
];
