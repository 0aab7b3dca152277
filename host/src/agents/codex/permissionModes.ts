import type { PermissionMode } from '@porthole/protocol/sessions';
import type { ThreadSettingsUpdate } from './messageTypes';
import type { ThreadSettings } from './threadTypes';

interface CodexPermissionMode extends PermissionMode {
  /** Only `untrusted` asks before every command and edit. */
  approvalPolicy: 'untrusted' | 'on-request' | 'never';
  /** One of Codex's built-in sandbox profiles. */
  permissions: ':read-only' | ':workspace' | ':danger-full-access';
}

export const PERMISSION_MODES = [
  {
    value: 'ask',
    label: 'Ask first',
    description: 'Asks before every command and edit',
    skipsApprovals: false,
    approvalPolicy: 'untrusted',
    permissions: ':workspace',
  },
  {
    value: 'plan',
    label: 'Plan',
    description: 'Works out a plan for you to approve, and asks before every command',
    skipsApprovals: false,
    approvalPolicy: 'untrusted',
    permissions: ':workspace',
  },
  {
    value: 'read-only',
    label: 'Read only',
    description: 'Runs commands that only read without asking, and asks before any change',
    skipsApprovals: true,
    approvalPolicy: 'on-request',
    permissions: ':read-only',
  },
  {
    value: 'auto',
    label: 'Auto',
    description: 'Edits and runs commands in this folder, and asks before going outside it',
    skipsApprovals: true,
    approvalPolicy: 'on-request',
    permissions: ':workspace',
  },
  {
    value: 'full-access',
    label: 'Full access',
    description: 'Does anything on the computer without asking',
    skipsApprovals: true,
    approvalPolicy: 'never',
    permissions: ':danger-full-access',
  },
] as const satisfies CodexPermissionMode[];

/** An unknown `value` gives the mode that asks first. */
export function getModeSettings(value: string): ThreadSettingsUpdate {
  const { approvalPolicy, permissions } =
    PERMISSION_MODES.find(mode => mode.value === value) ?? PERMISSION_MODES[0];
  // The user's configuration may route approvals to an automatic reviewer.
  return { approvalPolicy, permissions, approvalsReviewer: 'user' };
}

/** Returns the mode closest to `settings`, which a terminal can combine freely. */
export function identifyPermissionMode(settings: ThreadSettings): string {
  const { approvalPolicy, approvalsReviewer, sandboxPolicy, collaborationMode } = settings;
  if (approvalPolicy === 'untrusted' && approvalsReviewer === 'user') {
    return collaborationMode?.mode === 'plan' ? 'plan' : 'ask';
  }
  if (sandboxPolicy.type === 'readOnly') return 'read-only';
  return sandboxPolicy.type === 'workspaceWrite' ? 'auto' : 'full-access';
}
