import type { AgentAdapter } from '@porthole/protocol/sessions';

export const ASK_MODE = 'always-ask';
export const PLAN_MODE = 'plan';
const WRITE_MODE = 'write';
const UNATTENDED_MODE = 'yolo';

const EDIT_TOOL_NAMES = ['edit', 'write', 'ast_edit'];
const TOOL_NAME_PATTERN = /^Allow tool: (.+)/;
const CONTENT_HEADER = '\nContent:\n';
/** The edit tools also write to URLs, such as `proc://` for a running shell and `ssh://` for another computer. */
const URL_MARKER = ':/';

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

/** True when `permissionMode` approves the tool call that OMP's approval `prompt` describes. */
export function isPromptAllowedByMode(permissionMode: string, prompt: string): boolean {
  const toolName = TOOL_NAME_PATTERN.exec(prompt)?.[1];
  if (toolName === undefined) return false;
  if (permissionMode === UNATTENDED_MODE) return true;

  const [targetLines = ''] = prompt.split(CONTENT_HEADER);
  const isFileEdit = EDIT_TOOL_NAMES.includes(toolName) && !targetLines.includes(URL_MARKER);
  return permissionMode === WRITE_MODE && isFileEdit;
}

/** Maps a terminal's approval mode to ours. `always-ask-cached` asks at least as often as `always-ask`. */
export function convertApprovalMode(approvalMode: string): string {
  return approvalMode === WRITE_MODE || approvalMode === UNATTENDED_MODE ? approvalMode : ASK_MODE;
}
