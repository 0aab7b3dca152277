import type { PermissionMode as ClaudePermissionMode } from '@anthropic-ai/claude-agent-sdk/core';
import type { PermissionMode } from '@porthole/protocol/sessions';

/** The modes that Shift+Tab cycles through in Claude Code's terminal interface. */
export const PERMISSION_MODES = [
  {
    value: 'default',
    label: 'Ask first',
    description: 'Asks before it edits files or runs commands',
    skipsApprovals: false,
  },
  {
    value: 'plan',
    label: 'Plan',
    description: 'Explores and proposes a plan before it changes anything',
    skipsApprovals: false,
  },
  {
    value: 'acceptEdits',
    label: 'Accept edits',
    description: 'Changes files without asking, and asks before other commands',
    skipsApprovals: true,
  },
  {
    value: 'auto',
    label: 'Auto',
    description: 'Runs without asking unless its safety check objects',
    skipsApprovals: true,
  },
] as const satisfies (PermissionMode & { value: ClaudePermissionMode })[];

/** Returns the mode that asks first for a `value` that is not offered. */
export function parsePermissionMode(value: string): ClaudePermissionMode {
  return PERMISSION_MODES.find(mode => mode.value === value)?.value ?? 'default';
}
