import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { claudeFixture } from '../contract/claudeFixture';
import type { TerminalDriver } from './terminalDriver';

export const claudeDriver: TerminalDriver = {
  fixture: {
    ...claudeFixture,
    // Project directories inherit this trust. A later write would race with Claude Code's own.
    async prepareHome(options) {
      const environment = await claudeFixture.prepareHome(options);
      const path = join(options.homeDirectory, '.claude.json');
      const config = JSON.parse(await readFile(path, 'utf8'));
      const projects = { [options.homeDirectory]: { hasTrustDialogAccepted: true } };
      await writeFile(path, JSON.stringify({ ...config, projects }));
      return environment;
    },
  },
  // Without a mode, the terminal starts in auto mode and opens no dialog.
  launchArguments: ['--permission-mode', 'default'],
  readyPattern: /mode on/,
  approvalPattern: /Do you want to proceed\?/,
  approveKeys: ['Enter'],
  exitCommand: '/exit',
  acceptsPrompts: false,
  needsHooks: true,
};
