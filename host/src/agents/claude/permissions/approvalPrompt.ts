import type { PermissionUpdate } from '@anthropic-ai/claude-agent-sdk/core';
import type { ApprovalEvent } from '@porthole/protocol';
import * as z from 'zod';
import { createChoices, findSelectedOption } from '../../choices';
import { getDisplayPath } from '../../displayPath';
import { formatToolName, getInputText } from '../conversation/toolCalls';
import type { PendingToolCall, PermissionPrompt } from './permissionPrompt';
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

/** Names the access that the call asks for besides its command. */
function formatCommandQuestion({ input }: PendingToolCall): string {
  if (input.dangerouslyDisableSandbox) return 'Run this command outside the sandbox?';
  const domains = z.array(z.string()).catch([]).parse(input.allowed_domains);
  if (domains.length === 0) return 'Run this command?';
  return `Run this command with access to ${domains.join(', ')}?`;
}

function describeSubject(call: PendingToolCall): ApprovalSubject {
  const path = getInputText(call, 'file_path');
  const fileName = getDisplayPath(path, call.cwd);
  const inputDetail = {
    approvalDetail: JSON.stringify(call.input, null, 2),
    approvalDetailType: 'text',
  } as const;

  switch (call.name) {
    case 'Bash':
      return {
        text: formatCommandQuestion(call),
        approvalDetail: getInputText(call, 'command'),
        approvalDetailType: 'command',
      };
    case 'Edit':
    case 'Write': {
      const diff = createProposedDiff(call, fileName);
      const detail = diff
        ? ({ approvalDetail: diff, approvalDetailType: 'diff' } as const)
        : inputDetail;
      return { text: `${call.name} ${fileName}?`, path: fileName, ...detail };
    }
    case 'Read':
      return { text: 'Read this file?', path, approvalDetail: path, approvalDetailType: 'text' };
    case 'WebFetch':
      return {
        text: 'Fetch this page?',
        approvalDetail: getInputText(call, 'url'),
        approvalDetailType: 'text',
      };
    case 'ExitPlanMode': {
      const plan = getInputText(call, 'plan');
      if (plan === '') return { text: 'Leave plan mode?' };
      return { text: 'Go ahead with this plan?', approvalDetail: plan, approvalDetailType: 'plan' };
    }
    default:
      return { text: `Use ${formatToolName(call.name)}?`, ...inputDetail };
  }
}

/** Returns what `update` allows, or `undefined` for a kind of update that is not offered. */
function describeUpdate(update: PermissionUpdate): string | undefined {
  if (update.type === 'addRules' && update.behavior === 'allow') {
    const rules = update.rules.map(rule => rule.ruleContent ?? formatToolName(rule.toolName));
    return rules.map(rule => `“${rule}”`).join(', ');
  }
  if (update.type === 'addDirectories') return `access to ${update.directories.join(', ')}`;
  if (update.type === 'setMode' && update.mode === 'acceptEdits') return 'all edits';
  return undefined;
}

/** Returns one line for the updates that end with the chat, and one for those that are saved. */
function describeUpdates(updates: PermissionUpdate[]): string {
  const groups = [
    { scope: 'In this chat', members: updates.filter(update => update.destination === 'session') },
    { scope: 'From now on', members: updates.filter(update => update.destination !== 'session') },
  ];
  return groups
    .filter(({ members }) => members.length > 0)
    .map(({ scope, members }) => `${scope}, allows ${members.map(describeUpdate).join(', ')}`)
    .join('\n');
}

function listAllowOptions({ name, suggestions }: PendingToolCall): AllowOption[] {
  if (name === 'ExitPlanMode') return PLAN_OPTIONS;

  // A choice grants only what its description names.
  const updatedPermissions = suggestions.filter(update => describeUpdate(update) !== undefined);
  if (updatedPermissions.length === 0) return [{ label: 'Yes' }];
  const description = describeUpdates(updatedPermissions);
  return [{ label: 'Yes' }, { label: 'Yes, and don’t ask again', description, updatedPermissions }];
}

function formatRefusal(note: string | undefined): string {
  const refusal = 'The user refused this tool use.';
  return note
    ? `${refusal} The user said: ${note}`
    : `${refusal} Stop and wait for the user’s instructions.`;
}

export function createApprovalPrompt(call: PendingToolCall): PermissionPrompt {
  const options = listAllowOptions(call);
  const refusalLabel = call.name === 'ExitPlanMode' ? 'No, keep planning' : 'No';
  const choices = createChoices([
    ...options.map(({ label, description }) => ({ label, description })),
    { label: refusalLabel, isRefusal: true },
  ]);

  return {
    requests: [{ kind: 'approval', ...describeSubject(call), choices }],
    createResult([answer]) {
      const option = findSelectedOption(options, answer);
      if (!option) return { behavior: 'deny', message: formatRefusal(answer?.text) };
      return {
        behavior: 'allow',
        updatedInput: call.input,
        updatedPermissions: option.updatedPermissions,
      };
    },
  };
}
