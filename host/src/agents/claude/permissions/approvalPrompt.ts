import type { PermissionUpdate } from '@anthropic-ai/claude-agent-sdk/core';
import type { ApprovalEvent } from '@porthole/protocol';
import { formatToolName, getInputText, shortenPath } from '../conversation/toolCalls';
import type { PermissionAsk, PermissionPrompt } from './permissionPrompt';
import { createProposedDiff } from './proposedDiff';

type ApprovalSubject = Pick<
  ApprovalEvent,
  'text' | 'approvalDetail' | 'approvalDetailType' | 'path'
>;

interface AllowOption {
  label: string;
  description?: string;
  updatedPermissions?: PermissionUpdate[];
}

const PLAN_OPTIONS: AllowOption[] = [
  {
    label: 'Yes, and ask before edits',
    updatedPermissions: [{ type: 'setMode', mode: 'default', destination: 'session' }],
  },
  {
    label: 'Yes, and accept edits',
    updatedPermissions: [{ type: 'setMode', mode: 'acceptEdits', destination: 'session' }],
  },
];

async function describeSubject(ask: PermissionAsk): Promise<ApprovalSubject> {
  const path = getInputText(ask, 'file_path');
  const fileName = shortenPath(path, ask.cwd);
  const inputDetail = {
    approvalDetail: JSON.stringify(ask.input, null, 2),
    approvalDetailType: 'text',
  } as const;

  switch (ask.name) {
    case 'Bash':
      return {
        text: 'Run this command?',
        approvalDetail: getInputText(ask, 'command'),
        approvalDetailType: 'command',
      };
    case 'Edit':
    case 'Write': {
      const diff = await createProposedDiff(ask, fileName);
      const detail = diff
        ? ({ approvalDetail: diff, approvalDetailType: 'diff' } as const)
        : inputDetail;
      return { text: `${ask.name} ${fileName}?`, path, ...detail };
    }
    case 'Read':
      return { text: 'Read this file?', path, approvalDetail: path, approvalDetailType: 'text' };
    case 'WebFetch':
      return {
        text: 'Fetch this page?',
        approvalDetail: getInputText(ask, 'url'),
        approvalDetailType: 'text',
      };
    case 'ExitPlanMode': {
      const plan = getInputText(ask, 'plan');
      if (plan === '') return { text: 'Leave plan mode?' };
      return { text: 'Go ahead with this plan?', approvalDetail: plan, approvalDetailType: 'plan' };
    }
    default:
      return { text: `Use ${formatToolName(ask.name)}?`, ...inputDetail };
  }
}

/** Returns what `update` allows, or `undefined` for a kind of update that is not offered. */
function describeUpdate(update: PermissionUpdate): string | undefined {
  const scope = update.destination === 'session' ? 'in this chat' : 'from now on';
  if (update.type === 'addRules' && update.behavior === 'allow') {
    const rules = update.rules.map(rule => rule.ruleContent ?? formatToolName(rule.toolName));
    return `${rules.join(', ')} ${scope}`;
  }
  if (update.type === 'addDirectories')
    return `access to ${update.directories.join(', ')} ${scope}`;
  if (update.type === 'setMode' && update.mode === 'acceptEdits') return `all edits ${scope}`;
  return undefined;
}

function listAllowOptions({ name, suggestions }: PermissionAsk): AllowOption[] {
  if (name === 'ExitPlanMode') return PLAN_OPTIONS;

  // A choice grants only what its description names.
  const updatedPermissions = suggestions.filter(describeUpdate);
  if (updatedPermissions.length === 0) return [{ label: 'Yes' }];
  const description = `Allows ${updatedPermissions.map(describeUpdate).join(' and ')}`;
  return [{ label: 'Yes' }, { label: 'Yes, and don’t ask again', description, updatedPermissions }];
}

function formatRefusal(note: string | undefined): string {
  const refusal = 'The user refused this tool use.';
  return note
    ? `${refusal} The user said: ${note}`
    : `${refusal} Stop and wait for the user’s instructions.`;
}

export async function createApprovalPrompt(ask: PermissionAsk): Promise<PermissionPrompt> {
  const options = listAllowOptions(ask);
  const refusalLabel = ask.name === 'ExitPlanMode' ? 'No, keep planning' : 'No';
  const choices = [
    ...options.map(({ label, description }, index) => ({ n: index + 1, label, description })),
    { n: options.length + 1, label: refusalLabel, isRefusal: true },
  ];

  return {
    requests: [{ kind: 'approval', ...(await describeSubject(ask)), choices }],
    createResult([answer]) {
      const option = options.find(
        (_option, index) => answer?.selectedChoiceNumbers[0] === index + 1,
      );
      if (!option) return { behavior: 'deny', message: formatRefusal(answer?.text) };
      return {
        behavior: 'allow',
        updatedInput: ask.input,
        updatedPermissions: option.updatedPermissions,
      };
    },
  };
}
