import { ompFixture } from '../contract/ompFixture';
import type { TerminalDriver } from './terminalDriver';
import type { TmuxTerminal } from './tmuxTerminal';
import { waitUntil } from './waitUntil';

/** OMP ignores Enter until it has started, so a command without effect is submitted until the composer clears. */
async function waitUntilSubmitEnabled(terminal: TmuxTerminal): Promise<void> {
  await terminal.submitText('/fast status');
  await waitUntil(async () => {
    const isInComposer = (await terminal.readScreen()).includes('╰─ /fast status');
    if (isInComposer) await terminal.pressKeys(['Enter']);
    return !isInComposer;
  }, 250);
  // Text that is pasted before the command has finished can be cleared with it.
  await terminal.waitForScreen('Usage: /fast');
}

export const ompDriver: TerminalDriver = {
  fixture: ompFixture,
  // By default, OMP runs commands without asking.
  launchArguments: ['--approval-mode', 'always-ask'],
  // The status line names the model.
  readyPattern: /mock-(large|small)/,
  waitUntilSubmitEnabled,
  approvalPattern: /Allow tool: bash/,
  approveKeys: ['Enter'],
  exitCommand: '/exit',
  acceptsPrompts: true,
  needsHooks: true,
};
