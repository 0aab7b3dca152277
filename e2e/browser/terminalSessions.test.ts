import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { AgentTerminal, startTerminalHost } from '../terminal/agentTerminal';
import { claudeDriver } from '../terminal/claudeDriver';
import { codexDriver } from '../terminal/codexDriver';
import { ompDriver } from '../terminal/ompDriver';
import { test } from './browserTest';
import { approveRequest, pressButton, waitForTurnEnd } from './chatPage';
import { serveHost } from './computer';
import { addHost } from './formPage';

test.for([claudeDriver, codexDriver, ompDriver])(
  'a $fixture.kind terminal appears in Chats, and its approval is answered from the app',
  async (driver, { launchApp }) => {
    const { host, sshServer } = await serveHost(await startTerminalHost(driver));
    const terminal = await AgentTerminal.start(host, driver);
    const page = await launchApp();
    await addHost(page, sshServer);

    await terminal.startCommand('Create the release marker', 'touch released');
    await pressButton(page, /, Needs input, Open in a terminal, /);
    await approveRequest(page);
    await waitForTurnEnd(page, 'Done.');

    expect(existsSync(join(terminal.cwd, 'released'))).toBe(true);
    await expect.poll(() => terminal.tmux.readScreen()).not.toMatch(driver.approvalPattern);
  },
);
