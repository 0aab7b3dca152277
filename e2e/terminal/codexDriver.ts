import { callTool } from '../contract/agentFixture';
import { codexFixture } from '../contract/codexFixture';
import type { TerminalDriver } from './terminalDriver';

export const codexDriver: TerminalDriver = {
  fixture: {
    ...codexFixture,
    // Codex's terminal asks only when the model wants to run a command outside the sandbox.
    translateReply(reply) {
      if (reply.type !== 'runCommands') return codexFixture.translateReply(reply);
      const inputs = reply.commands.map(cmd => ({
        cmd,
        sandbox_permissions: 'require_escalated',
        justification: 'The task needs it.',
      }));
      return [callTool('exec_command', ...inputs)];
    },
  },
  launchArguments: ['--ask-for-approval', 'on-request'],
  // The status line names the model once the session has started.
  readyPattern: /GPT-\d.* · /,
  approvalPattern: /Would you like to run the following command\?/,
  approveKeys: ['y'],
  exitCommand: '/quit',
  acceptsPrompts: true,
  needsHooks: false,
};
