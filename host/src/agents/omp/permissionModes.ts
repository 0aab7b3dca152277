import type { AgentAdapter } from '@porthole/protocol/sessions';

export const ASK_MODE = 'always-ask';
export const PLAN_MODE = 'plan';
const WRITE_MODE = 'write';
const UNATTENDED_MODE = 'yolo';

const EDIT_TOOL_NAMES = ['edit', 'write', 'ast_edit'];

/** Except for `plan`, the values are those of OMP's `--approval-mode`. */
export const PERMISSION_MODES: AgentAdapter['permissionModes'] = [
  {
    value: ASK_MODE,
    label: 'Ask first',
    description: 'Asks before running commands or editing files',
    skipsApprovals: false,
  },
  {
    value: PLAN_MODE,
    label: 'Plan',
    description: 'Explores and proposes a plan before changing anything',
    skipsApprovals: false,
  },
  {
    value: WRITE_MODE,
    label: 'Accept edits',
    description: 'Edits files without asking, and asks before running commands',
    skipsApprovals: true,
  },
  {
    value: UNATTENDED_MODE,
    label: 'Never ask',
    description: 'Runs commands and edits files without asking',
    skipsApprovals: true,
  },
];

export function isToolAllowedByMode(permissionMode: string, toolName: string): boolean {
  if (permissionMode === UNATTENDED_MODE) return true;
  return permissionMode === WRITE_MODE && EDIT_TOOL_NAMES.includes(toolName);
}

/** Maps a terminal's approval mode to ours. `always-ask-cached` asks at least as often as `always-ask`. */
export function toPermissionMode(approvalMode: string): string {
  return approvalMode === WRITE_MODE || approvalMode === UNATTENDED_MODE ? approvalMode : ASK_MODE;
}
