import type { Page } from 'playwright-core';
import { pressButton } from '../../e2e/browser/chatPage';
import { fillField, selectOption, selectTab } from '../../e2e/browser/formPage';
import type { Scene } from './scene';

async function openSettings(page: Page, ...buttonNames: (string | RegExp)[]): Promise<void> {
  await selectTab(page, 'Settings');
  for (const name of buttonNames) await pressButton(page, name);
}

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'settings',
    seed: { hosts: ['studio'] },
    async prepare(page) {
      await openSettings(page, /^Default model/);
      await selectOption(page, /^Opus/);
      await pressButton(page, 'Done');
    },
  },
  {
    name: 'settings-default-model',
    seed: { hosts: ['studio'] },
    prepare: page => openSettings(page, /^Default model/),
  },
  {
    name: 'settings-default-effort-unknown',
    seed: {},
    prepare: page => openSettings(page, /^Default effort/),
  },
  {
    name: 'settings-relay-invalid',
    seed: {},
    async prepare(page) {
      await openSettings(page, /^Relay/);
      await fillField(page, 'Relay address', 'http://relay.example');
      await pressButton(page, 'Save address');
    },
  },
  {
    name: 'settings-clear-cache',
    seed: { hosts: ['studio'] },
    prepare: page => openSettings(page, /^Clear conversation cache/),
  },
  { name: 'settings-about', seed: {}, prepare: page => openSettings(page, /^About Porthole/) },
  { name: 'settings-licenses', seed: {}, prepare: page => openSettings(page, 'Licenses') },
  {
    name: 'settings-license-text',
    seed: {},
    prepare: page => openSettings(page, 'Licenses', /^@gorhom\/bottom-sheet, /),
  },
];
