import type { AgentStep } from '@porthole/protocol/sessions';
import * as z from 'zod';
import { getDisplayPath } from '../../displayPath';

export interface ToolCall {
  name: string;
  input: Record<string, unknown>;
}

export type StepDescription = Pick<AgentStep, 'type' | 'label' | 'path'>;

/** These show as a request or in the task list, or only load other tools. */
const TOOLS_WITHOUT_STEP = new Set([
  'AskUserQuestion',
  'EnterPlanMode',
  'ExitPlanMode',
  'TaskCreate',
  'TaskGet',
  'TaskList',
  'TaskUpdate',
  'TodoWrite',
  'ToolSearch',
]);

/** Returns the input field `name`, or an empty string when it is not a string. */
export function getInputText({ input }: ToolCall, name: string): string {
  return z.string().catch('').parse(input[name]);
}

/** Returns "github: create_issue" for the MCP tool `mcp__github__create_issue`. */
export function formatToolName(name: string): string {
  return name.replace(/^mcp__(.+?)__/, '$1: ');
}

/** Returns `undefined` for a tool that is not shown as a step. */
export function describeToolCall(call: ToolCall, cwd: string): StepDescription | undefined {
  if (TOOLS_WITHOUT_STEP.has(call.name)) return undefined;

  const describeFile = (type: 'edit' | 'read', fieldName: string): StepDescription => {
    const path = getInputText(call, fieldName);
    return { type, label: getDisplayPath(path, cwd), path };
  };

  switch (call.name) {
    case 'Bash':
      return { type: 'command', label: getInputText(call, 'command') };
    case 'Edit':
    case 'Write':
      return describeFile('edit', 'file_path');
    case 'NotebookEdit':
      return describeFile('edit', 'notebook_path');
    case 'Read':
      return describeFile('read', 'file_path');
    case 'Glob':
    case 'Grep':
      return { type: 'read', label: `Search for ${getInputText(call, 'pattern')}` };
    case 'WebFetch':
      return { type: 'read', label: `Fetch ${getInputText(call, 'url')}` };
    case 'WebSearch':
      return { type: 'read', label: `Search the web for ${getInputText(call, 'query')}` };
    case 'Agent':
    case 'Task':
      return { type: 'command', label: `Subagent: ${getInputText(call, 'description')}` };
    case 'Skill':
      return { type: 'read', label: `Skill: ${getInputText(call, 'skill')}` };
    default:
      return { type: 'command', label: formatToolName(call.name) };
  }
}
