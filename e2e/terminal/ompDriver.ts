import { ompFixture } from '../contract/ompFixture';
import type { TerminalDriver } from './terminalDriver';

export const ompDriver: TerminalDriver = {
  fixture: ompFixture,
  // By default, OMP runs commands without asking.
  launchArguments: ['--approval-mode', 'always-ask'],
  // The status line names the model.
  readyPattern: /mock-(large|small)/,
  approvalPattern: /Allow tool: bash/,
  approveKeys: ['Enter'],
  exitCommand: '/exit',
  acceptsPrompts: true,
  needsHooks: true,
};
