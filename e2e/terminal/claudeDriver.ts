import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { claudeFixture } from '../contract/claudeFixture';
import type { TerminalDriver } from './terminalDriver';

export const claudeDriver: TerminalDriver = {
  fixture: claudeFixture,
  // Without a mode, the terminal starts in auto mode and opens no dialog.
  launchArguments: ['--permission-mode', 'default'],
  async prepareDirectory({ homeDirectory }, cwd) {
    const path = join(homeDirectory, '.claude.json');
    const config = JSON.parse(await readFile(path, 'utf8'));
    const projects = { ...config.projects, [cwd]: { hasTrustDialogAccepted: true } };
    await writeFile(path, JSON.stringify({ ...config, projects }));
  },
  readyPattern: /mode on/,
  approvalPattern: /Do you want to proceed\?/,
  approveKeys: ['Enter'],
  exitCommand: '/exit',
  acceptsPrompts: false,
  needsHooks: true,
};
