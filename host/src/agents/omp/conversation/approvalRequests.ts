import type { Choice } from '@porthole/protocol';
import type { AgentRequest } from '@porthole/protocol/sessions';
import { createChoices } from '../../choices';
import { getDisplayPath } from '../../displayPath';
import { findEditedPath, previewEdit } from './editPreview';
import { getStringArgument, type ToolCall } from './ompMessages';

export type ApprovalRequest = Extract<AgentRequest, { kind: 'approval' }>;
type ApprovalDescription = Omit<ApprovalRequest, 'kind' | 'choices'>;

export const DENY_LABEL = 'Deny';
export const REFINE_PLAN_LABEL = 'Refine plan';

function createApprovalChoices(labels: string[]): Choice[] {
  return createChoices(labels).map(choice => {
    const isRefusal = choice.label === DENY_LABEL || choice.label === REFINE_PLAN_LABEL;
    return isRefusal ? { ...choice, isRefusal } : choice;
  });
}

function describeCommand(call: ToolCall, command: string): ApprovalDescription {
  const directory = getStringArgument(call, 'cwd');
  const text = directory ? `Run this command in ${directory}?` : 'Run this command?';
  return { text, approvalDetail: command, approvalDetailType: 'command' };
}

function describeArguments(call: ToolCall, text: string): ApprovalDescription {
  const isTextInput = Object.keys(call.arguments).length === 1;
  const input = isTextInput ? getStringArgument(call, 'input') : undefined;
  return {
    text,
    approvalDetail: input ?? JSON.stringify(call.arguments, null, 2),
    approvalDetailType: 'text',
  };
}

function describeEdit(call: ToolCall, cwd: string): ApprovalDescription {
  const editedPath = findEditedPath(call);
  const diff = previewEdit(call, cwd);
  if (editedPath === undefined || diff === undefined)
    return describeArguments(call, 'Make this edit?');
  const path = getDisplayPath(editedPath, cwd);
  return { text: `Edit ${path}?`, path, approvalDetail: diff, approvalDetailType: 'diff' };
}

function describeToolCall(call: ToolCall, cwd: string): ApprovalDescription {
  const command = getStringArgument(call, 'command');
  if (call.name === 'bash' && command !== undefined) return describeCommand(call, command);
  if (call.name === 'edit' || call.name === 'write') return describeEdit(call, cwd);
  return describeArguments(call, `Use the ${call.name} tool?`);
}

/** Shows the call's own arguments, because OMP's prompt text cuts long ones short. */
export function createToolApproval(
  call: ToolCall,
  cwd: string,
  labels: string[],
  reason?: string,
): ApprovalRequest {
  const description = describeToolCall(call, cwd);
  const text = reason ? `${description.text}\n${reason}` : description.text;
  return { kind: 'approval', ...description, text, choices: createApprovalChoices(labels) };
}

/** Shows OMP's prompt text: its first line as the title and the rest as the detail. */
export function createTextApproval(prompt: string, labels: string[]): ApprovalRequest {
  const [text = '', ...detailLines] = prompt.split('\n');
  const approvalDetail = detailLines.join('\n').trim() || undefined;
  return {
    kind: 'approval',
    text,
    approvalDetail,
    approvalDetailType: 'text',
    choices: createApprovalChoices(labels),
  };
}

export function createPlanApproval(plan: string, labels: string[]): ApprovalRequest {
  return {
    kind: 'approval',
    text: 'Go ahead with this plan?',
    approvalDetail: plan,
    approvalDetailType: 'plan',
    choices: createApprovalChoices(labels),
  };
}
