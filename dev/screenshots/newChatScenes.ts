import type { Page } from 'playwright-core';
import { pressButton } from '../../e2e/browser/chatPage';
import { selectOption } from '../../e2e/browser/formPage';
import type { Scene } from './scene';

export async function openNewChat(page: Page, ...buttonNames: (string | RegExp)[]): Promise<void> {
  await page.getByRole('button', { name: 'New chat', exact: true }).first().click();
  for (const name of buttonNames) await pressButton(page, name);
}

export const NEW_CHAT_SCENES: Scene[] = [
  {
    name: 'new-chat-browse',
    seed: { hosts: ['studio'], isDemoVisible: true },
    prepare: page => openNewChat(page),
  },
  {
    name: 'new-chat-host-sheet',
    seed: { hosts: ['studio', 'buildServer'], isDemoVisible: true },
    prepare: page => openNewChat(page, /^Host, /),
  },
  {
    name: 'new-chat-filter',
    seed: { hosts: ['office'] },
    async prepare(page) {
      await openNewChat(page, 'datasets', 'Filter folders');
      await page.getByRole('searchbox').fill('run-99');
    },
  },
  {
    name: 'new-chat-signed-out',
    seed: { hosts: ['office'] },
    async prepare(page) {
      await openNewChat(page, 'code');
      await selectOption(page, 'Codex');
    },
  },
  { name: 'new-chat-no-agents', seed: { hosts: ['noAgents'] }, prepare: page => openNewChat(page) },
  {
    name: 'new-chat-unreadable',
    seed: { hosts: ['office'] },
    prepare: page => openNewChat(page, 'private'),
  },
  {
    name: 'new-chat-trust',
    seed: { hosts: ['office'] },
    prepare: page => openNewChat(page, 'code', 'Use this folder'),
  },
  {
    name: 'new-chat-loading',
    seed: { hosts: ['studio'] },
    faults: { isTimingOut: true },
    prepare: page => openNewChat(page),
  },
  {
    name: 'new-chat-offline',
    seed: { hosts: ['studio'] },
    faults: { isNetworkOff: true },
    prepare: page => openNewChat(page),
  },
  {
    name: 'new-chat-terminal-sessions',
    seed: { hosts: ['studio'] },
    prepare: page => openNewChat(page, 'Continue a terminal session'),
  },
  {
    name: 'new-chat-no-terminal-sessions',
    seed: { hosts: ['office'] },
    prepare: page => openNewChat(page, 'Continue a terminal session'),
  },
];
